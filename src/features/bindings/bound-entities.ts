import type { ActionResult } from '../../actions/action';
import { hasErrorCode } from '../../common/app-error';
import { CleanupStack } from '../../common/cleanup-stack';
import { isObject } from '../../common/parse';
import { Timer } from '../../common/timer';
import type { ServerConnection } from '../../connection/server-connection';
import { applyPrediction, type EntityState, getStateTone, predictState, type StatePrediction } from '../../entities';
import type { Core } from '../../runtime/core';
import type { CacheTable } from '../../storage/cache';
import { type Freshness, LIVE_FRESHNESS } from './binding-item';

/** One and a half of Android's 30-minute widget update periods. */
export const STALE_AFTER_MS = 45 * 60_000;
export const READ_BACK_DELAY_MS = 3_000;
const MAX_READ_BACK_COUNT = 10;
const READ_TIME_KEY = 'readAtMs';

/** The effect of a call that the hub confirmed while no socket could report it. */
interface ConfirmedEffect {
  prediction: StatePrediction;
  confirmedAtMs: number;
  /** The `lastChanged` of the state that the call started from. */
  baseLastChanged: number;
}

// The table holds only what this class wrote, so the guard detects damage and does not check each field.
function isConfirmedEffect(value: unknown): value is ConfirmedEffect {
  return isObject(value) && isObject(value.prediction) && typeof value.confirmedAtMs === 'number';
}

/** Keeps some entities of one server current: through the socket while it is open, else through the webhook. */
export class BoundEntities {
  private readonly cleanups = new CleanupStack();
  private readonly table: CacheTable;
  private readonly readBackTimer: Timer;
  /** Entities that a call may have changed since the last read. */
  private readonly changedIds = new Set<string>();
  private missingIds: readonly string[] = [];
  private hasFailedRead = false;
  private pendingRead: Promise<void> | null = null;
  private isDisposed = false;

  constructor(
    private readonly core: Core,
    private readonly connection: ServerConnection,
    readonly entityIds: readonly string[],
    tableName: string,
    private readonly onChange: () => void,
  ) {
    this.table = core.cache.openTable(connection.serverId, tableName);
    this.readBackTimer = new Timer(core.platform.scheduler);
    this.cleanups.add(
      this.readBackTimer.cancel,
      connection.watchEntities(entityIds),
      connection.home.subscribe(onChange),
      connection.status.subscribe(() => this.handleStatusChange()),
      ...entityIds.map((entityId) => connection.entities.subscribe(entityId, () => this.handleChange(entityId))),
    );
  }

  getState(entityId: string): { entity: EntityState | undefined; freshness: Freshness } {
    const { entities, status } = this.connection;
    const entity = entities.get(entityId);
    if (this.isLive) return { entity, freshness: LIVE_FRESHNESS };

    const effect = this.findConfirmedEffect(entityId);
    const updatedAtMs = effect?.confirmedAtMs ?? this.getReadTimeMs();
    const isOld = updatedAtMs === null || this.getTimeMs() - updatedAtMs > STALE_AFTER_MS;
    const isSignedOut = ['signedOut', 'authFailed'].includes(status.get().state);
    const freshness = { isStale: isOld || isSignedOut || this.hasFailedRead, updatedAtMs };
    if (!entity || this.missingIds.includes(entityId)) return { entity: undefined, freshness };
    if (!effect || this.hasPrediction(entityId)) return { entity, freshness };
    return { entity: applyPrediction(entity, effect.prediction, effect.confirmedAtMs), freshness };
  }

  /** Reads the states unless they are live. Never rejects: a failure marks them stale. */
  refresh(): Promise<void> {
    if (this.isLive) return Promise.resolve();
    this.pendingRead ??= this.readStates().finally(() => (this.pendingRead = null));
    return this.pendingRead;
  }

