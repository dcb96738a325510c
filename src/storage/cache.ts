import { AppError } from '../common/app-error';
import { parseJson } from '../common/parse';
import type { Database, DatabaseProvider } from '../platform/core';

/** JSON values by key. Its methods never throw, and a value can disappear at any time. */
export interface CacheTable {
  read(key: string): unknown;
  readAll(): [key: string, value: unknown][];
  readKeys(): string[];
  /** An undefined value deletes its key. */
  write(entries: [key: string, value: unknown][]): void;
}

/** Data that the hub can send again. It has its own database, so that discarding it never touches a record. */
export class Cache {
  private database: Database | null = null;

  constructor(
    private readonly databases: DatabaseProvider,
    private readonly onError: (error: AppError) => void,
  ) {}

  openTable(serverId: string, name: string): CacheTable {
    const table = `${serverId}/${name}`;
    return {
      read: (key) => {
        const json = this.read((database) => database.getRow(table, key));
        return json === undefined ? undefined : parseJson(json);
      },
      readAll: () =>
        (this.read((database) => database.getRows(table)) ?? []).map(({ key, value }) => [key, parseJson(value)]),
      readKeys: () => this.read((database) => database.getKeys(table)) ?? [],
      write: (entries) => {
        const changes = entries.map(([key, value]) => ({ table, key, value: JSON.stringify(value) ?? null }));
        this.write((database) => database.write(changes));
      },
    };
  }

  /** Deleting rows needs free space too. Without it the whole cache is deleted, so that no data of the server stays. */
  removeServerTables(serverId: string): void {
    if (!this.write((database) => database.deleteTables(`${serverId}/`))) this.deleteDatabase();
  }

  private deleteDatabase(): void {
    this.database = null;
    try {
      this.databases.deleteCache();
    } catch (cause) {
      this.onError(new AppError('cacheCorrupt', 'Deleting the cache failed.', { cause }));
    }
  }

  private getDatabase(): Database {
    return (this.database ??= this.databases.open('cache'));
  }

  private read<T>(query: (database: Database) => T): T | undefined {
    try {
      return query(this.getDatabase());
    } catch (cause) {
      this.deleteDatabase();
      this.onError(new AppError('cacheCorrupt', 'Reading the cache failed, so it was deleted.', { cause }));
      return undefined;
    }
  }

  /** Returns whether `update` succeeded. */
  private write(update: (database: Database) => void): boolean {
    try {
      update(this.getDatabase());
      return true;
    } catch (cause) {
      this.onError(new AppError('cacheWriteFailed', 'Writing the cache failed.', { cause }));
      return false;
    }
  }
}
