import { CleanupStack } from '../../common/cleanup-stack';
import {
  createAudioFrame,
  createRunCommand,
  parsePipelineEvent,
  type PipelineEvent,
  type PipelineInput,
  type RunOptions,
} from '../../hub/assist';
import type { HubSocket } from '../../hub/socket';

export interface RunHandlers {
  onEvent(event: PipelineEvent): void;
  /** The hub refused the run, or the socket closed. */
  onError(error: unknown): void;
}

/** One `assist_pipeline/run`. It holds audio back until the hub has named the handler that receives it. */
export class PipelineRun {
  private handlerId: number | null = null;
  private readonly pendingAudio: Uint8Array[] = [];
  private isCancelled = false;
  private readonly cleanups = new CleanupStack();

  constructor(
    private readonly socket: HubSocket,
    input: PipelineInput,
    options: RunOptions,
    { onEvent, onError }: RunHandlers,
  ) {
    const { result, unsubscribe } = socket.subscribe(createRunCommand(input, options), (rawEvent) => {
      const event = parsePipelineEvent(rawEvent);
      if (event?.type === 'run-start') this.setHandlerId(event.data.runner_data.stt_binary_handler_id);
      else if (event) onEvent(event);
    });
    result.catch((error: unknown) => {
      if (!this.isCancelled) onError(error);
    });
    this.cleanups.add(unsubscribe, socket.onClose.subscribe(onError));
  }

  sendAudio(bytes: Uint8Array): void {
    if (this.handlerId === null) this.pendingAudio.push(bytes);
    else this.socket.sendBinary(createAudioFrame(this.handlerId, bytes));
  }

  endAudio(): void {
    this.sendAudio(new Uint8Array());
  }

  /** No handler is called afterwards. */
  cancel(): void {
    this.isCancelled = true;
    this.cleanups.run();
  }

  private setHandlerId(handlerId: number): void {
    this.handlerId = handlerId;
    for (const bytes of this.pendingAudio.splice(0)) this.sendAudio(bytes);
  }
}
