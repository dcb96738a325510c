import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';
import { copyFile, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { isBuildSettingOn } from './optional-module';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const LEANBACK_CATEGORY = 'android.intent.category.LEANBACK_LAUNCHER';
const LEANBACK_FEATURE = 'android.software.leanback';
const BANNER_SOURCE_PATH = 'assets/tv-banner.png';
/** The image has 640 x 360 px, which is the banner's 160 x 90 dp at this density. */
const BANNER_RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/tv_banner.png';

/** Google Play treats these as required, by default or because of a permission, unless the manifest says otherwise. */
const OPTIONAL_HARDWARE_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.faketouch',
  'android.hardware.location',
  'android.hardware.location.gps',
  'android.hardware.location.network',
  'android.hardware.microphone',
  'android.hardware.nfc',
  'android.hardware.touchscreen',
  'android.hardware.wifi',
];

function setOptionalFeatures({ manifest }: AndroidManifest, hasTvEntry: boolean): void {
  const managedNames = [LEANBACK_FEATURE, ...OPTIONAL_HARDWARE_FEATURES];
  const optionalNames = hasTvEntry ? managedNames : OPTIONAL_HARDWARE_FEATURES;
  manifest['uses-feature'] = [
    ...(manifest['uses-feature'] ?? []).filter(({ $ }) => !managedNames.includes($['android:name'])),
    ...optionalNames.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } })),
  ];
}

function setLauncherEntry(androidManifest: AndroidManifest, hasTvEntry: boolean): void {
  const launcherFilter = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest)['intent-filter']?.find(
    ({ action }) => action?.some(({ $ }) => $['android:name'] === 'android.intent.action.MAIN'),
  );
  if (!launcherFilter) throw new Error('MainActivity has no intent filter with android.intent.action.MAIN.');
  launcherFilter.category = (launcherFilter.category ?? []).filter(({ $ }) => $['android:name'] !== LEANBACK_CATEGORY);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  if (hasTvEntry) {
    launcherFilter.category.push({ $: { 'android:name': LEANBACK_CATEGORY } });
    application.$['android:banner'] = '@drawable/tv_banner';
  } else {
    delete application.$['android:banner'];
  }
}

const withBanner: ConfigPlugin<boolean> = (config, hasTvEntry) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const bannerPath = path.join(mod.modRequest.platformProjectRoot, BANNER_RESOURCE_PATH);
      if (hasTvEntry) {
        await mkdir(path.dirname(bannerPath), { recursive: true });
        await copyFile(path.join(mod.modRequest.projectRoot, BANNER_SOURCE_PATH), bannerPath);
      } else {
        await rm(bannerPath, { force: true });
      }
      return mod;
    },
  ]);

/** `COMPANION_TV=0` leaves the TV launcher entry and its banner out. The hardware stays optional, as tablets need. */
const withTv: ConfigPlugin = (config) => {
  const hasTvEntry = isBuildSettingOn('COMPANION_TV');
  return withAndroidManifest(withBanner(config, hasTvEntry), (mod) => {
    setOptionalFeatures(mod.modResults, hasTvEntry);
    setLauncherEntry(mod.modResults, hasTvEntry);
    return mod;
  });
};

export default withTv;
