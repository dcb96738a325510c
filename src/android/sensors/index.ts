import type { SensorPlatform } from '../../platform/sensors';

export function createAndroidSensorPlatform(): SensorPlatform {
  return {};
}
