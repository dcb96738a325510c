import type { Core } from '../../runtime/core';

export interface SensorService {
  /** Sends the current value of every enabled sensor now. */
  sendAll(serverId: string): Promise<void>;
}

export const createSensorService: (core: Core) => SensorService = () => ({ sendAll: async () => undefined });
