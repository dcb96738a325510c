import { screen, userEvent } from '@testing-library/react-native';
// Must precede gesture handler, whose native module it mocks.
import { renderApp } from '../../../test/support/render-app';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  enableAlerts,
  findInTray,
  getAlerts,
  getController,
  getSettings,
  LEAK_ALERT,
  waitUntilListening,
} from '../../../test/support/alerts';
import { startFakeHub, startPhone, TestPhone } from '../../../test/support/test-phone';
import { advertiseHub, pressButton, submitLogin } from '../../../test/support/onboarding';
import { waitUntil } from '../../../test/support/wait-until';
import { getErrorMessage } from '../../common/error-messages';

async function openApp(path: string) {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  await enableAlerts(phone);
  await renderApp(phone, path);
  const getEventData = () =>
    hub.events.filter((event) => event.event_type === 'mobile_app_notification_action').map(({ data }) => data);
  return { hub, phone, getEventData };
}

async function openAlertsStep() {
  const hub = await startFakeHub();
  const phone = new TestPhone();
  advertiseHub(phone, hub.url);
  await renderApp(phone);
  await pressButton('Add server');
  await pressButton(/^Test hub/);
  await submitLogin({ username: 'admin', password: 'admin' });
  await pressButton('Register');
  await pressButton('Continue');
  await screen.findByText('Keep alerts while this device is offline?');
  return { hub, phone };
}

test("registration's Alerts step preselects no answer and asks for nothing yet", async () => {
  const { phone } = await openAlertsStep();

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Turn on alerts' })).toBeDisabled();
  expect(phone.platform.permissions.promptedNames).not.toContain('notifications');
});

test("registration's Alerts step gets the permission and the exemption, and starts service and queue", async () => {
  const { phone } = await openAlertsStep();

  await userEvent.press(screen.getByRole('radio', { name: /^Yes, keep them/ }));
  await pressButton('Turn on alerts');

  await screen.findByRole('tab', { name: 'Home' });
  await waitUntilListening(phone, { hasQueue: true });
  const { pushService } = phone.platform.notifications;
  expect(phone.platform.permissions.promptedNames).toContain('notifications');
  expect([pushService.isBatteryExempt(), pushService.isRunning.get()]).toEqual([true, true]);
});

test('a swipe deletes an alert, and Undo brings it back', async () => {
  const { hub, phone } = await openApp('/inbox');
  await hub.sendNotification(LEAK_ALERT);
  await screen.findByText('Leak detected');

  fireGestureHandler(getByGestureTestId(`swipe-${getAlerts(phone)[0]?.id}`), [
    { translationX: 0 },
    { translationX: -160 },
  ]);
  await screen.findByText('No notifications');
  await pressButton('Undo');

  expect(await screen.findByText('Leak detected')).toBeOnTheScreen();
});

test('the tab counts unread alerts until the user leaves the inbox', async () => {
  const { hub } = await openApp('/inbox');
  await hub.sendNotification(LEAK_ALERT);
  await screen.findByRole('tab', { name: 'Inbox, 1 unread' });

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
});

test('an action that needs authentication is sent after a confirmation in the app', async () => {
  const { hub, phone, getEventData } = await openApp('/inbox');
  const actions = [{ action: 'UNLOCK', title: 'Unlock', authenticationRequired: true }];
  await hub.sendNotification({ message: 'Door', data: { actions } });

  await phone.platform.notifications.tray.pressAction(await findInTray(phone, 'Door'), 'Unlock');
  await screen.findByText('Unlock?');
  expect(getEventData()).toEqual([]);
  await userEvent.press(screen.getAllByRole('button', { name: 'Unlock' }).at(-1)!);

  await waitUntil(() => expect(getEventData()).toMatchObject([{ action: 'UNLOCK' }]));
});

test('a tap in the tray opens the clickAction in the browser', async () => {
  const { hub, phone } = await openApp('/inbox');
  await hub.sendNotification({ message: 'Motion', data: { clickAction: '/lovelace/cameras' } });

  await phone.platform.notifications.tray.press(await findInTray(phone, 'Motion'));

  await waitUntil(() => expect(phone.platform.device.openedUrls.get()).toEqual([`${hub.url}/lovelace/cameras`]));
});

