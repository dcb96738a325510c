import type { Hub } from '../core/hub';

/** Adds the Lovelace commands. */
export const registerLovelace: (hub: Hub) => void = () => {};
