import { createFakeCorePlatform, type FakeCoreOptions, type FakeCorePlatform } from './core';
import { createFakeAssistPlatform, type FakeAssistPlatform } from './assist';
import { createFakeCarPlatform, type FakeCarPlatform } from './car';
import { createFakeLocationPlatform, type FakeLocationPlatform } from './location';
import { createFakeNfcPlatform, type FakeNfcPlatform } from './nfc';
import { createFakeNotificationPlatform, type FakeNotificationPlatform } from './notifications';
import { createFakeSensorPlatform, type FakeSensorPlatform } from './sensors';
import { createFakeSettingsPlatform, type FakeSettingsPlatform } from './settings';
import { createFakeWatchPlatform, type FakeWatchPlatform } from './watch';
import { createFakeWidgetPlatform, type FakeWidgetPlatform } from './widgets';

/** A `Platform` with controls. It is the phone: it outlives a runtime, as a phone outlives a process. */
export interface FakePlatform extends FakeCorePlatform {
  notifications: FakeNotificationPlatform;
  sensors: FakeSensorPlatform;
  location: FakeLocationPlatform;
  widgets: FakeWidgetPlatform;
  nfc: FakeNfcPlatform;
  assist: FakeAssistPlatform;
  settings: FakeSettingsPlatform;
  car: FakeCarPlatform;
  watch: FakeWatchPlatform;
}

export function createFakePlatform(options: FakeCoreOptions): FakePlatform {
  const core = createFakeCorePlatform(options);
  return {
    ...core,
    notifications: createFakeNotificationPlatform(core),
    sensors: createFakeSensorPlatform(core),
    location: createFakeLocationPlatform(core),
    widgets: createFakeWidgetPlatform(core),
    nfc: createFakeNfcPlatform(core),
    assist: createFakeAssistPlatform(core),
    settings: createFakeSettingsPlatform(core),
    car: createFakeCarPlatform(core),
    watch: createFakeWatchPlatform(core),
  };
}
