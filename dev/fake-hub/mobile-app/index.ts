import * as z from 'zod/mini';
import type { HubUser } from '../auth/users';
import { createEntityId } from '../core/entity-id';
import type { Hub } from '../core/hub';
import { createId, parseJson } from '../core/values';
import { describeIssues } from '../transport/command-registry';
import { createJsonResponse, requireToken } from '../transport/router';
import { updateLocation } from './location';
import { appDataSchema, registerPush, updateNotifyService } from './notify';
import {
  getCloudUrls,
  removeRegistration,
  saveDevice,
  unloadRegistration,
  type Registration,
  type RegistrationInfo,
} from './registration';
import { handleWebhook } from './webhook';

const registrationSchema = z.object({
  app_id: z.string(),
  app_name: z.string(),
  app_version: z.string(),
  device_id: z._default(z.string(), () => createId()),
  device_name: z.string(),
  manufacturer: z.string(),
  model: z.string(),
  os_name: z.string(),
  os_version: z.optional(z.string()),
  supports_encryption: z._default(z.boolean(), false),
  app_data: z._default(appDataSchema, {}),
});

function createRegistration(hub: Hub, user: HubUser, info: RegistrationInfo): Registration {
  const previous = [...hub.registrations.values()].find(
    (registration) => registration.info.app_id === info.app_id && registration.info.device_id === info.device_id,
  );
  if (previous) unloadRegistration(hub, previous);
  return {
    webhookId: createId(32),
    secret: info.supports_encryption ? createId(32) : null,
    user,
    info,
    hubDeviceId: previous?.hubDeviceId ?? createId(),
    configEntryId: previous?.configEntryId ?? createId(13),
    trackerEntityId: previous?.trackerEntityId ?? createEntityId(hub, 'device_tracker', info.device_name),
    sensors: previous && hub.isVersionAtLeast(2027, 1) ? previous.sensors : new Map(),
    pushChannel: undefined,
  };
}

function loadRegistration(hub: Hub, registration: Registration): void {
  const { webhookId, configEntryId, trackerEntityId, hubDeviceId } = registration;
  hub.registrations.set(webhookId, registration);
  hub.webhooks.set(webhookId, ({ body }) => handleWebhook(hub, registration, body));
  hub.configEntryRemovers.set(configEntryId, () => removeRegistration(hub, registration));
  saveDevice(hub, registration);
  hub.registries.entities.set({
    id: trackerEntityId,
    platform: 'mobile_app',
    deviceId: hubDeviceId,
    category: 'diagnostic',
  });
  updateLocation(hub, registration, {});
  updateNotifyService(hub, registration);
}

export function registerMobileApp(hub: Hub): void {
  registerPush(hub);

  hub.router.add('POST', '/api/mobile_app/registrations', 'user', (request) => {
    const parsed = registrationSchema.safeParse(parseJson(request.body));
    if (!parsed.success) {
      return createJsonResponse({ message: `Message format incorrect: ${describeIssues(parsed.error)}` }, 400);
    }
    const registration = createRegistration(hub, requireToken(request).user, parsed.data);
    // Without os_version the real hub answers 201, and then fails to load the registration.
    if (parsed.data.os_version !== undefined) loadRegistration(hub, registration);
    const { cloudhook_url = null, remote_ui_url = null } = getCloudUrls(hub, registration);
    const { webhookId: webhook_id, secret } = registration;
    return createJsonResponse({ webhook_id, secret, cloudhook_url, remote_ui_url }, 201);
  });
}
