import * as z from 'zod/mini';
import type { Core } from '../../../runtime/core';
import type { Collection } from '../../../storage/collection';
import type { DashboardStore } from './dashboard-store';
import type { Dashboard } from './records';
import { createSharedValue, parseSharedValue, type SharedValue } from './shared-value';

const shareSchema = z.object({
  /** The id of the dashboard on this device. */
  id: z.string(),
  serverId: z.string(),
  /** The id of the dashboard on the hub. */
  shareId: z.string(),
  /** False when this device shared the dashboard. It then keeps a private copy when the hub stops sharing it. */
  isReceived: z.boolean(),
  /** Set while the hub lacks a change. Each change has a new id, so that a write acknowledges only its own. */
  pendingChangeId: z.nullable(z.string()),
});

/** Links a dashboard to its copy on the hub. It outlives the dashboard until the hub has accepted the removal. */
export type Share = z.infer<typeof shareSchema>;

/** The device's side of sharing: which dashboards are shared, and which changes the hub still lacks. */
export class ShareStore {
  readonly shares: Collection<Share>;

  constructor(
    private readonly core: Core,
    private readonly store: DashboardStore,
  ) {
    this.shares = core.records.openCollection('dashboardShares', shareSchema);
  }

  getByServer(serverId: string): Share[] {
    return this.shares.get().filter((share) => share.serverId === serverId);
  }

  /** Runs `update`, and in the same transaction queues a write when the dashboard is on the hub. */
  recordChange(dashboardId: string, update: () => void): void {
    this.core.records.runTransaction(() => {
      update();
      this.shares.update(dashboardId, { pendingChangeId: this.createId() });
    });
  }

  setShared({ id, serverId }: Dashboard, isShared: boolean): void {
    this.recordChange(id, () => {
      const shareId = this.shares.getById(id)?.shareId ?? this.createId();
      this.shares.put({ id, serverId, shareId, isReceived: false, pendingChangeId: null });
      this.store.update(id, { isShared });
    });
  }

  /** The value that the hub should hold, or null when it should hold none. */
  getLocalValue(share: Share): SharedValue | null {
    const dashboard = this.store.find(share.id);
    if (!dashboard?.isShared) return null;
    return createSharedValue(dashboard.title, this.store.observeSections(dashboard.id).get());
  }

  /** Does nothing when the dashboard changed again after `writtenShare` was read. */
  acknowledgeWrite(writtenShare: Share): void {
    const { id, pendingChangeId } = writtenShare;
    if (this.shares.getById(id)?.pendingChangeId !== pendingChangeId) return;
    if (this.store.find(id)?.isShared) this.shares.update(id, { pendingChangeId: null });
    else this.shares.remove(id);
  }

  /** Makes the device's copy match `hubValue`, which is null for a dashboard that is not shared. */
  applyHubValue(serverId: string, shareId: string, hubValue: unknown): void {
    const share = this.getByServer(serverId).find((candidate) => candidate.shareId === shareId);
    // A pending change is about to replace the hub's value, unless the user may no longer write it.
    if (share?.pendingChangeId && this.core.serverRecords.getById(serverId)?.userIsAdmin) return;
    const value = parseSharedValue(hubValue);
    this.core.records.runTransaction(() => {
      if (value) this.putCopy(share ?? this.createReceivedShare(serverId, shareId), value);
      // A malformed value leaves this device's own dashboard shared, so that its next change repairs the hub's.
      else if (share && (share.isReceived || hubValue === null)) this.removeShare(share);
    });
  }

  private createId(): string {
    return this.core.platform.crypto.createUuid();
  }

  private createReceivedShare(serverId: string, shareId: string): Share {
    return { id: this.createId(), serverId, shareId, isReceived: true, pendingChangeId: null };
  }

  private putCopy(share: Share, { title, sections }: SharedValue): void {
    const { id, serverId } = share;
    const position = this.store.find(id)?.position ?? this.store.getNextPosition(serverId);
    this.store.put({ id, serverId, title, position, isShared: true }, sections);
    this.shares.put({ ...share, pendingChangeId: null });
  }

  private removeShare({ id, isReceived }: Share): void {
    this.shares.remove(id);
    if (isReceived) this.store.remove(id);
    else this.store.update(id, { isShared: false });
  }
}
