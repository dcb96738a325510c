import { mkdtempSync, rmSync, unlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { addCleanup } from '../../support/cleanup';
import type { MockProcess } from '../mock-process';
import { createNodeSqliteDriver } from '../node-sqlite-driver';

/** expo-sqlite's limit. Node's build allows more. */
const OPEN_OPTIONS = { open: true, limits: { variableNumber: 32_766 } };

let databaseDirectory: string;

beforeEach(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'android-databases-'));
  databaseDirectory = directory;
  addCleanup(() => rmSync(directory, { recursive: true }));
});

export function getDatabasePath(fileName: string): string {
  return path.join(databaseDirectory, fileName);
}

export function installMock(process: MockProcess): void {
  const openDatabases = new Map<DatabaseSync, string>();
  process.onExit(() => openDatabases.forEach((_fileName, database) => database.close()));

  jest.doMock('expo-sqlite', () => ({
    openDatabaseSync(fileName: string) {
      const database = new DatabaseSync(getDatabasePath(fileName), OPEN_OPTIONS);
      openDatabases.set(database, fileName);
      return {
        ...createNodeSqliteDriver(database),
        closeSync() {
          openDatabases.delete(database);
          database.close();
        },
      };
    },
    /** Like the library, throws for an open database and for a missing file. */
    deleteDatabaseSync(fileName: string) {
      if ([...openDatabases.values()].includes(fileName)) throw new Error(`The database ${fileName} is open.`);
      unlinkSync(getDatabasePath(fileName));
      for (const suffix of ['-wal', '-shm']) rmSync(getDatabasePath(fileName + suffix), { force: true });
    },
  }));
}
