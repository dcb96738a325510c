import { Emitter } from '../../src/common/emitter';
import { createObservableValue } from '../../src/common/observable-value';
import {
  type CommandResult,
  type PhoneMessage,
  PROTOCOL_VERSION,
  type Snapshot,
  type SurfaceMessage,
} from '../../src/features/surfaces/messages';
import type { Scheduler } from '../../src/platform/core';
import type { SurfaceChannel } from '../../src/platform/surface';

/** A channel together with the car or the watch at its other end. */
export class FakeSurface implements SurfaceChannel {
  isIncluded = true;
  readonly snapshot = createObservableValue<Snapshot | null>(null);
  /** The JSON of every message from the phone, oldest first. */
  readonly receivedJson: string[] = [];
  private readonly toPhone = new Emitter<string>();
  private readonly resultListeners = new Map<string, (result: CommandResult) => void>();
  private requestCount = 0;

  readonly subscribeToMessages = this.toPhone.subscribe;

  constructor(private readonly scheduler: Scheduler) {}

  sendMessage(json: string): void {
    this.receivedJson.push(json);
    const message: PhoneMessage = JSON.parse(json);
    if (message.type === 'snapshot') this.snapshot.set(message);
    if (message.type === 'result') this.resultListeners.get(message.requestId)?.(message);
  }

  emitJson(json: string): void {
    this.toPhone.emit(json);
  }

  emitMessage(message: SurfaceMessage): void {
    this.emitJson(JSON.stringify({ version: PROTOCOL_VERSION, ...message }));
  }

  runItem(bindingId: string, { ageMs = 0, alwaysConfirms = false } = {}): Promise<CommandResult> {
    const { requestId, result } = this.startRequest();
    const createdAtMs = this.scheduler.getTimeMs() - ageMs;
    this.emitMessage({ type: 'run', requestId, createdAtMs, bindingId, alwaysConfirms });
    return result;
  }

  confirmAction(confirmationId: string): Promise<CommandResult> {
    const { requestId, result } = this.startRequest();
    this.emitMessage({ type: 'confirm', requestId, createdAtMs: this.scheduler.getTimeMs(), confirmationId });
    return result;
  }

  private startRequest(): { requestId: string; result: Promise<CommandResult> } {
    this.requestCount += 1;
    const requestId = `request-${this.requestCount}`;
    return { requestId, result: new Promise((resolve) => this.resultListeners.set(requestId, resolve)) };
  }
}
