import type * as z from 'zod/mini';
import type { Observable } from '../platform/core';
import type { StoredRecord } from './collection';
import type { RecordStore } from './record-store';

/** A single record that has a default value. */
export interface Document<T> extends Observable<T> {
  update(changes: Partial<Omit<T, 'id'>>): void;
}

/** Opens a collection that is named after `defaultValue.id` and holds one record. */
export function openDocument<T extends StoredRecord>(
  records: RecordStore,
  schema: z.ZodMiniType<T>,
  defaultValue: NoInfer<T>,
): Document<T> {
  const collection = records.openCollection(defaultValue.id, schema);
  const get = (): T => collection.getById(defaultValue.id) ?? defaultValue;
  return { get, subscribe: collection.subscribe, update: (changes) => collection.put({ ...get(), ...changes }) };
}
