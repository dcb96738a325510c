import { startTestHub, type HubState } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { startStateChanges } from './state-changes';

test('100 changes at 50 a second take about 2 s', async () => {
  const hub = await startTestHub();
  const entityIds = ['sensor.load_1', 'sensor.load_2'];
  const events = await hub.recordEvents<{ entity_id: string; new_state: HubState }>('state_changed');
  const getChanges = () => events.filter(({ data }) => entityIds.includes(data.entity_id));

  await startStateChanges(hub, { entityIds, changesPerSecond: 50, durationSeconds: 2 });

  await waitUntil(() => expect(getChanges()).toHaveLength(100));
  const timesMs = getChanges().map(({ data }) => Date.parse(data.new_state.last_changed));
  expect(Math.max(...timesMs) - Math.min(...timesMs)).toBeGreaterThan(1000);
});

test('a duration above 600 s is rejected', async () => {
  const hub = await startTestHub();

  const result = startStateChanges(hub, { entityIds: ['sensor.load_1'], changesPerSecond: 1, durationSeconds: 601 });

  await expect(result).rejects.toMatchObject({ code: 'invalid_format' });
});
