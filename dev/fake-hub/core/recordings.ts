import type { IncomingHttpHeaders } from 'node:http';
import type { HubEvent } from './event-bus';
import type { JsonObject } from './values';

export interface RecordedRequest {
  method: string;
  /** Without the query string. */
  path: string;
  query: Record<string, string>;
  /** Names are lowercase. */
  headers: IncomingHttpHeaders;
  body: string;
}

export type RecordedCommand = JsonObject & { type: string };

export interface RecordedServiceCall {
  domain: string;
  service: string;
  /** The service data, with the target's keys merged in. */
  data: JsonObject;
  transport: 'socket' | 'webhook' | 'rest';
}

export interface RecordedWebhookCall {
  webhookId: string;
  type: string;
  /** Decrypted. */
  data: unknown;
  isEncrypted: boolean;
}

export class Recordings {
  readonly requests: RecordedRequest[] = [];
  readonly commands: RecordedCommand[] = [];
  readonly serviceCalls: RecordedServiceCall[] = [];
  readonly webhookCalls: RecordedWebhookCall[] = [];
  readonly events: HubEvent[] = [];
  failedLoginCount = 0;
  sentByteCount = 0;
}
