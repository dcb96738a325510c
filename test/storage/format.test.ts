import { createFakePlatform } from '../../dev/fake-platform';
import { FAKE_NETWORKS } from '../../dev/fake-platform/core';
import { FakeScheduler } from '../../dev/fake-platform/scheduler';
import { createRuntime } from '../../src/runtime/create-runtime';
import { FORMAT_VERSION, RecordStore } from '../../src/storage/record-store';
import { addCleanup } from '../support/cleanup';
import { readStoredRows } from './fill-store';
import STORE_V1 from './store-v1.json';

const NEWER_STORE = { ...STORE_V1, meta: { formatVersion: FORMAT_VERSION + 1 }, futureTable: { a: { id: 'a' } } };

/** Starts the app without a network on `storedRows`, and returns every collection that it opened, by name. */
function openStore(storedRows) {
  const platform = createFakePlatform({ transport: undefined, scheduler: new FakeScheduler('manual', 0) });
  platform.network.set(FAKE_NETWORKS.none);
  const changes = Object.entries(storedRows).flatMap(([table, rows]) =>
    Object.entries(rows).map(([key, row]) => ({ table, key, value: JSON.stringify(row) })),
  );
  platform.databases.open('records').write(changes);

  const openCollection = jest.spyOn(RecordStore.prototype, 'openCollection');
  const runtime = createRuntime(platform);
  const collections = openCollection.mock.calls.map(([name], index) => [
    name,
    openCollection.mock.results[index].value,
  ]);
  openCollection.mockRestore();
  addCleanup(runtime.stop);
  return { platform, runtime, collections };
}

test('a version 1 store opens whole: every collection has records, and no record or field is lost', () => {
  const { meta: _meta, ...expectedTables } = STORE_V1;

  const { collections } = openStore(STORE_V1);

  const tables = collections.map(([name, collection]) => [
    name,
    Object.fromEntries(collection.get().map((record) => [record.id, record])),
  ]);
  expect(Object.fromEntries(tables)).toEqual(expectedTables);
});

describe('a store of a newer format version', () => {
  test('is reported, and its readable records are shown', () => {
    const { runtime } = openStore(NEWER_STORE);

    expect(runtime.records.error.get().code).toBe('storageTooNew');
    expect(runtime.favourites.list.get()).toHaveLength(1);
  });

  test('refuses a change', () => {
    const { runtime } = openStore(NEWER_STORE);

    expect(() => runtime.preferences.update({ theme: 'light' })).toThrow(
      expect.objectContaining({ code: 'storageTooNew' }),
    );
  });

  test('is unchanged after the services have run', async () => {
    const { platform } = openStore(NEWER_STORE);

    for (let minuteCount = 0; minuteCount < 30; minuteCount++) {
      await new Promise(setImmediate);
      platform.scheduler.advance(60_000);
    }

    expect(readStoredRows(platform)).toEqual(NEWER_STORE);
  });
});
