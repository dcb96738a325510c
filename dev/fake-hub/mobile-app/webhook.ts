import * as z from 'zod/mini';
import { getConfig } from '../api/config';
import { jsonObjectSchema } from '../api/events';
import { callServiceForClient } from '../api/services';
import { scanTag } from '../api/tags';
import { createContext } from '../core/event-bus';
import type { Hub } from '../core/hub';
import { serializeState } from '../core/state-machine';
import { parseJson, type JsonObject } from '../core/values';
import { createJsonResponse, type HttpResponse } from '../transport/router';
import { decryptPayload, encryptPayload } from './encryption';
import { locationSchema, updateLocation } from './location';
import { appDataSchema, updateNotifyService } from './notify';
import { getCloudUrls, getNotifyServiceName, saveDevice, type Registration } from './registration';
import {
  isSensorDisabled,
  registerSensor,
  sensorRegistrationSchema,
  sensorUpdatesSchema,
  updateSensors,
} from './sensors';
import { renderTemplate } from './templates';

/** Returns the content of the response, or undefined for the plaintext `{}`. */
type WebhookCommand<Data = unknown> = (hub: Hub, registration: Registration, data: Data) => unknown;

const envelopeSchema = z.object({
  type: z.string(),
  data: z.optional(z.unknown()),
  encrypted: z.optional(z.boolean()),
  encrypted_data: z.optional(z.string()),
});

/** Invalid data is ignored, with the same response as a success. */
function defineCommand<Data>(schema: z.ZodMiniType<Data>, command: WebhookCommand<Data>): WebhookCommand {
  return (hub, registration, data) => {
    const parsed = schema.safeParse(data);
    return parsed.success ? command(hub, registration, parsed.data) : undefined;
  };
}

function getAppConfig(hub: Hub, registration: Registration): JsonObject {
  const { latitude, longitude, elevation, unit_system, location_name, time_zone, components, version } = getConfig(hub);
  const sensors = [...registration.sensors];
  return {
    ...{ latitude, longitude, elevation, unit_system, location_name, time_zone, components, version },
    ...getCloudUrls(hub, registration),
    hass_device_id: registration.hubDeviceId,
    instance_id: hub.isVersionAtLeast(2027, 1) ? hub.instanceId : undefined,
    entities: Object.fromEntries(sensors.map(([id, sensor]) => [id, { disabled: isSensorDisabled(hub, sensor) }])),
  };
}

const COMMANDS: Record<string, WebhookCommand> = {
  get_config: getAppConfig,
  get_zones: (hub) => hub.states.getAll('zone').map(serializeState),
  update_sensor_states: defineCommand(sensorUpdatesSchema, updateSensors),

  register_sensor: defineCommand(sensorRegistrationSchema, (hub, registration, data) => {
    registerSensor(hub, registration, data);
    return { success: true };
  }),

  update_location: defineCommand(locationSchema, (hub, registration, location) => {
    if (!location.in_zones || hub.isVersionAtLeast(2026, 6)) updateLocation(hub, registration, location);
  }),

  scan_tag: defineCommand(z.strictObject({ tag_id: z.string() }), (hub, { hubDeviceId, user }, { tag_id }) =>
    scanTag(hub, tag_id, hubDeviceId, createContext(user.id)),
  ),

  fire_event: defineCommand(
    z.strictObject({ event_type: z.string(), event_data: z.optional(jsonObjectSchema) }),
    (hub, { user }, data) => hub.events.fire(data.event_type, data.event_data, createContext(user.id), 'REMOTE'),
  ),

  call_service: defineCommand(
    z.strictObject({ domain: z.string(), service: z.string(), service_data: z.optional(jsonObjectSchema) }),
    async (hub, { user }, { domain, service, service_data: data = {} }) => {
      await callServiceForClient(hub, { domain, service, data, user, context: createContext(user.id) }, 'webhook');
    },
  ),

  render_template: defineCommand(
    z.record(z.string(), z.strictObject({ template: z.string(), variables: z.optional(jsonObjectSchema) })),
    (hub, _registration, templates) =>
      Object.fromEntries(
        Object.entries(templates).map(([key, { template, variables }]) => [
          key,
          renderTemplate(hub, template, variables),
        ]),
      ),
  ),

  update_registration: defineCommand(
    z.strictObject({
      app_version: z.string(),
      device_name: z.string(),
      manufacturer: z.string(),
      model: z.string(),
      os_version: z.optional(z.string()),
      app_data: z.optional(appDataSchema),
    }),
    (hub, registration, changes) => {
      hub.services.remove('notify', getNotifyServiceName(registration));
      Object.assign(registration.info, changes);
      saveDevice(hub, registration);
      updateNotifyService(hub, registration);
      return registration.info;
    },
  ),
};

export async function handleWebhook(hub: Hub, registration: Registration, body: string): Promise<HttpResponse> {
  if (!hub.faults.areWebhooksLoaded) return { status: 200 };
  const payload = parseJson(body);
  if (payload === undefined) return createJsonResponse({}, 400);
  const { secret, webhookId } = registration;
  const { data: envelope } = envelopeSchema.safeParse(payload);
  if (!envelope) return createJsonResponse({});
  const { type, encrypted: isEncrypted = false, encrypted_data: encryptedData = '' } = envelope;
  if (secret && !isEncrypted) {
    return createJsonResponse(
      { success: false, error: { code: 'encryption_required', message: 'Encryption required' } },
      400,
    );
  }

  const data = isEncrypted ? decryptPayload(secret ?? '', encryptedData) : (envelope.data ?? {});
  if (data === undefined) return createJsonResponse({});
  hub.recordings.webhookCalls.push({ webhookId, type, data, isEncrypted });

  const content = Object.hasOwn(COMMANDS, type) ? await COMMANDS[type]?.(hub, registration, data) : undefined;
  if (content === undefined) return createJsonResponse({});
  const status = type === 'register_sensor' ? 201 : 200;
  return createJsonResponse(
    secret ? { encrypted: true, encrypted_data: encryptPayload(secret, content) } : content,
    status,
  );
}
