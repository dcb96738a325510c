import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const ACTIVITY_NAME = 'app.notifee.core.NotificationReceiverActivity';

/**
 * react-native-notify-kit exports an Activity that turns intent extras into notification actions, so any app could
 * trigger one. A notification's own PendingIntent also starts an unexported Activity.
 */
const withPrivateNotificationReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.activity = [
      ...(application.activity ?? []).filter((activity) => activity.$['android:name'] !== ACTIVITY_NAME),
      { $: { 'android:name': ACTIVITY_NAME, 'android:exported': 'false', 'tools:replace': 'android:exported' } },
    ];
    return mod;
  });

export default withPrivateNotificationReceiver;
