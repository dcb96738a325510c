import { CleanupStack } from '../../common/cleanup-stack';
import { createObservableValue } from '../../common/observable-value';
import { Timer } from '../../common/timer';
import { isOnline } from '../../connection/connection-status';
import type { ServerConnection } from '../../connection/server-connection';
import { createPushRegistrationRequest, type PushRegistration } from '../../hub/push';
import type { Unsubscribe } from '../../platform/core';
import type { Collection } from '../../storage/collection';
import { AlertReceiver, type ReceiverDependencies } from './alert-receiver';
import {
  type AlertSettings,
  getExpectedRegistration,
  getHubRegistration,
  isRegistrationCurrent,
} from './alert-settings';
import { OutageTracker } from './outage-tracker';
import type { ChannelStatus, PushChannel, PushOptions } from './push-channel';
import { watchQueue } from './queue-watcher';

const REGISTRATION_RETRY_DELAY_MS = 30_000;
/** Without a socket nothing shows that the hub is reachable, and each attempt wakes the phone. */
const IDLE_RETRY_DELAY_MS = 30 * 60_000;

export interface DeliveryDependencies extends ReceiverDependencies {
  settings: Collection<AlertSettings>;
}

/** Holds at most one subscription, and restarts it when its key changes. */
class KeyedSubscription {
  private key: string | false = false;
  private readonly cleanups = new CleanupStack();

  /** A false `key` ends the subscription. */
  update(key: string | false, start: () => Unsubscribe): void {
    if (key === this.key) return;
    this.key = key;
    this.cleanups.run();
    if (key !== false) this.cleanups.add(start());
  }
}

/** Makes one server's socket, push channel and `app_data` follow its alert settings. */
export class ServerDelivery {
  readonly status = createObservableValue<ChannelStatus>({ state: 'closed' });
  private readonly receiver: AlertReceiver;
  private readonly outages: OutageTracker;
  private readonly socketHold = new KeyedSubscription();
  private readonly queueWatch = new KeyedSubscription();
  private readonly openChannel = new KeyedSubscription();
  private readonly retryTimer: Timer;
  private readonly cleanups = new CleanupStack();
  private runningRegistration: Promise<void> | null = null;
  private isSuspended = false;
  private isStopped = false;
  private isReconciling = false;
  private needsReconcile = false;

  constructor(
    private readonly dependencies: DeliveryDependencies,
    readonly connection: ServerConnection,
    private readonly channel: PushChannel,
  ) {
    const { core, settings } = dependencies;
    this.receiver = new AlertReceiver(dependencies, connection.serverId);
    this.outages = new OutageTracker(core, settings, connection.serverId);
    this.retryTimer = new Timer(core.platform.scheduler);
    this.cleanups.add(
      this.retryTimer.cancel,
      settings.subscribe(this.reconcile),
      core.serverRecords.subscribe(this.reconcile),
      connection.status.subscribe(() => {
        this.retryTimer.cancel();
        this.reconcile();
      }),
    );
    this.reconcile();
  }

  stop(): void {
    this.isStopped = true;
    this.cleanups.run();
    this.outages.stop();
    this.reconcile();
  }

  /** Runs `operation` with the channel closed and `app_data` left to it, then restores both. */
  async runSuspended<T>(operation: () => Promise<T>): Promise<T> {
    this.isSuspended = true;
    try {
      this.reconcile();
      await this.runningRegistration;
      return await operation();
    } finally {
      this.isSuspended = false;
      this.reconcile();
    }
  }

  /** Sends `app_data` to the hub, and records it once the hub has accepted it. */
  async register(pushRegistration: PushRegistration): Promise<void> {
    const { core, settings } = this.dependencies;
    const { id, deviceName, registrationId } = this.connection.access.getServer();
    const pushToken = settings.getById(id)?.pushToken;
    if (!pushToken) return;
    // A request that gets no reply may still have taken effect.
    settings.update(id, { registrationId, pushRegistration: null });
    const device = { info: core.platform.device.info, name: deviceName, pushToken };
    await this.connection.webhook.send(createPushRegistrationRequest(device, pushRegistration));
    const isCurrent = !this.isStopped && settings.getById(id)?.pushToken === pushToken;
    if (isCurrent) settings.update(id, { registrationId, pushRegistration });
  }

  /** Its steps write settings and change the connection's status, which call it again. Those calls run afterwards. */
  private readonly reconcile = (): void => {
    this.needsReconcile = true;
    if (this.isReconciling) return;
    this.isReconciling = true;
    try {
      while (this.needsReconcile) {
        this.needsReconcile = false;
        this.applySettings();
      }
    } finally {
      this.isReconciling = false;
    }
  };

  private applySettings(): void {
    const { connection } = this;
    const { core, settings: allSettings } = this.dependencies;
    const settings = allSettings.getById(connection.serverId);
    const server = core.serverRecords.getById(connection.serverId);
    const isSignedIn = !this.isStopped && server?.authState === 'signedIn' && server.userId === settings?.userId;
    const isActive = isSignedIn && settings?.isEnabled === true;
    const options: PushOptions = {
      supportsConfirm: Boolean(settings && server && getHubRegistration(settings, server)?.pushUrl),
      // The queue is read even after its automation stopped, since it can hold earlier alerts.
      pushToken: settings?.keepsAlerts ? settings.pushToken : null,
    };
    const channelKey = JSON.stringify([options, server?.registrationId]);

    this.socketHold.update(isActive && 'held', () => connection.holdSocket());
    this.queueWatch.update(isActive && options.pushToken !== null && 'watched', () =>
      watchQueue(core, connection, allSettings),
    );
    this.openChannel.update(isActive && !this.isSuspended && channelKey, () => this.startChannel(options));
    if (isSignedIn && settings && server && !isRegistrationCurrent(settings, server)) this.startRegistration(settings);
  }

  private startChannel(options: PushOptions): Unsubscribe {
    return this.channel.open(options, {
      getQueueStartSeconds: () => this.receiver.getQueueStartSeconds(),
      onMessages: (messages) => this.receiver.receive(messages),
      onStatus: (status) => {
        this.status.set(status);
        if (status.state !== 'open') return this.outages.handleClose();
        this.receiver.handleChannelOpen();
        this.outages.handleOpen(options.supportsConfirm);
      },
    });
  }

  private startRegistration(settings: AlertSettings): void {
    const status = this.connection.status.get();
    // Without a socket (`idle`) the webhook still works, which switching alerts off in the background relies on.
    const canReachHub = isOnline(status) || status.state === 'idle';
    if (!canReachHub || this.isSuspended || this.runningRegistration || this.retryTimer.isPending) return;
    this.runningRegistration = this.register(getExpectedRegistration(settings))
      .catch((error: unknown) => {
        this.dependencies.core.log.addError('update_registration', error);
        const isIdle = this.connection.status.get().state === 'idle';
        const delayMs = isIdle ? IDLE_RETRY_DELAY_MS : REGISTRATION_RETRY_DELAY_MS;
        if (!this.isStopped) this.retryTimer.start(delayMs, this.reconcile);
      })
      .finally(() => {
        this.runningRegistration = null;
        this.reconcile();
      });
  }
}
