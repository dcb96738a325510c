import { type ReactNode, useState } from 'react';
import type { TextFile } from '../../../platform/settings';
import { useRuntime } from '../../../runtime/context';
import { EmptyState, ListRow, Notice, type NoticeProps, Screen, Section, useOverlays } from '../../../ui';
import { type Backup, MAX_BACKUP_BYTE_COUNT, readBackup } from './backup-file';
import { ImportPreview } from './import-preview';

const IMPORTED_NOTICE: NoticeProps = {
  kind: 'success',
  icon: 'check-circle-outline',
  title: 'Backup imported',
  message: 'Tags work at once. On a new device, place your widgets and tiles again from Widgets & tiles.',
};

function createErrorNotice(title: string, message: string): NoticeProps {
  return { kind: 'error', icon: 'file-alert-outline', title, message };
}

export function BackupScreen(): ReactNode {
  const { platform, settings } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const [backup, setBackup] = useState<Backup>();
  const [notice, setNotice] = useState<NoticeProps>();

  async function exportBackup(deliver: (file: TextFile) => Promise<void>): Promise<void> {
    const file = settings.exportBackup();
    const isTooLarge = new TextEncoder().encode(file.text).length > MAX_BACKUP_BYTE_COUNT;
    const message = 'It would be larger than the 5 MB that can be imported. Delete some dashboards first.';
    setNotice(isTooLarge ? createErrorNotice('No backup was made', message) : undefined);
    if (!isTooLarge) await runReportingErrors(() => deliver(file));
  }

  async function saveFile(file: TextFile): Promise<void> {
    if (!(await platform.settings.saveFile(file))) return;
    setNotice({ kind: 'success', icon: 'check-circle-outline', title: 'Backup saved', message: file.name });
  }

  async function pickBackup(): Promise<void> {
    const file = await platform.settings.pickFile();
    if (!file) return;
    const result = await readBackup(file);
    setNotice(result.isValid ? undefined : createErrorNotice('Nothing was imported', result.message));
    if (result.isValid) setBackup(result.backup);
  }

  function closePreview(isImported: boolean): void {
    setBackup(undefined);
    if (isImported) setNotice(IMPORTED_NOTICE);
  }

  if (backup) return <ImportPreview backup={backup} onClose={closePreview} />;
  return (
    <Screen title="Export & import">
      <EmptyState
        icon="archive-outline"
        satelliteIcons={['star', 'widgets', 'nfc-variant', 'view-dashboard']}
        size={150}
        title="Your setup in one file"
        message="Dashboards, favourites, widgets, tiles, tags and preferences. It names your hubs and their addresses, but holds no sign-in or code."
      />
      {notice && <Notice {...notice} />}
      <Section>
        <ListRow
          icon="content-save-outline"
          tone="primary"
          title="Save a backup"
          subtitle="To a folder that you choose"
          onPress={() => void exportBackup(saveFile)}
        />
        <ListRow
          icon="share-variant-outline"
          tone="primary"
          title="Share a backup"
          subtitle="With another app or device"
          onPress={() => void exportBackup((file) => platform.settings.shareFile(file))}
        />
        <ListRow
          icon="file-import-outline"
          tone="primary"
          title="Import a backup"
          subtitle="You see what changes first"
          onPress={() => void runReportingErrors(pickBackup)}
        />
      </Section>
    </Screen>
  );
}
