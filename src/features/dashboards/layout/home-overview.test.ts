import { generateHome } from '../../../../dev/fake-hub/home';
import { addCleanup } from '../../../../test/support/cleanup';
import { startFakeHub, startPhone, type TestPhone } from '../../../../test/support/test-phone';
import { waitUntil } from '../../../../test/support/wait-until';
import { HomeOverview } from './home-overview';

function startOverview(phone: TestPhone): HomeOverview {
  const overview = new HomeOverview(phone.runtime, phone.connection);
  addCleanup(overview.start());
  overview.loadAll();
  return overview;
}

function getEntityIds(overview: HomeOverview): string[] {
  return (overview.sections.get() ?? []).flatMap(({ cards }) => cards.map(({ entityId }) => entityId));
}

function restartOffline(phone: TestPhone): void {
  phone.closeApp();
  phone.platform.network.set({ ...phone.platform.network.get(), type: 'none' });
  phone.startProcess({ isForeground: true });
}

async function startCachedPhone(entityCount: number): Promise<TestPhone> {
  const phone = await startPhone(await startFakeHub({ home: generateHome({ entityCount }) }));
  startOverview(phone);
  restartOffline(phone);
  return phone;
}

test.each([100, 40_000])('the first screen of %i entities is 60 cards from one cache row', async (entityCount) => {
  const phone = await startCachedPhone(entityCount);
  const table = phone.runtime.cache.openTable(phone.serverId, 'overview');
  const readAllStates = jest.spyOn(phone.connection.entities, 'getEntityIds');
  const readHome = jest.spyOn(phone.connection.home, 'get');

  const overview = new HomeOverview(phone.runtime, phone.connection);

  expect(getEntityIds(overview)).toHaveLength(60);
  expect(table.readKeys()).toEqual(['firstScreen']);
  expect(readAllStates).not.toHaveBeenCalled();
  expect(readHome).not.toHaveBeenCalled();
});

test('without a hub, the rest of the home follows from the cache', async () => {
  const phone = await startCachedPhone(500);
  const overview = new HomeOverview(phone.runtime, phone.connection);
  addCleanup(overview.start());

  phone.platform.scheduler.advance(1_500);

  expect(getEntityIds(overview)).toHaveLength(325);
});

test('the next start has the chip values from when the app was left', async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  const overview = startOverview(phone);
  hub.setState('lock.front_door', 'unlocked');
  await waitUntil(() => expect(overview.summary.get().counts.unlocked).toBe(1));

  restartOffline(phone);

  expect(new HomeOverview(phone.runtime, phone.connection).summary.get().counts.unlocked).toBe(1);
});

test('a damaged cache row is ignored', async () => {
  const phone = await startPhone(await startFakeHub());
  phone.runtime.cache.openTable(phone.serverId, 'overview').write([['firstScreen', { sections: [null] }]]);

  expect(new HomeOverview(phone.runtime, phone.connection).sections.get()).toBeNull();
});

test('a state change updates the chips without reading every entity', async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  const overview = startOverview(phone);
  const readAllStates = jest.spyOn(phone.connection.entities, 'getEntityIds');

  hub.setState('light.living_room_floor_lamp', 'on');

  await waitUntil(() => expect(overview.summary.get().counts.lightsOn).toBe(4));
  expect(readAllStates).not.toHaveBeenCalled();
});

test('a snapshot of the same entities keeps the identity of the sections', async () => {
  const phone = await startPhone(await startFakeHub());
  const overview = startOverview(phone);
  const sections = overview.sections.get();

  phone.connection.reconnect();
  await phone.waitUntilLive();
  phone.platform.scheduler.advance(100);

  expect(overview.sections.get()).toBe(sections);
});

test('an entity that the hub adds gets a card', async () => {
  const hub = await startFakeHub();
  const overview = startOverview(await startPhone(hub));

  hub.setState('switch.new_plug', 'off');

  await waitUntil(() => expect(getEntityIds(overview)).toContain('switch.new_plug'));
});

test('a deleted server leaves no first screen in the cache', async () => {
  const phone = await startPhone(await startFakeHub());
  const { serverId } = phone;
  startOverview(phone);

  phone.runtime.serverRecords.remove(serverId);
  phone.runtime.cache.removeServerTables(serverId);
  phone.platform.isForeground.set(false);

  expect(phone.runtime.cache.openTable(serverId, 'overview').readKeys()).toEqual([]);
});
