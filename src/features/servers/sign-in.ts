import { runWithTimeout } from '../../common/timeout';
import type { Server } from '../../connection/server';
import { type Authorization, readAuthorizationCode } from '../../hub/authorization';
import { fetchConfig, fetchCurrentUser, type HubConfig, type HubUser } from '../../hub/config';
import { openHubSocket } from '../../hub/handshake';
import { fetchConfigEntryIds } from '../../hub/registration-config';
import { sendRestRequest } from '../../hub/rest';
import type { HubSocket } from '../../hub/socket';
import { exchangeCode, revokeToken, type Tokens } from '../../hub/tokens';
import type { Core } from '../../runtime/core';
import type { HubTarget } from './find-hub';

const SOCKET_TIMEOUT_MS = 10_000;

/** A completed sign-in whose tokens are not saved yet. */
export interface SignIn extends HubTarget {
  clientId: string;
  tokens: Tokens;
}

export interface Account {
  config: HubConfig;
  user: HubUser;
  hubVersion: string;
}

/** Exchanges the code in `redirectUrl` for tokens, and checks them against the hub's API root. */
export async function completeSignIn(
  { platform }: Core,
  { address, urlKind }: HubTarget,
  authorization: Authorization,
  redirectUrl: string,
): Promise<SignIn> {
  const { clientId, codeVerifier } = authorization;
  const code = readAuthorizationCode(authorization, redirectUrl);
  const tokens = await exchangeCode(platform, address, { code, clientId, codeVerifier });
  await sendRestRequest(platform, address, { path: '/api/', accessToken: tokens.accessToken });
  return { address, urlKind, clientId, tokens };
}

/** Revokes the tokens of a sign-in that will not be saved. */
export function discardSignIn({ platform, log }: Core, { address, tokens }: SignIn): void {
  log.catchErrors('Revoking an unused token', revokeToken(platform, address, tokens.refreshToken));
}

function runWithSocket<T>(
  { platform }: Core,
  { address, tokens }: SignIn,
  operation: (socket: HubSocket) => Promise<T>,
): Promise<T> {
  return runWithTimeout({ scheduler: platform.scheduler, timeoutMs: SOCKET_TIMEOUT_MS }, async (signal) => {
    const socket = await openHubSocket(platform, address, { accessToken: tokens.accessToken, signal });
    try {
      return await operation(socket);
    } finally {
      socket.close();
    }
  });
}

export function fetchAccount(core: Core, signIn: SignIn): Promise<Account> {
  return runWithSocket(core, signIn, async (socket) => {
    const [config, user] = await Promise.all([fetchConfig(socket), fetchCurrentUser(socket)]);
    return { config, user, hubVersion: socket.hubVersion };
  });
}

export function findServerByUrl(servers: readonly Server[], origins: readonly string[]): Server | undefined {
  return servers.find(({ internalUrl, externalUrl, cloudUrl }) =>
    [internalUrl, externalUrl, cloudUrl].some((url) => url !== null && origins.includes(url)),
  );
}

/** Recognises a saved hub under another URL: its device registry lists this phone's registration. */
export async function findDuplicateServer(core: Core, signIn: SignIn): Promise<Server | undefined> {
  const servers = core.serverRecords.get();
  if (servers.length === 0) return undefined;
  const configEntryIds = await runWithSocket(core, signIn, fetchConfigEntryIds);
  return servers.find(({ hassDeviceId }) => hassDeviceId !== null && configEntryIds.has(hassDeviceId));
}
