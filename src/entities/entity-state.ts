/** Attribute values come from integrations and can have any type. */
export type Attributes = Readonly<Record<string, unknown>>;

export interface EntityState {
  entityId: string;
  domain: string;
  state: string;
  attributes: Attributes;
  /** Milliseconds since the Unix epoch. */
  lastChanged: number;
  /** The `friendly_name` attribute, or a name derived from `entityId`. */
  friendlyName: string;
}

/** The expected effect of a service call, shown until the hub reports the real one. */
export interface StatePrediction {
  state?: string;
  attributes?: Attributes;
}

export function isEntityId(text: string): boolean {
  return /^[a-z0-9_]+\.[a-z0-9_]+$/.test(text);
}

export function getDomain(entityId: string): string {
  return entityId.slice(0, entityId.indexOf('.'));
}

function deriveName(entityId: string): string {
  const words = entityId.slice(entityId.indexOf('.') + 1).replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function createEntityState(
  entityId: string,
  state: string,
  attributes: Attributes,
  lastChanged: number,
): EntityState {
  const name = attributes.friendly_name;
  const friendlyName = typeof name === 'string' && name.trim() !== '' ? name : deriveName(entityId);
  return { entityId, domain: getDomain(entityId), state, attributes, lastChanged, friendlyName };
}

export function applyPrediction(entity: EntityState, prediction: StatePrediction, nowMs: number): EntityState {
  const state = prediction.state ?? entity.state;
  return {
    ...entity,
    state,
    attributes: { ...entity.attributes, ...prediction.attributes },
    lastChanged: state === entity.state ? entity.lastChanged : nowMs,
  };
}
