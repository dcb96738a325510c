import { HUB_CODE, type HubEntityIds } from './hub-backend';
import type { HubClient } from './hub-client';
import { waitUntil } from './wait-until';

const INITIAL_STATES = [
  { key: 'light', state: 'off', domain: 'light', service: 'turn_off' },
  { key: 'switch', state: 'off', domain: 'switch', service: 'turn_off' },
  { key: 'lock', state: 'locked', domain: 'lock', service: 'lock' },
  { key: 'codeLock', state: 'locked', domain: 'lock', service: 'lock', data: { code: HUB_CODE } },
  { key: 'garageDoor', state: 'closed', domain: 'cover', service: 'close_cover' },
  { key: 'alarm', state: 'disarmed', domain: 'alarm_control_panel', service: 'alarm_disarm', data: { code: HUB_CODE } },
] as const;

/** Puts the shared entities into the states with which every test starts. */
export async function restoreInitialStates(client: HubClient, entityIds: HubEntityIds): Promise<void> {
  const states = new Map((await client.getStates()).map(({ entity_id, state }) => [entity_id, state]));
  const deviations = INITIAL_STATES.filter(({ key, state }) => states.get(entityIds[key]) !== state);
  await Promise.all(
    deviations.map(async (initial) => {
      const entityId = entityIds[initial.key];
      const data = 'data' in initial ? initial.data : {};
      await client.callService(initial.domain, initial.service, { entity_id: entityId, ...data });
      await waitUntil(async () => {
        const { state } = await client.getState(entityId);
        if (state !== initial.state) throw new Error(`${entityId} is "${state}", expected "${initial.state}".`);
      });
    }),
  );
}
