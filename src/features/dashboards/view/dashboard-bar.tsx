import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Preferences } from '../../../storage/preferences';
import { useRuntime } from '../../../runtime/context';
import { useConnection, useServer } from '../../../runtime/hooks';
import { Icon, IconButton, type MenuItem, MIN_TARGET_SIZE, RADIUS, Text, Touchable, useOverlays } from '../../../ui';
import type { Dashboard } from '../service';
import { StatusPill } from './status-pill';

const GENERATED_TITLE = 'Home';

export interface DashboardBarProps {
  /** Undefined for the generated dashboard. */
  dashboard: Dashboard | undefined;
  /** The first items of the overflow menu. */
  menuItems: MenuItem[];
}

function useSwitcherItems(selectedId: string | undefined): () => MenuItem[] {
  const { dashboards, preferences, serverRecords } = useRuntime();
  const { serverId } = useConnection();
  const { runReportingErrors } = useOverlays();
  const select = (changes: Partial<Preferences>): void => void runReportingErrors(() => preferences.update(changes));

  return () => [
    {
      title: GENERATED_TITLE,
      subtitle: 'All devices, by area',
      icon: 'home-outline',
      isSelected: selectedId === undefined,
      onPress: () => select({ selectedDashboardId: null }),
    },
    ...dashboards
      .observeList(serverId)
      .get()
      .map(({ id, title, isShared }) => ({
        title,
        subtitle: isShared ? 'Shared with the household' : undefined,
        icon: isShared ? 'account-group-outline' : 'view-dashboard-outline',
        isSelected: id === selectedId,
        onPress: () => select({ selectedDashboardId: id }),
      })),
    ...serverRecords
      .get()
      .filter(({ id }) => id !== serverId)
      .sort((first, second) => first.position - second.position)
      .map(({ id, name }) => ({
        title: name,
        subtitle: 'Switch to this server',
        icon: 'swap-horizontal',
        onPress: () => select({ selectedServerId: id, selectedDashboardId: null }),
      })),
  ];
}

function createAdminItems(dashboard: Dashboard | undefined): MenuItem[] {
  const manageItem = {
    title: 'Manage dashboards',
    icon: 'view-dashboard-edit',
    onPress: () => router.push('/dashboards'),
  };
  if (!dashboard) return [manageItem];
  const editItem = {
    title: 'Edit dashboard',
    icon: 'pencil',
    onPress: () => router.push(`/dashboards/${dashboard.id}`),
  };
  return [editItem, manageItem];
}

export function DashboardBar({ dashboard, menuItems }: DashboardBarProps): ReactNode {
  const server = useServer();
  const { showMenu } = useOverlays();
  const createSwitcherItems = useSwitcherItems(dashboard?.id);
  const title = dashboard?.title ?? GENERATED_TITLE;

  return (
    <View style={styles.bar}>
      <View style={styles.titleSlot}>
        <Touchable
          aria-label={`${title}, switch dashboard`}
          onPress={() => showMenu(server?.name ?? 'Dashboards', createSwitcherItems())}
          style={styles.titleButton}
        >
          <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-down" />
        </Touchable>
      </View>
      <StatusPill />
      <IconButton icon="magnify" label="Search" onPress={() => router.push('/search')} />
      <IconButton
        icon="dots-vertical"
        label="More options"
        onPress={() => showMenu(title, [...menuItems, ...(server?.userIsAdmin ? createAdminItems(dashboard) : [])])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingStart: 20, paddingEnd: 4, paddingTop: 8, flexDirection: 'row', alignItems: 'center' },
  titleSlot: { flex: 1, flexDirection: 'row', marginEnd: 4 },
  titleButton: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: RADIUS.field,
  },
  title: { flexShrink: 1 },
});
