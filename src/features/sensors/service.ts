import type { Core } from '../../runtime/core';
import { SensorService } from './phone-sensor-service';

export type { SensorService };
export { SensorReporter } from './sensor-reporter';
export type { SensorDefinition, SensorSetting } from './sensor-setting';
export { SyncLoop } from './sync-loop';

export function createSensorService(core: Core): SensorService {
  return new SensorService(core);
}
