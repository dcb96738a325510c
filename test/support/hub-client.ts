import { requestJson } from './hub-http';
import { refreshAccessToken, requestTokens, type HubCredentials, type HubTokens } from './hub-login';
import { HubSocket, type HubCommand } from './hub-socket';
import { waitUntil } from './wait-until';

const START_TIMEOUT_MS = 120_000;

/** A state object as the hub sends it. */
export interface HubState {
  entity_id: string;
  state: string;
  attributes: Record<string, unknown>;
  last_changed: string;
  last_updated: string;
}

export interface HubEvent<Data = Record<string, unknown>> {
  event_type: string;
  data: Data;
}

interface Subscription {
  command: HubCommand;
  onEvent(event: unknown): void;
  id?: number;
}

/**
 * A test's own connection to a hub. It signs in and connects on first use. After a disconnection, the next command
 * reconnects and renews the subscriptions. Type parameters state the expected result and are not validated.
 */
export class HubClient {
  private tokens?: Promise<HubTokens>;
  private connection: Promise<HubSocket | undefined> = Promise.resolve(undefined);
  private readonly subscriptions = new Set<Subscription>();

  constructor(
    readonly url: string,
    private readonly userCredentials: HubCredentials,
  ) {}

  /** Resolves with the command's result, or rejects with a `HubCommandError`. */
  async sendCommand<Result = unknown>(command: HubCommand): Promise<Result> {
    const socket = await this.getSocket();
    return (await socket.send(command).result) as Result;
  }

  async sendBinary(frame: Uint8Array): Promise<void> {
    (await this.getSocket()).sendBinary(frame);
  }

  /** Sends a REST request with this user's access token. */
  async sendRequest<Result = unknown>(method: string, path: string, body?: object): Promise<Result> {
    return requestJson<Result>(this.url + path, { method, body, accessToken: await this.getAccessToken() });
  }

  /** Sends a subscription command, and resolves with the function that cancels it. */
  async subscribe<Event = unknown>(command: HubCommand, onEvent: (event: Event) => void): Promise<() => Promise<void>> {
    const subscription: Subscription = { command, onEvent };
    await this.startSubscription(await this.getSocket(), subscription);
    this.subscriptions.add(subscription);
    return async () => {
      await this.getSocket();
      this.subscriptions.delete(subscription);
      await this.sendCommand({ type: 'unsubscribe_events', subscription: subscription.id });
    };
  }

  /** Returns an array to which every later event of `eventType` is appended. */
  async recordEvents<Data = Record<string, unknown>>(eventType: string): Promise<HubEvent<Data>[]> {
    const events: HubEvent<Data>[] = [];
    await this.subscribe<HubEvent<Data>>({ type: 'subscribe_events', event_type: eventType }, (event) => {
      events.push(event);
    });
    return events;
  }

  getStates(): Promise<HubState[]> {
    return this.sendCommand({ type: 'get_states' });
  }

  async getState(entityId: string): Promise<HubState> {
    const state = (await this.getStates()).find((candidate) => candidate.entity_id === entityId);
    if (!state) throw new Error(`The hub has no entity "${entityId}".`);
    return state;
  }

  /** `data` is the service data, `entity_id` included. */
  async callService(domain: string, service: string, data: object = {}): Promise<void> {
    await this.sendCommand({ type: 'call_service', domain, service, service_data: data });
  }

  async waitUntilRunning(): Promise<void> {
    await waitUntil(async () => {
      const { state } = await this.sendCommand<{ state: string }>({ type: 'get_config' });
      if (state !== 'RUNNING') throw new Error(`The hub's state is ${state}, expected RUNNING.`);
    }, START_TIMEOUT_MS);
  }

  /** Reconnects if a subscription depends on it. */
  async restoreSubscriptions(): Promise<void> {
    if (this.subscriptions.size > 0) await this.getSocket();
  }

  async close(): Promise<void> {
    (await this.connection)?.close();
  }

  private async getAccessToken(): Promise<string> {
    if (this.tokens) return refreshAccessToken(this.url, await this.tokens);
    this.tokens = requestTokens(this.url, this.userCredentials);
    try {
      return (await this.tokens).accessToken;
    } catch (error) {
      this.tokens = undefined;
      throw error;
    }
  }

  private getSocket(): Promise<HubSocket> {
    // Chaining makes concurrent commands share one connection attempt. The caller receives the rejection.
    const openSocket = this.connection.then((socket) => (socket?.isOpen ? socket : this.connect()));
    this.connection = openSocket.catch(() => undefined);
    return openSocket;
  }

  private async connect(): Promise<HubSocket> {
    const socket = await HubSocket.open(this.url, await this.getAccessToken());
    try {
      for (const subscription of this.subscriptions) await this.startSubscription(socket, subscription);
    } catch (error) {
      socket.close();
      throw error;
    }
    return socket;
  }

  private async startSubscription(socket: HubSocket, subscription: Subscription): Promise<void> {
    const { id, result } = socket.send(subscription.command, subscription.onEvent);
    subscription.id = id;
    await result;
  }
}
