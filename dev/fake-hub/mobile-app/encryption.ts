import { randomBytes } from 'node:crypto';
import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';

const NONCE_BYTE_COUNT = 24;

/** Copies a Buffer into this realm's Uint8Array, which the cipher requires under Jest. */
function toBytes(buffer: Uint8Array): Uint8Array {
  return Uint8Array.from(buffer);
}

/** Returns base64(nonce ‖ secretbox(JSON)). The key is the hex-decoded `secret`. */
export function encryptPayload(secret: string, payload: unknown): string {
  const nonce = toBytes(randomBytes(NONCE_BYTE_COUNT));
  const cipher = xsalsa20poly1305(toBytes(Buffer.from(secret, 'hex')), nonce);
  return Buffer.concat([nonce, cipher.encrypt(toBytes(Buffer.from(JSON.stringify(payload))))]).toString('base64');
}

/** Returns undefined when `encryptedData` is malformed or was sealed with another key. */
export function decryptPayload(secret: string, encryptedData: string): unknown {
  const bytes = toBytes(Buffer.from(encryptedData, 'base64'));
  try {
    const cipher = xsalsa20poly1305(toBytes(Buffer.from(secret, 'hex')), bytes.slice(0, NONCE_BYTE_COUNT));
    return JSON.parse(Buffer.from(cipher.decrypt(bytes.slice(NONCE_BYTE_COUNT))).toString());
  } catch {
    return undefined;
  }
}
