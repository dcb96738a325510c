import type { LocationPlatform } from '../../src/platform/location';
import type { FakeCorePlatform } from './core';

export type FakeLocationPlatform = LocationPlatform;

export const createFakeLocationPlatform: (core: FakeCorePlatform) => FakeLocationPlatform = () => ({});
