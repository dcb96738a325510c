import { clamp } from './range';

export const DIAL_SIZE = 288;
export const DIAL_STROKE = 24;
export const DIAL_CENTER = DIAL_SIZE / 2;
export const DIAL_RADIUS = DIAL_CENTER - DIAL_STROKE;
/** The arc is symmetric about the top, and open at the bottom. */
const SWEEP_RADIANS = 1.5 * Math.PI;

export interface Point {
  x: number;
  y: number;
}

export function getDialPoint(fraction: number): Point {
  'worklet';
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { x: DIAL_CENTER + DIAL_RADIUS * Math.sin(angle), y: DIAL_CENTER - DIAL_RADIUS * Math.cos(angle) };
}

/** The result is below 0 or above 1 in the opening at the bottom. */
function getAngleFraction({ x, y }: Point): number {
  'worklet';
  return Math.atan2(x - DIAL_CENTER, DIAL_CENTER - y) / SWEEP_RADIANS + 0.5;
}

/** A finger that crosses the opening leaves the thumb where it is, so that the lowest value never becomes the highest. */
export function getDragFraction(point: Point, currentFraction: number): number {
  'worklet';
  const fraction = clamp(getAngleFraction(point), 0, 1);
  return Math.abs(fraction - currentFraction) > 0.5 ? currentFraction : fraction;
}

/** Returns null for a point that is not on the arc. */
export function getTapFraction(point: Point): number | null {
  'worklet';
  const fraction = getAngleFraction(point);
  const distance = Math.abs(Math.hypot(point.x - DIAL_CENTER, point.y - DIAL_CENTER) - DIAL_RADIUS);
  return distance <= DIAL_STROKE && fraction >= 0 && fraction <= 1 ? fraction : null;
}

/** Returns an SVG path, which is empty unless `endFraction` is greater than `startFraction`. */
export function createArcPath(startFraction: number, endFraction: number): string {
  'worklet';
  if (endFraction <= startFraction) return 'M 0 0';
  const start = getDialPoint(startFraction);
  const end = getDialPoint(endFraction);
  const largeArcFlag = (endFraction - startFraction) * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M ${start.x} ${start.y} A ${DIAL_RADIUS} ${DIAL_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
