import { AppError } from '../../common/app-error';
import { CleanupStack } from '../../common/cleanup-stack';
import { createObservableValue } from '../../common/observable-value';
import type { ServerConnection } from '../../connection/server-connection';
import type { Session } from '../../connection/session';
import type { Pipeline, PipelineEvent, PipelineInput } from '../../hub/assist';
import { getCustomHeaders } from '../../hub/http';
import type { AudioChunk } from '../../platform/assist';
import type { Platform } from '../../platform/platform';
import { measureLevel } from './audio-level';
import {
  type ConversationMessage,
  type ConversationProblem,
  type ConversationState,
  INITIAL_STATE,
  toPipelineProblem,
  toProblem,
} from './conversation-state';
import { PipelineRun } from './pipeline-run';

const MAX_RECORDING_MS = 60_000;

/** One request and its reply. */
interface Turn {
  session: Session;
  pipeline: Pipeline;
  run: PipelineRun | null;
  speechPath: string | null;
  expectsFollowUp: boolean;
}

/** The conversation with one hub. It is kept in memory only, and speech is processed by the hub alone. */
export class Conversation {
  readonly state = createObservableValue(INITIAL_STATE);
  /** The microphone's level from 0 to 1. Apart from `state`, because it changes ten times a second. */
  readonly level = createObservableValue(0);
  private conversationId: string | null = null;
  private turn: Turn | null = null;
  private readonly turnCleanups = new CleanupStack();
  private readonly recordingCleanups = new CleanupStack();

  constructor(
    private readonly platform: Platform,
    private readonly connection: ServerConnection,
  ) {}

  /** Returns false, and sets the problem, when the text could not be sent. */
  sendText(text: string, pipeline: Pipeline): boolean {
    const turn = this.startTurn(pipeline);
    if (!turn) return false;
    this.addMessage({ author: 'user', text }, { phase: 'thinking' });
    this.startRun(turn, { text });
    return true;
  }

  /** Records until `stopListening`. When it must ask for the microphone first, the user then presses again. */
  async startListening(pipeline: Pipeline): Promise<void> {
    if (!pipeline.canListen) return this.endTurn({ kind: 'noSpeechEngine' });
    const turn = this.startTurn(pipeline);
    if (!turn) return;
    this.update({ phase: 'listening' });
    const { permissions } = this.platform;
    if (await permissions.isGranted('microphone')) {
      if (this.turn === turn) this.startRecording(turn, false);
      return;
    }
    this.endTurn();
    if (!(await permissions.request('microphone'))) this.update({ problem: { kind: 'microphoneDenied' } });
  }

  stopListening(): void {
    if (this.state.get().phase !== 'listening') return;
    const run = this.turn?.run;
    if (!run) return this.endTurn({ kind: 'nothingHeard' });
    this.recordingCleanups.run();
    run.endAudio();
    this.update({ phase: 'thinking' });
  }

  /** Stops recording, waiting and speaking. */
  cancel(): void {
    if (this.turn) this.endTurn();
  }

  clear(): void {
    this.endTurn();
    this.conversationId = null;
    this.state.set(INITIAL_STATE);
  }

  private update(changes: Partial<ConversationState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }

  private addMessage(message: ConversationMessage, changes: Partial<ConversationState>): void {
    this.update({ ...changes, messages: [...this.state.get().messages, message] });
  }

  private startTurn(pipeline: Pipeline): Turn | null {
    this.endTurn();
    const session = this.connection.session.get();
    // The hub lets Assist open covers without confirmation, so it needs an unlocked phone.
    if (this.platform.device.isLocked())
      this.endTurn(toProblem(new AppError('phoneLocked', 'The keyguard is showing.')));
    else if (!session) this.endTurn(toProblem(new AppError('offline', 'Assist needs an open socket.')));
    else this.turn = { session, pipeline, run: null, speechPath: null, expectsFollowUp: false };
    return this.turn;
  }

  private endTurn(problem: ConversationProblem | null = null): void {
    this.turn = null;
    this.recordingCleanups.run();
    this.turnCleanups.run();
    this.update({ phase: 'idle', partialReply: '', problem });
  }

  private startRecording(turn: Turn, detectsSilence: boolean): void {
    const { assist, scheduler } = this.platform;
    const sendChunk = ({ bytes, sampleRate }: AudioChunk): void => {
      this.level.set(measureLevel(bytes));
      // The run starts with the first chunk, which tells the actual sample rate.
      (turn.run ?? this.startRun(turn, { sampleRate, detectsSilence })).sendAudio(bytes);
    };
    const handleError = (): void => {
      if (this.turn === turn) this.endTurn({ kind: 'microphoneBusy' });
    };
    this.recordingCleanups.add(
      () => this.level.set(0),
      assist.startRecording(sendChunk, handleError),
      scheduler.schedule(MAX_RECORDING_MS, () => this.stopListening()),
    );
  }

  private startRun(turn: Turn, input: PipelineInput): PipelineRun {
    const { hassDeviceId } = this.connection.access.getServer();
    const options = { pipeline: turn.pipeline, conversationId: this.conversationId, hassDeviceId };
    const run = new PipelineRun(turn.session.socket, input, options, {
      onEvent: (event) => this.handleEvent(turn, event),
      onError: (error) => this.endTurn(toProblem(error)),
    });
    turn.run = run;
    this.turnCleanups.add(() => run.cancel());
    return run;
  }

  private handleEvent(turn: Turn, event: PipelineEvent): void {
    switch (event.type) {
      case 'stt-vad-end':
        return this.stopListening();
      case 'stt-end':
        this.recordingCleanups.run();
        return this.addMessage({ author: 'user', text: event.data.stt_output.text.trim() }, { phase: 'thinking' });
      case 'intent-progress':
        return this.update({ partialReply: this.state.get().partialReply + event.data.chat_log_delta.content });
      case 'intent-end': {
        const { response, conversation_id, continue_conversation } = event.data.intent_output;
        this.conversationId = conversation_id;
        turn.expectsFollowUp = continue_conversation;
        const text = response.speech.plain?.speech || 'Done';
        return this.addMessage(
          { author: 'hub', text, isError: response.response_type === 'error' },
          { partialReply: '' },
        );
      }
      case 'tts-end':
        turn.speechPath = event.data.tts_output.url;
        return;
      case 'error':
        return this.endTurn(toPipelineProblem(event.data));
      case 'run-end':
        return this.playReply(turn);
    }
  }

  private playReply({ session: { address }, speechPath, expectsFollowUp, pipeline }: Turn): void {
    if (!speechPath?.startsWith('/')) return this.endTurn();
    const handleEnd = (): void => (expectsFollowUp ? this.listenForFollowUp(pipeline) : this.endTurn());
    this.update({ phase: 'speaking' });
    this.turnCleanups.add(
      this.platform.assist.startPlayback(address.url + speechPath, getCustomHeaders(address), handleEnd),
    );
  }

  /** No button is held now, so the hub detects the end of the answer. */
  private listenForFollowUp(pipeline: Pipeline): void {
    const turn = this.startTurn(pipeline);
    if (!turn) return;
    this.update({ phase: 'listening' });
    this.startRecording(turn, true);
  }
}
