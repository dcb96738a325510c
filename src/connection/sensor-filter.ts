import { CleanupStack } from '../common/cleanup-stack';
import { Timer } from '../common/timer';
import type { HubSocket } from '../hub/socket';
import type { Observable, Scheduler, Unsubscribe } from '../platform/core';
import type { EntityStore } from './entity-store';
import { startEntitySync } from './entity-sync';

/** About what the snapshots of filtering and of returning to all entities cost. */
export const MAX_UNOBSERVED_CHANGE_COUNT = 300;
/** The greatest age of an unobserved sensor's state. */
export const FILTER_DURATION_MS = 600_000;
/** Merges the cards that one scroll mounts into one subscription. */
const RESUBSCRIBE_DELAY_MS = 50;
/** The hub's own rule. It refuses a whole subscription for one malformed id, which a card can hold. */
const SENSOR_ID_PATTERN = /^sensor\.[a-z0-9]+(_[a-z0-9]+)*$/;

function isSensor(entityId: string): boolean {
  return SENSOR_ID_PATTERN.test(entityId);
}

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
  private readonly sensorCleanups = new CleanupStack();
  private sensorIds = new Set<string>();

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
    const resubscribeTimer = new Timer(scheduler);
    const handleObserve = (entityId: string): void => {
      if (entityId === 'all') return this.subscribeToAll();
      if (!isSensor(entityId) || this.sensorIds.has(entityId) || resubscribeTimer.isPending) return;
      resubscribeTimer.start(RESUBSCRIBE_DELAY_MS, this.subscribeToObservedSensors);
    };
    this.cleanups.add(
      // The subscriptions overlap, because a filtered snapshot does not report a removal in between.
      startEntitySync(socket, entities, { filter: 'allButSensors', onSnapshot: stopSync }),
      this.sensorCleanups.run,
      resubscribeTimer.cancel,
      entities.onObserve.subscribe(handleObserve),
      // A changed registry can mean that a sensor was added or removed.
      home.subscribe(this.subscribeToAll),
      scheduler.schedule(FILTER_DURATION_MS, this.subscribeToAll),
    );
    this.subscribeToObservedSensors();
  }

  private readonly subscribeToObservedSensors = (): void => {
    const { socket, entities } = this.dependencies;
    const filter = entities.getObservedIds().filter(isSensor);
    const onSnapshot = (snapshot: Record<string, unknown>): void => {
      const hasRemoval = filter.some((entityId) => !snapshot[entityId] && entities.getReported(entityId));
      if (hasRemoval) this.subscribeToAll();
    };
    this.sensorIds = new Set(filter);
    this.sensorCleanups.run();
    this.sensorCleanups.add(startEntitySync(socket, entities, { filter, onSnapshot }));
  };

  private readonly subscribeToAll = (): void => {
    const { socket, entities } = this.dependencies;
    this.cleanups.run();
    this.start(startEntitySync(socket, entities, { filter: 'all', isHubRunning: true }));
  };
}
