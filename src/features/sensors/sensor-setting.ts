import * as z from 'zod/mini';
import { type SensorDescriptor, sensorStateSchema } from '../../hub/sensors';
import type { PermissionName } from '../../platform/core';

const SEND_WINDOW_MS = 15 * 60_000;

export interface SensorDefinition extends SensorDescriptor {
  /** Requested when the sensor is switched on. Without it, the sensor is switched off. */
  permission?: PermissionName;
  /** Replaces the 15-minute window: a numeric change of at least this much is sent at once, a smaller one is not. */
  minChange?: number;
}

export const sensorSettingSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  key: z.string(),
  isEnabled: z.boolean(),
  isPermissionDenied: z.boolean(),
  /** Set before the first request, whose reply can be lost. The sensor must then be marked unavailable when off. */
  hasValueAtHub: z.boolean(),
  /** The newest value. It is pending while it differs from `sent`. */
  latest: z.nullable(z.object({ state: sensorStateSchema })),
  /** What the hub last accepted. */
  sent: z.nullable(z.object({ state: sensorStateSchema, timeMs: z.number(), registrationId: z.string() })),
});

/** One sensor of one server. */
export type SensorSetting = z.infer<typeof sensorSettingSchema>;

/** When the hub must next be told about this sensor, or null when it is up to date. */
export function getSensorDueMs(
  { minChange }: SensorDefinition,
  { isEnabled, hasValueAtHub, latest, sent }: SensorSetting,
  registrationId: string,
  nowMs: number,
): number | null {
  if (!isEnabled) return hasValueAtHub ? nowMs : null;
  if (!latest) return null;
  if (sent?.registrationId !== registrationId) return nowMs;
  if (latest.state === sent.state) return null;
  if (minChange !== undefined && typeof latest.state === 'number' && typeof sent.state === 'number') {
    return Math.abs(latest.state - sent.state) >= minChange ? nowMs : null;
  }
  const wasClockSetBack = sent.timeMs > nowMs;
  return wasClockSetBack ? nowMs : sent.timeMs + SEND_WINDOW_MS;
}
