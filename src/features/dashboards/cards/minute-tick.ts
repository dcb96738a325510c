import { Emitter } from '../../../common/emitter';
import { Timer } from '../../../common/timer';
import type { CorePlatform, Observable, Unsubscribe } from '../../../platform/core';

const MINUTE_MS = 60_000;
const ticksByPlatform = new WeakMap<CorePlatform, Observable<number>>();

function createMinuteTick({ scheduler, isForeground }: CorePlatform): Observable<number> {
  const emitter = new Emitter();
  const timer = new Timer(scheduler);
  let tickTimeMs = scheduler.getTimeMs();
  let stopWatchingForeground: Unsubscribe | undefined;

  function tick(): void {
    if (!isForeground.get()) return timer.cancel();
    tickTimeMs = scheduler.getTimeMs();
    timer.start(MINUTE_MS, tick);
    emitter.emit();
  }

  function subscribe(listener: () => void): Unsubscribe {
    if (emitter.listenerCount === 0) {
      stopWatchingForeground = isForeground.subscribe(tick);
      timer.start(MINUTE_MS, tick);
    }
    const unsubscribe = emitter.subscribe(listener);
    return () => {
      unsubscribe();
      if (emitter.listenerCount > 0) return;
      stopWatchingForeground?.();
      timer.cancel();
    };
  }

  return { get: () => tickTimeMs, subscribe };
}

/** The time of the latest tick. All cards share one timer, which runs only while they are mounted in the foreground. */
export function getMinuteTick(platform: CorePlatform): Observable<number> {
  const minuteTick = ticksByPlatform.get(platform) ?? createMinuteTick(platform);
  ticksByPlatform.set(platform, minuteTick);
  return minuteTick;
}
