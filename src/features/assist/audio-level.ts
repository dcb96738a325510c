const SILENCE_DBFS = -50;

/** The loudness of 16-bit little-endian PCM, from 0 at -50 dBFS to 1 at full scale. */
export function measureLevel(bytes: Uint8Array): number {
  const samples = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const sampleCount = Math.floor(bytes.length / 2);
  let squareSum = 0;
  for (let index = 0; index < sampleCount; index++) squareSum += (samples.getInt16(index * 2, true) / 32_768) ** 2;
  if (squareSum === 0) return 0;
  const dbfs = 10 * Math.log10(squareSum / sampleCount);
  return Math.max(0, 1 - dbfs / SILENCE_DBFS);
}
