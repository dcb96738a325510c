import type { PushChannel, PushListener, PushMessage } from '../../src/features/notifications/push-channel';
import type { Unsubscribe } from '../../src/platform/core';

/** A `PushChannel` that a test feeds with payloads. */
export class FakePushChannel implements PushChannel {
  private listener: PushListener | null = null;

  open(_options: unknown, listener: PushListener): Unsubscribe {
    this.listener = listener;
    listener.onStatus({ state: 'open' });
    return () => {
      this.listener = null;
      listener.onStatus({ state: 'closed' });
    };
  }

  push(payload: unknown, confirmId: string | null = null): void {
    this.deliver([{ payload, confirmId, queuedAtSeconds: null, isDelayed: false }]);
  }

  /** Delivers `payloads` as one backlog, a second apart from `startSeconds`. */
  pushBacklog(payloads: Record<string, unknown>[], startSeconds: number): void {
    this.deliver(
      payloads.map((payload, index) => ({
        payload,
        confirmId: typeof payload.hass_confirm_id === 'string' ? payload.hass_confirm_id : null,
        queuedAtSeconds: startSeconds + index,
        isDelayed: true,
      })),
    );
  }

  private deliver(messages: PushMessage[]): void {
    if (!this.listener) throw new Error('The channel is closed.');
    this.listener.onMessages(messages);
  }
}
