export type NotificationPlatform = object;
