import type { SettingsPlatform } from '../../platform/settings';

export function createAndroidSettingsPlatform(): SettingsPlatform {
  return {};
}
