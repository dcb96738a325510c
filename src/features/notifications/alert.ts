import * as z from 'zod/mini';
import type { TrayNotification } from '../../platform/notifications';
import { parseActions, parseOptions, parseTag, payloadSchema, removeFormatting } from './payload';

/** Android shows three actions. The inbox shows all. */
const MAX_TRAY_ACTION_COUNT = 3;

export const alertSchema = z.extend(payloadSchema, {
  id: z.string(),
  serverId: z.string(),
  /** For an alert from the queue, the time at which the hub queued it. */
  receivedAtMs: z.number(),
  /** Orders alerts that have the same time. */
  sequenceNumber: z.number(),
  isRead: z.boolean(),
  /** Withdrawn by `clear_notification`. It stays in the inbox without its actions. */
  isCleared: z.boolean(),
  imageUri: z.nullable(z.string()),
  /** The latest action that the user chose. `uncertain` means that the request got no reply. */
  response: z.nullable(z.object({ title: z.string(), state: z.enum(['pending', 'sent', 'notSent', 'uncertain']) })),
});

/** One record of the inbox. */
export type Alert = z.infer<typeof alertSchema>;
export type ResponseState = NonNullable<Alert['response']>['state'];

export function compareNewestFirst(first: Alert, second: Alert): number {
  return second.receivedAtMs - first.receivedAtMs || second.sequenceNumber - first.sequenceNumber;
}

export function getTagTrayId(serverId: string, tag: string): string {
  return `${serverId}/tag/${tag}`;
}

/** Alerts of one server with the same tag share an id, and so replace each other. */
export function getTrayId(alert: Alert): string {
  const tag = parseTag(alert);
  return tag ? getTagTrayId(alert.serverId, tag) : `${alert.serverId}/alert/${alert.id}`;
}

/** Returns null when the alert's `timeout` has passed. */
export function createTrayNotification(alert: Alert, nowMs: number): Omit<TrayNotification, 'isSilent'> | null {
  const { tag: _tag, image: _image, clickAction, timeoutMs, ...options } = parseOptions(alert, alert.receivedAtMs);
  const remainingMs = timeoutMs === undefined ? undefined : timeoutMs - Math.max(0, nowMs - alert.receivedAtMs);
  if (remainingMs !== undefined && remainingMs <= 0) return null;
  const actions = parseActions(alert).map(({ title, uri, isReply, requiresUnlock }) => ({
    title,
    hasInput: isReply && !requiresUnlock,
    opensApp: uri !== undefined || requiresUnlock,
  }));
  return {
    ...options,
    id: getTrayId(alert),
    alertId: alert.id,
    title: removeFormatting(alert.title),
    message: removeFormatting(alert.message),
    timeMs: alert.receivedAtMs,
    timeoutMs: remainingMs,
    imageUri: alert.imageUri ?? undefined,
    opensApp: clickAction !== 'noAction',
    actions: actions.slice(0, MAX_TRAY_ACTION_COUNT),
  };
}
