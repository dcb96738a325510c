import { CleanupStack } from '../../common/cleanup-stack';
import type { ServerConnection } from '../../connection/server-connection';
import { parseAutomationState, parseSharedQueue, SUBSCRIBE_QUEUE_COMMAND } from '../../hub/alert-queue';
import { isVersionAtLeast } from '../../hub/version';
import type { Unsubscribe } from '../../platform/core';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import type { AlertSettings } from './alert-settings';

/** Whether the hub has the system data through which an admin's queue reaches the other users. */
export function canShareQueue(hubVersion: string): boolean {
  return isVersionAtLeast(hubVersion, '2025.12');
}

/** Keeps `queue` and `automationState` of the server's settings equal to the hub's, on every session. */
export function watchQueue(
  { log }: Core,
  connection: ServerConnection,
  settings: Collection<AlertSettings>,
): Unsubscribe {
  const { serverId } = connection;

  function save(changes: Partial<AlertSettings>): void {
    try {
      settings.update(serverId, changes);
    } catch (error) {
      log.addError('Saving the state of the alert queue', error);
    }
  }

  return connection.onSession(({ socket }) => {
    const cleanups = new CleanupStack();
    const automationCleanups = new CleanupStack();
    let watchedEntityId: string | undefined;

    function watchAutomation(): void {
      const entityId = settings.getById(serverId)?.queue?.entityId;
      if (entityId === watchedEntityId) return;
      watchedEntityId = entityId;
      automationCleanups.run();
      if (!entityId) return;
      const subscription = socket.subscribe({ type: 'subscribe_entities', entity_ids: [entityId] }, (event) => {
        const automationState = parseAutomationState(event, entityId);
        if (automationState) save({ automationState });
      });
      log.catchErrors('Watching the queue automation', subscription.result);
      automationCleanups.add(subscription.unsubscribe);
    }

    if (canShareQueue(socket.hubVersion)) {
      const subscription = socket.subscribe(SUBSCRIBE_QUEUE_COMMAND, (event) =>
        save({ queue: parseSharedQueue(event) }),
      );
      log.catchErrors('Reading the shared alert queue', subscription.result);
      cleanups.add(subscription.unsubscribe);
    }
    cleanups.add(automationCleanups.run, settings.subscribe(watchAutomation));
    watchAutomation();
    return cleanups.run;
  });
}
