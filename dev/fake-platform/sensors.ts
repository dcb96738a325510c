import { Emitter } from '../../src/common/emitter';
import { createObservableValue } from '../../src/common/observable-value';
import type { Unsubscribe } from '../../src/platform/core';
import type { BroadcastSource, DeviceState, PeriodicTask, SensorPlatform } from '../../src/platform/sensors';
import type { FakeCorePlatform } from './core';

export const DEFAULT_DEVICE_STATE: DeviceState = {
  batteryLevel: 82,
  batteryState: 'discharging',
  chargerType: 'none',
  isPowerSaveOn: false,
  doNotDisturb: 'off',
  ringerMode: 'normal',
  isScreenOn: true,
  nextAlarmMs: null,
};

const FIELD_SOURCES: Record<keyof DeviceState, BroadcastSource> = {
  batteryLevel: 'battery',
  batteryState: 'battery',
  chargerType: 'battery',
  isPowerSaveOn: 'powerSave',
  doNotDisturb: 'doNotDisturb',
  ringerMode: 'ringer',
  isScreenOn: 'screen',
  nextAlarmMs: 'nextAlarm',
};

export class FakePeriodicTask implements PeriodicTask {
  isEnabled = false;
  private handler: (() => Promise<void>) | null = null;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  setHandler(handler: () => Promise<void>): Unsubscribe {
    this.handler = handler;
    return () => (this.handler = null);
  }

  /** Runs the task as the system does every 15 minutes. */
  async run(): Promise<void> {
    if (this.isEnabled) await this.handler?.();
  }
}

export class FakeSensorPlatform implements SensorPlatform {
  readonly deviceState = createObservableValue(DEFAULT_DEVICE_STATE);
  /** Null is a device without a step counter. */
  readonly stepCount = createObservableValue<number | null>(4210);
  readonly periodicTask = new FakePeriodicTask();
  watchedSources: BroadcastSource[] = [];
  private readonly changes = new Emitter();
  readonly subscribe = this.changes.subscribe;

  constructor(private readonly core: FakeCorePlatform) {}

  /** Changes the device, and notifies the app only if it watches one of the changed fields. */
  update(changes: Partial<DeviceState>): void {
    this.deviceState.set({ ...this.deviceState.get(), ...changes });
    const isWatched = Object.entries(FIELD_SOURCES).some(
      ([field, source]) => field in changes && this.watchedSources.includes(source),
    );
    if (isWatched) this.changes.emit();
  }

  readDeviceState(): DeviceState {
    return this.deviceState.get();
  }

  hasStepCounter(): boolean {
    return this.stepCount.get() !== null;
  }

  async readStepCount(): Promise<number | null> {
    return (await this.core.permissions.isGranted('activityRecognition')) ? this.stepCount.get() : null;
  }

  watchSources(sources: BroadcastSource[]): void {
    this.watchedSources = sources;
  }
}

export function createFakeSensorPlatform(core: FakeCorePlatform): FakeSensorPlatform {
  return new FakeSensorPlatform(core);
}
