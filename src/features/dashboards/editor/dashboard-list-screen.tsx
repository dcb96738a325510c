import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRuntime } from '../../../runtime/context';
import { useConnection, useObservable, useSelector } from '../../../runtime/hooks';
import { EmptyState, IconButton, ListRow, moveItem, ReorderableRow, Screen, Section, useOverlays } from '../../../ui';
import { ConnectionBanner, ServerScope } from '../../controls';
import { countCards, type Dashboard } from '../store/records';
import { AdminGate } from './admin-gate';
import { ShareNotice } from './share-notice';
import { describeDashboard } from './texts';
import { useCreateDashboard } from './use-create-dashboard';
import { useDashboardMenu } from './use-dashboard-menu';

function DashboardRow({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { dashboards } = useRuntime();
  const showDashboardMenu = useDashboardMenu();
  const cardCount = useSelector(dashboards.observeSections(dashboard.id), countCards);
  return (
    <ListRow
      icon={dashboard.isShared ? 'account-multiple-outline' : 'view-dashboard-outline'}
      tone={dashboard.isShared ? 'primary' : 'neutral'}
      title={dashboard.title}
      subtitle={describeDashboard(dashboard, cardCount)}
      onPress={() => router.push(`/dashboards/${dashboard.id}`)}
      trailing={
        <IconButton
          icon="dots-vertical"
          label={`Options for ${dashboard.title}`}
          onPress={() => showDashboardMenu(dashboard)}
        />
      }
    />
  );
}

function DashboardList(): ReactNode {
  const { dashboards } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const { createEmpty, createFromAreas } = useCreateDashboard();
  const list = useObservable(dashboards.observeList(useConnection().serverId));

  function moveDashboard(fromIndex: number, toIndex: number): void {
    void runReportingErrors(() => dashboards.reorder(moveItem(list, fromIndex, toIndex).map(({ id }) => id)));
  }

  return (
    <Screen title="Dashboards">
      <ConnectionBanner />
      <ShareNotice hasConnectionBanner />
      {list.length === 0 ? (
        <EmptyState
          icon="view-dashboard-outline"
          satelliteIcons={['lightbulb', 'thermostat', 'lock', 'window-shutter']}
          size={170}
          title="No dashboards yet"
          message="Home shows every device by area. Make a dashboard of your own with just the ones you need."
        />
      ) : (
        <Section title="Your dashboards" footnote="The menu on Home lists them in this order.">
          {list.map((dashboard, index) => (
            <ReorderableRow
              key={dashboard.id}
              name={dashboard.title}
              index={index}
              itemCount={list.length}
              onMove={moveDashboard}
            >
              <DashboardRow dashboard={dashboard} />
            </ReorderableRow>
          ))}
        </Section>
      )}
      <Section title="New dashboard">
        <ListRow
          icon="plus"
          tone="primary"
          title="Start empty"
          subtitle="Pick each card yourself"
          onPress={() => void createEmpty()}
        />
        <ListRow
          icon="floor-plan"
          tone="primary"
          title="Start from your areas"
          subtitle="A copy of the automatic layout"
          onPress={() => void createFromAreas()}
        />
        <ListRow
          hasChevron
          icon="import"
          tone="primary"
          title="Import from your hub"
          subtitle="A dashboard from its web page"
          onPress={() => router.push('/dashboards/import')}
        />
      </Section>
    </Screen>
  );
}

export function DashboardListScreen(): ReactNode {
  return (
    <ServerScope>
      <AdminGate>
        <DashboardList />
      </AdminGate>
    </ServerScope>
  );
}
