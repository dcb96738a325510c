import type { Database, DatabaseProvider, SecureStorage } from '../../src/platform/core';

/** Where the fake phone keeps text: a `Map` in tests, `localStorage` in the preview. */
export interface TextStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

type DatabaseName = 'records' | 'cache';

function findKeys(store: TextStore, prefix: string): string[] {
  return [...store.keys()].filter((key) => key.startsWith(prefix));
}

function deleteKeys(store: TextStore, prefix: string): void {
  for (const key of findKeys(store, prefix)) store.delete(key);
}

export class FakeDatabaseProvider implements DatabaseProvider {
  /** While true, every write throws. */
  isDiskFull = false;
  /** While true, every read of the cache throws. Deleting the cache clears it. */
  isCacheCorrupt = false;
  /** Every read of these tables of the records throws. */
  readonly corruptRecordTables = new Set<string>();

  constructor(private readonly store: TextStore) {}

  open(name: DatabaseName): Database {
    const { store } = this;
    const getPrefix = (table: string): string => {
      const isCorrupt = name === 'cache' ? this.isCacheCorrupt : this.corruptRecordTables.has(table);
      if (isCorrupt) throw new Error('database disk image is malformed');
      return `${name}:${table}:`;
    };
    const getKeys = (table: string): string[] => {
      const prefix = getPrefix(table);
      return findKeys(store, prefix).map((key) => key.slice(prefix.length));
    };
    return {
      getRow: (table, key) => store.get(getPrefix(table) + key),
      getKeys,
      getRows: (table) => getKeys(table).map((key) => ({ key, value: store.get(getPrefix(table) + key) ?? '' })),
      write: (changes) => {
        this.assertFreeSpace();
        for (const { table, key, value } of changes) {
          if (value === null) store.delete(getPrefix(table) + key);
          else store.set(getPrefix(table) + key, value);
        }
      },
      deleteTables: (namePrefix) => {
        this.assertFreeSpace();
        deleteKeys(store, `${name}:${namePrefix}`);
      },
    };
  }

  deleteCache(): void {
    this.isCacheCorrupt = false;
    deleteKeys(this.store, 'cache:');
  }

  private assertFreeSpace(): void {
    if (this.isDiskFull) throw new Error('database or disk is full');
  }
}

export function createFakeSecureStorage(store: TextStore): SecureStorage {
  return {
    getItem: async (key) => store.get(`secure:${key}`) ?? null,
    setItem: async (key, value) => store.set(`secure:${key}`, value),
    deleteItem: async (key) => store.delete(`secure:${key}`),
  };
}
