import type { Unsubscribe } from '../../platform/core';
import type { Core } from '../../runtime/core';

/** Calls `onChange` when another user has signed in to a server. After a throw, the next change of a record repeats it. */
export function watchUserChanges({ serverRecords, log }: Core, onChange: (serverId: string) => void): Unsubscribe {
  const userIdsByServer = new Map(serverRecords.get().map(({ id, userId }) => [id, userId]));
  return serverRecords.subscribe(() => {
    for (const { id, userId } of serverRecords.get()) {
      try {
        if ((userIdsByServer.get(id) ?? userId) !== userId) onChange(id);
        userIdsByServer.set(id, userId);
      } catch (error) {
        log.addError(`Resetting the previous user's settings of serverId=${id}`, error);
      }
    }
  });
}
