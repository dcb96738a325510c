import { EventEmitter } from 'node:events';
import type { Tag } from '../api/tags';
import { AuthStore } from '../auth/auth-store';
import { Faults } from '../faults';
import type { FakeHome } from '../home/types';
import type { Registration } from '../mobile-app/registration';
import { CommandRegistry } from '../transport/command-registry';
import { Router, type HttpRequest, type HttpResponse } from '../transport/router';
import type { SocketConnection } from '../transport/socket-connection';
import { EventBus } from './event-bus';
import { Recordings } from './recordings';
import { createRegistries, type Registries } from './registries';
import { ServiceRegistry } from './service-registry';
import { StateMachine } from './state-machine';
import { createId, type JsonObject } from './values';

export type WebhookHandler = (request: HttpRequest) => HttpResponse | Promise<HttpResponse>;

/** The state that all modules share. A module adds its behaviour in a `register…(hub)` function. */
export class Hub {
  readonly home: FakeHome;
  readonly version: string;
  readonly instanceId = createId();
  /** Empty until the server listens. */
  url = '';
  runState: 'STARTING' | 'RUNNING' = 'RUNNING';
  /** Overrides keys of `get_config`, such as `external_url`. */
  readonly configOverrides: JsonObject = {};
  /** The URLs of a cloud subscription. A cloudhook URL is `cloudhookBaseUrl` followed by the webhook id. */
  readonly cloud: { remoteUiUrl?: string; cloudhookBaseUrl?: string } = {};

  /** English texts by key, `component.<integration>.<category>…`. */
  readonly translations = new Map<string, string>();

  readonly events = new EventBus();
  readonly states: StateMachine;
  readonly registries: Registries;
  readonly services = new ServiceRegistry();
  readonly auth = new AuthStore();
  readonly commands = new CommandRegistry();
  readonly router = new Router();
  readonly webhooks = new Map<string, WebhookHandler>();
  /** Config entries that an admin can delete: the function that removes each, by entry id. */
  readonly configEntryRemovers = new Map<string, () => void>();
  /** mobile_app registrations by webhook id. */
  readonly registrations = new Map<string, Registration>();
  readonly tags = new Map<string, Tag>();
  readonly connections = new Set<SocketConnection>();
  readonly recordings = new Recordings();
  readonly faults: Faults = new Faults(this);
  /** `stop` fires on every stop and restart: clear timers and volatile state there. */
  readonly lifecycle = new EventEmitter<{ stop: [] }>().setMaxListeners(0);

  constructor(home: FakeHome, version: string) {
    this.home = home;
    this.version = version;
    this.states = new StateMachine(home.entities);
    this.registries = createRegistries(home, this.events);
    this.events.subscribe((event) => this.recordings.events.push(event));
  }

  isVersionAtLeast(year: number, month: number): boolean {
    const [hubYear = 0, hubMonth = 0] = this.version.split('.').map(Number);
    return hubYear > year || (hubYear === year && hubMonth >= month);
  }
}
