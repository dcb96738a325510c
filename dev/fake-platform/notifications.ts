import type { NotificationPlatform } from '../../src/platform/notifications';
import type { FakeCorePlatform } from './core';

export type FakeNotificationPlatform = NotificationPlatform;

export const createFakeNotificationPlatform: (core: FakeCorePlatform) => FakeNotificationPlatform = () => ({});
