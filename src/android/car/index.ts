import type { CarPlatform } from '../../platform/car';

export function createAndroidCarPlatform(): CarPlatform {
  return {};
}
