import * as z from 'zod/mini';
import type { Hub } from '../core/hub';
import { createJsonResponse, requireToken } from '../transport/router';
import { hasPkce, registerLoginFlow } from './login-flow';
import { SIGN_IN_PAGE } from './sign-in-page';
import { registerTokens } from './tokens';

const DEFAULT_SIGNATURE_LIFETIME_SECONDS = 30;

export function registerAuth(hub: Hub): void {
  registerLoginFlow(hub);
  registerTokens(hub);
  hub.lifecycle.on('stop', () => hub.auth.clearVolatileState());

  hub.router.add('GET', '/auth/providers', 'public', () =>
    hub.faults.isOnboardingRequired
      ? createJsonResponse({ message: 'Onboarding not finished', code: 'onboarding_required' }, 400)
      : createJsonResponse({
          providers: [{ name: 'Home Assistant Local', id: null, type: 'homeassistant' }],
          preselect_remember_me: true,
        }),
  );

  hub.router.add('GET', '/.well-known/oauth-authorization-server', 'public', () =>
    createJsonResponse({
      authorization_endpoint: '/auth/authorize',
      token_endpoint: '/auth/token',
      revocation_endpoint: '/auth/revoke',
      response_types_supported: ['code'],
      code_challenge_methods_supported: hasPkce(hub) ? ['S256'] : undefined,
    }),
  );

  hub.router.add('GET', '/auth/authorize', 'public', () => ({
    status: 200,
    headers: { 'Content-Type': 'text/html', 'X-Frame-Options': 'SAMEORIGIN' },
    body: SIGN_IN_PAGE,
  }));

  hub.commands.add('auth/current_user', {}, (_message, { user }) => ({
    id: user.id,
    name: user.name,
    is_owner: user.isAdmin,
    is_admin: user.isAdmin,
    credentials: [{ auth_provider_type: 'homeassistant', auth_provider_id: null }],
    mfa_modules: [{ id: 'totp', name: 'Authenticator app', enabled: false }],
  }));

  hub.commands.add(
    'auth/sign_path',
    { path: z.string(), expires: z.optional(z.int()) },
    ({ path, expires = DEFAULT_SIGNATURE_LIFETIME_SECONDS }, { connection }) => ({
      path: hub.auth.signPath(path, requireToken(connection), expires),
    }),
  );
}
