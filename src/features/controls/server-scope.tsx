import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { ServerScopeContext, useObservable } from '../../runtime/hooks';

/**
 * Gives `children` the server with `serverId`, else the selected one, and mounts them anew when that changes. Without
 * such a server it goes to the server list. A sheet from `showSheet` is outside every scope and needs its own.
 */
export function ServerScope({ serverId, children }: { serverId?: string; children: ReactNode }): ReactNode {
  const { connections } = useRuntime();
  const allConnections = useObservable(connections.all);
  const selectedConnection = useObservable(connections.selected);
  const connection = serverId
    ? allConnections.find((candidate) => candidate.serverId === serverId)
    : selectedConnection;
  if (!connection) return <Redirect href="/servers" />;
  return (
    <ServerScopeContext key={connection.serverId} value={connection}>
      {children}
    </ServerScopeContext>
  );
}
