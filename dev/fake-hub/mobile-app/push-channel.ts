import { clearTimeout, setTimeout } from 'node:timers';
import { createId, type JsonObject } from '../core/values';

interface PushChannelOptions {
  /** Undefined when the client does not confirm. */
  confirmTimeoutMs: number | undefined;
  sendEvent(notification: JsonObject): void;
  /** Receives each notification that was not confirmed when the channel closed. */
  onUnconfirmed(notification: JsonObject): void;
  onClose(): void;
}

export class PushChannel {
  private readonly options: PushChannelOptions;
  private readonly pendingConfirms = new Map<string, { notification: JsonObject; timer: NodeJS.Timeout }>();
  private isClosed = false;

  constructor(options: PushChannelOptions) {
    this.options = options;
  }

  send(payload: JsonObject): void {
    const { confirmTimeoutMs, sendEvent } = this.options;
    if (confirmTimeoutMs === undefined) return sendEvent(payload);
    const confirmId = createId();
    const notification = { ...payload, hass_confirm_id: confirmId };
    const timer = setTimeout(() => this.close(), confirmTimeoutMs).unref();
    this.pendingConfirms.set(confirmId, { notification, timer });
    sendEvent(notification);
  }

  /** Returns whether a notification with `confirmId` was pending. */
  confirm(confirmId: string): boolean {
    clearTimeout(this.pendingConfirms.get(confirmId)?.timer);
    return this.pendingConfirms.delete(confirmId);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.options.onClose();
    for (const { notification, timer } of this.pendingConfirms.values()) {
      clearTimeout(timer);
      this.options.onUnconfirmed(notification);
    }
    this.pendingConfirms.clear();
  }
}
