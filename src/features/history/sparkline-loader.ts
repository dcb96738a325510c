import type { CommandSender } from '../../hub/command-sender';
import { fetchStateRows, fetchStatisticRows } from '../../hub/history';
import type { Scheduler } from '../../platform/core';
import { DAY_MS } from './periods';
import { createStateSeries, createStatisticSeries, type Series } from './series';

const BATCH_DELAY_MS = 50;
const MAX_BATCH_SIZE = 25;
const BUCKET_COUNT = 12;
/** With fewer hours of statistics, the states draw a better line. */
const MIN_STATISTIC_COUNT = 3;

interface Batch {
  entityIds: Set<string>;
  result: Promise<Map<string, Series | null>>;
}

/** Loads the last 24 hours of sensors. Requests that are made together share their commands. */
export class SparklineLoader {
  private openBatch: Batch | null = null;

  constructor(
    private readonly sender: CommandSender,
    private readonly scheduler: Scheduler,
  ) {}

  async loadSeries(entityId: string): Promise<Series | null> {
    if (!this.openBatch || this.openBatch.entityIds.size >= MAX_BATCH_SIZE) this.openBatch = this.startBatch();
    const { entityIds, result } = this.openBatch;
    entityIds.add(entityId);
    return (await result).get(entityId) ?? null;
  }

  private startBatch(): Batch {
    const entityIds = new Set<string>();
    const delay = new Promise<void>((resolve) => this.scheduler.schedule(BATCH_DELAY_MS, resolve));
    const result = delay.then(() => {
      if (this.openBatch?.entityIds === entityIds) this.openBatch = null;
      return this.fetchSeries([...entityIds]);
    });
    return { entityIds, result };
  }

  /** Statistics are 24 rows however often a sensor reports, so states are only the fallback. */
  private async fetchSeries(entityIds: string[]): Promise<Map<string, Series | null>> {
    const endMs = this.scheduler.getTimeMs();
    const range = { startMs: endMs - DAY_MS, endMs };
    const seriesById = new Map<string, Series | null>();

    const statistics = await fetchStatisticRows(this.sender, { entityIds, range, types: ['mean', 'change'] });
    for (const [entityId, rows] of statistics) {
      if (rows.length >= MIN_STATISTIC_COUNT) seriesById.set(entityId, createStatisticSeries(rows));
    }

    const remainingIds = entityIds.filter((entityId) => !seriesById.has(entityId));
    if (remainingIds.length === 0) return seriesById;
    for (const [entityId, rows] of await fetchStateRows(this.sender, { entityIds: remainingIds, range })) {
      seriesById.set(entityId, createStateSeries(rows, range, { bucketCount: BUCKET_COUNT }));
    }
    return seriesById;
  }
}
