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
  filter: EntityFilter;
  isHubRunning: boolean;
  onSnapshot(): void;
}

/** Keeps `entities` current until the returned function is called. A failure closes the socket. */
export function startEntitySync(
  socket: HubSocket,
  entities: EntityStore,
  { filter, isHubRunning, onSnapshot }: EntitySyncOptions,
): Unsubscribe {
  // The hub reads an empty `entity_ids` as every entity.
  if (filter !== 'all' && filter.length === 0) {
    onSnapshot();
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
    onSnapshot();
  }

  function receiveEvent(event: unknown): void {
    if (!isObject(event)) return;
    if (hasSnapshot) entities.applyEvent(event);
    else if (isObject(event.a)) applySnapshot(event.a);
  }

  const command = { type: 'subscribe_entities', entity_ids: filter === 'all' ? undefined : filter };
  const { result, unsubscribe } = socket.subscribe(command, receiveEvent, SNAPSHOT_TIMEOUT_MS);
  result.catch((error: unknown) => socket.close(toAppError(error)));
  return unsubscribe;
}
