import { ACCESS_SERVICES } from './access';
import { APPLIANCE_SERVICES } from './appliances';
import { CLIMATE_SERVICES } from './climate';
import {
  createFailure,
  hasFeature,
  type Attributes,
  type DomainServices,
  type FieldDescription,
  type ServiceData,
  type ServiceDefinition,
  type ServiceEntity,
  type ServiceFailure,
} from './definition';
import { INPUT_SERVICES } from './inputs';
import { POWER_SERVICES } from './power';

export type ServiceResult = { state: string; attributes: Attributes } | ServiceFailure;

export interface ServiceDescription {
  fields: Record<string, FieldDescription>;
  target: { entity: { domain: string[]; supported_features?: number[] }[] };
}

const SERVICES: Record<string, DomainServices> = {
  ...POWER_SERVICES,
  ...ACCESS_SERVICES,
  ...CLIMATE_SERVICES,
  ...APPLIANCE_SERVICES,
  ...INPUT_SERVICES,
};

function findFieldError(name: string, field: FieldDescription, value: unknown): string | undefined {
  if (value === undefined) return field.required ? `required key not provided @ data['${name}']` : undefined;
  if (!field.selector.number) return undefined;
  const { min = -Infinity, max = Infinity } = field.selector.number;
  const isInRange = Number(value) >= Number(min) && Number(value) <= Number(max);
  return isInRange ? undefined : `expected a number from ${String(min)} to ${String(max)} @ data['${name}']`;
}

/** Returns the state and the complete attributes of `entity` after a service of its own domain has finished. */
export function applyService(
  entity: ServiceEntity,
  service: string,
  data: ServiceData,
  nowMs: number = Date.now(),
): ServiceResult {
  const domain = entity.entityId.slice(0, entity.entityId.indexOf('.'));
  const definition = SERVICES[domain]?.[service];
  if (!definition) return createFailure(`Service ${domain}.${service} not found.`, 'not_found');

  for (const [name, field] of Object.entries(definition.fields ?? {})) {
    const message = findFieldError(name, field, data[name]);
    if (message) return createFailure(message, 'invalid_format');
  }
  // The hub skips an unavailable entity and reports success.
  if (entity.state === 'unavailable') return { state: entity.state, attributes: entity.attributes };
  if (definition.features && !hasFeature(entity, definition.features)) {
    return createFailure(`Entity ${entity.entityId} does not support action ${domain}.${service}`);
  }

  const change = definition.apply(entity, data, nowMs);
  if ('error' in change) return change;
  const entries = Object.entries({ ...entity.attributes, ...change.attributes });
  return {
    state: change.state ?? entity.state,
    attributes: Object.fromEntries(entries.filter(([, value]) => value !== undefined)),
  };
}

function describeService(domain: string, { fields = {}, features }: ServiceDefinition): ServiceDescription {
  if (!features) return { fields, target: { entity: [{ domain: [domain] }] } };
  // The hub lists alternative features as separate numbers.
  const bits = Array.from({ length: 31 }, (_, index) => 1 << index).filter((bit) => features & bit);
  return { fields, target: { entity: [{ domain: [domain], supported_features: bits }] } };
}

/** The result of `get_services`. Names are in the translation category `services`. */
export const SERVICE_DESCRIPTIONS: Record<string, Record<string, ServiceDescription>> = Object.fromEntries(
  Object.entries(SERVICES).map(([domain, services]) => [
    domain,
    Object.fromEntries(
      Object.entries(services).map(([name, definition]) => [name, describeService(domain, definition)]),
    ),
  ]),
);
