import { type ReactNode, useState } from 'react';
import { type Binding, MAX_QS_TILE_COUNT } from '../../../actions/binding';
import { useRuntime } from '../../../runtime/context';
import { useObservable } from '../../../runtime/hooks';
import { Button, ListRow, Notice, Screen, Section, useOverlays } from '../../../ui';
import type { Backup, BackupServer } from './backup-file';
import type { ImportPlan, SkipReason } from './import-backup';
import { matchServers } from './match-servers';

const MAX_LISTED_NAME_COUNT = 5;

const SKIP_MESSAGES: Record<SkipReason, string> = {
  otherServer: 'Already saved for another hub in this app.',
  adminRequired: 'Only an administrator of the hub can add dashboards.',
  sharedDashboard: 'The version shared with your household is kept.',
  qsTileLimit: `The limit is ${MAX_QS_TILE_COUNT} quick-settings tiles.`,
};

function listContents({ dashboards, bindings }: ImportPlan): { icon: string; title: string; names: string[] }[] {
  const listLabels = (...kinds: Binding['kind'][]): string[] =>
    bindings.filter(({ kind }) => kinds.includes(kind)).map(({ label }) => label);
  return [
    { icon: 'view-dashboard-outline', title: 'Dashboards', names: dashboards.map(({ dashboard }) => dashboard.title) },
    { icon: 'star-outline', title: 'Favourites', names: listLabels('favourite') },
    { icon: 'widgets-outline', title: 'Widgets', names: listLabels('actionWidget', 'sensorWidget') },
    { icon: 'toggle-switch-outline', title: 'Quick-settings tiles', names: listLabels('qsTile') },
    { icon: 'nfc-variant', title: 'NFC tags', names: listLabels('nfcTag') },
  ].filter(({ names }) => names.length > 0);
}

function joinNames(names: string[]): string {
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

/** Shows what `backup` would change, and lets the user choose the saved hub for each hub in it. */
export function ImportPreview({ backup, onClose }: { backup: Backup; onClose(isImported: boolean): void }): ReactNode {
  const { settings, serverRecords } = useRuntime();
  const { showMenu, runReportingErrors } = useOverlays();
  const servers = useObservable(serverRecords);
  const [mapping, setMapping] = useState(() => matchServers(backup.servers, servers));
  const plan = settings.planImport(backup, mapping);

  function chooseServer(source: BackupServer): void {
    const otherEntries = [...mapping].filter(([sourceId]) => sourceId !== source.id);
    showMenu(`Import “${source.name}” into`, [
      ...servers.map(({ id, name, internalUrl, externalUrl }) => ({
        title: name,
        subtitle: internalUrl ?? externalUrl ?? undefined,
        isSelected: mapping.get(source.id) === id,
        onPress: () => setMapping(new Map([...otherEntries, [source.id, id]])),
      })),
      { title: "Don't import", isSelected: !mapping.has(source.id), onPress: () => setMapping(new Map(otherEntries)) },
    ]);
  }

  async function importBackup(): Promise<void> {
    if (await runReportingErrors(() => settings.applyImport(plan))) onClose(true);
  }

  const footer = <Button isLarge label="Import" onPress={() => void importBackup()} />;
  return (
    <Screen title="Import a backup" onBack={() => onClose(false)} footer={footer}>
      {backup.servers.length > 0 && (
        <Section title="Hubs in this backup">
          {backup.servers.map((source) => {
            const server = servers.find(({ id }) => id === mapping.get(source.id));
            return (
              <ListRow
                key={source.id}
                icon={server ? 'home-import-outline' : 'home-alert-outline'}
                tone={server ? 'primary' : 'transition'}
                title={source.name}
                subtitle={server ? `Goes into ${server.name}` : 'Not imported. Choose a hub, or add it first.'}
                hasChevron
                onPress={() => chooseServer(source)}
              />
            );
          })}
        </Section>
      )}
      <Section
        title="Will be imported"
        footnote="An item that you already have goes back to its version in the backup. Nothing else changes."
      >
        {listContents(plan).map(({ icon, title, names }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={joinNames(names)} />
        ))}
        <ListRow icon="palette-outline" title="Preferences" subtitle="Theme and Keep screen on" />
      </Section>
      {Object.entries(SKIP_MESSAGES).map(([reason, message]) => {
        const names = plan.skippedItems.filter((item) => item.reason === reason).map(({ name }) => name);
        return (
          names.length > 0 && (
            <Notice
              key={reason}
              kind="warning"
              icon="alert-outline"
              title={`Skips ${joinNames(names)}`}
              message={message}
            />
          )
        );
      })}
    </Screen>
  );
}
