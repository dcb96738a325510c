import { FAKE_NETWORKS } from '../../../dev/fake-platform/core';
import {
  enableAlerts,
  findInTray,
  getAlerts,
  getController,
  getSettings,
  LEAK_ALERT,
  waitUntilListening,
} from '../../../test/support/alerts';
import { FaultyLink } from '../../../test/support/faulty-link';
import { signInAs } from '../../../test/support/sign-in';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import type { FakeHub } from '../../../dev/fake-hub';

async function startListening(link?: FaultyLink) {
  const hub = await startFakeHub();
  const phone = await startPhone(hub, 'member', link && { transport: link });
  await enableAlerts(phone);
  return { hub, phone, ...phone.platform.notifications };
}

function getEventData(hub: FakeHub, eventType = 'mobile_app_notification_action'): unknown[] {
  return hub.events.filter((event) => event.event_type === eventType).map(({ data }) => data);
}

describe('the Alerts switch', () => {
  test('is off at first: no prompt, no service and no push registration', async () => {
    const hub = await startFakeHub();

    const { platform } = await startPhone(hub);

    expect(platform.permissions.promptedNames).not.toContain('notifications');
    expect(platform.notifications.pushService.isRunning.get()).toBe(false);
    expect(hub.registrations[0]?.info.app_data).toEqual({});
  });

  test('stays off with the hint when the permission is denied', async () => {
    const phone = await startPhone(await startFakeHub());
    phone.platform.permissions.deniesPrompts.set(true);

    await getController(phone).enable();

    expect(getSettings(phone)).toMatchObject({ isEnabled: false, isPermissionMissing: true });
  });

  test('goes off at the next process start when the permission was revoked', async () => {
    const { hub, phone, pushService } = await startListening();
    phone.killProcess();

    phone.platform.permissions.setGranted('notifications', false);
    phone.startProcess({ isForeground: false });

    await waitUntil(() => expect(hub.registrations[0]?.info.app_data).toEqual({}));
    expect(getSettings(phone)).toMatchObject({ isEnabled: false, isPermissionMissing: true });
    expect(pushService.isRunning.get()).toBe(false);
  });

  test('sends app_data again for a new registration', async () => {
    const { hub, phone } = await startListening();
    hub.registrations.forEach(({ info }) => (info.app_data = {}));

    phone.runtime.serverRecords.update(phone.serverId, { registrationId: 'second' });

    await waitUntil(() => expect(hub.registrations[0]?.info.app_data).toEqual({ push_websocket_channel: true }));
  });

  test('keeps a socket for every server in the background', async () => {
    const { hub, phone } = await startListening();
    const secondHub = await startFakeHub();
    await phone.addServer(secondHub);
    await enableAlerts(phone);

    phone.platform.isForeground.set(false);
    await hub.sendNotification({ message: 'From the first' });
    await secondHub.sendNotification({ message: 'From the second' });

    await waitUntil(() => expect(getAlerts(phone)).toHaveLength(2));
  });

  test('stops the service while signed out', async () => {
    const { phone, pushService } = await startListening();

    phone.runtime.serverRecords.update(phone.serverId, { authState: 'signedOut' });

    expect(pushService.isRunning.get()).toBe(false);
  });

  test('tells the user in the tray when the hub ends the session', async () => {
    const { hub, phone, tray } = await startListening();
    phone.platform.isForeground.set(false);

    hub.revokeTokens();

    await waitUntil(() => expect(tray.notifications.get()).toMatchObject([{ title: 'Alerts have stopped' }]));
  });

  test('removes the report of an ended session from the tray after signing in again', async () => {
    const { hub, phone, tray } = await startListening();
    hub.revokeTokens();
    await waitUntil(() => expect(tray.notifications.get()).toHaveLength(1));

    await signInAs(phone, { username: 'member', password: 'member' });

    await waitUntil(() => expect(tray.notifications.get()).toEqual([]));
  });

  test('records when a phone without a queue was unreachable', async () => {
    const { phone } = await startListening();

    phone.platform.network.set(FAKE_NETWORKS.none);
    phone.platform.scheduler.advance(1_800_000);
    phone.platform.network.set(FAKE_NETWORKS.homeWifi);
    await waitUntilListening(phone);

    expect(getSettings(phone).outages.map(({ startMs, endMs }) => Math.round((endMs - startMs) / 60_000))).toEqual([
      30,
    ]);
  });
});

