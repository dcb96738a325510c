import { Timer } from '../common/timer';
import type { Scheduler } from '../platform/core';
import type { CacheTable } from './cache';

const FIRST_SAVE_DELAY_MS = 2_000;
const SAVE_INTERVAL_MS = 30_000;
const BATCH_INTERVAL_MS = 100;
const BATCH_SIZE = 250;

export interface CachedMapOptions<T> {
  table: CacheTable;
  scheduler: Scheduler;
  /** Returns undefined for a cached value that is malformed. */
  decode(value: unknown): T | undefined;
  encode(value: T): unknown;
}

/**
 * A map over a cache table. It reads a key at its first use and saves changes in throttled batches, so the time to
 * the first screen does not depend on the number of keys.
 */
export class CachedMap<T> {
  private values = new Map<string, T>();
  /** Whether `values` has every key, so that the table need not be read. */
  private isComplete = false;
  private readonly changedKeys = new Set<string>();
  /** What `replaceAll` replaced. The next save compares it with `values`, which keeps that pass out of a snapshot. */
  private replacement: { previousValues: Map<string, T>; isEqual(previous: T, current: T): boolean } | null = null;
  private hasSaved = false;
  private readonly saveTimer: Timer;

  constructor(private readonly options: CachedMapOptions<T>) {
    this.saveTimer = new Timer(options.scheduler);
  }

  get(key: string): T | undefined {
    const value = this.values.get(key);
    if (value !== undefined || this.isComplete || this.changedKeys.has(key)) return value;
    const cachedValue = this.options.decode(this.options.table.read(key));
    if (cachedValue !== undefined) this.values.set(key, cachedValue);
    return cachedValue;
  }

  /** The values that are in memory. */
  getLoaded(): ReadonlyMap<string, T> {
    return this.values;
  }

  /** Reads the whole table at the first call, unless `replaceAll` came first. */
  getAll(): ReadonlyMap<string, T> {
    if (this.isComplete) return this.values;
    for (const [key, cachedValue] of this.options.table.readAll()) {
      if (this.values.has(key) || this.changedKeys.has(key)) continue;
      const value = this.options.decode(cachedValue);
      if (value !== undefined) this.values.set(key, value);
    }
    this.isComplete = true;
    return this.values;
  }

  set(key: string, value: T): void {
    this.values.set(key, value);
    this.markChanged(key);
  }

  delete(key: string): void {
    this.values.delete(key);
    this.markChanged(key);
  }

  /** Schedules a save of a value that was changed in place. */
  markChanged(key: string): void {
    this.changedKeys.add(key);
    this.scheduleSave();
  }

  /** Takes ownership of `values`. A value for which `isEqual` holds is not saved again. */
  replaceAll(values: Map<string, T>, isEqual: (previous: T, current: T) => boolean): void {
    this.replacement ??= { previousValues: this.values, isEqual };
    this.values = values;
    this.isComplete = true;
    this.scheduleSave();
  }

  saveNow(): void {
    this.saveTimer.cancel();
    this.saveBatch(Infinity);
  }

  /** Discards the values in memory and every unsaved change. */
  reset(): void {
    this.saveTimer.cancel();
    this.values = new Map();
    this.changedKeys.clear();
    this.isComplete = false;
    this.replacement = null;
  }

  private scheduleSave(): void {
    if (this.saveTimer.isPending) return;
    this.saveTimer.start(this.hasSaved ? SAVE_INTERVAL_MS : FIRST_SAVE_DELAY_MS, () => this.saveInBatches());
  }

  private saveInBatches(): void {
    this.saveBatch(BATCH_SIZE);
    if (this.changedKeys.size > 0) this.saveTimer.start(BATCH_INTERVAL_MS, () => this.saveInBatches());
  }

  /** Marks the keys that `replaceAll` added, changed or removed. */
  private markReplacedKeys(): void {
    if (!this.replacement) return;
    const { previousValues, isEqual } = this.replacement;
    this.replacement = null;
    this.values.forEach((value, key) => {
      const previous = previousValues.get(key);
      if (previous === undefined || !isEqual(previous, value)) this.changedKeys.add(key);
    });
    for (const key of this.options.table.readKeys()) if (!this.values.has(key)) this.changedKeys.add(key);
  }

  private saveBatch(maxCount: number): void {
    const { table, encode } = this.options;
    this.markReplacedKeys();
    const entries: [string, unknown][] = [];
    for (const key of this.changedKeys) {
      if (entries.length >= maxCount) break;
      const value = this.values.get(key);
      entries.push([key, value === undefined ? undefined : encode(value)]);
      this.changedKeys.delete(key);
    }
    if (entries.length === 0) return;
    table.write(entries);
    this.hasSaved = true;
  }
}
