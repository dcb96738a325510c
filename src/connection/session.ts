import { AppError } from '../common/app-error';
import { CleanupStack } from '../common/cleanup-stack';
import { createObservableValue } from '../common/observable-value';
import { Timer } from '../common/timer';
import { fetchConfig, fetchCurrentUser } from '../hub/config';
import type { HubSocket } from '../hub/socket';
import type { Unsubscribe } from '../platform/core';
import type { ConnectionContext } from './context';
import type { EntityStore } from './entity-store';
import { type EntityFilter, startEntitySync } from './entity-sync';
import { startHeartbeat } from './heartbeat';
import type { HomeRegistry } from './home-registry';
import type { TrustedAddress } from './hub-access';
import { startRegistrySync } from './registry-sync';
import { SensorFilter } from './sensor-filter';
import { REFRESH_MARGIN_MS, type TokenManager } from './token-manager';

const STARTUP_POLL_INTERVAL_MS = 1_000;
const SNAPSHOT_TIMEOUT_MS = 60_000;
/** `SensorFilter` repeats the snapshot, and a slower one could hold a pong back until its timeout. */
const MAX_REPEATABLE_SNAPSHOT_MS = 3_000;

export interface SessionDependencies {
  context: ConnectionContext;
  serverId: string;
  entities: EntityStore;
  home: HomeRegistry;
  tokens: TokenManager;
}

export interface SessionProgress {
  /** Whether the first snapshot has arrived. */
  isReady: boolean;
  isHubRunning: boolean;
  /** Whether the store holds every entity, with its live state unless it is an unobserved sensor. */
  hasAllStates: boolean;
  hasLiveRegistry: boolean;
}

/** Everything that lasts as long as one socket. */
export class Session {
  readonly progress;
  private filter: EntityFilter = [];
  private readonly cleanups = new CleanupStack();
  private readonly syncCleanups = new CleanupStack();
  private readonly snapshotTimer: Timer;

  constructor(
    private readonly dependencies: SessionDependencies,
    readonly socket: HubSocket,
    readonly address: TrustedAddress,
    isHubRunning: boolean,
  ) {
    this.progress = createObservableValue<SessionProgress>({
      isReady: false,
      isHubRunning,
      hasAllStates: false,
      hasLiveRegistry: false,
    });
    this.snapshotTimer = this.createTimer();
    this.cleanups.add(this.syncCleanups.run, socket.onClose.subscribe(this.cleanups.run));
  }

  start(filter: EntityFilter): void {
    const { log } = this.dependencies.context;
    this.filter = filter;
    this.snapshotTimer.start(SNAPSHOT_TIMEOUT_MS, () =>
      this.socket.close(new AppError('timeout', `No snapshot within ${SNAPSHOT_TIMEOUT_MS} ms.`)),
    );
    this.restartSync();
    if (!this.progress.get().isHubRunning) this.pollUntilRunning(this.createTimer());
    log.catchErrors('Reading the current user', this.updateServerRecord());
    log.catchErrors('Scheduling the token refresh', this.keepTokenFresh(this.createTimer()));
  }

  setFilter(filter: EntityFilter): void {
    if (!this.socket.isOpen || String(filter) === String(this.filter)) return;
    this.filter = filter;
    this.restartSync();
  }

  private createTimer(): Timer {
    const timer = new Timer(this.dependencies.context.platform.scheduler);
    this.cleanups.add(timer.cancel);
    return timer;
  }

  private updateProgress(changes: Partial<SessionProgress>): void {
    this.progress.set({ ...this.progress.get(), ...changes });
  }

  private restartSync(): void {
    const { context, entities, home } = this.dependencies;
    const { filter, socket } = this;
    const { isHubRunning } = this.progress.get();
    const startTimeMs = context.platform.scheduler.getTimeMs();
    this.syncCleanups.run();
    this.updateProgress({ hasAllStates: false, hasLiveRegistry: false });

    const onLoad = (): void => this.updateProgress({ hasLiveRegistry: true });
    const onSnapshot = (): void => {
      const hasAllStates = filter === 'all' && isHubRunning;
      // Requested only now, since the hub would put the registries into the snapshot's frame and delay the states.
      if (hasAllStates) this.syncCleanups.add(startRegistrySync(context, socket, { home, onLoad }));
      // A pong waits behind the snapshot, and then behind the registries, which can take as long again.
      const snapshotDurationMs = context.platform.scheduler.getTimeMs() - startTimeMs;
      if (!this.progress.get().isReady) this.cleanups.add(startHeartbeat(context, socket, snapshotDurationMs));
      if (hasAllStates && snapshotDurationMs <= MAX_REPEATABLE_SNAPSHOT_MS) this.startSensorFilter(stopEntitySync);
      this.snapshotTimer.cancel();
      this.updateProgress({ isReady: true, hasAllStates });
    };
    const stopEntitySync = startEntitySync(socket, entities, { filter, isHubRunning, onSnapshot });
    this.syncCleanups.add(stopEntitySync);
  }

  private startSensorFilter(stopEntitySync: Unsubscribe): void {
    const { context, entities, home } = this.dependencies;
    const sensorFilter = new SensorFilter({
      socket: this.socket,
      entities,
      home,
      scheduler: context.platform.scheduler,
    });
    sensorFilter.start(stopEntitySync);
    this.syncCleanups.add(sensorFilter.stop);
  }

  private pollUntilRunning(timer: Timer): void {
    const checkState = async (): Promise<void> => {
      const { isRunning } = await fetchConfig(this.socket);
      if (!this.socket.isOpen) return;
      if (!isRunning) return this.pollUntilRunning(timer);
      this.updateProgress({ isHubRunning: true });
      this.restartSync();
    };
    const reconnect = (cause: unknown): void =>
      this.socket.close(new AppError('unreachable', 'get_config failed while the hub was starting.', { cause }));
    timer.start(STARTUP_POLL_INTERVAL_MS, () => void checkState().catch(reconnect));
  }

  private async updateServerRecord(): Promise<void> {
    const { context, serverId } = this.dependencies;
    const { userName, userIsAdmin } = await fetchCurrentUser(this.socket);
    context.serverRecords.update(serverId, { userName, userIsAdmin, hubVersion: this.socket.hubVersion });
  }

  private async keepTokenFresh(timer: Timer): Promise<void> {
    const { context, tokens } = this.dependencies;
    const { tokenExpiry } = await tokens.getTokens(this.address);
    if (!this.socket.isOpen) return;
    const delayMs = tokenExpiry - REFRESH_MARGIN_MS - context.platform.scheduler.getTimeMs();
    timer.start(Math.max(delayMs, 1_000), () =>
      context.log.catchErrors('Refreshing the access token', this.keepTokenFresh(timer)),
    );
  }
}
