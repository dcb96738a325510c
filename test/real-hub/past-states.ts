import type { HubClient } from '../support/hub-client';
import { waitUntil } from '../support/wait-until';
import { TEST_DOMAIN } from './constants';

export interface PastState {
  state: string;
  timeMs: number;
}

/**
 * Creates `entityId` with a history, and resolves when the recorder has stored it. `entityId` must be new in this run.
 * Until the hub restarts, a history request lacks the row for its start time.
 */
export async function setPastStates(
  admin: HubClient,
  entityId: string,
  states: PastState[],
  attributes: Record<string, unknown> = {},
): Promise<void> {
  await admin.callService(TEST_DOMAIN, 'set_past_states', {
    entity_id: entityId,
    attributes,
    states: states.map(({ state, timeMs }) => ({ state, timestamp: timeMs / 1000 })),
  });

  // The hub records no row for a state that equals the previous one.
  const changes = states
    .toSorted((left, right) => left.timeMs - right.timeMs)
    .filter(({ state }, index, sorted) => state !== sorted[index - 1]?.state);
  await waitUntil(async () => {
    const history = await admin.sendCommand<Record<string, unknown[]>>({
      type: 'history/history_during_period',
      entity_ids: [entityId],
      start_time: new Date((changes[0]?.timeMs ?? 0) - 1000).toISOString(),
      minimal_response: true,
    });
    const rowCount = history[entityId]?.length ?? 0;
    if (rowCount < changes.length) throw new Error(`${entityId} has ${rowCount} rows, expected ${changes.length}.`);
  });
}
