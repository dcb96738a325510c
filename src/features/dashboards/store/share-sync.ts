import { type AppError, hasErrorCode, toAppError } from '../../../common/app-error';
import { CleanupStack } from '../../../common/cleanup-stack';
import { Timer } from '../../../common/timer';
import { getBackoffDelayMs } from '../../../connection/backoff';
import { putSharedDashboard, removeSharedDashboard, SharedDashboardSubscription } from '../../../hub/shared-dashboards';
import type { HubSocket } from '../../../hub/socket';
import type { Core } from '../../../runtime/core';
import type { Share, ShareStore } from './share-store';

export interface ShareSyncOptions {
  core: Core;
  shareStore: ShareStore;
  serverId: string;
  socket: HubSocket;
  /** Receives the failure of a write, and null after a success. */
  onWriteResult(error: AppError | null): void;
}

/** For the life of one socket: sends pending changes, and follows the hub's dashboards while the UI is visible. */
export class ShareSync {
  private readonly cleanups = new CleanupStack();
  private readonly retryTimer: Timer;
  private subscription: SharedDashboardSubscription | null = null;
  private failureCount = 0;
  private isWriting = false;
  private isStopped = false;

  constructor(private readonly options: ShareSyncOptions) {
    const { core, shareStore } = options;
    this.retryTimer = new Timer(core.platform.scheduler);
    this.cleanups.add(
      this.retryTimer.cancel,
      core.platform.isForeground.subscribe(() => this.updateSubscription()),
      shareStore.shares.subscribe(() => void this.writePendingChanges()),
    );
    this.updateSubscription();
    void this.writePendingChanges();
  }

  stop(): void {
    this.isStopped = true;
    this.cleanups.run();
    this.updateSubscription();
  }

  private updateSubscription(): void {
    const { core, shareStore, serverId, socket } = this.options;
    if (this.isStopped || !core.platform.isForeground.get()) {
      this.subscription?.stop();
      this.subscription = null;
      return;
    }
    this.subscription ??= new SharedDashboardSubscription(socket, {
      onIndex: () => shareStore.getByServer(serverId).forEach(({ shareId }) => this.applyHubValue(shareId)),
      onValue: (shareId) => this.applyHubValue(shareId),
      onError: (error) => core.log.addError('Subscribing to shared dashboards', error),
    });
  }

  private applyHubValue(shareId: string): void {
    const { core, shareStore, serverId } = this.options;
    const hubValue = this.subscription?.getValue(shareId);
    if (hubValue === undefined) return;
    try {
      shareStore.applyHubValue(serverId, shareId, hubValue);
    } catch (error) {
      core.log.addError('Storing a shared dashboard', error);
    }
  }

  private findPendingShare(): Share | undefined {
    const { shareStore, serverId } = this.options;
    return this.isStopped ? undefined : shareStore.getByServer(serverId).find((share) => share.pendingChangeId);
  }

  /** Writes one dashboard at a time, since each write reads and replaces the index. */
  private async writePendingChanges(): Promise<void> {
    if (this.isWriting) return;
    this.isWriting = true;
    this.retryTimer.cancel();
    try {
      for (let share = this.findPendingShare(); share; share = this.findPendingShare()) await this.writeShare(share);
    } catch (error) {
      this.handleWriteError(error);
    } finally {
      this.isWriting = false;
    }
  }

  private async writeShare(share: Share): Promise<void> {
    const { shareStore, socket, onWriteResult } = this.options;
    const value = shareStore.getLocalValue(share);
    if (value) await putSharedDashboard(socket, share.shareId, value);
    else await removeSharedDashboard(socket, share.shareId);
    if (this.isStopped) return;
    shareStore.acknowledgeWrite(share);
    // Another administrator's write can have arrived while this one was pending.
    this.applyHubValue(share.shareId);
    this.failureCount = 0;
    onWriteResult(null);
  }

  private handleWriteError(error: unknown): void {
    const { core, socket, onWriteResult } = this.options;
    // The next socket sends the change again.
    if (this.isStopped || !socket.isOpen) return;
    core.log.addError('Sharing a dashboard', error);
    onWriteResult(toAppError(error));
    if (hasErrorCode(error, 'adminRequired', 'commandUnknown')) return;
    this.failureCount += 1;
    this.retryTimer.start(getBackoffDelayMs(this.failureCount), () => void this.writePendingChanges());
  }
}
