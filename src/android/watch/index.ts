import type { WatchPlatform } from '../../platform/watch';

export function createAndroidWatchPlatform(): WatchPlatform {
  return {};
}
