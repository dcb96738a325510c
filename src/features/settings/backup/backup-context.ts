import type { Core } from '../../../runtime/core';
import type { Document } from '../../../storage/document';
import type { DashboardService } from '../../dashboards/service';
import type { DeviceSettings } from '../device-settings';

/** What an export reads and an import writes. */
export interface BackupContext {
  core: Core;
  dashboards: DashboardService;
  deviceSettings: Document<DeviceSettings>;
}
