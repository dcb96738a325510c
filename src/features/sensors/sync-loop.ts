import { CleanupStack } from '../../common/cleanup-stack';
import { Timer } from '../../common/timer';
import type { ServerConnection } from '../../connection/server-connection';
import type { Core } from '../../runtime/core';

/** Retries run with the app closed, so they become much rarer than the socket's. */
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Sends what is due to one server. Resolves with the time at which more is due, or null. */
export type SyncFunction = (connection: ServerConnection) => Promise<number | null>;

interface ServerLoop {
  connection: ServerConnection;
  timer: Timer;
  failureCount: number;
  latestRun: Promise<void>;
  isRunQueued: boolean;
}

/**
 * Calls `sync` for each server, one call at a time: at process start, at the time that it returned, with backoff after
 * a failure, and whenever the network, the session, the server record or the app's visibility changes.
 */
export class SyncLoop {
  private readonly loops = new Map<string, ServerLoop>();

  constructor(
    private readonly core: Core,
    private readonly operationName: string,
    private readonly sync: SyncFunction,
  ) {
    const runAll = (): void => void this.runAll();
    core.cleanups.add(
      core.connections.onConnection((connection) => this.startLoop(connection)),
      core.serverRecords.subscribe(runAll),
      core.platform.network.subscribe(runAll),
      core.platform.isForeground.subscribe(runAll),
    );
  }

  /** Resolves after a call of `sync` that started after this one. A failure is logged and retried, not thrown. */
  run(serverId: string): Promise<void> {
    const loop = this.loops.get(serverId);
    if (!loop) return Promise.resolve();
    if (!loop.isRunQueued) {
      loop.isRunQueued = true;
      loop.latestRun = loop.latestRun.then(() => this.runOnce(loop));
    }
    return loop.latestRun;
  }

  async runAll(): Promise<void> {
    await Promise.all([...this.loops.keys()].map((serverId) => this.run(serverId)));
  }

  private startLoop(connection: ServerConnection): () => void {
    const { serverId } = connection;
    const timer = new Timer(this.core.platform.scheduler);
    this.loops.set(serverId, { connection, timer, failureCount: 0, latestRun: Promise.resolve(), isRunQueued: false });
    const cleanups = new CleanupStack();
    cleanups.add(
      timer.cancel,
      () => this.loops.delete(serverId),
      connection.onSession(() => void this.run(serverId)),
    );
    void this.run(serverId);
    return cleanups.run;
  }

  private async runOnce(loop: ServerLoop): Promise<void> {
    const { serverId } = loop.connection;
    loop.isRunQueued = false;
    loop.timer.cancel();
    if (!this.loops.has(serverId)) return;
    const delayMs = await this.syncAndGetDelayMs(loop);
    if (delayMs !== null && this.loops.has(serverId)) loop.timer.start(delayMs, () => void this.run(serverId));
  }

  private async syncAndGetDelayMs(loop: ServerLoop): Promise<number | null> {
    const { platform, log } = this.core;
    try {
      const dueMs = await this.sync(loop.connection);
      loop.failureCount = 0;
      return dueMs === null ? null : Math.max(0, dueMs - platform.scheduler.getTimeMs());
    } catch (error) {
      log.addError(this.operationName, error);
      loop.failureCount += 1;
      if (platform.network.get().type === 'none') return null;
      return Math.min(1000 * 2 ** loop.failureCount, MAX_RETRY_DELAY_MS);
    }
  }
}
