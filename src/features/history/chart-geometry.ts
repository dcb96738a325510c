import type { ChartPoint } from './series';

/** The average of equal values can differ from them by a rounding error, which is no range to draw. */
const ROUNDING_TOLERANCE = 1e-10;

export interface ChartScales {
  getX(timeMs: number): number;
  getY(value: number): number;
}

/** Returns three evenly spaced round values, of which the outer two enclose `min` and `max`. */
export function getGridValues(min: number, max: number): [number, number, number] {
  // Most quantities that stay at zero, such as a power or a count, cannot be negative.
  if (min === 0 && max === 0) return [0, 1, 2];
  if (max - min <= Math.abs(min) * ROUNDING_TOLERANCE) return [min - 1, min, min + 1];
  const unit = 10 ** Math.floor(Math.log10((max - min) / 2));
  const low = Math.floor(min / unit) * unit;
  const step = Math.ceil((max - low) / 2 / unit) * unit;
  return [low, low + step, low + 2 * step];
}

function formatPoint({ getX, getY }: ChartScales, timeMs: number, value: number): string {
  return `${Math.round(getX(timeMs) * 10) / 10} ${Math.round(getY(value) * 10) / 10}`;
}

function joinPoints(points: ChartPoint[], scales: ChartScales): string {
  return points.map(({ timeMs, value }) => formatPoint(scales, timeMs, value)).join('L');
}

/** Returns SVG path data, which Skia reads too. A lone point is closed, so that a round cap draws it as a dot. */
export function createLinePath(segments: ChartPoint[][], scales: ChartScales): string {
  return segments.map((points) => `M${joinPoints(points, scales)}${points.length === 1 ? 'Z' : ''}`).join('');
}

/** The area between the line and `baseValue`. */
export function createAreaPath(segments: ChartPoint[][], scales: ChartScales, baseValue: number): string {
  const closeSegment = (points: ChartPoint[]): ChartPoint[] => {
    const corners = [...points.slice(-1), ...points.slice(0, 1)].map(({ timeMs }) => ({ timeMs, value: baseValue }));
    return [...points, ...corners];
  };
  return segments.map((points) => `M${joinPoints(closeSegment(points), scales)}Z`).join('');
}

/** The band between each hour's lowest and highest value, which shows the peaks that a mean hides. */
export function createExtentPath(segments: ChartPoint[][], scales: ChartScales): string {
  const getOutline = (points: ChartPoint[]): ChartPoint[] => [
    ...points.map(({ timeMs, value, extent }) => ({ timeMs, value: extent?.max ?? value })),
    ...points.map(({ timeMs, value, extent }) => ({ timeMs, value: extent?.min ?? value })).reverse(),
  ];
  return segments.map((points) => `M${joinPoints(getOutline(points), scales)}Z`).join('');
}
