import { exchangeCode } from '../../src/hub/tokens';
import type { Server } from '../../src/connection/server';
import type { Runtime } from '../../src/runtime/create-runtime';

export interface Login {
  username: string;
  password: string;
}

/** Does what the hub's sign-in page does. Returns the redirect URL, or null when the hub refuses `login`. */
export async function runLoginFlow(
  fetchResponse: typeof fetch,
  authorizeUrl: string,
  login: Login,
  headers: Record<string, string> = {},
): Promise<string | null> {
  const { origin, searchParams } = new URL(authorizeUrl);
  searchParams.delete('response_type');
  const { state, ...request } = Object.fromEntries(searchParams);
  const postJson = async (path: string, body: object): Promise<{ flow_id?: string; result?: string }> => {
    const options = { method: 'POST', headers, body: JSON.stringify(body) };
    return (await fetchResponse(origin + path, options)).json();
  };
  const flow = await postJson('/auth/login_flow', { ...request, handler: ['homeassistant', null] });
  const { result } = await postJson(`/auth/login_flow/${flow.flow_id}`, { client_id: request.client_id, ...login });
  return result ? `${request.redirect_uri}?${new URLSearchParams({ code: result, state: state ?? '' })}` : null;
}

/** Adds the hub at `url` as an internal URL, without the onboarding screens. */
export async function addServerWithLogin({ platform, servers }: Runtime, url: string, login: Login): Promise<Server> {
  const clientId = `${url}/companion-app`;
  const query = new URLSearchParams({ client_id: clientId, redirect_uri: `${clientId}/callback` });
  const redirectUrl = await runLoginFlow(platform.transport.fetch, `${url}/auth/authorize?${query}`, login);
  const code = redirectUrl && new URL(redirectUrl).searchParams.get('code');
  if (!code) throw new Error(`${url} refused username=${login.username}.`);

  await platform.permissions.request('localNetwork');
  const address = { url, headers: {} };
  const tokens = await exchangeCode(platform, address, { code, clientId, codeVerifier: null });
  return servers.addServer({ address, urlKind: 'internal', clientId, tokens }, platform.device.info.name);
}
