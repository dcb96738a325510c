import type { Core } from '../../runtime/core';
import type { FavouriteService } from '../favourites/service';

export type WidgetService = object;

export const createWidgetService: (
  core: Core,
  services: { favourites: FavouriteService },
) => WidgetService = () => ({});
