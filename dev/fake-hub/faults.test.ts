import { startFakeSession } from '../../test/contract/support/fake-session';
import { sendRawRequest } from '../../test/contract/support/http';
import { NOTIFY_SERVICE, registerPhone } from '../../test/contract/support/phone';
import { openAuthenticatedSocket, RawSocket } from '../../test/contract/support/raw-socket';
import { recordSubscription } from '../../test/contract/support/session';
import { waitUntil } from '../../test/support/wait-until';

const LIGHT_ID = 'light.living_room_floor_lamp';
const CHANNEL_COMMAND = 'mobile_app/push_notification_channel';

it('answers no request while packets are dropped', async () => {
  const { hub } = await startFakeSession();

  hub.faults.dropPackets();

  await expect(fetch(`${hub.url}/manifest.json`, { signal: AbortSignal.timeout(200) })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it('keeps a half-open socket silent while a new one works', async () => {
  const { hub, tokens } = await startFakeSession();
  const oldSocket = await openAuthenticatedSocket(hub.url, tokens.accessToken);

  hub.faults.makeSocketsHalfOpen();
  oldSocket.send({ id: 1, type: 'ping' });
  const newSocket = await openAuthenticatedSocket(hub.url, tokens.accessToken);
  newSocket.send({ id: 1, type: 'ping' });

  await newSocket.waitForMessage({ type: 'pong' });
  expect(oldSocket.messages.at(-1)?.type).toBe('auth_ok');
  expect(oldSocket.closeCode).toBeUndefined();
});

it('resets half-open sockets when packets are restored', async () => {
  const { hub, tokens } = await startFakeSession();
  const socket = await openAuthenticatedSocket(hub.url, tokens.accessToken);
  hub.faults.dropPackets();

  hub.faults.restorePackets();

  await waitUntil(() => expect(socket.closeCode).toBe(1006));
  expect(hub.openSocketCount).toBe(0);
});

it('delays a result by the latency', async () => {
  const { hub, client } = await startFakeSession();
  await client.waitUntilRunning();
  hub.faults.latencyMs = 100;
  const startTimeMs = performance.now();

  await client.sendCommand({ type: 'get_config' });

  expect(performance.now() - startTimeMs).toBeGreaterThan(90);
});

it('serves a partial snapshot and no integration command during startup', async () => {
  const { hub, client } = await startFakeSession();

  hub.faults.beginStartup({ loadedEntityCount: 3 });

  expect(await client.getStates()).toHaveLength(3);
  expect(await client.sendCommand({ type: 'get_config' })).toMatchObject({ state: 'STARTING' });
  await expect(client.sendCommand({ type: 'tag/list' })).rejects.toMatchObject({ code: 'unknown_command' });
});

it('adds the remaining entities when startup finishes', async () => {
  const { hub, client } = await startFakeSession();
  hub.faults.beginStartup({ loadedEntityCount: 0 });

  hub.faults.finishStartup();

  expect(await client.getStates()).toHaveLength(hub.core.home.entities.length);
});

it('answers later commands while a service call hangs', async () => {
  const { hub, tokens } = await startFakeSession();
  const socket = await openAuthenticatedSocket(hub.url, tokens.accessToken);
  hub.faults.serviceCallMode = 'hang';

  socket.send({ id: 1, type: 'call_service', domain: 'light', service: 'toggle', target: { entity_id: LIGHT_ID } });
  socket.send({ id: 2, type: 'get_config' });

  await socket.waitForMessage({ id: 2 });
  expect(socket.messages.filter(({ id }) => id === 1)).toEqual([]);
});

it('fails a service call', async () => {
  const { hub, client } = await startFakeSession();

  hub.faults.serviceCallMode = 'fail';

  await expect(client.callService('light', 'toggle', { entity_id: LIGHT_ID })).rejects.toMatchObject({
    code: 'home_assistant_error',
  });
});

it("refuses a local-only user's refresh with access_denied", async () => {
  const { hub, tokens } = await startFakeSession();
  const form = { grant_type: 'refresh_token', refresh_token: tokens.refreshToken, client_id: tokens.clientId };

  hub.faults.isLocalOnlyUserRefused = true;

  const response = await sendRawRequest(`${hub.url}/auth/token`, { form });
  expect(response).toMatchObject({ status: 403, json: { error: 'access_denied' } });
});

it('refuses requests and new sockets of a banned address, and keeps its open socket', async () => {
  const { hub, client } = await startFakeSession();
  await client.waitUntilRunning();

  hub.faults.isIpBanned = true;

  const socket = new RawSocket(hub.url);
  await waitUntil(() => expect(socket.error?.message).toBe('Unexpected server response: 403'));
  expect(await sendRawRequest(`${hub.url}/manifest.json`)).toMatchObject({ status: 403, text: '403: Forbidden' });
  expect(await client.sendCommand({ type: 'get_config' })).toMatchObject({ state: 'RUNNING' });
});

it('reports that onboarding is required', async () => {
  const { hub } = await startFakeSession();

  hub.faults.isOnboardingRequired = true;

  const response = await sendRawRequest(`${hub.url}/auth/providers`);
  expect(response).toMatchObject({ status: 400, json: { code: 'onboarding_required' } });
});

it('admits only requests with the proxy header', async () => {
  const { hub } = await startFakeSession();

  hub.faults.requiredHeader = { name: 'X-Access', value: 'secret' };

  expect((await sendRawRequest(`${hub.url}/manifest.json`)).status).toBe(403);
  expect((await sendRawRequest(`${hub.url}/manifest.json`, { headers: { 'X-Access': 'secret' } })).status).toBe(200);
});

it('drops a push channel and keeps its socket', async () => {
  const { hub, client } = await startFakeSession();
  const phone = await registerPhone(client);
  await recordSubscription(client, { type: CHANNEL_COMMAND, webhook_id: phone.webhookId });

  hub.faults.dropPushChannels();

  await expect(hub.sendNotification({ message: 'Wet' })).rejects.toThrow('not connected to local push');
  expect(hub.openSocketCount).toBe(1);
});

it('drops a push channel whose confirmation times out', async () => {
  const { hub, client } = await startFakeSession();
  const phone = await registerPhone(client);
  hub.faults.pushConfirmTimeoutMs = 1;
  await recordSubscription(client, { type: CHANNEL_COMMAND, webhook_id: phone.webhookId, support_confirm: true });

  await client.callService('notify', NOTIFY_SERVICE, { message: 'Wet' });

  await waitUntil(() => expect(hub.registrations.map(({ pushChannel }) => pushChannel)).toEqual([undefined]));
});

it('deletes registrations', async () => {
  const { hub, client } = await startFakeSession();
  const phone = await registerPhone(client);

  hub.faults.deleteRegistrations();

  expect(await phone.postWebhook('get_config')).toMatchObject({ status: 200, text: '' });
});
