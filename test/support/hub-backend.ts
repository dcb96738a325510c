import type { HubCredentials, HubRole } from './hub-login';

/** The code of `codeLock` and `alarm`. */
export const HUB_CODE = '1234';

/** Entities that exist on both hubs, under different ids. */
export interface HubEntityIds {
  /** Dimmable. */
  light: string;
  switch: string;
  lock: string;
  codeLock: string;
  garageDoor: string;
  alarm: string;
  temperature: string;
  unavailableSwitch: string;
  groupWithLock: string;
  sceneWithLock: string;
  /** An area id. */
  areaWithLock: string;
}

/** What differs between the fake and the real hub. */
export interface HubBackend {
  isReal: boolean;
  url: string;
  credentials: Record<HubRole, HubCredentials>;
  entityIds: HubEntityIds;
  stop(): Promise<void>;
  /** Resolves when the hub is `RUNNING`. Does nothing if it already is. */
  start(): Promise<void>;
  /** Counts from the creation of this backend. */
  getFailedLoginCount(): Promise<number>;
}
