import * as z from 'zod/mini';
import { AppError } from '../common/app-error';
import { parseJson } from '../common/parse';
import type { SecureStorage } from '../platform/core';

const credentialsSchema = z.object({
  /** Null after signing out. */
  tokens: z.nullable(z.object({ accessToken: z.string(), refreshToken: z.string(), tokenExpiry: z.number() })),
  webhook: z.object({ webhookId: z.string(), secret: z.string() }),
  headers: z.record(z.string(), z.string()),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** The credentials of every server, in secure storage. Operations run one at a time, in call order. */
export class CredentialStore {
  private readonly loadedCredentials = new Map<string, Credentials>();
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly secureStorage: SecureStorage) {}

  /** Rejects with `authFailed` when nothing is stored, and with `credentialsUnreadable` when a retry may succeed. */
  get(serverId: string): Promise<Credentials> {
    return this.enqueue(() => this.read(serverId));
  }

  set(serverId: string, credentials: Credentials): Promise<void> {
    return this.enqueue(() => this.write(serverId, credentials));
  }

  update(serverId: string, getChanges: (credentials: Credentials) => Partial<Credentials>): Promise<void> {
    return this.enqueue(async () => {
      const credentials = await this.read(serverId);
      await this.write(serverId, { ...credentials, ...getChanges(credentials) });
    });
  }

  remove(serverId: string): Promise<void> {
    return this.enqueue(() => {
      this.loadedCredentials.delete(serverId);
      return this.secureStorage.deleteItem(`server.${serverId}`);
    });
  }

  private enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private async read(serverId: string): Promise<Credentials> {
    const loadedCredentials = this.loadedCredentials.get(serverId);
    if (loadedCredentials) return loadedCredentials;

    const json = await this.secureStorage.getItem(`server.${serverId}`).catch((cause: unknown) => {
      throw new AppError('credentialsUnreadable', `Reading the credentials of serverId=${serverId} failed.`, { cause });
    });
    const credentials = credentialsSchema.safeParse(parseJson(json ?? '')).data;
    if (!credentials) throw new AppError('authFailed', `No credentials are stored for serverId=${serverId}.`);
    this.loadedCredentials.set(serverId, credentials);
    return credentials;
  }

  private async write(serverId: string, credentials: Credentials): Promise<void> {
    await this.secureStorage.setItem(`server.${serverId}`, JSON.stringify(credentials)).catch((cause: unknown) => {
      throw new AppError('storageWriteFailed', `Writing the credentials of serverId=${serverId} failed.`, { cause });
    });
    this.loadedCredentials.set(serverId, credentials);
  }
}
