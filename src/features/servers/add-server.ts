import type { Server } from '../../connection/server';
import type { Core } from '../../runtime/core';
import { createRegistration, toHttpsOrigin } from './registration';
import { fetchAccount, type SignIn } from './sign-in';

/** Registers this phone with the hub, then saves and selects the server. */
export async function addServer(
  core: Core,
  signIn: SignIn,
  deviceName: string,
  deviceId = core.platform.crypto.createUuid(),
): Promise<Server> {
  const { platform, credentials, serverRecords, preferences, records } = core;
  const { address, urlKind, clientId, tokens } = signIn;
  const { config, user, hubVersion } = await fetchAccount(core, signIn);
  const { webhook, fields } = await createRegistration(core, address, tokens.accessToken, { deviceId, deviceName });
  const server: Server = {
    ...user,
    ...fields,
    id: platform.crypto.createUuid(),
    name: config.locationName,
    position: Math.max(-1, ...serverRecords.get().map(({ position }) => position)) + 1,
    internalUrl: urlKind === 'internal' ? address.url : null,
    externalUrl: urlKind === 'external' ? address.url : toHttpsOrigin(config.externalUrl),
    isCloudEnabled: fields.cloudUrl !== null,
    homeSsids: [],
    clientId,
    authState: 'signedIn',
    hubVersion,
    deviceId,
    deviceName,
  };
  await credentials.set(server.id, { tokens, webhook, headers: address.headers });
  try {
    records.runTransaction(() => {
      serverRecords.put(server);
      preferences.update({ selectedServerId: server.id, selectedDashboardId: null });
    });
  } catch (error) {
    await credentials.remove(server.id);
    throw error;
  }
  return server;
}
