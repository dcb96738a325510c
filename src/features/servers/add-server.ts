import { isObject } from '../../common/parse';
import { runWithTimeout } from '../../common/timeout';
import type { Server } from '../../connection/server';
import { fetchConfig, fetchCurrentUser, type HubConfig, type HubUser } from '../../hub/config';
import { openHubSocket } from '../../hub/handshake';
import { type HubAddress, isHttps } from '../../hub/http';
import { registerDevice } from '../../hub/registration';
import type { Tokens } from '../../hub/tokens';
import { sendWebhookRequest } from '../../hub/webhook';
import type { Core } from '../../runtime/core';

const ACCOUNT_TIMEOUT_MS = 10_000;

/** A completed sign-in whose server is not saved yet. */
export interface SignIn {
  address: HubAddress;
  urlKind: 'internal' | 'external';
  clientId: string;
  tokens: Tokens;
}

function fetchAccount(
  { platform }: Core,
  { address, tokens }: SignIn,
): Promise<{ config: HubConfig; user: HubUser; hubVersion: string }> {
  return runWithTimeout({ scheduler: platform.scheduler, timeoutMs: ACCOUNT_TIMEOUT_MS }, async (signal) => {
    const socket = await openHubSocket(platform, address, { accessToken: tokens.accessToken, signal });
    try {
      const [config, user] = await Promise.all([fetchConfig(socket), fetchCurrentUser(socket)]);
      return { config, user, hubVersion: socket.hubVersion };
    } finally {
      socket.close();
    }
  });
}

function toHttpsOrigin(url: string | null): string | null {
  return url && isHttps(url) ? new URL(url).origin : null;
}

/** Registers this phone with the hub, then saves and selects the server. */
export async function addServer(core: Core, signIn: SignIn, deviceName: string): Promise<Server> {
  const { platform, credentials, serverRecords, preferences, records } = core;
  const { address, urlKind, clientId, tokens } = signIn;
  const { config, user, hubVersion } = await fetchAccount(core, signIn);
  const deviceId = platform.crypto.createUuid();
  const { webhook, cloudUrl } = await registerDevice(platform, address, {
    accessToken: tokens.accessToken,
    info: platform.device.info,
    deviceId,
    deviceName,
  });
  const webhookConfig = await sendWebhookRequest(platform, address, webhook, { type: 'get_config' });
  const hassDeviceId = isObject(webhookConfig) ? webhookConfig.hass_device_id : null;

  const server: Server = {
    ...user,
    id: platform.crypto.createUuid(),
    name: config.locationName,
    position: Math.max(-1, ...serverRecords.get().map(({ position }) => position)) + 1,
    internalUrl: urlKind === 'internal' ? address.url : null,
    externalUrl: urlKind === 'external' ? address.url : toHttpsOrigin(config.externalUrl),
    cloudUrl: toHttpsOrigin(cloudUrl),
    isCloudEnabled: cloudUrl !== null,
    homeSsids: [],
    clientId,
    authState: 'signedIn',
    hubVersion,
    deviceId,
    deviceName,
    hassDeviceId: typeof hassDeviceId === 'string' ? hassDeviceId : null,
    registrationId: platform.crypto.createUuid(),
  };
  await credentials.set(server.id, { tokens, webhook, headers: address.headers });
  records.runTransaction(() => {
    serverRecords.put(server);
    preferences.update({ selectedServerId: server.id, selectedDashboardId: null });
  });
  return server;
}
