import { createObservableValue } from '../../src/common/observable-value';
import type { AuthenticationResult, PickedFile, SettingsPlatform, TextFile } from '../../src/platform/settings';
import type { FakeCorePlatform } from './core';

export class FakeSettingsPlatform implements SettingsPlatform {
  /** How the user answers the system's unlock prompt. */
  readonly authenticationResult = createObservableValue<AuthenticationResult>('success');
  promptCount = 0;
  isRecentsPreviewHidden = false;
  readonly isScreenKeptOn = createObservableValue(false);
  /** What the user saved or shared, oldest first. */
  readonly exportedFiles = createObservableValue<readonly TextFile[]>([]);
  /** The content of the file that the user picks. Null cancels the picker. */
  readonly pickedText = createObservableValue<string | null>(null);

  constructor(private readonly core: FakeCorePlatform) {}

  /** The device credential screen is an Activity of its own, so the app is in the background meanwhile. */
  async authenticate(): Promise<AuthenticationResult> {
    const result = this.authenticationResult.get();
    if (result === 'unavailable') return result;
    this.promptCount += 1;
    this.core.isForeground.set(false);
    await Promise.resolve();
    this.core.isForeground.set(true);
    return result;
  }

  async setRecentsPreviewHidden(isHidden: boolean): Promise<void> {
    this.isRecentsPreviewHidden = isHidden;
  }

  async setKeepScreenOn(isOn: boolean): Promise<void> {
    this.isScreenKeptOn.set(isOn);
  }

  async pickFile(): Promise<PickedFile | null> {
    const text = this.pickedText.get();
    return text === null ? null : { byteCount: new TextEncoder().encode(text).length, readText: async () => text };
  }

  async saveFile(file: TextFile): Promise<boolean> {
    await this.shareFile(file);
    return true;
  }

  async shareFile(file: TextFile): Promise<void> {
    this.exportedFiles.set([...this.exportedFiles.get(), file]);
  }

  shareText(text: string): Promise<void> {
    return this.shareFile({ name: 'shared-text.txt', mimeType: 'text/plain', text });
  }
}

export function createFakeSettingsPlatform(core: FakeCorePlatform): FakeSettingsPlatform {
  return new FakeSettingsPlatform(core);
}
