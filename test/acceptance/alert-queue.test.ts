import { getQueueState } from '../../src/features/notifications/alert-settings';
import { READ_AUTOMATION_REQUEST } from '../../src/hub/alert-queue';
import {
  enableAlerts,
  enableQueue,
  findInTray,
  getAlerts,
  getController,
  getInboxMessages,
  getSettings,
  getTrayMessages,
  LEAK_ALERT,
  removeQueueAfterTest,
  sendAlert,
  waitUntilListening,
} from '../support/alerts';
import { FaultyLink } from '../support/faulty-link';
import { startTestHub, type TestHub } from '../support/test-hub';
import { startPhone, type TestPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const AUTOMATION = { entity_id: 'automation.home_companion_alert_queue' };
const BACKGROUND_PING_INTERVAL_MS = 360_000;
const BACKGROUND_PING_TIMEOUT_MS = 10_000;

/** An admin sets up the queue on their phone, and a member's phone joins it and goes to the background. */
async function startHousehold() {
  const hub = await startTestHub();
  const adminPhone = await startPhone(hub, 'admin', { deviceInfo: { name: 'Admin phone' } });
  await enableQueue(adminPhone);
  const link = new FaultyLink();
  const phone = await startPhone(hub, 'member', { transport: link });
  await enableQueue(phone);
  phone.platform.isForeground.set(false);
  return { hub, adminPhone, phone, link };
}

async function startQueue(): ReturnType<typeof startHousehold> {
  const household = await startHousehold();
  removeQueueAfterTest(household.hub);
  return household;
}

async function restartProcess(phone: TestPhone, runWhileDead: () => Promise<unknown>): Promise<void> {
  phone.killProcess();
  await runWhileDead();
  phone.startProcess({ isForeground: false });
  await waitUntilListening(phone, { hasQueue: true });
}

async function sendInOrder(hub: TestHub, payloads: object[]): Promise<void> {
  for (const payload of payloads) await sendAlert(hub, payload);
}

/** Moves the clock through one heartbeat and its timeout. */
async function waitForReconnection(phone: TestPhone): Promise<void> {
  const previousSession = phone.connection.session.get();
  phone.platform.scheduler.advance(BACKGROUND_PING_INTERVAL_MS);
  phone.platform.scheduler.advance(BACKGROUND_PING_TIMEOUT_MS);
  await waitUntil(() => expect(phone.connection.session.get()).not.toBe(previousSession));
  await waitUntilListening(phone, { hasQueue: true });
}

test("missed alerts: 200 alerts reach a member's inbox once each across 20 disconnections and a hub restart", async () => {
  const { hub, phone, link } = await startQueue();
  const sentMessages: string[] = [];
  // A notify call that fails rejects, and so fails the test.
  async function sendAlerts(count: number): Promise<void> {
    for (let index = 0; index < count; index++) {
      const message = `Alert ${sentMessages.length + 1}`;
      sentMessages.push(message);
      await sendAlert(hub, { message });
    }
  }

  for (let round = 0; round < 20; round++) {
    await sendAlerts(3);
    if (round % 2 === 0) {
      phone.platform.transport.routes.set(hub.url, 'refused');
      link.closeSocket();
      await sendAlerts(4);
      phone.platform.transport.routes.clear();
      phone.platform.scheduler.advance(60_000);
    } else {
      link.dropPackets(round % 4 === 1 ? 'both' : 'outgoing');
      await sendAlerts(4);
      await waitForReconnection(phone);
    }
    if (round === 10) {
      await hub.stop();
      await hub.start();
      phone.platform.scheduler.advance(60_000);
    }
    await sendAlerts(3);
    await waitUntilListening(phone, { hasQueue: true });
  }

  await waitUntil(() => expect(getAlerts(phone).length).toBeGreaterThanOrEqual(200), 30_000);
  // A last reconnection reads the end of the queue again, and its marker arrives after any duplicate.
  await restartProcess(phone, () => sendAlert(hub, { message: 'Marker' }));
  await findInTray(phone, 'Marker');
  expect(sentMessages).toHaveLength(200);
  expect(getInboxMessages(phone).sort()).toEqual([...sentMessages, 'Marker'].sort());
}, 240_000);

test('missed alerts keep their actions and their original time', async () => {
  const { hub, phone } = await startQueue();
  const sentAtMs = Date.now();

  await restartProcess(phone, async () => {
    await sendAlert(hub, LEAK_ALERT);
    phone.platform.scheduler.advance(600_000);
  });

  const notification = await findInTray(phone, LEAK_ALERT.message);
  expect(notification.actions.map(({ title }) => title)).toEqual(['Close valve', 'Ignore']);
  expect(Math.abs(notification.timeMs - sentAtMs)).toBeLessThan(10_000);
});

test('missed alerts keep text that looks like a template or JSON', async () => {
  const { hub, phone } = await startQueue();
  const payload = { title: 'True', message: '{{ 1 + 1 }} "quoted" \\ ü 🏠', data: { list: [1, null] } };

  await restartProcess(phone, () => sendAlert(hub, payload));

  await waitUntil(() => expect(getAlerts(phone)).toMatchObject([payload]));
});

test('missed alerts make one sound, and replaced or cleared ones stay out of the tray', async () => {
  const { hub, phone } = await startQueue();

  await restartProcess(phone, () =>
    sendInOrder(hub, [
      { message: 'Door open', data: { tag: 'door' } },
      { message: 'Washing', data: { tag: 'laundry' } },
      { message: 'clear_notification', data: { tag: 'door' } },
      { message: 'Washed', data: { tag: 'laundry' } },
      { message: 'Post has come' },
    ]),
  );

  await findInTray(phone, 'Post has come');
  expect(phone.platform.notifications.tray.history).toMatchObject([
    { message: 'Washed', isSilent: true },
    { message: 'Post has come', isSilent: false },
  ]);
});

test('missed alerts that were deleted stay deleted after reconnecting', async () => {
  const { hub, phone } = await startQueue();
  await restartProcess(phone, () => sendAlert(hub, { message: 'First' }));
  await findInTray(phone, 'First');

  phone.runtime.notifications.inbox.remove(getAlerts(phone));
  await restartProcess(phone, () => sendAlert(hub, { message: 'Second' }));

  await findInTray(phone, 'Second');
  expect(getInboxMessages(phone)).toEqual(['Second']);
});

test('alerts still arrive after the hub drops the channel and keeps the socket open', async () => {
  const { hub, phone } = await startQueue();
  const { webhook } = await phone.runtime.credentials.get(phone.serverId);
  const session = phone.connection.session.get();
  const otherClient = await hub.connectAs('member');
  const command = { type: 'mobile_app/push_notification_channel', webhook_id: webhook.webhookId };
  const closeOtherChannel = await otherClient.subscribe(command, () => undefined);
  await closeOtherChannel();

  await sendAlert(hub, { message: 'Through the queue' });
  await findInTray(phone, 'Through the queue');
  await sendAlert(hub, { message: 'Through the channel' });

  await findInTray(phone, 'Through the channel');
  expect(phone.connection.session.get()).toBe(session);
  // Only an alert that came through a channel is confirmed.
  expect(phone.platform.transport.records.flatMap(({ payloads }) => payloads)).toContainEqual(
    expect.stringContaining('push_notification_confirm'),
  );
});

test("the logbook does not hold the phone's webhook id", async () => {
  const { hub, phone } = await startQueue();
  const { webhook } = await phone.runtime.credentials.get(phone.serverId);
  const events: unknown[] = [];
  const command = { type: 'logbook/event_stream', start_time: new Date(0).toISOString() };
  await hub.subscribe({ ...command, entity_ids: [getSettings(phone).pushToken] }, (event) => events.push(event));

  await restartProcess(phone, () => sendAlert(hub, { message: 'Missed' }));

  await waitUntil(() => expect(JSON.stringify(events)).toContain('Missed'));
  expect(JSON.stringify(events)).not.toContain(webhook.webhookId);
});

test("the queue's own test alert is not shown", async () => {
  const { hub, adminPhone } = await startQueue();

  await restartProcess(adminPhone, () => hub.callService('notify', 'mobile_app_admin_phone', { message: 'Real' }));

  await findInTray(adminPhone, 'Real');
  expect(getInboxMessages(adminPhone)).toEqual(['Real']);
  expect(getTrayMessages(adminPhone)).toEqual(['Real']);
});

test('a disabled automation is detected, and an admin repairs it for everyone', async () => {
  const { hub, adminPhone, phone } = await startQueue();

  await hub.callService('automation', 'turn_off', AUTOMATION);
  await waitUntilListening(phone, { hasQueue: false });
  expect(getQueueState(getSettings(phone))).toBe('automationOff');

  await expect(getController(adminPhone).setKeepsAlerts(true)).resolves.toBe('ready');
  await waitUntilListening(phone, { hasQueue: true });
});

test('a deleted automation is detected', async () => {
  const { hub, phone } = await startHousehold();

  await hub.sendRequest('DELETE', READ_AUTOMATION_REQUEST.path);

  await waitUntilListening(phone, { hasQueue: false });
  expect(getQueueState(getSettings(phone))).toBe('automationMissing');
});

test('an admin removes the queue for everyone', async () => {
  const { hub, adminPhone, phone } = await startHousehold();

  await getController(adminPhone).removeQueue();

  await waitUntil(() => expect(getQueueState(getSettings(phone))).toBe('notSetUp'));
  await expect(hub.sendRequest('GET', READ_AUTOMATION_REQUEST.path)).rejects.toThrow('404');
});

test('no automation is created before a yes', async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  await enableAlerts(phone);

  await getController(phone).setKeepsAlerts(false);

  await expect(hub.sendRequest('GET', READ_AUTOMATION_REQUEST.path)).rejects.toThrow('404');
});

test("a member's yes without a queue causes no failed login, and alerts arrive", async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub, 'member');
  await getController(phone).enable();

  await getController(phone).setKeepsAlerts(true);
  await waitUntilListening(phone, { hasQueue: false });
  await sendAlert(hub, { message: 'Direct' });

  await findInTray(phone, 'Direct');
  expect(await hub.getFailedLoginCount()).toBe(0);
});
