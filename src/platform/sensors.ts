import type { Unsubscribe } from './core';

/** Work that the system runs about every 15 minutes while there is a network, in a new process if necessary. */
export interface PeriodicTask {
  /** The setting outlives the process. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** The process is kept running until the promise of `handler` settles. */
  setHandler(handler: () => Promise<void>): Unsubscribe;
}

/** A null field is one that this device does not report. */
export type DeviceState = {
  /** Percent. */
  batteryLevel: number | null;
  batteryState: 'charging' | 'discharging' | 'full' | 'not_charging' | null;
  chargerType: 'ac' | 'usb' | 'wireless' | 'dock' | 'none';
  isPowerSaveOn: boolean;
  doNotDisturb: 'off' | 'priority_only' | 'alarms_only' | 'total_silence' | null;
  ringerMode: 'normal' | 'vibrate' | 'silent';
  isScreenOn: boolean;
  /** Null when no alarm is set. */
  nextAlarmMs: number | null;
};

/** A part of `DeviceState` whose changes the system broadcasts. */
export type BroadcastSource = 'battery' | 'powerSave' | 'doNotDisturb' | 'ringer' | 'screen' | 'nextAlarm';

export interface SensorPlatform {
  readDeviceState(): DeviceState;
  hasStepCounter(): boolean;
  /** Steps since the last reboot, or null when the counter does not answer. Needs `activityRecognition`. */
  readStepCount(): Promise<number | null>;
  /** Replaces the watched sources. `nextAlarm` starts the process, and the others report only while it runs. */
  watchSources(sources: BroadcastSource[]): void;
  /** Calls `listener` when a watched source changes. Supports one subscriber. */
  subscribe(listener: () => void): Unsubscribe;
  periodicTask: PeriodicTask;
}
