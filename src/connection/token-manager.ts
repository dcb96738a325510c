import { AppError, hasErrorCode, toAppError } from '../common/app-error';
import { refreshTokens, type Tokens } from '../hub/tokens';
import type { ConnectionContext } from './context';
import type { HubAccess, TrustedAddress } from './hub-access';

export const REFRESH_MARGIN_MS = 60_000;

/** Keeps one server's access token valid, with one refresh at a time and no repeated failed login. */
export class TokenManager {
  private runningRefresh: Promise<Tokens> | null = null;
  /** URLs that refused this user. The hub counts each refusal as a failed login, so they are not asked again. */
  private readonly refusals = new Map<string, AppError>();
  /** Never sent again, also when a full disk keeps `authState` from being saved. */
  private revokedRefreshToken: string | null = null;

  constructor(
    private readonly context: ConnectionContext,
    private readonly serverId: string,
    private readonly access: HubAccess,
  ) {}

  clearRefusals(): void {
    this.refusals.clear();
  }

  /** Returns tokens that are valid for at least another minute and differ from `rejectedToken`. */
  async getTokens(
    address: TrustedAddress,
    { signal, rejectedToken }: { signal?: AbortSignal; rejectedToken?: string } = {},
  ): Promise<Tokens> {
    const { credentials, platform } = this.context;
    const { tokens } = await credentials.get(this.serverId);
    if (this.runningRefresh) {
      await Promise.allSettled([this.runningRefresh]);
      return this.getTokens(address, { signal, rejectedToken });
    }
    this.access.assertSignedIn();
    if (!tokens || tokens.refreshToken === this.revokedRefreshToken) {
      throw new AppError('authFailed', `serverId=${this.serverId} has no valid refresh token.`);
    }
    const refusal = this.refusals.get(address.url);
    if (refusal) throw refusal;

    const isFresh = tokens.tokenExpiry - platform.scheduler.getTimeMs() > REFRESH_MARGIN_MS;
    if (isFresh && tokens.accessToken !== rejectedToken) return tokens;

    this.runningRefresh = this.refresh(address, tokens.refreshToken, signal).finally(() => {
      this.runningRefresh = null;
    });
    return this.runningRefresh;
  }

  /** Runs `operation` with an access token. When the hub rejects the token, refreshes it and runs once more. */
  async runWithToken<T>(
    address: TrustedAddress,
    operation: (accessToken: string) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    const { accessToken } = await this.getTokens(address, { signal });
    this.access.assertTrusted(address);
    try {
      return await operation(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'tokenRejected')) throw error;
    }
    const tokens = await this.getTokens(address, { signal, rejectedToken: accessToken });
    this.access.assertTrusted(address);
    return operation(tokens.accessToken);
  }

  recordRefusal(url: string, error: unknown): void {
    if (hasErrorCode(error, 'localOnlyUser', 'tokenRejected')) this.refusals.set(url, toAppError(error));
  }

  private async refresh(address: TrustedAddress, refreshToken: string, signal?: AbortSignal): Promise<Tokens> {
    const { platform, credentials, log } = this.context;
    const { clientId } = this.access.getServer();
    const sendRequest = (requestSignal: AbortSignal): Promise<Tokens> =>
      refreshTokens(platform, address, { refreshToken, clientId, signal: requestSignal });
    const tokens = await this.access.runWhileTrusted(address, sendRequest, signal).catch(async (error: unknown) => {
      this.recordRefusal(address.url, error);
      if (hasErrorCode(error, 'authFailed')) await this.handleRevocation(refreshToken);
      throw error;
    });
    log.add(`Refreshed the access token through ${address.url}.`);

    // The user may have signed out or in again during the request. A token that cannot be saved still works.
    await credentials
      .update(this.serverId, (current) => (current.tokens?.refreshToken === refreshToken ? { tokens } : {}))
      .catch((error: unknown) => log.addError('Saving the access token', error));
    this.access.assertSignedIn();
    return tokens;
  }

  /** Ends the session of `refreshToken`. Throws `cancelled` when the user has signed in again since. */
  private async handleRevocation(refreshToken: string): Promise<void> {
    const { credentials, serverRecords, log } = this.context;
    this.revokedRefreshToken = refreshToken;
    const { tokens } = await credentials.get(this.serverId);
    this.access.assertSignedIn();
    if (tokens?.refreshToken !== refreshToken) throw new AppError('cancelled', 'refreshToken was replaced.');
    try {
      serverRecords.update(this.serverId, { authState: 'authFailed' });
    } catch (error) {
      log.addError('Saving authState', error);
    }
  }
}
