import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SHORTCUTS_META_DATA = { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/app_actions' } };

/** Android reads App Actions from the launcher Activity only. modules/companion-assist holds the resource. */
const withAppActions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    Object.assign(mainActivity, { 'meta-data': [SHORTCUTS_META_DATA] });
    return mod;
  });

export default withAppActions;
