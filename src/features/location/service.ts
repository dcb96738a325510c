import type { Core } from '../../runtime/core';

export interface LocationService {
  /** Sends the current location, as far as the mode allows. */
  sendCurrent(serverId: string): Promise<void>;
}

export const createLocationService: (core: Core) => LocationService = () => ({ sendCurrent: async () => undefined });
