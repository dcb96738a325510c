import { AppError, type ErrorCode } from '../common/app-error';
import { Emitter } from '../common/emitter';
import { isObject, parseJson } from '../common/parse';
import { runWithTimeout } from '../common/timeout';
import type { RawSocket, Scheduler, Unsubscribe } from '../platform/core';

const COMMAND_TIMEOUT_MS = 30_000;
const MAX_FRAME_LENGTH = 64 * 1024 * 1024;

const CODES_BY_HUB_CODE: Record<string, ErrorCode> = {
  unknown_command: 'commandUnknown',
  unauthorized: 'adminRequired',
};

export type Command = { type: string } & Record<string, unknown>;

export interface Subscription {
  /** Settles with the hub's result. Events can arrive before it. */
  result: Promise<unknown>;
  unsubscribe: Unsubscribe;
}

interface PendingCommand {
  type: string;
  resolve(result: unknown): void;
  reject(error: AppError): void;
}

function createCommandError(type: string, error: unknown): AppError {
  const { code, message } = isObject(error) ? error : {};
  const hubError = { code: String(code), message: typeof message === 'string' ? message : '' };
  const errorCode = CODES_BY_HUB_CODE[hubError.code] ?? 'commandFailed';
  return new AppError(errorCode, `${type} returned ${hubError.code}.`, { hubError });
}

/** An authenticated socket: correlates commands with results, and routes events. `openHubSocket` creates it. */
export class HubSocket {
  /** Emits once, with the cause. */
  readonly onClose = new Emitter<AppError>();
  private closeError: AppError | null = null;
  private nextId = 1;
  private readonly pendingCommands = new Map<unknown, PendingCommand>();
  private readonly eventListeners = new Map<unknown, (event: unknown) => void>();

  constructor(
    private readonly rawSocket: RawSocket,
    private readonly scheduler: Scheduler,
    readonly hubVersion: string,
  ) {}

  get isOpen(): boolean {
    return this.closeError === null;
  }

  sendCommand(command: Command, timeoutMs = COMMAND_TIMEOUT_MS): Promise<unknown> {
    return this.sendWithId(this.nextId++, command, timeoutMs);
  }

  /** The subscription ends with this socket. */
  subscribe(command: Command, onEvent: (event: unknown) => void, timeoutMs = COMMAND_TIMEOUT_MS): Subscription {
    const id = this.nextId++;
    this.eventListeners.set(id, onEvent);
    const result = this.sendWithId(id, command, timeoutMs).catch((error: unknown) => {
      this.eventListeners.delete(id);
      throw error;
    });
    const unsubscribe = (): void => {
      if (this.eventListeners.delete(id)) this.sendWithoutResult({ type: 'unsubscribe_events', subscription: id });
    };
    return { result, unsubscribe };
  }

  sendWithoutResult(command: Command): void {
    if (this.isOpen) this.rawSocket.send(JSON.stringify({ ...command, id: this.nextId++ }));
  }

  sendBinary(bytes: Uint8Array): void {
    if (this.isOpen) this.rawSocket.send(bytes);
  }

  /** Resolves on `pong`. A socket that gives none within `timeoutMs` is half-open, and is closed. */
  async ping(timeoutMs: number): Promise<void> {
    try {
      await this.sendCommand({ type: 'ping' }, timeoutMs);
    } catch (cause) {
      const error = new AppError('unreachable', `No pong within timeoutMs=${timeoutMs}.`, { cause });
      this.close(error);
      throw error;
    }
  }

  close(error = new AppError('cancelled', 'The app closed the socket.')): void {
    if (this.closeError) return;
    this.closeError = error;
    this.rawSocket.close();
    this.eventListeners.clear();
    for (const command of this.pendingCommands.values()) command.reject(error);
    this.onClose.emit(error);
  }

  receiveFrame(text: string): void {
    if (text.length > MAX_FRAME_LENGTH) {
      this.close(new AppError('frameTooLarge', `Frame length ${text.length} exceeds ${MAX_FRAME_LENGTH}.`));
      return;
    }
    const frame = parseJson(text);
    if (!Array.isArray(frame)) return this.receiveMessage(frame);
    for (const message of frame) this.receiveMessage(message);
  }

  private receiveMessage(message: unknown): void {
    if (!isObject(message)) return;
    if (message.type === 'event') return this.eventListeners.get(message.id)?.(message.event);

    const command = this.pendingCommands.get(message.id);
    if (!command) return;
    if (message.type === 'pong' || message.success === true) command.resolve(message.result);
    else command.reject(createCommandError(command.type, message.error));
  }

  private async sendWithId(id: number, command: Command, timeoutMs: number): Promise<unknown> {
    if (this.closeError) throw this.closeError;
    const send = (): Promise<unknown> =>
      new Promise((resolve, reject) => {
        this.pendingCommands.set(id, { type: command.type, resolve, reject });
        this.rawSocket.send(JSON.stringify({ ...command, id }));
      });
    try {
      return await runWithTimeout({ scheduler: this.scheduler, timeoutMs }, send);
    } finally {
      this.pendingCommands.delete(id);
    }
  }
}
