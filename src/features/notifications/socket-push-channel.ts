import { hasErrorCode } from '../../common/app-error';
import { isObject } from '../../common/parse';
import { Timer } from '../../common/timer';
import { getBackoffDelayMs } from '../../connection/backoff';
import type { ServerConnection } from '../../connection/server-connection';
import { createQueueStreamCommand, parseQueueStreamEvent, type QueueEntry } from '../../hub/alert-queue';
import { createChannelCommand, createConfirmCommand } from '../../hub/push';
import type { HubSocket, Subscription } from '../../hub/socket';
import type { Core } from '../../runtime/core';
import type { PushChannel, PushListener, PushMessage, PushOptions } from './push-channel';

function getConfirmId(payload: unknown): string | null {
  return isObject(payload) && typeof payload.hass_confirm_id === 'string' ? payload.hass_confirm_id : null;
}

function toQueuedMessage({ payload, timeSeconds }: QueueEntry, isBacklog: boolean): PushMessage {
  const confirmId = getConfirmId(payload);
  // A live entry with a confirm id was first sent on an earlier channel.
  return { payload, confirmId, queuedAtSeconds: timeSeconds, isDelayed: isBacklog || confirmId !== null };
}

/** The push subscription and the queue's stream on one socket. */
class PushSession {
  private channel: Subscription | null = null;
  private stream: Subscription | null = null;
  private isSubscribing = false;
  private isStopped = false;
  private failureCount = 0;
  private readonly retryTimer: Timer;

  constructor(
    private readonly core: Core,
    private readonly serverId: string,
    private readonly socket: HubSocket,
    private readonly options: PushOptions,
    private readonly listener: PushListener,
  ) {
    this.retryTimer = new Timer(core.platform.scheduler);
  }

  async start(): Promise<void> {
    try {
      await this.subscribeToChannel();
      if (this.isStopped) return;
      this.listener.onStatus({ state: 'open' });
      // The stream starts second, so that its backlog holds everything that was sent while no channel was open.
      if (this.options.pushToken) await this.subscribeToQueue(this.options.pushToken);
    } catch (error) {
      this.handleFailure(error);
    }
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.cancel();
    this.channel?.unsubscribe();
    this.stream?.unsubscribe();
    this.listener.onStatus({ state: 'closed' });
  }

  /** The hub replaces the previous channel, so there is no moment without one. */
  private async subscribeToChannel(): Promise<void> {
    if (this.isSubscribing) return;
    this.isSubscribing = true;
    const previousChannel = this.channel;
    try {
      const { webhookId } = (await this.core.credentials.get(this.serverId)).webhook;
      if (this.isStopped) return;
      const command = createChannelCommand(webhookId, this.options.supportsConfirm);
      this.channel = this.socket.subscribe(command, (payload) => this.receiveDirectMessage(webhookId, payload));
      await this.channel.result;
    } finally {
      this.isSubscribing = false;
      if (previousChannel !== this.channel) previousChannel?.unsubscribe();
    }
  }

  private renewChannel(): void {
    this.subscribeToChannel().catch((error: unknown) => this.handleFailure(error));
  }

  private receiveDirectMessage(webhookId: string, payload: unknown): void {
    const confirmId = getConfirmId(payload);
    const isStored = this.deliver([{ payload, confirmId, queuedAtSeconds: null, isDelayed: false }]);
    if (!isStored || !confirmId) return;
    // A refusal means that the confirmation came too late, and that the hub has dropped the channel.
    this.socket.sendCommand(createConfirmCommand(webhookId, confirmId)).catch(() => this.renewChannel());
  }

  private async subscribeToQueue(pushToken: string): Promise<void> {
    // Collects the whole backlog, so that it makes one sound and the cursor passes no unread entry.
    let backlog: PushMessage[] | null = [];
    const command = createQueueStreamCommand(pushToken, this.listener.getQueueStartSeconds());
    this.stream?.unsubscribe();
    this.stream = this.socket.subscribe(command, (event) => {
      const { kind, entries } = parseQueueStreamEvent(event);
      if (kind === 'live' && entries.length > 0) this.renewChannel();
      const messages = [...(backlog ?? []), ...entries.map((entry) => toQueuedMessage(entry, kind !== 'live'))];
      backlog = backlog && kind !== 'finalBacklog' ? messages : null;
      if (backlog || messages.length === 0) return;
      messages.sort((first, second) => (first.queuedAtSeconds ?? 0) - (second.queuedAtSeconds ?? 0));
      // After a failure the retry reads the same entries again.
      if (!this.deliver(messages)) this.stream?.unsubscribe();
    });
    await this.stream.result.catch((error: unknown) => {
      // A hub without the logbook has no queue, and the channel works without one.
      if (!hasErrorCode(error, 'commandUnknown')) throw error;
    });
  }

  private deliver(messages: PushMessage[]): boolean {
    try {
      this.listener.onMessages(messages);
      this.failureCount = 0;
      return true;
    } catch (error) {
      this.handleFailure(error);
      return false;
    }
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped || !this.socket.isOpen) return;
    this.core.log.addError('The push channel', error);
    this.listener.onStatus({ state: 'failed', error });
    if (this.retryTimer.isPending) return;
    this.failureCount += 1;
    this.retryTimer.start(getBackoffDelayMs(this.failureCount), () => void this.start());
  }
}

/** Receives push messages over the server's socket, and missed ones from the alert queue. */
export function createSocketPushChannel(core: Core, connection: ServerConnection): PushChannel {
  return {
    open: (options, listener) =>
      connection.onSession(({ socket }) => {
        const session = new PushSession(core, connection.serverId, socket, options, listener);
        void session.start();
        return () => session.stop();
      }),
  };
}
