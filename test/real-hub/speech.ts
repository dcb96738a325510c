import { addCleanup } from '../support/cleanup';
import type { HubClient } from '../support/hub-client';
import { TEST_DOMAIN } from './constants';

const AUDIO_BLOCK_BYTES = 320;

/**
 * Makes the test engine transcribe any stream that contains `audio` (16 kHz, 16-bit mono PCM) as `sentence`, until
 * the next test. Other audio ends a run with the error `stt-no-text-recognized`.
 */
export async function registerUtterance(admin: HubClient, audio: Uint8Array, sentence: string): Promise<void> {
  if (audio.length === 0 || audio.length % AUDIO_BLOCK_BYTES !== 0) {
    throw new Error(`audio has ${audio.length} bytes, but the hub reads whole blocks of ${AUDIO_BLOCK_BYTES}.`);
  }
  const audio_base64 = Buffer.from(audio).toString('base64');
  await admin.callService(TEST_DOMAIN, 'register_utterance', { audio_base64, sentence });
}

/** Makes a pipeline with the test engine the preferred one for the current test, and resolves with its id. */
export async function createSpeechPipeline(admin: HubClient): Promise<string> {
  const { preferred_pipeline: previousId } = await admin.sendCommand<{ preferred_pipeline: string }>({
    type: 'assist_pipeline/pipeline/list',
  });
  const { id } = await admin.sendCommand<{ id: string }>({
    type: 'assist_pipeline/pipeline/create',
    name: 'Test speech',
    language: 'en',
    conversation_engine: 'conversation.home_assistant',
    conversation_language: 'en',
    stt_engine: `stt.${TEST_DOMAIN}`,
    stt_language: 'en',
    tts_engine: 'tts.demo_tts',
    tts_language: 'en',
    tts_voice: null,
    wake_word_entity: null,
    wake_word_id: null,
  });
  await admin.sendCommand({ type: 'assist_pipeline/pipeline/set_preferred', pipeline_id: id });
  addCleanup(async () => {
    await admin.sendCommand({ type: 'assist_pipeline/pipeline/set_preferred', pipeline_id: previousId });
    await admin.sendCommand({ type: 'assist_pipeline/pipeline/delete', pipeline_id: id });
  });
  return id;
}
