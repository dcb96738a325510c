import {
  callService,
  createConnection,
  createLongLivedTokenAuth,
  subscribeEntities,
} from 'home-assistant-js-websocket';
import type { HassEntities } from 'home-assistant-js-websocket';
import { addCleanup } from '../support/cleanup';
import { startTestHub, type HubRole } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { openAuthenticatedSocket, openRawSocket, type RawSocket } from './support/raw-socket';
import { ROLES, startSession } from './support/session';

async function openSocketAs(role: HubRole): Promise<RawSocket> {
  const hub = await startTestHub();
  return openAuthenticatedSocket(hub.url, (await hub.requestTokens(role)).accessToken);
}

it('announces its version before authentication', async () => {
  const hub = await startTestHub();

  expect((await openRawSocket(hub.url)).messages).toEqual([{ type: 'auth_required', ha_version: '2027.1.0' }]);
});

describe.each(ROLES)('as %s', (role) => {
  it('answers ping with pong', async () => {
    const socket = await openSocketAs(role);

    socket.send({ id: 1, type: 'ping' });

    expect(await socket.waitForMessage({ id: 1 })).toEqual({ id: 1, type: 'pong' });
  });

  it('refuses an id that does not increase', async () => {
    const socket = await openSocketAs(role);

    socket.send({ id: 2, type: 'ping' });
    socket.send({ id: 1, type: 'ping' });

    expect(await socket.waitForMessage({ id: 1 })).toMatchObject({ success: false, error: { code: 'id_reuse' } });
  });

  it.each([
    ['unknown_command', { type: 'no/such_command' }],
    ['invalid_format', { type: 'get_config', unknown_key: 1 }],
    ['not_found', { type: 'unsubscribe_events', subscription: 999 }],
  ])('answers %s to %j', async (code, command) => {
    const { client } = await startSession(role);

    await expect(client.sendCommand(command)).rejects.toMatchObject({ code });
  });

  it('coalesces messages after supported_features', async () => {
    const socket = await openSocketAs(role);
    socket.send({ id: 1, type: 'supported_features', features: { coalesce_messages: 1 } });
    await socket.waitForMessage({ id: 1 });

    socket.send([2, 3].map((id) => ({ id, type: 'ping' })));
    await socket.waitForMessage({ id: 3 });

    expect(socket.frames.at(-1)).toEqual([
      { id: 2, type: 'pong' },
      { id: 3, type: 'pong' },
    ]);
  });

  it('sends one message a frame without supported_features', async () => {
    const socket = await openSocketAs(role);

    socket.send([1, 2].map((id) => ({ id, type: 'ping' })));
    await socket.waitForMessage({ id: 2 });

    expect(socket.frames.at(-1)).toEqual({ id: 2, type: 'pong' });
  });

  it('closes with 1009 on a frame over 4 MiB', async () => {
    const socket = await openSocketAs(role);

    socket.send({ id: 1, type: 'ping', padding: 'x'.repeat(4 * 1024 * 1024) });

    await waitUntil(() => expect(socket.closeCode).toBe(1009));
  });

  it('describes its configuration', async () => {
    const { client } = await startSession(role);

    expect(await client.sendCommand({ type: 'get_config' })).toMatchObject({
      state: 'RUNNING',
      version: '2027.1.0',
      location_name: expect.any(String),
      unit_system: { temperature: '°C', length: 'km' },
      external_url: null,
      components: expect.arrayContaining(['mobile_app', 'light', 'history']),
    });
  });

  it('serves home-assistant-js-websocket', async () => {
    const hub = await startTestHub();
    const { accessToken } = await hub.requestTokens(role);
    const connection = await createConnection({ auth: createLongLivedTokenAuth(hub.url, accessToken) });
    addCleanup(() => connection.close());
    let entities: HassEntities = {};
    subscribeEntities(connection, (update) => (entities = update));
    await waitUntil(() => expect(entities[hub.entityIds.light]?.state).toBe('off'));

    await callService(connection, 'light', 'turn_on', { brightness: 77 }, { entity_id: hub.entityIds.light });

    await waitUntil(() =>
      expect(entities[hub.entityIds.light]).toMatchObject({ state: 'on', attributes: { brightness: 77 } }),
    );
  });
});