  /** Shows the effect of a finished action. A foreseeable effect costs no request; any other is read back. */
  recordResult(entityId: string, result: ActionResult): void {
    if (this.isLive || result.status === 'needsConfirmation') return;
    if (result.status === 'failed') {
      if (hasErrorCode(result.error, 'unreachable', 'timeout', 'noNetwork', 'noEndpoint')) this.hasFailedRead = true;
      return this.onChange();
    }
    this.hasFailedRead = false;
    const entity = this.connection.entities.getReported(entityId);
    const prediction = entity && predictState(entity, result.call);
    if (entity && prediction && getStateTone(entity, prediction.state ?? entity.state) !== 'transition') {
      const effect = { prediction, confirmedAtMs: this.getTimeMs(), baseLastChanged: entity.lastChanged };
      this.table.write([[entityId, effect satisfies ConfirmedEffect]]);
      this.connection.entities.saveNow();
      this.changedIds.delete(entityId);
    } else {
      this.scheduleReadBack(entityId);
    }
    this.onChange();
  }

  dispose(): void {
    this.isDisposed = true;
    this.cleanups.run();
  }

  private get isLive(): boolean {
    return this.connection.session.get()?.progress.get().isReady ?? false;
  }

  private getTimeMs(): number {
    return this.core.platform.scheduler.getTimeMs();
  }

  private getReadTimeMs(): number | null {
    const timesMs = [this.table.read(READ_TIME_KEY), this.connection.getLastOnlineMs()].filter(
      (timeMs) => typeof timeMs === 'number',
    );
    return timesMs.length > 0 ? Math.max(...timesMs) : null;
  }

  private hasPrediction(entityId: string): boolean {
    return this.connection.entities.get(entityId) !== this.connection.entities.getReported(entityId);
  }

  /** An effect holds until the hub next reports the entity. */
  private findConfirmedEffect(entityId: string): ConfirmedEffect | undefined {
    const effect = this.table.read(entityId);
    if (!isConfirmedEffect(effect) || effect.confirmedAtMs <= (this.getReadTimeMs() ?? 0)) return undefined;
    return effect.baseLastChanged === this.connection.entities.getReported(entityId)?.lastChanged ? effect : undefined;
  }

  private async readStates(): Promise<void> {
    this.changedIds.clear();
    try {
      const { missingIds } = await this.connection.fetchStates([...this.entityIds]);
      if (this.isDisposed) return;
      this.missingIds = missingIds;
      this.hasFailedRead = false;
      this.connection.entities.saveNow();
      this.table.write([[READ_TIME_KEY, this.getTimeMs()]]);
    } catch (error) {
      this.core.log.addError('Reading bound entities', error);
      this.hasFailedRead = true;
    }
    if (!this.isDisposed) this.onChange();
  }

  private handleStatusChange(): void {
    if (this.connection.status.get().state === 'offline') this.hasFailedRead = true;
    if (this.connection.session.get()) {
      this.hasFailedRead = false;
      this.missingIds = [];
    }
    this.onChange();
  }

  /** A prediction means that some surface has sent a call. */
  private handleChange(entityId: string): void {
    if (!this.isLive && this.hasPrediction(entityId)) this.scheduleReadBack(entityId);
    this.onChange();
  }

  /** Reads again while the entity is in transition, as a moving cover is. */
  private scheduleReadBack(entityId: string, readCount = 1): void {
    this.changedIds.add(entityId);
    const readBack = async (): Promise<void> => {
      const changedIds = [...this.changedIds];
      if (changedIds.length === 0 || this.isLive) return;
      await this.refresh();
      if (this.isDisposed || this.hasFailedRead || readCount === MAX_READ_BACK_COUNT) return;
      for (const id of changedIds) {
        const entity = this.connection.entities.getReported(id);
        if (entity && getStateTone(entity, entity.state) === 'transition') this.scheduleReadBack(id, readCount + 1);
      }
    };
    this.readBackTimer.start(READ_BACK_DELAY_MS, () => void readBack());
  }
}
