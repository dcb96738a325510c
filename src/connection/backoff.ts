const MAX_DELAY_MS = 60_000;

/** 2, 4, 8, 16, 32 and then 60 seconds, for an `attemptCount` from 1. */
export function getBackoffDelayMs(attemptCount: number): number {
  return Math.min(1000 * 2 ** attemptCount, MAX_DELAY_MS);
}
