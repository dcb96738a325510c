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
import { startTestHub } from '../../../test/support/test-hub';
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

  expect(getTrayMessages(phone)).toEqual(['Alerts from your hub reach this phone.']);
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
