import { createDevice, createEntity, createSensor, createSlug, type DeviceWithEntities } from '../entity-factories';
import { formatTimestamp } from '../services/definition';
import type { FakeEntity } from '../types';

const MANUFACTURERS = {
  zha: 'IKEA',
  zwave_js: 'Aeotec',
  matter: 'Eve',
  thread: 'Nanoleaf',
  bluetooth: 'SwitchBot',
  homekit_controller: 'Aqara',
  cast: 'Google',
  esphome: 'Espressif',
  reolink: 'Reolink',
};

const PICTURE_TOKEN = '5f1c9b7e2d4a48c3a6e0b8d17c92f430';

export function createAreaDevice(
  areaId: string,
  name: string,
  integration: keyof typeof MANUFACTURERS,
  model: string,
  entities: FakeEntity[],
): DeviceWithEntities {
  return createDevice(
    { id: `device_${createSlug(name)}`, name, integration, areaId, manufacturer: MANUFACTURERS[integration], model },
    entities,
  );
}

/** Creates the device behind `sensor.<area>_temperature` and `sensor.<area>_humidity`. */
export function createThermometer(
  areaName: string,
  readings: { temperature: number; humidity: number; battery: number },
): DeviceWithEntities {
  const areaId = createSlug(areaName);
  return createAreaDevice(areaId, `${areaName} Thermometer`, 'bluetooth', 'Meter', [
    createSensor(`${areaId}_temperature`, `${areaName} Temperature`, 'temperature', readings.temperature),
    createSensor(`${areaId}_humidity`, `${areaName} Humidity`, 'humidity', readings.humidity),
    createSensor(`${areaId}_thermometer_battery`, `${areaName} Thermometer Battery`, 'battery', readings.battery),
  ]);
}

export function createBinarySensor(name: string, deviceClass: string, state: string): FakeEntity {
  return createEntity(`binary_sensor.${createSlug(name)}`, name, state, { device_class: deviceClass });
}

export function createPictureUrl(proxy: 'camera' | 'image' | 'media_player', entityId: string): string {
  return `/api/${proxy}_proxy/${entityId}?token=${PICTURE_TOKEN}`;
}

export function formatPastTimestamp(nowMs: number, ageSeconds: number): string {
  return formatTimestamp(nowMs - ageSeconds * 1000);
}
