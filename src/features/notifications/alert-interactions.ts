import { getErrorMessage } from '../../common/error-messages';
import { createObservableValue } from '../../common/observable-value';
import { createEventRequest } from '../../hub/push';
import type { TrayEvent } from '../../platform/notifications';
import type { Core } from '../../runtime/core';
import type { ActionOutbox } from './action-outbox';
import type { Alert } from './alert';
import type { AlertPresenter } from './alert-presenter';
import type { Inbox } from './inbox';
import { type AlertAction, createEventData, parseActions, parseOptions } from './payload';

/** A request that the UI has not taken by then, because the phone stayed locked, is discarded. */
const OPEN_REQUEST_LIFETIME_MS = 120_000;

/** A tap in the tray that continues in the UI. Without an alert it opens the inbox. */
export interface OpenRequest {
  alert?: Alert;
  action?: AlertAction;
  createdAtMs: number;
}

/** What the user does with an alert, in the tray or in the inbox. */
export class AlertInteractions {
  readonly openRequest = createObservableValue<OpenRequest | null>(null);

  constructor(
    private readonly core: Core,
    private readonly inbox: Inbox,
    private readonly presenter: AlertPresenter,
    private readonly outbox: ActionOutbox,
  ) {}

  /** Returns the pending request once. */
  takeOpenRequest(): OpenRequest | null {
    const request = this.openRequest.get();
    this.openRequest.set(null);
    const nowMs = this.core.platform.scheduler.getTimeMs();
    return request && nowMs - request.createdAtMs < OPEN_REQUEST_LIFETIME_MS ? request : null;
  }

  /** Fires the action's event. Resolves after the first attempt, and the alert's `response` holds the outcome. */
  async sendAction(alert: Alert, action: AlertAction, replyText?: string): Promise<void> {
    this.inbox.markRead([alert]);
    await this.outbox.add(alert, action, replyText);
  }

  /** The event carries ids only. What an action does is read from the inbox, so a forged event can invent none. */
  async handleTrayEvent(event: TrayEvent): Promise<void> {
    const alert = this.inbox.alerts.getById(event.alertId);
    if (event.type === 'press') {
      this.requestOpen({ alert });
      if (alert) this.inbox.markRead([alert]);
    } else if (alert && !alert.isCleared) {
      if (event.type === 'action') await this.handleAction(alert, event.actionIndex, event.replyText);
      else await this.handleDismissal(alert);
    }
  }

  private requestOpen(request: Omit<OpenRequest, 'createdAtMs'>): void {
    this.openRequest.set({ ...request, createdAtMs: this.core.platform.scheduler.getTimeMs() });
  }

  private async handleAction(alert: Alert, actionIndex: number, replyText: string | undefined): Promise<void> {
    const action = parseActions(alert)[actionIndex];
    if (!action) return;
    if (action.uri !== undefined || action.requiresUnlock) {
      this.requestOpen({ alert, action });
      return this.inbox.markRead([alert]);
    }
    // After a reply Android shows a spinner until the notification is updated or removed.
    const { isSticky, isPersistent } = parseOptions(alert, alert.receivedAtMs);
    if (action.isReply && (isSticky || isPersistent)) await this.presenter.showAgain(alert.id);
    try {
      await this.sendAction(alert, action, replyText);
    } catch (error) {
      const problem = { title: `“${action.title}” may not have been sent`, message: getErrorMessage(error) };
      this.presenter.showProblem(alert.serverId, alert.id, problem);
      throw error;
    }
  }

  private async handleDismissal(alert: Alert): Promise<void> {
    this.inbox.markRead([alert]);
    const { access, webhook } = this.core.connections.get(alert.serverId);
    const eventData = createEventData(alert, access.getServer().deviceId);
    await webhook.sendOnce(createEventRequest('mobile_app_notification_cleared', eventData));
  }
}
