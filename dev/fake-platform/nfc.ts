import type { NfcPlatform } from '../../src/platform/nfc';
import type { FakeCorePlatform } from './core';

export type FakeNfcPlatform = NfcPlatform;

export const createFakeNfcPlatform: (core: FakeCorePlatform) => FakeNfcPlatform = () => ({});
