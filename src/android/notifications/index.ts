import type { NotificationPlatform } from '../../platform/notifications';

export function createAndroidNotificationPlatform(): NotificationPlatform {
  return {};
}
