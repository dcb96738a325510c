import type { Platform } from '../platform/platform';
import { createAndroidCorePlatform } from './core';
import { createAndroidAssistPlatform } from './assist';
import { createAndroidCarPlatform } from './car';
import { createAndroidLocationPlatform } from './location';
import { createAndroidNfcPlatform } from './nfc';
import { createAndroidNotificationPlatform } from './notifications';
import { createAndroidSensorPlatform } from './sensors';
import { createAndroidSettingsPlatform } from './settings';
import { createAndroidWatchPlatform } from './watch';
import { createAndroidWidgetPlatform } from './widgets';

export function createAndroidPlatform(): Platform {
  return {
    ...createAndroidCorePlatform(),
    notifications: createAndroidNotificationPlatform(),
    sensors: createAndroidSensorPlatform(),
    location: createAndroidLocationPlatform(),
    widgets: createAndroidWidgetPlatform(),
    nfc: createAndroidNfcPlatform(),
    assist: createAndroidAssistPlatform(),
    settings: createAndroidSettingsPlatform(),
    car: createAndroidCarPlatform(),
    watch: createAndroidWatchPlatform(),
  };
}
