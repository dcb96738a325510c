import { AppError, hasErrorCode, toAppError } from '../../common/app-error';
import { runWithTimeout } from '../../common/timeout';
import { selectEndpoints } from '../../connection/endpoints';
import { ENDPOINT_TIMEOUT_MS } from '../../connection/hub-access';
import { type HubAddress, isHttps } from '../../hub/http';
import { probeHub } from '../../hub/probe';
import type { Core } from '../../runtime/core';
import type { UrlKind } from './hub-url';

/** A hub that answered the probes. */
export interface HubTarget {
  address: HubAddress;
  urlKind: UrlKind;
}

async function probeOrigins(
  { platform, log }: Core,
  origins: readonly string[],
  headers: HubAddress['headers'],
): Promise<HubAddress> {
  if (platform.network.get().type === 'none') throw new AppError('noNetwork', 'The network type is none.');
  const errors: AppError[] = [];
  for (const url of origins) {
    const address = { url, headers };
    try {
      const timeout = { scheduler: platform.scheduler, timeoutMs: ENDPOINT_TIMEOUT_MS };
      await runWithTimeout(timeout, (signal) => probeHub(platform, address, signal));
      return address;
    } catch (error) {
      log.addError(`Probing ${url}`, error);
      if (hasErrorCode(error, 'hubTooOld', 'onboardingRequired')) throw error;
      errors.push(toAppError(error));
    }
  }
  throw errors.find((error) => !hasErrorCode(error, 'unreachable', 'timeout')) ?? errors[0];
}

export interface HubSearch {
  origins: readonly string[];
  urlKind: UrlKind;
  headers: HubAddress['headers'];
}

/** Returns the first of `origins` at which a hub answers. */
export async function findHub(core: Core, { origins, urlKind, headers }: HubSearch): Promise<HubTarget> {
  if (urlKind === 'internal' && !(await core.platform.permissions.request('localNetwork'))) {
    throw new AppError('localNetworkDenied', 'The localNetwork permission is not granted.');
  }
  return { address: await probeOrigins(core, origins, headers), urlKind };
}

export interface SavedHubTarget extends HubTarget {
  /** False for an http host that failed the identity challenge. It must receive no saved credential. */
  isVerified: boolean;
}

/** Finds the address at which the user of a saved server can sign in again. */
export async function findSavedHub(core: Core, serverId: string): Promise<SavedHubTarget> {
  const { platform, connections } = core;
  const { access } = connections.get(serverId);
  const server = access.getServer();
  const getUrlKind = ({ url }: HubAddress): UrlKind => (url === server.internalUrl ? 'internal' : 'external');
  if (server.internalUrl) await platform.permissions.request('localNetwork');
  try {
    return await access.tryEndpoints(async (address, signal) => {
      await probeHub(platform, address, signal);
      return { address, urlKind: getUrlKind(address), isVerified: true };
    });
  } catch (error) {
    // The last two mean that the webhook secret, which the challenge needs, is lost.
    if (!hasErrorCode(error, 'identityUnverified', 'authFailed', 'credentialsUnreadable')) throw error;
  }
  const origins = selectEndpoints(server, platform.network.get()).map(({ url }) => url);
  const savedCredentials = await core.credentials.get(serverId).catch(() => null);
  const address = await probeOrigins(core, origins, savedCredentials?.headers ?? {});
  return { address, urlKind: getUrlKind(address), isVerified: isHttps(address.url) };
}
