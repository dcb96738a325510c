import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, type Ref, useCallback, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../../ui';
import { EntityCard } from '../cards/entity-card';
import { createRows, getRowType, isSameRow, type Row } from '../layout/rows';
import type { ViewCard, ViewSection } from '../layout/sections';
import { ListCell } from './list-cell';
import { SectionHeader } from './section-header';

export interface CardListHandle {
  scrollToSection(sectionId: string): Promise<void>;
}

/** Both must keep their identity, or every card renders again. */
export interface CardCallbacks {
  onOpen(entityId: string): void;
  onRepoint?(card: ViewCard): void;
}

export interface CardListProps extends CardCallbacks {
  sections: readonly ViewSection[];
  columnCount: number;
  isRefreshing: boolean;
  onRefresh(): void;
  /** Called when the user scrolls near the last section. */
  onEndReached?(): void;
  ref?: Ref<CardListHandle>;
}

type RowViewProps = CardCallbacks & { row: Row };

function hasSameProps(previous: RowViewProps, next: RowViewProps): boolean {
  return isSameRow(previous.row, next.row) && previous.onOpen === next.onOpen && previous.onRepoint === next.onRepoint;
}

/** A cell that covers several columns also covers the gaps between them. */
function getCellStyle(columnSpan = 1): ViewStyle {
  if (columnSpan === 1) return styles.singleCell;
  return { flexGrow: columnSpan, flexBasis: (columnSpan - 1) * SPACING.gap, minWidth: 0 };
}

const RowView = memo(function RowView({ row, onOpen, onRepoint }: RowViewProps): ReactNode {
  if (row.type === 'header') return <SectionHeader row={row} />;
  return (
    <View style={styles.row}>
      {row.cards.map((card, index) => (
        // Keyed by index, so that a recycled row keeps its views.
        <View key={index} style={getCellStyle(row.columnSpans[index])}>
          <EntityCard
            entityId={card.entityId}
            kind={card.kind}
            sectionTitle={row.sectionTitle}
            onOpen={onOpen}
            onRepoint={onRepoint && (() => onRepoint(card))}
          />
        </View>
      ))}
      {row.emptyColumnCount > 0 && <View style={getCellStyle(row.emptyColumnCount)} />}
    </View>
  );
}, hasSameProps);

const getRowKey = (row: Row): string => row.key;

/** The sections of a dashboard. Only the rows near the screen are mounted. */
export function CardList(props: CardListProps): ReactNode {
  const { sections, columnCount, isRefreshing, onRefresh, onEndReached, onOpen, onRepoint, ref } = props;
  const listRef = useRef<FlashListRef<Row>>(null);
  const rows = useMemo(() => createRows(sections, columnCount), [sections, columnCount]);
  const renderRow = useCallback(
    ({ item }: { item: Row }) => <RowView row={item} onOpen={onOpen} onRepoint={onRepoint} />,
    [onOpen, onRepoint],
  );
  useImperativeHandle(ref, () => ({
    async scrollToSection(sectionId) {
      const index = rows.findIndex(({ key }) => key === sectionId);
      await listRef.current?.scrollToIndex({ index });
      // The first scroll relies on estimated heights. The rows around the target are measured now.
      await listRef.current?.scrollToIndex({ index });
    },
  }));

  return (
    <FlashList
      ref={listRef}
      testID="card-list"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.gap },
  row: { flexDirection: 'row', gap: SPACING.gap, paddingBottom: SPACING.gap },
  singleCell: { flexGrow: 1, flexBasis: 0, minWidth: 0 },
});
