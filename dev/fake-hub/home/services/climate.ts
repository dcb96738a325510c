import {
  BOOLEAN_FIELD,
  checkOption,
  checkRange,
  createFailure,
  createNumberField,
  createStateField,
  defineOptionService,
  definePowerServices,
  PERCENT_FIELD,
  requireField,
  type Attributes,
  type DomainServices,
  type ServiceData,
  type ServiceDefinition,
  type ServiceEntity,
  type ServiceFailure,
  type StateChange,
} from './definition';

const TEMPERATURE_FIELD = createNumberField(0, 250, 0.1, '°');
const TARGET_NAMES = ['temperature', 'target_temp_low', 'target_temp_high'];
const FIXED_HVAC_ACTIONS: Record<string, string> = { off: 'off', dry: 'drying', fan_only: 'fan' };

function getHvacAction(mode: string, attributes: Attributes): string {
  const current = Number(attributes.current_temperature);
  if (mode !== 'cool' && current < Number(attributes.temperature ?? attributes.target_temp_low)) return 'heating';
  if (mode !== 'heat' && current > Number(attributes.temperature ?? attributes.target_temp_high)) return 'cooling';
  return 'idle';
}

function setHvacMode(entity: ServiceEntity, mode: string, targets: Attributes = {}): StateChange {
  const action = FIXED_HVAC_ACTIONS[mode] ?? getHvacAction(mode, { ...entity.attributes, ...targets });
  return { state: mode, attributes: { ...targets, hvac_action: action } };
}

function setClimateTemperature(entity: ServiceEntity, data: ServiceData): StateChange | ServiceFailure {
  const names = TARGET_NAMES.filter((name) => name in data);
  if (names.length === 0 || 'target_temp_low' in data !== 'target_temp_high' in data) {
    return createFailure('Expected temperature, or both target_temp_low and target_temp_high', 'invalid_format');
  }
  if (Number(data.target_temp_low) > Number(data.target_temp_high))
    return createFailure('target_temp_low exceeds target_temp_high');
  const failure = names.map((name) => checkRange(entity, 'min_temp', 'max_temp', Number(data[name]))).find(Boolean);
  const targets = Object.fromEntries(names.map((name) => [name, Number(data[name])]));
  return failure ?? setHvacMode(entity, String(data.hvac_mode ?? entity.state), targets);
}

function getFirstActiveMode(entity: ServiceEntity, listName: string): string {
  return String([entity.attributes[listName]].flat().find((mode) => mode !== 'off'));
}

function setOperationMode(mode: string): StateChange {
  return { state: mode, attributes: { operation_mode: mode } };
}

const setHumidityService: ServiceDefinition = {
  fields: { humidity: requireField(PERCENT_FIELD) },
  apply: (entity, data) =>
    checkRange(entity, 'min_humidity', 'max_humidity', Number(data.humidity)) ?? {
      attributes: { humidity: Number(data.humidity) },
    },
};

export const CLIMATE_SERVICES: Record<string, DomainServices> = {
  climate: {
    ...definePowerServices(
      { features: 256, apply: (entity) => setHvacMode(entity, getFirstActiveMode(entity, 'hvac_modes')) },
      { features: 128, apply: (entity) => setHvacMode(entity, 'off') },
    ),
    set_temperature: {
      features: 3,
      fields: Object.fromEntries(TARGET_NAMES.map((name) => [name, TEMPERATURE_FIELD])),
      apply: setClimateTemperature,
    },
    set_hvac_mode: {
      fields: { hvac_mode: requireField(createStateField()) },
      apply: (entity, data) =>
        checkOption(entity, 'hvac_modes', data.hvac_mode) ?? setHvacMode(entity, String(data.hvac_mode)),
    },
    set_humidity: { ...setHumidityService, features: 4 },
    set_fan_mode: defineOptionService('fan_mode', 'fan_modes', 8),
    set_preset_mode: defineOptionService('preset_mode', 'preset_modes', 16),
    set_swing_mode: defineOptionService('swing_mode', 'swing_modes', 32),
    set_swing_horizontal_mode: defineOptionService('swing_horizontal_mode', 'swing_horizontal_modes', 512),
  },
  water_heater: {
    turn_on: { features: 8, apply: (entity) => setOperationMode(getFirstActiveMode(entity, 'operation_list')) },
    turn_off: { features: 8, apply: () => setOperationMode('off') },
    set_temperature: {
      features: 1,
      fields: { temperature: requireField(TEMPERATURE_FIELD) },
      apply: (_, data) => ({ attributes: { temperature: Number(data.temperature) } }),
    },
    set_operation_mode: {
      features: 2,
      fields: { operation_mode: requireField(createStateField()) },
      apply: (entity, data) =>
        checkOption(entity, 'operation_list', data.operation_mode) ?? setOperationMode(String(data.operation_mode)),
    },
    set_away_mode: {
      features: 4,
      fields: { away_mode: requireField(BOOLEAN_FIELD) },
      apply: (_, data) => ({ attributes: { away_mode: data.away_mode ? 'on' : 'off' } }),
    },
  },
  humidifier: {
    ...definePowerServices(
      { apply: () => ({ state: 'on', attributes: { action: 'humidifying' } }) },
      { apply: () => ({ state: 'off', attributes: { action: 'off' } }) },
    ),
    set_humidity: setHumidityService,
    set_mode: defineOptionService('mode', 'available_modes', 1),
  },
};
