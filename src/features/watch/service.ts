import type { Core } from '../../runtime/core';
import type { FavouriteService } from '../favourites/service';

export type WatchService = object;

export const createWatchService: (core: Core, services: { favourites: FavouriteService }) => WatchService = () => ({});
