import { randomFillSync, randomUUID, subtle } from 'node:crypto';

export function installMock(): void {
  jest.doMock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm: string, bytes: Uint8Array<ArrayBuffer>) => subtle.digest(algorithm, bytes),
    getRandomValues: (bytes: Uint8Array) => randomFillSync(bytes),
    randomUUID,
  }));
}
