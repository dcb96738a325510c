import * as z from 'zod/mini';
import type { Hub } from '../core/hub';
import type { HubState } from '../core/state-machine';
import type { Registration } from './registration';

const EARTH_RADIUS_METRES = 6_371_000;
const nonNegativeNumber = z.optional(z.number().check(z.gte(0)));

export const locationSchema = z
  .strictObject({
    gps: z.optional(z.tuple([z.number().check(z.gte(-90), z.lte(90)), z.number().check(z.gte(-180), z.lte(180))])),
    gps_accuracy: nonNegativeNumber,
    location_name: z.optional(z.string()),
    in_zones: z.optional(z.array(z.string().check(z.startsWith('zone.')))),
    altitude: z.optional(z.number()),
    battery: nonNegativeNumber,
    speed: nonNegativeNumber,
    course: nonNegativeNumber,
    vertical_accuracy: nonNegativeNumber,
  })
  .check(z.refine((location) => !location.gps || location.gps_accuracy !== undefined));

type Location = z.output<typeof locationSchema>;

function getDistanceMetres([latitude, longitude]: [number, number], zone: HubState): number {
  const toRadians = (degrees: unknown): number => (Number(degrees) * Math.PI) / 180;
  const zoneLatitude = toRadians(zone.attributes.latitude);
  const haversine =
    Math.sin((toRadians(latitude) - zoneLatitude) / 2) ** 2 +
    Math.cos(toRadians(latitude)) *
      Math.cos(zoneLatitude) *
      Math.sin((toRadians(longitude) - toRadians(zone.attributes.longitude)) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** Returns the zones that contain the location, smallest first. */
function findZones(hub: Hub, { in_zones, gps, gps_accuracy = 0 }: Location): HubState[] {
  const containsLocation = (zone: HubState): boolean =>
    in_zones
      ? in_zones.includes(zone.entityId)
      : gps !== undefined && getDistanceMetres(gps, zone) - gps_accuracy < Number(zone.attributes.radius);
  return hub.states
    .getAll('zone')
    .filter(containsLocation)
    .sort((left, right) => Number(left.attributes.radius) - Number(right.attributes.radius));
}

function getTrackerState(location: Location, zones: HubState[]): string {
  if (!location.in_zones && location.location_name) return location.location_name;
  if (!location.in_zones && !location.gps) return 'unknown';
  const activeZone = zones.find((zone) => !zone.attributes.passive);
  if (!activeZone) return 'not_home';
  return activeZone.entityId === 'zone.home' ? 'home' : String(activeZone.attributes.friendly_name);
}

/** Replaces every field of the registration's device tracker. */
export function updateLocation(hub: Hub, registration: Registration, location: Location): void {
  const zones = findZones(hub, location);
  hub.states.set(registration.trackerEntityId, getTrackerState(location, zones), {
    friendly_name: registration.info.device_name,
    source_type: 'gps',
    in_zones: zones.map((zone) => zone.entityId),
    latitude: location.gps?.[0],
    longitude: location.gps?.[1],
    gps_accuracy: location.gps && location.gps_accuracy,
    battery_level: location.battery,
    altitude: location.altitude,
    speed: location.speed,
    course: location.course,
    vertical_accuracy: location.vertical_accuracy,
  });
}
