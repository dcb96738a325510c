import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import { createEntityState } from '../../entities';
import { type DeviceProblem, findDeviceProblem } from './device-health';
import { createListItems, type Grouping } from './device-list';
import { createProblemTracker } from './problem-tracker';

const DEVICES = [
  { id: 'bulb', areaName: 'Kitchen', integrationName: 'Zigbee' },
  { id: 'lock', areaName: 'Hallway', integrationName: 'Z-Wave' },
  { id: 'phone' },
  { id: 'plug', areaName: 'Kitchen', integrationName: 'Matter' },
].map((device) => ({ ...device, name: device.id, text: device.id }));

function listLabels(grouping: Grouping, problems: Record<string, DeviceProblem> = {}): string[] {
  const items = createListItems(DEVICES, grouping, new Map(Object.entries(problems)));
  return items.map((item) => (item.type === 'heading' ? item.title : item.device.name));
}

test('devices are grouped by area, those without one last', () => {
  expect(listLabels('area')).toEqual(['Hallway', 'lock', 'Kitchen', 'bulb', 'plug', 'No area', 'phone']);
});

test('devices are grouped by integration', () => {
  expect(listLabels('integration')).toEqual(['Matter', 'plug', 'Z-Wave', 'lock', 'Zigbee', 'bulb', 'Other', 'phone']);
});

test('unavailable devices come first, then batteries from the emptiest', () => {
  const labels = listLabels('area', {
    bulb: { kind: 'lowBattery', percent: 15 },
    lock: { kind: 'lowBattery', percent: 3 },
    plug: { kind: 'unavailable' },
  });

  expect(labels).toEqual(['Needs attention', 'plug', 'lock', 'bulb', 'No area', 'phone']);
});

test.each<[Record<string, string>, DeviceProblem | null]>([
  [{ 'switch.a': 'unavailable', 'sensor.battery': 'unavailable' }, { kind: 'unavailable' }],
  [{ 'switch.a': 'on', 'sensor.battery': 'unavailable' }, null],
  [{ 'sensor.battery': '20' }, { kind: 'lowBattery', percent: 20 }],
  [{ 'sensor.battery': '21' }, null],
  [{ 'sensor.humidity': '5' }, null],
  [{ 'binary_sensor.battery': 'on' }, { kind: 'lowBattery', percent: null }],
  [{}, null],
])('a device with the states %j has the problem %j', (states, expected) => {
  const getReported = (entityId: string) =>
    createEntityState(entityId, states[entityId], { device_class: entityId.split('.')[1] }, 0);

  expect(findDeviceProblem(Object.keys(states), { getReported })).toEqual(expected);
});

test('a change that is no problem does not rebuild the list', async () => {
  const hub = await startFakeHub();
  const { entities, home } = (await startPhone(hub)).connection;
  const listener = jest.fn();
  createProblemTracker(entities, home.get()).subscribe(listener);

  hub.setState('sensor.front_door_battery', '63');

  await waitUntil(() => expect(entities.get('sensor.front_door_battery')?.state).toBe('63'));
  expect(listener).not.toHaveBeenCalled();
});

test('the problem tracker keeps sensors without a card live', async () => {
  const { entities, home } = (await startPhone(await startFakeHub())).connection;

  createProblemTracker(entities, home.get()).subscribe(jest.fn());

  expect(entities.isObserved('sensor.front_door_battery')).toBe(true);
});
