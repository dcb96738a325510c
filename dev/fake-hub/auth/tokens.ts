import { createHash } from 'node:crypto';
import { URLSearchParams, type URL } from 'node:url';
import type { Hub } from '../core/hub';
import { createJsonResponse, type HttpResponse } from '../transport/router';
import { ACCESS_TOKEN_LIFETIME_SECONDS, type RefreshToken } from './auth-store';
import { isValidClientId } from './client-id';

function createErrorResponse(error: string, description?: string, status = 400): HttpResponse {
  return createJsonResponse({ error, error_description: description }, status);
}

function createLocalOnlyResponse(): HttpResponse {
  return createErrorResponse('access_denied', 'User cannot authenticate remotely', 403);
}

function createTokenResponse(hub: Hub, token: RefreshToken, includesRefreshToken: boolean): HttpResponse {
  return createJsonResponse({
    access_token: hub.auth.createAccessToken(token),
    token_type: 'Bearer',
    refresh_token: includesRefreshToken ? token.value : undefined,
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

function isValidVerifier(verifier: string, challenge: string | undefined): boolean {
  return /^[\w.~-]{43,128}$/.test(verifier) && createHash('sha256').update(verifier).digest('base64url') === challenge;
}

function exchangeCode(hub: Hub, form: URLSearchParams, url: URL): HttpResponse {
  const clientId = form.get('client_id') ?? '';
  if (!isValidClientId(clientId, url)) return createErrorResponse('invalid_request', 'Invalid client id');
  const authorization = hub.auth.consumeCode(form.get('code') ?? '', clientId);
  if (!authorization) return createErrorResponse('invalid_request', 'Invalid code');

  const verifier = form.get('code_verifier');
  if ((verifier === null) !== (authorization.codeChallenge === undefined)) {
    return createErrorResponse('invalid_request', 'code_verifier must be sent if and only if code_challenge was');
  }
  if (verifier !== null && !isValidVerifier(verifier, authorization.codeChallenge)) {
    return createErrorResponse('invalid_grant', 'Invalid code verifier');
  }
  if (hub.faults.isLocalOnlyUserRefused) return createLocalOnlyResponse();
  return createTokenResponse(hub, hub.auth.createRefreshToken(authorization.user, clientId), true);
}

function refreshAccessToken(hub: Hub, form: URLSearchParams, url: URL): HttpResponse {
  const clientId = form.get('client_id');
  const tokenValue = form.get('refresh_token');
  if (clientId !== null && !isValidClientId(clientId, url)) {
    return createErrorResponse('invalid_request', 'Invalid client id');
  }
  if (tokenValue === null) return createErrorResponse('invalid_request');
  const token = hub.auth.getRefreshToken(tokenValue);
  if (!token) return createErrorResponse('invalid_grant');
  if (token.clientId !== clientId) return createErrorResponse('invalid_request');
  if (hub.faults.isLocalOnlyUserRefused) return createLocalOnlyResponse();
  return createTokenResponse(hub, token, hub.isVersionAtLeast(2027, 1));
}

function grantTokens(hub: Hub, form: URLSearchParams, url: URL): HttpResponse {
  switch (form.get('grant_type')) {
    case 'authorization_code':
      return exchangeCode(hub, form, url);
    case 'refresh_token':
      return refreshAccessToken(hub, form, url);
    default:
      return createErrorResponse('unsupported_grant_type');
  }
}

/** Invalidates `token` with its access tokens, and closes its sockets. */
export function revokeToken(hub: Hub, token: RefreshToken): void {
  hub.auth.removeRefreshToken(token);
  for (const connection of hub.connections) if (connection.token === token) connection.close();
}

export function registerTokens(hub: Hub): void {
  hub.router.add('POST', '/auth/token', 'public', ({ body, url }) => {
    const response = grantTokens(hub, new URLSearchParams(body), url);
    if (response.status >= 400) hub.recordings.failedLoginCount += 1;
    return response;
  });

  hub.router.add('POST', '/auth/revoke', 'public', ({ body }) => {
    const token = hub.auth.getRefreshToken(new URLSearchParams(body).get('token') ?? '');
    if (token) revokeToken(hub, token);
    return { status: 200 };
  });
}
