import { Timer } from '../../common/timer';
import type { Scheduler } from '../../platform/core';

export const DRAG_INTERVAL_MS = 400;

export interface Throttle<T> {
  /** Sends `value` now, or when the interval ends unless a later value replaces it. */
  update(value: T): void;
  /** Sends the last value of a drag at once, unless it was just sent. */
  finish(value: T): void;
  cancel(): void;
}

/** Bounds the calls of a drag to one per interval, plus the last. */
export function createThrottle<T>(scheduler: Scheduler, send: (value: T) => void): Throttle<T> {
  const timer = new Timer(scheduler);
  let sent: { value: T } | null = null;
  let pending: { value: T } | null = null;

  function sendPending(): void {
    const next = pending;
    pending = null;
    if (!next || (sent && sent.value === next.value)) return;
    sent = next;
    timer.start(DRAG_INTERVAL_MS, sendPending);
    send(next.value);
  }

  function cancel(): void {
    timer.cancel();
    pending = null;
    sent = null;
  }

  return {
    update(value) {
      pending = { value };
      if (!timer.isPending) sendPending();
    },
    finish(value) {
      pending = { value };
      sendPending();
      cancel();
    },
    cancel,
  };
}
