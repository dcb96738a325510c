import { toAppError } from '../common/app-error';
import { isObject } from '../common/parse';
import type { HubSocket } from '../hub/socket';
import type { Unsubscribe } from '../platform/core';
import type { EntityStore } from './entity-store';

/** A large snapshot on a slow link delays the result too. */
const SNAPSHOT_TIMEOUT_MS = 60_000;

/** Every entity, or only the listed ones. */
export type EntityFilter = 'all' | readonly string[];

export interface EntitySyncOptions {
  filter: EntityFilter | 'allButSensors';
  /** Only an unfiltered snapshot of a running hub removes entities. */
  isHubRunning?: boolean;
  onSnapshot?(snapshot: Record<string, unknown>): void;
}

function getFilterFields(filter: EntitySyncOptions['filter']): object {
  if (filter === 'all') return {};
  return filter === 'allButSensors' ? { exclude: { domains: ['sensor'] } } : { entity_ids: filter };
}

/** Keeps `entities` current until the returned function is called. A failure closes the socket. */
export function startEntitySync(
  socket: HubSocket,
  entities: EntityStore,
  { filter, isHubRunning, onSnapshot }: EntitySyncOptions,
): Unsubscribe {
  // The hub reads an empty `entity_ids` as every entity.
  if (Array.isArray(filter) && filter.length === 0) {
    onSnapshot?.({});
    return () => undefined;
  }
  let hasSnapshot = false;

  function applySnapshot(snapshot: Record<string, unknown>): void {
    try {
      if (filter === 'all' && isHubRunning) entities.replaceStates(snapshot);
      else entities.mergeStates(snapshot);
    } catch (error) {
      socket.close(toAppError(error));
      return;
    }
    hasSnapshot = true;
    onSnapshot?.(snapshot);
  }

  function receiveEvent(event: unknown): void {
    if (!isObject(event)) return;
    if (hasSnapshot) entities.applyEvent(event);
    else if (isObject(event.a)) applySnapshot(event.a);
  }

  const command = { type: 'subscribe_entities', ...getFilterFields(filter) };
  const { result, unsubscribe } = socket.subscribe(command, receiveEvent, SNAPSHOT_TIMEOUT_MS);
  result.catch((error: unknown) => socket.close(toAppError(error)));
  return unsubscribe;
}
