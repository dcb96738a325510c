import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerConnection } from '../../connection/server-connection';
import { useConnection, useSelector, useServer } from '../../runtime/hooks';

/** Loads data from the server in scope whenever its hub is online and running. Offline, the last result stays. */
export function useHubQuery<T>(
  key: readonly unknown[],
  fetchData: (connection: ServerConnection) => Promise<T>,
  { staleTimeMs = 0, isEnabled = true }: { staleTimeMs?: number; isEnabled?: boolean } = {},
): UseQueryResult<T> {
  const connection = useConnection();
  const userId = useServer()?.userId;
  const isReady = useSelector(connection.status, (status) => 'isHubStarting' in status && !status.isHubStarting);
  return useQuery({
    queryKey: [connection.serverId, userId, ...key],
    queryFn: () => fetchData(connection),
    enabled: isReady && isEnabled,
    staleTime: staleTimeMs,
  });
}
