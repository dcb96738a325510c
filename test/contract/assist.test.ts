import { startTestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';

const TEXT_RUN = {
  type: 'assist_pipeline/run',
  start_stage: 'intent',
  end_stage: 'intent',
  input: { text: 'blah blah' },
};

test('a member can list the pipelines, and one is preferred', async () => {
  const member = await (await startTestHub()).connectAs('member');

  const { pipelines, preferred_pipeline } = await member.sendCommand({ type: 'assist_pipeline/pipeline/list' });

  expect(pipelines.map(({ id }) => id)).toContain(preferred_pipeline);
});

test('an unrecognised sentence ends in intent-end with an error response', async () => {
  const member = await (await startTestHub()).connectAs('member');
  const events = [];

  await member.subscribe(TEXT_RUN, (event) => events.push(event));

  await waitUntil(() => expect(events.at(-1)?.type).toBe('run-end'), 40_000);
  expect(events.find(({ type }) => type === 'intent-end').data.intent_output).toMatchObject({
    conversation_id: expect.any(String),
    continue_conversation: false,
    response: { response_type: 'error', speech: { plain: { speech: expect.any(String) } } },
  });
});

test('an unknown pipeline is refused', async () => {
  const hub = await startTestHub();

  await expect(hub.sendCommand({ ...TEXT_RUN, pipeline: 'absent' })).rejects.toMatchObject({
    code: 'pipeline-not-found',
  });
});
