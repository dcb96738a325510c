import { type Binding, MAX_QS_TILE_COUNT } from '../../../actions/binding';
import type { Server } from '../../../connection/server';
import { getNextPosition } from '../../bindings/service';
import type { BackupContext } from './backup-context';
import type { Backup, BackupBinding, BackupDashboard } from './backup-file';
import type { ServerMapping } from './match-servers';

export type SkipReason = 'otherServer' | 'adminRequired' | 'sharedDashboard' | 'qsTileLimit';

/** An import adds records and replaces those with the same id. It deletes nothing. */
export interface ImportPlan {
  preferences: Backup['preferences'];
  dashboards: { serverId: string; dashboard: BackupDashboard }[];
  bindings: Binding[];
  skippedItems: { name: string; reason: SkipReason }[];
}

function getDashboardSkipReason(
  { dashboards }: BackupContext,
  { id }: BackupDashboard,
  server: Server,
): SkipReason | null {
  const existing = dashboards.find(id);
  if (existing && existing.serverId !== server.id) return 'otherServer';
  if (existing?.isShared) return 'sharedDashboard';
  return server.userIsAdmin ? null : 'adminRequired';
}

function planBinding(
  plan: ImportPlan,
  savedBindings: readonly Binding[],
  source: BackupBinding,
  serverId: string,
): void {
  const existing = savedBindings.find(({ id }) => id === source.id);
  if (existing?.serverId === serverId && existing.kind === source.kind) {
    plan.bindings.push({ ...source, serverId, position: existing.position, slot: existing.slot });
    return;
  }
  const peers = [...savedBindings, ...plan.bindings].filter(({ kind }) => kind === source.kind);
  const isFavouriteAlready =
    source.kind === 'favourite' &&
    peers.some((peer) => peer.serverId === serverId && peer.entityId === source.entityId);
  if (existing) {
    plan.skippedItems.push({ name: source.label, reason: 'otherServer' });
  } else if (source.kind === 'qsTile' && new Set(peers.map(({ id }) => id)).size >= MAX_QS_TILE_COUNT) {
    plan.skippedItems.push({ name: source.label, reason: 'qsTileLimit' });
  } else if (!isFavouriteAlready) {
    // The widget service moves a tile whose slot is in use to a free one.
    plan.bindings.push({ ...source, serverId, position: getNextPosition(peers, source.kind) });
  }
}

export function planImport(context: BackupContext, backup: Backup, mapping: ServerMapping): ImportPlan {
  const { serverRecords, bindings } = context.core;
  const savedBindings = bindings.get();
  const plan: ImportPlan = { preferences: backup.preferences, dashboards: [], bindings: [], skippedItems: [] };
  for (const source of backup.servers) {
    const server = serverRecords.get().find(({ id }) => id === mapping.get(source.id));
    if (!server) continue;
    for (const dashboard of source.dashboards) {
      const reason = getDashboardSkipReason(context, dashboard, server);
      if (reason) plan.skippedItems.push({ name: dashboard.title, reason });
      else plan.dashboards.push({ serverId: server.id, dashboard });
    }
    for (const binding of source.bindings) planBinding(plan, savedBindings, binding, server.id);
  }
  return plan;
}

function importDashboard({ core, dashboards }: BackupContext, serverId: string, source: BackupDashboard): void {
  const { id: dashboardId, title } = source;
  const createId = (): string => core.platform.crypto.createUuid();
  const sections = source.sections.map((section) => ({ ...section, id: createId() }));
  const cards = sections.flatMap((section) =>
    section.cards.map((card, position) => ({
      ...card,
      id: createId(),
      dashboardId,
      serverId,
      section: section.id,
      position,
    })),
  );
  const lastPosition = dashboards.observeList(serverId).get().at(-1)?.position ?? -1;
  const position = dashboards.find(dashboardId)?.position ?? lastPosition + 1;
  dashboards.importRecords({ id: dashboardId, serverId, title, position, sections, isShared: false }, cards);
}

/** Applies all of `plan`, or throws `storageWriteFailed` and changes nothing. */
export function applyImport(context: BackupContext, plan: ImportPlan): void {
  const { records, bindings, preferences, connections } = context.core;
  const { theme, isScreenKeptOn, selectedDashboardId } = plan.preferences;
  records.runTransaction(() => {
    for (const { serverId, dashboard } of plan.dashboards) importDashboard(context, serverId, dashboard);
    for (const binding of plan.bindings) bindings.put(binding);
    context.deviceSettings.update({ isScreenKeptOn });
    const selectedDashboard = selectedDashboardId === null ? undefined : context.dashboards.find(selectedDashboardId);
    const canSelect = selectedDashboard && selectedDashboard.serverId === connections.selected.get()?.serverId;
    preferences.update(canSelect ? { theme, selectedDashboardId } : { theme });
  });
}
