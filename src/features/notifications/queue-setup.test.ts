import { enableAlerts, enableQueue, getController, waitUntilListening } from '../../../test/support/alerts';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

test('registers a push_url on the loopback interface and a push_token of its own', async () => {
  const hub = await startFakeHub();

  await enableQueue(await startPhone(hub));

  expect(hub.registrations[0]?.info.app_data).toEqual({
    push_websocket_channel: true,
    push_url: expect.stringMatching(`^http://127.0.0.1:${hub.port}/api/webhook/[0-9a-f]{64}$`),
    push_token: expect.stringMatching(/^companion\.[0-9a-f]{32}$/),
  });
});

test("a second admin's setup keeps the push_url", async () => {
  const hub = await startFakeHub();
  await enableQueue(await startPhone(hub));
  const pushUrl = hub.registrations[0]?.info.app_data.push_url;

  await enableQueue(await startPhone(hub, 'admin', { deviceInfo: { name: 'Tablet' } }));

  expect(hub.registrations[1]?.info.app_data.push_url).toBe(pushUrl);
});

test('an admin gets a queue on a hub without system data', async () => {
  const hub = await startFakeHub({ version: '2025.1.0' });

  await enableQueue(await startPhone(hub));

  expect(hub.commands.filter(({ type }) => type.includes('system_data'))).toEqual([]);
});

test('leaves no automation and no push_url when the test alert does not arrive', async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  await enableAlerts(phone);
  phone.platform.isForeground.set(false);
  hub.core.services.add('logbook', 'log', () => undefined);

  const outcome = getController(phone).setKeepsAlerts(true);
  await waitUntil(() => expect(hub.serviceCalls.map(({ domain }) => domain)).toContain('notify'));
  phone.platform.scheduler.advance(8_000);

  await expect(outcome).resolves.toBe('probeFailed');
  await waitUntilListening(phone, { hasQueue: false });
  expect(hub.getState('automation.home_companion_alert_queue')).toBeUndefined();
  expect(hub.registrations[0]?.info.app_data).toEqual({ push_websocket_channel: true });
});
