import type { Scheduler, Unsubscribe } from '../platform/core';

/** A slot for at most one scheduled callback. */
export class Timer {
  private cancelTask: Unsubscribe | null = null;

  constructor(private readonly scheduler: Scheduler) {}

  get isPending(): boolean {
    return this.cancelTask !== null;
  }

  /** Schedules `callback` in place of the pending one. */
  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.cancelTask = this.scheduler.schedule(delayMs, () => {
      this.cancelTask = null;
      callback();
    });
  }

  readonly cancel = (): void => {
    this.cancelTask?.();
    this.cancelTask = null;
  };
}
