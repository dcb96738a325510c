import { isObject } from '../common/parse';
import { type Attributes, createEntityState, type EntityState } from '../entities/entity-state';

/** A state as `subscribe_entities` sends it. The store keeps these and builds an `EntityState` on demand. */
export interface CompressedState {
  s: string;
  a?: unknown;
  /** Last changed, in seconds since the Unix epoch. */
  lc?: unknown;
  /** Last updated. Absent when it equals `lc`. */
  lu?: unknown;
}

export function isCompressedState(value: unknown): value is CompressedState {
  return isObject(value) && typeof value.s === 'string';
}

function getAttributes({ a }: CompressedState): Attributes {
  return isObject(a) ? a : {};
}

export function expandState(entityId: string, state: CompressedState): EntityState {
  const lastChanged = typeof state.lc === 'number' ? state.lc * 1000 : 0;
  return createEntityState(entityId, state.s, getAttributes(state), lastChanged);
}

export function isSameState(previous: CompressedState, current: CompressedState): boolean {
  return previous.s === current.s && previous.lc === current.lc && previous.lu === current.lu;
}

/** Changes `state` in place. Its attributes object is replaced, because an `EntityState` may share it. */
export function applyDifference(state: CompressedState, difference: Record<string, unknown>): void {
  const additions = difference['+'];
  if (isObject(additions)) {
    if (typeof additions.s === 'string') state.s = additions.s;
    if (additions.lc !== undefined) state.lc = additions.lc;
    state.lu = additions.lu;
    if (isObject(additions.a)) state.a = { ...getAttributes(state), ...additions.a };
  }
  const removals = difference['-'];
  if (isObject(removals) && Array.isArray(removals.a)) {
    const removedNames = removals.a;
    state.a = Object.fromEntries(Object.entries(getAttributes(state)).filter(([name]) => !removedNames.includes(name)));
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
