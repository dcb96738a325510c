import type { Observable, Unsubscribe } from './core';

export type ChannelImportance = 'min' | 'low' | 'default' | 'high';
export type LockScreenVisibility = 'public' | 'private' | 'secret';

export interface TrayAction {
  title: string;
  /** Asks for a line of text in the tray. */
  hasInput: boolean;
  /** Android unlocks the phone before it opens the app. */
  opensApp: boolean;
}

/** Every text is plain text. */
export interface TrayNotification {
  /** A notification replaces the one with the same id. */
  id: string;
  /** Returned with each `TrayEvent`. */
  alertId: string;
  title: string;
  message: string;
  timeMs: number;
  /** Android fixes `importance` when it creates the channel. */
  channel: { id: string; name: string; importance: ChannelImportance };
  actions: TrayAction[];
  /** Whether a tap on the notification opens the app. */
  opensApp: boolean;
  isSilent: boolean;
  group?: string;
  /** `#rrggbb`, or a colour name that Android knows. */
  color?: string;
  /** A Material Design Icons name. */
  iconName?: string;
  imageUri?: string;
  visibility?: LockScreenVisibility;
  /** Stays after a tap. */
  isSticky?: boolean;
  /** Cannot be swiped away. */
  isPersistent?: boolean;
  /** Makes no sound when it replaces a notification. */
  alertsOnce?: boolean;
  timeoutMs?: number;
  /** Shows a clock that counts down to, or up from, this time. */
  chronometerTimeMs?: number;
  progress?: { current: number; max: number; isIndeterminate: boolean };
}

export type TrayEvent =
  | { type: 'press' | 'dismiss'; alertId: string }
  | { type: 'action'; alertId: string; actionIndex: number; replyText?: string };

export interface Tray {
  show(notification: TrayNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  getShownIds(): Promise<string[]>;
  deleteChannel(channelId: string): Promise<void>;
  /** False when the app's notifications are off in the system settings, which Android 12 allows without a permission. */
  isEnabled(): Promise<boolean>;
  getBlockedChannelNames(): Promise<string[]>;
  /** Supports one listener. A headless task lasts until the listener's promise settles. */
  subscribe(listener: (event: TrayEvent) => Promise<void>): Unsubscribe;
}

/** The foreground service that keeps the process, and so the sockets, alive. */
export interface PushService {
  isRunning: Observable<boolean>;
  /** While enabled, the service also starts at boot, after an app update and after the process dies. */
  setEnabled(isEnabled: boolean): void;
  /** Keeps the CPU running long enough to store, show and confirm an alert. */
  acquireWakeLock(): void;
  isBatteryExempt(): boolean;
  /** Resolves when the user has left the system dialog. */
  requestBatteryExemption(): Promise<void>;
}

export interface AlertImageStore {
  /** Returns a URI that the tray and `ImageView` can load. */
  save(alertId: string, bytes: Uint8Array): Promise<string>;
  removeAllExcept(alertIds: string[]): void;
}

export interface NotificationPlatform {
  tray: Tray;
  pushService: PushService;
  images: AlertImageStore;
}
