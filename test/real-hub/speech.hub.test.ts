import { startTestHub, type TestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { createSpeechPipeline, registerUtterance } from './speech';

interface PipelineEvent {
  type: string;
  data: { code?: string; runner_data?: { stt_binary_handler_id: number } };
}

const AUDIO = Uint8Array.from({ length: 3200 }, (_, index) => index % 251);

async function runPipeline(hub: TestHub, audio: Uint8Array): Promise<PipelineEvent[]> {
  const events: PipelineEvent[] = [];
  const input = { sample_rate: 16000, no_vad: true };
  const command = { type: 'assist_pipeline/run', start_stage: 'stt', end_stage: 'tts', input };
  await hub.subscribe<PipelineEvent>(command, (event) => events.push(event));
  await waitUntil(() => expect(events.map(({ type }) => type)).toContain('stt-start'));

  const handlerId = events[0]!.data.runner_data!.stt_binary_handler_id;
  await hub.sendBinary(Uint8Array.of(handlerId, ...audio));
  await hub.sendBinary(Uint8Array.of(handlerId));
  await waitUntil(() => expect(events.map(({ type }) => type)).toContain('run-end'), 60_000);
  return events;
}

test('registered audio runs its sentence and gets a spoken reply', async () => {
  const hub = await startTestHub();
  await createSpeechPipeline(hub);
  await registerUtterance(hub, AUDIO, 'Turn on the bed light');

  const events = await runPipeline(hub, AUDIO);

  expect(await hub.getState('light.bed_light')).toMatchObject({ state: 'on' });
  expect(events.map(({ type }) => type)).toContain('tts-end');
});

test('other audio is not recognised', async () => {
  const hub = await startTestHub();
  await createSpeechPipeline(hub);
  await registerUtterance(hub, AUDIO, 'Turn on the bed light');

  const events = await runPipeline(hub, AUDIO.toReversed());

  expect(events.find(({ type }) => type === 'error')?.data.code).toBe('stt-no-text-recognized');
});
