import type { Core } from '../../runtime/core';
import type { FavouriteService } from '../favourites/service';
import { SurfaceHost } from '../surfaces/service';

export type CarService = SurfaceHost;

export function createCarService(core: Core, { favourites }: { favourites: FavouriteService }): CarService {
  return new SurfaceHost(core, { source: 'car', channel: core.platform.car, favourites });
}
