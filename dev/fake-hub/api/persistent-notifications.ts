import { EventEmitter } from 'node:events';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import { createId, createTimestamp, formatTimestamp, type JsonObject } from '../core/values';

export function registerPersistentNotifications(hub: Hub): void {
  const notifications = new Map<string, JsonObject>();
  const updates = new EventEmitter<{ update: [JsonObject] }>().setMaxListeners(0);
  hub.lifecycle.on('stop', () => notifications.clear());

  const dismissNotifications = (ids: string[]): void => {
    const removedEntries = [...notifications].filter(([id]) => ids.includes(id));
    if (removedEntries.length === 0) return;
    for (const id of ids) notifications.delete(id);
    updates.emit('update', { type: 'removed', notifications: Object.fromEntries(removedEntries) });
  };

  hub.services.add('persistent_notification', 'create', ({ data }) => {
    if (data.message === undefined) throw new CommandError('invalid_format', "required key not provided: 'message'");
    const id = String(data.notification_id ?? createId());
    const type = notifications.has(id) ? 'updated' : 'added';
    const notification = {
      notification_id: id,
      title: data.title ?? null,
      message: String(data.message),
      created_at: formatTimestamp(createTimestamp()),
    };
    notifications.set(id, notification);
    updates.emit('update', { type, notifications: { [id]: notification } });
  });
  hub.services.add('persistent_notification', 'dismiss', ({ data }) =>
    dismissNotifications([String(data.notification_id)]),
  );
  hub.services.add('persistent_notification', 'dismiss_all', () => dismissNotifications([...notifications.keys()]));

  hub.commands.add('persistent_notification/get', {}, () => [...notifications.values()]);
  hub.commands.add('persistent_notification/subscribe', {}, (_message, command) => {
    updates.on('update', command.sendEvent);
    command.addSubscription(() => updates.off('update', command.sendEvent));
    command.sendResult();
    command.sendEvent({ type: 'current', notifications: Object.fromEntries(notifications) });
  });
}
