import type { CorePlatform } from './core';
import type { AssistPlatform } from './assist';
import type { CarPlatform } from './car';
import type { LocationPlatform } from './location';
import type { NfcPlatform } from './nfc';
import type { NotificationPlatform } from './notifications';
import type { SensorPlatform } from './sensors';
import type { SettingsPlatform } from './settings';
import type { WatchPlatform } from './watch';
import type { WidgetPlatform } from './widgets';

/** The interfaces to the device. `index.ts` passes the Android adapters, and `dev/` passes fakes. */
export interface Platform extends CorePlatform {
  notifications: NotificationPlatform;
  sensors: SensorPlatform;
  location: LocationPlatform;
  widgets: WidgetPlatform;
  nfc: NfcPlatform;
  assist: AssistPlatform;
  settings: SettingsPlatform;
  car: CarPlatform;
  watch: WatchPlatform;
}
