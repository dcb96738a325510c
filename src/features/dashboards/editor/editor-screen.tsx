import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../runtime/context';
import { useObservable } from '../../../runtime/hooks';
import { Button, ButtonRow, EmptyState, IconButton, navigateBack, Screen, SPACING, useOverlays } from '../../../ui';
import { ServerScope } from '../../controls';
import { countCards, type Dashboard } from '../store/records';
import { AdminGate } from './admin-gate';
import { CardSheet } from './card-sheet';
import { CardItem, DraggedCard, DropIndicator, SectionFooter, SectionHeader } from './editor-list-items';
import { createEditorRows, type EditorRow } from './editor-rows';
import { ShareNotice } from './share-notice';
import { describeDashboard } from './texts';
import { useCardActions } from './use-card-actions';
import { useCardDrag } from './use-card-drag';
import { useDashboardMenu } from './use-dashboard-menu';
import { useLayoutEditor } from './use-layout-editor';
import { useSectionActions } from './use-section-actions';

function Editor({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { dashboards, preferences } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const sections = useObservable(dashboards.observeSections(dashboard.id));
  const rows = useMemo(() => createEditorRows(sections), [sections]);
  const { editLayout, canUndo, undoEdit } = useLayoutEditor(dashboard.id);
  const sectionActions = useSectionActions(sections, editLayout);
  const cardActions = useCardActions(sections, editLayout);
  const showDashboardMenu = useDashboardMenu(navigateBack);
  const listRef = useRef<FlashListRef<EditorRow>>(null);
  const drag = useCardDrag(listRef, rows, cardActions.moveTo);
  const [openRowKey, setOpenRowKey] = useState<string | null>(null);
  const openRow = rows.find(({ key }) => key === openRowKey);

  async function addSection(): Promise<void> {
    if (await sectionActions.addSection()) requestAnimationFrame(() => listRef.current?.scrollToEnd());
  }

  async function showOnHome(): Promise<void> {
    const selection = { selectedServerId: dashboard.serverId, selectedDashboardId: dashboard.id };
    if (await runReportingErrors(() => preferences.update(selection))) router.dismissTo('/');
  }

  function renderRow(row: EditorRow): ReactNode {
    switch (row.type) {
      case 'header':
        return <SectionHeader section={row.section} onShowMenu={() => sectionActions.showSectionMenu(row.section)} />;
      case 'footer':
        return <SectionFooter section={row.section} onAddCards={() => void sectionActions.pickCards(row.section)} />;
      case 'card':
        return (
          <CardItem
            row={row}
            drag={drag}
            onPress={() => setOpenRowKey(row.key)}
            onShowMoves={(cardName) => cardActions.showMoveMenu(row, cardName)}
          />
        );
    }
  }

  return (
    <Screen
      isScrollable={false}
      title={dashboard.title}
      subtitle={describeDashboard(dashboard, countCards(sections))}
      actions={
        <>
          <IconButton icon="undo" label="Undo last change" isDisabled={!canUndo} onPress={undoEdit} />
          <IconButton icon="dots-vertical" label="Dashboard options" onPress={() => showDashboardMenu(dashboard)} />
        </>
      }
      footer={
        <ButtonRow>
          <Button isLarge isEqualWidth variant="tonal" label="Add section" onPress={() => void addSection()} />
          <Button
            isLarge
            isEqualWidth
            variant={rows.length === 0 ? 'neutral' : 'filled'}
            label="Show on Home"
            onPress={() => void showOnHome()}
          />
        </ButtonRow>
      }
    >
      <ShareNotice dashboardId={dashboard.id} style={styles.notice} />
      {rows.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="view-dashboard-edit-outline"
            satelliteIcons={['lightbulb', 'thermostat', 'lock', 'window-shutter']}
            title="No cards yet"
            message="Pick the devices for this dashboard. Each change is saved as you make it."
            action={{ label: 'Add cards', icon: 'plus', onPress: () => void sectionActions.pickCards() }}
          />
        </ScrollView>
      ) : (
        <View style={styles.list}>
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={({ item }) => (
              <View>
                {renderRow(item)}
                {item.key === drag.anchorKey && <DropIndicator />}
              </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.listContent}
          />
          {drag.active && <DraggedCard {...drag.active} translationY={drag.translationY} />}
        </View>
      )}
      {openRow?.type === 'card' && (
        <CardSheet row={openRow} actions={cardActions} onClose={() => setOpenRowKey(null)} />
      )}
    </Screen>
  );
}

export function EditorScreen(): ReactNode {
  const { dashboardId } = useLocalSearchParams<{ dashboardId: string }>();
  const { dashboards } = useRuntime();
  const dashboard = useSyncExternalStore(dashboards.observeSections(dashboardId).subscribe, () =>
    dashboards.find(dashboardId),
  );
  return (
    <ServerScope serverId={dashboard?.serverId}>
      <AdminGate>
        {dashboard ? (
          <Editor key={dashboard.id} dashboard={dashboard} />
        ) : (
          <Screen title="Dashboard">
            <EmptyState
              icon="view-dashboard-outline"
              title="Dashboard not found"
              message="It was deleted, or it is no longer shared."
              action={{ label: 'All dashboards', onPress: () => router.dismissTo('/dashboards') }}
            />
          </Screen>
        )}
      </AdminGate>
    </ServerScope>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.margin },
  list: { flex: 1, overflow: 'hidden' },
  emptyContent: { flexGrow: 1 },
  listContent: { paddingBottom: SPACING.margin },
});
