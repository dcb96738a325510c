import { CompanionSensors } from '../../../modules/companion-sensors';
import type { SensorPlatform } from '../../platform/sensors';
import { subscribeToCommands } from '../core/native-bridge';
import { createPeriodicTask } from './periodic-task';

export function createAndroidSensorPlatform(): SensorPlatform {
  return {
    readDeviceState: () => CompanionSensors.readDeviceState(),
    hasStepCounter: () => CompanionSensors.hasStepCounter(),
    readStepCount: () => CompanionSensors.readStepCount(),
    watchSources: (sources) => CompanionSensors.watchSources(sources),
    subscribe: (listener) => subscribeToCommands('sensors', () => listener()),
    periodicTask: createPeriodicTask('sensors-periodic'),
  };
}