test("a tap on another server's alert opens its entity and keeps the selected server", async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  await enableAlerts(phone);
  hub.setState('sensor.cabin_level', '7', { friendly_name: 'Cabin level' });
  const selectedServerId = await phone.addServer(await startFakeHub());
  await renderApp(phone, '/inbox');
  await hub.sendNotification({ message: 'Low', data: { clickAction: 'entityId:sensor.cabin_level' } });

  await phone.platform.notifications.tray.press(await findInTray(phone, 'Low'));

  expect(await screen.findByText('Cabin level')).toBeOnTheScreen();
  expect(phone.serverId).toBe(selectedServerId);
});

test("the inbox lists the hub's persistent notifications, and unsubscribes in the background", async () => {
  const { hub, phone } = await openApp('/inbox');
  const service_data = { title: 'New devices', message: 'See [them](/config).' };
  await phone.connection.sendCommand({
    type: 'call_service',
    domain: 'persistent_notification',
    service: 'create',
    service_data,
  });
  expect(await screen.findByText('See them.')).toBeOnTheScreen();
  const subscription = hub.commands.findLast(({ type }) => type === 'persistent_notification/subscribe')?.id;

  phone.platform.isForeground.set(false);

  await waitUntil(() =>
    expect(hub.commands).toContainEqual(expect.objectContaining({ type: 'unsubscribe_events', subscription })),
  );
});

test("the inbox's report of an outage can be dismissed", async () => {
  const { phone } = await openApp('/inbox');
  getController(phone).updateSettings({ outages: [{ startMs: 0, endMs: 600_000 }] });
  await screen.findByText('You may have missed alerts');

  await pressButton('Dismiss the report of missed alerts');

  expect(screen.queryByText('You may have missed alerts')).toBeNull();
  expect(getSettings(phone).outages).toEqual([]);
});

test('the settings fix the battery optimisation', async () => {
  await openApp('/alerts');
  await screen.findByText('Delivery needs attention');

  await pressButton('Allow');

  expect(await screen.findByText('Delivery is healthy')).toBeOnTheScreen();
});

test('switching alerts on reports no error on a device without the battery dialog', async () => {
  const phone = await startPhone(await startFakeHub());
  const error = new Error('No Activity handles the intent.');
  const request = jest
    .spyOn(phone.platform.notifications.pushService, 'requestBatteryExemption')
    .mockRejectedValue(error);
  await renderApp(phone, '/alerts');

  await userEvent.press(await screen.findByRole('switch', { name: /^Alerts/ }));

  await screen.findByText('Listening for alerts');
  await waitUntil(() => expect(request).toHaveBeenCalled());
  expect(screen.queryByText(getErrorMessage(error))).toBeNull();
});

test('delivery on a TV is healthy without the battery exemption', async () => {
  const phone = await startPhone(await startFakeHub(), 'admin', { deviceInfo: { isTv: true } });
  await enableAlerts(phone);

  await renderApp(phone, '/alerts');

  await screen.findByText('Background service');
  expect(screen.getByText('Delivery is healthy')).toBeOnTheScreen();
});

test("a server's chip shows the alert settings of that server", async () => {
  const phone = await startPhone(await startFakeHub());
  await enableAlerts(phone);
  phone.runtime.serverRecords.update(phone.serverId, { name: 'Cottage' });
  await phone.addServer(await startFakeHub());
  await renderApp(phone, '/alerts');
  await screen.findByText('Alerts are off');

  await pressButton('Cottage');

  expect(await screen.findByRole('switch', { name: /^Alerts, From Cottage/ })).toBeChecked();
});

test('the settings ask before they create the queue', async () => {
  const { phone } = await openApp('/alerts');

  await userEvent.press(await screen.findByRole('switch', { name: /^Keep alerts while offline/ }));
  await screen.findByText('Keep alerts while this device is offline?');
  expect(getSettings(phone).keepsAlerts).toBeNull();
  await pressButton('Keep alerts');

  await waitUntilListening(phone, { hasQueue: true });
});

test('a revoked permission switches alerts off and links to the system settings', async () => {
  const { phone } = await openApp('/alerts');
  await screen.findByText('Listening for alerts');

  phone.platform.isForeground.set(false);
  phone.platform.permissions.setGranted('notifications', false);
  phone.platform.isForeground.set(true);
  await pressButton('Open settings');

  expect(screen.getByRole('switch', { name: /^Alerts/ })).not.toBeChecked();
  expect(phone.platform.permissions.settingsOpenCount).toBe(1);
});
