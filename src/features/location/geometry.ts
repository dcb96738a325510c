import type { Zone } from '../../hub/location';
import type { Coordinates } from '../../platform/location';

const EARTH_RADIUS_M = 6_371_000;
/** Android does not detect smaller geofences reliably. */
const MIN_GEOFENCE_RADIUS_M = 100;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance. */
export function getDistanceM(first: Coordinates, second: Coordinates): number {
  const haversine =
    Math.sin(toRadians(second.latitude - first.latitude) / 2) ** 2 +
    Math.cos(toRadians(first.latitude)) *
      Math.cos(toRadians(second.latitude)) *
      Math.sin(toRadians(second.longitude - first.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getGeofenceRadiusM(zone: Zone): number {
  return Math.max(zone.radiusM, MIN_GEOFENCE_RADIUS_M);
}

/** The distance from `position` to the edge of the zone's geofence. It is negative inside. */
export function getEdgeDistanceM(position: Coordinates, zone: Zone): number {
  return getDistanceM(position, zone) - getGeofenceRadiusM(zone);
}
