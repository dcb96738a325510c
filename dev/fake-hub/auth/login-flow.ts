import * as z from 'zod/mini';
import type { Hub } from '../core/hub';
import { createId, parseJson } from '../core/values';
import { createJsonResponse, type HttpResponse } from '../transport/router';
import { isValidClientId, isValidRedirectUri } from './client-id';
import { FAKE_USERS } from './users';

const HANDLER = ['homeassistant', null];

const startSchema = z.strictObject({
  client_id: z.string(),
  redirect_uri: z.string(),
  handler: z.tuple([z.string(), z.nullable(z.string())]),
  type: z.optional(z.string()),
  code_challenge: z.optional(z.string().check(z.regex(/^[\w-]{43}$/))),
  code_challenge_method: z.optional(z.literal('S256')),
});
const credentialsSchema = z.object({ client_id: z.string(), username: z.string(), password: z.string() });

export function hasPkce(hub: Hub): boolean {
  return hub.isVersionAtLeast(2027, 1);
}

function createFormResponse(flowId: string, errors: Record<string, string>): HttpResponse {
  return createJsonResponse({
    type: 'form',
    flow_id: flowId,
    handler: HANDLER,
    step_id: 'init',
    data_schema: ['username', 'password'].map((name) => ({ type: 'string', name, required: true })),
    errors,
    description_placeholders: null,
    last_step: null,
    preview: null,
  });
}

export function registerLoginFlow(hub: Hub): void {
  const flows = new Map<string, z.output<typeof startSchema>>();
  hub.lifecycle.on('stop', () => flows.clear());

  const rejectLogin = (message: string, status = 400): HttpResponse => {
    hub.recordings.failedLoginCount += 1;
    return createJsonResponse({ message }, status);
  };

  hub.router.add('POST', '/auth/login_flow', 'public', ({ body, url }) => {
    const { data: flow } = startSchema.safeParse(parseJson(body));
    if (!flow || (flow.code_challenge && !hasPkce(hub))) {
      return createJsonResponse({ message: 'Message format incorrect' }, 400);
    }
    if (!isValidClientId(flow.client_id, url)) return rejectLogin('Invalid client id');
    if (flow.handler[0] !== HANDLER[0]) return rejectLogin('Invalid handler specified', 404);
    const flowId = createId();
    flows.set(flowId, flow);
    return createFormResponse(flowId, {});
  });

  hub.router.add('POST', '/auth/login_flow/:flowId', 'public', ({ body, params: { flowId = '' } }) => {
    const flow = flows.get(flowId);
    const { data: credentials } = credentialsSchema.safeParse(parseJson(body));
    if (!flow) return rejectLogin('Invalid flow specified', 404);
    if (!credentials) return rejectLogin('User input malformed');
    if (credentials.client_id !== flow.client_id) return rejectLogin('Invalid client id');

    const username = credentials.username.trim().toLowerCase();
    const user = Object.values(FAKE_USERS).find((candidate) => candidate.username === username);
    if (user?.password !== credentials.password) {
      hub.recordings.failedLoginCount += 1;
      return createFormResponse(flowId, { base: 'invalid_auth' });
    }
    flows.delete(flowId);
    if (!isValidRedirectUri(flow.client_id, flow.redirect_uri)) return rejectLogin('Invalid redirect URI', 403);
    if (hub.faults.isLocalOnlyUserRefused) return rejectLogin('Login blocked: User cannot authenticate remotely', 403);
    const code = hub.auth.createCode({ user, clientId: flow.client_id, codeChallenge: flow.code_challenge });
    return createJsonResponse({ type: 'create_entry', flow_id: flowId, handler: HANDLER, result: code });
  });
}
