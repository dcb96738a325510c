import * as z from 'zod/mini';
import { isObject, parseEach, parseJson } from '../common/parse';
import type { RestRequest } from './rest';
import type { Command, HubSocket } from './socket';

const AUTOMATION_ID = 'companion_alert_queue';
const AUTOMATION_PATH = `/api/config/automation/config/${AUTOMATION_ID}`;
const SYSTEM_DATA_KEY = 'companion_alert_queue';

/** `registration_info` is left out, because it holds the phone's webhook id. */
const MESSAGE_TEMPLATE =
  "{{ {'title': trigger.json.get('title'), 'message': trigger.json.get('message'), " +
  "'data': trigger.json.get('data'), 'hass_confirm_id': trigger.json.get('hass_confirm_id')} | to_json }}";

export const alertQueueSchema = z.object({
  /** The URL at which the hub reaches the automation's webhook. */
  pushUrl: z.string().check(z.regex(/^https?:\/\/[^/]+\/api\/webhook\/[\w-]+$/)),
  entityId: z.string().check(z.regex(/^automation\.\w+$/)),
});
export type AlertQueue = z.infer<typeof alertQueueSchema>;

export const READ_AUTOMATION_REQUEST: RestRequest = { path: AUTOMATION_PATH };
export const DELETE_AUTOMATION_REQUEST: RestRequest = { method: 'DELETE', path: AUTOMATION_PATH };
export const SUBSCRIBE_QUEUE_COMMAND: Command = { type: 'frontend/subscribe_system_data', key: SYSTEM_DATA_KEY };

export function createSaveAutomationRequest(webhookId: string): RestRequest {
  const data = { name: 'Missed alert', entity_id: '{{ trigger.json.push_token }}', message: MESSAGE_TEMPLATE };
  const json = {
    alias: 'Home Companion alert queue',
    description: 'Keeps alerts for phones that are offline. Managed in the Alerts settings of Home Companion.',
    mode: 'parallel',
    max: 1000,
    triggers: [{ trigger: 'webhook', webhook_id: webhookId, local_only: true, allowed_methods: ['POST'] }],
    actions: [{ action: 'logbook.log', data }],
  };
  return { method: 'POST', path: AUTOMATION_PATH, json };
}

export function parseWebhookId(automationConfig: unknown): string | undefined {
  const triggers = isObject(automationConfig) ? automationConfig.triggers : [];
  return parseEach(z.object({ webhook_id: z.string().check(z.regex(/^[\w-]+$/)) }), triggers)[0]?.webhook_id;
}

export function createShareQueueCommand(queue: AlertQueue | null): Command {
  return { type: 'frontend/set_system_data', key: SYSTEM_DATA_KEY, value: queue };
}

export function parseSharedQueue(event: unknown): AlertQueue | null {
  return alertQueueSchema.safeParse(isObject(event) && event.value).data ?? null;
}

const automationStateSchema = z.object({
  entity_id: z.string().check(z.startsWith('automation.')),
  state: z.enum(['on', 'off']),
  attributes: z.object({ id: z.literal(AUTOMATION_ID) }),
});

/** Returns undefined until the hub has loaded the automation. */
export async function findQueueAutomation(socket: HubSocket): Promise<{ entityId: string; isOn: boolean } | undefined> {
  const [automation] = parseEach(automationStateSchema, await socket.sendCommand({ type: 'get_states' }));
  return automation && { entityId: automation.entity_id, isOn: automation.state === 'on' };
}

const httpConfigSchema = z.object({ stable: z.object({ server_port: z.int() }) });

export async function fetchServerPort(socket: HubSocket): Promise<number | undefined> {
  return httpConfigSchema.safeParse(await socket.sendCommand({ type: 'http/config' })).data?.stable.server_port;
}

const stateSchema = z.object({ s: z.optional(z.string()) });
const entityEventSchema = z.object({
  a: z.optional(z.record(z.string(), stateSchema)),
  c: z.optional(z.record(z.string(), z.object({ '+': z.optional(stateSchema) }))),
  r: z.optional(z.array(z.string())),
});

export type AutomationState = 'on' | 'off' | 'missing';

/** Reads a `subscribe_entities` event for `entityId` alone. Returns undefined when the state did not change. */
export function parseAutomationState(event: unknown, entityId: string): AutomationState | undefined {
  const { a: added, c: changed, r: removed } = entityEventSchema.safeParse(event).data ?? {};
  if (removed?.includes(entityId) || (added && !added[entityId])) return 'missing';
  const state = added?.[entityId]?.s ?? changed?.[entityId]?.['+']?.s;
  if (state === undefined) return undefined;
  return state === 'on' || state === 'off' ? state : 'missing';
}

export function createQueueStreamCommand(pushToken: string, startSeconds: number): Command {
  const start_time = new Date(Math.max(0, startSeconds) * 1000).toISOString();
  return { type: 'logbook/event_stream', start_time, entity_ids: [pushToken] };
}

export interface QueueEntry {
  payload: Record<string, unknown>;
  /** By the hub's clock. */
  timeSeconds: number;
}

export interface QueueStreamEvent {
  /** The backlog comes in parts, and live entries can arrive before its last part. */
  kind: 'partialBacklog' | 'finalBacklog' | 'live';
  entries: QueueEntry[];
}

const entrySchema = z.object({ message: z.string(), when: z.number() });

export function parseQueueStreamEvent(event: unknown): QueueStreamEvent {
  const { events, end_time: endTime, partial } = isObject(event) ? event : {};
  const entries = parseEach(entrySchema, events).flatMap(({ message, when }) => {
    const payload = parseJson(message);
    return isObject(payload) ? [{ payload, timeSeconds: when }] : [];
  });
  if (endTime === undefined) return { kind: 'live', entries };
  return { kind: partial ? 'partialBacklog' : 'finalBacklog', entries };
}
