import ipaddr from 'ipaddr.js';
import type { DiscoveredService } from '../../platform/core';
import { isHttps } from '../../hub/http';
import { formatOrigin, type HubUrl, isLocalHost, parseHubUrl } from './hub-url';

export interface DiscoveredHub {
  key: string;
  name: string;
  origins: HubUrl['origins'];
}

/** An advertisement is unauthenticated, so it may not send a sign-in over http to a host outside the home. */
function getAdvertisedOrigins({ txt }: DiscoveredService): string[] {
  const url = parseHubUrl(txt.internal_url ?? '', 'internal');
  if (!url.isValid) return [];
  const [origin] = url.origins;
  return isHttps(origin) || isLocalHost(new URL(origin).hostname) ? [origin] : [];
}

function getResolvedOrigins({ addresses, port }: DiscoveredService): string[] {
  const ipv4Hosts = addresses.filter((address) => ipaddr.IPv4.isValidFourPartDecimal(address));
  // A link-local IPv6 address needs a zone, which a URL cannot carry.
  const ipv6Hosts = addresses
    .filter((address) => ipaddr.IPv6.isValid(address) && ipaddr.IPv6.parse(address).range() === 'uniqueLocal')
    .map((address) => `[${address}]`);
  return [...ipv4Hosts, ...ipv6Hosts].filter(isLocalHost).map((host) => formatOrigin('http', host, port));
}

/** Adds `service` to `hubs`. A hub that advertises on several interfaces stays one item. */
export function mergeService(hubs: readonly DiscoveredHub[], service: DiscoveredService): readonly DiscoveredHub[] {
  const key = service.txt.uuid || service.name;
  const knownHub = hubs.find((hub) => hub.key === key);
  const origins = [...(knownHub?.origins ?? []), ...getAdvertisedOrigins(service), ...getResolvedOrigins(service)];
  const [firstOrigin, ...otherOrigins] = new Set(origins);
  if (!firstOrigin) return hubs;
  const name = service.txt.location_name || service.name;
  const hub: DiscoveredHub = { key, name, origins: [firstOrigin, ...otherOrigins] };
  return knownHub ? hubs.map((other) => (other === knownHub ? hub : other)) : [...hubs, hub];
}
