import { revokeToken } from '../../dev/fake-hub/auth/tokens';
import { FAKE_USERS } from '../../dev/fake-hub/auth/users';
import { createServiceCall } from '../../src/entities';
import { LIGHT_ID, World } from '../simulation/world';

jest.mock('node:timers', () => require('../simulation/clock').hubTimers);

const isRefresh = ({ body }) => body.includes('grant_type=refresh_token');
const isTemplateRequest = ({ body }) => body.includes('render_template');

async function startIdle() {
  const world = await World.start();
  await world.clock.runFor(1_000);
  world.phone.transport.records.length = 0;
  return world;
}

function expireSavedToken({ clock, runtime, serverId }) {
  return clock.runUntilSettled(
    runtime.credentials.update(serverId, ({ tokens }) => ({ tokens: { ...tokens, tokenExpiry: 0 } })),
  );
}

function listRequests({ phone }, text) {
  return phone.transport.records.filter(({ url, payloads }) => `${url} ${payloads}`.includes(text));
}

function runUntilRequested(world, text) {
  return world.clock.runUntil(() => listRequests(world, text).length > 0);
}

function getRejection(promise) {
  return promise.then(
    () => undefined,
    (error) => error,
  );
}

describe('a network change', () => {
  test('aborts a refresh that is on its way to the http endpoint', async () => {
    const world = await startIdle();
    await expireSavedToken(world);
    void getRejection(world.connection.sendRest({ path: '/api/' }));
    await runUntilRequested(world, '/auth/token');

    world.changeNetwork('otherWifi');

    await world.clock.runFor(1_000);
    expect(world.network.unverifiedTokenPaths).toEqual([]);
  });

  test('aborts a REST request that is on its way to the http endpoint', async () => {
    const world = await startIdle();
    void getRejection(world.connection.sendRest({ path: '/api/config' }));
    await runUntilRequested(world, '/api/config');

    world.changeNetwork('otherWifi');

    await world.clock.runFor(1_000);
    expect(world.network.unverifiedTokenPaths).toEqual([]);
  });

  test("is not undone by the late reply to the previous network's challenge", async () => {
    const world = await startIdle();
    world.phone.isForeground.set(false);
    world.changeNetwork('unnamedWifi');
    world.network.getResponseDelayMs = () => 2_000;
    void getRejection(world.connection.webhook.send({ type: 'get_config' }));
    await world.clock.runFor(100);
    world.network.getResponseDelayMs = () => undefined;

    world.changeNetwork('homeWifi');
    world.openApp();
    await world.clock.runFor(3_000);

    const reply = await world.clock.runUntilSettled(world.connection.sendRest({ path: '/api/' }));
    expect(reply).toEqual({ message: 'API running.' });
  });
});

describe('a refresh', () => {
  async function startSlowRefresh(world) {
    await expireSavedToken(world);
    world.network.getResponseDelayMs = (request) => (isRefresh(request) ? 2_000 : undefined);
    const rejection = getRejection(world.connection.sendRest({ path: '/api/config' }));
    await world.clock.runFor(100);
    return { rejection };
  }

  function revokeOnHub({ hub }) {
    for (const token of hub.auth.getRefreshTokens()) hub.auth.removeRefreshToken(token);
  }

  test('that ends after the user signed out sends no request with its token', async () => {
    const world = await startIdle();
    const { rejection } = await startSlowRefresh(world);

    await world.clock.runUntilSettled(world.runtime.servers.signOut(world.serverId));

    expect(await world.clock.runUntilSettled(rejection)).toMatchObject({ code: 'signedOut' });
    expect(listRequests(world, '/api/config')).toEqual([]);
  });

  test('that is refused after the user signed in again leaves the new session', async () => {
    const world = await startIdle();
    const { clock, hub, runtime, serverId } = world;
    revokeOnHub(world);
    await startSlowRefresh(world);
    const token = hub.auth.createRefreshToken(FAKE_USERS.admin, runtime.serverRecords.getById(serverId).clientId);
    const tokens = { accessToken: '', refreshToken: token.value, tokenExpiry: 0 };

    await clock.runUntilSettled(runtime.credentials.update(serverId, () => ({ tokens })));
    await clock.runFor(3_000);

    expect(runtime.serverRecords.getById(serverId).authState).toBe('signedIn');
  });

  test('whose response a suspended process reads late does not extend the life of the token', async () => {
    const world = await startIdle();
    const { clock, process, runtime, serverId } = world;
    await expireSavedToken(world);
    void getRejection(world.connection.sendRest({ path: '/api/' }));
    await runUntilRequested(world, '/auth/token');
    const requestTimeMs = clock.scheduler.getTimeMs();

    process.suspend();
    await clock.runFor(600_000);
    process.resume();
    await clock.runFor(1_000);

    expect((await runtime.credentials.get(serverId)).tokens.tokenExpiry).toBe(requestTimeMs + 1_800_000);
  });

  test('connects although a full disk keeps its token from being saved', async () => {
    const world = await startIdle();
    await expireSavedToken(world);
    world.phone.databases.isDiskFull = true;

    world.connection.reconnect();
    await world.clock.runFor(1_000);

    expect(world.connection.status.get().state).toBe('local');
  });

  test('that the hub refused is not repeated while a full disk keeps authState from being saved', async () => {
    const world = await startIdle();
    await expireSavedToken(world);
    world.phone.databases.isDiskFull = true;

    for (const token of world.hub.auth.getRefreshTokens()) revokeToken(world.hub, token);
    await world.clock.runFor(60_000);
    world.changeNetwork('unnamedWifi');
    world.connection.reconnect();
    await world.clock.runFor(60_000);

    expect(world.connection.status.get().state).toBe('authFailed');
    expect(world.hub.recordings.failedLoginCount).toBe(1);
  });
});

