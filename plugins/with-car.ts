import type { ConfigPlugin } from 'expo/config-plugins';

import { isBuildSettingOn, withOptionalModule } from './optional-module';

/** `COMPANION_CAR=0` leaves Android Auto out. The module holds all of its code and manifest entries. */
const withCar: ConfigPlugin = (config) =>
  withOptionalModule(config, { moduleName: 'companion-car', isIncluded: isBuildSettingOn('COMPANION_CAR') });

export default withCar;
