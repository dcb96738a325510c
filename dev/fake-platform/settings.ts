import type { SettingsPlatform } from '../../src/platform/settings';
import type { FakeCorePlatform } from './core';

export type FakeSettingsPlatform = SettingsPlatform;

export const createFakeSettingsPlatform: (core: FakeCorePlatform) => FakeSettingsPlatform = () => ({});
