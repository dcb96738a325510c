import type { FakeEntity } from '../home/types';
import { createContext, type Context } from './event-bus';
import { createTimestamp, formatTimestamp, getDomain, type JsonObject } from './values';

export interface HubState {
  entityId: string;
  state: string;
  attributes: JsonObject;
  /** Epoch seconds. */
  lastChanged: number;
  /** Epoch seconds. */
  lastUpdated: number;
  context: Context;
}

export interface StateChange {
  entityId: string;
  oldState: HubState | undefined;
  newState: HubState | undefined;
}

/** The format of `get_states`, `state_changed` and the REST API. */
export function serializeState(state: HubState): JsonObject {
  return {
    entity_id: state.entityId,
    state: state.state,
    attributes: state.attributes,
    last_changed: formatTimestamp(state.lastChanged),
    last_reported: formatTimestamp(state.lastUpdated),
    last_updated: formatTimestamp(state.lastUpdated),
    context: state.context,
  };
}

export function isSameJson(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

export class StateMachine {
  private readonly states = new Map<string, HubState>();
  private readonly listeners = new Set<(change: StateChange) => void>();

  constructor(entities: FakeEntity[]) {
    const startTime = createTimestamp();
    const context = createContext();
    for (const { entityId, state, attributes, ageSeconds } of entities) {
      const lastChanged = startTime - ageSeconds;
      this.states.set(entityId, { entityId, state, attributes, lastChanged, lastUpdated: lastChanged, context });
    }
  }

  get(entityId: string): HubState | undefined {
    return this.states.get(entityId);
  }

  getAll(domain?: string): HubState[] {
    const states = [...this.states.values()];
    return domain === undefined ? states : states.filter(({ entityId }) => getDomain(entityId) === domain);
  }

  /** Replaces all attributes, omitting undefined ones. A write that changes nothing notifies no listener. */
  set(entityId: string, state: string, newAttributes: JsonObject, context = createContext()): void {
    const attributes = Object.fromEntries(Object.entries(newAttributes).filter(([, value]) => value !== undefined));
    const oldState = this.states.get(entityId);
    const isSameState = oldState?.state === state;
    if (isSameState && isSameJson(oldState.attributes, attributes)) return;
    const lastUpdated = createTimestamp();
    const lastChanged = isSameState ? oldState.lastChanged : lastUpdated;
    const newState = { entityId, state, attributes, lastChanged, lastUpdated, context };
    this.states.set(entityId, newState);
    this.notifyListeners({ entityId, oldState, newState });
  }

  remove(entityId: string): void {
    const oldState = this.states.get(entityId);
    if (!oldState) return;
    this.states.delete(entityId);
    this.notifyListeners({ entityId, oldState, newState: undefined });
  }

  subscribe(listener: (change: StateChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private notifyListeners(change: StateChange): void {
    for (const listener of this.listeners) listener(change);
  }
}
