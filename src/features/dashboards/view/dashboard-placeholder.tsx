import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isOnline } from '../../../connection/connection-status';
import { useCanControl, useConnection, useSelector, useServer } from '../../../runtime/hooks';
import { EmptyState, Skeleton, SPACING } from '../../../ui';
import { CARD_HEIGHT } from '../cards/card-model';
import type { Dashboard } from '../service';

const SATELLITE_ICONS = ['lightbulb', 'fire', 'lock', 'blinds-horizontal'];

export interface DashboardPlaceholderProps {
  dashboard: Dashboard | undefined;
  /** Whether the layout is known, and has no cards. */
  isEmpty: boolean;
  columnCount: number;
}

function PlaceholderContent({ dashboard, isEmpty, columnCount }: DashboardPlaceholderProps): ReactNode {
  const connection = useConnection();
  const isAdmin = useServer()?.userIsAdmin;
  const canControl = useCanControl();
  const isLive = useSelector(connection.status, isOnline);

  if (dashboard) {
    const action = { label: 'Add cards', icon: 'plus', onPress: () => router.push(`/dashboards/${dashboard.id}`) };
    return (
      <EmptyState
        icon="view-dashboard-outline"
        satelliteIcons={SATELLITE_ICONS}
        title="No cards yet"
        message={isAdmin ? 'Add the devices that you use most.' : 'An administrator can add cards to this dashboard.'}
        action={isAdmin ? action : undefined}
      />
    );
  }
  if (!canControl) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Nothing to show yet"
        message="Your devices appear once the app has reached your hub."
        action={{ label: 'Check server settings', onPress: () => router.push(`/servers/${connection.serverId}`) }}
      />
    );
  }
  if (!isEmpty || !isLive) return <Skeleton rowCount={5} columnCount={columnCount} rowHeight={CARD_HEIGHT} />;
  return (
    <EmptyState
      icon="home-outline"
      satelliteIcons={SATELLITE_ICONS}
      title="No devices yet"
      message="Devices that are set up on your hub appear here, by area."
      action={isAdmin ? { label: 'Set up a device', icon: 'plus', onPress: () => router.push('/devices') } : undefined}
    />
  );
}

/** Takes the place of the cards while they load, or when there are none. */
export function DashboardPlaceholder(props: DashboardPlaceholderProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PlaceholderContent {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.margin } });
