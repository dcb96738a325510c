import { AppError } from '../../common/app-error';
import type { Emitter } from '../../common/emitter';
import { getCodeMessage } from '../../common/error-messages';
import { createObservableValue } from '../../common/observable-value';
import { isOnline } from '../../connection/connection-status';
import type { ServerConnection } from '../../connection/server-connection';
import type { Observable } from '../../platform/core';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import { ActionOutbox } from './action-outbox';
import type { Alert } from './alert';
import { AlertController } from './alert-controller';
import { type ImageOutcome, loadAlertImage } from './alert-images';
import { AlertInteractions } from './alert-interactions';
import { AlertPresenter, type ShownAlert } from './alert-presenter';
import type { ReceiverDependencies } from './alert-receiver';
import { type AlertSettings, alertSettingsSchema, createPushToken } from './alert-settings';
import { Inbox } from './inbox';
import type { PushChannel } from './push-channel';
import { receiptsSchema } from './receipts';
import { createSocketPushChannel } from './socket-push-channel';

export type { ShownAlert };

/** The system settings that delivery depends on. */
export interface DeviceHealth {
  isBatteryExempt: boolean;
  blockedChannelNames: string[];
}

export interface NotificationService {
  inbox: Inbox;
  interactions: AlertInteractions;
  /** By server id. A server without a record has alerts off. */
  settings: Collection<AlertSettings>;
  /** Emits each new alert once it is in the tray. Of a backlog, all but the last have `isSilent`. */
  onAlertShown: Pick<Emitter<ShownAlert>, 'subscribe'>;
  /** Null until the first check, which happens once alerts are on. */
  deviceHealth: Observable<DeviceHealth | null>;
  /** Throws `serverMissing` for an unknown id. */
  getController(serverId: string): AlertController;
  requestBatteryExemption(): Promise<void>;
  /** Reads the system settings, switches alerts off without the permission, and starts a stopped service. */
  checkDevice(): Promise<void>;
  loadImage(alert: Alert): Promise<ImageOutcome>;
}

export function createNotificationService(
  core: Core,
  services: Pick<ReceiverDependencies, 'sensors' | 'location'>,
  createChannel: (core: Core, connection: ServerConnection) => PushChannel = createSocketPushChannel,
): NotificationService {
  const { platform, records, serverRecords, log } = core;
  const { tray, pushService } = platform.notifications;
  const settings = records.openCollection('alertSettings', alertSettingsSchema);
  const receipts = records.openCollection('alertReceipts', receiptsSchema);
  const inbox = new Inbox(core);
  const presenter = new AlertPresenter(core, inbox, settings);
  const outbox = new ActionOutbox(core, inbox, presenter);
  const interactions = new AlertInteractions(core, inbox, presenter, outbox);
  const deviceHealth = createObservableValue<DeviceHealth | null>(null);
  const controllers = new Map<string, AlertController>();
  let isServiceEnabled: boolean | null = null;

  function updatePushService(): void {
    const isNeeded = settings
      .get()
      .some(({ serverId, isEnabled }) => isEnabled && serverRecords.getById(serverId)?.authState === 'signedIn');
    if (isNeeded === isServiceEnabled) return;
    isServiceEnabled = isNeeded;
    pushService.setEnabled(isNeeded);
    if (isNeeded) log.catchErrors('Checking the alert permissions', checkDevice());
  }

  async function checkDevice(): Promise<void> {
    if (!settings.get().some(({ isEnabled }) => isEnabled)) return;
    const isPermitted = (await platform.permissions.isGranted('notifications')) && (await tray.isEnabled());
    if (!isPermitted) {
      for (const { id, isEnabled } of settings.get()) {
        if (isEnabled) settings.update(id, { isEnabled: false, isPermissionMissing: true });
      }
    }
    // Android refuses to start the service from the background unless the app is exempt from battery optimisation.
    if (isServiceEnabled && !pushService.isRunning.get()) pushService.setEnabled(true);
    const blockedChannelNames = await tray.getBlockedChannelNames();
    deviceHealth.set({ isBatteryExempt: pushService.isBatteryExempt(), blockedChannelNames });
  }

  /** A new push token hides the previous user's missed alerts, and the new user gives each consent anew. */
  async function clearPreviousUsers(): Promise<void> {
    for (const { id, userId } of serverRecords.get()) {
      const previousUserId = settings.getById(id)?.userId ?? userId;
      if (previousUserId === userId) continue;
      inbox.runUpdate(() => {
        inbox.alerts.removeByServer(id);
        receipts.remove(id);
        outbox.removeByServer(id);
        const pushToken = createPushToken(core);
        settings.update(id, {
          userId,
          pushToken,
          keepsAlerts: null,
          loadsExternalImages: false,
          lastReachableMs: null,
          outages: [],
        });
      });
      await inbox.removeTrayEntriesAndImages(id);
    }
  }

  function handleServerChange(): void {
    log.catchErrors("Clearing the previous user's inbox", clearPreviousUsers());
    updatePushService();
    outbox.flush();
  }

  function startServer(connection: ServerConnection): () => void {
    const { serverId, status } = connection;
    const dependencies = { ...services, core, inbox, receipts, presenter, settings };
    const controller = new AlertController(dependencies, connection, createChannel(core, connection));
    controllers.set(serverId, controller);
    const unsubscribeFromStatus = status.subscribe(() => {
      if (isOnline(status.get())) outbox.flush();
      // With the app closed, nothing else would tell the user.
      if (status.get().state === 'authFailed' && settings.getById(serverId)?.isEnabled) {
        presenter.showProblem(serverId, 'session', {
          title: 'Alerts have stopped',
          message: getCodeMessage('authFailed'),
        });
      }
    });
    const unsubscribeFromChannel = controller.status.subscribe(() => {
      if (controller.status.get().state === 'open') presenter.hideProblem(serverId, 'session');
    });
    return () => {
      unsubscribeFromStatus();
      unsubscribeFromChannel();
      controller.stop();
      controllers.delete(serverId);
      const isDeleted = !serverRecords.getById(serverId);
      if (isDeleted) log.catchErrors("Removing a deleted server's alerts", inbox.removeTrayEntriesAndImages(serverId));
    };
  }

  handleServerChange();
  core.cleanups.add(
    serverRecords.subscribe(handleServerChange),
    settings.subscribe(updatePushService),
    core.connections.onConnection(startServer),
    platform.isForeground.subscribe(() => {
      if (platform.isForeground.get()) log.catchErrors('Checking the alert permissions', checkDevice());
    }),
    tray.subscribe((event) =>
      interactions.handleTrayEvent(event).catch((error: unknown) => log.addError(`The tray's ${event.type}`, error)),
    ),
  );

  return {
    inbox,
    interactions,
    settings,
    deviceHealth,
    checkDevice,
    onAlertShown: presenter.onShown,
    loadImage: (alert) => loadAlertImage(core, inbox, alert),
    getController(serverId) {
      const controller = controllers.get(serverId);
      if (!controller) throw new AppError('serverMissing', `No server has id=${serverId}.`);
      return controller;
    },
    async requestBatteryExemption() {
      if (!pushService.isBatteryExempt()) await pushService.requestBatteryExemption();
      await checkDevice();
    },
  };
}
