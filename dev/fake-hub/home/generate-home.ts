import {
  createDevice,
  createEntity,
  createLight,
  createSensor,
  createSlug,
  type DeviceWithEntities,
  type SensorClass,
} from './entity-factories';
import type { FakeArea, FakeEntity, FakeHome } from './types';

export interface HomeOptions {
  entityCount: number;
  seed?: number;
}

/** `value` is a pseudo-random integer from 0 to 99. */
type EntityFactory = (name: string, value: number) => FakeEntity;

const MAX_ENTITY_COUNT = 60_000;
const ENTITIES_PER_DEVICE = 4;
const ROOM_NAMES = ['Living room', 'Hallway', 'Kitchen', 'Bedroom', 'Office', 'Bathroom', 'Studio', 'Workshop'];
const INTEGRATIONS = ['zha', 'zwave_js', 'matter', 'esphome'];

function defineSensor(deviceClass: SensorClass, getReading: (value: number) => number): EntityFactory {
  return (name, value) => createSensor(createSlug(name), name, deviceClass, getReading(value));
}

function defineEntity(
  domain: string,
  states: [string, string],
  attributes: FakeEntity['attributes'] = {},
): EntityFactory {
  return (name, value) =>
    createEntity(`${domain}.${createSlug(name)}`, name, value < 25 ? states[0] : states[1], { ...attributes });
}

const ENTITY_FACTORIES = {
  Light: (name, value) => createLight(createSlug(name), name, value < 40 ? 100 - value * 2 : 0),
  Switch: defineEntity('switch', ['on', 'off']),
  Temperature: defineSensor('temperature', (value) => (160 + value) / 10),
  Humidity: defineSensor('humidity', (value) => 35 + (value % 35)),
  Power: defineSensor('power', (value) => value * 12),
  Battery: defineSensor('battery', (value) => value + 1),
  Signal: defineSensor('signal_strength', (value) => -40 - (value % 50)),
  Motion: defineEntity('binary_sensor', ['on', 'off'], { device_class: 'motion' }),
  Window: defineEntity('binary_sensor', ['on', 'off'], { device_class: 'window' }),
  Blinds: defineEntity('cover', ['open', 'closed'], { device_class: 'shade', supported_features: 11 }),
  Fan: defineEntity('fan', ['on', 'off'], { supported_features: 48 }),
} satisfies Record<string, EntityFactory>;

/** One cycle of 20 entities: 55 % sensors (7 of 11 diagnostic), 15 % binary sensors, 10 % each lights, switches and others. */
const ENTITY_CYCLE: (keyof typeof ENTITY_FACTORIES)[] = [
  'Light',
  'Temperature',
  'Humidity',
  'Battery',
  'Switch',
  'Power',
  'Signal',
  'Motion',
  'Blinds',
  'Window',
  'Battery',
  'Signal',
  'Light',
  'Temperature',
  'Motion',
  'Battery',
  'Switch',
  'Fan',
  'Signal',
  'Battery',
];

/** A linear congruential generator of integers from 0 to 99. */
function createRandomSource(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * 100);
  };
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}

function createArea(index: number): FakeArea {
  const roomName = getCyclicItem(ROOM_NAMES, index);
  const level = Math.floor(index / ROOM_NAMES.length);
  const name = level === 0 ? roomName : `${roomName} ${level + 1}`;
  return { id: createSlug(name), name, floorId: `floor_${level}` };
}

/** Generates a home of exactly `entityCount` entities. Equal options give equal homes. */
export function generateHome({ entityCount, seed = 1 }: HomeOptions): FakeHome {
  if (!Number.isInteger(entityCount) || entityCount < 0 || entityCount > MAX_ENTITY_COUNT) {
    throw new RangeError(`entityCount must be an integer from 0 to ${MAX_ENTITY_COUNT}, received ${entityCount}`);
  }
  const getRandomValue = createRandomSource(seed);
  const areaCount = Math.max(ROOM_NAMES.length, Math.round(entityCount / 200));
  const areas = Array.from({ length: areaCount }, (_, index) => createArea(index));
  const devices: DeviceWithEntities[] = [];

  for (let startIndex = 0; startIndex < entityCount; startIndex += ENTITIES_PER_DEVICE) {
    // A whole cycle goes to one area, so that every area has the same mix.
    const area = getCyclicItem(areas, Math.floor(startIndex / ENTITY_CYCLE.length));
    const entities: FakeEntity[] = [];
    for (let index = startIndex; index < Math.min(startIndex + ENTITIES_PER_DEVICE, entityCount); index++) {
      const kind = getCyclicItem(ENTITY_CYCLE, index);
      const entity = ENTITY_FACTORIES[kind](`${area.name} ${kind} ${index + 1}`, getRandomValue());
      entities.push({ ...entity, ageSeconds: getRandomValue() * 120 });
      if (kind === 'Temperature') area.temperatureEntityId ??= entity.entityId;
      if (kind === 'Humidity') area.humidityEntityId ??= entity.entityId;
    }
    const deviceNumber = devices.length + 1;
    const integration = getCyclicItem(INTEGRATIONS, deviceNumber);
    devices.push(
      createDevice(
        { id: `device_${deviceNumber}`, name: `${area.name} Device ${deviceNumber}`, integration, areaId: area.id },
        entities,
      ),
    );
  }

  return {
    name: 'Large home',
    floors: Array.from({ length: Math.ceil(areaCount / ROOM_NAMES.length) }, (_, level) => ({
      id: `floor_${level}`,
      name: `Floor ${level}`,
      level,
    })),
    areas,
    devices: devices.map(({ device }) => device),
    entities: devices.flatMap(({ entities }) => entities),
  };
}
