import { isObject } from '../../common/parse';
import {
  type EntityState,
  formatIdentifier,
  getNumberAttribute,
  getServiceLabel,
  getStringListAttribute,
  hasFeature,
} from '../../entities';
import type { FeatureFilter, FieldDescription, ServiceDescription } from '../../hub/services';
import type { FieldInput, FieldOption } from './field-values';

/** Its fields are the script's variables, which the call holds under `variables`. */
export const RUN_SCRIPT_SERVICE_ID = 'script.turn_on';

const GROUP_SERVICES = ['turn_on', 'turn_off', 'toggle'];
const SIMPLE_INPUT_TYPES = ['duration', 'time', 'date', 'datetime'] as const;
const BOOLEAN_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];
/** For a hub without translations: the fields whose key is not made of plain words. */
const FIELD_LABELS: Record<string, string> = {
  brightness_pct: 'Brightness',
  brightness_step_pct: 'Brightness step',
  color_temp_kelvin: 'Colour temperature',
  rgb_color: 'Colour',
  hs_color: 'Hue and saturation',
  hvac_mode: 'Mode',
  target_temp_low: 'Lowest temperature',
  target_temp_high: 'Highest temperature',
};

export interface ServiceField {
  key: string;
  label: string;
  description: string | undefined;
  isRequired: boolean;
  isAdvanced: boolean;
  input: FieldInput;
}

export interface ServiceOption {
  /** `<domain>.<service>`. */
  id: string;
  label: string;
  fields: ServiceField[];
}

/** A group has no services of its own that act on its members. */
export function getServiceDomain(entityDomain: string): string {
  return entityDomain === 'group' ? 'homeassistant' : entityDomain;
}

function supportsFeatures(entity: EntityState, filter: FeatureFilter): boolean {
  return !filter || filter.some((bits) => [bits].flat().every((bit) => hasFeature(entity, bit)));
}

/** The hub shows a field when the entity matches any one of its conditions. */
function isFieldSupported(entity: EntityState, { filter }: FieldDescription): boolean {
  if (!filter) return true;
  const matchesAttribute = Object.entries(filter.attribute ?? {}).some(([name, values]) =>
    [entity.attributes[name]].flat().some((value) => values.includes(value)),
  );
  return matchesAttribute || (!!filter.supported_features && supportsFeatures(entity, filter.supported_features));
}

function createChoice(values: unknown[]): FieldInput {
  const options = values.map((value): FieldOption => {
    if (!isObject(value)) return { value, label: formatIdentifier(String(value)) };
    return { value: value.value, label: String(value.label ?? value.value) };
  });
  return options.length > 0 ? { type: 'choice', options } : { type: 'text' };
}

/** An entity lists the values of `effect` in `effect_list`, those of `fan_mode` in `fan_modes`, and so on. */
function listEntityValues(entity: EntityState, name: string): string[] {
  const listNames = [`${name}_list`, `${name}s`, `available_${name}s`, `${name.replace(/_mode$/, '')}_list`];
  return listNames.map((listName) => getStringListAttribute(entity, listName)).find(({ length }) => length > 0) ?? [];
}

/** The selector's range covers every device. The entity's own is narrower. */
function createNumberInput(entity: EntityState, key: string, options: Record<string, unknown>): FieldInput {
  const suffix = /^(temperature|target_temp_\w+)$/.test(key) ? '_temp' : `_${key}`;
  const getLimit = (limit: 'min' | 'max'): number | undefined =>
    getNumberAttribute(entity, key === 'value' ? limit : limit + suffix) ??
    (typeof options[limit] === 'number' ? options[limit] : undefined);
  const unit = options.unit_of_measurement ?? options.unit;
  return {
    type: 'number',
    min: getLimit('min'),
    max: getLimit('max'),
    unit: typeof unit === 'string' ? unit : undefined,
  };
}

function createInput(entity: EntityState, { key, selector = { text: {} } }: FieldDescription): FieldInput {
  const [type, rawOptions] = Object.entries(selector)[0] ?? [];
  const options = isObject(rawOptions) ? rawOptions : {};
  if (options.multiple === true && type !== 'object') return { type: 'list' };
  switch (type) {
    case 'number':
    case 'color_temp':
      return createNumberInput(entity, key, options);
    case 'boolean':
      return { type: 'choice', options: BOOLEAN_OPTIONS };
    case 'constant':
      return createChoice([options]);
    case 'select':
      return createChoice(Array.isArray(options.options) && !options.custom_value ? options.options : []);
    case 'state':
    case 'text':
      return createChoice(listEntityValues(entity, typeof options.attribute === 'string' ? options.attribute : key));
    case 'color_rgb':
      return { type: 'color' };
    case 'entity':
      return { type: 'entity' };
    default:
      return { type: SIMPLE_INPUT_TYPES.find((simpleType) => simpleType === type) ?? 'object' };
  }
}

function createField(entity: EntityState, field: FieldDescription): ServiceField {
  const input = createInput(entity, field);
  const isRequired = field.required ?? false;
  const example = input.type === 'object' && typeof field.example === 'string' ? field.example : null;
  return {
    key: field.key,
    label: field.name ?? FIELD_LABELS[field.key] ?? formatIdentifier(field.key),
    description: example ? `For example: ${example.replace(/^\[|\]$/g, '')}` : field.description,
    isRequired,
    isAdvanced: !isRequired && (field.advanced === true || input.type === 'object'),
    input,
  };
}

/** The hub describes a script's variables as the fields of the service that is named after the script. */
function findScriptVariables(script: EntityState, descriptions: ServiceDescription[]): FieldDescription[] {
  return descriptions.find(({ domain, service }) => `${domain}.${service}` === script.entityId)?.fields ?? [];
}

/** The services that `entity` supports, with the fields that apply to it. A code is asked for at each use instead. */
export function listServiceOptions(entity: EntityState, descriptions: ServiceDescription[]): ServiceOption[] {
  const isSupported = ({ domain, service, hasTarget, entityFilters }: ServiceDescription): boolean =>
    (domain === entity.domain ? hasTarget : GROUP_SERVICES.includes(service)) &&
    (entityFilters.length === 0 || entityFilters.some((filter) => supportsFeatures(entity, filter.supported_features)));

  return descriptions.filter(isSupported).map(({ domain, service, name, fields }) => {
    const id = `${domain}.${service}`;
    return {
      id,
      label: name ?? getServiceLabel({ domain, service, target: {}, data: {} }),
      fields: (id === RUN_SCRIPT_SERVICE_ID ? findScriptVariables(entity, descriptions) : fields)
        .filter((field) => field.key !== 'code' && isFieldSupported(entity, field))
        .map((field) => createField(entity, field)),
    };
  });
}
