import { createEntity, createSensor, HOUR_SECONDS, type DeviceWithEntities } from '../entity-factories';
import {
  createAreaDevice,
  createBinarySensor,
  createPictureUrl,
  createThermometer,
  formatPastTimestamp,
} from './device-factories';

export function createGardenDevices(nowMs: number): DeviceWithEntities[] {
  return [
    createAreaDevice('garden', 'Garden Path lights', 'zha', 'Outdoor relay', [
      createEntity(
        'light.garden_path',
        'Garden Path lights',
        'off',
        { supported_color_modes: ['onoff'], color_mode: null, supported_features: 0 },
        { icon: 'mdi:outdoor-lamp' },
      ),
    ]),
    createAreaDevice('garden', 'Pond pump', 'zha', 'Outdoor plug', [
      createEntity(
        'switch.pond_pump',
        'Pond pump',
        'unavailable',
        {},
        { icon: 'mdi:pump', ageSeconds: 26 * HOUR_SECONDS },
      ),
      {
        ...createSensor('pond_pump_power', 'Pond pump Power', 'power', 0, {
          category: 'diagnostic',
          ageSeconds: 26 * HOUR_SECONDS,
        }),
        state: 'unavailable',
      },
    ]),
    createAreaDevice('garden', 'Garden Irrigation', 'thread', 'Water controller', [
      createEntity('valve.garden_irrigation', 'Garden Irrigation', 'closed', {
        device_class: 'water',
        supported_features: 15,
        current_position: 0,
      }),
      createEntity('number.garden_watering_time', 'Garden Watering time', '15.0', {
        min: 5,
        max: 60,
        step: 5,
        mode: 'slider',
        unit_of_measurement: 'min',
      }),
    ]),
    createAreaDevice('garden', 'Garden Mower', 'bluetooth', 'Robot mower', [
      createEntity('lawn_mower.garden', 'Garden Mower', 'docked', { supported_features: 15 }),
    ]),
    createAreaDevice('garden', 'Doorbell', 'reolink', 'Video doorbell', [
      createEntity('camera.doorbell', 'Doorbell', 'streaming', {
        supported_features: 3,
        entity_picture: createPictureUrl('camera', 'camera.doorbell'),
      }),
      createEntity('image.last_visitor', 'Last visitor', formatPastTimestamp(nowMs, 4 * HOUR_SECONDS), {
        entity_picture: createPictureUrl('image', 'image.last_visitor'),
      }),
      createEntity('button.doorbell_chime', 'Doorbell Chime', 'unknown', {}, { icon: 'mdi:bell-ring' }),
      createEntity(
        'update.doorbell_firmware',
        'Doorbell Firmware',
        'on',
        {
          device_class: 'firmware',
          supported_features: 5,
          installed_version: '3.0.4',
          latest_version: '3.1.0',
          skipped_version: null,
          in_progress: false,
          update_percentage: null,
          release_summary: 'Sharper night vision.',
          release_url: null,
        },
        { category: 'config' },
      ),
    ]),
    createAreaDevice('garden', 'Garden Gate', 'zha', 'Contact sensor', [
      createBinarySensor('Garden Gate', 'door', 'off'),
      createSensor('garden_gate_battery', 'Garden Gate Battery', 'battery', 78),
    ]),
    createThermometer('Garden', { temperature: 11.8, humidity: 78, battery: 47 }),
  ];
}
