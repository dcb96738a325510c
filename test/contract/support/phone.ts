import { randomBytes } from 'node:crypto';
import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import type { HubClient } from '../../support/test-hub';
import { waitUntil } from '../../support/wait-until';
import { sendRawRequest, type RawResponse } from './http';

const NONCE_BYTE_COUNT = 24;

export const NOTIFY_SERVICE = 'mobile_app_contract_phone';
export const DEVICE_INFO = { app_version: '1.0', device_name: 'Contract phone', manufacturer: 'Acme', model: 'One' };
export const REGISTRATION = {
  ...DEVICE_INFO,
  app_id: 'test.contract',
  app_name: 'Contract',
  device_id: 'contract-device',
  os_name: 'Android',
  os_version: '16',
  supports_encryption: true,
  app_data: { push_websocket_channel: true },
};

/** The client side of one mobile_app registration. */
export class Phone {
  readonly webhookUrl: string;
  private readonly key: Uint8Array;

  constructor(
    hubUrl: string,
    readonly webhookId: string,
    secret: string,
  ) {
    this.webhookUrl = `${hubUrl}/api/webhook/${webhookId}`;
    this.key = Uint8Array.from(Buffer.from(secret, 'hex'));
  }

  /** Sends an encrypted webhook, and returns the response as it arrived. */
  postWebhook(type: string, data: unknown = {}): Promise<RawResponse> {
    const nonce = Uint8Array.from(randomBytes(NONCE_BYTE_COUNT));
    const box = xsalsa20poly1305(this.key, nonce).encrypt(Uint8Array.from(Buffer.from(JSON.stringify(data))));
    const encrypted_data = Buffer.concat([nonce, box]).toString('base64');
    return sendRawRequest(this.webhookUrl, { json: { type, encrypted: true, encrypted_data } });
  }

  /** Sends an encrypted webhook, and returns the decrypted response. Rejects on a plaintext response. */
  async queryWebhook<Result = Record<string, unknown>>(type: string, data: unknown = {}): Promise<Result> {
    const { json, status, text } = await this.postWebhook(type, data);
    if (json.encrypted !== true) throw new Error(`Expected an encrypted response to ${type}, got ${status} "${text}".`);
    const bytes = Uint8Array.from(Buffer.from(String(json.encrypted_data), 'base64'));
    const cipher = xsalsa20poly1305(this.key, bytes.slice(0, NONCE_BYTE_COUNT));
    return JSON.parse(Buffer.from(cipher.decrypt(bytes.slice(NONCE_BYTE_COUNT))).toString());
  }
}

export async function registerPhone(client: HubClient, overrides: object = {}): Promise<Phone> {
  const { webhook_id, secret } = await client.sendRequest<{ webhook_id: string; secret: string }>(
    'POST',
    '/api/mobile_app/registrations',
    { ...REGISTRATION, ...overrides },
  );
  const phone = new Phone(client.url, webhook_id, secret);
  await waitUntil(() => phone.queryWebhook('get_config'));
  return phone;
}
