import type { Hub } from './core/hub';
import type { HubState } from './core/state-machine';
import { removeRegistration } from './mobile-app/registration';

const PUSH_CONFIRM_TIMEOUT_MS = 10_000;

interface StartupOptions {
  /** How many entities have a state already. Half of them by default. */
  loadedEntityCount?: number;
  /** When false, a registration's webhook answers with zero bytes. */
  areWebhooksLoaded?: boolean;
}

/** Fields are conditions that last until they are changed or `reset`. Methods act once. */
export class Faults {
  /** Delays each HTTP response, socket handshake and outgoing socket frame. */
  latencyMs = 0;
  /** `hang` never answers, `fail` answers `home_assistant_error`, `ignore` succeeds without any effect. */
  serviceCallMode: 'normal' | 'hang' | 'fail' | 'ignore' = 'normal';
  /** Refuses every user as a local-only user who connects from outside. */
  isLocalOnlyUserRefused = false;
  /** Answers every request with a plain-text 403. Open sockets survive. */
  isIpBanned = false;
  isOnboardingRequired = false;
  /** An access proxy that answers 403 unless the request has this header. */
  requiredHeader: { name: string; value: string } | undefined;
  /** How long a push channel that is opened from now on waits for a confirmation. */
  pushConfirmTimeoutMs = PUSH_CONFIRM_TIMEOUT_MS;

  private readonly hub: Hub;
  private hasPacketLoss = false;
  private startup: { pendingStates: HubState[]; areWebhooksLoaded: boolean } | undefined;

  constructor(hub: Hub) {
    this.hub = hub;
  }

  get isDroppingPackets(): boolean {
    return this.hasPacketLoss;
  }

  get areWebhooksLoaded(): boolean {
    return this.startup?.areWebhooksLoaded ?? true;
  }

  /** Open sockets become half-open, and new requests get no answer. */
  dropPackets(): void {
    this.hasPacketLoss = true;
    this.makeSocketsHalfOpen();
  }

  /** Answers new requests again, and resets the half-open sockets. */
  restorePackets(): void {
    this.hasPacketLoss = false;
    for (const connection of this.hub.connections) if (connection.isHalfOpen) connection.terminate();
  }

  /** Open sockets stop carrying data, and neither side is told. New connections work. */
  makeSocketsHalfOpen(): void {
    for (const connection of this.hub.connections) connection.makeHalfOpen();
  }

  /** Closes every socket without a closing handshake. */
  closeSockets(): void {
    for (const connection of this.hub.connections) connection.terminate();
  }

  /** Closes the sockets. Until `finishStartup`, snapshots are partial and integrations' commands are unknown. */
  beginStartup({ loadedEntityCount, areWebhooksLoaded = true }: StartupOptions = {}): void {
    this.closeSockets();
    this.finishStartup();
    const states = this.hub.states.getAll();
    const pendingStates = states.slice(loadedEntityCount ?? Math.floor(states.length / 2));
    for (const { entityId } of pendingStates) this.hub.states.remove(entityId);
    this.startup = { pendingStates, areWebhooksLoaded };
    this.hub.runState = 'STARTING';
  }

  finishStartup(): void {
    if (!this.startup) return;
    for (const { entityId, state, attributes } of this.startup.pendingStates) {
      if (!this.hub.states.get(entityId)) this.hub.states.set(entityId, state, attributes);
    }
    this.startup = undefined;
    this.hub.runState = 'RUNNING';
    this.hub.events.fire('core_config_updated');
    this.hub.events.fire('homeassistant_started');
  }

  /** Removes every push channel without notice, as after a missed confirmation. */
  dropPushChannels(): void {
    for (const registration of this.hub.registrations.values()) registration.pushChannel?.close();
  }

  /** Deletes every registration. Its webhook answers with zero bytes, and with 410 after a restart. */
  deleteRegistrations(): void {
    for (const registration of this.hub.registrations.values()) removeRegistration(this.hub, registration);
  }

  reset(): void {
    this.latencyMs = 0;
    this.serviceCallMode = 'normal';
    this.isLocalOnlyUserRefused = false;
    this.isIpBanned = false;
    this.isOnboardingRequired = false;
    this.requiredHeader = undefined;
    this.pushConfirmTimeoutMs = PUSH_CONFIRM_TIMEOUT_MS;
    this.restorePackets();
    this.finishStartup();
  }
}
