import type { EntityState } from './entity-state';

type AttributeSource = Pick<EntityState, 'attributes'>;

const INACTIVE_STATES = new Set(['off', 'standby', 'idle', 'closed', 'docked', 'disarmed', 'not_home']);

/** Whether `state` says that a device is not in use, as opposed to an activity, a reading or an option. */
export function isInactiveState(state: string): boolean {
  return INACTIVE_STATES.has(state);
}

/** Whether `state` is one of the two that the hub reports in place of a value. */
export function isMissingState(state: string): boolean {
  return state === 'unavailable' || state === 'unknown';
}

/** An entity in the state `unknown` is available: the hub accepts its services. */
export function isAvailable(entity: Pick<EntityState, 'state'>): boolean {
  return entity.state !== 'unavailable';
}

export function getNumberAttribute(entity: AttributeSource, name: string): number | null {
  const value = entity.attributes[name];
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

export function getStringAttribute(entity: AttributeSource, name: string): string | null {
  const value = entity.attributes[name];
  return typeof value === 'string' ? value : null;
}

/** Omits the items that are not strings. */
export function getStringListAttribute(entity: AttributeSource, name: string): string[] {
  const value = entity.attributes[name];
  return Array.isArray(value) ? value.filter((item) => typeof item === 'string') : [];
}

export function getBooleanAttribute(entity: AttributeSource, name: string): boolean | null {
  const value = entity.attributes[name];
  return typeof value === 'boolean' ? value : null;
}

export function getDeviceClass(entity: AttributeSource): string | null {
  return getStringAttribute(entity, 'device_class');
}

export function hasFeature(entity: AttributeSource, bit: number): boolean {
  return ((getNumberAttribute(entity, 'supported_features') ?? 0) & bit) !== 0;
}
