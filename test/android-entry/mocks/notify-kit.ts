import type { AndroidChannel, Event, Notification } from 'react-native-notify-kit';

import { getNativeModule } from '../native-module-mock';

const EVENT_NAME = 'app.notifee.notification-event';

export const companionPush = getNativeModule('CompanionPush');

/** What the library's native half holds. Its JavaScript half, with its validation, runs unchanged. */
export const systemTray = {
  notifications: new Map<string | undefined, Notification>(),
  channels: new Map<string, AndroidChannel>(),
  isEnabled: true,
};

let runHeadlessTask: (event: Event) => Promise<void>;
let emitDeviceEvent: (event: Event) => void;

beforeEach(() => {
  systemTray.notifications.clear();
  systemTray.channels.clear();
  systemTray.isEnabled = true;
  companionPush.setReturnValue('isServiceRunning', false);
  companionPush.setReturnValue('isBatteryExempt', false);
  companionPush.implement('setServiceEnabled', (isEnabled: boolean) =>
    companionPush.setReturnValue('isServiceRunning', isEnabled),
  );
  companionPush.implement('renderIcon', (codePoint: number) => `file:///cache/alert-icons/${codePoint}.png`);
});

const nativeModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 37 }),
  addListener: () => undefined,
  removeListeners: () => undefined,
  createChannel: async (channel: AndroidChannel) => void systemTray.channels.set(channel.id, channel),
  deleteChannel: async (id: string) => void systemTray.channels.delete(id),
  getChannels: async () => [...systemTray.channels.values()],
  getNotificationSettings: async () => ({ authorizationStatus: systemTray.isEnabled ? 1 : 0, android: {} }),
  displayNotification: async (notification: Notification) =>
    void systemTray.notifications.set(notification.id, notification),
  cancelAllNotificationsWithIds: async (ids: string[]) => ids.forEach((id) => systemTray.notifications.delete(id)),
  getDisplayedNotifications: async () =>
    [...systemTray.notifications].map(([id, notification], index) => ({ id, notification, date: String(index) })),
};

export function installMock(): void {
  jest.doMock('react-native-notify-kit', () => {
    const { AppRegistry, DeviceEventEmitter, TurboModuleRegistry } = require('react-native');
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    const library = jest.requireActual('react-native-notify-kit');
    const getTask = registerTask.mock.calls.find(([name]) => name === EVENT_NAME)?.[1] as () => typeof runHeadlessTask;
    registerTask.mockRestore();
    runHeadlessTask = getTask();
    emitDeviceEvent = (event) => DeviceEventEmitter.emit(EVENT_NAME, event);

    // The library resolves its native module once, at the first access.
    const getModule = jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeModule);
    void library.default.native;
    getModule.mockRestore();
    return library;
  });
}

/** Delivers `event` as the library does while no Activity is resumed. Resolves when the headless task ends. */
export function sendBackgroundEvent(event: Event): Promise<void> {
  return runHeadlessTask(event);
}

export function sendForegroundEvent(event: Event): void {
  emitDeviceEvent(event);
}
