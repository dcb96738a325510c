import { createFurnishedHome, generateHome, type FakeHome } from '.';

function findDanglingIds({ floors, areas, devices, entities }: FakeHome): string[] {
  const ids = new Set([
    ...[...floors, ...areas, ...devices].map(({ id }) => id),
    ...entities.map(({ entityId }) => entityId),
  ]);
  const references = [
    ...areas.flatMap((area) => [area.floorId, area.temperatureEntityId, area.humidityEntityId]),
    ...devices.map((device) => device.areaId),
    ...entities.flatMap(({ registry, attributes }) =>
      [registry?.deviceId, registry?.areaId, attributes.entity_id].flat(),
    ),
  ];
  return references.filter((id) => typeof id === 'string').filter((id) => !ids.has(id));
}

function countDistinctEntityIds(home: FakeHome): number {
  return new Set(home.entities.map(({ entityId }) => entityId)).size;
}

describe('createFurnishedHome', () => {
  test('gives each entity its own id', () => {
    const home = createFurnishedHome();
    expect(countDistinctEntityIds(home)).toBe(home.entities.length);
  });

  test('refers only to floors, areas, devices and entities that exist', () => {
    expect(findDanglingIds(createFurnishedHome())).toEqual([]);
  });
});

describe('generateHome', () => {
  test.each([0, 1, 509, 60_000])('generates %i distinct entities', (entityCount) => {
    expect(countDistinctEntityIds(generateHome({ entityCount, seed: 1 }))).toBe(entityCount);
  });

  test('refers only to floors, areas, devices and entities that exist', () => {
    expect(findDanglingIds(generateHome({ entityCount: 5009, seed: 1 }))).toEqual([]);
  });

  test('generates the same home for the same seed', () => {
    expect(generateHome({ entityCount: 200, seed: 7 })).toEqual(generateHome({ entityCount: 200, seed: 7 }));
  });

  test('generates another home for another seed', () => {
    expect(generateHome({ entityCount: 200, seed: 7 })).not.toEqual(generateHome({ entityCount: 200, seed: 8 }));
  });

  test.each([
    ['sensor', 550],
    ['binary_sensor', 150],
    ['light', 100],
    ['switch', 100],
  ])('gives the domain %s %i of 1,000 entities', (domain, expectedCount) => {
    const { entities } = generateHome({ entityCount: 1000, seed: 1 });
    expect(entities.filter(({ entityId }) => entityId.startsWith(`${domain}.`))).toHaveLength(expectedCount);
  });

  test.each([-1, 1.5, 60_001])('rejects the entityCount %d', (entityCount) => {
    expect(() => generateHome({ entityCount, seed: 1 })).toThrow('entityCount must be an integer from 0 to 60000');
  });
});
