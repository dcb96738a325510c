import type { Core } from '../../runtime/core';
import type { FavouriteService } from '../favourites/service';
import { WatchService } from './watch-service';

export type { WatchService };
export { WATCH_SENSORS, type WatchSensor } from './watch-sensors';

export function createWatchService(core: Core, { favourites }: { favourites: FavouriteService }): WatchService {
  return new WatchService(core, favourites);
}
