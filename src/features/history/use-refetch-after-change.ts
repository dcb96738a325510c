import { useEffect } from 'react';
import { Timer } from '../../common/timer';
import { useRuntime } from '../../runtime/context';
import { useConnection } from '../../runtime/hooks';

/** Calls `refetch` `delayMs` after the entity changes. Further changes during that delay share the one call. */
export function useRefetchAfterChange(entityId: string, delayMs: number, refetch: () => unknown): void {
  const { scheduler, isForeground } = useRuntime().platform;
  const { entities } = useConnection();
  useEffect(() => {
    const timer = new Timer(scheduler);
    const unsubscribe = entities.subscribe(entityId, () => {
      if (!timer.isPending) timer.start(delayMs, () => isForeground.get() && refetch());
    });
    return () => {
      unsubscribe();
      timer.cancel();
    };
  }, [scheduler, isForeground, entities, entityId, delayMs, refetch]);
}
