import { createTestEntity } from '../../../../test/support/entity-fixtures';
import { createTestHome, type EntityFixture } from '../../../../test/support/home-fixtures';
import { getSummaryKind, SummaryIndex } from './summary';

function createIndex(fixtures: Record<string, EntityFixture>): SummaryIndex {
  const { home, entities } = createTestHome(fixtures);
  return new SummaryIndex(home, entities);
}

test.each([
  ['alarm_control_panel', 'triggered', undefined, 'inAlarm'],
  ['alarm_control_panel', 'armed_away', undefined, null],
  ['binary_sensor', 'on', 'smoke', 'inAlarm'],
  ['binary_sensor', 'on', 'moisture', 'inAlarm'],
  ['binary_sensor', 'on', 'window', 'open'],
  ['binary_sensor', 'off', 'window', null],
  ['binary_sensor', 'on', 'motion', null],
  ['cover', 'closing', 'garage', 'open'],
  ['cover', 'open', 'blind', null],
  ['lock', 'jammed', undefined, 'unlocked'],
  ['lock', 'locked', undefined, null],
  ['light', 'on', undefined, 'lightsOn'],
  ['light', 'unavailable', undefined, null],
  ['person', 'home', undefined, 'peopleHome'],
])('%s in state %s with device class %s counts as %s', (domain, state, deviceClass, expected) => {
  expect(getSummaryKind(createTestEntity(domain, state, { device_class: deviceClass }))).toBe(expected);
});

test('a hidden or configuration light is not counted', () => {
  const index = createIndex({
    'light.lamp': { state: 'on' },
    'light.hidden': { state: 'on', isHidden: true },
    'light.status_led': { state: 'on', category: 'config' },
  });

  expect(index.getEntityIds('lightsOn')).toEqual(['light.lamp']);
});

test('a group is not counted beside its members', () => {
  const index = createIndex({
    'light.bulb': { state: 'on' },
    'light.group': { state: 'on', attributes: { entity_id: ['light.bulb'] } },
  });

  expect(index.getEntityIds('lightsOn')).toEqual(['light.bulb']);
});

test('a group is counted in place of its hidden members', () => {
  const index = createIndex({
    'light.bulb': { state: 'on', isHidden: true },
    'light.group': { state: 'on', attributes: { entity_id: ['light.bulb'] } },
  });

  expect(index.getEntityIds('lightsOn')).toEqual(['light.group']);
});

test('an update changes the count', () => {
  const lamp = { state: 'on' };
  const index = createIndex({ 'light.lamp': lamp, 'light.ceiling': { state: 'on' } });

  lamp.state = 'off';

  expect(index.update('light.lamp')).toBe(true);
  expect(index.getSummary().counts.lightsOn).toBe(1);
});

test('an update that changes no count reports no change', () => {
  expect(createIndex({ 'light.lamp': { state: 'on' } }).update('light.lamp')).toBe(false);
});

test('the list of people has those who are away', () => {
  const index = createIndex({ 'person.ada': { state: 'home' }, 'person.ben': { state: 'not_home' } });

  expect(index.getEntityIds('peopleHome')).toEqual(['person.ada', 'person.ben']);
});

test('the weather chip skips an unavailable forecast', () => {
  const index = createIndex({ 'weather.broken': { state: 'unavailable' }, 'weather.home': { state: 'sunny' } });

  expect(index.getSummary().weatherEntityId).toBe('weather.home');
});
