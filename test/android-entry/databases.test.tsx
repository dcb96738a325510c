import { writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { addCleanup } from '../support/cleanup';
import { startCorePlatform } from './android-process';
import { getDatabasePath } from './mocks/expo-sqlite';

const openRecords = () => startCorePlatform().databases.open('records');

function openSecondConnection(): DatabaseSync {
  const connection = new DatabaseSync(getDatabasePath('records.db'));
  addCleanup(() => connection.close());
  return connection;
}

test('keeps rows across a process restart', () => {
  openRecords().write([{ table: 'servers', key: 'a', value: 'Home' }]);

  expect(openRecords().getRows('servers')).toEqual([{ key: 'a', value: 'Home' }]);
});

test.each(['', '007', '1e3', 'null', '{"a": [1, "\\""]}', "O'Brien\n\t", 'Küche 🏠', 'a\u0000b'])(
  'stores %j unchanged as table, key and value',
  (text) => {
    const database = openRecords();

    database.write([{ table: text, key: text, value: text }]);

    expect(database.getRow(text, text)).toBe(text);
  },
);

test('applies the last change of each row', () => {
  const database = openRecords();

  database.write([
    { table: 'servers', key: 'a', value: 'first' },
    { table: 'servers', key: 'a', value: null },
    { table: 'servers', key: 'b', value: null },
    { table: 'servers', key: 'b', value: 'second' },
  ]);

  expect(database.getRows('servers')).toEqual([{ key: 'b', value: 'second' }]);
});

test('leaves the file as it is when a row is equal', () => {
  const database = openRecords();
  const rows = [{ table: 'states', key: 'a', value: 'on' }];
  database.write(rows);
  const versionQuery = openSecondConnection().prepare('PRAGMA data_version');
  const version = versionQuery.get();

  database.write(rows);

  expect(versionQuery.get()).toEqual(version);
});

test('deletes a key from one table only', () => {
  const database = openRecords();
  database.write(['servers', 'tags'].map((table) => ({ table, key: 'a', value: table })));

  database.write([{ table: 'servers', key: 'a', value: null }]);

  expect([database.getRow('servers', 'a'), database.getRow('tags', 'a')]).toEqual([undefined, 'tags']);
});

test('writes and deletes more rows than SQLite allows variables', () => {
  const database = openRecords();
  const rows = Array.from({ length: 50_000 }, (_, index) => ({ table: 'states', key: `light.${index}`, value: 'on' }));

  database.write(rows);
  expect(database.getKeys('states')).toHaveLength(50_000);

  database.write(rows.map((row) => ({ ...row, value: null })));
  expect(database.getKeys('states')).toEqual([]);
});

test('applies no change when one of them fails', () => {
  const database = openRecords();
  database.write([{ table: 'servers', key: 'a', value: 'Home' }]);
  openSecondConnection().exec(`CREATE TRIGGER reject_insert BEFORE INSERT ON entries
    BEGIN SELECT RAISE(ABORT, 'insert rejected'); END`);

  const writeChanges = () =>
    database.write([
      { table: 'servers', key: 'a', value: null },
      { table: 'servers', key: 'b', value: 'Cabin' },
    ]);

  expect(writeChanges).toThrow('insert rejected');
  expect(database.getKeys('servers')).toEqual(['a']);
});

test('deletes the tables with a literal prefix', () => {
  const database = openRecords();
  const tables = ['a_', 'a_states', 'a_🏠', 'abstates', 'A_states'];
  database.write(tables.map((table) => ({ table, key: 'key', value: 'value' })));

  database.deleteTables('a_');

  expect(tables.filter((table) => database.getKeys(table).length > 0)).toEqual(['abstates', 'A_states']);
});

test('uses write-ahead logging', () => {
  openRecords();

  expect(openSecondConnection().prepare('PRAGMA journal_mode').get()).toEqual({ journal_mode: 'wal' });
});

describe('deleteCache', () => {
  test('empties the cache and keeps the records', () => {
    const { databases } = startCorePlatform();
    databases.open('cache').write([{ table: 'states', key: 'a', value: 'on' }]);
    databases.open('records').write([{ table: 'servers', key: 'a', value: 'Home' }]);

    databases.deleteCache();

    expect(databases.open('cache').getKeys('states')).toEqual([]);
    expect(databases.open('records').getKeys('servers')).toEqual(['a']);
  });

  test('accepts a cache that was never opened', () => {
    expect(() => startCorePlatform().databases.deleteCache()).not.toThrow();
  });

  test('recovers from a corrupt file', () => {
    writeFileSync(getDatabasePath('cache.db'), 'corrupt'.repeat(1000));
    const { databases } = startCorePlatform();
    expect(() => databases.open('cache')).toThrow('not a database');

    databases.deleteCache();

    expect(databases.open('cache').getKeys('states')).toEqual([]);
  });
});
