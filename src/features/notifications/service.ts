import type { Core } from '../../runtime/core';
import type { SensorService } from '../sensors/service';
import type { LocationService } from '../location/service';

export type NotificationService = object;

export const createNotificationService: (
  core: Core,
  services: { sensors: SensorService; location: LocationService },
) => NotificationService = () => ({});
