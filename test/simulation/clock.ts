import { FakeScheduler } from '../../dev/fake-platform/scheduler';
import { addCleanup } from '../support/cleanup';

const DAY_MS = 86_400_000;
const getRealTimeMs = Date.now;

/** The fake hub's timestamps never decrease within a test file, so each clock starts a day after the previous one. */
let nextStartTimeMs = Date.UTC(2027, 0, 1);
let currentScheduler: FakeScheduler;

/** Replaces `node:timers` for the fake hub. Pass it to `jest.mock`. */
export const hubTimers = {
  setTimeout(callback: () => void, delayMs: number) {
    const timer = { cancel: currentScheduler.schedule(delayMs, callback), unref: () => timer };
    return timer;
  },
  clearTimeout: (timer?: { cancel(): void }) => timer?.cancel(),
};

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The only source of time for the phone, the network and the hub. It replaces `Date.now` until the test ends. */
export class Clock {
  readonly startTimeMs = (nextStartTimeMs += DAY_MS);
  readonly scheduler = new FakeScheduler('manual', this.startTimeMs);

  constructor() {
    currentScheduler = this.scheduler;
    Date.now = () => currentScheduler.getTimeMs();
    addCleanup(restoreRealTime);
  }

  get elapsedMs(): number {
    return this.scheduler.getTimeMs() - this.startTimeMs;
  }

  /** Runs each task at its own time, and every promise callback between two tasks. */
  async runFor(durationMs: number): Promise<void> {
    const endTimeMs = this.scheduler.getTimeMs() + durationMs;
    do await flushPromises();
    while (this.scheduler.runNextTask(endTimeMs));
  }

  async runUntil(isDone: () => boolean, timeoutMs = 120_000): Promise<void> {
    const endTimeMs = this.scheduler.getTimeMs() + timeoutMs;
    for (await flushPromises(); !isDone(); await flushPromises()) {
      if (!this.scheduler.runNextTask(endTimeMs)) throw new Error(`${isDone} is false after timeoutMs=${timeoutMs}.`);
    }
  }

  async runUntilSettled<T>(promise: Promise<T>): Promise<T> {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await this.runUntil(() => isSettled);
    return promise;
  }
}

function restoreRealTime(): void {
  Date.now = getRealTimeMs;
}
