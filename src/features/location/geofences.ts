import { HOME_ZONE_ID } from '../../hub/location';
import type { Coordinates, Geofence } from '../../platform/location';
import { getDistanceM, getGeofenceRadiusM } from './geometry';
import type { LocationSetting } from './location-setting';

/** Android's limit per app. */
export const MAX_GEOFENCE_COUNT = 100;

/**
 * The geofences nearest to `position` among the zones of all `settings`, ordered by id. Without a position, each
 * hub's zones are ranked by their distance from its home zone.
 */
export function selectGeofences(settings: readonly LocationSetting[], position: Coordinates | null): Geofence[] {
  const candidates = settings.flatMap(({ serverId, zones }) => {
    const origin = position ?? zones?.find(({ id }) => id === HOME_ZONE_ID);
    return (zones ?? []).map((zone) => {
      const { latitude, longitude } = zone;
      const radiusM = getGeofenceRadiusM(zone);
      const distanceM = origin ? getDistanceM(origin, zone) - radiusM : 0;
      return { distanceM, geofence: { id: `${serverId}/${zone.id}`, latitude, longitude, radiusM } };
    });
  });
  return candidates
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_GEOFENCE_COUNT)
    .map(({ geofence }) => geofence)
    .sort((first, second) => first.id.localeCompare(second.id));
}

export function parseGeofenceId(geofenceId: string): { serverId: string; zoneId: string } {
  const [serverId = '', zoneId = ''] = geofenceId.split('/');
  return { serverId, zoneId };
}
