import { createObservableValue } from '../../common/observable-value';
import type { Observable } from '../../platform/core';
import type { AuthenticationResult } from '../../platform/settings';
import type { Core } from '../../runtime/core';
import type { Document } from '../../storage/document';
import type { DeviceSettings } from './device-settings';

/** Decides when the UI is locked. Widgets, tiles and tags work regardless. */
export class AppLock {
  private readonly isLockedValue;
  readonly isLocked: Observable<boolean>;
  private isPromptOpen = false;
  /** When the user left the unlocked app, or null if it was locked already. */
  private leftAtMs: number | null = null;
  /** False after a prompt, so that cancelling it does not open the next one. */
  private shouldPrompt = true;

  constructor(
    private readonly core: Core,
    private readonly settings: Document<DeviceSettings>,
  ) {
    // Unreadable settings read as their defaults, which must not open a locked app.
    const isLocked = settings.get().isAppLockEnabled || core.records.error.get()?.code === 'storageUnreadable';
    this.isLockedValue = createObservableValue(isLocked);
    this.isLocked = this.isLockedValue;
    core.cleanups.add(core.platform.isForeground.subscribe(() => this.handleForegroundChange()));
  }

  /** Prompts once for each visit to the app. */
  promptIfDue(): void {
    if (!this.shouldPrompt || !this.isLocked.get() || !this.core.platform.isForeground.get()) return;
    this.core.log.catchErrors('Unlocking the app', this.unlock());
  }

  /** Removing the device credential needs that credential, so a device without one unlocks. */
  async unlock(): Promise<void> {
    if ((await this.showPrompt('Unlock Home Companion')) !== 'cancelled') this.isLockedValue.set(false);
  }

  /** Both directions need the credential. Without one on the device, the lock can only be turned off. */
  async setEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
    const result = await this.showPrompt(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
    if (result === 'success' || (result === 'unavailable' && !isEnabled)) {
      this.settings.update({ isAppLockEnabled: isEnabled });
    } else if (!this.core.platform.isForeground.get()) {
      this.handleLeave();
    }
    return result;
  }

  private async showPrompt(title: string): Promise<AuthenticationResult> {
    if (this.isPromptOpen) return 'cancelled';
    this.isPromptOpen = true;
    this.shouldPrompt = false;
    try {
      return await this.core.platform.settings.authenticate(title);
    } finally {
      this.isPromptOpen = false;
    }
  }

  private handleForegroundChange(): void {
    // The prompt itself can send the app to the background.
    if (this.isPromptOpen) return;
    if (this.core.platform.isForeground.get()) this.handleReturn();
    else this.handleLeave();
  }

  private handleLeave(): void {
    if (!this.settings.get().isAppLockEnabled) return;
    this.leftAtMs = this.isLocked.get() ? null : this.core.platform.scheduler.getTimeMs();
    this.shouldPrompt = true;
    this.isLockedValue.set(true);
  }

  private handleReturn(): void {
    if (this.leftAtMs === null) return;
    const awayMs = this.core.platform.scheduler.getTimeMs() - this.leftAtMs;
    this.leftAtMs = null;
    if (awayMs >= 0 && awayMs < this.settings.get().lockDelayMs) this.isLockedValue.set(false);
  }
}
