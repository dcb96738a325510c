import type { StateRows, StatisticRow, TimeRange } from '../../hub/history';

/** A bucket adds at most four points, so that a line has fewer than 1,000. */
const DEFAULT_BUCKET_COUNT = 240;
/** A value that lasts this fraction of the range is drawn level instead of sloping towards the next one. */
const HOLD_RANGE_FRACTION = 1 / 16;

export interface ChartPoint {
  timeMs: number;
  value: number;
  /** The extremes of the hour that `value` is the mean of. */
  extent?: { min: number; max: number };
}

export interface Figures {
  min: number;
  average: number;
  max: number;
  sum: number;
}

export interface Series {
  /** The continuous parts of the line, with a gap between each two. */
  segments: ChartPoint[][];
  /** Over every value that the hub returned, whatever is drawn. */
  figures: Figures;
}

interface BucketSummary {
  valueCount: number;
  sum: number;
  minIndex: number;
  maxIndex: number;
  lastIndex: number;
}

function readTimeMs(rows: StateRows, index: number): number {
  return Number(rows[index]?.lu) * 1000;
}

function readValue(rows: StateRows, index: number, attribute: string | undefined): number {
  return Number(attribute === undefined ? rows[index]?.s : rows[index]?.a?.[attribute]);
}

/** Returns the index of the first row at or after `timeMs`, from `startIndex` on. */
function findRowIndex(rows: StateRows, startIndex: number, timeMs: number): number {
  let low = startIndex;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (readTimeMs(rows, middle) >= timeMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The only loop over every row. Hermes has no JIT, so it calls no function and reads no time. */
function summarizeBucket(rows: StateRows, startIndex: number, endIndex: number, attribute?: string): BucketSummary {
  let min = Infinity;
  let max = -Infinity;
  let minIndex = -1;
  let maxIndex = -1;
  let lastIndex = -1;
  let valueCount = 0;
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const reading = attribute === undefined ? rows[index]?.s : rows[index]?.a?.[attribute];
    // Without this check, null and the empty string would convert to 0.
    if (!reading && reading !== 0) continue;
    const value = +reading;
    // Also false for NaN, which `unavailable` and `unknown` convert to.
    if (!(value < Infinity && value > -Infinity)) continue;
    if (value < min) {
      min = value;
      minIndex = index;
    }
    if (value > max) {
      max = value;
      maxIndex = index;
    }
    lastIndex = index;
    valueCount++;
    sum += value;
  }
  return { valueCount, sum, minIndex, maxIndex, lastIndex };
}

/** Collects points into segments. A state lasts until the next one, so a segment ends level. */
class LineBuilder {
  readonly segments: ChartPoint[][] = [];
  private segment: ChartPoint[] = [];

  constructor(private readonly holdMs: number) {}

  addPoint(point: ChartPoint): void {
    const previous = this.segment.at(-1);
    if (previous && point.timeMs - previous.timeMs > this.holdMs) {
      this.segment.push({ timeMs: point.timeMs, value: previous.value });
    }
    this.segment.push(point);
  }

  endSegment(timeMs: number): void {
    const previous = this.segment.at(-1);
    if (!previous) return;
    if (timeMs > previous.timeMs) this.segment.push({ timeMs, value: previous.value });
    this.segments.push(this.segment);
    this.segment = [];
  }
}

/**
 * Computes the figures and the line of `rows` in one pass. Each of `bucketCount` equal periods keeps its lowest, its
 * highest and its last value. Returns null when no row is numeric.
 */
export function createStateSeries(
  rows: StateRows,
  { startMs, endMs }: TimeRange,
  { attribute, bucketCount = DEFAULT_BUCKET_COUNT }: { attribute?: string; bucketCount?: number } = {},
): Series | null {
  const line = new LineBuilder((endMs - startMs) * HOLD_RANGE_FRACTION);
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let valueCount = 0;
  let startIndex = 0;

  for (let bucketNumber = 1; bucketNumber <= bucketCount; bucketNumber++) {
    const bucketEndMs = startMs + ((endMs - startMs) * bucketNumber) / bucketCount;
    const endIndex = bucketNumber === bucketCount ? rows.length : findRowIndex(rows, startIndex, bucketEndMs);
    const bucket = summarizeBucket(rows, startIndex, endIndex, attribute);
    const { minIndex, maxIndex, lastIndex } = bucket;
    if (bucket.valueCount > 0) {
      min = Math.min(min, readValue(rows, minIndex, attribute));
      max = Math.max(max, readValue(rows, maxIndex, attribute));
      sum += bucket.sum;
      valueCount += bucket.valueCount;
      for (const index of new Set([Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex), lastIndex])) {
        const timeMs = readTimeMs(rows, index);
        if (!Number.isNaN(timeMs)) line.addPoint({ timeMs, value: readValue(rows, index, attribute) });
      }
    }
    // An outage that ends within its bucket is about a pixel wide, and is not drawn.
    const outageIndex = Math.max(lastIndex + 1, startIndex);
    if (outageIndex < endIndex) line.endSegment(readTimeMs(rows, outageIndex));
    startIndex = endIndex;
  }

  line.endSegment(endMs);
  return valueCount === 0 ? null : { segments: line.segments, figures: { min, average: sum / valueCount, max, sum } };
}

/** Charts each hour's mean, or a total's change, with a gap for a missing hour. Returns null without rows. */
export function createStatisticSeries(rows: readonly StatisticRow[]): Series | null {
  if (rows.length === 0) return null;
  const segments: ChartPoint[][] = [];
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let previousEndMs = NaN;
  for (const row of rows) {
    const value = row.mean ?? row.change ?? 0;
    const extent = row.min !== null && row.max !== null ? { min: row.min, max: row.max } : undefined;
    min = Math.min(min, extent?.min ?? value);
    max = Math.max(max, extent?.max ?? value);
    sum += value;
    if (row.startMs !== previousEndMs) segments.push([]);
    segments.at(-1)?.push({ timeMs: row.startMs, value, extent });
    previousEndMs = row.endMs;
  }
  return { segments, figures: { min, average: sum / rows.length, max, sum } };
}

/** Returns the point nearest to `timeMs`, or null when no segment is within `toleranceMs` of it. */
export function findNearestPoint({ segments }: Series, timeMs: number, toleranceMs: number): ChartPoint | null {
  const getDistanceMs = (point: ChartPoint): number => Math.abs(point.timeMs - timeMs);
  return segments
    .filter((points) => (points[0]?.timeMs ?? Infinity) - toleranceMs <= timeMs)
    .filter((points) => (points.at(-1)?.timeMs ?? -Infinity) + toleranceMs >= timeMs)
    .flat()
    .reduce<ChartPoint | null>(
      (nearest, point) => (nearest && getDistanceMs(nearest) <= getDistanceMs(point) ? nearest : point),
      null,
    );
}
