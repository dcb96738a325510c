import type { ConnectedTag } from '../../platform/nfc';
import type { Core } from '../../runtime/core';
import { createCompactMessage, getMessageByteCount, selectMessage } from './tag-message';

export type WriteFailure =
  | { status: 'nfcMissing' | 'nfcOff' | 'readOnly' | 'unsupported' | 'formatFailed' | 'tagLost' | 'readerFailed' }
  | { status: 'tooSmall'; capacityBytes: number; requiredBytes: number };

export type WriteResult = { status: 'written' } | { status: 'cancelled' } | WriteFailure;

export function describeWriteFailure(failure: WriteFailure): { title: string; message: string } {
  switch (failure.status) {
    case 'nfcMissing':
      return { title: 'No NFC', message: 'This device has no NFC, so it can neither write nor scan tags.' };
    case 'nfcOff':
      return { title: 'NFC is off', message: 'Turn on NFC to write and scan tags.' };
    case 'readOnly':
      return { title: 'This tag is read-only', message: "It has been locked and can't be changed. Use another tag." };
    case 'unsupported':
      return { title: "This tag can't hold a link", message: 'Use an NFC sticker or card, such as an NTAG213.' };
    case 'formatFailed':
      return { title: "Couldn't format this tag", message: 'Hold it still and try again, or use another tag.' };
    case 'tagLost':
      return { title: 'The tag moved away', message: 'Hold it still against the phone until writing has finished.' };
    case 'readerFailed':
      return { title: "Couldn't start NFC", message: 'Keep the app open and try again.' };
    case 'tooSmall':
      return {
        title: 'This tag is too small',
        message: `It holds ${failure.capacityBytes} bytes, and ${failure.requiredBytes} are needed. Use a larger tag.`,
      };
  }
}

async function writeToTag({ platform, log }: Core, tag: ConnectedTag, tagId: string): Promise<WriteResult> {
  if (tag.kind === 'unsupported') return { status: 'unsupported' };
  let message = createCompactMessage(tagId);
  if (tag.kind === 'ndef') {
    const { capacityBytes, isWritable } = tag;
    if (!isWritable) return { status: 'readOnly' };
    const fittingMessage = selectMessage(tagId, platform.device.info.appId, capacityBytes);
    if (!fittingMessage) return { status: 'tooSmall', capacityBytes, requiredBytes: getMessageByteCount(message) };
    message = fittingMessage;
  }
  try {
    await tag.write(message);
    return { status: 'written' };
  } catch (error) {
    log.addError('Writing a tag', error);
    return { status: tag.kind === 'ndef' ? 'tagLost' : 'formatFailed' };
  }
}

/** Waits for a tag and writes the UUID `tagId` to it. Never rejects. */
export async function writeTag(core: Core, tagId: string, signal: AbortSignal): Promise<WriteResult> {
  const { nfc } = core.platform;
  const state = nfc.getState();
  if (state === 'missing') return { status: 'nfcMissing' };
  if (state === 'off') return { status: 'nfcOff' };
  try {
    return await nfc.runWithTag(signal, (tag) => writeToTag(core, tag, tagId));
  } catch (error) {
    if (signal.aborted) return { status: 'cancelled' };
    core.log.addError('Waiting for a tag', error);
    return { status: 'readerFailed' };
  }
}
