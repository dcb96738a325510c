import type { Server } from '../../connection/server';
import { REFRESH_MARGIN_MS } from '../../connection/token-manager';
import { refreshTokens, type Tokens } from '../../hub/tokens';
import type { Core } from '../../runtime/core';
import { createRegistration, toHttpsOrigin } from './registration';
import { fetchAccount, type SignIn } from './sign-in';

/** The user can stay on the registration screen for longer than an access token lasts. */
async function getFreshTokens({ platform }: Core, { address, clientId, tokens }: SignIn): Promise<Tokens> {
  const isFresh = tokens.tokenExpiry - platform.scheduler.getTimeMs() > REFRESH_MARGIN_MS;
  return isFresh ? tokens : refreshTokens(platform, address, { refreshToken: tokens.refreshToken, clientId });
}

/** Registers this phone with the hub, then saves and selects the server. */
export async function addServer(
  core: Core,
  signIn: SignIn,
  deviceName: string,
  deviceId = core.platform.crypto.createUuid(),
): Promise<Server> {
  const { platform, credentials, serverRecords, preferences, records } = core;
  const { address, urlKind, clientId } = signIn;
  const tokens = await getFreshTokens(core, signIn);
  const { config, user, hubVersion } = await fetchAccount(core, { ...signIn, tokens });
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
