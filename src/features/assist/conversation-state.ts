import { toAppError } from '../../common/app-error';
import { getErrorMessage } from '../../common/error-messages';

export interface ConversationMessage {
  author: 'user' | 'hub';
  text: string;
  /** The hub did not understand, or could not do it. */
  isError?: boolean;
}

export type ConversationPhase = 'idle' | 'listening' | 'thinking' | 'speaking';

export type ConversationProblem =
  | { kind: 'microphoneDenied' | 'microphoneBusy' | 'noSpeechEngine' | 'nothingHeard' }
  | { kind: 'failed'; message: string };

export interface ConversationState {
  messages: readonly ConversationMessage[];
  /** The part of the hub's reply that has arrived so far. */
  partialReply: string;
  phase: ConversationPhase;
  problem: ConversationProblem | null;
}

export const INITIAL_STATE: ConversationState = { messages: [], partialReply: '', phase: 'idle', problem: null };

const SPEECH_ENGINE_CODES = ['stt-provider-missing', 'stt-provider-unsupported-metadata', 'validation-error'];

/** Classifies an `error` event of the pipeline. */
export function toPipelineProblem({ code, message }: { code: string; message: string }): ConversationProblem {
  if (code === 'stt-no-text-recognized') return { kind: 'nothingHeard' };
  return SPEECH_ENGINE_CODES.includes(code) ? { kind: 'noSpeechEngine' } : { kind: 'failed', message };
}

export function toProblem(error: unknown): ConversationProblem {
  const { hubError } = toAppError(error);
  if (hubError && SPEECH_ENGINE_CODES.includes(hubError.code)) return { kind: 'noSpeechEngine' };
  return { kind: 'failed', message: getErrorMessage(error) };
}
