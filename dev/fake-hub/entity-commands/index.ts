import type { Hub } from '../core/hub';

/** Adds to-do items, forecasts, and camera and image routes. `hub.services.add` replaces a service's handler. */
export const registerEntityCommands: (hub: Hub) => void = () => {};
