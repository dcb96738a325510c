import { base64 } from '@scure/base';
import { createObservableValue, type ObservableValue } from '../../src/common/observable-value';
import type { Unsubscribe } from '../../src/platform/core';
import type {
  AlertImageStore,
  NotificationPlatform,
  PushService,
  Tray,
  TrayEvent,
  TrayNotification,
} from '../../src/platform/notifications';
import type { FakeCorePlatform } from './core';

const BATTERY_EXEMPTION_KEY = 'notifications:isBatteryExempt';

export class FakeTray implements Tray {
  /** Newest first. */
  readonly notifications = createObservableValue<readonly TrayNotification[]>([]);
  /** Every call of `show`, in order. */
  readonly history: TrayNotification[] = [];
  readonly channelIds = new Set<string>();
  blockedChannelNames: string[] = [];
  isEnabledInSystem = true;
  private listener: ((event: TrayEvent) => Promise<void>) | null = null;

  constructor(private readonly isForeground: ObservableValue<boolean>) {}

  async show(notification: TrayNotification): Promise<void> {
    this.history.push(notification);
    this.channelIds.add(notification.channel.id);
    this.notifications.set([notification, ...this.notifications.get().filter(({ id }) => id !== notification.id)]);
  }

  async cancel(ids: string[]): Promise<void> {
    this.notifications.set(this.notifications.get().filter(({ id }) => !ids.includes(id)));
  }

  async getShownIds(): Promise<string[]> {
    return this.notifications.get().map(({ id }) => id);
  }

  async deleteChannel(channelId: string): Promise<void> {
    this.channelIds.delete(channelId);
  }

  async isEnabled(): Promise<boolean> {
    return this.isEnabledInSystem;
  }

  async getBlockedChannelNames(): Promise<string[]> {
    return this.blockedChannelNames;
  }

  subscribe(listener: (event: TrayEvent) => Promise<void>): Unsubscribe {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  async press({ id, alertId, opensApp, isSticky }: TrayNotification): Promise<void> {
    if (!opensApp) return;
    if (!isSticky) await this.cancel([id]);
    this.isForeground.set(true);
    await this.emit({ type: 'press', alertId });
  }

  async pressAction(notification: TrayNotification, title: string, replyText?: string): Promise<void> {
    const { id, alertId, actions, isSticky } = notification;
    const actionIndex = actions.findIndex((action) => action.title === title);
    if (actionIndex < 0) throw new Error(`The notification has no action with title="${title}".`);
    if (!isSticky) await this.cancel([id]);
    if (actions[actionIndex]?.opensApp) this.isForeground.set(true);
    await this.emit({ type: 'action', alertId, actionIndex, replyText });
  }

  async dismiss({ id, alertId }: TrayNotification): Promise<void> {
    await this.cancel([id]);
    await this.emit({ type: 'dismiss', alertId });
  }

  async emit(event: TrayEvent): Promise<void> {
    await this.listener?.(event);
  }
}

export class FakePushService implements PushService {
  readonly isRunning = createObservableValue(false);
  readonly batteryExemption: ObservableValue<boolean>;
  wakeLockCount = 0;

  constructor(private readonly core: FakeCorePlatform) {
    this.batteryExemption = createObservableValue(core.store.get(BATTERY_EXEMPTION_KEY) === 'true');
    this.batteryExemption.subscribe(() => core.store.set(BATTERY_EXEMPTION_KEY, String(this.batteryExemption.get())));
  }

  setEnabled(isEnabled: boolean): void {
    this.isRunning.set(isEnabled);
  }

  acquireWakeLock(): void {
    this.wakeLockCount += 1;
  }

  isBatteryExempt(): boolean {
    return this.batteryExemption.get();
  }

  async requestBatteryExemption(): Promise<void> {
    if (!this.core.permissions.deniesPrompts.get()) this.batteryExemption.set(true);
  }
}

export class FakeAlertImageStore implements AlertImageStore {
  readonly savedIds = new Set<string>();

  async save(alertId: string, bytes: Uint8Array): Promise<string> {
    this.savedIds.add(alertId);
    // A browser detects the format of a raster image from its bytes.
    return `data:image/png;base64,${base64.encode(bytes)}`;
  }

  removeAllExcept(alertIds: string[]): void {
    for (const id of this.savedIds) if (!alertIds.includes(id)) this.savedIds.delete(id);
  }
}

export interface FakeNotificationPlatform extends NotificationPlatform {
  tray: FakeTray;
  pushService: FakePushService;
  images: FakeAlertImageStore;
}

export function createFakeNotificationPlatform(core: FakeCorePlatform): FakeNotificationPlatform {
  return {
    tray: new FakeTray(core.isForeground),
    pushService: new FakePushService(core),
    images: new FakeAlertImageStore(),
  };
}
