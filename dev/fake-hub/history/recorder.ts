import type { Hub } from '../core/hub';
import { createTimestamp } from '../core/values';
import type { FakeEntity } from '../home/types';
import { DAY_SECONDS, generateStates, HOUR_SECONDS, type RecordedState } from './generated-states';

const STATE_RETENTION_SECONDS = 10 * DAY_SECONDS;
/** Two periods of 30 days, so that the longest range has one to be compared with. */
const STATISTICS_AGE_SECONDS = 61 * DAY_SECONDS;
/** Bounds the memory of a hub under load. */
const MAX_LIVE_STATE_COUNT = 5_000;

/** One hour, from `start` in epoch seconds. */
export interface Statistic {
  start: number;
  mean?: number;
  min?: number;
  max?: number;
  change?: number;
}

function compileStatistics(states: RecordedState[], isTotal: boolean): Statistic[] {
  const numericStates = states.filter(({ state }) => Number.isFinite(Number(state)));
  const statesByHour = Map.groupBy(numericStates, ({ time }) => Math.floor(time / HOUR_SECONDS) * HOUR_SECONDS);
  let previousReading = Number(numericStates[0]?.state);
  return [...statesByHour].map(([start, hourStates]) => {
    const values = hourStates.map(({ state }) => Number(state));
    const reading = values.at(-1) ?? previousReading;
    const change = reading - previousReading;
    previousReading = reading;
    if (isTotal) return { start, change };
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    return { start, mean, min: Math.min(...values), max: Math.max(...values) };
  });
}

/** The past of the home's entities is generated on demand. Changes while the hub runs are stored. */
export class Recorder {
  private readonly hub: Hub;
  private readonly startTime = createTimestamp();
  private readonly homeEntities: Map<string, FakeEntity>;
  private readonly storedStates = new Map<string, RecordedState[]>();
  private readonly importedStatistics = new Map<string, Statistic[]>();

  constructor(hub: Hub) {
    this.hub = hub;
    this.homeEntities = new Map(hub.home.entities.map((entity) => [entity.entityId, entity]));
    hub.states.subscribe(({ entityId, newState }) => {
      if (!newState) return;
      const states = this.storedStates.get(entityId) ?? [];
      states.push({ state: newState.state, attributes: newState.attributes, time: newState.lastUpdated });
      this.storedStates.set(
        entityId,
        states.length > 2 * MAX_LIVE_STATE_COUNT ? states.slice(-MAX_LIVE_STATE_COUNT) : states,
      );
    });
  }

  /** In time order. Consecutive states can be equal. */
  getStates(entityId: string): RecordedState[] {
    return this.getStatesSince(entityId, this.startTime - STATE_RETENTION_SECONDS);
  }

  /** Makes `states`, in time order, the entity's whole past. */
  replaceStates(entityId: string, states: RecordedState[]): void {
    this.homeEntities.delete(entityId);
    this.storedStates.set(entityId, states);
  }

  /** The completed hours. As on a real hub, an entity that a test gave a past has only imported statistics. */
  getStatistics(entityId: string): Statistic[] {
    const stateClass = this.homeEntities.has(entityId) && this.hub.states.get(entityId)?.attributes.state_class;
    if (!stateClass) return this.importedStatistics.get(entityId) ?? [];
    const states = this.getStatesSince(entityId, this.startTime - STATISTICS_AGE_SECONDS);
    const now = createTimestamp();
    return compileStatistics(states, stateClass !== 'measurement').filter(({ start }) => start + HOUR_SECONDS <= now);
  }

  importStatistics(entityId: string, statistics: Statistic[]): void {
    this.importedStatistics.set(entityId, statistics);
  }

  private getStatesSince(entityId: string, startTime: number): RecordedState[] {
    const entity = this.homeEntities.get(entityId);
    const pastStates = entity ? generateStates(entity, startTime, this.startTime - entity.ageSeconds) : [];
    return [...pastStates, ...(this.storedStates.get(entityId) ?? [])];
  }
}
