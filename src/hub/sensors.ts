import * as z from 'zod/mini';
import { AppError } from '../common/app-error';
import { isObject, parseResponse } from '../common/parse';
import type { WebhookRequest } from './webhook';

/** The hub replaces a longer state with `unknown`. */
const MAX_STATE_LENGTH = 255;

/** Null is the hub's `unknown`. */
export const sensorStateSchema = z.nullable(z.union([z.string(), z.number(), z.boolean()]));
export type SensorState = z.infer<typeof sensorStateSchema>;

export const UNAVAILABLE_STATE = 'unavailable';

/** What the hub needs to create a sensor's entity. */
export interface SensorDescriptor {
  /** The `unique_id` within the registration. */
  key: string;
  name: string;
  type: 'sensor' | 'binary_sensor';
  /** A Material Design icon name, without `mdi:`. */
  icon: string;
  deviceClass?: string;
  unit?: string;
  stateClass?: 'measurement' | 'total_increasing';
  isDiagnostic?: boolean;
}

export interface SensorUpdate {
  sensor: SensorDescriptor;
  state: SensorState;
}

export type SensorUpdateResult = 'accepted' | 'notRegistered' | 'rejected';

const updateResultSchema = z.object({ success: z.boolean(), error: z.optional(z.object({ code: z.string() })) });

function createValueFields({ sensor, state }: SensorUpdate): object {
  return {
    type: sensor.type,
    unique_id: sensor.key,
    icon: `mdi:${sensor.icon}`,
    // The hub counts code points, and a cut between surrogates is invalid JSON text to it.
    state: typeof state === 'string' ? Array.from(state).slice(0, MAX_STATE_LENGTH).join('') : state,
  };
}

/** Omits `disabled`, which would override the choice of a hub user who disabled the entity. */
export function createSensorRegistrationRequest(update: SensorUpdate): WebhookRequest {
  const { name, deviceClass, unit, stateClass, isDiagnostic } = update.sensor;
  return {
    type: 'register_sensor',
    data: {
      ...createValueFields(update),
      name,
      device_class: deviceClass,
      unit_of_measurement: unit,
      state_class: stateClass,
      entity_category: isDiagnostic ? 'diagnostic' : undefined,
    },
  };
}

/** The hub answers an invalid registration with `{}`, which throws `invalidResponse` here. */
export function assertSensorRegistered(reply: unknown): void {
  parseResponse(z.object({ success: z.literal(true) }), reply, 'register_sensor');
}

export function createSensorUpdateRequest(updates: SensorUpdate[]): WebhookRequest {
  return { type: 'update_sensor_states', data: updates.map(createValueFields) };
}

export function parseSensorUpdateResult(reply: unknown, key: string): SensorUpdateResult {
  if (!isObject(reply)) throw new AppError('invalidResponse', 'The response to update_sensor_states is not an object.');
  const result = updateResultSchema.safeParse(reply[key]).data;
  if (result?.success) return 'accepted';
  return result?.error?.code === 'not_registered' ? 'notRegistered' : 'rejected';
}
