import { revokeToken } from '../../hub/tokens';
import type { Core } from '../../runtime/core';
import { createRegistration, fetchRegistrationConfig } from './registration';
import { fetchAccount, type SignIn } from './sign-in';

/**
 * Gives a saved server new tokens and keeps its records. The same user keeps a webhook that still works. A host
 * that is not `isVerified` receives no saved credential, and so gets a new registration.
 */
export async function signInAgain(
  core: Core,
  serverId: string,
  signIn: SignIn,
  { isVerified }: { isVerified: boolean },
): Promise<void> {
  const { platform, credentials, serverRecords, log } = core;
  const { address, clientId, tokens } = signIn;
  const connection = core.connections.get(serverId);
  const server = connection.access.getServer();
  const { user, hubVersion } = await fetchAccount(core, signIn);
  const isSameUser = user.userId === server.userId;

  const previous = isVerified ? await credentials.get(serverId).catch(() => null) : null;
  const keepsWebhook = previous && isSameUser && (await fetchRegistrationConfig(core, address, previous.webhook));
  const { webhook, fields } = keepsWebhook
    ? { webhook: previous.webhook, fields: {} }
    : await createRegistration(core, address, tokens.accessToken, server);

  await credentials.set(serverId, { tokens, webhook, headers: address.headers });
  if (!isSameUser) connection.clearCache();
  serverRecords.update(serverId, { ...user, ...fields, clientId, hubVersion, authState: 'signedIn' });
  connection.reconnect();
  if (previous?.tokens) {
    log.catchErrors('Revoking the previous token', revokeToken(platform, address, previous.tokens.refreshToken));
  }
}
