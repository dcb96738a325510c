import { performance } from 'node:perf_hooks';
import { clearInterval, setInterval } from 'node:timers';
import type { Hub } from './core/hub';
import type { HubState } from './core/state-machine';

const TICK_INTERVAL_MS = 10;

export interface LoadOptions {
  changesPerSecond: number;
  /** Changed in rotation. By default, every sensor with a numeric state. */
  entityIds?: string[];
}

export interface LoadGenerator {
  readonly changeCount: number;
  stop(): void;
}

function hasNumericState({ state }: HubState): boolean {
  return state !== '' && Number.isFinite(Number(state));
}

/** A number rises by 1 on even passes and falls on odd ones. Any other state alternates between on and off. */
function getNextState(entity: HubState, passIndex: number): string {
  if (!hasNumericState(entity)) return entity.state === 'on' ? 'off' : 'on';
  return String(Number((Number(entity.state) + (passIndex % 2 === 0 ? 1 : -1)).toFixed(3)));
}

export function startLoadGenerator(hub: Hub, options: LoadOptions): LoadGenerator {
  const sensors = hub.states.getAll('sensor').filter(hasNumericState);
  const entityIds = options.entityIds ?? sensors.map(({ entityId }) => entityId);
  if (entityIds.length === 0) throw new Error('entityIds is empty, or the home has no numeric sensor');
  const startTimeMs = performance.now();
  let changeCount = 0;

  const timer = setInterval(() => {
    const dueCount = Math.floor(((performance.now() - startTimeMs) / 1000) * options.changesPerSecond);
    for (; changeCount < dueCount; changeCount += 1) {
      const entity = hub.states.get(entityIds[changeCount % entityIds.length] ?? '');
      const passIndex = Math.floor(changeCount / entityIds.length);
      if (entity) hub.states.set(entity.entityId, getNextState(entity, passIndex), entity.attributes);
    }
  }, TICK_INTERVAL_MS);
  hub.lifecycle.once('stop', () => clearInterval(timer));

  return {
    get changeCount() {
      return changeCount;
    },
    stop: () => clearInterval(timer),
  };
}
