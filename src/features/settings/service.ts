import type { TextFile } from '../../platform/settings';
import type { Core } from '../../runtime/core';
import type { Document } from '../../storage/document';
import type { DashboardService } from '../dashboards/service';
import { AppLock } from './app-lock';
import type { Backup } from './backup/backup-file';
import { exportBackup } from './backup/export-backup';
import { applyImport, type ImportPlan, planImport } from './backup/import-backup';
import type { ServerMapping } from './backup/match-servers';
import { type DeviceSettings, openDeviceSettings } from './device-settings';

export interface SettingsService {
  deviceSettings: Document<DeviceSettings>;
  appLock: AppLock;
  exportBackup(): TextFile;
  planImport(backup: Backup, mapping: ServerMapping): ImportPlan;
  applyImport(plan: ImportPlan): void;
}

export function createSettingsService(core: Core, { dashboards }: { dashboards: DashboardService }): SettingsService {
  const deviceSettings = openDeviceSettings(core.records);
  const context = { core, dashboards, deviceSettings };
  return {
    deviceSettings,
    appLock: new AppLock(core, deviceSettings),
    exportBackup: () => exportBackup(context),
    planImport: (backup, mapping) => planImport(context, backup, mapping),
    applyImport: (plan) => applyImport(context, plan),
  };
}
