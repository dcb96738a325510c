import { isObject } from '../common/parse';
import type { CommandSender } from './command-sender';

const HISTORY_TIMEOUT_MS = 60_000;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A recorded state as the hub sends it. A response can hold 100,000, so their readers check the fields. */
export interface StateRow {
  s?: unknown;
  /** Epoch seconds. */
  lu?: unknown;
  a?: Record<string, unknown>;
}

export type StateRows = readonly (StateRow | null)[];

/** One hour. A measurement has `mean`, `min` and `max`, and a total has `change`. */
export interface StatisticRow extends TimeRange {
  mean: number | null;
  min: number | null;
  max: number | null;
  change: number | null;
}

export type StatisticType = 'mean' | 'min' | 'max' | 'change';

/** Times are sent in UTC, and the end is always sent. */
function formatRange({ startMs, endMs }: TimeRange): { start_time: string; end_time: string } {
  return { start_time: new Date(startMs).toISOString(), end_time: new Date(endMs).toISOString() };
}

function readRows(result: unknown, entityId: string): StateRows {
  const rows = isObject(result) ? result[entityId] : undefined;
  return Array.isArray(rows) ? rows : [];
}

/** Returns each entity's states in time order, starting with the one in force at `range.startMs` if the hub has it. */
export async function fetchStateRows(
  sender: CommandSender,
  { entityIds, range, hasAttributes = false }: { entityIds: string[]; range: TimeRange; hasAttributes?: boolean },
): Promise<Map<string, StateRows>> {
  const command = {
    type: 'history/history_during_period',
    entity_ids: entityIds,
    ...formatRange(range),
    minimal_response: !hasAttributes,
    no_attributes: !hasAttributes,
  };
  const result = await sender.sendCommand(command, HISTORY_TIMEOUT_MS);
  return new Map(entityIds.map((entityId) => [entityId, readRows(result, entityId)]));
}

function readNumber(value: unknown): number | null {
  return typeof value === 'number' ? value : null;
}

function parseStatisticRow(row: unknown): StatisticRow[] {
  if (!isObject(row) || typeof row.start !== 'number' || typeof row.end !== 'number') return [];
  const values = {
    mean: readNumber(row.mean),
    min: readNumber(row.min),
    max: readNumber(row.max),
    change: readNumber(row.change),
  };
  return values.mean === null && values.change === null ? [] : [{ startMs: row.start, endMs: row.end, ...values }];
}

/** Returns each entity's hourly statistics in time order, without the hours that have no value. */
export async function fetchStatisticRows(
  sender: CommandSender,
  { entityIds, range, types }: { entityIds: string[]; range: TimeRange; types: StatisticType[] },
): Promise<Map<string, StatisticRow[]>> {
  const command = {
    type: 'recorder/statistics_during_period',
    statistic_ids: entityIds,
    ...formatRange(range),
    period: 'hour',
    types,
  };
  const result = await sender.sendCommand(command, HISTORY_TIMEOUT_MS);
  return new Map(entityIds.map((entityId) => [entityId, readRows(result, entityId).flatMap(parseStatisticRow)]));
}
