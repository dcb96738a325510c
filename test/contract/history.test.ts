import { loadHistory } from '../../src/features/history/load-history';
import { setPastStates } from '../real-hub/past-states';
import {
  createUniqueEntityId,
  DAY_MS,
  fetchStatistics,
  getStartOfHourMs,
  HOUR_MS,
  importStatistics,
  TEMPERATURE_ATTRIBUTES,
} from '../support/past-history';
import { startTestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';

const TEMPERATURE_SOURCE = { kind: 'numeric', unit: '°C', isTotal: false } as const;

/** The sensor was 18 five hours before the current hour, and 21 two hours later. */
async function startHubWithSensor() {
  const hub = await startTestHub();
  const entityId = createUniqueEntityId('sensor');
  const firstMs = getStartOfHourMs() - 5 * HOUR_MS;
  const states = [
    { state: '18', timeMs: firstMs },
    { state: '21', timeMs: firstMs + 2 * HOUR_MS },
  ];
  await setPastStates(hub, entityId, states, TEMPERATURE_ATTRIBUTES);
  const command = {
    type: 'history/history_during_period',
    entity_ids: [entityId],
    start_time: new Date(firstMs - HOUR_MS).toISOString(),
    minimal_response: true,
    no_attributes: true,
  };
  return { hub, entityId, firstMs, command };
}

function getLastDays(dayCount: number) {
  return { startMs: Date.now() - dayCount * DAY_MS, endMs: Date.now() };
}

test('a member reads states with their times in seconds', async () => {
  const { hub, entityId, firstMs, command } = await startHubWithSensor();

  const result = await (await hub.connectAs('member')).sendCommand(command);

  expect(result).toMatchObject({
    [entityId]: [
      { s: '18', lu: firstMs / 1000 },
      { s: '21', lu: firstMs / 1000 + 7200 },
    ],
  });
});

test('an entity without states is left out', async () => {
  const { hub, command } = await startHubWithSensor();

  expect(await hub.sendCommand({ ...command, entity_ids: ['sensor.never_recorded'] })).toEqual({});
});

test('a start time at UTC+02:00 selects the same range as in UTC', async () => {
  const { hub, entityId, firstMs, command } = await startHubWithSensor();
  const localTime = new Date(firstMs - HOUR_MS + 2 * HOUR_MS).toISOString().replace('Z', '+02:00');

  const result = await hub.sendCommand({ ...command, start_time: localTime });

  expect(result).toMatchObject({ [entityId]: [{ s: '18', lu: firstMs / 1000 }, { s: '21' }] });
});

test('an unreadable start time is refused', async () => {
  const { hub, command } = await startHubWithSensor();

  await expect(hub.sendCommand({ ...command, start_time: 'yesterday' })).rejects.toMatchObject({
    code: 'invalid_start_time',
  });
});

test('a change appears in the history', async () => {
  const hub = await startTestHub();
  const entityId = hub.entityIds.switch;
  const command = {
    type: 'history/history_during_period',
    entity_ids: [entityId],
    start_time: new Date().toISOString(),
  };

  await hub.callService('switch', 'turn_on', { entity_id: entityId });

  await waitUntil(async () => {
    const result = await hub.sendCommand<Record<string, { s: string }[]>>(command);
    expect(result[entityId]?.at(-1)?.s).toBe('on');
  });
});

test('statistics have their times in milliseconds', async () => {
  const hub = await startTestHub();
  const entityId = createUniqueEntityId('sensor');
  const endMs = getStartOfHourMs();
  await importStatistics(hub, entityId, [{ mean: 20, min: 19, max: 22 }]);

  const rows = await fetchStatistics(await hub.connectAs('member'), entityId, endMs - DAY_MS);

  expect(rows).toEqual([{ start: endMs - HOUR_MS, end: endMs, mean: 20, min: 19, max: 22 }]);
});

test('a total is charted by its change per hour', async () => {
  const hub = await startTestHub();
  const entityId = createUniqueEntityId('sensor');
  await importStatistics(hub, entityId, [{ sum: 1 }, { sum: 4 }, { sum: 6 }]);

  const history = await loadHistory(hub, entityId, { kind: 'numeric', unit: 'kWh', isTotal: true }, getLastDays(30));

  expect(history).toMatchObject({
    basis: 'hourlyChanges',
    series: { figures: { min: 1, average: 2, max: 3, sum: 6 } },
  });
});

test('30 d without statistics leaves a gap before the first state instead of repeating it', async () => {
  const { hub, entityId, firstMs } = await startHubWithSensor();

  const history = await loadHistory(hub, entityId, TEMPERATURE_SOURCE, getLastDays(30));

  expect(history).toMatchObject({ basis: 'states', dataStartMs: firstMs });
  expect(history).toHaveProperty('series.segments.0.0', { timeMs: firstMs, value: 18 });
});

test('a thermostat is charted from its attributes', async () => {
  const hub = await startTestHub();
  const entityId = createUniqueEntityId('climate');
  await setPastStates(hub, entityId, [{ state: 'heat', timeMs: Date.now() - HOUR_MS }], { current_temperature: 19.5 });

  const history = await loadHistory(
    hub,
    entityId,
    { ...TEMPERATURE_SOURCE, attribute: 'current_temperature' },
    getLastDays(1),
  );

  expect(history).toHaveProperty('series.figures.average', 19.5);
});
