import { waitUntil } from '../support/wait-until';
import { audioObjects } from './mocks/expo-audio';
import { startAndroidEntry } from './start-android-entry';

test('a recording asks for 16 kHz mono PCM and passes on the rate that Android chose', () => {
  const onChunk = jest.fn();
  startAndroidEntry().platform.assist.startRecording(onChunk, jest.fn());

  audioObjects[0].events.emit('audioStreamBuffer', { data: Uint8Array.of(1, 2).buffer, sampleRate: 48_000 });

  expect(audioObjects[0].options).toEqual({ sampleRate: 16_000, channels: 1, encoding: 'int16' });
  expect(onChunk).toHaveBeenCalledWith({ bytes: Uint8Array.of(1, 2), sampleRate: 48_000 });
});

test('a recording that is stopped while it starts releases the microphone', async () => {
  const stopRecording = startAndroidEntry().platform.assist.startRecording(jest.fn(), jest.fn());

  stopRecording();

  await waitUntil(() => expect(audioObjects[0]).toMatchObject({ isReleased: true, isStreaming: false }));
});

test.each([{ didJustFinish: true }, { error: 'Source error' }])('playback ends at the status %j', (status) => {
  const onEnd = jest.fn();
  startAndroidEntry().platform.assist.startPlayback('https://home.example.com/api/tts_proxy/a.mp3', {}, onEnd);

  audioObjects[0].events.emit('playbackStatusUpdate', status);

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(audioObjects[0].isReleased).toBe(true);
});
