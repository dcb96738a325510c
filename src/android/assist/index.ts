import { AudioModule, createAudioPlayer } from 'expo-audio';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import type { AssistPlatform } from '../../platform/assist';

const startRecording: AssistPlatform['startRecording'] = (onChunk, onError) => {
  const stream = new AudioModule.AudioStream({ sampleRate: 16_000, channels: 1, encoding: 'int16' });
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
    onChunk({ bytes: new Uint8Array(data), sampleRate }),
  );
  const start = stream.start().catch(onError);
  return () => {
    subscription.remove();
    // `stop` does nothing until `start` has finished, which would leave the microphone on.
    void start.then(() => {
      stream.stop();
      stream.release();
    });
  };
};

const startPlayback: AssistPlatform['startPlayback'] = (uri, headers, onEnd) => {
  const player = createAudioPlayer({ uri, headers });
  let isStopped = false;
  const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (!didJustFinish && !error) return;
    stopPlayer();
    onEnd();
  });

  function stopPlayer(): void {
    if (isStopped) return;
    isStopped = true;
    subscription.remove();
    player.remove();
    player.release();
  }

  player.play();
  return stopPlayer;
};

export function createAndroidAssistPlatform(): AssistPlatform {
  return {
    startRecording,
    startPlayback,
    openAssistantSettings: async () => void (await startActivityAsync(ActivityAction.VOICE_INPUT_SETTINGS)),
  };
}
