import type { StateRows, TimeRange } from '../../hub/history';

/** No period is drawn narrower than the range divided by this, so a brief state stays visible. */
const MAX_PERIOD_COUNT = 240;

export interface StatePeriod extends TimeRange {
  state: string;
  /** Where the period is drawn. */
  bar: TimeRange;
}

export interface Timeline {
  /** Omits a period that lies within the widened bar of the one before it. */
  periods: StatePeriod[];
  /** Over every state that the hub returned, longest first. */
  totals: { state: string; durationMs: number }[];
}

/** The current state has no room after the end of the range, so its bar widens backwards, over the bars before it. */
function appendCurrentPeriod(
  periods: StatePeriod[],
  current: Omit<StatePeriod, 'bar'>,
  minBarMs: number,
): StatePeriod[] {
  const freeStartMs = Math.max(current.startMs, periods.at(-1)?.bar.endMs ?? -Infinity);
  const bar = { startMs: Math.min(freeStartMs, current.endMs - minBarMs), endMs: current.endMs };
  return [...periods.filter((period) => period.bar.startMs < bar.startMs), { ...current, bar }];
}

/** Returns null when `rows` holds no state. */
export function createTimeline(rows: StateRows, range: TimeRange): Timeline | null {
  const minBarSeconds = (range.endMs - range.startMs) / 1000 / MAX_PERIOD_COUNT;
  const periods: StatePeriod[] = [];
  const durationsByState: Record<string, number> = Object.create(null);
  let state: string | null = null;
  let startSeconds = 0;
  let barEndSeconds = 0;

  function addPeriod(endedState: string, endSeconds: number): void {
    const barStartSeconds = Math.max(barEndSeconds, startSeconds);
    barEndSeconds = Math.max(endSeconds, barStartSeconds + minBarSeconds);
    const bar = { startMs: barStartSeconds * 1000, endMs: barEndSeconds * 1000 };
    periods.push({ state: endedState, startMs: startSeconds * 1000, endMs: endSeconds * 1000, bar });
  }

  for (let index = 0; index < rows.length; index++) {
    const nextState = rows[index]?.s;
    const timeSeconds = rows[index]?.lu;
    if (nextState === state || typeof nextState !== 'string' || typeof timeSeconds !== 'number') continue;
    if (state !== null) {
      durationsByState[state] = (durationsByState[state] ?? 0) + (timeSeconds - startSeconds);
      if (timeSeconds > barEndSeconds) addPeriod(state, timeSeconds);
    }
    state = nextState;
    startSeconds = timeSeconds;
  }
  if (state === null) return null;

  const endSeconds = range.endMs / 1000;
  durationsByState[state] = (durationsByState[state] ?? 0) + (endSeconds - startSeconds);
  const currentPeriod = { state, startMs: startSeconds * 1000, endMs: range.endMs };
  const totals = Object.entries(durationsByState)
    .map(([totalState, durationSeconds]) => ({ state: totalState, durationMs: durationSeconds * 1000 }))
    .sort((first, second) => second.durationMs - first.durationMs);
  return { periods: appendCurrentPeriod(periods, currentPeriod, minBarSeconds * 1000), totals };
}
