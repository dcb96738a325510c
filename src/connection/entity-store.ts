import { AppError } from '../common/app-error';
import { Emitter } from '../common/emitter';
import { isObject } from '../common/parse';
import { applyPrediction, type EntityState, type StatePrediction } from '../entities/entity-state';
import type { Scheduler, Unsubscribe } from '../platform/core';
import type { CacheTable } from '../storage/cache';
import { CachedMap } from '../storage/cached-map';
import {
  applyDifference,
  expandState,
  isSameState,
  parseState,
  type StoredState,
  toCachedState,
} from './compressed-state';

export const MAX_ENTITY_COUNT = 50_000;

/** The states of one hub: live while the socket is open, otherwise as last known. */
export class EntityStore {
  /** Emits the id of an entity whose state or prediction changed outside a complete snapshot. */
  readonly onEntityChange = new Emitter<string>();
  /** Emits after a complete snapshot, and when entities are added or removed. Any state may have changed. */
  readonly onBulkChange = new Emitter();
  /** Emits the id of an entity that got its first listener. */
  readonly onObserve = new Emitter<string>();
  readonly onObserveAll = new Emitter();
  private readonly states: CachedMap<StoredState>;
  private readonly predictedStates = new Map<string, EntityState>();
  private readonly emitters = new Map<string, Emitter>();
  private allObserverCount = 0;

  constructor(
    table: CacheTable,
    private readonly scheduler: Scheduler,
  ) {
    this.states = new CachedMap<StoredState>({ table, scheduler, decode: parseState, encode: toCachedState });
  }

  /** The state to show: the prediction while a call is pending, else the hub's. Keeps its identity until it changes. */
  get(entityId: string): EntityState | undefined {
    return this.predictedStates.get(entityId) ?? this.getReported(entityId);
  }

  /** The state that the hub last reported. */
  getReported(entityId: string): EntityState | undefined {
    const state = this.states.get(entityId);
    return state && (state.entity ??= expandState(entityId, state));
  }

  /** Every entity id. Before the first snapshot this reads the whole cache, so keep it off the start-up path. */
  getEntityIds(): string[] {
    return [...this.states.getAll().keys()];
  }

  /** An unobserved sensor's state can be some minutes old (`SensorFilter`). A listener makes it live. */
  subscribe(entityId: string, listener: () => void): Unsubscribe {
    const emitter = this.emitters.get(entityId) ?? new Emitter();
    this.emitters.set(entityId, emitter);
    const unsubscribe = emitter.subscribe(listener);
    if (emitter.listenerCount === 1) this.onObserve.emit(entityId);
    return () => {
      unsubscribe();
      if (emitter.listenerCount === 0 && this.emitters.get(entityId) === emitter) this.emitters.delete(entityId);
    };
  }

  /** Keeps every sensor live until the returned function is called, for a screen that reads the whole home. */
  observeAll(): Unsubscribe {
    this.allObserverCount += 1;
    this.onObserveAll.emit();
    return () => void (this.allObserverCount -= 1);
  }

  isObserved(entityId: string): boolean {
    return this.allObserverCount > 0 || this.emitters.has(entityId);
  }

  /** The entities that have a listener. */
  getObservedIds(): string[] {
    return [...this.emitters.keys()];
  }

  /** Shows `prediction` until the entity's next change, or until the returned function is called. */
  showPrediction(entityId: string, prediction: StatePrediction): Unsubscribe {
    const entity = this.get(entityId);
    const predictedState = entity && applyPrediction(entity, prediction, this.scheduler.getTimeMs());
    if (predictedState) {
      this.predictedStates.set(entityId, predictedState);
      this.notifyEntity(entityId);
    }
    return () => {
      if (!predictedState || this.predictedStates.get(entityId) !== predictedState) return;
      this.predictedStates.delete(entityId);
      this.notifyEntity(entityId);
    };
  }

  /** Replaces all states with those of a complete snapshot. Throws `tooManyEntities` and keeps the old ones. */
  replaceStates(snapshot: Record<string, unknown>): void {
    const states = parseSnapshot(snapshot);
    const previousStates = this.states.getLoaded();
    const changedIds = this.getObservedIds().filter((entityId) => !previousStates.has(entityId));
    previousStates.forEach((previous, entityId) => {
      const current = states.get(entityId);
      if (current && isSameState(previous, current)) current.entity = previous.entity;
      else changedIds.push(entityId);
    });
    this.states.replaceAll(states, isSameState);
    this.notifyBulkChange(changedIds);
  }

  /** Adds or overwrites the states of a partial snapshot. */
  mergeStates(snapshot: Record<string, unknown>): void {
    const changedIds: string[] = [];
    let hasAddition = false;
    for (const [entityId, state] of parseSnapshot(snapshot)) {
      const previous = this.states.get(entityId);
      if (previous && isSameState(previous, state) && JSON.stringify(previous.a) === JSON.stringify(state.a)) continue;
      this.states.set(entityId, state);
      changedIds.push(entityId);
      hasAddition ||= !previous;
    }
    if (hasAddition) this.notifyBulkChange(changedIds);
    else for (const entityId of changedIds) this.notifyReport(entityId);
  }

  /** Applies a `subscribe_entities` event that follows the snapshot. */
  applyEvent({ a: additions, c: differences, r: removals }: Record<string, unknown>): void {
    if (isObject(additions)) this.mergeStates(additions);
    if (isObject(differences)) {
      for (const entityId in differences) this.applyEntityDifference(entityId, differences[entityId]);
    }
    if (Array.isArray(removals)) {
      const entityIds = removals.filter((entityId) => typeof entityId === 'string');
      for (const entityId of entityIds) this.states.delete(entityId);
      this.notifyBulkChange(entityIds);
    }
  }

  saveNow(): void {
    this.states.saveNow();
  }

  /** Discards everything in memory. Later reads go to the cache. */
  reset(): void {
    const loadedIds = [...this.states.getLoaded().keys()];
    this.states.reset();
    this.notifyBulkChange(loadedIds);
  }

  private applyEntityDifference(entityId: string, difference: unknown): void {
    const state = this.states.get(entityId);
    if (!state || !isObject(difference)) return;
    applyDifference(state, difference);
    this.states.markChanged(entityId);
    this.notifyReport(entityId);
  }

  /** A state that the hub reports ends the entity's prediction. */
  private notifyReport(entityId: string): void {
    this.predictedStates.delete(entityId);
    this.notifyEntity(entityId);
  }

  private notifyEntity(entityId: string): void {
    this.emitters.get(entityId)?.emit();
    this.onEntityChange.emit(entityId);
  }

  private notifyBulkChange(changedIds: string[]): void {
    for (const entityId of changedIds) this.predictedStates.delete(entityId);
    for (const entityId of changedIds) this.emitters.get(entityId)?.emit();
    this.onBulkChange.emit();
  }
}

function parseSnapshot(snapshot: Record<string, unknown>): Map<string, StoredState> {
  const entityIds = Object.keys(snapshot);
  if (entityIds.length > MAX_ENTITY_COUNT) {
    throw new AppError('tooManyEntities', `entityCount=${entityIds.length} exceeds ${MAX_ENTITY_COUNT}.`);
  }
  const states = new Map<string, StoredState>();
  for (const entityId of entityIds) {
    const state = parseState(snapshot[entityId]);
    if (state) states.set(entityId, state);
  }
  return states;
}
