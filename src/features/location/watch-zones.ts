import { CleanupStack } from '../../common/cleanup-stack';
import type { ServerConnection } from '../../connection/server-connection';
import type { Unsubscribe } from '../../platform/core';

/** Calls `onChange` whenever the hub's zones may have changed. It adds nothing to the socket's subscription. */
export function watchZoneChanges(connection: ServerConnection, onChange: () => void): Unsubscribe {
  const { onBulkChange, onEntityChange } = connection.entities;
  const cleanups = new CleanupStack();
  cleanups.add(
    connection.onSession(onChange),
    onBulkChange.subscribe(onChange),
    onEntityChange.subscribe((entityId) => {
      if (entityId.startsWith('zone.')) onChange();
    }),
  );
  return cleanups.run;
}
