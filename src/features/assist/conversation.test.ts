import { signInAs } from '../../../test/support/sign-in';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import { fetchPipelines } from '../../hub/assist';
import { measureLevel } from './audio-level';

async function startConversation() {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  phone.platform.permissions.setGranted('microphone', true);
  const [pipeline, textPipeline] = await fetchPipelines(phone.connection);
  const conversation = phone.runtime.assist.getConversation(phone.serverId);
  const microphone = phone.platform.assist;

  async function startSpeaking(sentence) {
    microphone.spokenSentence.set(sentence);
    await conversation.startListening(pipeline);
    await waitUntil(() => expect(microphone.recordedByteCount.get()).toBeGreaterThan(0));
  }

  const waitForState = (state) => waitUntil(() => expect(conversation.state.get()).toMatchObject(state));
  return { hub, phone, pipeline, textPipeline, conversation, microphone, startSpeaking, waitForState };
}

test('shows the reply while it streams', async () => {
  const { conversation, pipeline, waitForState } = await startConversation();
  const partialReplies = new Set();
  conversation.state.subscribe(() => partialReplies.add(conversation.state.get().partialReply));

  conversation.sendText('turn on', pipeline);

  await waitForState({ phase: 'idle' });
  expect([...partialReplies]).toEqual(['', 'Which', 'Which device?']);
});

test("clears the previous user's messages when another user signs in", async () => {
  const { phone, conversation, pipeline, waitForState } = await startConversation();
  conversation.sendText('Turn on the floor lamp', pipeline);
  await waitForState({ phase: 'idle' });

  await signInAs(phone, { username: 'member', password: 'member' });

  expect(conversation.state.get().messages).toEqual([]);
});

test('plays the reply to a spoken request from the hub', async () => {
  const { hub, conversation, microphone, startSpeaking, waitForState } = await startConversation();
  await startSpeaking('Turn on the floor lamp');

  conversation.stopListening();

  await waitForState({ phase: 'speaking' });
  expect(microphone.playedUrls).toEqual([expect.stringContaining(`${hub.url}/api/tts_proxy/`)]);
});

test('listens again when the hub asks a question, in the same conversation', async () => {
  const { hub, conversation, microphone, startSpeaking } = await startConversation();
  await startSpeaking('Turn on');
  microphone.spokenSentence.set('The coffee maker');

  conversation.stopListening();

  await waitUntil(() => expect(hub.getState('switch.coffee_maker').state).toBe('on'));
});

test('reports silence', async () => {
  const { conversation, startSpeaking, waitForState } = await startConversation();
  await startSpeaking('');

  conversation.stopListening();

  await waitForState({ phase: 'idle' });
  expect(conversation.state.get().problem).toEqual({ kind: 'nothingHeard' });
});

test('reports a denied microphone', async () => {
  const { phone, conversation, pipeline } = await startConversation();
  phone.platform.permissions.setGranted('microphone', false);
  phone.platform.permissions.deniesPrompts.set(true);

  await conversation.startListening(pipeline);

  expect(conversation.state.get()).toMatchObject({ phase: 'idle', problem: { kind: 'microphoneDenied' } });
});

test('does not record for a pipeline without a speech engine', async () => {
  const { conversation, textPipeline, microphone } = await startConversation();

  await conversation.startListening(textPipeline);

  expect(conversation.state.get().problem).toEqual({ kind: 'noSpeechEngine' });
  expect(microphone.recordedByteCount.get()).toBeNull();
});

test('sends nothing while the phone is locked', async () => {
  const { phone, conversation, pipeline } = await startConversation();
  phone.platform.device.isKeyguardShowing.set(true);

  expect(conversation.sendText('turn on the floor lamp', pipeline)).toBe(false);
  expect(conversation.state.get().problem.message).toBe('Unlock your phone first.');
});

test('releases the microphone when the app goes to the background', async () => {
  const { phone, microphone, startSpeaking } = await startConversation();
  await startSpeaking('Turn on the floor lamp');

  phone.platform.isForeground.set(false);

  expect(microphone.recordedByteCount.get()).toBeNull();
});

test('releases the microphone and reports it when the hub is lost', async () => {
  const { hub, microphone, startSpeaking, waitForState } = await startConversation();
  await startSpeaking('Turn on the floor lamp');

  await hub.stop();

  await waitForState({ phase: 'idle', problem: { kind: 'failed' } });
  expect(microphone.recordedByteCount.get()).toBeNull();
});

test.each([
  [0, 0],
  [1_843, 0.5],
  [-32_768, 1],
])('a constant sample of %d has the level %d', (sample, expectedLevel) => {
  expect(measureLevel(new Uint8Array(Int16Array.of(sample, sample).buffer))).toBeCloseTo(expectedLevel);
});
