import type { DeviceState } from '../../../src/platform/sensors';
import { getNativeModule } from '../native-module-mock';

export const companionSensors = getNativeModule('CompanionSensors');

const DEFAULT_STATE: DeviceState = {
  batteryLevel: 82,
  batteryState: 'discharging',
  chargerType: 'none',
  isPowerSaveOn: false,
  doNotDisturb: 'off',
  ringerMode: 'normal',
  isScreenOn: true,
  nextAlarmMs: null,
};

export function setDeviceState(changes: Partial<DeviceState>): void {
  companionSensors.setReturnValue('readDeviceState', { ...DEFAULT_STATE, ...changes });
}

beforeEach(() => {
  setDeviceState({});
  companionSensors.setReturnValue('hasStepCounter', true);
  companionSensors.setReturnValue('readStepCount', 4210);
});
