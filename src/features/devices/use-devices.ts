import { useEffect, useMemo } from 'react';
import { isObject } from '../../common/parse';
import { fetchDevices, type HubDevice } from '../../hub/devices';
import { useRuntime } from '../../runtime/context';
import { useConnection } from '../../runtime/hooks';
import { useHubQuery } from '../controls';

const CACHE_KEY = 'list';
/** Long enough that opening a device from the list does not load every device again. */
const STALE_TIME_MS = 30_000;

// The cache holds only what this module wrote, so this guard detects damage and does not check each field.
function isDevice(value: unknown): value is HubDevice {
  return isObject(value) && typeof value.id === 'string' && typeof value.name === 'string';
}

export interface DevicesResult {
  /** The hub's list, else the last one that it sent. Undefined when there has been none. */
  devices: HubDevice[] | undefined;
  error: Error | null;
  reload(): void;
}

export function useDevices(): DevicesResult {
  const { cache } = useRuntime();
  const { serverId, home, session } = useConnection();
  const table = useMemo(() => cache.openTable(serverId, 'devices'), [cache, serverId]);
  const { data, error, refetch } = useHubQuery(
    ['devices'],
    async (connection) => {
      const devices = await fetchDevices(connection);
      table.write([[CACHE_KEY, devices]]);
      return devices;
    },
    { staleTimeMs: STALE_TIME_MS },
  );
  // `home` is renewed after each change of a registry.
  useEffect(() => home.subscribe(() => session.get() && refetch({ cancelRefetch: false })), [home, session, refetch]);

  const devices = useMemo(() => {
    if (data) return data;
    const cachedDevices = table.read(CACHE_KEY);
    return Array.isArray(cachedDevices) ? cachedDevices.filter(isDevice) : undefined;
  }, [data, table]);
  return { devices, error, reload: () => void refetch() };
}
