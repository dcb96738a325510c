import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../../common/error-messages';
import { parseIconName } from '../../../entities';
import { fetchLovelaceConfig, fetchLovelaceDashboards, type LovelaceDashboard } from '../../../hub/lovelace';
import { useCanControl, useServer } from '../../../runtime/hooks';
import { Button, EmptyState, ListRow, Notice, Screen, Section, Sheet, Skeleton, Text } from '../../../ui';
import { ConnectionBanner, ServerScope, useHubQuery } from '../../controls';
import { convertLovelaceConfig } from '../store/lovelace-import';
import { MAX_TITLE_LENGTH } from '../store/records';
import { AdminGate } from './admin-gate';
import { ImportPreview } from './import-preview';
import { useCreateDashboard } from './use-create-dashboard';

function ImportSheetContent({ source, onClose }: { source: LovelaceDashboard; onClose(): void }): ReactNode {
  const { create, createFromAreas } = useCreateDashboard('replace');
  const canControl = useCanControl();
  const { data, error, refetch } = useHubQuery(['lovelaceConfig', source.urlPath], async (connection) =>
    convertLovelaceConfig(await fetchLovelaceConfig(connection, source.urlPath)),
  );

  if (error) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Notice kind="error" icon="alert-circle-outline" message={getErrorMessage(error)} action={action} />;
  }
  if (!data) return canControl ? <Skeleton rowCount={2} /> : <ConnectionBanner />;
  switch (data.type) {
    case 'empty':
      return <Text isSecondary>This dashboard has no cards to import.</Text>;
    case 'generated':
      return (
        <>
          <Text isSecondary>
            Your hub builds this dashboard automatically, so it has no saved cards to copy. The app can build a similar
            one from your areas.
          </Text>
          <Button
            isLarge
            label="Start from your areas"
            onPress={() => {
              onClose();
              void createFromAreas();
            }}
          />
        </>
      );
    case 'views':
      return (
        <ImportPreview
          views={data.views}
          requiresAdmin={source.requiresAdmin}
          onImport={(sections) => {
            onClose();
            void create(source.title.slice(0, MAX_TITLE_LENGTH), sections);
          }}
        />
      );
  }
}

function SourceList({ onSelect }: { onSelect(source: LovelaceDashboard): void }): ReactNode {
  const isAdmin = useServer()?.userIsAdmin ?? false;
  const canControl = useCanControl();
  const { data, error, refetch } = useHubQuery(['lovelaceDashboards'], (connection) =>
    fetchLovelaceDashboards(connection, isAdmin),
  );

  if (!canControl) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Your hub is needed"
        message="Its dashboards appear here as soon as the app is connected again."
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't load dashboards"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  if (!data) return <Skeleton rowCount={3} />;
  return (
    <Section title="Dashboards on your hub" footnote="You see what will be copied before anything is saved.">
      {data.map((source) => (
        <ListRow
          hasChevron
          key={source.urlPath ?? ''}
          icon={parseIconName(source.icon) ?? 'view-dashboard-outline'}
          title={source.title}
          subtitle={source.requiresAdmin ? 'Administrators only' : undefined}
          onPress={() => onSelect(source)}
        />
      ))}
    </Section>
  );
}

export function ImportScreen(): ReactNode {
  const [source, setSource] = useState<LovelaceDashboard | null>(null);
  const closeSheet = (): void => setSource(null);
  return (
    <ServerScope>
      <AdminGate>
        <Screen title="Import a dashboard">
          <ConnectionBanner />
          <SourceList onSelect={setSource} />
        </Screen>
        {source && (
          <Sheet title={source.title} onDismiss={closeSheet}>
            <ImportSheetContent source={source} onClose={closeSheet} />
          </Sheet>
        )}
      </AdminGate>
    </ServerScope>
  );
}
