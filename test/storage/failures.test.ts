import { openRecordStore } from '../../src/storage/record-store';
import { LIGHT_ID, World } from '../simulation/world';
import { fillStore, readStoredRows } from './fill-store';
import STORE_V1 from './store-v1.json';

jest.mock('node:timers', () => require('../simulation/clock').hubTimers);

const TABLE_NAMES = Object.keys(STORE_V1);

async function startWithFullStore() {
  const world = await World.start();
  await fillStore(world);
  world.changeNetwork('homeWifi');
  await world.clock.runFor(60_000);
  return world;
}

function readUserRecords({ phone }) {
  const { dashboards, cardLists, bindings } = readStoredRows(phone);
  return { dashboards, cardLists, bindings };
}

async function restartApp(world) {
  world.killProcess();
  world.openApp();
  await world.clock.runFor(60_000);
}

describe('on a full disk', () => {
  const findBinding = ({ bindings }, kind) => bindings.get().find((binding) => binding.kind === kind);
  const getDashboardId = ({ dashboards }) => dashboards.exportRecords().dashboards[0].id;

  test.each([
    ['creating a dashboard', (runtime, serverId) => runtime.dashboards.create(serverId, 'Upstairs', [])],
    ['renaming a dashboard', (runtime) => runtime.dashboards.rename(getDashboardId(runtime), 'Upstairs')],
    ['deleting a dashboard', (runtime) => runtime.dashboards.remove(getDashboardId(runtime))],
    ['adding a favourite', (runtime, serverId) => runtime.favourites.add(serverId, LIGHT_ID)],
    ['deleting a tag', (runtime) => runtime.bindings.remove(findBinding(runtime, 'nfcTag').id)],
  ])('%s fails and leaves the dashboards and bindings that the UI reads', async (_name, changeRecords) => {
    const { runtime, serverId, phone } = await startWithFullStore();
    const readRecords = () => [runtime.dashboards.exportRecords(), new Set(runtime.bindings.get())];
    const expectedRecords = readRecords();
    phone.databases.isDiskFull = true;

    expect(() => changeRecords(runtime, serverId)).toThrow(expect.objectContaining({ code: 'storageWriteFailed' }));
    expect(readRecords()).toEqual(expectedRecords);
  });

  test('the app starts, connects and reports the cache', async () => {
    const world = await startWithFullStore();
    const expectedRecords = readUserRecords(world);
    world.phone.databases.isDiskFull = true;

    await restartApp(world);

    expect(world.connection.status.get().state).toBe('local');
    expect(world.runtime.cacheError.get().code).toBe('cacheWriteFailed');
    expect(readUserRecords(world)).toEqual(expectedRecords);
  });

  test("clearing a server's cache leaves none of its states", async () => {
    const { connection, phone } = await startWithFullStore();
    phone.databases.isDiskFull = true;

    connection.clearCache();

    expect(connection.entities.getEntityIds()).toEqual([]);
  });
});

describe('a corrupt cache', () => {
  test('is reported and loaded again, and the records stay', async () => {
    const world = await startWithFullStore();
    const expectedRecords = readUserRecords(world);
    world.phone.databases.isCacheCorrupt = true;

    await restartApp(world);

    expect(world.runtime.cacheError.get().code).toBe('cacheCorrupt');
    expect(world.connection.entities.get(LIGHT_ID).state).toBe('off');
    expect(readUserRecords(world)).toEqual(expectedRecords);
  });

  test('that cannot be deleted does not stop the app', async () => {
    const world = await startWithFullStore();
    world.phone.databases.isCacheCorrupt = true;
    jest.spyOn(world.phone.databases, 'deleteCache').mockImplementation(() => {
      throw new Error('The file is read-only.');
    });

    await restartApp(world);

    expect(world.connection.entities.get(LIGHT_ID).state).toBe('off');
  });
});

describe('damaged records', () => {
  test.each(TABLE_NAMES)('with an unreadable %s table, the app starts and discards nothing', async (tableName) => {
    const world = await startWithFullStore();
    const expectedRecords = { ...readUserRecords(world), table: readStoredRows(world.phone)[tableName] };
    world.phone.databases.corruptRecordTables.add(tableName);

    await restartApp(world);

    expect({ ...readUserRecords(world), table: readStoredRows(world.phone)[tableName] }).toEqual(expectedRecords);
  });

  test('an unreadable table is reported, and no write is accepted', async () => {
    const world = await startWithFullStore();
    world.phone.databases.corruptRecordTables.add('bindings');

    await restartApp(world);

    expect(world.runtime.records.error.get().code).toBe('storageUnreadable');
    expect(() => world.runtime.preferences.update({ theme: 'light' })).toThrow(world.runtime.records.error.get());
  });

  test('a database that does not open is reported', () => {
    const open = () => {
      throw new Error('file is not a database');
    };

    const records = openRecordStore({ open });

    expect(records.error.get().code).toBe('storageUnreadable');
  });
});
