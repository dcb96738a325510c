import { generateHome } from '../../../dev/fake-hub/home';
import { createDisplayContext, createTestEntity } from '../../../test/support/entity-fixtures';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { getHistorySource } from './history-source';
import { loadHistory } from './load-history';
import { DAY_MS } from './periods';
import { SparklineLoader } from './sparkline-loader';

const THERMOMETER_ID = 'sensor.hallway_temperature';
const SOURCE = { kind: 'numeric', unit: '°C', isTotal: false } as const;

function getLastDays(dayCount: number) {
  return { startMs: Date.now() - dayCount * DAY_MS, endMs: Date.now() };
}

test.each([
  ['sensor.hallway_temperature', { kind: 'numeric', unit: '°C', isTotal: false }],
  ['sensor.house_energy', { kind: 'numeric', unit: 'kWh', isTotal: true }],
  ['climate.living_room', { kind: 'numeric', attribute: 'current_temperature', unit: '°', isTotal: false }],
  ['sensor.dishwasher_status', { kind: 'timeline' }],
  ['aquarium.reef_tank', { kind: 'timeline' }],
  ['sensor.dishwasher_end', null],
  ['scene.good_night', null],
  ['input_text.guest_wifi_password', null],
])('the history source of %s is %j', async (entityId, expected) => {
  const { entities, home } = (await startPhone(await startFakeHub())).connection;

  expect(getHistorySource(entities.get(entityId)!, home.get())).toEqual(expected);
});

test('an air quality with a unit is charted as numbers', () => {
  const entity = createTestEntity('air_quality', '14', { unit_of_measurement: 'μg/m³' });

  expect(getHistorySource(entity, createDisplayContext())).toEqual({ kind: 'numeric', unit: 'μg/m³', isTotal: false });
});

test.each([
  [7, 'states'],
  [30, 'hourlyMeans'],
])('%d d on a hub that keeps 10 is covered by %s', async (dayCount, basis) => {
  const { connection } = await startPhone(await startFakeHub());

  const history = await loadHistory(connection, THERMOMETER_ID, SOURCE, getLastDays(dayCount));

  expect(history).toMatchObject({ basis, dataStartMs: null });
});

test('a range at UTC+02:00 is sent in UTC, with its end', async () => {
  const hub = await startFakeHub();
  const { connection } = await startPhone(hub);
  const range = { startMs: Date.parse('2027-01-03T12:00+02:00'), endMs: Date.parse('2027-01-10T12:00+02:00') };

  await loadHistory(connection, 'lock.front_door', { kind: 'timeline' }, range);

  expect(hub.commands.find(({ type }) => type === 'history/history_during_period')).toMatchObject({
    start_time: '2027-01-03T10:00:00.000Z',
    end_time: '2027-01-10T10:00:00.000Z',
  });
});

test('sparklines that load together share commands of at most 25 entities', async () => {
  const hub = await startFakeHub({ home: generateHome({ entityCount: 300 }) });
  const { connection, platform } = await startPhone(hub);
  const loader = new SparklineLoader(connection, platform.scheduler);
  const sensors = hub.core.states.getAll('sensor').slice(0, 30);

  await Promise.all(sensors.map(({ entityId }) => loader.loadSeries(entityId)));

  const commands = hub.commands.filter(({ type }) => type === 'recorder/statistics_during_period');
  expect(commands.map(({ statistic_ids }) => (statistic_ids as string[]).length)).toEqual([25, 5]);
});

test('the sparkline of a sensor without statistics comes from its states', async () => {
  const hub = await startFakeHub();
  hub.setState('sensor.attic', '12');
  hub.setState('sensor.attic', '14');
  const { connection, platform } = await startPhone(hub);

  const series = await new SparklineLoader(connection, platform.scheduler).loadSeries('sensor.attic');

  expect(series?.figures).toMatchObject({ min: 12, max: 14 });
});
