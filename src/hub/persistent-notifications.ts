import * as z from 'zod/mini';
import { isObject, parseEach } from '../common/parse';
import type { Command } from './socket';

export const SUBSCRIBE_PERSISTENT_COMMAND: Command = { type: 'persistent_notification/subscribe' };

const notificationSchema = z.object({
  notification_id: z.string(),
  title: z.catch(z.string(), ''),
  message: z.string(),
  created_at: z.string(),
});

/** A notice for the whole household, which the hub keeps until it is dismissed or the hub restarts. */
export interface PersistentNotification {
  id: string;
  title: string;
  /** Markdown. */
  message: string;
  createdAtMs: number;
}

/** Applies one event of the subscription. The result is newest first. */
export function applyPersistentEvent(
  previous: readonly PersistentNotification[],
  event: unknown,
): readonly PersistentNotification[] {
  if (!isObject(event) || !isObject(event.notifications)) return previous;
  const changedIds = Object.keys(event.notifications);
  const unchanged = event.type === 'current' ? [] : previous.filter(({ id }) => !changedIds.includes(id));
  if (event.type === 'removed') return unchanged;
  const changed = parseEach(notificationSchema, Object.values(event.notifications)).map((notification) => ({
    id: notification.notification_id,
    title: notification.title,
    message: notification.message,
    createdAtMs: Date.parse(notification.created_at) || 0,
  }));
  return [...unchanged, ...changed].sort((first, second) => second.createdAtMs - first.createdAtMs);
}
