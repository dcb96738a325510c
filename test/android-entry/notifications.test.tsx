import type { Notification } from 'react-native-notify-kit';
import { LEAK_ALERT } from '../support/alerts';
import { startTestHub, type TestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { companionPush, sendBackgroundEvent, sendForegroundEvent, systemTray } from './mocks/notify-kit';
import { androidSystem, setAppState } from './mocks/react-native';
import { addTestServer, startAndroidEntry } from './start-android-entry';

const ACTION_PRESS = 2;
const GROUP_ALERT_SUMMARY = 1;

/** Turns alerts on, then starts a process without an Activity, as the push service does at boot. */
async function startAtBoot() {
  const hub = await startTestHub();
  androidSystem.grantedPermissions.add('android.permission.ACCESS_LOCAL_NETWORK');
  setAppState('active');
  const firstRuntime = startAndroidEntry();
  const serverId = await addTestServer(firstRuntime, hub);
  await firstRuntime.notifications.getController(serverId).enable();
  await waitUntil(() =>
    expect(firstRuntime.notifications.settings.getById(serverId)?.pushRegistration?.isEnabled).toBe(true),
  );

  setAppState('background');
  const runtime = startAndroidEntry();
  await waitUntil(() => expect(runtime.notifications.getController(serverId).status.get().state).toBe('open'));
  return { hub, runtime, serverId };
}

function sendAlert(hub: TestHub, payload: object): Promise<void> {
  return hub.callService('notify', 'mobile_app_test_phone', payload);
}

async function showAlert(hub: TestHub, payload: object): Promise<Notification> {
  await sendAlert(hub, payload);
  return waitUntil(() => {
    const [notification] = systemTray.notifications.values();
    if (!notification) throw new Error('The tray is empty.');
    return notification;
  });
}

test('enables the native service while alerts are on', async () => {
  const { runtime, serverId } = await startAtBoot();
  expect(companionPush.getCalls('setServiceEnabled').at(-1)).toEqual([true]);

  runtime.notifications.getController(serverId).disable();

  expect(companionPush.getCalls('setServiceEnabled').at(-1)).toEqual([false]);
});

test.each([
  ['background', sendBackgroundEvent],
  ['foreground', sendForegroundEvent],
])('sends the action of a %s event to the hub', async (_name, sendEvent) => {
  const { hub } = await startAtBoot();
  const events = await hub.recordEvents('mobile_app_notification_action');
  const notification = await showAlert(hub, LEAK_ALERT);

  const pressAction = notification.android?.actions?.[1]?.pressAction;
  await sendEvent({ type: ACTION_PRESS, detail: { notification, pressAction } });

  await waitUntil(() => expect(events).toMatchObject([{ data: { action: 'IGNORE' } }]));
});

test('lets a watch show the alert, with actions that need no Activity', async () => {
  const { hub } = await startAtBoot();

  const { android } = await showAlert(hub, LEAK_ALERT);

  expect(android).toMatchObject({ localOnly: false, ongoing: false });
  expect(android?.actions).toEqual([
    { title: 'Close valve', pressAction: { id: 'action-0' } },
    { title: 'Ignore', pressAction: { id: 'action-1' } },
  ]);
});

test("passes every field through the library's validation", async () => {
  const { hub } = await startAtBoot();
  const data = {
    ...{ tag: 'a|b', group: 'Doors', channel: 'Alarms', importance: 'high', color: 'red', visibility: 'secret' },
    ...{ notification_icon: 'mdi:garage', sticky: true, persistent: true, alert_once: true, clickAction: 'noAction' },
    ...{ timeout: 600, chronometer: true, when: 4102444800, progress: 0 },
    actions: [
      { action: 'REPLY', title: 'Reply' },
      { action: 'OPEN', title: 'Open', authenticationRequired: true },
    ],
  };

  const { android } = await showAlert(hub, { message: 'Garage', data });

  expect(android).toMatchObject({
    ...{ channelId: 'alerts.alarms', groupId: 'group/Doors', color: 'red', visibility: -1 },
    ...{ autoCancel: false, ongoing: true, onlyAlertOnce: true, timeoutAfter: expect.any(Number) },
    ...{ showChronometer: true, chronometerDirection: 'down', timestamp: 4102444800000 },
    largeIcon: expect.stringContaining('alert-icons'),
    progress: { current: 0, max: 100 },
    actions: [{ input: { allowFreeFormInput: true } }, { pressAction: { launchActivity: 'default' } }],
  });
  expect(systemTray.channels.get('alerts.alarms')).toMatchObject({ name: 'Alarms', importance: 4 });
});

test('escapes text, which the library renders as HTML', async () => {
  const { hub } = await startAtBoot();

  const notification = await showAlert(hub, { title: 'R&D', message: '<img src=x>\n2 < 3' });

  expect(notification).toMatchObject({ title: 'R&amp;D', body: '&lt;img src=x&gt;<br>2 &lt; 3' });
});

test("removes a group's summary with its last alert", async () => {
  const { hub } = await startAtBoot();
  await sendAlert(hub, { message: 'Door open', data: { tag: 'door', group: 'Doors' } });
  await waitUntil(() => expect(systemTray.notifications.size).toBe(2));

  await sendAlert(hub, { message: 'clear_notification', data: { tag: 'door' } });

  await waitUntil(() => expect(systemTray.notifications.size).toBe(0));
});

test('mutes a silent notification through its group', async () => {
  const { platform } = startAndroidEntry();
  const channel = { id: 'alerts.general', name: 'General', importance: 'default' } as const;
  const notification = { id: 'a', alertId: 'a', title: '', message: 'Post', timeMs: 1, actions: [], opensApp: true };

  await platform.notifications.tray.show({ ...notification, channel, isSilent: true });

  expect(systemTray.notifications.get('a')?.android).toMatchObject({
    groupId: 'silent',
    groupAlertBehavior: GROUP_ALERT_SUMMARY,
  });
});

test("removes the oldest alerts before the tray reaches Android's limit of 50", async () => {
  const { hub } = await startAtBoot();

  for (let number = 1; number <= 60; number++) await sendAlert(hub, { message: `Alert ${number}` });

  const getBodies = () => [...systemTray.notifications.values()].map(({ body }) => body);
  await waitUntil(() => expect(getBodies()).toContain('Alert 60'));
  expect(getBodies()).toHaveLength(46);
  expect(getBodies()[0]).toBe('Alert 15');
});
