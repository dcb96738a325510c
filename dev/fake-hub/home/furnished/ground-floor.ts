import {
  createEntity,
  createLight,
  createSensor,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  type DeviceWithEntities,
} from '../entity-factories';
import {
  createAreaDevice,
  createBinarySensor,
  createPictureUrl,
  createThermometer,
  formatPastTimestamp,
} from './device-factories';

export function createLivingRoomDevices(nowMs: number): DeviceWithEntities[] {
  const artworkUrl = createPictureUrl('media_player', 'media_player.living_room_speaker');
  return [
    createAreaDevice('living_room', 'Living room Ceiling', 'zha', 'Colour bulb E27', [
      createLight(
        'living_room_ceiling',
        'Living room Ceiling',
        70,
        {
          supported_color_modes: ['color_temp', 'hs'],
          supported_features: 44,
          color_mode: 'color_temp',
          color_temp_kelvin: 2900,
          min_color_temp_kelvin: 2000,
          max_color_temp_kelvin: 6500,
          effect_list: ['off', 'candle', 'colorloop'],
          effect: 'off',
        },
        { icon: 'mdi:ceiling-light', ageSeconds: 5 * MINUTE_SECONDS },
      ),
      createEntity(
        'select.living_room_ceiling_start_up',
        'Living room Ceiling Start-up behaviour',
        'previous',
        { options: ['off', 'on', 'previous'] },
        { category: 'config' },
      ),
      createEntity(
        'button.living_room_ceiling_identify',
        'Living room Ceiling Identify',
        'unknown',
        { device_class: 'identify' },
        { category: 'diagnostic' },
      ),
    ]),
    createAreaDevice('living_room', 'Living room Floor lamp', 'thread', 'Essentials bulb', [
      createLight(
        'living_room_floor_lamp',
        'Living room Floor lamp',
        0,
        {},
        { icon: 'mdi:floor-lamp', ageSeconds: 2 * HOUR_SECONDS },
      ),
    ]),
    createAreaDevice('living_room', 'Living room Thermostat', 'matter', 'Thermo', [
      createEntity(
        'climate.living_room',
        'Living room Thermostat',
        'heat',
        {
          supported_features: 401,
          hvac_modes: ['off', 'heat', 'auto'],
          hvac_action: 'heating',
          current_temperature: 21.4,
          current_humidity: 46,
          temperature: 22,
          min_temp: 7,
          max_temp: 30,
          target_temp_step: 0.5,
          preset_modes: ['comfort', 'eco', 'away'],
          preset_mode: 'comfort',
        },
        { ageSeconds: 18 * MINUTE_SECONDS },
      ),
      createEntity(
        'number.living_room_temperature_offset',
        'Living room Temperature offset',
        '0.0',
        { min: -3, max: 3, step: 0.5, mode: 'slider', unit_of_measurement: '°C' },
        { category: 'config' },
      ),
    ]),
    createAreaDevice('living_room', 'Living room Blinds', 'zha', 'Roller blind', [
      createEntity(
        'cover.living_room_blinds',
        'Living room Blinds',
        'open',
        { device_class: 'shade', supported_features: 15, current_position: 40 },
        { ageSeconds: 3 * HOUR_SECONDS },
      ),
    ]),
    createAreaDevice('living_room', 'Living room Speaker', 'cast', 'Nest Audio', [
      createEntity(
        'media_player.living_room_speaker',
        'Living room Speaker',
        'playing',
        {
          device_class: 'speaker',
          supported_features: 318911,
          volume_level: 0.35,
          is_volume_muted: false,
          media_content_type: 'music',
          media_title: 'Evening playlist',
          media_artist: 'The Lamplighters',
          media_duration: 254,
          media_position: 71,
          media_position_updated_at: formatPastTimestamp(nowMs, 0),
          source: 'Library',
          source_list: ['Library', 'Radio', 'Bluetooth'],
          shuffle: false,
          repeat: 'off',
          entity_picture: artworkUrl,
          entity_picture_local: artworkUrl,
        },
        { ageSeconds: 12 * MINUTE_SECONDS },
      ),
    ]),
    createThermometer('Living room', { temperature: 21.4, humidity: 46, battery: 88 }),
  ];
}

export function createHallwayDevices(): DeviceWithEntities[] {
  return [
    createAreaDevice('hallway', 'Front door', 'zwave_js', 'Smart lock', [
      createEntity(
        'lock.front_door',
        'Front door',
        'locked',
        { supported_features: 1 },
        { ageSeconds: 25 * MINUTE_SECONDS },
      ),
      createSensor('front_door_signal', 'Front door Signal strength', 'signal_strength', -58),
      createEntity('switch.front_door_keypad_sound', 'Front door Keypad sound', 'off', {}, { category: 'config' }),
      createSensor('front_door_battery', 'Front door Battery', 'battery', 64),
    ]),
    createThermometer('Hallway', { temperature: 19.8, humidity: 51, battery: 73 }),
    createAreaDevice('hallway', 'Alarm', 'homekit_controller', 'Hub M2', [
      createEntity(
        'alarm_control_panel.home',
        'Alarm',
        'armed_home',
        { supported_features: 47, code_format: 'number', code_arm_required: true, changed_by: null },
        { ageSeconds: HOUR_SECONDS },
      ),
    ]),
    createAreaDevice('hallway', 'Garage door', 'zwave_js', 'Garage door controller', [
      createEntity(
        'cover.garage_door',
        'Garage door',
        'closed',
        { device_class: 'garage', supported_features: 3 },
        { ageSeconds: 6 * HOUR_SECONDS },
      ),
    ]),
    createAreaDevice('hallway', 'Hallway Motion sensor', 'matter', 'Motion', [
      createBinarySensor('Hallway Motion', 'motion', 'off'),
      createSensor('hallway_illuminance', 'Hallway Illuminance', 'illuminance', 38, { isHidden: true }),
    ]),
  ];
}

