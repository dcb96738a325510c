import {
  Accuracy,
  GeofencingEventType,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationRegion,
  type LocationTaskOptions,
  startGeofencingAsync,
  startLocationUpdatesAsync,
} from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';

import type { Geofence, LocationEvent, LocationFix, LocationPlatform } from '../../platform/location';
import { createPeriodicTask } from '../sensors/periodic-task';

// The system stores these names: never rename them.
const GEOFENCE_TASK_NAME = 'location-geofences';
const UPDATES_TASK_NAME = 'location-updates';

/** Without `foregroundService`, updates can start from the background and Android decides how often they arrive. */
const UPDATE_OPTIONS: LocationTaskOptions = { accuracy: Accuracy.Balanced, timeInterval: 60_000, distanceInterval: 50 };

/** A position without an accuracy cannot be checked against the accuracy limit, so it is no fix. */
function toFix({ coords: { latitude, longitude, accuracy }, timestamp }: LocationObject): LocationFix | null {
  return accuracy ? { latitude, longitude, accuracyM: accuracy, timeMs: timestamp } : null;
}

function toRegion({ id, latitude, longitude, radiusM }: Geofence): LocationRegion {
  return { identifier: id, latitude, longitude, radius: radiusM };
}

/** expo-location's `stopGeofencingAsync` does the same, but throws once the permission is revoked. */
async function stopTask(taskName: string): Promise<void> {
  if (await isTaskRegisteredAsync(taskName)) await unregisterTaskAsync(taskName);
}

async function setGeofences(geofences: Geofence[]): Promise<void> {
  if (geofences.length > 0) await startGeofencingAsync(GEOFENCE_TASK_NAME, geofences.map(toRegion));
  else await stopTask(GEOFENCE_TASK_NAME);
}

async function setUpdatesEnabled(isEnabled: boolean): Promise<void> {
  if (isEnabled) await startLocationUpdatesAsync(UPDATES_TASK_NAME, UPDATE_OPTIONS);
  else await stopTask(UPDATES_TASK_NAME);
}

export function createAndroidLocationPlatform(): LocationPlatform {
  let currentHandler: ((event: LocationEvent) => Promise<void>) | null = null;

  defineTask<{ eventType: GeofencingEventType; region: LocationRegion }>(
    GEOFENCE_TASK_NAME,
    async ({ data, error }) => {
      if (error) throw new Error(`The geofence task received an error: ${error.message}`);
      const kind = data.eventType === GeofencingEventType.Enter ? 'enter' : 'exit';
      if (data.region.identifier) await currentHandler?.({ kind, geofenceId: data.region.identifier });
    },
  );
  defineTask<{ locations: LocationObject[] }>(UPDATES_TASK_NAME, async ({ data, error }) => {
    if (error) throw new Error(`The location task received an error: ${error.message}`);
    await currentHandler?.({ kind: 'fixes', fixes: data.locations.flatMap((position) => toFix(position) ?? []) });
  });

  return {
    isProviderEnabled: hasServicesEnabledAsync,
    getCurrentFix: async () =>
      toFix(await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false })),
    setGeofences,
    setUpdatesEnabled,
    setHandler(handler) {
      currentHandler = handler;
      return () => (currentHandler = null);
    },
    periodicTask: createPeriodicTask('location-periodic'),
  };
}
