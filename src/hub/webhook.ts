import { secretbox } from '@noble/ciphers/salsa.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { base64, hex } from '@scure/base';
import { AppError, hasErrorCode } from '../common/app-error';
import { isObject, parseJson } from '../common/parse';
import { createStatusError, type HubAddress, type HubPlatform, sendHttpRequest } from './http';

const NONCE_BYTE_COUNT = 24;

export interface Webhook {
  webhookId: string;
  /** The secretbox key, as 64 hexadecimal digits. */
  secret: string;
}

export interface WebhookRequest {
  type: string;
  data?: unknown;
  timeoutMs?: number;
  signal?: AbortSignal;
}

function encrypt(platform: HubPlatform, secret: string, data: unknown): string {
  const nonce = platform.crypto.getRandomBytes(NONCE_BYTE_COUNT);
  const plaintext = new TextEncoder().encode(JSON.stringify(data));
  return base64.encode(concatBytes(nonce, secretbox(hex.decode(secret), nonce).seal(plaintext)));
}

function decrypt(secret: string, encryptedData: string): unknown {
  try {
    const bytes = base64.decode(encryptedData);
    const box = secretbox(hex.decode(secret), bytes.slice(0, NONCE_BYTE_COUNT));
    return JSON.parse(new TextDecoder().decode(box.open(bytes.slice(NONCE_BYTE_COUNT))));
  } catch (cause) {
    throw new AppError('invalidResponse', 'encrypted_data does not decrypt with the webhook secret.', { cause });
  }
}

/** Posts an encrypted request. Returns the decrypted reply, or undefined when the reply is not encrypted. */
export async function sendWebhookRequest(
  platform: HubPlatform,
  address: HubAddress,
  { webhookId, secret }: Webhook,
  { type, data = {}, timeoutMs, signal }: WebhookRequest,
): Promise<unknown> {
  const json = { type, encrypted: true, encrypted_data: encrypt(platform, secret, data) };
  const path = `/api/webhook/${webhookId}`;
  const response = await sendHttpRequest(platform, address, { method: 'POST', path, json, timeoutMs, signal });
  if (response.status === 410) throw new AppError('registrationDeleted', `Webhook ${type} returned status 410.`);
  if (response.status >= 300) throw createStatusError(`Webhook ${type}`, response);
  // The hub answers with zero bytes for an unknown webhook and for an exception in the handler.
  if (response.text === '') throw new AppError('webhookFailed', `Webhook ${type} returned an empty body.`);

  const body = parseJson(response.text);
  if (!isObject(body)) throw new AppError('invalidResponse', `Webhook ${type} returned no JSON object.`);
  return typeof body.encrypted_data === 'string' ? decrypt(secret, body.encrypted_data) : undefined;
}

/**
 * Proves that the host at `address` holds the webhook secret, without giving it a token. The reply must be the
 * rendered nonce, so a host that echoes the request fails.
 */
export async function verifyHubIdentity(
  platform: HubPlatform,
  address: HubAddress,
  webhook: Webhook,
  signal: AbortSignal,
): Promise<void> {
  // The leading letter stops the hub from returning the text as a number.
  const nonce = `n${hex.encode(platform.crypto.getRandomBytes(16))}`;
  const data = { challenge: { template: '{{ nonce }}', variables: { nonce } } };
  const message = `${address.url} failed the identity challenge.`;
  const reply = await sendWebhookRequest(platform, address, webhook, { type: 'render_template', data, signal }).catch(
    (cause: unknown) => {
      const isWrongReply = hasErrorCode(cause, 'registrationDeleted', 'webhookFailed', 'invalidResponse');
      throw isWrongReply ? new AppError('identityUnverified', message, { cause }) : cause;
    },
  );
  if (!isObject(reply) || reply.challenge !== nonce) throw new AppError('identityUnverified', message);
}
