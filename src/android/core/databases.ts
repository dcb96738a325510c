import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseProvider } from '../../platform/core';
import { createSqlDatabase } from './sql-database';

const FILE_NAMES = { records: 'records.db', cache: 'cache.db' };
// NORMAL skips the fsync of each commit. Power loss can then drop the last commits, which only the cache tolerates.
const SYNCHRONOUS_MODES = { records: 'FULL', cache: 'NORMAL' };

type DatabaseName = keyof typeof FILE_NAMES;

export function createDatabaseProvider(): DatabaseProvider {
  const connections = new Map<DatabaseName, SQLiteDatabase>();

  function getConnection(name: DatabaseName): SQLiteDatabase {
    const connection = connections.get(name) ?? openDatabaseSync(FILE_NAMES[name]);
    connections.set(name, connection);
    return connection;
  }

  return {
    open(name) {
      const connection = getConnection(name);
      connection.execSync(`PRAGMA synchronous = ${SYNCHRONOUS_MODES[name]}`);
      return createSqlDatabase(connection);
    },
    deleteCache() {
      // deleteDatabaseSync throws for an open database and for a missing file. Opening creates the file.
      getConnection('cache').closeSync();
      connections.delete('cache');
      deleteDatabaseSync(FILE_NAMES.cache);
    },
  };
}
