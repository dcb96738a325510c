import { base64urlnopad, hex } from '@scure/base';
import type { TagMessage } from '../../platform/nfc';
import { LINK_PREFIX } from '../links/service';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** 16 bytes in base64url. The last digit holds two bits. */
const COMPACT_ID_PATTERN = /^[\w-]{21}[AQgw]$/;
/** A short record's flags, type length and payload length. */
const RECORD_HEADER_BYTES = 3;
/** The type `U`, and the byte that abbreviates a well-known scheme. */
const URI_RECORD_BYTES = RECORD_HEADER_BYTES + 2;
const APPLICATION_RECORD_BYTES = RECORD_HEADER_BYTES + 'android.com:pkg'.length;

/** Returns the UUID that a tag's URI holds in either form, or null for any other text. */
export function parseTagId(text: string): string | null {
  if (UUID_PATTERN.test(text.toLowerCase())) return text.toLowerCase();
  if (!COMPACT_ID_PATTERN.test(text)) return null;
  return hex.encode(base64urlnopad.decode(text)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Every character is ASCII, so a length is a byte count. */
export function getMessageByteCount({ uri, appId }: TagMessage): number {
  return URI_RECORD_BYTES + uri.length + (appId ? APPLICATION_RECORD_BYTES + appId.length : 0);
}

/** The 40-byte message, which fits a MIFARE Ultralight. */
export function createCompactMessage(tagId: string): TagMessage {
  const compactId = base64urlnopad.encode(hex.decode(tagId.replaceAll('-', '')));
  return { uri: `${LINK_PREFIX}tag/${compactId}`, appId: null };
}

/** Returns the most complete message that fits, or null when none does. */
export function selectMessage(tagId: string, appId: string, capacityBytes: number): TagMessage | null {
  const uri = `${LINK_PREFIX}tag/${tagId}`;
  const messages = [{ uri, appId }, { uri, appId: null }, createCompactMessage(tagId)];
  return messages.find((message) => getMessageByteCount(message) <= capacityBytes) ?? null;
}
