export interface Range {
  min: number;
  max: number;
  /** The resolution of a drag. */
  step: number;
  /** The change of one button press. `step` by default. */
  buttonStep?: number;
  /** Steps are counted from this value. 0 by default. */
  origin?: number;
}

export const PERCENT_RANGE: Range = { min: 0, max: 100, step: 1, buttonStep: 10 };

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the nearest value on a step, or the end of `range` that `value` reaches. */
export function snapValue(value: number, range: Range): number {
  'worklet';
  if (value <= range.min || value >= range.max) return clamp(value, range.min, range.max);
  const origin = range.origin ?? 0;
  const snappedValue = origin + Math.round((value - origin) / range.step) * range.step;
  // Removes the binary rounding error of sums such as 0.1 + 0.2.
  return clamp(Number(snappedValue.toPrecision(12)), range.min, range.max);
}

/** Returns the position of `value` in `range`, from 0 to 1. */
export function getFraction(value: number, range: Range): number {
  'worklet';
  return range.max > range.min ? clamp((value - range.min) / (range.max - range.min), 0, 1) : 0;
}

export function getValueAt(fraction: number, range: Range): number {
  'worklet';
  return snapValue(range.min + fraction * (range.max - range.min), range);
}
