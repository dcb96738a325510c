import type { LocationPlatform } from '../../platform/location';

export function createAndroidLocationPlatform(): LocationPlatform {
  return {};
}
