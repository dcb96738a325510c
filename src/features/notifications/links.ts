import type { Server } from '../../connection/server';

/** A location that a payload names. A path belongs to the hub. */
export type WebTarget = { kind: 'hubPath'; path: string } | { kind: 'externalUrl'; url: string };

export type Link = WebTarget | { kind: 'entity'; entityId: string } | { kind: 'inbox' } | { kind: 'unsupported' };

type ServerUrls = Pick<Server, 'internalUrl' | 'externalUrl' | 'cloudUrl'>;

/** Resolves paths. The `.invalid` domain is reserved and never requested. */
const PLACEHOLDER_ORIGIN = 'https://hub.invalid';

function parseUrl(text: string): URL | null {
  try {
    const url = text.startsWith('/') ? new URL(text, PLACEHOLDER_ORIGIN) : new URL(text);
    // A GET request to a webhook can start an automation.
    return /\/api\/+webhook\//i.test(decodeURIComponent(url.pathname)) ? null : url;
  } catch {
    return null;
  }
}

/** Returns null for another scheme than http(s), and for a webhook on any host. */
export function parseWebTarget(text: string, { internalUrl, externalUrl, cloudUrl }: ServerUrls): WebTarget | null {
  const url = parseUrl(text);
  if (!url || (url.protocol !== 'http:' && url.protocol !== 'https:')) return null;
  const isHub = [PLACEHOLDER_ORIGIN, internalUrl, externalUrl, cloudUrl].includes(url.origin);
  if (!isHub) return { kind: 'externalUrl', url: url.href };
  return { kind: 'hubPath', path: url.pathname.replace(/^\/+/, '/') + url.search + url.hash };
}

/** Reads a `clickAction` or the `uri` of an action. Every result only navigates. */
export function parseLink(text: string, server: ServerUrls): Link {
  if (text === 'settings://notification_history') return { kind: 'inbox' };
  const entityId = /^entityId:([a-z0-9_]+\.[a-z0-9_]+)$/.exec(text)?.[1];
  if (entityId) return { kind: 'entity', entityId };
  return parseWebTarget(text.replace(/^homeassistant:\/\/navigate\//, '/'), server) ?? { kind: 'unsupported' };
}
