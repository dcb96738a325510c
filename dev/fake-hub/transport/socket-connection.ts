import type { WebSocket } from 'ws';
import type { RefreshToken } from '../auth/auth-store';
import type { Hub } from '../core/hub';
import type { JsonObject } from '../core/values';
import { waitForLatency } from './latency';

type BinaryHandler = (payload: Buffer) => void;

/** One client's socket: its outgoing queue, subscriptions and binary handlers. */
export class SocketConnection {
  /** Undefined until `auth_ok`. */
  token: RefreshToken | undefined;
  lastCommandId = 0;
  canCoalesceMessages = false;
  isHalfOpen = false;
  /** The function that ends each subscription, by command id. */
  readonly subscriptions = new Map<number, () => void>();

  private readonly hub: Hub;
  private readonly socket: WebSocket;
  private readonly binaryHandlers = new Map<number, BinaryHandler>();
  private pendingMessages: string[] = [];
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(hub: Hub, socket: WebSocket) {
    this.hub = hub;
    this.socket = socket;
    hub.connections.add(this);
    socket.on('close', () => this.releaseResources());
    socket.on('error', () => this.releaseResources());
  }

  send(message: JsonObject): void {
    this.pendingMessages.push(JSON.stringify(message));
    if (this.pendingMessages.length === 1) void Promise.resolve().then(() => this.flushMessages());
  }

  /** Routes the binary frames whose first byte is the returned `id`. `handler` gets the bytes after it. */
  addBinaryHandler(handler: BinaryHandler): { id: number; remove(): void } {
    let id = 1;
    while (this.binaryHandlers.has(id)) id += 1;
    this.binaryHandlers.set(id, handler);
    return {
      id,
      remove: () => {
        if (this.binaryHandlers.get(id) === handler) this.binaryHandlers.delete(id);
      },
    };
  }

  routeBinaryFrame(frame: Buffer): void {
    this.binaryHandlers.get(frame[0] ?? 0)?.(frame.subarray(1));
  }

  makeHalfOpen(): void {
    this.isHalfOpen = true;
    // A paused socket does not answer a closing handshake either.
    this.socket.pause();
  }

  /** Sends the pending messages, then closes with code 1000. */
  close(): void {
    this.flushMessages();
    this.enqueueWrite(() => this.socket.close(1000));
  }

  terminate(): void {
    this.socket.terminate();
    this.releaseResources();
  }

  private flushMessages(): void {
    const messages = this.pendingMessages;
    this.pendingMessages = [];
    const frames = this.canCoalesceMessages && messages.length > 1 ? [`[${messages.join(',')}]`] : messages;
    this.enqueueWrite(() => {
      for (const frame of frames) {
        this.hub.recordings.sentByteCount += Buffer.byteLength(frame);
        this.socket.send(frame);
      }
    });
  }

  /** Writes stay in order when the latency changes. */
  private enqueueWrite(write: () => void): void {
    const delay = waitForLatency(this.hub);
    this.lastWrite = this.lastWrite.then(async () => {
      await delay;
      if (!this.isHalfOpen && this.socket.readyState === this.socket.OPEN) write();
    });
  }

  private releaseResources(): void {
    this.hub.connections.delete(this);
    for (const unsubscribe of this.subscriptions.values()) unsubscribe();
    this.subscriptions.clear();
  }
}
