import type { HubClient } from './hub-client';
import { waitUntil } from './wait-until';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const TEMPERATURE_ATTRIBUTES = { device_class: 'temperature', unit_of_measurement: '°C' };

export interface HubStatistic {
  start: number;
  end: number;
  mean: number;
  min: number;
  max: number;
  change?: number;
}

/** A real hub keeps its recorded past from test to test, so each test needs an entity of its own. */
export function createUniqueEntityId(domain: string): string {
  return `${domain}.past_${process.hrtime.bigint()}`;
}

export function getStartOfHourMs(): number {
  return Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
}

export async function fetchStatistics(
  hub: HubClient,
  entityId: string,
  startMs: number,
  types = ['mean', 'min', 'max'],
): Promise<HubStatistic[]> {
  const result = await hub.sendCommand<Record<string, HubStatistic[]>>({
    type: 'recorder/statistics_during_period',
    statistic_ids: [entityId],
    start_time: new Date(startMs).toISOString(),
    period: 'hour',
    types,
  });
  return result[entityId] ?? [];
}

/** Imports one row per hour up to the start of the current hour: temperatures, or with `sum` a meter's kWh. */
export async function importStatistics(
  admin: HubClient,
  entityId: string,
  rows: ({ mean: number; min: number; max: number } | { sum: number })[],
): Promise<void> {
  const startMs = getStartOfHourMs() - rows.length * HOUR_MS;
  const isTotal = rows.some((row) => 'sum' in row);
  const kind = isTotal
    ? { mean_type: 0, has_sum: true, unit_class: 'energy', unit_of_measurement: 'kWh' }
    : { mean_type: 1, has_sum: false, unit_class: 'temperature', unit_of_measurement: '°C' };
  await admin.sendCommand({
    type: 'recorder/import_statistics',
    metadata: { statistic_id: entityId, source: 'recorder', name: null, ...kind },
    stats: rows.map((row, index) => ({ ...row, start: new Date(startMs + index * HOUR_MS).toISOString() })),
  });
  // The result precedes the write.
  await waitUntil(async () =>
    expect(await fetchStatistics(admin, entityId, startMs, [isTotal ? 'change' : 'mean'])).toHaveLength(rows.length),
  );
}
