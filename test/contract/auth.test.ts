import { createHash } from 'node:crypto';
import { startTestHub, type HubRole, type TestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { sendRawRequest, type RawResponse } from './support/http';
import { openAuthenticatedSocket, openRawSocket } from './support/raw-socket';
import { ROLES, startSession } from './support/session';

const CLIENT_ID = 'http://localhost/companion-app';
const VERIFIER = 'v'.repeat(43);
const CHALLENGE = {
  code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
  code_challenge_method: 'S256',
};

function startLoginFlow(hub: TestHub, fields: object = {}): Promise<RawResponse> {
  return sendRawRequest(`${hub.url}/auth/login_flow`, {
    json: { client_id: CLIENT_ID, redirect_uri: `${CLIENT_ID}/callback`, handler: ['homeassistant', null], ...fields },
  });
}

async function submitLogin(hub: TestHub, credentials: object, flowFields: object = {}): Promise<RawResponse> {
  const { json: flow } = await startLoginFlow(hub, flowFields);
  return sendRawRequest(`${hub.url}/auth/login_flow/${flow.flow_id}`, {
    json: { client_id: CLIENT_ID, ...credentials },
  });
}

async function requestCode(hub: TestHub, role: HubRole, flowFields: object = {}): Promise<string> {
  return String((await submitLogin(hub, hub.credentials[role], flowFields)).json.result);
}

function exchangeCode(hub: TestHub, fields: Record<string, string>): Promise<RawResponse> {
  const form = { grant_type: 'authorization_code', client_id: CLIENT_ID, ...fields };
  return sendRawRequest(`${hub.url}/auth/token`, { form });
}

function refreshToken(hub: TestHub, tokens: { refreshToken: string; clientId: string }): Promise<RawResponse> {
  const form = { grant_type: 'refresh_token', refresh_token: tokens.refreshToken, client_id: tokens.clientId };
  return sendRawRequest(`${hub.url}/auth/token`, { form });
}

describe('without a token', () => {
  it.each([
    ['/manifest.json', { name: 'Home Assistant' }],
    ['/auth/providers', { providers: [{ name: 'Home Assistant Local', id: null, type: 'homeassistant' }] }],
    ['/.well-known/oauth-authorization-server', { code_challenge_methods_supported: ['S256'] }],
  ])('answers the probe %s without counting a failed login', async (path, expectedBody) => {
    const hub = await startTestHub();

    expect(await sendRawRequest(hub.url + path)).toMatchObject({ status: 200, json: expectedBody });
    expect(await hub.getFailedLoginCount()).toBe(0);
  });

  it('counts a request to the API root as a failed login', async () => {
    const hub = await startTestHub();

    expect(await sendRawRequest(`${hub.url}/api/`)).toMatchObject({ status: 401, text: '401: Unauthorized' });
    await waitUntil(async () => expect(await hub.getFailedLoginCount()).toBe(1));
  });

  it('answers the redirect URI with 404', async () => {
    const hub = await startTestHub();

    expect((await sendRawRequest(`${hub.url}/companion-app/callback?code=1`)).status).toBe(404);
  });

  it('returns the form again after a wrong password, and counts a failed login', async () => {
    const hub = await startTestHub();

    const response = await submitLogin(hub, { ...hub.credentials.member, password: 'wrong' });

    expect(response).toMatchObject({ status: 200, json: { type: 'form', errors: { base: 'invalid_auth' } } });
    await waitUntil(async () => expect(await hub.getFailedLoginCount()).toBe(1));
  });

  it.each(['companion://app', 'http://localhost/app#fragment', 'http://100.64.0.1:8123/app'])(
    'refuses the client id %s',
    async (clientId) => {
      const hub = await startTestHub();

      expect((await startLoginFlow(hub, { client_id: clientId })).status).toBe(400);
    },
  );

  it('refuses a redirect to another origin after the password', async () => {
    const hub = await startTestHub();
    const client_id = `${hub.url}/companion-app`;

    const response = await submitLogin(
      hub,
      { ...hub.credentials.member, client_id },
      { client_id, redirect_uri: 'companion://callback' },
    );

    expect(response.status).toBe(403);
  });

  it('closes a socket whose token is invalid, and counts a failed login', async () => {
    const hub = await startTestHub();
    const socket = await openRawSocket(hub.url);

    socket.send({ type: 'auth', access_token: 'invalid' });

    await waitUntil(() => expect(socket.closeCode).toBe(1000));
    expect(socket.messages[1]).toEqual({ type: 'auth_invalid', message: 'Invalid access token or password' });
    await waitUntil(async () => expect(await hub.getFailedLoginCount()).toBe(1));
  });
});

describe.each(ROLES)('as %s', (role) => {
  it('exchanges a code and its verifier for tokens', async () => {
    const hub = await startTestHub();
    const code = await requestCode(hub, role, CHALLENGE);

    expect((await exchangeCode(hub, { code, code_verifier: VERIFIER })).json).toMatchObject({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      expires_in: 1800,
      token_type: 'Bearer',
    });
  });

  it('consumes a code that is sent with a wrong verifier', async () => {
    const hub = await startTestHub();
    const code = await requestCode(hub, role, CHALLENGE);

    const firstResponse = await exchangeCode(hub, { code, code_verifier: 'w'.repeat(43) });
    const secondResponse = await exchangeCode(hub, { code, code_verifier: VERIFIER });

    expect(firstResponse).toMatchObject({ status: 400, json: { error: 'invalid_grant' } });
    expect(secondResponse).toMatchObject({ status: 400, json: { error: 'invalid_request' } });
  });

  it('refuses a verifier when no challenge was sent', async () => {
    const hub = await startTestHub();
    const code = await requestCode(hub, role);

    expect((await exchangeCode(hub, { code, code_verifier: VERIFIER })).json.error).toBe('invalid_request');
  });

  it('accepts an access token at the API root', async () => {
    const hub = await startTestHub();
    const { accessToken } = await hub.requestTokens(role);

    expect((await sendRawRequest(`${hub.url}/api/`, { accessToken })).json).toEqual({ message: 'API running.' });
  });

  it('repeats the refresh token in a refresh', async () => {
    const hub = await startTestHub();
    const tokens = await hub.requestTokens(role);

    expect((await refreshToken(hub, tokens)).json).toMatchObject({ refresh_token: tokens.refreshToken });
  });

  it('refuses a refresh with another client id', async () => {
    const hub = await startTestHub();
    const tokens = await hub.requestTokens(role);

    const response = await refreshToken(hub, { ...tokens, clientId: CLIENT_ID });

    expect(response).toMatchObject({ status: 400, json: { error: 'invalid_request' } });
  });

  it('refuses a revoked refresh token, and counts a failed login', async () => {
    const hub = await startTestHub();
    const tokens = await hub.requestTokens(role);

    await hub.revokeToken(tokens.refreshToken);

    expect(await refreshToken(hub, tokens)).toMatchObject({ status: 400, json: { error: 'invalid_grant' } });
    await waitUntil(async () => expect(await hub.getFailedLoginCount()).toBe(1));
  });

  it("closes a revoked token's socket normally", async () => {
    const hub = await startTestHub();
    const tokens = await hub.requestTokens(role);
    const socket = await openAuthenticatedSocket(hub.url, tokens.accessToken);

    await hub.revokeToken(tokens.refreshToken);

    await waitUntil(() => expect(socket.closeCode).toBe(1000));
  });

  it('reports whether the user is an admin', async () => {
    const { client } = await startSession(role);

    expect(await client.sendCommand({ type: 'auth/current_user' })).toMatchObject({ is_admin: role === 'admin' });
  });

  it('accepts a signature for the signed path only', async () => {
    const { hub, client } = await startSession(role);

    const { path } = await client.sendCommand<{ path: string }>({ type: 'auth/sign_path', path: '/api/config' });

    expect((await sendRawRequest(hub.url + path)).status).toBe(200);
    expect((await sendRawRequest(hub.url + path.replace('/config', '/states'))).status).toBe(401);
  });
});