describe('the socket', () => {
  test('is opened once when a listener of the ended session changes the watched entities', async () => {
    const world = await startIdle();
    world.connection.onSession(() => world.connection.watchEntities([LIGHT_ID]));

    world.connection.reconnect();
    await world.clock.runFor(1_000);

    expect(world.hub.connections.size).toBe(1);
  });

  test('survives registries that take 11 s after a snapshot that took 12 s', async () => {
    const world = await startIdle();
    world.network.getTransferTimeMs = (frame) => {
      if (frame.includes('"lc"')) return 12_000;
      return frame.includes('entity_categories') ? 11_000 : 0;
    };

    world.connection.reconnect();
    await world.clock.runFor(40_000);

    expect(listRequests(world, '/api/websocket')).toHaveLength(1);
    expect(world.connection.session.get().progress.get().hasLiveRegistry).toBe(true);
  });

  test('stays held when another holder releases it twice', async () => {
    const world = await startIdle();
    world.connection.holdSocket();
    const release = world.connection.holdSocket();

    release();
    release();
    world.phone.isForeground.set(false);

    expect(world.connection.status.get().state).toBe('local');
  });

  test('is replaced when a listener throws, so that no change of the same frame is missed', async () => {
    const world = await startIdle();
    const unsubscribe = world.connection.entities.subscribe('switch.a', () => {
      unsubscribe();
      throw new Error('The listener failed.');
    });

    world.hub.states.set('switch.a', 'on', {});
    world.hub.states.set('switch.b', 'on', {});
    await world.clock.runFor(3_000);

    expect(world.connection.entities.get('switch.b').state).toBe('on');
  });

  test('is reopened when it closes in the same task as the reply to get_config', async () => {
    const world = await startIdle();
    const openSocket = world.network.openSocket.bind(world.network);
    jest.spyOn(world.network, 'openSocket').mockImplementationOnce((url, headers, { onMessage, onClose }) => {
      const closeAfterConfig = (text) => {
        onMessage(text);
        if (text.includes('location_name')) onClose();
      };
      return openSocket(url, headers, { onMessage: closeAfterConfig, onClose });
    });

    world.connection.reconnect();
    await world.clock.runFor(3_000);

    expect(world.connection.status.get().state).toBe('local');
  });
});

test("a webhook's late reply does not replace a newer state from the socket", async () => {
  const world = await startIdle();
  world.network.getResponseDelayMs = (request) => (isTemplateRequest(request) ? 2_000 : undefined);
  const read = world.connection.fetchStates(['switch.a']);
  await world.clock.runFor(100);

  world.hub.states.set('switch.a', 'on', {});
  await world.clock.runUntilSettled(read);

  expect(world.connection.entities.get('switch.a').state).toBe('on');
});

describe('a service call', () => {
  test('is not sent when it expires while the credentials are being read', async () => {
    const world = await startIdle();
    const { clock, runtime, serverId } = world;
    world.phone.isForeground.set(false);
    const result = runtime.actions.executeAction({ serverId, source: 'widget', entityId: 'switch.a' });
    await runUntilRequested(world, 'render_template');

    const slowWrite = () => new Promise((resolve) => clock.scheduler.schedule(15_000, resolve));
    jest.spyOn(world.phone.secureStorage, 'setItem').mockImplementationOnce(slowWrite);
    void runtime.credentials.update(serverId, () => ({}));
    await clock.runFor(20_000);

    expect(await result).toMatchObject({ error: { code: 'commandExpired' } });
    expect(world.hub.recordings.serviceCalls).toEqual([]);
  });

  test('is not written to a half-open socket in the background', async () => {
    const world = await startIdle();
    const { clock, runtime, serverId } = world;
    world.connection.holdSocket();
    world.connection.reconnect();
    world.phone.isForeground.set(false);
    await clock.runFor(1_000);
    world.network.makeSocketsHalfOpen();

    const call = { domain: 'persistent_notification', service: 'create', target: {}, data: { message: 'Hello' } };
    await clock.runUntilSettled(runtime.actions.executeAction({ serverId, source: 'widget', call }));

    expect(listRequests(world, 'call_service')).toEqual([]);
  });

  test('fails when it gets no result and its device becomes unavailable', async () => {
    const { clock, hub, runtime, serverId } = await startIdle();
    hub.faults.serviceCallMode = 'hang';
    const result = runtime.actions.executeAction({ serverId, source: 'app', entityId: 'switch.a' });
    await clock.runFor(100);

    hub.states.set('switch.a', 'unavailable', {});

    expect(await clock.runUntilSettled(result)).toMatchObject({ error: { code: 'callUnconfirmed' } });
  });

  test('confirms in the app when it opens a cover group that holds a garage door', async () => {
    const world = await startIdle();
    const { clock, hub, runtime, serverId } = world;
    hub.states.set('cover.garage', 'closed', { device_class: 'garage' });
    hub.states.set('cover.outside', 'closed', { entity_id: ['cover.garage'] });
    await clock.runFor(100);

    const call = createServiceCall('cover.outside', 'open_cover');
    const result = await clock.runUntilSettled(runtime.actions.executeAction({ serverId, source: 'app', call }));

    expect(result.status).toBe('needsConfirmation');
  });
});
