import * as z from 'zod/mini';
import { parseEach, parseResponse } from '../common/parse';
import { nullableTextSchema } from './schemas';
import type { HubSocket } from './socket';

const registrationConfigSchema = z.object({
  hass_device_id: nullableTextSchema,
  remote_ui_url: nullableTextSchema,
  entities: z.catch(z.record(z.string(), z.unknown()), {}),
});

export interface RegistrationConfig {
  hassDeviceId: string | null;
  cloudUrl: string | null;
  /** The `unique_id` of each registered sensor. */
  sensorIds: string[];
}

/** Parses the reply to the webhook's `get_config`. */
export function parseRegistrationConfig(reply: unknown): RegistrationConfig {
  const config = parseResponse(registrationConfigSchema, reply, 'webhook get_config');
  return {
    hassDeviceId: config.hass_device_id,
    cloudUrl: config.remote_ui_url,
    sensorIds: Object.keys(config.entities),
  };
}

/** Hubs before 2026.8 have only `primary_config_entry`. */
const deviceSchema = z.object({
  id: z.string(),
  config_entry_id: nullableTextSchema,
  primary_config_entry: nullableTextSchema,
});

/** The config entry id of every device in the hub's registry, by device id. */
export async function fetchConfigEntryIds(socket: HubSocket): Promise<Map<string, string | null>> {
  const devices = parseEach(deviceSchema, await socket.sendCommand({ type: 'config/device_registry/list' }));
  return new Map(devices.map((device) => [device.id, device.config_entry_id ?? device.primary_config_entry]));
}
