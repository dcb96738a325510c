import type { FakeDevice, FakeEntity } from './types';

type Attributes = FakeEntity['attributes'];

export interface EntityOptions extends Omit<NonNullable<FakeEntity['registry']>, 'platform'> {
  ageSeconds?: number;
}

export interface DeviceWithEntities {
  device: FakeDevice;
  entities: FakeEntity[];
}

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 3600;

const SENSOR_FORMATS = {
  temperature: { unit: '°C', precision: 1 },
  humidity: { unit: '%', precision: 0 },
  battery: { unit: '%', precision: 0 },
  power: { unit: 'W', precision: 0 },
  energy: { unit: 'kWh', precision: 2 },
  illuminance: { unit: 'lx', precision: 0 },
  carbon_dioxide: { unit: 'ppm', precision: 0 },
  signal_strength: { unit: 'dBm', precision: 0 },
};

export type SensorClass = keyof typeof SENSOR_FORMATS;

/** Creates a registered entity whose platform is its domain, as for a helper. `createDevice` replaces the platform. */
export function createEntity(
  entityId: string,
  name: string,
  state: string,
  attributes: Attributes = {},
  { ageSeconds = 4 * HOUR_SECONDS, ...registry }: EntityOptions = {},
): FakeEntity {
  const platform = entityId.slice(0, entityId.indexOf('.'));
  return {
    entityId,
    state,
    attributes: { ...attributes, friendly_name: name },
    ageSeconds,
    registry: { platform, ...registry },
  };
}

export function createSensor(
  objectId: string,
  name: string,
  deviceClass: SensorClass,
  value: number,
  options: EntityOptions = {},
): FakeEntity {
  const { unit, precision } = SENSOR_FORMATS[deviceClass];
  const stateClass = deviceClass === 'energy' ? 'total_increasing' : 'measurement';
  const isDiagnostic = deviceClass === 'battery' || deviceClass === 'signal_strength';
  return createEntity(
    `sensor.${objectId}`,
    name,
    String(value),
    { device_class: deviceClass, state_class: stateClass, unit_of_measurement: unit },
    { precision, ageSeconds: MINUTE_SECONDS, ...(isDiagnostic && { category: 'diagnostic' }), ...options },
  );
}

/** Creates a dimmable light, which is off when `percent` is 0. */
export function createLight(
  objectId: string,
  name: string,
  percent: number,
  attributes: Attributes = {},
  options: EntityOptions = {},
): FakeEntity {
  const isOn = percent > 0;
  return createEntity(
    `light.${objectId}`,
    name,
    isOn ? 'on' : 'off',
    {
      supported_color_modes: ['brightness'],
      supported_features: 32,
      color_mode: isOn ? 'brightness' : null,
      brightness: isOn ? Math.round((percent * 255) / 100) : null,
      ...attributes,
    },
    options,
  );
}

export function createDevice(device: FakeDevice, entities: FakeEntity[]): DeviceWithEntities {
  return {
    device,
    entities: entities.map((entity) => ({
      ...entity,
      registry: { ...entity.registry, platform: device.integration, deviceId: device.id },
    })),
  };
}

export function createSlug(name: string): string {
  return name.toLowerCase().replaceAll(/[^a-z0-9]+/g, '_');
}
