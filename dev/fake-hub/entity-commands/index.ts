import type { Hub } from '../core/hub';
import { registerForecasts } from './forecasts';
import { registerPictures } from './pictures';
import { registerTodoLists } from './todo';

/** Adds to-do items, forecasts, camera streams, and the pictures of cameras, images and media players. */
export function registerEntityCommands(hub: Hub): void {
  registerTodoLists(hub);
  registerForecasts(hub);
  registerPictures(hub);
}
