import { getExpectedRegistration, isRegistrationCurrent } from '../../src/features/notifications/alert-settings';
import { DELETE_AUTOMATION_REQUEST } from '../../src/hub/alert-queue';
import type { TrayNotification } from '../../src/platform/notifications';
import { addCleanup } from './cleanup';
import type { TestHub } from './test-hub';
import type { TestPhone } from './test-phone';
import { waitUntil } from './wait-until';

export const LEAK_ALERT = {
  title: 'Leak detected',
  message: 'Water under the kitchen sink.',
  data: {
    tag: 'leak',
    actions: [
      { action: 'CLOSE_VALVE', title: 'Close valve' },
      { action: 'IGNORE', title: 'Ignore' },
    ],
  },
};

export function getController(phone: TestPhone) {
  return phone.runtime.notifications.getController(phone.serverId);
}

export function getSettings(phone: TestPhone) {
  const settings = phone.runtime.notifications.settings.getById(phone.serverId);
  if (!settings) throw new Error('The server has no alert settings.');
  return settings;
}

/** Newest first. */
export function getAlerts(phone: TestPhone) {
  return phone.runtime.notifications.inbox.getNewestFirst();
}

export function getInboxMessages(phone: TestPhone): string[] {
  return getAlerts(phone).map(({ message }) => message);
}

export function getTrayMessages(phone: TestPhone): string[] {
  return phone.platform.notifications.tray.notifications.get().map(({ message }) => message);
}

export function findInTray(phone: TestPhone, message: string): Promise<TrayNotification> {
  return waitUntil(() => {
    const notification = phone.platform.notifications.tray.notifications.get().find((item) => item.message === message);
    if (!notification) throw new Error(`The tray has no notification with message="${message}".`);
    return notification;
  });
}

/** Waits until the hub has the phone's `app_data` and an open channel. */
export async function waitUntilListening(phone: TestPhone, { hasQueue = false } = {}): Promise<void> {
  await waitUntil(() => {
    expect(getExpectedRegistration(getSettings(phone)).pushUrl !== null).toBe(hasQueue);
    expect(isRegistrationCurrent(getSettings(phone), phone.connection.access.getServer())).toBe(true);
    expect(getController(phone).status.get()).toEqual({ state: 'open' });
  });
}

export async function enableAlerts(phone: TestPhone): Promise<void> {
  await getController(phone).enable();
  await waitUntilListening(phone);
}

/** Answers yes to the queue's question. A member's phone needs an admin's to have done so first. */
export async function enableQueue(phone: TestPhone): Promise<void> {
  await getController(phone).enable();
  await getController(phone).setKeepsAlerts(true);
  await waitUntilListening(phone, { hasQueue: true });
}

/** The real hub keeps its automations between tests. */
export function removeQueueAfterTest(hub: TestHub): void {
  addCleanup(() => hub.sendRequest('DELETE', DELETE_AUTOMATION_REQUEST.path));
}

/** Calls the notify service of a phone with the default device name. */
export function sendAlert(hub: TestHub, payload: object): Promise<void> {
  return hub.callService('notify', 'mobile_app_pixel_9', payload);
}
