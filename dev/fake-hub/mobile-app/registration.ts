import type { HubUser } from '../auth/users';
import type { Hub } from '../core/hub';
import { slugify, type JsonObject } from '../core/values';
import type { PushChannel } from './push-channel';

export interface RegistrationInfo {
  app_id: string;
  app_name: string;
  app_version: string;
  device_id: string;
  device_name: string;
  manufacturer: string;
  model: string;
  os_name: string;
  os_version?: string;
  supports_encryption: boolean;
  app_data: JsonObject;
}

export interface Sensor {
  entityId: string;
  /** The attributes that `register_sensor` fixes: name, device class, unit and state class. */
  fixedAttributes: JsonObject;
}

export interface Registration {
  webhookId: string;
  /** 64 hexadecimal characters, or null without encryption. */
  secret: string | null;
  user: HubUser;
  info: RegistrationInfo;
  /** The id in the device registry. */
  hubDeviceId: string;
  configEntryId: string;
  trackerEntityId: string;
  /** By unique id. */
  sensors: Map<string, Sensor>;
  pushChannel: PushChannel | undefined;
}

export function getNotifyServiceName({ info }: Registration): string {
  return `mobile_app_${slugify(info.device_name)}`;
}

export function getCloudUrls(
  hub: Hub,
  { webhookId }: Registration,
): { cloudhook_url?: string; remote_ui_url?: string } {
  const { cloudhookBaseUrl, remoteUiUrl } = hub.cloud;
  return { cloudhook_url: cloudhookBaseUrl && cloudhookBaseUrl + webhookId, remote_ui_url: remoteUiUrl };
}

export function saveDevice(hub: Hub, { hubDeviceId, configEntryId, info }: Registration): void {
  hub.registries.devices.set({
    ...hub.registries.devices.get(hubDeviceId),
    id: hubDeviceId,
    configEntryId,
    integration: 'mobile_app',
    identifier: info.device_id,
    name: info.device_name,
    manufacturer: info.manufacturer,
    model: info.model,
    softwareVersion: info.os_version,
  });
}

/** Invalidates the webhook id and the push channel, and keeps the device and its entities. */
export function unloadRegistration(hub: Hub, registration: Registration): void {
  registration.pushChannel?.close();
  hub.registrations.delete(registration.webhookId);
  hub.configEntryRemovers.delete(registration.configEntryId);
  hub.services.remove('notify', getNotifyServiceName(registration));
  hub.webhooks.delete(registration.webhookId);
  hub.lifecycle.once('stop', () => hub.webhooks.set(registration.webhookId, () => ({ status: 410 })));
}

export function removeRegistration(hub: Hub, registration: Registration): void {
  unloadRegistration(hub, registration);
  for (const entity of hub.registries.entities.getAll()) {
    if (entity.deviceId !== registration.hubDeviceId) continue;
    hub.states.remove(entity.id);
    hub.registries.entities.remove(entity.id);
  }
  hub.registries.devices.remove(registration.hubDeviceId);
}