describe('actions', () => {
  async function showLeakAlert() {
    const context = await startListening();
    await context.hub.sendNotification(LEAK_ALERT);
    return { ...context, notification: await findInTray(context.phone, LEAK_ALERT.message) };
  }

  test('a reply sends reply_text', async () => {
    const { hub, phone, tray } = await startListening();
    await hub.sendNotification({ message: 'Who?', data: { actions: [{ action: 'REPLY', title: 'Reply' }] } });

    await tray.pressAction(await findInTray(phone, 'Who?'), 'Reply', 'On my way');

    expect(getEventData(hub)).toMatchObject([{ action: 'REPLY', reply_text: 'On my way' }]);
  });

  test('an action that needs authentication opens the app and sends nothing from the tray', async () => {
    const { hub, phone, tray } = await startListening();
    const actions = [{ action: 'UNLOCK', title: 'Unlock', authenticationRequired: true }];
    await hub.sendNotification({ message: 'Door', data: { actions } });

    await tray.pressAction(await findInTray(phone, 'Door'), 'Unlock');

    expect(phone.runtime.notifications.interactions.takeOpenRequest()).toMatchObject({ action: { id: 'UNLOCK' } });
    expect(getEventData(hub)).toEqual([]);
  });

  test('an action that the inbox does not hold sends nothing', async () => {
    const { hub, tray, notification } = await showLeakAlert();

    await tray.emit({ type: 'action', alertId: 'unknown', actionIndex: 0 });
    await tray.emit({ type: 'action', alertId: notification.alertId, actionIndex: 2 });

    expect(getEventData(hub)).toEqual([]);
  });

  test('swiping an alert away marks it read and sends mobile_app_notification_cleared', async () => {
    const { hub, phone, tray, notification } = await showLeakAlert();

    await tray.dismiss(notification);

    expect(getAlerts(phone)).toMatchObject([{ isRead: true }]);
    expect(getEventData(hub, 'mobile_app_notification_cleared')).toMatchObject([{ tag: 'leak' }]);
  });

  test('an unsent action survives a restart and is sent once when the hub is reachable', async () => {
    const { hub, phone, tray, notification } = await showLeakAlert();
    phone.platform.network.set(FAKE_NETWORKS.none);
    await tray.pressAction(notification, 'Close valve');
    phone.killProcess();

    phone.platform.scheduler.advance(240_000);
    phone.platform.network.set(FAKE_NETWORKS.homeWifi);
    phone.startProcess({ isForeground: false });

    await waitUntil(() => expect(getAlerts(phone)[0]?.response?.state).toBe('sent'));
    await waitUntilListening(phone);
    expect(getEventData(hub)).toMatchObject([{ action: 'CLOSE_VALVE' }]);
  });

  test('an action that is unsent after 5 minutes is dropped, and the user is told', async () => {
    const { hub, phone, tray, notification } = await showLeakAlert();
    phone.platform.network.set(FAKE_NETWORKS.none);
    await tray.pressAction(notification, 'Close valve');

    phone.platform.scheduler.advance(300_000);
    phone.platform.network.set(FAKE_NETWORKS.homeWifi);
    await waitUntilListening(phone);

    expect(tray.notifications.get()).toMatchObject([{ title: "“Close valve” wasn't sent" }]);
    expect(getEventData(hub)).toEqual([]);
  });

  test('signing out discards an unsent action', async () => {
    const { phone, tray, notification } = await showLeakAlert();
    phone.platform.network.set(FAKE_NETWORKS.none);
    await tray.pressAction(notification, 'Close valve');

    phone.runtime.serverRecords.update(phone.serverId, { authState: 'signedOut' });

    await waitUntil(() => expect(getAlerts(phone)[0]?.response?.state).toBe('notSent'));
  });

  test('an action whose reply is lost is not repeated', async () => {
    const { phone, tray, notification } = await showLeakAlert();
    const sendOnce = jest.spyOn(phone.connection.webhook, 'sendOnce').mockRejectedValue(new Error('No reply.'));

    await tray.pressAction(notification, 'Close valve');
    phone.connection.reconnect();
    await waitUntilListening(phone);

    expect(getAlerts(phone)[0]?.response?.state).toBe('uncertain');
    expect(sendOnce).toHaveBeenCalledTimes(1);
  });
});

