import { URL } from 'node:url';
import { createId } from '../core/values';
import type { HubUser } from './users';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 1800;
const CODE_LIFETIME_MS = 10 * 60_000;
const UNSIGNED_QUERY_KEYS = ['authSig', 'width', 'height'];

export interface RefreshToken {
  value: string;
  user: HubUser;
  clientId: string;
}

export interface Authorization {
  user: HubUser;
  clientId: string;
  codeChallenge: string | undefined;
}

function getSignedPart(url: URL): string {
  const query = [...url.searchParams].filter(([key]) => !UNSIGNED_QUERY_KEYS.includes(key));
  return JSON.stringify([url.pathname, query]);
}

export class AuthStore {
  private readonly codes = new Map<string, Authorization & { expiresAtMs: number }>();
  private readonly refreshTokens = new Map<string, RefreshToken>();
  private readonly accessTokens = new Map<string, { token: RefreshToken; expiresAtMs: number }>();
  private readonly signatures = new Map<string, { token: RefreshToken; expiresAtMs: number; signedPart: string }>();

  createCode(authorization: Authorization): string {
    const code = createId();
    this.codes.set(code, { ...authorization, expiresAtMs: Date.now() + CODE_LIFETIME_MS });
    return code;
  }

  /** A code works once, and only for the client that it was issued to. */
  consumeCode(code: string, clientId: string): Authorization | undefined {
    const authorization = this.codes.get(code);
    if (authorization?.clientId !== clientId) return undefined;
    this.codes.delete(code);
    return authorization.expiresAtMs > Date.now() ? authorization : undefined;
  }

  createRefreshToken(user: HubUser, clientId: string): RefreshToken {
    const token = { value: createId(64), user, clientId };
    this.refreshTokens.set(token.value, token);
    return token;
  }

  getRefreshToken(value: string): RefreshToken | undefined {
    return this.refreshTokens.get(value);
  }

  getRefreshTokens(): RefreshToken[] {
    return [...this.refreshTokens.values()];
  }

  removeRefreshToken(token: RefreshToken): void {
    this.refreshTokens.delete(token.value);
  }

  createAccessToken(token: RefreshToken): string {
    const accessToken = createId(32);
    this.accessTokens.set(accessToken, { token, expiresAtMs: Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000 });
    return accessToken;
  }

  verifyAccessToken(accessToken: string): RefreshToken | undefined {
    return this.getValidToken(this.accessTokens.get(accessToken));
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  signPath(path: string, token: RefreshToken, lifetimeSeconds: number): string {
    const url = new URL(path, 'http://localhost');
    const signature = createId(32);
    const expiresAtMs = Date.now() + lifetimeSeconds * 1000;
    this.signatures.set(signature, { token, expiresAtMs, signedPart: getSignedPart(url) });
    url.searchParams.set('authSig', signature);
    return url.pathname + url.search;
  }

  verifySignedUrl(url: URL): RefreshToken | undefined {
    const signature = this.signatures.get(url.searchParams.get('authSig') ?? '');
    return signature?.signedPart === getSignedPart(url) ? this.getValidToken(signature) : undefined;
  }

  /** Removes what the real hub keeps only in memory. */
  clearVolatileState(): void {
    this.codes.clear();
    this.signatures.clear();
  }

  private getValidToken(grant: { token: RefreshToken; expiresAtMs: number } | undefined): RefreshToken | undefined {
    return grant && grant.expiresAtMs > Date.now() ? this.refreshTokens.get(grant.token.value) : undefined;
  }
}
