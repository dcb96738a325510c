import type { DatabaseSync } from 'node:sqlite';

import type { SqlDriver } from '../../src/android/core/sql-database';

/** Runs the SQL of the Android database adapter on Node's SQLite. */
export function createNodeSqliteDriver(database: DatabaseSync): SqlDriver {
  return {
    execSync: (sql) => database.exec(sql),
    runSync: (sql, parameters) => database.prepare(sql).run(...parameters),
    getAllSync: <Row>(sql: string, parameters: string[]) => database.prepare(sql).all(...parameters) as Row[],
    isInTransactionSync: () => database.isTransaction,
  };
}
