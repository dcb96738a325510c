import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { encodeSpeech } from '../../dev/fake-hub/assist/fake-speech';
import { createSpeechPipeline, registerUtterance } from '../real-hub/speech';
import { pressButton } from '../support/onboarding';
import { renderApp } from '../support/render-app';
import { startTestHub } from '../support/test-hub';
import { startFakeHub, startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

async function startAssist(role) {
  const hub = await startTestHub();
  const { attributes } = await hub.getState(hub.entityIds.light);
  const sentence = `Turn on ${attributes.friendly_name}`;
  if (hub.isReal) {
    await createSpeechPipeline(hub);
    await registerUtterance(hub, encodeSpeech(sentence), sentence);
  }
  const phone = await startPhone(hub, role);
  const getLightState = async () => (await hub.getState(hub.entityIds.light)).state;
  return { phone, sentence, getLightState };
}

describe.each(['admin', 'member'])('as %s', (role) => {
  test('typed text turns a light on', async () => {
    const { phone, sentence, getLightState } = await startAssist(role);
    await renderApp(phone, '/assist');
    await fireEvent.changeText(await screen.findByLabelText('Message'), sentence);

    await userEvent.press(await screen.findByRole('button', { name: 'Send', disabled: false }));

    expect(await screen.findByText(/^Turned on/, {}, { timeout: 40_000 })).toBeOnTheScreen();
    expect(await getLightState()).toBe('on');
  });

  test('audio that streams while the button is held turns a light on', async () => {
    const { phone, sentence, getLightState } = await startAssist(role);
    phone.platform.permissions.setGranted('microphone', true);
    phone.platform.assist.spokenSentence.set(sentence);
    await renderApp(phone, '/assist');

    await userEvent.longPress(await screen.findByRole('button', { name: 'Talk', disabled: false }), {
      duration: 2_000,
    });

    expect(await screen.findByText(sentence)).toBeOnTheScreen();
    await waitUntil(() => expect(phone.platform.assist.playedUrls).toHaveLength(1), 40_000);
    expect(await getLightState()).toBe('on');
  });
});

test('text from the system assistant fills the box and is not sent', async () => {
  const { phone, sentence } = await startAssist('admin');

  await renderApp(phone, `/assist?text=${encodeURIComponent(sentence)}`);

  await screen.findByRole('button', { name: 'Send', disabled: false });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(sentence);
  expect(JSON.stringify(phone.platform.transport.records)).not.toContain('assist_pipeline/run');
});

test('the talk button makes room for the reply while the keyboard is open', async () => {
  await renderApp(await startPhone(await startFakeHub()), '/assist');
  await screen.findByRole('button', { name: 'Talk' });
  const event = { endCoordinates: { screenX: 0, screenY: 440, width: 360, height: 300 } };

  await act(() => DeviceEventEmitter.emit('keyboardDidShow', event));
  expect(screen.queryByRole('button', { name: 'Talk' })).toBeNull();

  await act(() => DeviceEventEmitter.emit('keyboardDidHide', event));
  expect(screen.getByRole('button', { name: 'Talk' })).toBeOnTheScreen();
});

test('a request goes to the pipeline that the user chose', async () => {
  const phone = await startPhone(await startFakeHub());
  await renderApp(phone, '/assist');
  await screen.findByText('Home Assistant');

  await pressButton('More options');
  await pressButton(/^Choose an assistant/);
  await userEvent.press(await screen.findByRole('radio', { name: /^Text only/ }));
  await fireEvent.changeText(screen.getByLabelText('Message'), 'Turn on the floor lamp');
  await pressButton('Send');

  const frames = phone.platform.transport.records.flatMap(({ payloads }) => payloads);
  const runs = frames.filter((frame) => frame.includes('assist_pipeline/run')).map((frame) => JSON.parse(frame));
  expect(runs).toMatchObject([{ pipeline: 'text' }]);
});
