import type { Unsubscribe } from '../platform/core';

/** Collects the subscriptions and timers of one owner. */
export class CleanupStack {
  private readonly cleanups: Unsubscribe[] = [];

  add(...cleanups: Unsubscribe[]): void {
    this.cleanups.push(...cleanups);
  }

  /** Runs and forgets every cleanup, the latest first. */
  readonly run = (): void => {
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup();
  };
}
