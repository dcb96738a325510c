import type { DeviceInfo } from '../platform/core';
import { describeDevice } from './registration';
import type { Command } from './socket';
import type { WebhookRequest } from './webhook';

export interface PushRegistration {
  isEnabled: boolean;
  /** Where the hub posts an alert that the channel did not take. */
  pushUrl: string | null;
}

export function createChannelCommand(webhookId: string, supportsConfirm: boolean): Command {
  return { type: 'mobile_app/push_notification_channel', webhook_id: webhookId, support_confirm: supportsConfirm };
}

export function createConfirmCommand(webhookId: string, confirmId: string): Command {
  return { type: 'mobile_app/push_notification_confirm', webhook_id: webhookId, confirm_id: confirmId };
}

/** The hub replaces `app_data` whole, and offers the notify service while it has a push key. */
export function createPushRegistrationRequest(
  device: { info: DeviceInfo; name: string; pushToken: string },
  { isEnabled, pushUrl }: PushRegistration,
): WebhookRequest {
  const queueData = pushUrl ? { push_url: pushUrl, push_token: device.pushToken } : {};
  const app_data = isEnabled ? { push_websocket_channel: true, ...queueData } : {};
  return { type: 'update_registration', data: { ...describeDevice(device.info, device.name), app_data } };
}

export function createEventRequest(eventType: string, eventData: Record<string, unknown>): WebhookRequest {
  return { type: 'fire_event', data: { event_type: eventType, event_data: eventData } };
}
