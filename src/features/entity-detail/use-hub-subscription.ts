import { useEffect, useState } from 'react';
import type { Command } from '../../hub/socket';
import { useConnection } from '../../runtime/hooks';

export interface HubSubscription<T> {
  /** The latest event. It stays while the hub is offline. */
  data?: T;
  /** The hub's refusal. */
  error?: unknown;
  retry(): void;
}

/** Subscribes while mounted. `command` and `parseEvent` must keep their identity between renders. */
export function useHubSubscription<T>(command: Command, parseEvent: (event: unknown) => T): HubSubscription<T> {
  const connection = useConnection();
  const [result, setResult] = useState<{ data?: T; error?: unknown }>({});
  const [attemptCount, setAttemptCount] = useState(0);
  useEffect(
    () =>
      connection.subscribe(
        command,
        (event) => setResult({ data: parseEvent(event) }),
        (error) => setResult((previous) => ({ ...previous, error })),
      ),
    [connection, command, parseEvent, attemptCount],
  );
  return {
    ...result,
    retry() {
      setResult({});
      setAttemptCount(attemptCount + 1);
    },
  };
}
