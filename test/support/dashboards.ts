import type { Dashboard } from '../../src/features/dashboards/service';
import type { TestPhone } from './test-phone';

/** Stores a dashboard on the selected server, with one section named Main that has a toggle card per entity. */
export function addDashboard(phone: TestPhone, title: string, entityIds: readonly string[] = []): Dashboard {
  const { dashboards } = phone.runtime;
  const cards = entityIds.map((entityId) => ({ entityId, kind: 'toggle' as const }));
  const result = dashboards.create(phone.serverId, title, [{ title: 'Main', cards }]);
  const dashboard = result.type === 'saved' ? dashboards.find(result.dashboardId) : undefined;
  if (!dashboard) throw new Error(`Creating title=${title} gave ${result.type}.`);
  return dashboard;
}

export function getDashboards(phone: TestPhone): readonly Dashboard[] {
  return phone.runtime.dashboards.observeList(phone.serverId).get();
}

export function getDashboardTitles(phone: TestPhone): string[] {
  return getDashboards(phone).map(({ title }) => title);
}

/** The entity ids of each section of the first dashboard. */
export function getCardEntityIds(phone: TestPhone): string[][] {
  const sections = phone.runtime.dashboards.observeSections(getDashboards(phone)[0]?.id ?? '').get();
  return sections.map(({ cards }) => cards.map(({ entityId }) => entityId));
}

export function createLightIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `light.lamp_${index}`);
}
