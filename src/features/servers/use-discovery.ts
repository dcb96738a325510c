import { useEffect, useState } from 'react';
import { CleanupStack } from '../../common/cleanup-stack';
import { useRuntime } from '../../runtime/context';
import { useSelector } from '../../runtime/hooks';
import { type DiscoveredHub, mergeService } from './discovered-hubs';

/** The scan continues after this time, but the screen says that nothing was found. */
export const SEARCH_DURATION_MS = 8_000;

export interface DiscoveryState {
  phase: 'searching' | 'finished' | 'denied' | 'failed';
  hubs: readonly DiscoveredHub[];
}

/** Scans while mounted. It starts again on another network, and when the permission is granted in system settings. */
export function useDiscovery(): DiscoveryState & { restart(): void } {
  const { platform, log } = useRuntime();
  const networkId = useSelector(platform.network, (network) => network.networkId);
  const [phase, setPhase] = useState<DiscoveryState['phase']>('searching');
  const [hubs, setHubs] = useState<DiscoveryState['hubs']>([]);
  const [scanCount, setScanCount] = useState(0);

  useEffect(() => {
    const { permissions, discovery, scheduler, isForeground } = platform;
    const cleanups = new CleanupStack();
    let isActive = true;

    function handleError(error: unknown): void {
      log.addError('The mDNS scan', error);
      cleanups.run();
      setPhase('failed');
    }

    function handlePermission(isGranted: boolean): void {
      if (!isActive) return;
      cleanups.run();
      setHubs([]);
      setPhase(isGranted ? 'searching' : 'denied');
      if (isGranted) {
        cleanups.add(
          discovery.startScan((service) => setHubs((current) => mergeService(current, service)), handleError),
          scheduler.schedule(SEARCH_DURATION_MS, () => setPhase('finished')),
        );
      } else {
        cleanups.add(isForeground.subscribe(() => void permissions.isGranted('localNetwork').then(handlePermission)));
      }
    }

    permissions.request('localNetwork').then(handlePermission).catch(handleError);
    return () => {
      isActive = false;
      cleanups.run();
    };
  }, [platform, log, networkId, scanCount]);

  return { phase, hubs, restart: () => setScanCount((count) => count + 1) };
}
