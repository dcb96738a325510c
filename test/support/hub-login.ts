import { requestJson } from './hub-http';

export type HubRole = 'admin' | 'member';

export interface HubCredentials {
  username: string;
  password: string;
}

export interface HubTokens {
  accessToken: string;
  refreshToken: string;
  /** A refresh must repeat the `client_id` of the login. */
  clientId: string;
}

interface TokenResponse {
  access_token: string;
  refresh_token: string;
}

export function getClientId(hubUrl: string): string {
  return `${hubUrl}/companion-app`;
}

export async function exchangeAuthorizationCode(hubUrl: string, code: string): Promise<HubTokens> {
  const clientId = getClientId(hubUrl);
  const body = new URLSearchParams({ grant_type: 'authorization_code', code, client_id: clientId });
  const response = await requestJson<TokenResponse>(`${hubUrl}/auth/token`, { body });
  return { accessToken: response.access_token, refreshToken: response.refresh_token, clientId };
}

/** Signs in through the hub's login flow, as its sign-in page does. */
export async function requestTokens(hubUrl: string, credentials: HubCredentials): Promise<HubTokens> {
  const clientId = getClientId(hubUrl);
  const flow = await requestJson<{ flow_id: string }>(`${hubUrl}/auth/login_flow`, {
    body: { client_id: clientId, redirect_uri: `${clientId}/callback`, handler: ['homeassistant', null] },
  });
  const step = await requestJson<{ result?: string }>(`${hubUrl}/auth/login_flow/${flow.flow_id}`, {
    body: { client_id: clientId, username: credentials.username, password: credentials.password },
  });
  if (step.result === undefined) throw new Error(`Login as "${credentials.username}" failed: ${JSON.stringify(step)}`);
  return exchangeAuthorizationCode(hubUrl, step.result);
}

export async function refreshAccessToken(hubUrl: string, tokens: HubTokens): Promise<string> {
  const body = new URLSearchParams({
    grant_type: 'refresh_token',
    refresh_token: tokens.refreshToken,
    client_id: tokens.clientId,
  });
  const response = await requestJson<TokenResponse>(`${hubUrl}/auth/token`, { body });
  return response.access_token;
}

export async function revokeToken(hubUrl: string, refreshToken: string): Promise<void> {
  await requestJson(`${hubUrl}/auth/revoke`, { body: new URLSearchParams({ token: refreshToken }) });
}
