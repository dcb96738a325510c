import * as z from 'zod/mini';
import { Timer } from '../../common/timer';
import { createEventRequest } from '../../hub/push';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import type { Alert, ResponseState } from './alert';
import type { AlertPresenter } from './alert-presenter';
import type { Inbox } from './inbox';
import { type AlertAction, createEventData } from './payload';

const ACTION_LIFETIME_MS = 5 * 60_000;
const RETRY_DELAY_MS = 15_000;

const pendingActionSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  alertId: z.string(),
  title: z.string(),
  eventData: z.record(z.string(), z.unknown()),
  createdAtMs: z.number(),
  /** Whether the event may have reached the hub. */
  isAttempted: z.boolean(),
});
type PendingAction = z.infer<typeof pendingActionSchema>;

/** Sends each chosen action to its hub at most once, and keeps it for five minutes while the hub is unreachable. */
export class ActionOutbox {
  private readonly pendingActions: Collection<PendingAction>;
  private readonly sendingIds = new Set<string>();
  private readonly retryTimer: Timer;
  private isStopped = false;

  constructor(
    private readonly core: Core,
    private readonly inbox: Inbox,
    private readonly presenter: AlertPresenter,
  ) {
    this.pendingActions = core.records.openCollection('pendingAlertActions', pendingActionSchema);
    this.retryTimer = new Timer(core.platform.scheduler);
    core.cleanups.add(this.retryTimer.cancel, () => (this.isStopped = true));
  }

  /** Resolves after the first attempt. The alert's `response` holds the outcome. */
  async add(alert: Alert, action: AlertAction, replyText: string | undefined): Promise<void> {
    const { platform, connections, records } = this.core;
    const { deviceId } = connections.get(alert.serverId).access.getServer();
    const pendingAction: PendingAction = {
      id: platform.crypto.createUuid(),
      serverId: alert.serverId,
      alertId: alert.id,
      title: action.title,
      eventData: {
        ...createEventData(alert, deviceId),
        action: action.id,
        ...(action.isReply && { reply_text: replyText ?? '' }),
      },
      createdAtMs: platform.scheduler.getTimeMs(),
      isAttempted: false,
    };
    records.runTransaction(() => {
      this.pendingActions.put(pendingAction);
      this.setResponse(pendingAction, 'pending');
    });
    await this.send(pendingAction);
  }

  /** Sends what is pending now, and drops what has expired or belongs to a server that is signed out. */
  readonly flush = (): void => {
    for (const action of this.pendingActions.get()) this.core.log.catchErrors('Sending an action', this.send(action));
  };

  removeByServer(serverId: string): void {
    this.pendingActions.removeByServer(serverId);
  }

  private canSend({ serverId, createdAtMs }: PendingAction): boolean {
    const { serverRecords, platform } = this.core;
    const isFresh = platform.scheduler.getTimeMs() - createdAtMs < ACTION_LIFETIME_MS;
    return isFresh && serverRecords.getById(serverId)?.authState === 'signedIn';
  }

  private async send(action: PendingAction): Promise<void> {
    if (this.sendingIds.has(action.id)) return;
    if (action.isAttempted) return this.reportUncertain(action);
    this.sendingIds.add(action.id);
    try {
      const isReachable = this.canSend(action) && (await this.isReachable(action.serverId));
      if (this.isStopped || !this.pendingActions.getById(action.id)) return;
      if (!this.canSend(action)) this.drop(action);
      else if (isReachable) await this.fireEvent(action);
      else if (!this.retryTimer.isPending) this.retryTimer.start(RETRY_DELAY_MS, this.flush);
    } finally {
      this.sendingIds.delete(action.id);
    }
  }

  /** A failure of this request, unlike one of `sendOnce`, proves that no event was fired. */
  private async isReachable(serverId: string): Promise<boolean> {
    try {
      await this.core.connections.get(serverId).webhook.send({ type: 'get_config' });
      return true;
    } catch (error) {
      this.core.log.addError('Reaching the hub for an action', error);
      return false;
    }
  }

  private async fireEvent(action: PendingAction): Promise<void> {
    const { connections, log } = this.core;
    // Marked first, so that a process that dies during the request does not repeat it.
    this.pendingActions.update(action.id, { isAttempted: true });
    try {
      const request = createEventRequest('mobile_app_notification_action', action.eventData);
      await connections.get(action.serverId).webhook.sendOnce(request);
    } catch (error) {
      log.addError('mobile_app_notification_action', error);
      return this.reportUncertain(action);
    }
    this.finish(action, 'sent');
  }

  private reportUncertain(action: PendingAction): void {
    this.finish(action, 'uncertain');
    this.presenter.showProblem(action.serverId, action.id, {
      title: `“${action.title}” may not have been sent`,
      message: "Your hub didn't answer. Check before you try again.",
    });
  }

  private drop(action: PendingAction): void {
    const isSignedIn = this.core.serverRecords.getById(action.serverId)?.authState === 'signedIn';
    this.finish(action, 'notSent');
    this.presenter.showProblem(action.serverId, action.id, {
      title: `“${action.title}” wasn't sent`,
      message: isSignedIn ? 'Your hub was out of reach for 5 minutes.' : 'You are signed out of this hub.',
    });
  }

  private finish(action: PendingAction, state: ResponseState): void {
    if (this.isStopped) return;
    this.core.records.runTransaction(() => {
      this.pendingActions.remove(action.id);
      this.setResponse(action, state);
    });
  }

  private setResponse({ alertId, title }: PendingAction, state: ResponseState): void {
    this.inbox.alerts.update(alertId, { response: { title, state } });
  }
}
