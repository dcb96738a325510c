export type SettingsPlatform = object;
