import { createEntity, createLight, createSensor, type DeviceWithEntities } from '../entity-factories';
import { createAreaDevice, createBinarySensor, createThermometer } from './device-factories';

export function createBedroomDevices(): DeviceWithEntities[] {
  return [
    createAreaDevice('bedroom', 'Bedroom Bedside lamp', 'thread', 'Essentials bulb', [
      createLight(
        'bedroom_bedside_lamp',
        'Bedroom Bedside lamp',
        0,
        { supported_color_modes: ['color_temp'], min_color_temp_kelvin: 2200, max_color_temp_kelvin: 4000 },
        { icon: 'mdi:lamp' },
      ),
    ]),
    createAreaDevice('bedroom', 'Bedroom Fan', 'matter', 'Tower fan', [
      createEntity('fan.bedroom', 'Bedroom Fan', 'on', {
        supported_features: 63,
        percentage: 50,
        percentage_step: 25,
        oscillating: false,
        direction: 'forward',
        preset_mode: null,
        preset_modes: ['auto', 'sleep', 'breeze'],
      }),
    ]),
    createAreaDevice('bedroom', 'Bedroom Humidifier', 'bluetooth', 'Humidifier', [
      createEntity('humidifier.bedroom', 'Bedroom Humidifier', 'off', {
        device_class: 'humidifier',
        supported_features: 1,
        humidity: 50,
        current_humidity: 43,
        min_humidity: 30,
        max_humidity: 70,
        mode: 'normal',
        available_modes: ['normal', 'eco', 'sleep'],
        action: 'off',
      }),
    ]),
    createAreaDevice('bedroom', 'Bedroom TV', 'cast', 'Chromecast', [
      createEntity('media_player.bedroom_tv', 'Bedroom TV', 'off', {
        device_class: 'tv',
        supported_features: 23949,
        source_list: ['Live TV', 'HDMI 1', 'HDMI 2'],
      }),
      createEntity('remote.bedroom_tv', 'Bedroom TV remote', 'off', {
        supported_features: 4,
        activity_list: ['Watch TV', 'Play music'],
        current_activity: null,
      }),
    ]),
    createAreaDevice('bedroom', 'Bedroom Window', 'homekit_controller', 'Door and window sensor', [
      createBinarySensor('Bedroom Window', 'window', 'off'),
    ]),
    createThermometer('Bedroom', { temperature: 18.9, humidity: 43, battery: 82 }),
  ];
}

export function createOfficeDevices(): DeviceWithEntities[] {
  return [
    createAreaDevice('office', 'Office Light strip', 'thread', 'Lightstrip', [
      createLight(
        'office_light_strip',
        'Office Light strip',
        45,
        { supported_color_modes: ['hs'], color_mode: 'hs', hs_color: [270, 60], rgb_color: [179, 102, 255] },
        { icon: 'mdi:led-strip-variant' },
      ),
    ]),
    createAreaDevice('office', 'Office Heat pump', 'esphome', 'ESP32', [
      createEntity('climate.office', 'Office Heat pump', 'heat_cool', {
        supported_features: 426,
        hvac_modes: ['off', 'heat_cool', 'heat', 'cool', 'dry', 'fan_only'],
        hvac_action: 'idle',
        current_temperature: 20.6,
        target_temp_low: 19,
        target_temp_high: 24,
        min_temp: 16,
        max_temp: 30,
        target_temp_step: 0.5,
        fan_mode: 'auto',
        fan_modes: ['auto', 'low', 'medium', 'high'],
        swing_mode: 'off',
        swing_modes: ['off', 'vertical'],
      }),
    ]),
    createAreaDevice('office', 'Office Shutters', 'zwave_js', 'Nano shutter', [
      createEntity('cover.office_shutters', 'Office Shutters', 'closed', {
        device_class: 'blind',
        supported_features: 255,
        current_position: 0,
        current_tilt_position: 30,
      }),
    ]),
    createAreaDevice('office', 'Office Display', 'esphome', 'ESP32', [
      createSensor('office_carbon_dioxide', 'Office Carbon dioxide', 'carbon_dioxide', 742),
      createEntity('text.office_door_sign', 'Office Door sign', 'In a meeting', {
        min: 0,
        max: 40,
        pattern: null,
        mode: 'text',
      }),
      createEntity(
        'sensor.office_display_uptime',
        'Office Display Uptime',
        '93780',
        { device_class: 'duration', unit_of_measurement: 's' },
        { category: 'diagnostic' },
      ),
    ]),
    createAreaDevice('office', 'Office Presence sensor', 'homekit_controller', 'Presence sensor', [
      createBinarySensor('Office Occupancy', 'occupancy', 'off'),
      createSensor('office_illuminance', 'Office Illuminance', 'illuminance', 212),
      createSensor('office_presence_signal', 'Office Presence sensor Signal strength', 'signal_strength', -49),
    ]),
    createThermometer('Office', { temperature: 20.6, humidity: 44, battery: 96 }),
  ];
}

export function createBathroomDevices(): DeviceWithEntities[] {
  return [
    createAreaDevice('bathroom', 'Bathroom Mirror', 'zha', 'LED driver', [
      createLight('bathroom_mirror', 'Bathroom Mirror', 0, {}, { icon: 'mdi:vanity-light' }),
    ]),
    createAreaDevice('bathroom', 'Bathroom Relay', 'zwave_js', 'Dual nano switch', [
      createEntity('switch.bathroom_towel_rail', 'Bathroom Towel rail', 'on', {}, { icon: 'mdi:radiator' }),
      createEntity('fan.bathroom_extractor', 'Bathroom Extractor', 'off', { supported_features: 48 }),
      createEntity('switch.bathroom_extractor_relay', 'Bathroom Extractor relay', 'off', {}, { isHidden: true }),
    ]),
    createThermometer('Bathroom', { temperature: 22.8, humidity: 67, battery: 69 }),
  ];
}
