const SAMPLE_COUNT = 4_800;
const MARKER_PATTERN = /<speech>(.*)<\/speech>/;

/** 300 ms of a 16 kHz tone whose first bytes spell `sentence`. The fake hub's speech engine reads it back. */
export function encodeSpeech(sentence: string): Uint8Array {
  const samples = Int16Array.from({ length: SAMPLE_COUNT }, (_, index) => Math.sin(index / 8) * 6_000);
  const bytes = new Uint8Array(samples.buffer);
  bytes.set(new TextEncoder().encode(`<speech>${sentence}</speech>`));
  return bytes;
}

export function decodeSpeech(audio: Uint8Array): string | undefined {
  return MARKER_PATTERN.exec(new TextDecoder().decode(audio))?.[1];
}
