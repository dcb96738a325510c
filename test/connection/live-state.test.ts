import { FAKE_NETWORKS } from '../../dev/fake-platform/core';
import { startFakeHub, startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const SWITCH = 'switch.coffee_maker';

async function startLive() {
  const hub = await startFakeHub();
  return { hub, phone: await startPhone(hub) };
}

function waitForState(phone, entityId, state) {
  return waitUntil(() => expect(phone.connection.entities.get(entityId)?.state).toBe(state));
}

function listEntityFilters(hub) {
  return hub.commands.filter(({ type }) => type === 'subscribe_entities').map((command) => command.entity_ids);
}

test('takes a fresh snapshot after reconnecting', async () => {
  const { hub, phone } = await startLive();
  await hub.stop();
  await phone.waitForStatus({ state: 'offline' });
  hub.setState(SWITCH, 'on');
  hub.removeEntity('lock.back_door');

  await hub.restart();

  await waitForState(phone, SWITCH, 'on');
  expect(phone.connection.entities.get('lock.back_door')).toBeUndefined();
});

test('detects silently dropped packets within 9 s', async () => {
  const { hub, phone } = await startLive();
  hub.faults.dropPackets();

  phone.platform.scheduler.advance(4_000);
  phone.platform.scheduler.advance(5_000);

  await phone.waitForStatus({ state: 'offline' }, 500);
  expect(phone.connection.session.get()).toBeNull();
});

test('waits longer after each failed attempt', async () => {
  const { hub, phone } = await startLive();
  const { scheduler } = phone.platform;
  await hub.stop();
  const delaysInSeconds = [];

  for (let index = 0; index < 4; index++) {
    await phone.waitForStatus({ state: 'offline', retryAtMs: expect.any(Number) });
    delaysInSeconds.push(
      2 ** Math.round(Math.log2((phone.connection.status.get().retryAtMs - scheduler.getTimeMs()) / 1000)),
    );
    scheduler.advance(60_000);
  }

  expect(delaysInSeconds).toEqual([2, 4, 8, 16]);
});

test('retries at once on a return to the foreground', async () => {
  const { hub, phone } = await startLive();
  phone.connection.holdSocket();
  phone.platform.isForeground.set(false);
  await hub.stop();
  await phone.waitForStatus({ state: 'offline', retryAtMs: expect.any(Number) });

  phone.platform.isForeground.set(true);

  expect(phone.connection.status.get()).toMatchObject({ state: 'offline', retryAtMs: null });
});

test('keeps one socket through a burst of network changes', async () => {
  const { hub, phone } = await startLive();

  for (const name of ['vpn', 'otherWifi', 'none', 'unnamedWifi', 'homeWifi'])
    phone.platform.network.set(FAKE_NETWORKS[name]);

  await phone.waitUntilLive();
  await waitUntil(() => expect(hub.openSocketCount).toBe(1));
});

describe('a hub that is still starting', () => {
  async function startDuringStartup() {
    const { hub, phone } = await startLive();
    hub.faults.beginStartup({ loadedEntityCount: 1 });
    await phone.waitForStatus({ state: 'local', isHubStarting: true });
    return { hub, phone };
  }

  test('removes no entity with its partial snapshot', async () => {
    const { phone } = await startDuringStartup();

    expect(phone.connection.entities.get(SWITCH).state).toBe('off');
  });

  test('gives a complete snapshot once it runs', async () => {
    const { hub, phone } = await startDuringStartup();

    hub.faults.finishStartup();

    await waitUntil(() => expect(phone.connection.session.get().progress.get().hasAllStates).toBe(true));
  });
});

describe('in the background', () => {
  test('closes the socket when nothing holds it', async () => {
    const { hub, phone } = await startLive();

    phone.platform.isForeground.set(false);

    await waitUntil(() => expect(hub.openSocketCount).toBe(0));
  });

  test('subscribes only to watched entities', async () => {
    const { hub, phone } = await startLive();
    phone.connection.holdSocket();
    phone.connection.watchEntities([SWITCH]);

    phone.platform.isForeground.set(false);

    await waitUntil(() => expect(listEntityFilters(hub)).toEqual([undefined, [SWITCH]]));
  });

  test('sends no subscription when no entity is watched', async () => {
    const { hub, phone } = await startLive();
    phone.connection.holdSocket();

    phone.platform.isForeground.set(false);

    await phone.connection.sendCommand({ type: 'ping' });
    expect(listEntityFilters(hub)).toEqual([undefined]);
  });
});

describe('the cache', () => {
  test('gives states and areas before any request', async () => {
    const { phone } = await startLive();
    phone.closeApp();
    phone.platform.transport.records.length = 0;

    phone.startProcess({ isForeground: true });

    expect(phone.connection.entities.get('lock.front_door').state).toBe('locked');
    expect(phone.connection.home.get().getArea('lock.front_door').name).toBe('Hallway');
    expect(phone.platform.transport.records).toEqual([]);
  });

  test('holds no picture token', async () => {
    const { phone } = await startLive();

    phone.closeApp();

    const { store } = phone.platform;
    const cachedValues = [...store.keys()].filter((key) => key.startsWith('cache:')).map((key) => store.get(key));
    expect(cachedValues.length).toBeGreaterThan(100);
    expect(cachedValues.filter((value) => /token=|access_token/.test(value))).toEqual([]);
  });

  test('is reported and rebuilt when corrupt, and the records stay', async () => {
    const { phone } = await startLive();
    phone.runtime.favourites.add(phone.serverId, SWITCH);
    phone.closeApp();
    phone.platform.databases.isCacheCorrupt = true;

    phone.startProcess({ isForeground: true });

    await waitForState(phone, SWITCH, 'off');
    expect(phone.runtime.cacheError.get().code).toBe('cacheCorrupt');
    expect(phone.runtime.favourites.list.get()).toHaveLength(1);
  });

  test('reports a full disk', async () => {
    const { phone } = await startLive();
    phone.platform.databases.isDiskFull = true;

    phone.platform.isForeground.set(false);

    expect(phone.runtime.cacheError.get().code).toBe('cacheWriteFailed');
  });
});

test('leaves no timer after the runtime stops', async () => {
  const { phone } = await startLive();

  phone.runtime.stop();

  await waitUntil(() => expect(phone.platform.scheduler.pendingTaskCount).toBe(0), 1_000);
});

test('waits for a network change, without a retry timer, while no endpoint suits the network', async () => {
  const { phone } = await startLive();

  phone.platform.network.set(FAKE_NETWORKS.mobileData);

  await phone.waitForStatus({ state: 'offline' });
  expect(phone.connection.status.get()).toEqual({ state: 'offline', cause: 'noEndpoint', retryAtMs: null });
});

test('loads the registries again after a failure', async () => {
  const { hub, phone } = await startLive();
  hub.core.commands.remove('config/floor_registry/list');
  phone.connection.reconnect();
  await waitUntil(() => expect(phone.runtime.log.entries.get().at(-1).message).toContain('Loading the registries'));
  hub.core.commands.add('config/floor_registry/list', {}, () => []);

  phone.platform.scheduler.advance(10_000);

  await waitUntil(() => expect(phone.connection.home.get().floors).toEqual([]));
});
