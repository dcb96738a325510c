import type { Database, RowChange } from '../../platform/core';

/** The part of expo-sqlite's `SQLiteDatabase` that this file uses. Tests and benchmarks implement it on node:sqlite. */
export interface SqlDriver {
  execSync(sql: string): void;
  runSync(sql: string, parameters: string[]): unknown;
  getAllSync<Row>(sql: string, parameters: string[]): Row[];
  isInTransactionSync(): boolean;
}

const INITIALIZE_SQL = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS entries (
    table_name TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (table_name, key)
  ) WITHOUT ROWID;`;

// Each statement binds all of its rows as one JSON array: SQLite allows 32,766 variables, and each is a native call.
// An equal row is not written: the first save after a start holds the whole home. SQLite's parser needs `WHERE true`.
const UPSERT_SQL = `
  INSERT INTO entries (table_name, key, value)
  SELECT item.value ->> 0, item.value ->> 1, item.value ->> 2 FROM json_each(?) AS item WHERE true
  ON CONFLICT (table_name, key) DO UPDATE SET value = excluded.value WHERE entries.value <> excluded.value`;
const DELETE_SQL = `
  DELETE FROM entries
  WHERE (table_name, key) IN (SELECT item.value ->> 0, item.value ->> 1 FROM json_each(?) AS item)`;

/** Sorts after every other character, so that a prefix becomes a range of the primary key. */
const MAX_CHARACTER = '\u{10FFFF}';

/** Keeps the last change of each row, after which upserts and deletions can run in any order. */
function deduplicateChanges(changes: RowChange[]): RowChange[] {
  const changesByRow = new Map<string, RowChange>();
  for (const change of changes) changesByRow.set(`${change.table.length}:${change.table}${change.key}`, change);
  return [...changesByRow.values()];
}

function writeChanges(driver: SqlDriver, changes: RowChange[]): void {
  if (changes.length === 0) return;

  const upserts: string[][] = [];
  const deletions: string[][] = [];
  for (const { table, key, value } of deduplicateChanges(changes)) {
    if (value === null) deletions.push([table, key]);
    else upserts.push([table, key, value]);
  }

  driver.execSync('BEGIN IMMEDIATE');
  try {
    if (deletions.length > 0) driver.runSync(DELETE_SQL, [JSON.stringify(deletions)]);
    if (upserts.length > 0) driver.runSync(UPSERT_SQL, [JSON.stringify(upserts)]);
    driver.execSync('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    if (driver.isInTransactionSync()) driver.execSync('ROLLBACK');
    throw error;
  }
}

/** Stores every logical table in one SQLite table, which it creates if necessary. */
export function createSqlDatabase(driver: SqlDriver): Database {
  driver.execSync(INITIALIZE_SQL);

  return {
    getRow(table, key) {
      const sql = 'SELECT value FROM entries WHERE table_name = ? AND key = ?';
      return driver.getAllSync<{ value: string }>(sql, [table, key])[0]?.value;
    },
    getRows: (table) => driver.getAllSync('SELECT key, value FROM entries WHERE table_name = ?', [table]),
    getKeys(table) {
      const rows = driver.getAllSync<{ key: string }>('SELECT key FROM entries WHERE table_name = ?', [table]);
      return rows.map((row) => row.key);
    },
    write: (changes) => writeChanges(driver, changes),
    deleteTables(namePrefix) {
      driver.runSync('DELETE FROM entries WHERE table_name BETWEEN ? AND ?', [namePrefix, namePrefix + MAX_CHARACTER]);
    },
  };
}
