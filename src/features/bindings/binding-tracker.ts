import type { ActionResult } from '../../actions/action';
import type { Binding } from '../../actions/binding';
import { Timer } from '../../common/timer';
import type { Core } from '../../runtime/core';
import { type BindingItem, presentBinding } from './binding-item';
import { BoundEntities } from './bound-entities';

export const PUBLISH_INTERVAL_MS = 500;

export interface BindingTrackerOptions {
  /** Names the cache table of this tracker. */
  name: string;
  /** Called at most once per `PUBLISH_INTERVAL_MS` after an item may have changed. Read the items with `getItem`. */
  onChange(): void;
}

/** Keeps the entities of some bindings current. Without bindings it subscribes to nothing and never calls `onChange`. */
export class BindingTracker {
  private readonly entitiesByServer = new Map<string, BoundEntities>();
  private readonly publishTimer: Timer;
  private bindings: readonly Binding[] = [];
  private lastPublishMs = -Infinity;

  constructor(
    private readonly core: Core,
    private readonly options: BindingTrackerOptions,
  ) {
    this.publishTimer = new Timer(core.platform.scheduler);
    core.cleanups.add(() => {
      for (const entities of this.entitiesByServer.values()) entities.dispose();
      this.entitiesByServer.clear();
      this.publishTimer.cancel();
    });
  }

  /** Replaces the tracked bindings. The socket's subscription changes only when their entities do. */
  setBindings(bindings: readonly Binding[]): void {
    const previous = this.bindings;
    if (bindings.length === previous.length && bindings.every((binding, index) => binding === previous[index])) return;
    this.bindings = bindings;
    const serverIds = new Set([...previous, ...bindings].map(({ serverId }) => serverId));
    for (const serverId of serverIds) this.updateServer(serverId);
    this.schedulePublish();
  }

  /** The item of a binding that is not tracked is stale. */
  getItem(binding: Binding): BindingItem {
    const connection = this.core.connections.get(binding.serverId);
    const { entity, freshness } = this.entitiesByServer.get(binding.serverId)?.getState(binding.entityId) ?? {
      entity: connection.entities.get(binding.entityId),
      freshness: { isStale: true, updatedAtMs: null },
    };
    return presentBinding(binding, entity, connection.home.get(), freshness);
  }

  /** Reads the states of each server that has no socket. Never rejects: a failure marks the items stale. */
  async refresh(): Promise<void> {
    await Promise.all([...this.entitiesByServer.values()].map((entities) => entities.refresh()));
  }

  /** Call this with the result of running `binding`, so that its item shows the effect without a socket. */
  recordResult({ serverId, entityId }: Binding, result: ActionResult): void {
    this.entitiesByServer.get(serverId)?.recordResult(entityId, result);
  }

  /** Calls `onChange` now, for a change that the user is waiting for. */
  publishNow(): void {
    this.publishTimer.cancel();
    this.lastPublishMs = this.core.platform.scheduler.getTimeMs();
    this.options.onChange();
  }

  private readonly schedulePublish = (): void => {
    if (this.publishTimer.isPending) return;
    const delayMs = this.lastPublishMs + PUBLISH_INTERVAL_MS - this.core.platform.scheduler.getTimeMs();
    this.publishTimer.start(Math.min(Math.max(delayMs, 0), PUBLISH_INTERVAL_MS), () => this.publishNow());
  };

  private updateServer(serverId: string): void {
    const serverBindings = this.bindings.filter((binding) => binding.serverId === serverId);
    const entityIds = [...new Set(serverBindings.map(({ entityId }) => entityId))].sort();
    const previous = this.entitiesByServer.get(serverId);
    if (previous?.entityIds.join() === entityIds.join()) return;

    const connection = this.core.connections.find(serverId);
    if (connection && entityIds.length > 0) {
      const tableName = `bound-${this.options.name}`;
      const entities = new BoundEntities(this.core, connection, entityIds, tableName, this.schedulePublish);
      this.entitiesByServer.set(serverId, entities);
    } else {
      this.entitiesByServer.delete(serverId);
    }
    previous?.dispose();
  }
}
