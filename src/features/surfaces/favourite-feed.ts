import type { ActionResult } from '../../actions/action';
import type { Binding } from '../../actions/binding';
import { CleanupStack } from '../../common/cleanup-stack';
import { Timer } from '../../common/timer';
import type { Unsubscribe } from '../../platform/core';
import type { Core } from '../../runtime/core';
import { BindingTracker } from '../bindings/service';
import type { FavouriteService } from '../favourites/service';
import type { Snapshot } from './messages';
import { createSurfaceItem, getSnapshotStatus } from './snapshot';

/** A visible surface repeats `open` every 20 s, so one that loses its connection is closed after this time. */
export const OPEN_LEASE_MS = 60_000;
/** How long states are tracked after a single request. It covers endpoint failover and a moving door. */
const REQUEST_LEASE_MS = 30_000;
/** Keeps a snapshot below the 100 KB limit of a Wear OS message. */
const MAX_ITEM_COUNT = 100;

export type FavouriteSnapshot = Pick<Snapshot, 'status' | 'items'>;

/** Publishes the favourites with their states while a surface is in use. Otherwise it subscribes to nothing. */
export class FavouriteFeed {
  private readonly tracker: BindingTracker;
  private readonly leaseTimer: Timer;
  private readonly subscriptions = new CleanupStack();
  private readonly socketHolds = new Map<string, Unsubscribe>();
  private isOpen = false;
  private pendingReadCount = 0;

  constructor(
    private readonly core: Core,
    private readonly favourites: FavouriteService,
    name: string,
    private readonly onSnapshot: (snapshot: FavouriteSnapshot) => void,
  ) {
    this.tracker = new BindingTracker(core, { name, onChange: () => this.publish() });
    this.leaseTimer = new Timer(core.platform.scheduler);
    core.cleanups.add(() => this.close());
  }

  /** Holds the sockets of the favourites' servers, until `close` or the end of the lease. */
  open(): void {
    this.isOpen = true;
    this.renewLease(OPEN_LEASE_MS);
    this.tracker.publishNow();
  }

  /** Publishes current states without opening a socket. Never rejects. */
  async refresh(): Promise<void> {
    if (!this.isOpen) this.renewLease(REQUEST_LEASE_MS);
    this.pendingReadCount += 1;
    await this.tracker.refresh();
    this.pendingReadCount -= 1;
    this.tracker.publishNow();
  }

  /** Publishes the effect of an action, also for a surface that is not open. */
  recordResult(binding: Binding, result: ActionResult): void {
    if (!this.isOpen && !this.leaseTimer.isPending) void this.refresh();
    this.tracker.recordResult(binding, result);
  }

  close(): void {
    this.isOpen = false;
    this.leaseTimer.cancel();
    this.subscriptions.run();
    this.holdSockets([]);
    this.tracker.setBindings([]);
  }

  private getBindings(): readonly Binding[] {
    const bindings = this.favourites.list.get().filter(({ serverId }) => this.core.connections.find(serverId));
    return bindings.slice(0, MAX_ITEM_COUNT);
  }

  private renewLease(durationMs: number): void {
    if (!this.leaseTimer.isPending) {
      const handleChange = (): void => {
        this.trackBindings();
        this.tracker.publishNow();
      };
      this.subscriptions.add(
        this.favourites.list.subscribe(handleChange),
        this.core.serverRecords.subscribe(handleChange),
      );
    }
    this.leaseTimer.start(durationMs, () => this.close());
    this.trackBindings();
  }

  private trackBindings(): void {
    const bindings = this.getBindings();
    this.tracker.setBindings(bindings);
    this.holdSockets(this.isOpen ? bindings.map(({ serverId }) => serverId) : []);
  }

  private holdSockets(serverIds: readonly string[]): void {
    for (const [serverId, release] of this.socketHolds) {
      if (serverIds.includes(serverId)) continue;
      this.socketHolds.delete(serverId);
      release();
    }
    for (const serverId of serverIds) {
      if (this.socketHolds.has(serverId)) continue;
      this.socketHolds.set(serverId, this.core.connections.get(serverId).holdSocket());
    }
  }

  private publish(): void {
    // Before a read ends, stale states would be taken for an unreachable hub.
    const isWaitingForRead = !this.isOpen && this.pendingReadCount > 0;
    if (!this.leaseTimer.isPending || isWaitingForRead) return;

    const entries = this.getBindings().map((binding) => ({ binding, item: this.tracker.getItem(binding) }));
    const status = getSnapshotStatus(
      this.core,
      entries.map(({ binding, item }) => ({ serverId: binding.serverId, isStale: item.isStale })),
    );
    const items = status === 'signedOut' ? [] : entries.map(({ binding, item }) => createSurfaceItem(binding, item));
    this.onSnapshot({ status, items });
  }
}
