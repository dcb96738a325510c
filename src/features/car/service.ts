import type { Core } from '../../runtime/core';
import type { FavouriteService } from '../favourites/service';

export type CarService = object;

export const createCarService: (core: Core, services: { favourites: FavouriteService }) => CarService = () => ({});
