import type { TrustedAddress } from '../../connection/hub-access';
import type { ServerConnection } from '../../connection/server-connection';
import type { Session } from '../../connection/session';
import { fetchCurrentUser } from '../../hub/config';
import { probeManifest } from '../../hub/manifest';
import { describeDevice } from '../../hub/registration';
import { fetchConfigEntryIds } from '../../hub/registration-config';
import { revokeToken } from '../../hub/tokens';
import { sendWebhookRequest } from '../../hub/webhook';
import type { Core } from '../../runtime/core';
import { fetchRegistrationConfig } from './registration';

export interface SignOutResult {
  isTokenRevoked: boolean;
}

export interface DeletionResult extends SignOutResult {
  isRegistrationDeleted: boolean;
}

/** Leaving a hub must work without it, so a failed request is logged and reported through `fallback`. */
function runOrLog<T>({ log }: Core, operationName: string, operation: Promise<T>, fallback: T): Promise<T> {
  return operation.catch((error: unknown) => {
    log.addError(operationName, error);
    return fallback;
  });
}

function findAddress(core: Core, { access }: ServerConnection): Promise<TrustedAddress | null> {
  const search = access.tryEndpoints(
    async (address, signal) => {
      await probeManifest(core.platform, address, signal);
      return address;
    },
    { prefersLastWorking: true },
  );
  return runOrLog(core, 'Finding an endpoint', search, null);
}

/** `connecting` always ends, at the latest as `offline`. */
function waitForSession({ status, session }: ServerConnection): Promise<Session | null> {
  return new Promise((resolve) => {
    const checkStatus = (): void => {
      if (status.get().state === 'connecting') return;
      unsubscribe();
      resolve(session.get());
    };
    const unsubscribe = status.subscribe(checkStatus);
    checkStatus();
  });
}

/** Returns whether the registration is gone. A member's request would count as a failed login, and is not sent. */
async function deleteRegistration(connection: ServerConnection): Promise<boolean> {
  const session = await waitForSession(connection);
  const { hassDeviceId } = connection.access.getServer();
  if (!session || !hassDeviceId) return false;
  const configEntryIds = await fetchConfigEntryIds(session.socket);
  if (!configEntryIds.has(hassDeviceId)) return true;
  const configEntryId = configEntryIds.get(hassDeviceId);
  if (!configEntryId || !(await fetchCurrentUser(session.socket)).userIsAdmin) return false;
  await connection.sendRest({ method: 'DELETE', path: `/api/config/config_entries/entry/${configEntryId}` });
  return true;
}

/** Marks the sensors of a registration that stays on the hub unavailable, and stops its push. */
async function deactivateRegistration(
  core: Core,
  connection: ServerConnection,
  address: TrustedAddress,
  signal: AbortSignal,
): Promise<void> {
  const { platform } = core;
  const { webhook } = await core.credentials.get(connection.serverId);
  const config = await fetchRegistrationConfig(core, address, webhook, signal);
  if (!config) return;
  // The config omits each sensor's type. The hub answers the wrong one with `not_registered`.
  const states = ['sensor', 'binary_sensor'].flatMap((type) =>
    config.sensorIds.map((sensorId) => ({ type, unique_id: sensorId, state: 'unavailable' })),
  );
  if (states.length > 0) {
    await sendWebhookRequest(platform, address, webhook, { type: 'update_sensor_states', data: states, signal });
  }
  const device = describeDevice(platform.device.info, connection.access.getServer().deviceName);
  const data = { ...device, app_data: {} };
  await sendWebhookRequest(platform, address, webhook, { type: 'update_registration', data, signal });
}

async function revokeSavedToken(
  core: Core,
  connection: ServerConnection,
  address: TrustedAddress | null,
): Promise<boolean> {
  const { tokens } = await core.credentials.get(connection.serverId);
  if (!tokens) return true;
  if (!address) return false;
  await connection.access.runWhileTrusted(address, (signal) =>
    revokeToken(core.platform, address, tokens.refreshToken, signal),
  );
  return true;
}

/** Ends the session and keeps every record. */
export async function signOut(core: Core, serverId: string): Promise<SignOutResult> {
  const connection = core.connections.get(serverId);
  // The socket closes first: a reconnection with the revoked token would count as a failed login.
  core.serverRecords.update(serverId, { authState: 'signedOut' });
  const address = await findAddress(core, connection);
  const isTokenRevoked = await runOrLog(core, 'Revoking the token', revokeSavedToken(core, connection, address), false);
  await core.credentials.update(serverId, () => ({ tokens: null }));
  return { isTokenRevoked };
}

async function removeLocalData(core: Core, serverId: string): Promise<void> {
  const { records, serverRecords, preferences } = core;
  await core.credentials.remove(serverId);
  records.runTransaction(() => {
    records.removeServerRecords(serverId);
    serverRecords.remove(serverId);
    if (preferences.get().selectedServerId === serverId) {
      preferences.update({ selectedServerId: null, selectedDashboardId: null });
    }
  });
  core.cache.removeServerTables(serverId);
}

/** Removes what the hub allows from the hub, and everything from the phone. */
export async function deleteServer(core: Core, serverId: string): Promise<DeletionResult> {
  const connection = core.connections.get(serverId);
  // An http endpoint can be verified only while the registration exists.
  const address = await findAddress(core, connection);
  const isRegistrationDeleted =
    address !== null && (await runOrLog(core, 'Deleting the registration', deleteRegistration(connection), false));
  core.serverRecords.update(serverId, { authState: 'signedOut' });
  if (address && !isRegistrationDeleted) {
    const deactivation = connection.access.runWhileTrusted(address, (signal) =>
      deactivateRegistration(core, connection, address, signal),
    );
    await runOrLog(core, 'Deactivating the registration', deactivation, undefined);
  }
  const isTokenRevoked = await runOrLog(core, 'Revoking the token', revokeSavedToken(core, connection, address), false);
  await removeLocalData(core, serverId);
  return { isRegistrationDeleted, isTokenRevoked };
}
