import * as z from 'zod/mini';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import { isSameJson } from '../core/state-machine';
import { getDomain, type JsonObject } from '../core/values';
import { HOUR_SECONDS, type RecordedState } from './generated-states';
import { Recorder } from './recorder';

/** The domains whose attribute changes are significant, and whose rows are never minimal. */
const ATTRIBUTE_DOMAINS = ['climate', 'humidifier', 'water_heater'];

const rangeFields = { start_time: z.string(), end_time: z.optional(z.string()) };
const pastStatesSchema = z.object({
  entity_id: z.string(),
  attributes: z.record(z.string(), z.unknown()),
  states: z.array(z.object({ state: z.string(), timestamp: z.number() })),
});

interface Range {
  start: number;
  end: number;
}

function parseTime(text: string, name: string): number {
  const time = Date.parse(text) / 1000;
  if (Number.isNaN(time)) throw new CommandError(`invalid_${name}`, `Invalid ${name}`);
  return time;
}

function parseRange({ start_time, end_time }: { start_time: string; end_time?: string }): Range {
  return { start: parseTime(start_time, 'start_time'), end: end_time ? parseTime(end_time, 'end_time') : Infinity };
}

/** Returns the state in force at the start, dated to the start, and each significant change after it. */
function selectStates(states: RecordedState[], { start, end }: Range, hasAttributeChanges: boolean): RecordedState[] {
  const initialState = states.findLast(({ time }) => time <= start);
  const laterStates = states.filter(({ time }) => time > start && time < end);
  const rangeStates = initialState ? [{ ...initialState, time: start }, ...laterStates] : laterStates;
  return rangeStates.filter(({ state, attributes }, index) => {
    const previous = rangeStates[index - 1];
    return state !== previous?.state || (hasAttributeChanges && !isSameJson(attributes, previous.attributes));
  });
}

/** The hub omits an entity that has no rows. */
function collectRows(entityIds: string[], getRows: (entityId: string) => JsonObject[]): JsonObject {
  const entries = entityIds.map((entityId) => [entityId, getRows(entityId)] as const);
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}

function registerStateHistory(hub: Hub, recorder: Recorder): void {
  hub.commands.add(
    'history/history_during_period',
    {
      ...rangeFields,
      entity_ids: z.array(z.string()),
      minimal_response: z.optional(z.boolean()),
      no_attributes: z.optional(z.boolean()),
    },
    (message) => {
      const range = parseRange(message);
      if (range.start > Date.now() / 1000) return {};
      return collectRows(message.entity_ids, (entityId) => {
        const hasAttributeChanges = ATTRIBUTE_DOMAINS.includes(getDomain(entityId));
        const isMinimal = message.minimal_response && !hasAttributeChanges;
        return selectStates(recorder.getStates(entityId), range, hasAttributeChanges).map((row, index) => ({
          s: row.state,
          lu: row.time,
          a: message.no_attributes || (isMinimal && index > 0) ? undefined : row.attributes,
        }));
      });
    },
  );

  // The same service as in the real hub's test component, so that one test can give either hub a past.
  hub.services.add('companion_test', 'set_past_states', ({ data }) => {
    const { entity_id: entityId, attributes, states } = pastStatesSchema.parse(data);
    const pastStates = states
      .map(({ state, timestamp }) => ({ state, attributes, time: timestamp }))
      .sort((first, second) => first.time - second.time);
    hub.states.set(entityId, pastStates.at(-1)?.state ?? 'unknown', attributes);
    recorder.replaceStates(entityId, pastStates);
  });
}

function registerStatistics(hub: Hub, recorder: Recorder): void {
  hub.commands.add(
    'recorder/statistics_during_period',
    {
      ...rangeFields,
      statistic_ids: z.array(z.string()),
      period: z.literal('hour'),
      types: z.array(z.enum(['mean', 'min', 'max', 'change'])),
    },
    (message) => {
      const range = parseRange(message);
      return collectRows(message.statistic_ids, (entityId) =>
        recorder
          .getStatistics(entityId)
          .filter(({ start }) => start >= range.start && start < range.end)
          .map((statistic) => ({
            start: statistic.start * 1000,
            end: (statistic.start + HOUR_SECONDS) * 1000,
            ...Object.fromEntries(message.types.map((type) => [type, statistic[type]])),
          })),
      );
    },
  );

  const optionalNumber = z.optional(z.number());
  hub.commands.addAdminOnly(
    'recorder/import_statistics',
    {
      metadata: z.looseObject({ statistic_id: z.string() }),
      stats: z.array(
        z.object({
          start: z.string(),
          mean: optionalNumber,
          min: optionalNumber,
          max: optionalNumber,
          sum: optionalNumber,
        }),
      ),
    },
    ({ metadata, stats }) => {
      const statistics = stats.map(({ start, sum, ...values }, index) => ({
        ...values,
        start: parseTime(start, 'start'),
        change: sum === undefined ? undefined : sum - (stats[index - 1]?.sum ?? 0),
      }));
      recorder.importStatistics(metadata.statistic_id, statistics);
    },
  );
}

/** Adds the history and statistics commands. */
export function registerHistory(hub: Hub): void {
  const recorder = new Recorder(hub);
  registerStateHistory(hub, recorder);
  registerStatistics(hub, recorder);
}
