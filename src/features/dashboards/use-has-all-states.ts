import { useCallback, useSyncExternalStore } from 'react';
import { useConnection, useObservable } from '../../runtime/hooks';

/** Whether the hub has sent a complete snapshot. Only that proves that an entity without a state is gone. */
export function useHasAllStates(): boolean {
  const progress = useObservable(useConnection().session)?.progress;
  const subscribe = useCallback((listener: () => void) => progress?.subscribe(listener) ?? (() => {}), [progress]);
  return useSyncExternalStore(subscribe, () => progress?.get().hasAllStates ?? false);
}
