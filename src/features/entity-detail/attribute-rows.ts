import { isObject } from '../../common/parse';
import { type DisplayContext, type EntityState, formatAttributeValue, formatIdentifier } from '../../entities';

export interface AttributeRow {
  name: string;
  label: string;
  value: string;
}

/** Attributes that only tell an app how to display the entity. */
const DISPLAY_NAMES = new Set([
  'friendly_name',
  'icon',
  'entity_picture',
  'entity_picture_local',
  'supported_features',
  'display_precision',
  'editable',
  'order',
  // The members of a group have their own section.
  'entity_id',
]);

const LABELS = new Map([
  ['hvac_action', 'Activity'],
  ['hvac_modes', 'Modes'],
  ['hs_color', 'Hue and saturation'],
  ['rgb_color', 'Red, green and blue'],
  ['xy_color', 'Colour coordinates'],
  ['color_temp_kelvin', 'Colour temperature'],
  ['min_color_temp_kelvin', 'Warmest white'],
  ['max_color_temp_kelvin', 'Coolest white'],
  ['min_temp', 'Lowest target'],
  ['max_temp', 'Highest target'],
  ['target_temp_low', 'Heat to'],
  ['target_temp_high', 'Cool to'],
  ['target_temp_step', 'Target step'],
  ['device_class', 'Type'],
  ['unit_of_measurement', 'Unit'],
  ['gps_accuracy', 'GPS accuracy'],
  ['effect_list', 'Effects'],
  ['source_list', 'Sources'],
  ['sound_mode_list', 'Sound modes'],
  ['fan_speed_list', 'Fan speeds'],
  ['operation_list', 'Modes'],
  ['activity_list', 'Activities'],
  ['is_volume_muted', 'Muted'],
  ['is_closed', 'Closed'],
  ['particulate_matter_0_1', 'PM0.1'],
  ['particulate_matter_2_5', 'PM2.5'],
  ['particulate_matter_10', 'PM10'],
]);
const ABBREVIATION_PATTERN = /\b(id|url|ip|mac|ssid|rssi|uv)\b/gi;

const SECRET_NAME_PATTERN = /token|password|passcode|passphrase|secret|api_?key|(^|_)(pin|psk)$/i;
const URL_PARAMETER_PATTERN = /([?&][\w-]*(?:token|sig|key|password|secret)[\w-]*=)[^&\s]+/gi;
const URL_USER_PATTERN = /(\/\/)[^/\s@]+:[^/\s@]*@/g;

/** Removes secret keys at any depth, and the credentials inside URLs. */
function removeSecrets(value: unknown): unknown {
  if (typeof value === 'string') return value.replace(URL_PARAMETER_PATTERN, '$1…').replace(URL_USER_PATTERN, '$1');
  if (Array.isArray(value)) return value.map(removeSecrets);
  if (!isObject(value)) return value;
  const publicEntries = Object.entries(value).filter(([name]) => !SECRET_NAME_PATTERN.test(name));
  return Object.fromEntries(publicEntries.map(([name, item]) => [name, removeSecrets(item)]));
}

function getLabel(name: string): string {
  return (
    LABELS.get(name) ??
    formatIdentifier(name.replace('color', 'colour')).replace(ABBREVIATION_PATTERN, (word) => word.toUpperCase())
  );
}

/** Returns the attributes that have a value, in plain words and without credentials. */
export function getAttributeRows(entity: EntityState, context: DisplayContext): AttributeRow[] {
  return Object.entries(entity.attributes)
    .filter(([name, value]) => value !== null && !DISPLAY_NAMES.has(name) && !SECRET_NAME_PATTERN.test(name))
    .map(([name, value]) => ({
      name,
      label: getLabel(name),
      value: formatAttributeValue(entity, name, removeSecrets(value), context),
    }));
}
