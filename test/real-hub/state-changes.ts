import type { HubClient } from '../support/hub-client';
import { TEST_DOMAIN } from './constants';

export interface StateChangeOptions {
  /** Changed round-robin, each time to a new number. Missing entities are created. */
  entityIds: string[];
  /** An integer from 1 to 1000, over all entities. */
  changesPerSecond: number;
  /** An integer from 1 to 600. */
  durationSeconds: number;
}

/** Resolves at once. The changes end after `durationSeconds`, on `stopStateChanges`, or when the next test starts. */
export function startStateChanges(admin: HubClient, options: StateChangeOptions): Promise<void> {
  return admin.callService(TEST_DOMAIN, 'start_state_changes', {
    entity_ids: options.entityIds,
    changes_per_second: options.changesPerSecond,
    duration_seconds: options.durationSeconds,
  });
}

export function stopStateChanges(admin: HubClient): Promise<void> {
  return admin.callService(TEST_DOMAIN, 'stop_state_changes');
}
