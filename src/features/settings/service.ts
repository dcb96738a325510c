import type { Core } from '../../runtime/core';
import type { DashboardService } from '../dashboards/service';

export type SettingsService = object;

export const createSettingsService: (
  core: Core,
  services: { dashboards: DashboardService },
) => SettingsService = () => ({});
