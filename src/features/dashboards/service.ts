import type { Core } from '../../runtime/core';

export type DashboardService = object;

export const createDashboardService: (core: Core) => DashboardService = () => ({});
