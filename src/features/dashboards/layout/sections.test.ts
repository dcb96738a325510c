import { createTestArea, createTestHome } from '../../../../test/support/home-fixtures';
import { generateSections, type ViewSection } from './sections';

function generate(...parameters: Parameters<typeof createTestHome>): ViewSection[] {
  const { home, entities } = createTestHome(...parameters);
  return generateSections(home, entities);
}

const getTitles = (sections: ViewSection[]) => sections.map(({ title }) => title);
const getEntityIds = (sections: ViewSection[]) => sections.flatMap(({ cards }) => cards.map((card) => card.entityId));

test('areas follow their floors from the lowest level, and areas without a floor come after them', () => {
  const areas = [
    createTestArea('Garden'),
    createTestArea('Bedroom', { floorId: 'upper' }),
    createTestArea('Shed', { floorId: 'outside' }),
    createTestArea('Cellar', { floorId: 'basement' }),
  ];
  const floors = [
    { id: 'outside', name: 'Outside', level: null },
    { id: 'upper', name: 'Upper', level: 1 },
    { id: 'basement', name: 'Basement', level: -1 },
  ];
  const lights = Object.fromEntries(areas.map(({ id }) => [`light.${id}`, { areaId: id }]));

  expect(getTitles(generate(lights, areas, floors))).toEqual(['Cellar', 'Bedroom', 'Shed', 'Garden']);
});

test('entities without an area come last', () => {
  const sections = generate({ 'light.a': {}, 'light.b': { areaId: 'Hall' } }, [createTestArea('Hall')]);

  expect(getTitles(sections)).toEqual(['Hall', 'Other devices']);
});

test('an area without a device has no section', () => {
  expect(getTitles(generate({ 'light.a': {} }, [createTestArea('Hall')]))).toEqual(['Devices']);
});

test('hidden, configuration and diagnostic entities are left out', () => {
  const sections = generate({
    'light.visible': {},
    'light.hidden': { isHidden: true },
    'switch.child_lock': { category: 'config' },
    'sensor.signal': { category: 'diagnostic' },
  });

  expect(getEntityIds(sections)).toEqual(['light.visible']);
});

test.each(['automation', 'zone', 'sun', 'person', 'device_tracker', 'update', 'tts'])(
  '%s is not a device',
  (domain) => {
    expect(generate({ [`${domain}.example`]: {} })).toEqual([]);
  },
);

test('controls come before media, sensors and cameras', () => {
  const sections = generate({ 'camera.a': {}, 'sensor.a': {}, 'media_player.a': {}, 'lock.a': {}, 'light.a': {} });

  expect(getEntityIds(sections)).toEqual(['light.a', 'lock.a', 'media_player.a', 'sensor.a', 'camera.a']);
});

test('entities of one domain are sorted by name, ignoring case', () => {
  const sections = generate({
    'light.a': { attributes: { friendly_name: 'Wall' } },
    'light.b': { attributes: { friendly_name: 'ceiling' } },
  });

  expect(getEntityIds(sections)).toEqual(['light.b', 'light.a']);
});

test("a section names its area's temperature and humidity sensors", () => {
  const area = createTestArea('Hall', { temperatureEntityId: 'sensor.t', humidityEntityId: 'sensor.h' });

  expect(generate({ 'light.a': { areaId: 'Hall' } }, [area])[0]?.readingEntityIds).toEqual(['sensor.t', 'sensor.h']);
});
