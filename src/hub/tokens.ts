import * as z from 'zod/mini';
import { AppError } from '../common/app-error';
import { isObject, parseJson, parseResponse } from '../common/parse';
import { createStatusError, type HubAddress, type HubPlatform, sendHttpRequest } from './http';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** When `accessToken` expires, in milliseconds since the Unix epoch. */
  tokenExpiry: number;
}

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const tokenPairSchema = z.extend(accessTokenSchema, { refresh_token: z.string() });

async function requestGrant(
  platform: HubPlatform,
  address: HubAddress,
  form: Record<string, string>,
  signal?: AbortSignal,
): Promise<unknown> {
  const response = await sendHttpRequest(platform, address, { method: 'POST', path: '/auth/token', form, signal });
  const body = parseJson(response.text);
  if (response.status === 200) return body;

  const error = isObject(body) ? body.error : undefined;
  const message = `POST /auth/token with grant_type=${form.grant_type} returned ${response.status} ${String(error)}.`;
  if (response.status === 400 && (error === 'invalid_grant' || error === 'invalid_request')) {
    throw new AppError(form.grant_type === 'refresh_token' ? 'authFailed' : 'signInFailed', message);
  }
  if (response.status === 403 && error === 'access_denied') throw new AppError('localOnlyUser', message);
  throw createStatusError('POST /auth/token', response);
}

/** Counts from the request, because a suspended process can read the response much later. */
function getExpiry(requestTimeMs: number, expiresInSeconds: number): number {
  return requestTimeMs + expiresInSeconds * 1000;
}

export async function exchangeCode(
  platform: HubPlatform,
  address: HubAddress,
  { code, clientId, codeVerifier }: { code: string; clientId: string; codeVerifier: string | null },
): Promise<Tokens> {
  const form = { grant_type: 'authorization_code', code, client_id: clientId };
  const requestTimeMs = platform.scheduler.getTimeMs();
  const body = await requestGrant(platform, address, codeVerifier ? { ...form, code_verifier: codeVerifier } : form);
  const grant = parseResponse(tokenPairSchema, body, 'POST /auth/token');
  return {
    accessToken: grant.access_token,
    refreshToken: grant.refresh_token,
    tokenExpiry: getExpiry(requestTimeMs, grant.expires_in),
  };
}

/** The hub does not rotate refresh tokens, so the result repeats `refreshToken`. */
export async function refreshTokens(
  platform: HubPlatform,
  address: HubAddress,
  { refreshToken, clientId, signal }: { refreshToken: string; clientId: string; signal?: AbortSignal },
): Promise<Tokens> {
  const form = { grant_type: 'refresh_token', refresh_token: refreshToken, client_id: clientId };
  const requestTimeMs = platform.scheduler.getTimeMs();
  const body = await requestGrant(platform, address, form, signal);
  const grant = parseResponse(accessTokenSchema, body, 'POST /auth/token');
  return { accessToken: grant.access_token, refreshToken, tokenExpiry: getExpiry(requestTimeMs, grant.expires_in) };
}

export async function revokeToken(
  platform: HubPlatform,
  address: HubAddress,
  refreshToken: string,
  signal?: AbortSignal,
): Promise<void> {
  const form = { token: refreshToken };
  const response = await sendHttpRequest(platform, address, { method: 'POST', path: '/auth/revoke', form, signal });
  if (response.status !== 200) throw createStatusError('POST /auth/revoke', response);
}