test('an action that fails after its server was deleted leaves nothing in the tray', async () => {
  const { hub, phone, tray } = await startListening();
  await hub.sendNotification(LEAK_ALERT);
  const notification = await findInTray(phone, LEAK_ALERT.message);
  jest.spyOn(phone.connection.webhook, 'sendOnce').mockImplementation(async () => {
    await phone.runtime.servers.deleteServer(phone.serverId);
    await waitUntil(async () => expect(await tray.getShownIds()).toEqual([]));
    throw new Error('The reply was lost.');
  });

  await tray.pressAction(notification, 'Close valve');

  expect(tray.notifications.get()).toEqual([]);
});

describe('in the background', () => {
  const LOAD_CHANGE_COUNT = 150;

  /** The socket's bytes during 3 s of 50 changes a second. */
  async function measureBytes(hub: FakeHub, link: FaultyLink): Promise<number> {
    const startByteCount = link.byteCount;
    const load = hub.startLoad({ changesPerSecond: 50 });
    await waitUntil(() => expect(load.changeCount).toBeGreaterThanOrEqual(LOAD_CHANGE_COUNT));
    load.stop();
    return link.byteCount - startByteCount;
  }

  test('the socket carries at least 100 times fewer bytes than a full subscription', async () => {
    const link = new FaultyLink();
    const { hub, phone } = await startListening(link);
    const fullByteCount = await measureBytes(hub, link);
    phone.platform.isForeground.set(false);
    await phone.connection.sendCommand({ type: 'ping' });

    const backgroundByteCount = await measureBytes(hub, link);

    expect(fullByteCount).toBeGreaterThan(10_000);
    expect(backgroundByteCount * 100).toBeLessThanOrEqual(fullByteCount);
    expect(getController(phone).status.get()).toEqual({ state: 'open' });
  });

  test('the app sends at most 12 pings an hour', async () => {
    const { phone } = await startListening();
    const countPings = (): number =>
      phone.platform.transport.records.flatMap(({ payloads }) => payloads).filter((text) => text.includes('"ping"'))
        .length;
    phone.platform.isForeground.set(false);
    const startCount = countPings();

    for (let elapsedSeconds = 0; elapsedSeconds < 3_600; elapsedSeconds += 30) {
      // The round trip lets a pong arrive before the clock passes its timeout.
      await phone.connection.sendCommand({ type: 'auth/current_user' });
      phone.platform.scheduler.advance(30_000);
    }

    expect(countPings() - startCount).toBeGreaterThan(0);
    expect(countPings() - startCount).toBeLessThanOrEqual(12);
  });

  test('no cached entity is lost, also across a reconnection and a restart', async () => {
    const { hub, phone } = await startListening();
    const entityIds = hub.core.states.getAll().map(({ entityId }) => entityId);

    phone.platform.isForeground.set(false);
    phone.connection.watchEntities(entityIds.slice(0, 1));
    phone.connection.reconnect();
    await waitUntilListening(phone);
    phone.killProcess();
    phone.startProcess({ isForeground: false });
    await waitUntilListening(phone);

    expect(entityIds.length).toBeGreaterThan(50);
    expect(entityIds.filter((entityId) => !phone.connection.entities.get(entityId))).toEqual([]);
  });
});
