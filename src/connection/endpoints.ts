import { isHttps } from '../hub/http';
import type { NetworkState } from '../platform/core';
import type { Server } from './server';

export type EndpointKind = 'local' | 'remote' | 'cloud';

export interface Endpoint {
  kind: EndpointKind;
  url: string;
}

type EndpointSettings = Pick<Server, 'internalUrl' | 'externalUrl' | 'cloudUrl' | 'isCloudEnabled' | 'homeSsids'>;

/** True only when the network is known not to be the home network. */
function isAwayFromHome({ homeSsids }: EndpointSettings, { type, ssid }: NetworkState): boolean {
  if (type === 'cellular') return true;
  return type === 'wifi' && ssid !== null && homeSsids.length > 0 && !homeSsids.includes(ssid);
}

/** The endpoints to try on `network`, in order. */
export function selectEndpoints(server: EndpointSettings, network: NetworkState): Endpoint[] {
  if (network.type === 'none') return [];
  const { internalUrl, externalUrl, cloudUrl, isCloudEnabled } = server;
  const endpoints: Endpoint[] = [];
  if (externalUrl && isHttps(externalUrl)) endpoints.push({ kind: 'remote', url: externalUrl });
  if (cloudUrl && isHttps(cloudUrl) && isCloudEnabled) endpoints.push({ kind: 'cloud', url: cloudUrl });
  if (!internalUrl) return endpoints;

  const localEndpoint: Endpoint = { kind: 'local', url: internalUrl };
  if (!isAwayFromHome(server, network)) return [localEndpoint, ...endpoints];
  return isHttps(internalUrl) ? [...endpoints, localEndpoint] : endpoints;
}
