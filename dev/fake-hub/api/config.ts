import type { Hub } from '../core/hub';
import { getDomain, type JsonObject } from '../core/values';
import { createJsonResponse } from '../transport/router';

const CORE_COMPONENTS = ['api', 'auth', 'config', 'frontend', 'homeassistant', 'http', 'webhook', 'websocket_api'];
const INTEGRATIONS = [
  ...['assist_pipeline', 'automation', 'conversation', 'history', 'logbook', 'lovelace', 'mobile_app', 'notify'],
  ...['persistent_notification', 'recorder', 'repairs', 'tag', 'zone'],
];

export function getConfig(hub: Hub): JsonObject {
  const homeZone = hub.states.get('zone.home')?.attributes;
  const domains = hub.states.getAll().map(({ entityId }) => getDomain(entityId));
  return {
    location_name: hub.home.name,
    version: hub.version,
    state: hub.runState,
    components: [...new Set([...CORE_COMPONENTS, ...domains, ...(hub.runState === 'RUNNING' ? INTEGRATIONS : [])])],
    latitude: homeZone?.latitude ?? 52,
    longitude: homeZone?.longitude ?? 5,
    radius: homeZone?.radius ?? 100,
    elevation: 0,
    unit_system: {
      length: 'km',
      accumulated_precipitation: 'mm',
      area: 'm²',
      mass: 'g',
      pressure: 'Pa',
      temperature: '°C',
      volume: 'L',
      wind_speed: 'm/s',
    },
    time_zone: 'UTC',
    country: 'NL',
    currency: 'EUR',
    language: 'en',
    internal_url: null,
    external_url: null,
    config_source: 'storage',
    recovery_mode: false,
    safe_mode: false,
    ...hub.configOverrides,
  };
}

export function registerConfig(hub: Hub): void {
  hub.router.add('GET', '/manifest.json', 'public', () =>
    createJsonResponse({ name: 'Home Assistant', short_name: 'Home Assistant', display: 'standalone' }),
  );
  hub.router.add('GET', '/api/', 'user', () => createJsonResponse({ message: 'API running.' }));
  hub.router.add('GET', '/api/config', 'user', () => createJsonResponse(getConfig(hub)));
  hub.commands.add('get_config', {}, () => getConfig(hub));

  hub.router.add('DELETE', '/api/config/config_entries/entry/:entryId', 'admin', ({ params: { entryId = '' } }) => {
    const removeEntry = hub.configEntryRemovers.get(entryId);
    if (!removeEntry) return createJsonResponse({ message: 'Invalid entry specified' }, 404);
    hub.configEntryRemovers.delete(entryId);
    removeEntry();
    return createJsonResponse({ require_restart: false });
  });
}
