import * as z from 'zod/mini';
import { parseEach, parseResponse } from '../common/parse';
import type { LocationFix } from '../platform/location';
import { isVersionAtLeast } from './version';
import type { WebhookRequest } from './webhook';

/** An older hub discards a whole update that contains `in_zones`. */
const IN_ZONES_MIN_VERSION = '2026.6';

export const HOME_ZONE_ID = 'zone.home';
export const ZONES_REQUEST: WebhookRequest = { type: 'get_zones' };

export const zoneSchema = z.object({
  /** The entity id. */
  id: z.string(),
  name: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  radiusM: z.number(),
  /** A passive zone never becomes the state of a device tracker. */
  isPassive: z.boolean(),
});
export type Zone = z.infer<typeof zoneSchema>;

const zoneStateSchema = z.object({
  entity_id: z.string(),
  attributes: z.object({
    latitude: z.number().check(z.gte(-90), z.lte(90)),
    longitude: z.number().check(z.gte(-180), z.lte(180)),
    radius: z.number(),
    passive: z.catch(z.boolean(), false),
    friendly_name: z.catch(z.string(), ''),
  }),
});

/** Returns the valid zones, smallest first. */
export function parseZones(reply: unknown): Zone[] {
  return parseEach(zoneStateSchema, parseResponse(z.array(z.unknown()), reply, 'get_zones'))
    .map(({ entity_id: id, attributes }) => ({
      id,
      name: attributes.friendly_name || id.slice('zone.'.length),
      latitude: attributes.latitude,
      longitude: attributes.longitude,
      radiusM: attributes.radius,
      isPassive: attributes.passive,
    }))
    .sort((first, second) => first.radiusM - second.radiusM || first.id.localeCompare(second.id));
}

/** The zone that names the device tracker's state. `zones` are ordered smallest first. */
export function findActiveZone(zones: Zone[]): Zone | undefined {
  return zones.find((zone) => !zone.isPassive);
}

/** Names the `zones` that contain the phone, and no coordinates. */
export function createZoneUpdateRequest(zones: Zone[], hubVersion: string): WebhookRequest {
  const activeZone = findActiveZone(zones);
  return {
    type: 'update_location',
    data: {
      location_name: activeZone?.id === HOME_ZONE_ID ? 'home' : (activeZone?.name ?? 'not_home'),
      in_zones: isVersionAtLeast(hubVersion, IN_ZONES_MIN_VERSION) ? zones.map((zone) => zone.id) : undefined,
    },
  };
}

export function createFixUpdateRequest({ latitude, longitude, accuracyM }: LocationFix): WebhookRequest {
  return { type: 'update_location', data: { gps: [latitude, longitude], gps_accuracy: Math.ceil(accuracyM) } };
}
