import { isObject } from '../common/parse';
import { type Attributes, createEntityState, type EntityState } from '../entities/entity-state';

/** A state in the form of `subscribe_entities`, without its context. */
export interface CompressedState {
  s: string;
  a?: unknown;
  /** Last changed, in seconds since the Unix epoch. */
  lc?: unknown;
  /** Last updated. Absent when it equals `lc`. */
  lu?: unknown;
}

/** What the store keeps of an entity. `entity` is built at the first read, since most entities are never shown. */
export interface StoredState extends CompressedState {
  entity: EntityState | undefined;
}

/** Returns undefined when `value` is not a compressed state. */
export function parseState(value: unknown): StoredState | undefined {
  // Only an object can have an `s`. This runs for every entity of a snapshot, where `isObject` costs 6 % of the time.
  const state = value as Partial<CompressedState> | null | undefined;
  if (typeof state?.s !== 'string') return undefined;
  return { s: state.s, a: state.a, lc: state.lc, lu: state.lu, entity: undefined };
}

function getAttributes({ a }: CompressedState): Attributes {
  return isObject(a) ? a : {};
}

function getLastChangedMs({ lc }: CompressedState): number {
  return typeof lc === 'number' ? lc * 1000 : 0;
}

export function expandState(entityId: string, state: CompressedState): EntityState {
  return createEntityState(entityId, state.s, getAttributes(state), getLastChangedMs(state));
}

export function isSameState(previous: CompressedState, current: CompressedState): boolean {
  return previous.s === current.s && previous.lc === current.lc && previous.lu === current.lu;
}

function changeAttributes(state: CompressedState, additions: unknown, removals: unknown): Attributes {
  const attributes = { ...getAttributes(state), ...(isObject(additions) && additions) };
  const removedNames = isObject(removals) ? removals.a : undefined;
  if (!Array.isArray(removedNames)) return attributes;
  return Object.fromEntries(Object.entries(attributes).filter(([name]) => !removedNames.includes(name)));
}

/** Changes `state` in place, except for its attributes and its `entity`, which readers may hold. */
export function applyDifference(state: StoredState, difference: Record<string, unknown>): void {
  const { '+': additions, '-': removals } = difference;
  let addedAttributes: unknown;
  if (isObject(additions)) {
    if (typeof additions.s === 'string') state.s = additions.s;
    if (additions.lc !== undefined) state.lc = additions.lc;
    state.lu = additions.lu;
    addedAttributes = additions.a;
  }

  if (addedAttributes !== undefined || removals !== undefined) {
    state.a = changeAttributes(state, addedAttributes, removals);
    state.entity = undefined;
  } else if (state.entity) {
    // Most changes are a sensor's new value, which leaves the derived fields as they are.
    const { entityId, domain, attributes, friendlyName } = state.entity;
    state.entity = { entityId, domain, state: state.s, attributes, lastChanged: getLastChangedMs(state), friendlyName };
  }
}

function isTokenAttribute([name, value]: [string, unknown]): boolean {
  return name === 'access_token' || (typeof value === 'string' && value.includes('token='));
}

/** The form that the cache holds: no context, no picture token and no password. */
export function toCachedState(state: CompressedState): CompressedState {
  const attributes = getAttributes(state);
  const { s, lc, lu } = state;
  if (attributes.mode === 'password') return { s: '', a: attributes };
  if (attributes.entity_picture === undefined && attributes.access_token === undefined) {
    return { s, a: attributes, lc, lu };
  }
  // With `lu` at 0, the state never equals a live one, so the next snapshot restores the picture.
  const publicAttributes = Object.fromEntries(Object.entries(attributes).filter((entry) => !isTokenAttribute(entry)));
  return { s, a: publicAttributes, lc, lu: 0 };
}
