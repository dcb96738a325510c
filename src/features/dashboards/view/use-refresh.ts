import { useCallback, useEffect, useState } from 'react';
import type { ConnectionStatus } from '../../../connection/connection-status';
import { useConnection } from '../../../runtime/hooks';

function isAttemptRunning(status: ConnectionStatus): boolean {
  if (status.state !== 'offline') return status.state === 'connecting';
  const isWaitingForEndpoint = status.cause === 'noNetwork' || status.cause === 'noEndpoint';
  return status.retryAtMs === null && !isWaitingForEndpoint;
}

/** A refresh takes a new snapshot through a new socket, and lasts until that attempt ends. */
export function useRefresh(): { isRefreshing: boolean; refresh(): void } {
  const connection = useConnection();
  const [isRefreshing, setRefreshing] = useState(false);

  useEffect(() => {
    if (!isRefreshing) return;
    const finishWhenSettled = (): void => {
      if (!isAttemptRunning(connection.status.get())) setRefreshing(false);
    };
    finishWhenSettled();
    return connection.status.subscribe(finishWhenSettled);
  }, [connection, isRefreshing]);

  const refresh = useCallback(() => {
    connection.reconnect();
    setRefreshing(true);
  }, [connection]);
  return { isRefreshing, refresh };
}
