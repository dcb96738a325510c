// This file is JavaScript because Expo's plugin loader resolves no `.ts` extension in a plugin's own imports.
const { withSettingsGradle } = require('expo/config-plugins');

/** Autolinking reads its exclusions in this call. */
const ANCHOR = 'expoAutolinking.useExpoModules()';

function isBuildSettingOn(name) {
  const value = process.env[name] || '1';
  if (value !== '0' && value !== '1') throw new Error(`${name} must be 0 or 1, received "${value}".`);
  return value === '1';
}

function withOptionalModule(config, { moduleName, isIncluded }) {
  return withSettingsGradle(config, (mod) => {
    const exclusion = `expoAutolinking.exclude = (expoAutolinking.exclude ?: []) + ['${moduleName}']\n`;
    const contents = mod.modResults.contents.replace(exclusion, '');
    if (!contents.includes(ANCHOR)) throw new Error(`android/settings.gradle lacks the line: ${ANCHOR}`);
    mod.modResults.contents = isIncluded ? contents : contents.replace(ANCHOR, `${exclusion}${ANCHOR}`);
    return mod;
  });
}

module.exports = { isBuildSettingOn, withOptionalModule };
