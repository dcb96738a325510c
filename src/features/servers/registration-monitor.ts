import { CleanupStack } from '../../common/cleanup-stack';
import { createObservableValue } from '../../common/observable-value';
import { isObject } from '../../common/parse';
import type { ServerConnection } from '../../connection/server-connection';
import type { Session } from '../../connection/session';
import type { Observable, Unsubscribe } from '../../platform/core';
import type { Core } from '../../runtime/core';
import { fetchRegistrationConfig, toHttpsOrigin } from './registration';

function isDeviceRemoval(event: unknown): boolean {
  return isObject(event) && isObject(event.data) && event.data.action === 'remove';
}

/**
 * Reads each registration's config while the UI is visible. That keeps the cloud URL current and detects a deletion.
 * Only the endpoint of an authenticated socket to a running hub is asked, so no other host can cause a deletion.
 * Returns the `registrationId` of every registration that was found deleted.
 */
export function monitorRegistrations(core: Core): Observable<ReadonlySet<string>> {
  const { platform, credentials, serverRecords, log } = core;
  const deletedIds = createObservableValue<ReadonlySet<string>>(new Set());

  function setDeleted(registrationId: string, isDeleted: boolean): void {
    if (deletedIds.get().has(registrationId) === isDeleted) return;
    const otherIds = [...deletedIds.get()].filter((id) => id !== registrationId);
    deletedIds.set(new Set(isDeleted ? [...otherIds, registrationId] : otherIds));
  }

  async function checkRegistration({ serverId, access }: ServerConnection, session: Session): Promise<void> {
    const { registrationId } = access.getServer();
    const { webhook } = await credentials.get(serverId);
    const config = await access.runWhileTrusted(session.address, (signal) =>
      fetchRegistrationConfig(core, session.address, webhook, signal),
    );
    if (!session.socket.isOpen) return;
    setDeleted(registrationId, config === null);
    if (!config) return log.add(`The registration of serverId=${serverId} was deleted on the hub.`);
    serverRecords.update(serverId, { cloudUrl: toHttpsOrigin(config.cloudUrl), hassDeviceId: config.hassDeviceId });
  }

  function monitorSession(connection: ServerConnection, session: Session): Unsubscribe {
    const foregroundCleanups = new CleanupStack();
    const startCheck = (): void => log.catchErrors('Checking the registration', checkRegistration(connection, session));
    const handleForegroundChange = (): void => {
      foregroundCleanups.run();
      if (!platform.isForeground.get() || !session.socket.isOpen) return;
      const command = { type: 'subscribe_events', event_type: 'device_registry_updated' };
      const { result, unsubscribe } = session.socket.subscribe(command, (event) => {
        if (isDeviceRemoval(event)) startCheck();
      });
      log.catchErrors('Subscribing to device_registry_updated', result);
      foregroundCleanups.add(unsubscribe);
      startCheck();
    };
    const unsubscribe = platform.isForeground.subscribe(handleForegroundChange);
    handleForegroundChange();
    return () => {
      unsubscribe();
      foregroundCleanups.run();
    };
  }

  core.cleanups.add(
    core.connections.onConnection((connection) =>
      connection.onSession((session) => monitorSession(connection, session)),
    ),
  );
  return deletedIds;
}
