import { withGradleProperties, withSettingsGradle, type ConfigPlugin } from 'expo/config-plugins';

import { isBuildSettingOn, withOptionalModule } from './optional-module';

const WEAR_PROJECT = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../wear')
`;
const PROPERTY_PREFIX = 'companion.wear.';
/** Google Play needs a version code that differs from every one of the phone's app. */
const VERSION_CODE_OFFSET = 1_000_000;

const withWearProject: ConfigPlugin<boolean> = (config, isIncluded) =>
  withSettingsGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(WEAR_PROJECT, '') + (isIncluded ? WEAR_PROJECT : '');
    return mod;
  });

const withWearProperties: ConfigPlugin<boolean> = (config, isIncluded) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = mod.modResults.filter((item) => item.type !== 'property' || !item.key.startsWith(PROPERTY_PREFIX));
    if (!isIncluded) return mod;
    const properties = {
      applicationId: mod.android?.package,
      versionCode: VERSION_CODE_OFFSET + (mod.android?.versionCode ?? 1),
      versionName: mod.version,
    };
    for (const [name, value] of Object.entries(properties)) {
      mod.modResults.push({ type: 'property', key: `${PROPERTY_PREFIX}${name}`, value: String(value) });
    }
    return mod;
  });

/** Adds the watch app in wear/ and the phone's module for it. `COMPANION_WATCH=0` leaves both out. */
const withWatch: ConfigPlugin = (config) => {
  const isIncluded = isBuildSettingOn('COMPANION_WATCH');
  const configWithModule = withOptionalModule(config, { moduleName: 'companion-watch', isIncluded });
  return withWearProperties(withWearProject(configWithModule, isIncluded), isIncluded);
};

export default withWatch;
