import { base64urlnopad } from '@scure/base';
import ipaddr from 'ipaddr.js';
import { AppError } from '../common/app-error';
import { isObject, parseJson } from '../common/parse';
import { type HubAddress, type HubPlatform, sendHttpRequest } from './http';

const CLIENT_PATH = '/companion-app';
/** The address ranges that the hub accepts as the host of a `client_id` from any origin. */
const CLIENT_ID_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal'];

/** One attempt to sign in. */
export interface Authorization {
  authorizeUrl: string;
  redirectUri: string;
  clientId: string;
  state: string;
  /** Null when the hub does not offer PKCE. */
  codeVerifier: string | null;
}

/** A `client_id` on any other IP address is valid only through that origin, so its token would not refresh elsewhere. */
export function getClientId(hubUrl: string): string {
  const host = new URL(hubUrl).hostname.replace(/^\[|\]$/g, '');
  const isRestricted = ipaddr.isValid(host) && !CLIENT_ID_RANGES.includes(ipaddr.process(host).range());
  return (isRestricted ? 'http://localhost' : hubUrl) + CLIENT_PATH;
}

async function supportsPkce(platform: HubPlatform, address: HubAddress): Promise<boolean> {
  const { text } = await sendHttpRequest(platform, address, { path: '/.well-known/oauth-authorization-server' });
  const metadata = parseJson(text);
  const methods = isObject(metadata) ? metadata.code_challenge_methods_supported : undefined;
  return Array.isArray(methods) && methods.includes('S256');
}

export async function createAuthorization(platform: HubPlatform, address: HubAddress): Promise<Authorization> {
  const createSecret = (): string => base64urlnopad.encode(platform.crypto.getRandomBytes(32));
  const clientId = getClientId(address.url);
  const redirectUri = `${clientId}/callback`;
  const state = createSecret();
  const query = new URLSearchParams({ response_type: 'code', client_id: clientId, redirect_uri: redirectUri, state });
  const codeVerifier = (await supportsPkce(platform, address)) ? createSecret() : null;
  if (codeVerifier) {
    const digest = await platform.crypto.digestSha256(new TextEncoder().encode(codeVerifier));
    query.set('code_challenge', base64urlnopad.encode(digest));
    query.set('code_challenge_method', 'S256');
  }
  return { authorizeUrl: `${address.url}/auth/authorize?${query}`, redirectUri, clientId, state, codeVerifier };
}

/** Throws `signInFailed` unless `redirectUrl` answers this `authorization`. */
export function readAuthorizationCode(authorization: Authorization, redirectUrl: string): string {
  const { origin, pathname, searchParams } = new URL(redirectUrl);
  if (origin + pathname !== authorization.redirectUri || searchParams.get('state') !== authorization.state) {
    throw new AppError('signInFailed', 'The redirect does not match redirect_uri and state.');
  }
  const code = searchParams.get('code');
  if (!code) throw new AppError('signInFailed', 'The redirect has no code parameter.');
  return code;
}
