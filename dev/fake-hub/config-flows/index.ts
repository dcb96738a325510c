import type { Hub } from '../core/hub';

/** Adds config flows and repairs. */
export const registerConfigFlows: (hub: Hub) => void = () => {};
