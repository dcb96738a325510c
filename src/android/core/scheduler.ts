import { CompanionCore } from '../../../modules/companion-core';
import type { Scheduler } from '../../platform/core';

/** Shared by all schedulers, because the native module has one id space. */
let nextTimerId = 1;

/** React Native's own timers stop without a resumed Activity, so these run in TimerScheduler.kt. */
export function createScheduler(): Scheduler {
  const callbacks = new Map<number, () => void>();

  CompanionCore.addListener('onTimer', ({ timerId }) => {
    const callback = callbacks.get(timerId);
    callbacks.delete(timerId);
    callback?.();
  });

  return {
    getTimeMs: () => Date.now(),
    schedule(delayMs, callback) {
      const timerId = nextTimerId++;
      callbacks.set(timerId, callback);
      CompanionCore.startTimer(timerId, delayMs);
      return () => {
        if (callbacks.delete(timerId)) CompanionCore.cancelTimer(timerId);
      };
    },
  };
}
