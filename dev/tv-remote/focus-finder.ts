export type Direction = 'up' | 'down' | 'left' | 'right';

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Android weights the squared distance along the direction by this factor. */
const MAJOR_AXIS_WEIGHT = 13;

/** A rectangle in coordinates in which the direction is always "forward". */
interface Projection {
  near: number;
  far: number;
  sideStart: number;
  sideEnd: number;
}

interface Score {
  /** Whether the candidate overlaps the source when seen along the direction. */
  isInBeam: boolean;
  /** Whether the candidate begins before the source ends. */
  isOverlapping: boolean;
  nearDistance: number;
  farDistance: number;
  weightedDistance: number;
}

export function isHorizontal(direction: Direction): boolean {
  return direction === 'left' || direction === 'right';
}

function projectRect({ left, top, right, bottom }: Rect, direction: Direction): Projection {
  return {
    right: { near: left, far: right, sideStart: top, sideEnd: bottom },
    left: { near: -right, far: -left, sideStart: top, sideEnd: bottom },
    down: { near: top, far: bottom, sideStart: left, sideEnd: right },
    up: { near: -bottom, far: -top, sideStart: left, sideEnd: right },
  }[direction];
}

/** Returns null when `target` is not ahead of `source`. */
function scoreTarget(source: Projection, target: Projection): Score | null {
  if (target.near <= source.near || target.far <= source.far) return null;
  const nearDistance = Math.max(0, target.near - source.far);
  const sideDistance = (target.sideStart + target.sideEnd - source.sideStart - source.sideEnd) / 2;
  return {
    isInBeam: target.sideEnd > source.sideStart && target.sideStart < source.sideEnd,
    isOverlapping: target.near < source.far,
    nearDistance,
    farDistance: target.far - source.far,
    weightedDistance: MAJOR_AXIS_WEIGHT * nearDistance ** 2 + sideDistance ** 2,
  };
}

/** Sideways, the beam always wins. Vertically, it loses its advantage over a candidate that is entirely closer. */
function winsByBeam(first: Score, second: Score, direction: Direction): boolean {
  if (!first.isInBeam || second.isInBeam) return false;
  return isHorizontal(direction) || second.isOverlapping || first.nearDistance < second.farDistance;
}

function isBetterScore(first: Score, second: Score, direction: Direction): boolean {
  if (winsByBeam(first, second, direction)) return true;
  return !winsByBeam(second, first, direction) && first.weightedDistance < second.weightedDistance;
}

/** Returns the index of the rectangle that Android's `FocusFinder` would select, or -1. */
export function findNextRectIndex(source: Rect, candidates: readonly Rect[], direction: Direction): number {
  let best: { index: number; score: Score } | undefined;
  for (const [index, candidate] of candidates.entries()) {
    const score = scoreTarget(projectRect(source, direction), projectRect(candidate, direction));
    if (score && (!best || isBetterScore(score, best.score, direction))) best = { index, score };
  }
  return best?.index ?? -1;
}
