import { createStore } from 'tinybase/store';
import type * as z from 'zod/mini';
import { AppError } from '../common/app-error';
import { Emitter } from '../common/emitter';
import { createObservableValue } from '../common/observable-value';
import type { Database, DatabaseProvider, Observable, RowChange } from '../platform/core';
import { Collection, type RecordTable, type StoredRecord } from './collection';

/** The version of the stored records. A release that changes a schema raises it and migrates the records. */
export const FORMAT_VERSION = 1;
const VERSION_ROW = { table: 'meta', key: 'formatVersion' };
const JSON_CELL = 'json';

type RecordDatabase = Pick<Database, 'getRow' | 'getRows' | 'write'>;

/**
 * What the user created. A TinyBase store holds each record as one JSON cell, and a transaction commits only after
 * its changed rows are in the database. A failed write throws `storageWriteFailed` and changes nothing.
 */
export class RecordStore {
  private readonly store = createStore();
  private readonly collections: Pick<Collection<StoredRecord>, 'removeByServer'>[] = [];
  private readonly tableEmitters = new Map<string, Emitter>();
  private readonly loadedTables = new Set<string>();
  /** The rows that the open transaction changed, or null outside a transaction. */
  private changes: RowChange[] | null = null;
  private hasVersionRow: boolean;
  private readonly errorValue = createObservableValue<AppError | null>(null);
  /**
   * `storageUnreadable` or `storageTooNew`. The readable records stay in use, and every write throws this error, since
   * it could overwrite what this process cannot read.
   */
  readonly error: Observable<AppError | null> = this.errorValue;

  constructor(private readonly database: RecordDatabase) {
    const version = this.read(() => database.getRow(VERSION_ROW.table, VERSION_ROW.key));
    this.hasVersionRow = version !== undefined;
    if (Number(version) > FORMAT_VERSION) {
      this.errorValue.set(new AppError('storageTooNew', `formatVersion=${version} exceeds ${FORMAT_VERSION}.`));
    }
  }

  /** Opens each name once. Its rows are read at the first access. Records with a `serverId` go with their server. */
  openCollection<T extends StoredRecord>(name: string, schema: z.ZodMiniType<T>): Collection<T> {
    const collection = new Collection(this.openTable(name), schema);
    this.collections.push(collection);
    return collection;
  }

  /** Applies all writes of `update` or none, then notifies listeners. A nested call joins the outer transaction. */
  runTransaction(update: () => void): void {
    if (this.changes) return update();
    const changes: RowChange[] = [];
    this.changes = changes;
    this.store.startTransaction();
    let isWritten = false;
    try {
      update();
      this.writeChanges(changes);
      isWritten = true;
    } finally {
      this.changes = null;
      this.store.finishTransaction(() => !isWritten);
      // A rollback also undoes the load of a table that was first read inside the transaction.
      if (!isWritten) this.loadedTables.clear();
    }
    for (const table of new Set(changes.map((change) => change.table))) this.tableEmitters.get(table)?.emit();
  }

  removeServerRecords(serverId: string): void {
    this.runTransaction(() => this.collections.forEach((collection) => collection.removeByServer(serverId)));
  }

  private read<T>(query: () => T): T | undefined {
    try {
      return query();
    } catch (cause) {
      if (!this.error.get())
        this.errorValue.set(new AppError('storageUnreadable', 'Reading records failed.', { cause }));
      return undefined;
    }
  }

  private writeChanges(changes: RowChange[]): void {
    if (changes.length === 0) return;
    const error = this.error.get();
    if (error) throw error;
    const versionChanges = this.hasVersionRow ? [] : [{ ...VERSION_ROW, value: String(FORMAT_VERSION) }];
    try {
      this.database.write([...versionChanges, ...changes]);
    } catch (cause) {
      throw new AppError('storageWriteFailed', `Writing ${changes.length} rows failed.`, { cause });
    }
    this.hasVersionRow = true;
  }

  private loadTable(table: string): void {
    if (this.loadedTables.has(table)) return;
    const rows = this.read(() => this.database.getRows(table)) ?? [];
    this.store.setTable(table, Object.fromEntries(rows.map(({ key, value }) => [key, { [JSON_CELL]: value }])));
    this.loadedTables.add(table);
  }

  private openTable(table: string): RecordTable {
    const emitter = new Emitter();
    this.tableEmitters.set(table, emitter);

    const getJson = (key: string): string | undefined => {
      this.loadTable(table);
      const cell = this.store.getCell(table, key, JSON_CELL);
      return typeof cell === 'string' ? cell : undefined;
    };
    const getKeys = (): string[] => {
      this.loadTable(table);
      return this.store.getRowIds(table);
    };
    const setJson = (key: string, value: string | null): void => {
      if ((getJson(key) ?? null) === value) return;
      this.runTransaction(() => {
        if (value === null) this.store.delRow(table, key);
        else this.store.setCell(table, key, JSON_CELL, value);
        this.changes?.push({ table, key, value });
      });
    };
    return {
      getJson,
      getKeys,
      setJson,
      subscribe: emitter.subscribe,
      runTransaction: (update) => this.runTransaction(update),
    };
  }
}

/** Never throws: a database that fails to open gives an empty store whose `error` is `storageUnreadable`. */
export function openRecordStore(databases: DatabaseProvider): RecordStore {
  try {
    return new RecordStore(databases.open('records'));
  } catch (error) {
    const throwError = (): never => {
      throw error;
    };
    return new RecordStore({ getRow: throwError, getRows: throwError, write: throwError });
  }
}
