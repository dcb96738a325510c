import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const APP_LOADER_ATTRIBUTES = {
  'android:name': 'org.unimodules.core.AppLoader#react-native-headless',
  'android:value': 'app.hearth.companion.core.PersistentAppLoader',
  'tools:replace': 'android:value',
};

/**
 * Registers PersistentAppLoader.kt in place of the loader of expo-modules-core. The entry is in the app's manifest
 * because that one has priority over every library's manifest.
 */
const withPersistentRuntime: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, APP_LOADER_ATTRIBUTES['android:name']);
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: APP_LOADER_ATTRIBUTES }];
    return mod;
  });

export default withPersistentRuntime;
