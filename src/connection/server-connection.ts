import { AppError } from '../common/app-error';
import { CleanupStack } from '../common/cleanup-stack';
import { type RestRequest, sendRestRequest } from '../hub/rest';
import type { Command } from '../hub/socket';
import { createStateRequest, parseStateReply } from '../hub/state-template';
import type { Observable, Unsubscribe } from '../platform/core';
import type { CacheTable } from '../storage/cache';
import { ConnectionLoop } from './connection-loop';
import type { ConnectionStatus } from './connection-status';
import type { ConnectionContext } from './context';
import { EntityStore } from './entity-store';
import { HomeRegistry } from './home-registry';
import { HubAccess, type TrustedAddress } from './hub-access';
import type { Server } from './server';
import type { Session } from './session';
import { TokenManager } from './token-manager';
import { WebhookClient } from './webhook-client';

const LAST_ONLINE_KEY = 'lastOnlineMs';

/** The settings whose change needs a new socket. */
function getConnectionKey(server: Server): string {
  const { internalUrl, externalUrl, cloudUrl, isCloudEnabled, homeSsids, registrationId } = server;
  return JSON.stringify([internalUrl, externalUrl, isCloudEnabled && cloudUrl, homeSsids, registrationId]);
}

/** Everything that features use of one server. */
export class ServerConnection {
  readonly entities: EntityStore;
  readonly home: HomeRegistry;
  readonly access: HubAccess;
  readonly webhook: WebhookClient;
  readonly status: Observable<ConnectionStatus>;
  readonly session: Observable<Session | null>;

  private readonly tokens: TokenManager;
  private readonly loop: ConnectionLoop;
  private readonly statusTable: CacheTable;
  private readonly cleanups = new CleanupStack();
  private readonly socketHolders = new Set<object>();
  private readonly watchLists = new Set<{ entityIds: readonly string[] }>();
  private isSelected = false;
  private isDisposed = false;
  private connectionKey: string;
  private networkId: string;

  constructor(
    private readonly context: ConnectionContext,
    readonly serverId: string,
  ) {
    const { platform, cache, serverRecords } = context;
    this.entities = new EntityStore(cache.openTable(serverId, 'states'), platform.scheduler);
    this.home = new HomeRegistry(context, serverId);
    this.statusTable = cache.openTable(serverId, 'status');
    this.access = new HubAccess(context, serverId);
    this.webhook = new WebhookClient(context, serverId, this.access);
    this.tokens = new TokenManager(context, serverId, this.access);
    const { entities, home, tokens } = this;
    this.loop = new ConnectionLoop({ context, serverId, entities, home, tokens }, this.access);
    this.status = this.loop.status;
    this.session = this.loop.session;
    this.connectionKey = getConnectionKey(this.access.getServer());
    this.networkId = platform.network.get().networkId;

    this.cleanups.add(
      platform.network.subscribe(() => this.handleNetworkChange()),
      platform.isForeground.subscribe(() => this.handleForegroundChange()),
      serverRecords.subscribe(() => this.handleServerChange()),
      this.session.subscribe(() => this.saveLastOnlineTime()),
    );
  }

  /** The selected server receives every entity while the UI is in the foreground. */
  setSelected(isSelected: boolean): void {
    this.isSelected = isSelected;
    this.reconcile();
  }

  /** Keeps the socket open in the background, until the returned function is called. */
  holdSocket(): Unsubscribe {
    const holder = {};
    this.socketHolders.add(holder);
    this.reconcile();
    return () => {
      this.socketHolders.delete(holder);
      this.reconcile();
    };
  }

  /** Keeps `entityIds` live whenever the socket is open, also in the background. */
  watchEntities(entityIds: readonly string[]): Unsubscribe {
    const watchList = { entityIds };
    this.watchLists.add(watchList);
    this.reconcile();
    return () => {
      this.watchLists.delete(watchList);
      this.reconcile();
    };
  }

