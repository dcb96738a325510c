import { URL } from 'node:url';
import * as z from 'zod/mini';
import type { HubUser } from '../auth/users';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import type { JsonObject } from '../core/values';
import { PushChannel } from './push-channel';
import { getNotifyServiceName, type Registration } from './registration';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

export const appDataSchema = z
  .looseObject({
    push_url: z.optional(z.url()),
    push_token: z.optional(z.string()),
    push_websocket_channel: z.optional(z.boolean()),
  })
  .check(z.refine((appData) => (appData.push_url === undefined) === (appData.push_token === undefined)));

export function supportsPush({ info }: Registration): boolean {
  return 'push_websocket_channel' in info.app_data || 'push_url' in info.app_data;
}

/** The fake opens no outgoing connection: only a `push_url` on the hub's own loopback port receives anything. */
async function postToPushUrl(hub: Hub, { info, webhookId }: Registration, notification: JsonObject): Promise<void> {
  const { push_url: pushUrl, push_token } = info.app_data;
  if (typeof pushUrl !== 'string') return;
  const url = new URL(pushUrl);
  if (url.protocol !== 'http:' || !LOOPBACK_HOSTS.includes(url.hostname) || url.port !== new URL(hub.url).port) return;
  const { app_id, app_version, os_version } = info;
  const body = JSON.stringify({
    ...notification,
    push_token,
    registration_info: { app_id, app_version, os_version, webhook_id: webhookId },
  });
  await hub.router.dispatch({ method: 'POST', url, headers: {}, body, token: undefined });
}

/** Sends through the channel, else to `push_url`. Throws when the registration has neither. */
export async function sendNotification(hub: Hub, registration: Registration, payload: JsonObject): Promise<void> {
  const { message, title, data } = payload;
  const notification = { message, title, data };
  if (registration.pushChannel) return registration.pushChannel.send(notification);
  if (!registration.info.app_data.push_url) {
    const { device_name } = registration.info;
    throw new CommandError('home_assistant_error', `Device ${device_name} not connected to local push notifications`);
  }
  await postToPushUrl(hub, registration, notification);
}

/** Adds `notify.mobile_app_<device name>` if the registration supports push. */
export function updateNotifyService(hub: Hub, registration: Registration): void {
  if (!supportsPush(registration)) return;
  hub.services.add('notify', getNotifyServiceName(registration), async ({ data }) => {
    if (data.message === undefined) throw new CommandError('invalid_format', "required key not provided: 'message'");
    await sendNotification(hub, registration, data);
  });
}

function requireOwnRegistration(hub: Hub, webhookId: string, user: HubUser): Registration {
  const registration = hub.registrations.get(webhookId);
  if (!registration) throw new CommandError('not_found', 'Webhook ID not found');
  if (registration.user.id !== user.id) throw new CommandError('unauthorized', 'User not linked to this webhook ID');
  return registration;
}

export function registerPush(hub: Hub): void {
  hub.commands.add(
    'mobile_app/push_notification_channel',
    { webhook_id: z.string(), support_confirm: z.optional(z.boolean()) },
    (message, command) => {
      const registration = requireOwnRegistration(hub, message.webhook_id, command.user);
      registration.pushChannel?.close();
      const channel = new PushChannel({
        confirmTimeoutMs: message.support_confirm ? hub.faults.pushConfirmTimeoutMs : undefined,
        sendEvent: command.sendEvent,
        onUnconfirmed: (notification) => void postToPushUrl(hub, registration, notification),
        onClose: () => (registration.pushChannel = undefined),
      });
      registration.pushChannel = channel;
      command.addSubscription(() => channel.close());
      command.sendResult();
    },
  );

  hub.commands.add(
    'mobile_app/push_notification_confirm',
    { webhook_id: z.string(), confirm_id: z.string() },
    (message, { user }) => {
      const { pushChannel } = requireOwnRegistration(hub, message.webhook_id, user);
      if (!pushChannel) throw new CommandError('not_found', 'Push notification channel not found');
      if (!pushChannel.confirm(message.confirm_id)) {
        throw new CommandError('not_found', 'Push notification channel not found');
      }
    },
  );
}
