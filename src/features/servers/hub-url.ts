import ipaddr from 'ipaddr.js';

const DEFAULT_HUB_PORT = 8123;
const MAX_PORT = 65_535;
const SCHEME_PORTS = { http: 80, https: 443 } as const;
const LOCAL_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
const LOCAL_SUFFIXES = ['.local', '.lan', '.home', '.home.arpa', '.internal', '.localdomain', '.localhost'];
/** Zero-width and direction marks, which come along when an address is copied from a chat or a document. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

type Scheme = keyof typeof SCHEME_PORTS;
export type UrlKind = 'internal' | 'external';

interface InvalidUrl {
  isValid: false;
  message: string;
}

export interface HubUrl {
  isValid: true;
  urlKind: UrlKind;
  /** The origins that the text can mean, the most likely first. */
  origins: [string, ...string[]];
}

function createInvalidUrl(message: string): InvalidUrl {
  return { isValid: false, message };
}

/** Whether `host` is a private, link-local or VPN address, or a name that only a home network resolves. */
export function isLocalHost(host: string): boolean {
  const bareHost = host.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(bareHost)) return LOCAL_RANGES.includes(ipaddr.process(bareHost).range());
  return !host.includes('.') || LOCAL_SUFFIXES.some((suffix) => host.endsWith(suffix));
}

/** The URL parser has the last word, as on malformed punycode. */
function normalizeHost(host: string): string | InvalidUrl {
  try {
    return new URL(`http://${host}`).hostname;
  } catch {
    return createInvalidUrl(`“${host}” isn't a valid host name.`);
  }
}

function parseHost(text: string): string | InvalidUrl {
  if (text.startsWith('[')) {
    const address = text.slice(1, -1);
    const isValid = text.endsWith(']') && !address.includes('%') && ipaddr.IPv6.isValid(address);
    return isValid ? normalizeHost(text) : createInvalidUrl("This isn't a valid IPv6 address.");
  }
  const labels = text.replace(/\.$/, '').split('.');
  if (text === '') return createInvalidUrl("The address is missing the hub's name or IP address.");
  if (labels.includes('')) return createInvalidUrl('The address has an extra dot.');
  const invalidCharacter = /[^a-z0-9._-]/u.exec(text)?.[0];
  if (invalidCharacter) return createInvalidUrl(`An address can't contain “${invalidCharacter}”.`);
  if (!/^(\d+|0x[\da-f]*)$/.test(labels.at(-1) ?? '')) return normalizeHost(labels.join('.'));

  const isIpv4 = labels.length === 4 && labels.every((label) => /^\d{1,3}$/.test(label) && Number(label) <= 255);
  // A URL parser would read a leading zero as octal.
  return isIpv4
    ? labels.map(Number).join('.')
    : createInvalidUrl('An IP address has four numbers from 0 to 255, such as 192.168.1.10.');
}

function parseAuthority(authority: string): { host: string; port: number | null } | InvalidUrl {
  if (authority.includes('@')) return createInvalidUrl('Leave out the user name and password. You sign in next.');
  const text = ipaddr.IPv6.isValid(authority) ? `[${authority}]` : authority;
  const [, hostText = '', portText] = /^(\[[^\]]*\]|[^:]*)(?::(.*))?$/.exec(text) ?? [];
  if (portText?.includes(':')) return createInvalidUrl('The address has more than one colon before the port.');
  const host = parseHost(hostText);
  if (typeof host !== 'string') return host;
  if (!portText) return { host, port: null };
  const port = /^\d+$/.test(portText) ? Number(portText) : 0;
  return port >= 1 && port <= MAX_PORT
    ? { host, port }
    : createInvalidUrl('The port must be a number from 1 to 65535.');
}

export function formatOrigin(scheme: Scheme, host: string, port: number): string {
  return port === SCHEME_PORTS[scheme] ? `${scheme}://${host}` : `${scheme}://${host}:${port}`;
}

/** A hub listens on port 8123, on port 80 under Supervisor, or on port 443 behind a proxy. */
function listOrigins(scheme: Scheme | null, host: string, port: number | null): HubUrl['origins'] {
  if (scheme && port) return [formatOrigin(scheme, host, port)];
  if (scheme) return [`${scheme}://${host}`, formatOrigin(scheme, host, DEFAULT_HUB_PORT)];
  if (port === SCHEME_PORTS.https) return [`https://${host}`];
  if (port) return [formatOrigin('http', host, port), formatOrigin('https', host, port)];
  return [formatOrigin('http', host, DEFAULT_HUB_PORT), `http://${host}`, `https://${host}`];
}

/** Reads an address as people type or paste it. Without `chosenKind`, the host decides the kind. */
export function parseHubUrl(input: string, chosenKind?: UrlKind): HubUrl | InvalidUrl {
  const text = input.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
  if (text === '') return createInvalidUrl("Enter your hub's address.");

  const schemeMatch = /^(?:(https?)(?::\/*|\/\/+)|([a-z][a-z0-9+-]*):\/\/)/.exec(text);
  if (schemeMatch?.[2]) return createInvalidUrl('The address must start with http:// or https://.');
  const typedScheme = schemeMatch && (schemeMatch[1] === 'https' ? 'https' : 'http');
  const [authority = ''] = text.slice(schemeMatch?.[0].length).split(/[/\\?#]/);
  if (/\s/.test(authority)) return createInvalidUrl("An address can't contain spaces.");
  if (/^https?:?$/.test(authority)) return createInvalidUrl('The address has http:// or https:// twice.');

  const location = parseAuthority(authority);
  if ('message' in location) return location;
  const urlKind = chosenKind ?? (isLocalHost(location.host) ? 'internal' : 'external');
  if (urlKind === 'external' && typedScheme === 'http') {
    return createInvalidUrl('An address outside your home must start with https://.');
  }
  const scheme = urlKind === 'external' ? 'https' : typedScheme;
  return { isValid: true, urlKind, origins: listOrigins(scheme, location.host, location.port) };
}
