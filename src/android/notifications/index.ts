import type { NotificationPlatform } from '../../platform/notifications';
import { createImageStore } from './image-store';
import { createPushService } from './push-service';
import { createTray } from './tray';

export function createAndroidNotificationPlatform(): NotificationPlatform {
  return { tray: createTray(), pushService: createPushService(), images: createImageStore() };
}
