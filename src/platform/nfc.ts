import type { Unsubscribe } from './core';
import type { CommandOutcome } from './widgets';

/** `blocked`: NFC is on, but the user stopped tags from starting this app. */
export type NfcState = 'missing' | 'off' | 'blocked' | 'on';

export interface TagMessage {
  uri: string;
  /** Adds an Android application record for this package. */
  appId: string | null;
}

/** A tag in the phone's field. `write` rejects when the tag is lost or refuses the data. */
export type ConnectedTag =
  | { kind: 'ndef'; capacityBytes: number; isWritable: boolean; write(message: TagMessage): Promise<void> }
  /** `write` also formats the tag. Its capacity is unknown until then. */
  | { kind: 'unformatted'; write(message: TagMessage): Promise<void> }
  | { kind: 'unsupported' };

/** A scan that Android's NFC service dispatched. A link never produces one. */
export interface TagScan {
  source: 'nfc';
  /** The last segment of the tag's URI. Anyone can write a tag, so it is untrusted. */
  bindingId: string;
  createdAtMs: number;
}

export interface NfcPlatform {
  getState(): NfcState;
  /** Opens the system setting that resolves the state `off` or `blocked`. */
  openSettings(): void;
  /** Waits for a tag without running its action, and passes it to `operation`. Rejects when `signal` aborts the wait. */
  runWithTag<T>(signal: AbortSignal, operation: (tag: ConnectedTag) => Promise<T>): Promise<T>;
  /** Supports one handler, which also receives the scan that started the process. It must not reject. */
  handleScans(handler: (scan: TagScan) => Promise<CommandOutcome>): Unsubscribe;
}
