import { addCleanup } from './cleanup';
import type { HubBackend } from './hub-backend';
import { HubClient } from './hub-client';
import { startFakeBackend } from './hub-fake-backend';
import { restoreInitialStates } from './hub-initial-states';
import { requestTokens, revokeToken, type HubRole, type HubTokens } from './hub-login';
import { attachRealBackend } from './hub-real-backend';

export { HUB_CODE, type HubEntityIds } from './hub-backend';
export type { HubClient, HubEvent, HubState } from './hub-client';
export type { HubCredentials, HubRole, HubTokens } from './hub-login';
export { HubCommandError, type HubCommand } from './hub-socket';

/** A running hub. The methods inherited from `HubClient` act as the admin. */
export class TestHub extends HubClient {
  readonly isReal: boolean;
  readonly credentials: HubBackend['credentials'];
  readonly entityIds: HubBackend['entityIds'];
  private readonly clients: HubClient[] = [this];

  constructor(private readonly backend: HubBackend) {
    super(backend.url, backend.credentials.admin);
    this.isReal = backend.isReal;
    this.credentials = backend.credentials;
    this.entityIds = backend.entityIds;
  }

  async stop(): Promise<void> {
    await this.closeClients();
    await this.backend.stop();
  }

  /** Resolves when the hub is `RUNNING` and the subscriptions of this test's clients are renewed. */
  async start(): Promise<void> {
    await this.backend.start();
    await Promise.all(this.clients.map((client) => client.restoreSubscriptions()));
  }

  /** Opens a further connection, which closes after the test. */
  async connectAs(role: HubRole): Promise<HubClient> {
    const client = new HubClient(this.url, this.credentials[role]);
    this.clients.push(client);
    await client.waitUntilRunning();
    return client;
  }

  /** Signs in, and returns tokens that no other client uses. */
  requestTokens(role: HubRole): Promise<HubTokens> {
    return requestTokens(this.url, this.credentials[role]);
  }

  revokeToken(refreshToken: string): Promise<void> {
    return revokeToken(this.url, refreshToken);
  }

  /** The number of requests that the hub has counted as failed logins since `startTestHub`. */
  getFailedLoginCount(): Promise<number> {
    return this.backend.getFailedLoginCount();
  }

  async closeClients(): Promise<void> {
    await Promise.all(this.clients.map((client) => client.close()));
  }
}

/**
 * Provides a hub for the current test: the real one under `npm run test:hub`, otherwise a new fake one. The light and
 * the switch are off, the locks locked, the garage door closed and the alarm disarmed. The hub has no mobile_app
 * registration and no frontend data.
 */
export async function startTestHub(): Promise<TestHub> {
  const controlUrl = process.env.REAL_HUB_CONTROL_URL;
  const hub = new TestHub(controlUrl ? await attachRealBackend(controlUrl) : await startFakeBackend());
  addCleanup(() => hub.closeClients());
  await restoreInitialStates(hub, hub.entityIds);
  // A test that counts the hub's sockets sees none of ours until it uses this client.
  await hub.closeClients();
  return hub;
}
