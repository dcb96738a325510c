import { Timer } from '../common/timer';
import type { HubSocket } from '../hub/socket';
import type { Unsubscribe } from '../platform/core';
import type { ConnectionContext } from './context';

/** Together below the 10 s within which the UI must show a lost hub. */
const FOREGROUND_TIMING = { intervalMs: 4_000, timeoutMs: 5_000 };
/** Ten pings an hour. */
const BACKGROUND_TIMING = { intervalMs: 360_000, timeoutMs: 10_000 };

/** Detects a half-open socket, which `HubSocket.ping` then closes. The first ping waits `extraDelayMs` longer. */
export function startHeartbeat(
  { platform, log }: ConnectionContext,
  socket: HubSocket,
  extraDelayMs: number,
): Unsubscribe {
  const timer = new Timer(platform.scheduler);
  const getTiming = (): typeof FOREGROUND_TIMING =>
    platform.isForeground.get() ? FOREGROUND_TIMING : BACKGROUND_TIMING;

  function schedulePing(): void {
    timer.start(getTiming().intervalMs, sendPing);
  }

  function sendPing(): void {
    schedulePing();
    log.catchErrors('Heartbeat', socket.ping(getTiming().timeoutMs));
  }

  timer.start(getTiming().intervalMs + extraDelayMs, sendPing);
  const unsubscribe = platform.isForeground.subscribe(() =>
    platform.isForeground.get() ? sendPing() : schedulePing(),
  );
  return () => {
    unsubscribe();
    timer.cancel();
  };
}
