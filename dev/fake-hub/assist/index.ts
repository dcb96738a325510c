import type { Hub } from '../core/hub';

/** Adds the Assist pipeline. Audio arrives through `connection.addBinaryHandler`. */
export const registerAssist: (hub: Hub) => void = () => {};
