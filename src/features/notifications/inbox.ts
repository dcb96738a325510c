import * as z from 'zod/mini';
import type { Observable } from '../../platform/core';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import { type Alert, alertSchema, compareNewestFirst, getTrayId } from './alert';
import { parseOptions } from './payload';

export const MAX_ALERT_COUNT = 2_000;
/** Older images are loaded again after a tap. */
const MAX_IMAGE_COUNT = 50;

const unreadCountSchema = z.object({ id: z.string(), serverId: z.string(), count: z.number() });

/** The stored alerts of every server. An alert that leaves the inbox also leaves the tray. */
export class Inbox {
  /** Read at the first access. Change it only inside `runUpdate`, unless `isRead` and the set of records stay. */
  readonly alerts: Collection<Alert>;
  /** Stored apart from the alerts, so that the tab's badge does not read them. */
  readonly unreadCount: Observable<number>;
  private readonly unreadCounts: Collection<z.infer<typeof unreadCountSchema>>;

  constructor(private readonly core: Core) {
    this.alerts = core.records.openCollection('alerts', alertSchema);
    this.unreadCounts = core.records.openCollection('alertUnreadCounts', unreadCountSchema);
    this.unreadCount = {
      subscribe: this.unreadCounts.subscribe,
      get: () => this.unreadCounts.get().reduce((sum, { count }) => sum + count, 0),
    };
  }

  getNewestFirst(): Alert[] {
    return [...this.alerts.get()].sort(compareNewestFirst);
  }

  /** Runs `update` in one transaction with the size limit and the unread counts. */
  runUpdate(update: () => void): void {
    let excessAlerts: Alert[] = [];
    this.core.records.runTransaction(() => {
      update();
      const alerts = this.getNewestFirst();
      excessAlerts = alerts.splice(MAX_ALERT_COUNT);
      for (const { id } of excessAlerts) this.alerts.remove(id);
      for (const { id } of this.core.serverRecords.get()) {
        const count = alerts.filter((alert) => alert.serverId === id && !alert.isRead).length;
        this.unreadCounts.put({ id, serverId: id, count });
      }
    });
    this.cancelInTray(excessAlerts);
  }

  /** Sticky and persistent alerts stay in the tray. */
  markRead(alerts: readonly Alert[]): void {
    this.runUpdate(() => alerts.forEach(({ id }) => this.alerts.update(id, { isRead: true })));
    this.cancelInTray(
      alerts.filter((alert) => {
        const { isSticky, isPersistent } = parseOptions(alert, alert.receivedAtMs);
        return !isSticky && !isPersistent;
      }),
    );
  }

  markAllRead(): void {
    if (this.unreadCount.get() > 0) this.markRead(this.alerts.get().filter(({ isRead }) => !isRead));
  }

  remove(alerts: readonly Alert[]): void {
    this.runUpdate(() => alerts.forEach(({ id }) => this.alerts.remove(id)));
    this.cancelInTray(alerts);
    if (alerts.some(({ imageUri }) => imageUri)) this.pruneImages();
  }

  /** Undoes `remove` in the inbox, except for an alert whose tag has been used again or whose server is gone. */
  restore(alerts: readonly Alert[]): void {
    const usedTrayIds = new Set(this.alerts.get().map(getTrayId));
    const restorableAlerts = alerts.filter(
      (alert) => !usedTrayIds.has(getTrayId(alert)) && this.core.serverRecords.getById(alert.serverId),
    );
    this.runUpdate(() => restorableAlerts.forEach((alert) => this.alerts.put({ ...alert, imageUri: null })));
  }

  /** Deletes the image files of deleted alerts, and all but the newest others and that of `keptAlertId`. */
  pruneImages(keptAlertId?: string): void {
    const ids = this.getNewestFirst().flatMap(({ id, imageUri }) => (imageUri ? [id] : []));
    const keptIds = ids.filter((id, index) => index < MAX_IMAGE_COUNT || id === keptAlertId);
    this.core.platform.notifications.images.removeAllExcept(keptIds);
  }

  /** Removes what the tray and the file system hold for a server whose alerts are deleted. */
  async removeTrayEntriesAndImages(serverId: string): Promise<void> {
    const { tray } = this.core.platform.notifications;
    await tray.cancel((await tray.getShownIds()).filter((id) => id.startsWith(`${serverId}/`)));
    this.pruneImages();
  }

  private cancelInTray(alerts: readonly Alert[]): void {
    if (alerts.length === 0) return;
    const { log, platform } = this.core;
    log.catchErrors('Removing alerts from the tray', platform.notifications.tray.cancel(alerts.map(getTrayId)));
  }
}
