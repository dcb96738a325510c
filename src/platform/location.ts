import type { Unsubscribe } from './core';
import type { PeriodicTask } from './sensors';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  timeMs: number;
}

export interface Geofence extends Coordinates {
  id: string;
  radiusM: number;
}

export type LocationEvent = { kind: 'enter' | 'exit'; geofenceId: string } | { kind: 'fixes'; fixes: LocationFix[] };

/** Everything here needs the `backgroundLocation` permission. Geofences and updates outlive the process. */
export interface LocationPlatform {
  /** Whether location is switched on in the system settings. */
  isProviderEnabled(): Promise<boolean>;
  /** Can stay pending for as long as no position is available. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Replaces all geofences. Each then reports an initial `enter` or `exit`. */
  setGeofences(geofences: Geofence[]): Promise<void>;
  /** Starts or stops `fixes` events. */
  setUpdatesEnabled(isEnabled: boolean): Promise<void>;
  /** An event starts the process if necessary, and its task lasts until the promise of `handler` settles. */
  setHandler(handler: (event: LocationEvent) => Promise<void>): Unsubscribe;
  periodicTask: PeriodicTask;
}
