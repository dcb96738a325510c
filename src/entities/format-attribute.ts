import { getStringAttribute } from './attributes';
import type { EntityState } from './entity-state';
import { appendUnit, formatNumber, formatPercent } from './format-number';
import { formatIdentifier } from './format-text';
import { formatDateTime, formatDuration } from './format-time';
import { formatState } from './present-entity';
import type { DisplayContext } from './presentation';
import { getTableValue, type Table } from './table';
import { translateAttributeValue } from './translations';

const EMPTY_LABEL = 'None';
const COORDINATE_PRECISION = 5;

const TEMPERATURE_NAMES = new Set([
  'temperature',
  'current_temperature',
  'apparent_temperature',
  'templow',
  'dew_point',
  'target_temp_low',
  'target_temp_high',
  'target_temp_step',
  'min_temp',
  'max_temp',
]);
const PERCENT_NAMES = new Set([
  'humidity',
  'current_humidity',
  'min_humidity',
  'max_humidity',
  'percentage',
  'percentage_step',
  'current_position',
  'current_tilt_position',
  'battery_level',
  'cloud_coverage',
  'update_percentage',
  'precipitation_probability',
]);
const FIXED_UNITS: Table<string> = {
  color_temp_kelvin: 'K',
  min_color_temp_kelvin: 'K',
  max_color_temp_kelvin: 'K',
  gps_accuracy: 'm',
  radius: 'm',
  wind_bearing: '°',
  azimuth: '°',
  elevation: '°',
};

/** Numbers that are not quantities, and so have no digit grouping. */
const UNGROUPED_NAME_PATTERN = /(^|_)(year|timestamp|id|port|code)$/;
/** Attributes whose values are states of the entity. */
const STATE_NAMES = new Set(['hvac_mode', 'operation_mode', 'option', 'condition']);
/** Attributes whose values are identifiers and not free text. */
const IDENTIFIER_NAME_PATTERN = /(^|_)(mode|action|class|type)$|^(direction|effect|fan_speed|repeat|tone)$/;

/** The attribute that holds one item of each list of choices. The hub's translations use its name. */
const ITEM_NAMES: Table<string> = {
  hvac_modes: 'hvac_mode',
  fan_modes: 'fan_mode',
  preset_modes: 'preset_mode',
  swing_modes: 'swing_mode',
  swing_horizontal_modes: 'swing_horizontal_mode',
  available_modes: 'mode',
  available_tones: 'tone',
  effect_list: 'effect',
  fan_speed_list: 'fan_speed',
  operation_list: 'operation_mode',
  options: 'option',
  sound_mode_list: 'sound_mode',
  source_list: 'source',
  supported_color_modes: 'color_mode',
};

function getUnit(entity: EntityState, name: string, context: DisplayContext): string | null {
  if (TEMPERATURE_NAMES.has(name)) return getStringAttribute(entity, 'temperature_unit') ?? context.temperatureUnit;
  if (PERCENT_NAMES.has(name)) return '%';
  if (name === 'wind_gust_speed') return getStringAttribute(entity, 'wind_speed_unit');
  return getTableValue(FIXED_UNITS, name) ?? getStringAttribute(entity, `${name}_unit`);
}

function formatNumberValue(entity: EntityState, name: string, value: number, context: DisplayContext): string {
  const { locale } = context;
  if (name === 'brightness' && entity.domain === 'light') return formatPercent((value / 255) * 100, locale);
  if (UNGROUPED_NAME_PATTERN.test(name)) return String(value);
  if (name === 'volume_level') return formatPercent(value * 100, locale);
  if (name === 'media_duration' || name === 'media_position') return formatDuration(value);
  if (name === 'latitude' || name === 'longitude') return formatNumber(value, locale, COORDINATE_PRECISION);
  return appendUnit(formatNumber(value, locale), getUnit(entity, name, context));
}

function formatStringValue(entity: EntityState, name: string, value: string, context: DisplayContext): string {
  if (STATE_NAMES.has(name)) return formatState(entity, value, context);
  const translation = translateAttributeValue(entity, name, value, context);
  if (translation) return translation;
  if (IDENTIFIER_NAME_PATTERN.test(name)) return formatIdentifier(value);
  return formatDateTime(value, context.locale) ?? value;
}

/** Formats any JSON `value` of an attribute, or one item of a list attribute such as `preset_modes`. */
export function formatAttributeValue(
  entity: EntityState,
  attributeName: string,
  value: unknown,
  context: DisplayContext,
): string {
  const name = getTableValue(ITEM_NAMES, attributeName) ?? attributeName;
  if (typeof value === 'string') return formatStringValue(entity, name, value, context) || EMPTY_LABEL;
  if (typeof value === 'number') return formatNumberValue(entity, name, value, context);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value !== 'object' || value === null) return EMPTY_LABEL;

  const parts = Array.isArray(value)
    ? value.map((item) => formatAttributeValue(entity, name, item, context))
    : Object.entries(value).map(
        ([key, item]) => `${formatIdentifier(key)}: ${formatAttributeValue(entity, key, item, context)}`,
      );
  return parts.join(', ') || EMPTY_LABEL;
}
