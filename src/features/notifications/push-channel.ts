import type { Unsubscribe } from '../../platform/core';

export interface PushMessage {
  payload: unknown;
  /** The same for a message that arrives through both the channel and the queue. */
  confirmId: string | null;
  /** When the hub put the message in the alert queue, by its clock. Null for a direct message. */
  queuedAtSeconds: number | null;
  /** Whether it was sent before every direct message since the channel last became `open`. */
  isDelayed: boolean;
}

export type ChannelStatus = { state: 'closed' | 'open' } | { state: 'failed'; error: unknown };

export interface PushOptions {
  /** Only with a `push_url`: the hub discards the channel after an unconfirmed message. */
  supportsConfirm: boolean;
  /** This phone's key in the alert queue, or null to leave the queue unread. */
  pushToken: string | null;
}

export interface PushListener {
  /** The hub time from which to read the alert queue. */
  getQueueStartSeconds(): number;
  /** Receives messages oldest first, and must store them before it returns. After a throw none is confirmed. */
  onMessages(messages: PushMessage[]): void;
  onStatus(status: ChannelStatus): void;
}

/** Delivers one server's push messages at least once, across reconnections. */
export interface PushChannel {
  open(options: PushOptions, listener: PushListener): Unsubscribe;
}
