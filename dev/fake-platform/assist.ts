import { createObservableValue, type ObservableValue } from '../../src/common/observable-value';
import { Timer } from '../../src/common/timer';
import type { AssistPlatform } from '../../src/platform/assist';
import { encodeSpeech } from '../fake-hub/assist/fake-speech';
import type { FakeCorePlatform } from './core';

const CHUNK_INTERVAL_MS = 100;
const CHUNK_BYTE_COUNT = 3_200;
const PLAYBACK_DURATION_MS = 1_000;

export interface FakeAssistPlatform extends AssistPlatform {
  /** What the microphone hears in each recording. Silence follows it. */
  spokenSentence: ObservableValue<string>;
  /** The number of bytes in the current recording, or null while the microphone is off. */
  recordedByteCount: ObservableValue<number | null>;
  playedUrls: string[];
}

export function createFakeAssistPlatform({ scheduler, device }: FakeCorePlatform): FakeAssistPlatform {
  const spokenSentence = createObservableValue('Turn on the floor lamp');
  const recordedByteCount = createObservableValue<number | null>(null);
  const playedUrls: string[] = [];
  return {
    spokenSentence,
    recordedByteCount,
    playedUrls,
    startRecording(onChunk) {
      const audio = spokenSentence.get() ? encodeSpeech(spokenSentence.get()) : new Uint8Array();
      const timer = new Timer(scheduler);
      const sendChunk = (offset: number): void => {
        const bytes = new Uint8Array(CHUNK_BYTE_COUNT);
        bytes.set(audio.subarray(offset, offset + CHUNK_BYTE_COUNT));
        recordedByteCount.set(offset + CHUNK_BYTE_COUNT);
        timer.start(CHUNK_INTERVAL_MS, () => sendChunk(offset + CHUNK_BYTE_COUNT));
        onChunk({ bytes, sampleRate: 16_000 });
      };
      recordedByteCount.set(0);
      timer.start(CHUNK_INTERVAL_MS, () => sendChunk(0));
      return () => {
        timer.cancel();
        recordedByteCount.set(null);
      };
    },
    startPlayback(url, _headers, onEnd) {
      playedUrls.push(url);
      return scheduler.schedule(PLAYBACK_DURATION_MS, onEnd);
    },
    openAssistantSettings: () => device.openBrowser('android.settings.VOICE_INPUT_SETTINGS'),
  };
}
