import { Emitter } from '../../common/emitter';
import type { TrayNotification } from '../../platform/notifications';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import { type Alert, createTrayNotification, getTrayId } from './alert';
import { getImageTarget, loadAlertImage } from './alert-images';
import type { AlertSettings } from './alert-settings';
import type { Inbox } from './inbox';

/** Android drops an app's notifications beyond 50, so the rest of a backlog is in the inbox only. */
const MAX_BACKLOG_TRAY_COUNT = 20;
const IMPORTANCE_RANKS = { min: 0, low: 1, default: 2, high: 3 };

/** What a screen needs to show an alert. */
export type ShownAlert = TrayNotification & { serverId: string };

function getProblemTrayId(serverId: string, key: string): string {
  return `${serverId}/problem/${key}`;
}

/** Puts stored alerts in the tray. */
export class AlertPresenter {
  readonly onShown = new Emitter<ShownAlert>();

  constructor(
    private readonly core: Core,
    private readonly inbox: Inbox,
    private readonly settings: Collection<AlertSettings>,
  ) {}

  /** `alerts` are oldest first. Only the newest of the most important ones makes a sound. */
  showNew(alerts: Alert[]): void {
    const { log, platform } = this.core;
    const nowMs = platform.scheduler.getTimeMs();
    const items = alerts
      .flatMap((alert) => {
        const notification = createTrayNotification(alert, nowMs);
        return notification ? [{ alert, notification, rank: IMPORTANCE_RANKS[notification.channel.importance] }] : [];
      })
      .sort((first, second) => first.rank - second.rank)
      .slice(-MAX_BACKLOG_TRAY_COUNT);

    items.forEach(({ alert, notification }, index) => {
      const shownAlert = { ...notification, serverId: alert.serverId, isSilent: index < items.length - 1 };
      log.catchErrors('Showing an alert', this.show(alert, shownAlert));
    });
  }

  /** Updates an alert in the tray without a sound. `isSilent` would also end its heads-up display. */
  async showAgain(alertId: string): Promise<void> {
    const { scheduler, notifications } = this.core.platform;
    const alert = this.inbox.alerts.getById(alertId);
    const notification = alert && !alert.isCleared && createTrayNotification(alert, scheduler.getTimeMs());
    if (notification) await notifications.tray.show({ ...notification, isSilent: false, alertsOnce: true });
  }

  /** Reports a failure of the app itself. It replaces the previous report with the same `key`. */
  showProblem(serverId: string, key: string, { title, message }: { title: string; message: string }): void {
    const { log, platform, serverRecords } = this.core;
    // A request can fail after its server was deleted.
    if (!serverRecords.getById(serverId)) return;
    const notification: TrayNotification = {
      id: getProblemTrayId(serverId, key),
      alertId: '',
      title,
      message,
      timeMs: platform.scheduler.getTimeMs(),
      channel: { id: 'problems', name: 'Delivery problems', importance: 'default' },
      actions: [],
      opensApp: true,
      isSilent: false,
      alertsOnce: true,
    };
    log.catchErrors('Showing a delivery problem', platform.notifications.tray.show(notification));
  }

  hideProblem(serverId: string, key: string): void {
    const { log, platform } = this.core;
    log.catchErrors(
      'Removing a delivery problem',
      platform.notifications.tray.cancel([getProblemTrayId(serverId, key)]),
    );
  }

  /** The text does not wait for the image. */
  private async show(alert: Alert, shownAlert: ShownAlert): Promise<void> {
    const { tray } = this.core.platform.notifications;
    await tray.show(shownAlert);
    this.onShown.emit(shownAlert);

    const target = getImageTarget(this.core, alert);
    const isAllowed = target?.kind === 'hubPath' || this.settings.getById(alert.serverId)?.loadsExternalImages;
    if (!target || !isAllowed || (await loadAlertImage(this.core, this.inbox, alert)) !== 'loaded') return;
    if ((await tray.getShownIds()).includes(getTrayId(alert))) await this.showAgain(alert.id);
  }
}
