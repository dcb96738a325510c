import { AppError } from '../../common/app-error';
import { createObservableValue } from '../../common/observable-value';
import { runWithTimeout } from '../../common/timeout';
import type { ServerConnection } from '../../connection/server-connection';
import type { Observable } from '../../platform/core';
import { type AlertSettings, createAlertSettings } from './alert-settings';
import { notifySelf } from './notify-self';
import type { ChannelStatus, PushChannel } from './push-channel';
import { type QueueSetupResult, removeQueue, setUpQueue } from './queue-setup';
import { type DeliveryDependencies, ServerDelivery } from './server-delivery';

const SESSION_TIMEOUT_MS = 10_000;
const TEST_ALERT_TIMEOUT_MS = 10_000;
const TEST_ALERT = {
  title: 'Test alert',
  message: 'Alerts from your hub reach this device.',
  data: { tag: 'companion_test', notification_icon: 'mdi:bell-check' },
};

export type QueueOutcome = QueueSetupResult['outcome'];

/** What the user can change about one server's alerts. */
export class AlertController {
  readonly status: Observable<ChannelStatus>;
  readonly isSettingUpQueue = createObservableValue(false);
  private readonly delivery: ServerDelivery;

  constructor(
    private readonly dependencies: DeliveryDependencies,
    private readonly connection: ServerConnection,
    channel: PushChannel,
  ) {
    this.delivery = new ServerDelivery(dependencies, connection, channel);
    this.status = this.delivery.status;
  }

  stop(): void {
    this.delivery.stop();
  }

  updateSettings(changes: Partial<AlertSettings>): AlertSettings {
    const { core, settings } = this.dependencies;
    const server = this.connection.access.getServer();
    const updatedSettings = { ...(settings.getById(server.id) ?? createAlertSettings(core, server)), ...changes };
    settings.put(updatedSettings);
    return updatedSettings;
  }

  /** Asks for the notification permission, and resolves with whether alerts are on. */
  async enable(): Promise<boolean> {
    const { permissions, notifications } = this.dependencies.core.platform;
    const isEnabled = (await permissions.request('notifications')) && (await notifications.tray.isEnabled());
    this.updateSettings({ isEnabled, isPermissionMissing: !isEnabled, lastReachableMs: null });
    return isEnabled;
  }

  disable(): void {
    this.updateSettings({ isEnabled: false, isPermissionMissing: false, outages: [] });
  }

  /** Records the user's answer. After an admin's yes it also sets up or repairs the household's queue. */
  async setKeepsAlerts(keepsAlerts: boolean): Promise<QueueOutcome | null> {
    const { pushToken } = this.updateSettings({ keepsAlerts });
    if (!keepsAlerts || !this.connection.access.getServer().userIsAdmin || this.isSettingUpQueue.get()) return null;
    this.isSettingUpQueue.set(true);
    try {
      await this.waitForSession();
      return await this.delivery.runSuspended(async () => {
        const result = await setUpQueue(this.dependencies.core, this.delivery, pushToken);
        if (result.outcome === 'ready') this.updateSettings({ queue: result.queue, automationState: 'on' });
        return result.outcome;
      });
    } finally {
      this.isSettingUpQueue.set(false);
    }
  }

  /** For an admin. It removes the queue for every phone of the household. */
  async removeQueue(): Promise<void> {
    await removeQueue(this.connection);
    this.updateSettings({ keepsAlerts: false, queue: null, automationState: 'missing' });
  }

  /** Has the hub send an alert, and resolves once it is in the tray. */
  async sendTestAlert(): Promise<void> {
    const { core, presenter } = this.dependencies;
    let unsubscribe = (): void => undefined;
    const arrival = new Promise<void>((resolve) => {
      unsubscribe = presenter.onShown.subscribe(({ serverId, message }) => {
        if (serverId === this.connection.serverId && message === TEST_ALERT.message) resolve();
      });
    });
    try {
      await runWithTimeout({ scheduler: core.platform.scheduler, timeoutMs: TEST_ALERT_TIMEOUT_MS }, () =>
        Promise.all([arrival, notifySelf(core, this.connection, TEST_ALERT)]),
      );
    } finally {
      unsubscribe();
    }
  }

  /** Right after registration the socket is still connecting. */
  private async waitForSession(): Promise<void> {
    const { scheduler } = this.dependencies.core.platform;
    this.connection.access.assertSignedIn();
    if (this.connection.status.get().state === 'offline') throw new AppError('offline', 'The connection is offline.');
    let unsubscribe = (): void => undefined;
    const session = new Promise<void>((resolve) => (unsubscribe = this.connection.onSession(() => resolve())));
    try {
      await runWithTimeout({ scheduler, timeoutMs: SESSION_TIMEOUT_MS }, () => session);
    } finally {
      unsubscribe();
    }
  }
}
