import * as z from 'zod/mini';
import { isObject, parseEach } from '../common/parse';
import type { CommandSender } from './command-sender';
import { nullableTextSchema } from './schemas';
import type { Command } from './socket';

export interface Pipeline {
  id: string;
  name: string;
  isPreferred: boolean;
  canListen: boolean;
  canSpeak: boolean;
}

const pipelineSchema = z.object({
  id: z.string(),
  name: z.string(),
  stt_engine: nullableTextSchema,
  tts_engine: nullableTextSchema,
});

export async function fetchPipelines(sender: CommandSender): Promise<Pipeline[]> {
  const result = await sender.sendCommand({ type: 'assist_pipeline/pipeline/list' });
  if (!isObject(result)) return [];
  return parseEach(pipelineSchema, result.pipelines).map(({ id, name, stt_engine, tts_engine }) => ({
    id,
    name,
    isPreferred: id === result.preferred_pipeline,
    canListen: stt_engine !== null,
    canSpeak: tts_engine !== null,
  }));
}

export type PipelineInput =
  | { text: string }
  /** With `detectsSilence` the hub ends the recording; otherwise the app does. */
  | { sampleRate: number; detectsSilence: boolean };

export interface RunOptions {
  pipeline: Pipeline;
  conversationId: string | null;
  hassDeviceId: string | null;
}

/** A reply is spoken only when the request was. */
export function createRunCommand(
  input: PipelineInput,
  { pipeline, conversationId, hassDeviceId }: RunOptions,
): Command {
  const isText = 'text' in input;
  return {
    type: 'assist_pipeline/run',
    start_stage: isText ? 'intent' : 'stt',
    end_stage: !isText && pipeline.canSpeak ? 'tts' : 'intent',
    input: isText ? input : { sample_rate: input.sampleRate, no_vad: !input.detectsSilence },
    pipeline: pipeline.id,
    conversation_id: conversationId,
    device_id: hassDeviceId,
  };
}

/** A frame with empty `bytes` ends the audio. */
export function createAudioFrame(handlerId: number, bytes: Uint8Array): Uint8Array {
  const frame = new Uint8Array(bytes.length + 1);
  frame[0] = handlerId;
  frame.set(bytes, 1);
  return frame;
}

function defineEvent<Type extends string, Shape extends z.core.$ZodShape>(type: Type, shape: Shape) {
  return z.object({ type: z.literal(type), data: z.object(shape) });
}

const intentOutputSchema = z.object({
  conversation_id: nullableTextSchema,
  continue_conversation: z.catch(z.boolean(), false),
  response: z.object({
    response_type: z.string(),
    speech: z.object({ plain: z.optional(z.object({ speech: z.string() })) }),
  }),
});

const pipelineEventSchema = z.discriminatedUnion('type', [
  defineEvent('run-start', { runner_data: z.object({ stt_binary_handler_id: z.number() }) }),
  z.object({ type: z.literal('stt-vad-end') }),
  defineEvent('stt-end', { stt_output: z.object({ text: z.string() }) }),
  defineEvent('intent-progress', { chat_log_delta: z.object({ content: z.string() }) }),
  defineEvent('intent-end', { intent_output: intentOutputSchema }),
  defineEvent('tts-end', { tts_output: z.object({ url: z.string() }) }),
  defineEvent('error', { code: z.string(), message: z.string() }),
  z.object({ type: z.literal('run-end') }),
]);

export type PipelineEvent = z.infer<typeof pipelineEventSchema>;

/** Returns undefined for an event that the app does not act on. */
export function parsePipelineEvent(event: unknown): PipelineEvent | undefined {
  return pipelineEventSchema.safeParse(event).data;
}
