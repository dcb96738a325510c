import type { ExpoConfig } from 'expo/config';

const FONT_PATHS = [
  ...['400Regular', '500Medium', '600SemiBold', '700Bold'].map(
    (weight) => `./node_modules/@expo-google-fonts/figtree/${weight}/Figtree_${weight}.ttf`,
  ),
  // The package's Gradle task supplies the same asset path, and Android's asset merger keeps one copy.
  './node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
];

const config: ExpoConfig = {
  name: 'Home Companion',
  slug: 'home-companion',
  version: '1.0.0',
  scheme: 'hearth',
  platforms: ['android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: 'app.hearth.companion',
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
    permissions: [
      'android.permission.ACCESS_LOCAL_NETWORK',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.POST_NOTIFICATIONS',
    ],
    // Expo's template and the libraries declare these, and no feature uses them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { root: 'src/app' }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-font', { fonts: FONT_PATHS }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F6F8FB',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0F1216' },
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    ['expo-location', { isAndroidBackgroundLocationEnabled: true, isAndroidForegroundServiceEnabled: false }],
    // Its backup rules would include every other SharedPreferences file. with-backup-exclusion replaces them.
    ['expo-secure-store', { configureAndroidBackup: false }],
    'expo-background-task',
    'react-native-nfc-manager',
    './plugins/with-backup-exclusion',
    './plugins/with-network-security',
    './plugins/with-persistent-runtime',
    './plugins/with-notification-icon',
    './plugins/with-notify-kit-compile-sdk',
    './plugins/with-private-notification-receiver',
    './plugins/with-app-actions',
    './plugins/with-car',
    './plugins/with-watch',
    './plugins/with-tv',
  ],
};

export default config;
