import { DEFAULT_DEVICE_STATE } from '../../../dev/fake-platform/sensors';
import type { DeviceState } from '../../../src/platform/sensors';
import { getNativeModule } from '../native-module-mock';

export const companionSensors = getNativeModule('CompanionSensors');

export function setDeviceState(changes: Partial<DeviceState>): void {
  companionSensors.setReturnValue('readDeviceState', { ...DEFAULT_DEVICE_STATE, ...changes });
}

beforeEach(() => {
  setDeviceState({});
  companionSensors.setReturnValue('hasStepCounter', true);
  companionSensors.setReturnValue('readStepCount', 4210);
});
