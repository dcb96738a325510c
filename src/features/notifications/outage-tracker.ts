import { Timer } from '../../common/timer';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import type { AlertSettings } from './alert-settings';

/** Shorter gaps are ordinary network changes. */
const MIN_OUTAGE_MS = 60_000;
const MAX_OUTAGE_COUNT = 5;
/** Bounds the error of an outage's start when the process dies. */
const SAVE_INTERVAL_MS = 360_000;

/** Records the periods in which a phone without an alert queue had no channel. */
export class OutageTracker {
  private readonly saveTimer: Timer;

  constructor(
    private readonly core: Core,
    private readonly settings: Collection<AlertSettings>,
    private readonly serverId: string,
  ) {
    this.saveTimer = new Timer(core.platform.scheduler);
  }

  handleOpen(hasQueue: boolean): void {
    if (this.saveTimer.isPending) return;
    const { lastReachableMs = null, outages = [] } = this.settings.getById(this.serverId) ?? {};
    const nowMs = this.core.platform.scheduler.getTimeMs();
    if (lastReachableMs !== null && nowMs - lastReachableMs >= MIN_OUTAGE_MS) {
      this.save({ outages: [{ startMs: lastReachableMs, endMs: nowMs }, ...outages].slice(0, MAX_OUTAGE_COUNT) });
    }
    if (hasQueue) this.save({ lastReachableMs: null });
    else this.savePeriodically();
  }

  handleClose(): void {
    if (!this.saveTimer.isPending) return;
    this.saveTimer.cancel();
    this.save({ lastReachableMs: this.core.platform.scheduler.getTimeMs() });
  }

  stop(): void {
    this.saveTimer.cancel();
  }

  private savePeriodically(): void {
    this.saveTimer.start(SAVE_INTERVAL_MS, () => this.savePeriodically());
    this.save({ lastReachableMs: this.core.platform.scheduler.getTimeMs() });
  }

  private save(changes: Partial<AlertSettings>): void {
    try {
      this.settings.update(this.serverId, changes);
    } catch (error) {
      this.core.log.addError('Recording an outage', error);
    }
  }
}
