import { memo, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCanControl } from '../../../runtime/hooks';
import { IconButton, type MenuItem, SPACING, useOverlays } from '../../../ui';
import { ConnectionBanner } from '../../controls';
import { RegistrationBanner } from '../../servers';
import { getColumnCount } from '../layout/rows';
import { CardList, type CardListHandle } from './card-list';
import { DashboardBar } from './dashboard-bar';
import { useHomeOverview, useRepointCard, useSections, useSelectedDashboard } from './dashboard-hooks';
import { DashboardPlaceholder } from './dashboard-placeholder';
import { SectionPicker } from './section-picker';
import { SummaryChips } from './summary-chips';
import { useRefresh } from './use-refresh';

/** The selected dashboard with its bar, banners and chips. `onOpen` must keep its identity. */
export const DashboardPane = memo(function DashboardPane({ onOpen }: { onOpen(entityId: string): void }): ReactNode {
  const overview = useHomeOverview();
  const dashboard = useSelectedDashboard();
  const sections = useSections(overview, dashboard);
  const repointCard = useRepointCard(dashboard?.id);
  const { isRefreshing, refresh } = useRefresh();
  const canControl = useCanControl();
  const { showSheet } = useOverlays();
  const listRef = useRef<CardListHandle>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const columnCount = getColumnCount(measuredWidth ?? windowWidth, fontScale);

  const hasCards = sections !== null && sections.length > 0;
  // The picker lists only sections that have a title.
  const canJump = hasCards && (!dashboard || (sections.length > 1 && sections.some(({ title }) => title !== '')));
  const jumpTitle = dashboard ? 'Jump to section' : 'Jump to area';

  async function jumpToSection(): Promise<void> {
    if (!dashboard) overview.loadAll();
    const allSections = (dashboard ? sections : overview.sections.get()) ?? [];
    const sectionId = await showSheet<string>((close) => (
      <SectionPicker title={jumpTitle} sections={allSections} onClose={close} />
    ));
    if (sectionId) await listRef.current?.scrollToSection(sectionId);
  }

  const menuItems: MenuItem[] = [
    { title: 'Refresh', icon: 'refresh', onPress: refresh },
    ...(canJump ? [{ title: jumpTitle, icon: 'floor-plan', onPress: () => void jumpToSection() }] : []),
  ];

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width || undefined)}>
      <DashboardBar dashboard={dashboard} menuItems={menuItems} />
      <ConnectionBanner style={styles.banner} />
      <RegistrationBanner style={styles.banner} />
      {hasCards && canControl && (
        <View style={styles.chips}>
          <View style={styles.fill}>
            <SummaryChips overview={overview} onOpen={onOpen} />
          </View>
          {canJump && <IconButton icon="floor-plan" label={jumpTitle} onPress={() => void jumpToSection()} />}
        </View>
      )}
      {hasCards ? (
        <CardList
          key={dashboard?.id}
          ref={listRef}
          sections={sections}
          columnCount={columnCount}
          isRefreshing={isRefreshing}
          onRefresh={refresh}
          onEndReached={dashboard ? undefined : overview.loadAll}
          onOpen={onOpen}
          onRepoint={repointCard}
        />
      ) : (
        <DashboardPlaceholder dashboard={dashboard} isEmpty={sections !== null} columnCount={columnCount} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { marginHorizontal: SPACING.margin, marginVertical: 4 },
  chips: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
});
