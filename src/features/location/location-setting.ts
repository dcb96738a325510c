import * as z from 'zod/mini';
import { type Zone, zoneSchema } from '../../hub/location';
import { getDistanceM } from './geometry';
import { presenceSchema, UNKNOWN_PRESENCE } from './presence';

const MIN_DISTANCE_M = 100;
const SEND_WINDOW_MS = 5 * 60_000;

const fixSchema = z.object({ latitude: z.number(), longitude: z.number(), accuracyM: z.number(), timeMs: z.number() });

export const locationSettingSchema = z.object({
  /** Equals `serverId`. */
  id: z.string(),
  serverId: z.string(),
  mode: z.enum(['off', 'zonesOnly', 'background']),
  isPermissionDenied: z.boolean(),
  /** The hub's zones, smallest first. Null until they are fetched. */
  zones: z.nullable(z.array(zoneSchema)),
  presence: presenceSchema,
  /** The newest usable fix. It is stored in `background` mode only. */
  fix: z.nullable(fixSchema),
  /** What the hub last accepted. */
  sent: z.nullable(
    z.object({
      timeMs: z.number(),
      registrationId: z.string(),
      zoneIds: z.array(z.string()),
      fix: z.nullable(fixSchema),
    }),
  ),
});

export type LocationSetting = z.infer<typeof locationSettingSchema>;
export type LocationMode = LocationSetting['mode'];

/** A setting that holds no location. */
export function createLocationSetting(serverId: string, mode: LocationMode): LocationSetting {
  const emptyState = { zones: null, presence: UNKNOWN_PRESENCE, fix: null, sent: null };
  return { id: serverId, serverId, mode, isPermissionDenied: false, ...emptyState };
}

/** The zones that contain the phone, smallest first. */
export function getCurrentZones({ zones, presence }: LocationSetting): Zone[] {
  return (zones ?? []).filter(({ id }) => presence.zoneIds?.includes(id));
}

/** When the next update must be sent, or null when the hub is up to date. */
export function getLocationDueMs(
  { presence, fix, sent }: LocationSetting,
  registrationId: string,
  nowMs: number,
): number | null {
  if (presence.zoneIds === null) return null;
  if (sent?.registrationId !== registrationId || presence.zoneIds.join() !== sent.zoneIds.join()) return nowMs;
  if (!fix || (sent.fix && getDistanceM(sent.fix, fix) <= MIN_DISTANCE_M)) return null;
  const wasClockSetBack = sent.timeMs > nowMs;
  return wasClockSetBack ? nowMs : sent.timeMs + SEND_WINDOW_MS;
}
