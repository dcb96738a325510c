import { type AssistService, createAssistService } from '../features/assist/service';
import { type CarService, createCarService } from '../features/car/service';
import { createDashboardService, type DashboardService } from '../features/dashboards/service';
import { createFavouriteService, type FavouriteService } from '../features/favourites/service';
import { createLocationService, type LocationService } from '../features/location/service';
import { createNfcService, type NfcService } from '../features/nfc/service';
import { createNotificationService, type NotificationService } from '../features/notifications/service';
import { createSensorService, type SensorService } from '../features/sensors/service';
import { createServerService, type ServerService } from '../features/servers/service';
import { createSettingsService, type SettingsService } from '../features/settings/service';
import { createWatchService, type WatchService } from '../features/watch/service';
import { createWidgetService, type WidgetService } from '../features/widgets/service';
import type { Platform } from '../platform/platform';
import { type Core, createCore } from './core';

export interface Runtime extends Core {
  servers: ServerService;
  dashboards: DashboardService;
  favourites: FavouriteService;
  sensors: SensorService;
  location: LocationService;
  notifications: NotificationService;
  widgets: WidgetService;
  nfc: NfcService;
  assist: AssistService;
  car: CarService;
  watch: WatchService;
  settings: SettingsService;
  /** Ends every subscription, timer and socket without saving anything, as the death of the process does. */
  stop(): void;
}

/** Constructs and starts every service. One runtime serves the UI and all headless work of a process. */
export function createRuntime(platform: Platform): Runtime {
  const core = createCore(platform);
  const dashboards = createDashboardService(core);
  const favourites = createFavouriteService(core);
  const sensors = createSensorService(core);
  const location = createLocationService(core);
  return {
    ...core,
    dashboards,
    favourites,
    sensors,
    location,
    servers: createServerService(core),
    notifications: createNotificationService(core, { sensors, location }),
    widgets: createWidgetService(core, { favourites }),
    nfc: createNfcService(core),
    assist: createAssistService(core),
    car: createCarService(core, { favourites }),
    watch: createWatchService(core, { favourites }),
    settings: createSettingsService(core, { dashboards }),
    stop: core.cleanups.run,
  };
}
