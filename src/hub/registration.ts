import * as z from 'zod/mini';
import { parseResponse } from '../common/parse';
import type { DeviceInfo } from '../platform/core';
import type { HubAddress, HubPlatform } from './http';
import { sendRestRequest } from './rest';
import { nullableTextSchema } from './schemas';
import type { Webhook } from './webhook';

const APP_NAME = 'Home Companion';
/** Ends the model of a TV install, by which phones find it in the device registry. */
export const TV_MODEL_SUFFIX = ' (Android TV)';

const registrationSchema = z.object({
  webhook_id: z.string(),
  secret: z.string(),
  remote_ui_url: nullableTextSchema,
});

/** The fields that a registration and `update_registration` share. */
export function describeDevice(info: DeviceInfo, deviceName: string): Record<string, string> {
  return {
    app_version: info.appVersion,
    device_name: deviceName,
    manufacturer: info.manufacturer,
    model: info.isTv ? info.model + TV_MODEL_SUFFIX : info.model,
    // Without `os_version` the hub accepts the registration but never loads its webhook.
    os_version: info.osVersion,
  };
}

/** Repeating a `deviceId` replaces that registration's webhook. */
export async function registerDevice(
  platform: HubPlatform,
  address: HubAddress,
  options: { accessToken: string; info: DeviceInfo; deviceId: string; deviceName: string; signal?: AbortSignal },
): Promise<{ webhook: Webhook; cloudUrl: string | null }> {
  const { accessToken, info, deviceId, deviceName, signal } = options;
  const path = '/api/mobile_app/registrations';
  const json = {
    ...describeDevice(info, deviceName),
    app_id: info.appId,
    app_name: APP_NAME,
    device_id: deviceId,
    os_name: 'Android',
    supports_encryption: true,
    app_data: {},
  };
  const body = await sendRestRequest(platform, address, { method: 'POST', path, json, accessToken, signal });
  const registration = parseResponse(registrationSchema, body, `POST ${path}`);
  return {
    webhook: { webhookId: registration.webhook_id, secret: registration.secret },
    cloudUrl: registration.remote_ui_url,
  };
}
