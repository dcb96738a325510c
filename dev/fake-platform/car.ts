import type { CarPlatform } from '../../src/platform/car';
import type { FakeCorePlatform } from './core';

export type FakeCarPlatform = CarPlatform;

export const createFakeCarPlatform: (core: FakeCorePlatform) => FakeCarPlatform = () => ({});
