import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Repeats `assertion` in real time until it stops throwing, and returns its result. */
export async function waitUntil<T>(assertion: () => T | Promise<T>, timeoutMs = 15_000): Promise<T> {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
