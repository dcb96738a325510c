import type * as z from 'zod/mini';
import { parseJson } from '../common/parse';
import type { Observable, Unsubscribe } from '../platform/core';

export interface StoredRecord {
  id: string;
  serverId?: string;
}

export interface RecordTable {
  getKeys(): string[];
  getJson(key: string): string | undefined;
  setJson(key: string, json: string | null): void;
  runTransaction(update: () => void): void;
  subscribe(listener: () => void): Unsubscribe;
}

/**
 * The records of one type. A record keeps its identity until it changes, and so does the array from `get`.
 * A row that does not match the schema is hidden but stays in the database.
 */
export class Collection<T extends StoredRecord> implements Observable<readonly T[]> {
  private readonly parsedRows = new Map<string, { json: string; record: T | undefined }>();
  private records: readonly T[] = [];

  constructor(
    private readonly table: RecordTable,
    private readonly schema: z.ZodMiniType<T>,
  ) {}

  readonly subscribe = (listener: () => void): Unsubscribe => this.table.subscribe(listener);

  /** All records, in no defined order. */
  readonly get = (): readonly T[] => {
    const records = this.table.getKeys().flatMap((id) => this.getById(id) ?? []);
    const isUnchanged =
      records.length === this.records.length && records.every((record, index) => record === this.records[index]);
    if (!isUnchanged) this.records = records;
    return this.records;
  };

  getById(id: string): T | undefined {
    const json = this.table.getJson(id);
    if (json === undefined) return undefined;
    const parsedRow = this.parsedRows.get(id);
    if (parsedRow?.json === json) return parsedRow.record;
    const record = this.schema.safeParse(parseJson(json)).data;
    this.parsedRows.set(id, { json, record });
    return record;
  }

  /** Throws when `record` does not match the schema, since it could not be read back. */
  put(record: T): void {
    this.table.setJson(record.id, JSON.stringify(this.schema.parse(record)));
  }

  /** Does nothing when the record does not exist. */
  update(id: string, changes: Partial<Omit<T, 'id'>>): void {
    const record = this.getById(id);
    if (record) this.put({ ...record, ...changes });
  }

  remove(id: string): void {
    this.table.setJson(id, null);
    this.parsedRows.delete(id);
  }

  removeWhere(predicate: (record: T) => boolean): void {
    this.table.runTransaction(() => {
      for (const record of this.get().filter(predicate)) this.remove(record.id);
    });
  }

  removeByServer(serverId: string): void {
    this.removeWhere((record) => record.serverId === serverId);
  }
}
