import type { CommandSender } from '../../hub/command-sender';
import {
  fetchStateRows,
  fetchStatisticRows,
  type StateRows,
  type StatisticRow,
  type StatisticType,
  type TimeRange,
} from '../../hub/history';
import type { HistorySource, NumericSource } from './history-source';
import { createStateSeries, createStatisticSeries, type Series } from './series';
import { createTimeline, type Timeline } from './timeline';

/** Statistics start on the hour, so data that starts within an hour of a range counts as covering it. */
const COVERAGE_TOLERANCE_MS = 3_600_000;

interface Coverage {
  range: TimeRange;
  /** When the data starts, or null when it covers the range. */
  dataStartMs: number | null;
}

export interface NumericHistory extends Coverage {
  kind: 'numeric';
  basis: 'states' | 'hourlyMeans' | 'hourlyChanges';
  series: Series;
}

export interface TimelineHistory extends Coverage {
  kind: 'timeline';
  timeline: Timeline;
}

export type EntityHistory = NumericHistory | TimelineHistory;

function getCoverage(range: TimeRange, firstTimeMs: number): Coverage {
  return { range, dataStartMs: firstTimeMs > range.startMs + COVERAGE_TOLERANCE_MS ? firstTimeMs : null };
}

function getStateCoverage(range: TimeRange, rows: StateRows): Coverage {
  return getCoverage(range, Number(rows[0]?.lu) * 1000);
}

async function fetchEntityRows(
  sender: CommandSender,
  entityId: string,
  range: TimeRange,
  hasAttributes = false,
): Promise<StateRows> {
  return (await fetchStateRows(sender, { entityIds: [entityId], range, hasAttributes })).get(entityId) ?? [];
}

/** Returns the statistics of `range` if they reach further back than the hub's states, and otherwise no rows. */
async function fetchLongerStatistics(
  sender: CommandSender,
  entityId: string,
  { isTotal }: NumericSource,
  range: TimeRange,
): Promise<StatisticRow[]> {
  const types: StatisticType[] = isTotal ? ['change'] : ['mean', 'min', 'max'];
  const rows = (await fetchStatisticRows(sender, { entityIds: [entityId], range, types })).get(entityId) ?? [];
  if (!rows[0]) return [];
  // Asking for one hour avoids downloading days of states only to find that they start too late.
  const firstHourStates = await fetchEntityRows(sender, entityId, rows[0]);
  return firstHourStates.length > 0 ? [] : rows;
}

async function loadNumericHistory(
  sender: CommandSender,
  entityId: string,
  source: NumericSource,
  range: TimeRange,
): Promise<NumericHistory | null> {
  const { attribute, isTotal } = source;
  const statistics = attribute ? [] : await fetchLongerStatistics(sender, entityId, source, range);
  const statisticSeries = createStatisticSeries(statistics);
  if (statistics[0] && statisticSeries) {
    const basis = isTotal ? 'hourlyChanges' : 'hourlyMeans';
    return { kind: 'numeric', basis, series: statisticSeries, ...getCoverage(range, statistics[0].startMs) };
  }
  const rows = await fetchEntityRows(sender, entityId, range, attribute !== undefined);
  const series = createStateSeries(rows, range, { attribute });
  return series && { kind: 'numeric', basis: 'states', series, ...getStateCoverage(range, rows) };
}

/** Returns null when the hub has recorded nothing to show in `range`. */
export async function loadHistory(
  sender: CommandSender,
  entityId: string,
  source: HistorySource,
  range: TimeRange,
): Promise<EntityHistory | null> {
  if (source.kind === 'numeric') return loadNumericHistory(sender, entityId, source, range);
  const rows = await fetchEntityRows(sender, entityId, range);
  const timeline = createTimeline(rows, range);
  return timeline && { kind: 'timeline', timeline, ...getStateCoverage(range, rows) };
}

/** Returns the average of the equally long period before `history`, or null when the two are not comparable. */
export async function loadPreviousAverage(
  sender: CommandSender,
  entityId: string,
  source: NumericSource,
  { range, basis, dataStartMs }: NumericHistory,
): Promise<number | null> {
  // The average of a meter's readings only ever rises.
  if (dataStartMs !== null || (source.isTotal && basis === 'states')) return null;
  const previousRange = { startMs: 2 * range.startMs - range.endMs, endMs: range.startMs };
  const previous = await loadNumericHistory(sender, entityId, source, previousRange);
  return previous && previous.dataStartMs === null ? previous.series.figures.average : null;
}
