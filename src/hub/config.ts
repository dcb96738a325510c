import * as z from 'zod/mini';
import { parseResponse } from '../common/parse';
import { nullableTextSchema } from './schemas';
import type { HubSocket } from './socket';

const configSchema = z.object({
  state: z.string(),
  location_name: z.catch(z.string(), 'Home'),
  external_url: nullableTextSchema,
  unit_system: z.catch(z.object({ temperature: z.string() }), { temperature: '°C' }),
});

export interface HubConfig {
  /** False while the hub is starting: snapshots are partial and commands can be unknown. */
  isRunning: boolean;
  locationName: string;
  externalUrl: string | null;
  temperatureUnit: string;
}

export async function fetchConfig(socket: HubSocket, timeoutMs?: number): Promise<HubConfig> {
  const config = parseResponse(configSchema, await socket.sendCommand({ type: 'get_config' }, timeoutMs), 'get_config');
  return {
    isRunning: config.state === 'RUNNING',
    locationName: config.location_name,
    externalUrl: config.external_url,
    temperatureUnit: config.unit_system.temperature,
  };
}

const userSchema = z.object({ id: z.string(), name: z.catch(z.string(), ''), is_admin: z.boolean() });

export interface HubUser {
  userId: string;
  userName: string;
  userIsAdmin: boolean;
}

export async function fetchCurrentUser(socket: HubSocket): Promise<HubUser> {
  const user = parseResponse(userSchema, await socket.sendCommand({ type: 'auth/current_user' }), 'auth/current_user');
  return { userId: user.id, userName: user.name, userIsAdmin: user.is_admin };
}
