import * as z from 'zod/mini';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import { createId } from '../core/values';
import type { CommandContext } from '../transport/command-registry';
import { answerSentence } from './conversation-agent';
import { decodeSpeech } from './fake-speech';

const PREFERRED_PIPELINE = { id: 'voice', name: 'Home Assistant', stt_engine: 'stt.fake', tts_engine: 'tts.fake' };
const PIPELINES = [PREFERRED_PIPELINE, { id: 'text', name: 'Text only', stt_engine: null, tts_engine: null }];

const runFields = {
  start_stage: z.enum(['stt', 'intent']),
  end_stage: z.enum(['intent', 'tts']),
  input: z.object({
    text: z.optional(z.string()),
    sample_rate: z.optional(z.number()),
    no_vad: z.optional(z.boolean()),
  }),
  pipeline: z.optional(z.string()),
  conversation_id: z.nullish(z.string()),
  device_id: z.nullish(z.string()),
};
type RunMessage = z.infer<z.ZodMiniObject<typeof runFields>>;
type EmitEvent = (type: string, data?: unknown) => void;

/** Resolves with the transcript at the end of the audio, or with voice detection as soon as it holds a sentence. */
function transcribeAudio(
  command: CommandContext,
  detectsSilence: boolean,
  emitEvent: EmitEvent,
): Promise<string | undefined> {
  return new Promise((resolve) => {
    let audio = Buffer.alloc(0);
    const handler = command.connection.addBinaryHandler((payload) => {
      audio = Buffer.concat([audio, payload]);
      const sentence = decodeSpeech(audio);
      if (payload.length > 0 && !(detectsSilence && sentence)) return;
      if (payload.length > 0) emitEvent('stt-vad-end');
      handler.remove();
      resolve(sentence);
    });
    command.addSubscription(handler.remove);
    emitEvent('run-start', { runner_data: { stt_binary_handler_id: handler.id } });
    emitEvent('stt-start');
  });
}

export function registerAssist(hub: Hub): void {
  const pendingServices = new Map<string, string | undefined>();

  async function sendReply(message: RunMessage, sentence: string, emitEvent: EmitEvent): Promise<void> {
    const conversationId = message.conversation_id ?? createId();
    emitEvent('intent-start');
    const { speech, responseType, pendingService } = await answerSentence(
      hub,
      sentence,
      pendingServices.get(conversationId),
    );
    pendingServices.set(conversationId, pendingService);
    for (const content of speech.split(/(?= )/)) emitEvent('intent-progress', { chat_log_delta: { content } });
    emitEvent('intent-end', {
      intent_output: {
        conversation_id: conversationId,
        continue_conversation: pendingService !== undefined,
        response: { response_type: responseType, speech: { plain: { speech } } },
      },
    });
    if (message.end_stage === 'tts')
      emitEvent('tts-end', { tts_output: { url: `/api/tts_proxy/${createId()}.mp3`, mime_type: 'audio/mpeg' } });
  }

  hub.commands.add('assist_pipeline/pipeline/list', {}, () => ({
    pipelines: PIPELINES,
    preferred_pipeline: PREFERRED_PIPELINE.id,
  }));

  hub.commands.add('assist_pipeline/run', runFields, async (message, command) => {
    const pipeline = PIPELINES.find(({ id }) => id === (message.pipeline ?? PREFERRED_PIPELINE.id));
    if (!pipeline) throw new CommandError('pipeline-not-found', `Pipeline ${message.pipeline} does not exist.`);
    const isSpoken = message.start_stage === 'stt';
    if (isSpoken && !pipeline.stt_engine) throw new CommandError('validation-error', 'The pipeline has no stt_engine.');

    const emitEvent: EmitEvent = (type, data = null) =>
      command.sendEvent({ type, data, timestamp: new Date().toISOString() });
    command.sendResult();
    if (!isSpoken) {
      command.addSubscription(() => undefined);
      emitEvent('run-start', { runner_data: { stt_binary_handler_id: null } });
    }
    const sentence = isSpoken ? await transcribeAudio(command, !message.input.no_vad, emitEvent) : message.input.text;
    if (sentence === undefined) {
      emitEvent('error', { code: 'stt-no-text-recognized', message: 'No text recognized' });
    } else {
      if (isSpoken) emitEvent('stt-end', { stt_output: { text: sentence } });
      await sendReply(message, sentence, emitEvent);
    }
    emitEvent('run-end');
  });
}
