import { startFakeSession } from '../../test/contract/support/fake-session';
import { sendRawRequest } from '../../test/contract/support/http';
import { registerPhone } from '../../test/contract/support/phone';
import { openAuthenticatedSocket } from '../../test/contract/support/raw-socket';
import { refreshAccessToken } from '../../test/support/hub-login';
import { waitUntil } from '../../test/support/wait-until';

const LIGHT_ID = 'light.living_room_floor_lamp';

it('keeps tokens, registrations and stored data over a restart', async () => {
  const { hub, client, tokens } = await startFakeSession();
  const phone = await registerPhone(client);
  await client.sendCommand({ type: 'frontend/set_system_data', key: 'shared', value: 1 });

  await hub.restart();

  const socket = await openAuthenticatedSocket(hub.url, tokens.accessToken);
  socket.send({ id: 1, type: 'frontend/get_system_data', key: 'shared' });
  expect(await socket.waitForMessage({ id: 1 })).toMatchObject({ result: { value: 1 } });
  expect(await phone.queryWebhook('get_config')).toMatchObject({ version: '2027.1.0' });
});

it('merges attributes in setState, and removes an undefined one', async () => {
  const { hub } = await startFakeSession();
  hub.setState('sensor.new', '1', { kept: 1, removed: 1 });

  hub.setState('sensor.new', '2', { added: 1, removed: undefined });

  expect(hub.getState('sensor.new')?.attributes).toStrictEqual({ kept: 1, added: 1 });
});

it('expires access tokens and keeps refresh tokens', async () => {
  const { hub, tokens } = await startFakeSession();

  hub.expireAccessTokens();

  const newAccessToken = await refreshAccessToken(hub.url, tokens);
  expect((await sendRawRequest(`${hub.url}/api/`, { accessToken: tokens.accessToken })).status).toBe(401);
  expect((await sendRawRequest(`${hub.url}/api/`, { accessToken: newAccessToken })).status).toBe(200);
});

it('revokes refresh tokens', async () => {
  const { hub, tokens } = await startFakeSession();

  hub.revokeTokens();

  await expect(refreshAccessToken(hub.url, tokens)).rejects.toThrow('invalid_grant');
});

it('records a request with its headers and body', async () => {
  const { hub } = await startFakeSession();

  await sendRawRequest(`${hub.url}/api/webhook/any?key=1`, { json: [1], headers: { 'X-Access': 'secret' } });

  expect(hub.requests.at(-1)).toMatchObject({
    method: 'POST',
    path: '/api/webhook/any',
    query: { key: '1' },
    headers: { 'x-access': 'secret' },
    body: '[1]',
  });
});

it('records a service call with its transport', async () => {
  const { hub, client } = await startFakeSession();

  await client.callService('light', 'toggle', { entity_id: LIGHT_ID });

  expect(hub.serviceCalls).toEqual([
    { domain: 'light', service: 'toggle', data: { entity_id: LIGHT_ID }, transport: 'socket' },
  ]);
});

it('turns on the members of a scene', async () => {
  const { hub, client } = await startFakeSession();
  hub.setState(LIGHT_ID, 'off');

  await client.callService('scene', 'turn_on', { entity_id: 'scene.movie_night' });

  expect(hub.getState(LIGHT_ID)?.state).toBe('on');
});

it('unlocks a group of locks when one member unlocks', async () => {
  const { hub } = await startFakeSession();

  hub.setState('lock.front_door', 'unlocked');

  expect(hub.getState('group.entrance')?.state).toBe('unlocked');
});

it('allows a preflight from any origin', async () => {
  const { hub } = await startFakeSession();

  const { headers } = await fetch(`${hub.url}/api/`, {
    method: 'OPTIONS',
    headers: { 'Access-Control-Request-Headers': 'authorization' },
  });

  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Allow-Headers')).toBe('authorization');
});

it('offers no PKCE as an earlier version', async () => {
  const { hub } = await startFakeSession({ version: '2026.10.0' });

  const { json } = await sendRawRequest(`${hub.url}/.well-known/oauth-authorization-server`);

  expect(Object.keys(json)).toEqual([
    'authorization_endpoint',
    'token_endpoint',
    'revocation_endpoint',
    'response_types_supported',
  ]);
});

it('routes a binary frame to the handler that its first byte names', async () => {
  const { hub, tokens } = await startFakeSession();
  const socket = await openAuthenticatedSocket(hub.url, tokens.accessToken);
  const payloads: number[][] = [];
  for (const connection of hub.core.connections) connection.addBinaryHandler((payload) => payloads.push([...payload]));

  socket.sendBinary([2, 9]);
  socket.sendBinary([1, 7, 8]);

  await waitUntil(() => expect(payloads).toEqual([[7, 8]]));
});

it('changes a state once for each change that the load generator counts', async () => {
  const { hub } = await startFakeSession();
  let changeCount = 0;
  hub.core.states.subscribe(() => (changeCount += 1));

  const load = hub.startLoad({ changesPerSecond: 2000 });
  await waitUntil(() => expect(load.changeCount).toBeGreaterThan(100));
  load.stop();

  expect(changeCount).toBe(load.changeCount);
});
