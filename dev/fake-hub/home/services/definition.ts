export type Attributes = Record<string, unknown>;
export type ServiceData = Record<string, unknown>;

export interface ServiceEntity {
  entityId: string;
  state: string;
  attributes: Attributes;
}

export interface ServiceFailure {
  error: { code: string; message: string };
}

/** `attributes` is merged into the entity's attributes. */
export interface StateChange {
  state?: string;
  attributes?: Attributes;
}

export interface FieldDescription {
  required?: boolean;
  selector: Record<string, Attributes>;
}

export interface ServiceDefinition {
  /** The entity must have at least one of these `supported_features` bits. */
  features?: number;
  fields?: Record<string, FieldDescription>;
  apply(entity: ServiceEntity, data: ServiceData, nowMs: number): StateChange | ServiceFailure;
}

export type DomainServices = Record<string, ServiceDefinition>;

export const TEXT_FIELD: FieldDescription = { selector: { text: { multiline: false, multiple: false } } };
export const BOOLEAN_FIELD: FieldDescription = { selector: { boolean: {} } };
export const OBJECT_FIELD: FieldDescription = { selector: { object: { multiple: false } } };
export const PERCENT_FIELD = createNumberField(0, 100, 1, '%');

export function createNumberField(min: number, max: number, step: number, unit?: string): FieldDescription {
  return { selector: { number: { min, max, step, mode: 'slider', ...(unit && { unit_of_measurement: unit }) } } };
}

export function createSelectField(options: string[]): FieldDescription {
  return { selector: { select: { options, multiple: false, custom_value: false, sort: false } } };
}

/** A choice among the values of `attribute`, or among the entity's states without it. */
export function createStateField(attribute?: string): FieldDescription {
  return { selector: { state: attribute ? { attribute } : { hide_states: ['unavailable', 'unknown'] } } };
}

export function requireField(field: FieldDescription): FieldDescription {
  return { ...field, required: true };
}

export function createFailure(message: string, code = 'service_validation_error'): ServiceFailure {
  return { error: { code, message } };
}

export function hasFeature(entity: ServiceEntity, bits: number): boolean {
  return (Number(entity.attributes.supported_features) & bits) !== 0;
}

/** Returns a failure unless `value` is in the list attribute `listName`. */
export function checkOption(entity: ServiceEntity, listName: string, value: unknown): ServiceFailure | undefined {
  const options = entity.attributes[listName];
  if (Array.isArray(options) && options.includes(value)) return undefined;
  return createFailure(`${String(value)} is not in ${listName} of ${entity.entityId}`);
}

/** Returns a failure when `value` is outside the numeric attributes `minName` and `maxName`. */
export function checkRange(
  entity: ServiceEntity,
  minName: string,
  maxName: string,
  value: number,
): ServiceFailure | undefined {
  const min = Number(entity.attributes[minName] ?? -Infinity);
  const max = Number(entity.attributes[maxName] ?? Infinity);
  if (value >= min && value <= max) return undefined;
  return createFailure(`${value} is outside the range ${min} to ${max} of ${entity.entityId}`);
}

export function defineStateService(state: string, features?: number): ServiceDefinition {
  return { features, apply: () => ({ state }) };
}

/** A service that copies the field `name` to the attribute of the same name. */
export function defineAttributeService(name: string, field: FieldDescription, features: number): ServiceDefinition {
  return {
    features,
    fields: { [name]: requireField(field) },
    apply: (_, data) => ({ attributes: { [name]: data[name] } }),
  };
}

/** Like `defineAttributeService`, for a value that must be in the list attribute `listName`. */
export function defineOptionService(name: string, listName: string, features: number): ServiceDefinition {
  return {
    features,
    fields: { [name]: requireField(createStateField(name)) },
    apply: (entity, data) => checkOption(entity, listName, data[name]) ?? { attributes: { [name]: data[name] } },
  };
}

export function definePowerServices(
  turnOn = defineStateService('on'),
  turnOff = defineStateService('off'),
): DomainServices {
  return {
    turn_on: turnOn,
    turn_off: turnOff,
    toggle: {
      features: turnOn.features,
      apply: (entity, data, nowMs) => (entity.state === 'off' ? turnOn : turnOff).apply(entity, data, nowMs),
    },
  };
}

/** Formats a time as the hub does, with a numeric UTC offset. */
export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString().replace('Z', '000+00:00');
}