  /** Calls `start` for each session once its hub is running. The function that it returns runs when the session ends. */
  onSession(start: (session: Session) => Unsubscribe | void): Unsubscribe {
    const sessionCleanups = new CleanupStack();
    let startedSession: Session | null = null;
    const update = (): void => {
      const session = this.session.get();
      const runningSession = session?.progress.get().isHubRunning ? session : null;
      if (runningSession === startedSession) return;
      startedSession = runningSession;
      sessionCleanups.run();
      const cleanup = runningSession && start(runningSession);
      if (cleanup) sessionCleanups.add(cleanup);
    };
    const subscriptions = [this.session.subscribe(update), this.status.subscribe(update)];
    update();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      sessionCleanups.run();
    };
  }

  /** Subscribes on the current socket and on every later one. A refusal goes to `onError`, else to the log. */
  subscribe(command: Command, onEvent: (event: unknown) => void, onError?: (error: unknown) => void): Unsubscribe {
    return this.onSession(({ socket }) => {
      const { result, unsubscribe } = socket.subscribe(command, onEvent);
      result.catch(onError ?? ((error: unknown) => this.context.log.addError(command.type, error)));
      return unsubscribe;
    });
  }

  /** Rejects with `offline` when no socket is open. */
  async sendCommand(command: Command, timeoutMs?: number): Promise<unknown> {
    return this.requireSession().socket.sendCommand(command, timeoutMs);
  }

  /** Sends a REST request to the endpoint of the open socket. See `sendRestRequest` for its errors. */
  async sendRest(request: RestRequest): Promise<unknown> {
    const { address } = this.requireSession();
    return this.tokens.runWithToken(address, (accessToken) =>
      this.access.runWhileTrusted(
        address,
        (signal) => sendRestRequest(this.context.platform, address, { ...request, accessToken, signal }),
        request.signal,
      ),
    );
  }

  /** Reads `entityIds` into the store through the webhook, for use without a full subscription. */
  async fetchStates(entityIds: string[]): Promise<{ address: TrustedAddress; missingIds: string[] }> {
    const previousStates = new Map(entityIds.map((entityId) => [entityId, this.entities.getReported(entityId)]));
    const { reply, address } = await this.webhook.sendWithFailover(createStateRequest(entityIds));
    const states = parseStateReply(reply);
    // The reply can be older than what the socket delivered during the request, and the socket sends no change twice.
    const currentStates = Object.entries(states).filter(
      ([entityId]) => !this.session.get() || this.entities.getReported(entityId) === previousStates.get(entityId),
    );
    if (!this.isDisposed) this.entities.mergeStates(Object.fromEntries(currentStates));
    return { address, missingIds: entityIds.filter((entityId) => !states[entityId]) };
  }

  /** Reconnects at once with a fresh snapshot, also to endpoints that refused the user. For users' own actions. */
  reconnect(): void {
    this.tokens.clearRefusals();
    if (this.loop.isStarted) this.loop.restart();
    else this.reconcile();
  }

  /** When the socket was last known to be open, or null if it never was. */
  getLastOnlineMs(): number | null {
    const timeMs = this.statusTable.read(LAST_ONLINE_KEY);
    return typeof timeMs === 'number' ? timeMs : null;
  }

  clearCache(): void {
    this.context.cache.removeServerTables(this.serverId);
    this.entities.reset();
    this.home.reset();
  }

  dispose(): void {
    this.isDisposed = true;
    this.cleanups.run();
    this.loop.stop('idle');
    this.entities.reset();
    this.home.reset();
  }

  private requireSession(): Session {
    const session = this.session.get();
    if (!session) throw new AppError('offline', `serverId=${this.serverId} has no open socket.`);
    return session;
  }

  private saveLastOnlineTime(): void {
    this.statusTable.write([[LAST_ONLINE_KEY, this.context.platform.scheduler.getTimeMs()]]);
  }

  /** Starts or stops the socket and sets its filter, from who needs it now. */
  private reconcile(): void {
    const server = this.context.serverRecords.getById(this.serverId);
    if (this.isDisposed || !server) return;
    if (server.authState !== 'signedIn') return this.loop.stop(server.authState);
    const isForeground = this.context.platform.isForeground.get();
    if (!isForeground && this.socketHolders.size === 0) return this.loop.stop('idle');

    const watchedIds = new Set([...this.watchLists].flatMap(({ entityIds }) => entityIds));
    this.loop.setFilter(isForeground && this.isSelected ? 'all' : [...watchedIds].sort());
    if (!this.loop.isStarted) this.loop.restart();
  }

  private handleNetworkChange(): void {
    const { networkId, type } = this.context.platform.network.get();
    const isNewNetwork = networkId !== this.networkId;
    this.networkId = networkId;
    if (isNewNetwork) {
      this.context.log.add(`The network changed to type ${type}.`);
      this.access.reset();
      this.tokens.clearRefusals();
    }
    if (this.loop.isStarted && (isNewNetwork || this.status.get().state === 'offline')) this.loop.restart();
  }

  private handleForegroundChange(): void {
    if (!this.context.platform.isForeground.get()) {
      this.entities.saveNow();
      this.home.saveNow();
    } else if (this.status.get().state === 'offline') {
      this.loop.restart();
    }
    this.reconcile();
  }

  private handleServerChange(): void {
    const server = this.context.serverRecords.getById(this.serverId);
    if (this.isDisposed || !server) return;
    const connectionKey = getConnectionKey(server);
    if (connectionKey !== this.connectionKey) {
      this.connectionKey = connectionKey;
      this.access.reset();
      this.reconnect();
    }
    this.reconcile();
  }
}