export function createKitchenDevices(nowMs: number): DeviceWithEntities[] {
  return [
    createAreaDevice('kitchen', 'Kitchen Spotlights', 'zha', 'Spot GU10', [
      createLight(
        'kitchen_spotlights',
        'Kitchen Spotlights',
        100,
        {},
        { icon: 'mdi:track-light', ageSeconds: 40 * MINUTE_SECONDS },
      ),
    ]),
    createAreaDevice('kitchen', 'Coffee maker', 'matter', 'Energy plug', [
      createEntity(
        'switch.coffee_maker',
        'Coffee maker',
        'off',
        { device_class: 'outlet' },
        { icon: 'mdi:coffee-maker' },
      ),
      createSensor('coffee_maker_energy', 'Coffee maker Energy', 'energy', 41.27),
      createEntity('switch.coffee_maker_child_lock', 'Coffee maker Child lock', 'off', {}, { category: 'config' }),
    ]),
    createAreaDevice('kitchen', 'Back door', 'zwave_js', 'Keypad lock', [
      createEntity('lock.back_door', 'Back door', 'locked', { supported_features: 0, code_format: '^\\d{4}$' }),
    ]),
    createAreaDevice('kitchen', 'Kitchen Leak sensor', 'homekit_controller', 'Water leak sensor', [
      createBinarySensor('Kitchen Leak', 'moisture', 'off'),
      createSensor('kitchen_leak_battery', 'Kitchen Leak sensor Battery', 'battery', 9),
    ]),
    createAreaDevice('kitchen', 'Dishwasher', 'esphome', 'ESP32', [
      createEntity('sensor.dishwasher_status', 'Dishwasher', 'drying', {
        device_class: 'enum',
        options: ['idle', 'washing', 'drying'],
        icon: 'mdi:dishwasher',
      }),
      createEntity('sensor.dishwasher_end', 'Dishwasher finishes', formatPastTimestamp(nowMs, -35 * MINUTE_SECONDS), {
        device_class: 'timestamp',
      }),
      createEntity('select.dishwasher_programme', 'Dishwasher Programme', 'Eco', {
        options: ['Eco', 'Quick', 'Intensive'],
      }),
    ]),
    createAreaDevice('kitchen', 'Robot vacuum', 'matter', 'Robot vacuum', [
      createEntity('vacuum.robot', 'Robot vacuum', 'docked', {
        supported_features: 13884,
        fan_speed: 'balanced',
        fan_speed_list: ['quiet', 'balanced', 'turbo'],
      }),
    ]),
    createAreaDevice('kitchen', 'Kitchen Smoke alarm', 'zwave_js', 'Smoke sensor', [
      createBinarySensor('Kitchen Smoke', 'smoke', 'off'),
      createSensor('kitchen_smoke_battery', 'Kitchen Smoke alarm Battery', 'battery', 100),
    ]),
    createThermometer('Kitchen', { temperature: 22.1, humidity: 54, battery: 91 }),
  ];
}

export function createUtilityRoomDevices(): DeviceWithEntities[] {
  return [
    createAreaDevice('utility_room', 'Hot water', 'esphome', 'ESP32', [
      createEntity('water_heater.hot_water', 'Hot water', 'eco', {
        supported_features: 15,
        current_temperature: 52,
        temperature: 55,
        min_temp: 40,
        max_temp: 70,
        operation_mode: 'eco',
        operation_list: ['eco', 'electric', 'performance', 'off'],
        away_mode: 'off',
      }),
      createEntity('time.hot_water_boost', 'Hot water Boost time', '06:15:00'),
      createEntity('date.hot_water_service', 'Hot water Next service', '2027-10-04'),
      createEntity('datetime.hot_water_holiday_end', 'Hot water Holiday end', '2027-08-21T15:00:00+00:00'),
    ]),
    createAreaDevice('utility_room', 'Mains water', 'zwave_js', 'Water valve', [
      createEntity('valve.mains_water', 'Mains water', 'open', { device_class: 'water', supported_features: 3 }),
    ]),
    createAreaDevice('utility_room', 'Energy meter', 'zwave_js', 'Home energy meter', [
      createSensor('house_power', 'House power', 'power', 1240),
      createSensor('house_energy', 'House energy', 'energy', 5821.43),
      createSensor('energy_meter_signal', 'Energy meter Signal strength', 'signal_strength', -67),
    ]),
    createAreaDevice('utility_room', 'Siren', 'zwave_js', 'Siren 6', [
      createEntity('siren.indoor', 'Siren', 'off', {
        supported_features: 31,
        available_tones: ['alarm', 'chime', 'fire'],
      }),
    ]),
    createAreaDevice('utility_room', 'Washing machine', 'matter', 'Energy plug', [
      createBinarySensor('Washing machine', 'running', 'off'),
      createSensor('washing_machine_energy', 'Washing machine Energy', 'energy', 187.6),
    ]),
    createThermometer('Utility room', { temperature: 17.6, humidity: 58, battery: 55 }),
  ];
}
