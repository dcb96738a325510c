import { AppError, hasErrorCode, toAppError } from '../common/app-error';
import { runWithTimeout } from '../common/timeout';
import { type HubAddress, isHttps } from '../hub/http';
import { probeManifest } from '../hub/manifest';
import { verifyHubIdentity } from '../hub/webhook';
import type { ConnectionContext } from './context';
import { type Endpoint, selectEndpoints } from './endpoints';
import type { Server } from './server';

export const ENDPOINT_TIMEOUT_MS = 5_000;

/** An endpoint that may receive credentials. */
export type TrustedAddress = Endpoint & HubAddress;

/** A pooled connection that the hub has closed fails one POST, which Android's HTTP client is set never to repeat. */
async function repeatOnceIfUnreachable<T>(signal: AbortSignal, runAttempt: () => Promise<T>): Promise<T> {
  try {
    return await runAttempt();
  } catch (error) {
    if (signal.aborted || !hasErrorCode(error, 'unreachable')) throw error;
    return runAttempt();
  }
}

/** Decides which of one server's endpoints a request may use. */
export class HubAccess {
  /** The network on which each http URL passed the identity challenge. */
  private readonly verifiedNetworkIds = new Map<string, string>();
  private lastWorkingUrl: string | null = null;

  constructor(
    private readonly context: ConnectionContext,
    private readonly serverId: string,
  ) {}

  getServer(): Server {
    const server = this.context.serverRecords.getById(this.serverId);
    if (!server) throw new AppError('serverMissing', `No server has id=${this.serverId}.`);
    return server;
  }

  /** Throws unless the user is signed in. A webhook outlives its token, so every request checks this. */
  assertSignedIn(): void {
    const { authState } = this.getServer();
    if (authState !== 'signedIn') throw new AppError(authState, `serverId=${this.serverId} is ${authState}.`);
  }

  /** Voids every verification. */
  reset(): void {
    this.verifiedNetworkIds.clear();
    this.lastWorkingUrl = null;
  }

  /** Call this right before sending a credential: the network can change during any `await`. */
  assertTrusted({ url }: Endpoint): void {
    if (!this.isTrusted(url)) throw new AppError('cancelled', `${url} is not verified on the current network.`);
  }

  /**
   * Runs a request that carries a credential, and aborts it when the network changes under an http endpoint: a request
   * that is still connecting would reach whichever host has that address on the new network.
   */
  async runWhileTrusted<T>(
    endpoint: Endpoint,
    sendRequest: (signal: AbortSignal) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    this.assertTrusted(endpoint);
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    const unsubscribe = this.context.platform.network.subscribe(() => {
      if (!this.isTrusted(endpoint.url)) abort();
    });
    try {
      return await sendRequest(controller.signal);
    } finally {
      unsubscribe();
      signal?.removeEventListener('abort', abort);
    }
  }

  /**
   * Runs `operation` on each endpoint in turn until it succeeds, with a timeout for each. An attempt that timed out
   * may still have reached the hub, so `operation` must be safe to repeat.
   */
  async tryEndpoints<T>(
    operation: (address: TrustedAddress, signal: AbortSignal) => Promise<T>,
    { signal, prefersLastWorking = false }: { signal?: AbortSignal; prefersLastWorking?: boolean } = {},
  ): Promise<T> {
    const { platform, log } = this.context;
    const errors: AppError[] = [];
    for (const endpoint of this.getEndpoints(prefersLastWorking)) {
      try {
        const timeout = { scheduler: platform.scheduler, timeoutMs: ENDPOINT_TIMEOUT_MS, signal };
        const result = await runWithTimeout(timeout, (attemptSignal) =>
          repeatOnceIfUnreachable(attemptSignal, async () =>
            operation(await this.verifyEndpoint(endpoint, attemptSignal), attemptSignal),
          ),
        );
        this.lastWorkingUrl = endpoint.url;
        return result;
      } catch (error) {
        if (signal?.aborted || hasErrorCode(error, 'authFailed', 'signedOut', 'serverMissing')) throw error;
        log.addError(`The ${endpoint.kind} endpoint ${endpoint.url}`, error);
        errors.push(toAppError(error));
      }
    }
    // A specific cause tells the user more than a missing answer does.
    throw errors.find((error) => !hasErrorCode(error, 'unreachable', 'timeout')) ?? errors[0];
  }

  private getEndpoints(prefersLastWorking: boolean): Endpoint[] {
    const network = this.context.platform.network.get();
    const endpoints = selectEndpoints(this.getServer(), network);
    if (endpoints.length === 0) {
      const code = network.type === 'none' ? 'noNetwork' : 'noEndpoint';
      throw new AppError(code, `serverId=${this.serverId} has no endpoint for network type ${network.type}.`);
    }
    const preferred = prefersLastWorking ? endpoints.find(({ url }) => url === this.lastWorkingUrl) : undefined;
    return preferred ? [preferred, ...endpoints.filter((endpoint) => endpoint !== preferred)] : endpoints;
  }

  private isTrusted(url: string): boolean {
    return isHttps(url) || this.verifiedNetworkIds.get(url) === this.context.platform.network.get().networkId;
  }

  private async verifyEndpoint(endpoint: Endpoint, signal: AbortSignal): Promise<TrustedAddress> {
    const { platform, credentials } = this.context;
    const { headers, webhook } = await credentials.get(this.serverId);
    const address = { ...endpoint, headers };
    if (endpoint.kind === 'local' && !(await platform.permissions.isGranted('localNetwork'))) {
      throw new AppError('localNetworkDenied', 'The localNetwork permission is not granted.');
    }
    if (this.isTrusted(endpoint.url)) return address;

    const { networkId } = platform.network.get();
    try {
      await verifyHubIdentity(platform, address, webhook, signal);
    } catch (error) {
      // Only a host that is a Home Assistant is reported as unverified; the probe throws for any other.
      if (hasErrorCode(error, 'identityUnverified')) await probeManifest(platform, address, signal);
      throw error;
    }
    // A late reply from the previous network must not replace the current network's result.
    if (networkId === platform.network.get().networkId) this.verifiedNetworkIds.set(endpoint.url, networkId);
    this.assertTrusted(endpoint);
    return address;
  }
}
