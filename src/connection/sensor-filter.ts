import { CleanupStack } from '../common/cleanup-stack';
import type { HubSocket } from '../hub/socket';
import type { Observable, Scheduler, Unsubscribe } from '../platform/core';
import type { EntityStore } from './entity-store';
import { startEntitySync } from './entity-sync';
import { isSensor, startObservedSensorSync } from './observed-sensor-sync';

/** About what the snapshots of filtering and of returning to all entities cost. */
export const MAX_UNOBSERVED_CHANGE_COUNT = 300;
/** The greatest age of an unobserved sensor's state. */
export const FILTER_DURATION_MS = 300_000;

export interface SensorFilterDependencies {
  socket: HubSocket;
  entities: EntityStore;
  home: Observable<unknown>;
  scheduler: Scheduler;
}

/**
 * Most changes of a home are those of sensors that nothing shows, and each wakes the radio and the JavaScript thread.
 * After enough of them, this replaces the subscription to all entities with two: one without sensors, and one for the
 * sensors that have a listener.
 */
export class SensorFilter {
  /** The subscriptions and timers of the current mode. */
  private readonly cleanups = new CleanupStack();

  constructor(private readonly dependencies: SensorFilterDependencies) {}

  /** Takes over the running subscription to all entities, which `stopSync` ends. */
  start(stopSync: Unsubscribe): void {
    const { entities } = this.dependencies;
    let unobservedChangeCount = 0;
    const stopCounting = entities.onEntityChange.subscribe((entityId) => {
      if (entities.isObserved(entityId) || !isSensor(entityId)) return;
      unobservedChangeCount += 1;
      if (unobservedChangeCount < MAX_UNOBSERVED_CHANGE_COUNT) return;
      stopCounting();
      this.filterSensors(stopSync);
    });
    this.cleanups.add(stopSync, stopCounting);
  }

  readonly stop = this.cleanups.run;

  private filterSensors(stopSync: Unsubscribe): void {
    const { socket, entities, home, scheduler } = this.dependencies;
    this.cleanups.add(
      // The subscriptions overlap, because a filtered snapshot does not report a removal in between.
      startEntitySync(socket, entities, { filter: 'allButSensors', onSnapshot: stopSync }),
      startObservedSensorSync(this.dependencies, this.subscribeToAll),
      entities.onObserveAll.subscribe(this.subscribeToAll),
      // A changed registry can mean that a sensor was added or removed.
      home.subscribe(this.subscribeToAll),
      scheduler.schedule(FILTER_DURATION_MS, this.subscribeToAll),
    );
  }

  private readonly subscribeToAll = (): void => {
    const { socket, entities } = this.dependencies;
    this.cleanups.run();
    this.start(startEntitySync(socket, entities, { filter: 'all', isHubRunning: true }));
  };
}
