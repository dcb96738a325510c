import { DateTime } from 'luxon';
import type { Server } from '../../../connection/server';
import type { TextFile } from '../../../platform/settings';
import type { BackupContext } from './backup-context';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, type BackupServer } from './backup-file';

function sortByPosition<T extends { position: number }>(records: readonly T[]): T[] {
  return [...records].sort((first, second) => first.position - second.position);
}

export function listServerUrls({ internalUrl, externalUrl }: Server): string[] {
  return [internalUrl, externalUrl].filter((url) => url !== null);
}

function exportServer({ core, dashboards }: BackupContext, server: Server): BackupServer {
  const ownDashboards = dashboards.exportRecords().dashboards.filter(({ serverId }) => serverId === server.id);
  const ownBindings = core.bindings.get().filter(({ serverId }) => serverId === server.id);
  return {
    id: server.id,
    name: server.name,
    urls: listServerUrls(server),
    dashboards: sortByPosition(ownDashboards).map(({ id, title }) => ({
      id,
      title,
      sections: dashboards
        .observeSections(id)
        .get()
        .map((section) => ({
          title: section.title,
          cards: section.cards.map(({ entityId, kind }) => ({ entityId, kind })),
        })),
    })),
    bindings: sortByPosition(ownBindings).map(({ id, kind, entityId, call, label, slot }) => ({
      id,
      kind,
      entityId,
      call,
      label,
      slot,
    })),
  };
}

/** App lock is left out, so that no file can turn it off. */
export function exportBackup(context: BackupContext): TextFile {
  const { preferences, serverRecords, platform } = context.core;
  const { theme, selectedDashboardId } = preferences.get();
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    preferences: { theme, selectedDashboardId, isScreenKeptOn: context.deviceSettings.get().isScreenKeptOn },
    servers: sortByPosition(serverRecords.get()).map((server) => exportServer(context, server)),
  };
  const date = DateTime.fromMillis(platform.scheduler.getTimeMs()).toISODate();
  return {
    name: `home-companion-${date}.json`,
    mimeType: 'application/json',
    text: `${JSON.stringify(backup, null, 2)}\n`,
  };
}
