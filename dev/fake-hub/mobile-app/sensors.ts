import * as z from 'zod/mini';
import { jsonObjectSchema } from '../api/events';
import { createEntityId } from '../core/entity-id';
import type { Hub } from '../core/hub';
import { getDomain, type JsonObject } from '../core/values';
import { describeIssues } from '../transport/command-registry';
import type { Registration, Sensor } from './registration';

const DEFAULT_ICON = 'mdi:cellphone';

const identityFields = { type: z.enum(['sensor', 'binary_sensor']), unique_id: z.string() };
const stateSchema = z.nullable(z.union([z.boolean(), z.number(), z.string()]));
const valueFields = {
  attributes: z.optional(jsonObjectSchema),
  icon: z.optional(z.nullable(z.string().check(z.includes(':')))),
};
const sensorUpdateSchema = z.strictObject({ ...identityFields, ...valueFields, state: stateSchema });

export const sensorUpdatesSchema = z.array(z.looseObject(identityFields));
export const sensorRegistrationSchema = z
  .strictObject({
    ...identityFields,
    ...valueFields,
    name: z.string(),
    state: z.optional(stateSchema),
    device_class: z.nullish(z.string()),
    unit_of_measurement: z.nullish(z.string()),
    state_class: z.nullish(z.enum(['measurement', 'measurement_angle', 'total', 'total_increasing'])),
    entity_category: z.nullish(z.enum(['config', 'diagnostic'])),
    disabled: z.optional(z.boolean()),
  })
  .check(z.refine((sensor) => sensor.type === 'sensor' || !sensor.state_class));

type SensorValue = Partial<z.output<typeof sensorUpdateSchema>>;

function formatState({ type, state }: SensorValue): string {
  if (state === null || state === undefined) return 'unknown';
  if (state === 'unavailable' || state === 'unknown') return state;
  if (type === 'binary_sensor') return state ? 'on' : 'off';
  if (typeof state === 'boolean') return state ? 'True' : 'False';
  return String(state);
}

export function isSensorDisabled(hub: Hub, sensor: Sensor): boolean {
  return hub.registries.entities.get(sensor.entityId)?.isDisabled ?? false;
}

function writeSensorState(hub: Hub, sensor: Sensor, value: SensorValue): void {
  if (isSensorDisabled(hub, sensor)) return hub.states.remove(sensor.entityId);
  const icon = value.icon === undefined ? DEFAULT_ICON : (value.icon ?? undefined);
  hub.states.set(sensor.entityId, formatState(value), { ...value.attributes, ...sensor.fixedAttributes, icon });
}

export function registerSensor(
  hub: Hub,
  registration: Registration,
  data: z.output<typeof sensorRegistrationSchema>,
): void {
  const name = `${registration.info.device_name} ${data.name}`;
  const sensor = {
    entityId: registration.sensors.get(data.unique_id)?.entityId ?? createEntityId(hub, data.type, name),
    fixedAttributes: {
      friendly_name: name,
      device_class: data.device_class ?? undefined,
      unit_of_measurement: data.unit_of_measurement ?? undefined,
      state_class: data.state_class ?? undefined,
    },
  };
  registration.sensors.set(data.unique_id, sensor);
  hub.registries.entities.set({
    ...hub.registries.entities.get(sensor.entityId),
    id: sensor.entityId,
    platform: 'mobile_app',
    deviceId: registration.hubDeviceId,
    category: data.entity_category ?? undefined,
    isDisabled: data.disabled ?? isSensorDisabled(hub, sensor),
  });
  writeSensorState(hub, sensor, data);
}

function updateSensor(
  hub: Hub,
  registration: Registration,
  update: z.output<typeof sensorUpdatesSchema>[0],
): JsonObject {
  const sensor = registration.sensors.get(update.unique_id);
  if (!sensor || getDomain(sensor.entityId) !== update.type) {
    const message = `${update.type} ${update.unique_id} is not registered`;
    return { success: false, error: { code: 'not_registered', message } };
  }
  const parsed = sensorUpdateSchema.safeParse(update);
  if (!parsed.success) {
    return { success: false, error: { code: 'invalid_format', message: describeIssues(parsed.error) } };
  }
  writeSensorState(hub, sensor, parsed.data);
  return isSensorDisabled(hub, sensor) ? { success: true, is_disabled: true } : { success: true };
}

/** Returns each update's result by unique id. */
export function updateSensors(
  hub: Hub,
  registration: Registration,
  updates: z.output<typeof sensorUpdatesSchema>,
): JsonObject {
  return Object.fromEntries(updates.map((update) => [update.unique_id, updateSensor(hub, registration, update)]));
}
