import type { SensorPlatform } from '../../src/platform/sensors';
import type { FakeCorePlatform } from './core';

export type FakeSensorPlatform = SensorPlatform;

export const createFakeSensorPlatform: (core: FakeCorePlatform) => FakeSensorPlatform = () => ({});
