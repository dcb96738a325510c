import * as z from 'zod/mini';
import { isObject } from '../../common/parse';
import { parseIconName } from '../../entities';
import type { ChannelImportance, TrayNotification } from '../../platform/notifications';

/** The message of the alert that tests the queue. It is never stored or shown. */
export const QUEUE_PROBE_MESSAGE = 'companion_queue_probe';

const MAX_TEXT_LENGTH = 5_000;
const MAX_ACTION_COUNT = 10;
/** The range of a JavaScript date. */
const MAX_TIME_MS = 8.64e15;
/** Android stores a progress value in 32 bits. */
const MAX_PROGRESS = 2 ** 31 - 1;

const IMPORTANCES = new Map<unknown, ChannelImportance>([
  ['min', 'min'],
  ['low', 'low'],
  ['high', 'high'],
  ['max', 'high'],
]);
const COLOR_PATTERN =
  /^(#[0-9a-f]{6}|red|blue|green|black|white|cyan|magenta|yellow|(light|dark)?gr[ae]y|aqua|fuchsia|lime|maroon|navy|olive|purple|silver|teal)$/;
/** The formatting tags that the official app renders. */
const FORMATTING_TAG_PATTERN = /<\/?(b|strong|i|em|u|s|strike|big|small|sub|sup|tt|font|span|h[1-6]|p|a)(\s[^<>]*)?>/gi;

export const payloadSchema = z.object({
  title: z.string(),
  message: z.string(),
  /** As the hub sent it, since events return every key. Read it through `parseOptions` and `parseActions`. */
  data: z.record(z.string(), z.unknown()),
});
export type Payload = z.infer<typeof payloadSchema>;

export type PayloadKind =
  | 'alert'
  | 'clearNotification'
  | 'removeChannel'
  | 'updateLocation'
  | 'updateSensors'
  | 'queueProbe'
  | 'unsupportedCommand';

const COMMAND_KINDS = new Map<string, PayloadKind>([
  ['clear_notification', 'clearNotification'],
  ['remove_channel', 'removeChannel'],
  ['request_location_update', 'updateLocation'],
  ['command_update_sensors', 'updateSensors'],
  [QUEUE_PROBE_MESSAGE, 'queueProbe'],
]);
const OTHER_COMMAND_PATTERN = /^(command_\w+|TTS|clear_badge|delete_alert|update_complications|update_widgets)$/;

export interface AlertAction {
  id: string;
  title: string;
  /** Set for an action that opens a link and sends no event. */
  uri: string | undefined;
  isReply: boolean;
  requiresUnlock: boolean;
}

export type AlertOptions = Pick<
  TrayNotification,
  | 'channel'
  | 'group'
  | 'color'
  | 'iconName'
  | 'visibility'
  | 'isSticky'
  | 'isPersistent'
  | 'alertsOnce'
  | 'timeoutMs'
  | 'chronometerTimeMs'
  | 'progress'
> & { tag?: string; image?: string; clickAction?: string };

/** YAML and templates turn text into numbers and booleans, and the reverse. */
function parseText(value: unknown): string | undefined {
  const isScalar = typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean';
  return (isScalar && String(value).trim().slice(0, MAX_TEXT_LENGTH)) || undefined;
}

function parseNumber(value: unknown): number | undefined {
  const number = typeof value === 'boolean' ? NaN : Number(parseText(value));
  return Number.isFinite(number) ? number : undefined;
}

function parseFlag(value: unknown): boolean {
  return parseText(value)?.toLowerCase() === 'true';
}

function toValidMs(seconds: number | undefined): number | undefined {
  const timeMs = Math.round((seconds ?? 0) * 1000);
  return timeMs > 0 && timeMs <= MAX_TIME_MS ? timeMs : undefined;
}

export function parsePayload(value: unknown): Payload {
  const { title, message, data } = isObject(value) ? value : {};
  return { title: parseText(title) ?? '', message: parseText(message) ?? '', data: isObject(data) ? data : {} };
}

export function getPayloadKind({ message }: Payload): PayloadKind {
  return COMMAND_KINDS.get(message) ?? (OTHER_COMMAND_PATTERN.test(message) ? 'unsupportedCommand' : 'alert');
}

export function removeFormatting(text: string): string {
  return text.replace(/<br\s*\/?>/gi, '\n').replace(FORMATTING_TAG_PATTERN, '');
}

export function parseTag({ data }: Payload): string | undefined {
  return parseText(data.tag);
}

export function parseChannel({ data }: Payload): TrayNotification['channel'] {
  const name = parseText(data.channel)?.slice(0, 100) ?? 'General';
  // The prefix keeps a payload from changing or removing the channel of the foreground service.
  const id = `alerts.${name.toLowerCase().replace(/\s+/g, '_')}`;
  return { id, name, importance: IMPORTANCES.get(data.importance) ?? 'default' };
}

function parseProgress(data: Payload['data']): AlertOptions['progress'] {
  const current = Math.round(parseNumber(data.progress) ?? -1);
  const max = Math.round(parseNumber(data.progress_max) ?? 100);
  if (parseFlag(data.progress_indeterminate)) return { current: 0, max: 100, isIndeterminate: true };
  if (current < 0 || max <= 0 || max > MAX_PROGRESS) return undefined;
  return { current: Math.min(current, max), max, isIndeterminate: false };
}

function parseChronometerTimeMs(data: Payload['data'], sentAtMs: number): number | undefined {
  const seconds = parseNumber(data.when);
  if (!parseFlag(data.chronometer) || seconds === undefined) return undefined;
  return toValidMs(parseFlag(data.when_relative) ? sentAtMs / 1000 + seconds : seconds);
}

/** An unusable field is left out. */
export function parseOptions(payload: Payload, sentAtMs: number): AlertOptions {
  const { data } = payload;
  const color = parseText(data.color)?.toLowerCase();
  return {
    tag: parseTag(payload),
    group: parseText(data.group),
    channel: parseChannel(payload),
    color: color && COLOR_PATTERN.test(color) ? color : undefined,
    iconName: parseIconName(data.notification_icon) ?? undefined,
    image: typeof data.image === 'string' ? parseText(data.image) : undefined,
    clickAction: parseText(data.clickAction),
    visibility: (['public', 'private', 'secret'] as const).find((visibility) => visibility === data.visibility),
    isSticky: parseFlag(data.sticky),
    isPersistent: parseFlag(data.persistent),
    alertsOnce: parseFlag(data.alert_once),
    timeoutMs: toValidMs(parseNumber(data.timeout)),
    chronometerTimeMs: parseChronometerTimeMs(data, sentAtMs),
    progress: parseProgress(data),
  };
}

export function parseActions({ data }: Payload): AlertAction[] {
  const values: unknown[] = Array.isArray(data.actions) ? data.actions : [];
  const actions = values.filter(isObject).flatMap((value) => {
    const id = parseText(value.action);
    if (!id) return [];
    return {
      id,
      title: removeFormatting(parseText(value.title) ?? '').trim() || id,
      uri: id === 'URI' ? (parseText(value.uri) ?? '') : undefined,
      isReply: id === 'REPLY' || value.behavior === 'textInput',
      requiresUnlock: parseFlag(value.authenticationRequired),
    };
  });
  return actions.slice(0, MAX_ACTION_COUNT);
}

/** The fields that the official app returns with an event: the payload, flattened, with scalars as text. */
export function createEventData(payload: Payload, deviceId: string): Record<string, unknown> {
  const dataEntries = Object.entries(payload.data)
    .filter(([key, value]) => key !== 'actions' && value !== null)
    .map(([key, value]) => [key, typeof value === 'object' ? value : String(value)]);
  const actionEntries = parseActions(payload).flatMap(({ id, title, uri }, index) => [
    [`action_${index + 1}_key`, id],
    [`action_${index + 1}_title`, title],
    ...(uri ? [[`action_${index + 1}_uri`, uri]] : []),
  ]);
  return {
    ...Object.fromEntries([...dataEntries, ...actionEntries]),
    ...(payload.title && { title: payload.title }),
    message: payload.message,
    device_id: deviceId,
  };
}
