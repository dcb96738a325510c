import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { CompanionPush } from '../../../modules/companion-push';
import type { PushService } from '../../platform/notifications';

export function createPushService(): PushService {
  return {
    isRunning: {
      get: () => CompanionPush.isServiceRunning(),
      subscribe(listener) {
        const subscription = CompanionPush.addListener('onServiceChange', listener);
        return () => subscription.remove();
      },
    },
    setEnabled: (isEnabled) => CompanionPush.setServiceEnabled(isEnabled),
    acquireWakeLock: () => CompanionPush.acquireWakeLock(),
    isBatteryExempt: () => CompanionPush.isBatteryExempt(),
    async requestBatteryExemption() {
      const data = `package:${Constants.expoConfig?.android?.package}`;
      await startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, { data });
    },
  };
}
