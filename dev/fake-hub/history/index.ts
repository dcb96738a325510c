import type { Hub } from '../core/hub';

/** Adds the history and statistics commands and routes. */
export const registerHistory: (hub: Hub) => void = () => {};
