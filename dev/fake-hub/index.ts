import { revokeToken } from './auth/tokens';
import type { HubEvent } from './core/event-bus';
import type { Hub } from './core/hub';
import type { RecordedCommand, RecordedRequest, RecordedServiceCall, RecordedWebhookCall } from './core/recordings';
import type { HubState } from './core/state-machine';
import type { JsonObject } from './core/values';
import { createHub } from './create-hub';
import type { Faults } from './faults';
import { createFurnishedHome } from './home';
import type { FakeHome } from './home/types';
import { startLoadGenerator, type LoadGenerator, type LoadOptions } from './load-generator';
import { sendNotification, supportsPush } from './mobile-app/notify';
import type { Registration } from './mobile-app/registration';
import { startServer, type HubServer } from './transport/server';

export { FAKE_USERS } from './auth/users';

const DEFAULT_VERSION = '2027.1.0';

export interface FakeHubOptions {
  /** The furnished home by default. */
  home?: FakeHome;
  /** A free port by default. */
  port?: number;
  /** An earlier version lacks the features that came later, such as PKCE and `in_zones`. */
  version?: string;
}

/** A Home Assistant stand-in: an HTTP and WebSocket server on the loopback interface. */
export class FakeHub {
  /** Registries, services, configuration and the rest, for what this class has no method for. */
  readonly core: Hub;
  readonly port: number;
  private server: HubServer | undefined;

  private constructor(core: Hub, server: HubServer) {
    this.core = core;
    this.server = server;
    this.port = server.port;
  }

  static async start({ home, port = 0, version = DEFAULT_VERSION }: FakeHubOptions = {}): Promise<FakeHub> {
    const core = createHub(home ?? createFurnishedHome(), version);
    return new FakeHub(core, await startServer(core, port));
  }

  get url(): string {
    return this.core.url;
  }

  get faults(): Faults {
    return this.core.faults;
  }

  /** HTTP requests and socket upgrades, without CORS preflights. */
  get requests(): RecordedRequest[] {
    return this.core.recordings.requests;
  }

  /** Socket messages after authentication. */
  get commands(): RecordedCommand[] {
    return this.core.recordings.commands;
  }

  get serviceCalls(): RecordedServiceCall[] {
    return this.core.recordings.serviceCalls;
  }

  get webhookCalls(): RecordedWebhookCall[] {
    return this.core.recordings.webhookCalls;
  }

  /** Every event except `state_changed`. */
  get events(): HubEvent[] {
    return this.core.recordings.events;
  }

  /** The total. A successful login does not reset it. */
  get failedLoginCount(): number {
    return this.core.recordings.failedLoginCount;
  }

  get openSocketCount(): number {
    return this.core.connections.size;
  }

  /** The payload bytes of HTTP responses and socket frames. */
  get sentByteCount(): number {
    return this.core.recordings.sentByteCount;
  }

  get registrations(): Registration[] {
    return [...this.core.registrations.values()];
  }

  /** Does nothing when the hub is stopped already. */
  async stop(): Promise<void> {
    const { server } = this;
    if (!server) return;
    this.server = undefined;
    await server.close();
    this.core.lifecycle.emit('stop');
  }

  /** Listens on the same port again, also after `stop`. Keeps states, tokens, registrations, stored data and logbook. */
  async restart(): Promise<void> {
    await this.stop();
    this.server = await startServer(this.core, this.port);
  }

  getState(entityId: string): HubState | undefined {
    return this.core.states.get(entityId);
  }

  /** Creates or updates an entity. `attributes` are merged into the current ones; an undefined value removes its key. */
  setState(entityId: string, state: string, attributes: JsonObject = {}): void {
    this.core.states.set(entityId, state, { ...this.getState(entityId)?.attributes, ...attributes });
  }

  removeEntity(entityId: string): void {
    this.core.states.remove(entityId);
    this.core.registries.entities.remove(entityId);
  }

  /** Notifies every registered device. Rejects, like the notify service, when one has no channel and no `push_url`. */
  async sendNotification(payload: { message: string; title?: string; data?: JsonObject }): Promise<void> {
    const recipients = this.registrations.filter(supportsPush);
    if (recipients.length === 0) throw new Error('No registration has push_websocket_channel or push_url in app_data');
    await Promise.all(recipients.map((registration) => sendNotification(this.core, registration, payload)));
  }

  /** Revokes every refresh token and closes the sockets. Webhooks keep working. */
  revokeTokens(): void {
    for (const token of this.core.auth.getRefreshTokens()) revokeToken(this.core, token);
  }

  /** Open sockets and refresh tokens keep working. */
  expireAccessTokens(): void {
    this.core.auth.expireAccessTokens();
  }

  /** Changes states at a steady rate until the generator or the hub stops. */
  startLoad(options: LoadOptions): LoadGenerator {
    return startLoadGenerator(this.core, options);
  }
}
