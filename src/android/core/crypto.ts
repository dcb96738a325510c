import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from '../../platform/core';

export function createCryptoProvider(): CryptoProvider {
  return {
    // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    createUuid: () => randomUUID(),
    digestSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),
  };
}
