import type { WatchPlatform } from '../../src/platform/watch';
import type { FakeCorePlatform } from './core';

export type FakeWatchPlatform = WatchPlatform;

export const createFakeWatchPlatform: (core: FakeCorePlatform) => FakeWatchPlatform = () => ({});
