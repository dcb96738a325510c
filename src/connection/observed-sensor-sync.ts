import { Timer } from '../common/timer';
import type { HubSocket } from '../hub/socket';
import type { Scheduler, Unsubscribe } from '../platform/core';
import type { EntityStore } from './entity-store';
import { startEntitySync } from './entity-sync';

/** Merges the cards that one scroll mounts into one subscription. */
const RESUBSCRIBE_DELAY_MS = 50;
/** The hub's own rule. It refuses a whole subscription for one malformed id, which a card can hold. */
const SENSOR_ID_PATTERN = /^sensor\.[a-z0-9]+(_[a-z0-9]+)*$/;

export function isSensor(entityId: string): boolean {
  return SENSOR_ID_PATTERN.test(entityId);
}

/**
 * Keeps the sensors that have a listener current until the returned function is called. `onMissingSensor` is called
 * when the hub lacks one that `entities` holds.
 */
export function startObservedSensorSync(
  { socket, entities, scheduler }: { socket: HubSocket; entities: EntityStore; scheduler: Scheduler },
  onMissingSensor: () => void,
): Unsubscribe {
  const timer = new Timer(scheduler);
  /** Oldest first. A subscription ends when the snapshot of a later one arrives, so that a scroll leaves no gap. */
  const subscriptions: Unsubscribe[] = [];
  let sensorIds: string[] = [];

  function subscribe(): void {
    const filter = entities.getObservedIds().filter(isSensor);
    sensorIds = filter;
    if (filter.length === 0) return;
    const onSnapshot = (snapshot: Record<string, unknown>): void => {
      for (const stopOlderSync of subscriptions.splice(0, subscriptions.indexOf(stopSync))) stopOlderSync();
      if (filter.some((entityId) => !snapshot[entityId] && entities.getReported(entityId))) onMissingSensor();
    };
    const stopSync = startEntitySync(socket, entities, { filter, onSnapshot });
    subscriptions.push(stopSync);
  }

  const stopWatching = entities.onObserve.subscribe((entityId) => {
    if (isSensor(entityId) && !sensorIds.includes(entityId) && !timer.isPending)
      timer.start(RESUBSCRIBE_DELAY_MS, subscribe);
  });
  subscribe();

  return () => {
    stopWatching();
    timer.cancel();
    for (const stopSync of subscriptions) stopSync();
  };
}
