import { AppError, hasErrorCode } from '../../common/app-error';
import type { Server } from '../../connection/server';
import { type HubAddress, isHttps } from '../../hub/http';
import { describeDevice, registerDevice } from '../../hub/registration';
import { parseRegistrationConfig, type RegistrationConfig } from '../../hub/registration-config';
import { sendWebhookRequest, type Webhook } from '../../hub/webhook';
import type { Core } from '../../runtime/core';
import { parseHubUrl } from './hub-url';

export interface Registration {
  webhook: Webhook;
  fields: Pick<Server, 'cloudUrl' | 'hassDeviceId' | 'registrationId'>;
}

export function toHttpsOrigin(url: string | null): string | null {
  const hubUrl = url && isHttps(url) ? parseHubUrl(url, 'external') : null;
  return hubUrl?.isValid ? hubUrl.origins[0] : null;
}

/** Returns null when the hub does not know `webhook`. A hub that is still starting answers the same way. */
export async function fetchRegistrationConfig(
  { platform }: Core,
  address: HubAddress,
  webhook: Webhook,
  signal?: AbortSignal,
): Promise<RegistrationConfig | null> {
  try {
    return parseRegistrationConfig(
      await sendWebhookRequest(platform, address, webhook, { type: 'get_config', signal }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'registrationDeleted', 'webhookFailed')) return null;
    throw error;
  }
}

/** Registers the phone. A repeated `deviceId` replaces its earlier registration. */
export async function createRegistration(
  core: Core,
  address: HubAddress,
  accessToken: string,
  { deviceId, deviceName }: Pick<Server, 'deviceId' | 'deviceName'>,
  signal?: AbortSignal,
): Promise<Registration> {
  const { platform } = core;
  const options = { accessToken, info: platform.device.info, deviceId, deviceName, signal };
  const { webhook, cloudUrl } = await registerDevice(platform, address, options);
  const config = await fetchRegistrationConfig(core, address, webhook, signal);
  if (!config) throw new AppError('webhookFailed', 'The hub did not load the webhook of the new registration.');
  const registrationId = platform.crypto.createUuid();
  return { webhook, fields: { cloudUrl: toHttpsOrigin(cloudUrl), hassDeviceId: config.hassDeviceId, registrationId } };
}

/** Replaces a registration that was deleted on the hub, through the open socket's endpoint. */
export async function renewRegistration(core: Core, serverId: string): Promise<void> {
  const connection = core.connections.get(serverId);
  // This refreshes an expired access token, which the hub would count as a failed login.
  await connection.sendRest({ path: '/api/' });
  const { tokens } = await core.credentials.get(serverId);
  const address = connection.session.get()?.address;
  if (!address || !tokens) throw new AppError('offline', `serverId=${serverId} has no open socket.`);
  const { access } = connection;
  const { webhook, fields } = await access.runWhileTrusted(address, (signal) =>
    createRegistration(core, address, tokens.accessToken, access.getServer(), signal),
  );
  await core.credentials.update(serverId, () => ({ webhook }));
  core.serverRecords.update(serverId, fields);
}

/** Renames the phone on the hub, then in the record. */
export async function renameDevice(core: Core, serverId: string, deviceName: string): Promise<void> {
  const data = describeDevice(core.platform.device.info, deviceName);
  await core.connections.get(serverId).webhook.send({ type: 'update_registration', data });
  core.serverRecords.update(serverId, { deviceName });
}
