import type { WidgetPlatform } from '../../src/platform/widgets';
import type { FakeCorePlatform } from './core';

export type FakeWidgetPlatform = WidgetPlatform;

export const createFakeWidgetPlatform: (core: FakeCorePlatform) => FakeWidgetPlatform = () => ({});
