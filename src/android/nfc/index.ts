import NfcManager, { Ndef, NdefStatus, NfcAdapter, NfcTech } from 'react-native-nfc-manager';
import * as z from 'zod/mini';

import { CompanionNfc } from '../../../modules/companion-nfc';
import type { ConnectedTag, NfcPlatform, TagMessage } from '../../platform/nfc';
import { handleNativeCommands } from '../widgets/native-commands';

const scanSchema = z.object({ source: z.literal('nfc'), bindingId: z.string(), createdAtMs: z.number() });

/** The library connects with the first that the tag has. The last four let any other tag end the wait. */
const TECHNOLOGIES = [NfcTech.Ndef, NfcTech.NdefFormatable, NfcTech.NfcA, NfcTech.NfcB, NfcTech.NfcF, NfcTech.NfcV];

/** In reader mode Android does not dispatch the tag, so a tag that is rewritten does not run its action. */
const READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V,
};

function encodeMessage({ uri, appId }: TagMessage): number[] {
  return Ndef.encodeMessage([Ndef.uriRecord(uri), ...(appId ? [Ndef.androidApplicationRecord(appId)] : [])]);
}

async function describeTag(technology: NfcTech | null): Promise<ConnectedTag> {
  if (technology === NfcTech.NdefFormatable) {
    return {
      kind: 'unformatted',
      write: (message) => NfcManager.ndefFormatableHandlerAndroid.formatNdef(encodeMessage(message)),
    };
  }
  if (technology !== NfcTech.Ndef) return { kind: 'unsupported' };
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) return { kind: 'unsupported' };
  return {
    kind: 'ndef',
    capacityBytes: capacity,
    isWritable: status === NdefStatus.ReadWrite,
    write: (message) => NfcManager.ndefHandler.writeNdefMessage(encodeMessage(message)),
  };
}

function waitForTag(signal: AbortSignal): Promise<NfcTech | null> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(new Error('The wait for a tag was aborted.'));
    if (signal.aborted) return abort();
    signal.addEventListener('abort', abort);
    NfcManager.requestTechnology(TECHNOLOGIES, READER_OPTIONS).then(resolve, reject);
  });
}

export function createAndroidNfcPlatform(): NfcPlatform {
  /** The library leaves reader mode one second after a request, and allows one request at a time. */
  let readerRelease = Promise.resolve();

  return {
    getState: () => CompanionNfc.getState(),
    openSettings: () => CompanionNfc.openSettings(),
    handleScans: (handler) => handleNativeCommands('nfc', scanSchema, handler),
    async runWithTag(signal, operation) {
      await NfcManager.start();
      await readerRelease;
      try {
        return await operation(await describeTag(await waitForTag(signal)));
      } finally {
        readerRelease = NfcManager.cancelTechnologyRequest();
      }
    },
  };
}
