import Constants from 'expo-constants';
import { deviceName, manufacturer, modelName } from 'expo-device';
import { AndroidHaptics, notificationAsync, NotificationFeedbackType, performAndroidHapticsAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { CompanionCore } from '../../../modules/companion-core';
import type { Device, DeviceInfo } from '../../platform/core';

// Toggle_On, Segment_Tick and Reject do not exist on every supported Android version.
const HAPTIC_EFFECTS = {
  toggle: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
  limit: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

function getDeviceInfo(): DeviceInfo {
  const appId = Constants.expoConfig?.android?.package;
  const appVersion = Constants.expoConfig?.version;
  if (!appId || !appVersion) throw new Error('The embedded app config lacks android.package or version.');

  const model = modelName ?? 'Android';
  return {
    name: deviceName || model,
    manufacturer: manufacturer ?? 'Unknown',
    model,
    osVersion: String(Platform.Version),
    appId,
    appVersion,
    locale: getLocales()[0].languageTag,
    isTv: Platform.isTV,
  };
}

export function createDevice(): Device {
  return {
    info: getDeviceInfo(),
    isLocked: () => CompanionCore.isKeyguardLocked(),
    vibrate(effect) {
      HAPTIC_EFFECTS[effect]().catch((error: unknown) => console.warn(`Haptic effect "${effect}" failed.`, error));
    },
    async openBrowser(url) {
      if (!/^https?:\/\//i.test(url)) throw new Error('openBrowser requires a url with the scheme http or https.');
      await openBrowserAsync(url);
    },
  };
}
