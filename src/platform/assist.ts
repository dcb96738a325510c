import type { Unsubscribe } from './core';

export interface AudioChunk {
  /** 16-bit little-endian mono PCM. */
  bytes: Uint8Array;
  /** The adapter asks for 16 kHz, and Android may substitute another rate. */
  sampleRate: number;
}

export interface AssistPlatform {
  /** Records until the returned function is called. Needs the `microphone` permission. */
  startRecording(onChunk: (chunk: AudioChunk) => void, onError: (error: unknown) => void): Unsubscribe;
  /** Plays until the end or an error, then calls `onEnd`. The returned function stops it without that call. */
  startPlayback(url: string, headers: Record<string, string>, onEnd: () => void): Unsubscribe;
  /** Opens the system settings in which the user chooses the phone's assistant. */
  openAssistantSettings(): Promise<void>;
}
