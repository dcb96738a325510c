import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRuntime } from '../../../runtime/context';
import { useConnection, useServer } from '../../../runtime/hooks';
import {
  Icon,
  IconButton,
  type MenuItem,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  useLayout,
  useOverlays,
} from '../../../ui';
import { useCreateDashboard } from '../editor/use-create-dashboard';
import type { Dashboard } from '../service';
import { StatusPill } from './status-pill';

const GENERATED_TITLE = 'Home';
/** Above this font scale, the status pill would leave no room for the title. */
const MAX_INLINE_PILL_FONT_SCALE = 1.3;
/** A longer title does not fit a phone in the large type, so it gets two smaller lines. */
const MAX_LARGE_TITLE_LENGTH = 7;

export interface DashboardBarProps {
  /** Undefined for the generated dashboard. */
  dashboard: Dashboard | undefined;
  /** The first items of the overflow menu. */
  menuItems: MenuItem[];
}

const MANAGE_ITEM: MenuItem = {
  title: 'Manage dashboards',
  icon: 'view-dashboard-edit',
  onPress: () => router.push('/dashboards'),
};

function useSwitcherItems(selectedId: string | undefined, isAdmin: boolean): () => MenuItem[] {
  const { dashboards, preferences, serverRecords, servers } = useRuntime();
  const { serverId } = useConnection();
  const { runReportingErrors } = useOverlays();
  const selectDashboard = (selectedDashboardId: string | null): void =>
    void runReportingErrors(() => preferences.update({ selectedDashboardId }));

  return () => [
    {
      title: GENERATED_TITLE,
      subtitle: 'All devices, by area',
      icon: 'home-outline',
      isSelected: selectedId === undefined,
      onPress: () => selectDashboard(null),
    },
    ...dashboards
      .observeList(serverId)
      .get()
      .map(({ id, title, isShared }) => ({
        title,
        subtitle: isShared ? 'Shared with the household' : undefined,
        icon: isShared ? 'account-multiple-outline' : 'view-dashboard-outline',
        isSelected: id === selectedId,
        onPress: () => selectDashboard(id),
      })),
    ...(isAdmin ? [MANAGE_ITEM] : []),
    ...serverRecords
      .get()
      .filter(({ id }) => id !== serverId)
      .sort((first, second) => first.position - second.position)
      .map(({ id, name }) => ({
        title: name,
        subtitle: 'Switch to this server',
        icon: 'swap-horizontal',
        onPress: () => void runReportingErrors(() => servers.selectServer(id)),
      })),
  ];
}

function useAdminItems(dashboard: Dashboard | undefined): MenuItem[] {
  const { createFromAreas } = useCreateDashboard();
  if (!useServer()?.userIsAdmin) return [];
  return [
    {
      title: 'Edit dashboard',
      subtitle: dashboard ? undefined : 'Makes a copy that you can arrange',
      icon: 'pencil',
      onPress: () => (dashboard ? router.push(`/dashboards/${dashboard.id}`) : void createFromAreas()),
    },
    MANAGE_ITEM,
  ];
}

export function DashboardBar({ dashboard, menuItems }: DashboardBarProps): ReactNode {
  const server = useServer();
  const { showMenu } = useOverlays();
  const createSwitcherItems = useSwitcherItems(dashboard?.id, server?.userIsAdmin ?? false);
  const adminItems = useAdminItems(dashboard);
  const { hasRail } = useLayout();
  const isPillInline = useWindowDimensions().fontScale <= MAX_INLINE_PILL_FONT_SCALE;
  const title = dashboard?.title ?? GENERATED_TITLE;
  const isTitleLarge = hasRail || title.length <= MAX_LARGE_TITLE_LENGTH;

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.titleSlot}>
          <Touchable
            aria-label={`${title}, switch dashboard`}
            onPress={() => showMenu(server?.name ?? 'Dashboards', createSwitcherItems())}
            style={styles.titleButton}
          >
            <Text
              variant={isTitleLarge ? 'title' : 'appBar'}
              role="heading"
              numberOfLines={isTitleLarge ? 1 : 2}
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {title}
            </Text>
            <Icon name="chevron-down" />
          </Touchable>
        </View>
        {isPillInline && <StatusPill />}
        <IconButton icon="magnify" label="Search" onPress={() => router.push('/search')} />
        <IconButton
          icon="dots-vertical"
          label="More options"
          onPress={() => showMenu(title, [...menuItems, ...adminItems])}
        />
      </View>
      {!isPillInline && (
        <View style={styles.pillRow}>
          <StatusPill />
        </View>
      )}
    </>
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
  pillRow: { flexDirection: 'row', paddingHorizontal: SPACING.margin },
});
