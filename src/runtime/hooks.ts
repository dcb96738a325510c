import { createContext, use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { Timer } from '../common/timer';
import { canControl, type ConnectionStatus } from '../connection/connection-status';
import type { Home } from '../connection/home-registry';
import type { Server } from '../connection/server';
import type { ServerConnection } from '../connection/server-connection';
import type { EntityState } from '../entities/entity-state';
import type { Observable } from '../platform/core';
import { useRuntime } from './context';

/** The server that a subtree shows. `ServerScope` provides it. */
export const ServerScopeContext = createContext<ServerConnection | null>(null);

export function useObservable<T>(observable: Observable<T>): T {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/** Re-renders only when the result of `select` changes, so it must return a primitive or a stable object. */
export function useSelector<T, R>(observable: Observable<T>, select: (value: T) => R): R {
  return useSyncExternalStore(observable.subscribe, () => select(observable.get()));
}

export function useConnection(): ServerConnection {
  const connection = use(ServerScopeContext);
  if (!connection) throw new Error('useConnection needs a ServerScope.');
  return connection;
}

/** Undefined only during the render in which the server is deleted. */
export function useServer(): Server | undefined {
  const { serverRecords } = useRuntime();
  const { serverId } = useConnection();
  return useSyncExternalStore(serverRecords.subscribe, () => serverRecords.getById(serverId));
}

export function useConnectionStatus(): ConnectionStatus {
  return useObservable(useConnection().status);
}

export function useCanControl(): boolean {
  return useSelector(useConnection().status, canControl);
}

export function useHome(): Home {
  return useObservable(useConnection().home);
}

/** Re-renders for this entity's changes only. */
export function useEntity(entityId: string): EntityState | undefined {
  const { entities } = useConnection();
  const subscribe = useCallback((listener: () => void) => entities.subscribe(entityId, listener), [entities, entityId]);
  return useSyncExternalStore(subscribe, () => entities.get(entityId));
}

/** The current time, renewed every `intervalMs` while the UI is in the foreground. */
export function useNowMs(intervalMs: number): number {
  const { scheduler, isForeground } = useRuntime().platform;
  const [nowMs, setNowMs] = useState(() => scheduler.getTimeMs());
  useEffect(() => {
    const timer = new Timer(scheduler);
    const tick = (): void => {
      setNowMs(scheduler.getTimeMs());
      timer.start(intervalMs, tick);
    };
    timer.start(intervalMs, tick);
    const unsubscribe = isForeground.subscribe(() => (isForeground.get() ? tick() : timer.cancel()));
    return () => {
      unsubscribe();
      timer.cancel();
    };
  }, [scheduler, isForeground, intervalMs]);
  return nowMs;
}
