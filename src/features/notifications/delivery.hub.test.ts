import { startStateChanges, stopStateChanges } from '../../../test/real-hub/state-changes';
import {
  enableAlerts,
  enableQueue,
  getAlerts,
  getController,
  getInboxMessages,
  getTrayMessages,
  removeQueueAfterTest,
  sendAlert,
} from '../../../test/support/alerts';
import { putBinding } from '../../../test/support/binding-fixtures';
import { FaultyLink } from '../../../test/support/faulty-link';
import { startTestHub, type TestHub } from '../../../test/support/test-hub';
import { startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

test("a member's phone loads a camera image without a failed login", async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub, 'member');
  await enableAlerts(phone);

  await sendAlert(hub, { message: 'Motion', data: { image: '/api/camera_proxy/camera.demo_camera' } });

  // `/9j/` is the start of a JPEG file in base64.
  await waitUntil(() => expect(getAlerts(phone)[0]?.imageUri?.slice(0, 40)).toContain('base64,/9j/'));
  expect(await hub.getFailedLoginCount()).toBe(0);
});

test('the test alert reaches a phone whose name the hub transliterates', async () => {
  const phone = await startPhone(await startTestHub(), 'member', { deviceInfo: { name: 'Телефон Jürgen' } });
  await enableAlerts(phone);

  await getController(phone).sendTestAlert();

  expect(getTrayMessages(phone)).toEqual(['Alerts from your hub reach this device.']);
});

test('missed alerts: one that could not be stored is not confirmed, and returns through the queue', async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  await enableQueue(phone);
  removeQueueAfterTest(hub);
  phone.platform.databases.isDiskFull = true;
  await sendAlert(hub, { message: 'Leak' });
  await waitUntil(() => expect(getController(phone).status.get().state).toBe('failed'));

  phone.platform.databases.isDiskFull = false;

  // The hub waits 10 s for the confirmation.
  await waitUntil(() => expect(getInboxMessages(phone)).toEqual(['Leak']), 30_000);
});

/** The socket's bytes during 150 state changes at 50 a second. */
async function measureBytes(hub: TestHub, link: FaultyLink): Promise<number> {
  const changes = await hub.recordEvents('state_changed');
  const startByteCount = link.byteCount;
  await startStateChanges(hub, { entityIds: ['sensor.load'], changesPerSecond: 50, durationSeconds: 60 });
  await waitUntil(() => expect(changes.length).toBeGreaterThanOrEqual(150), 30_000);
  await stopStateChanges(hub);
  return link.byteCount - startByteCount;
}

test('in the background with a widget, the socket carries at least 100 times fewer bytes', async () => {
  const hub = await startTestHub();
  const link = new FaultyLink();
  const phone = await startPhone(hub, 'member', { transport: link });
  await enableAlerts(phone);
  putBinding(phone.runtime, 'actionWidget', hub.entityIds.switch);
  const fullByteCount = await measureBytes(hub, link);
  phone.platform.isForeground.set(false);
  await phone.connection.sendCommand({ type: 'auth/current_user' });

  const backgroundByteCount = await measureBytes(hub, link);

  expect(fullByteCount).toBeGreaterThan(10_000);
  expect(backgroundByteCount * 100).toBeLessThanOrEqual(fullByteCount);
  expect(getController(phone).status.get()).toEqual({ state: 'open' });
});
