import type { NfcPlatform } from '../../platform/nfc';

export function createAndroidNfcPlatform(): NfcPlatform {
  return {};
}
