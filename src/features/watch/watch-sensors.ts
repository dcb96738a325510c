import type { SensorDefinition } from '../sensors/service';

export interface WatchSensor extends SensorDefinition {
  /** The name in the app. `name` is the name on the hub, where the sensor belongs to the phone's device. */
  label: string;
  /** Whether the watch asks for a permission before it reports. */
  needsWatchPermission: boolean;
}

/** The keys must equal those in SensorPlan.kt. */
export const WATCH_SENSORS: readonly WatchSensor[] = [
  {
    key: 'watch_battery_level',
    name: 'Watch battery level',
    label: 'Watch battery',
    type: 'sensor',
    icon: 'battery',
    deviceClass: 'battery',
    unit: '%',
    stateClass: 'measurement',
    isDiagnostic: true,
    minChange: 5,
    needsWatchPermission: false,
  },
  {
    key: 'watch_steps',
    name: 'Watch steps',
    label: 'Steps today',
    type: 'sensor',
    icon: 'walk',
    unit: 'steps',
    stateClass: 'total_increasing',
    needsWatchPermission: true,
  },
  {
    key: 'watch_heart_rate',
    name: 'Watch heart rate',
    label: 'Heart rate',
    type: 'sensor',
    icon: 'heart-pulse',
    unit: 'bpm',
    stateClass: 'measurement',
    needsWatchPermission: true,
  },
];
