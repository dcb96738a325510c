import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { DragHandle, Icon, IconButton, ListRow, RADIUS, SPACING, Text, Touchable, useTheme } from '../../../ui';
import type { Card, DashboardSection } from '../store/records';
import type { CardRow } from './editor-rows';
import { formatCount, formatSectionTitle } from './texts';
import type { CardDrag } from './use-card-drag';
import { useCardPresentation } from './use-card-presentation';

/** The style of one row's part of the surface that a section's rows form together. */
function useSurfaceStyle({ isFirst, isLast }: { isFirst: boolean; isLast: boolean }): ViewStyle[] {
  const { colors, outline } = useTheme();
  return [
    { backgroundColor: colors.card, marginHorizontal: SPACING.margin },
    outline,
    isFirst ? styles.surfaceTop : { borderTopWidth: 0 },
    isLast ? styles.surfaceBottom : { borderBottomWidth: 0 },
  ];
}

/** Marks the bottom edge of the row that a dragged card will follow. */
export function DropIndicator(): ReactNode {
  return <View style={[styles.dropIndicator, { backgroundColor: useTheme().colors.primary }]} />;
}

export function SectionHeader({ section, onShowMenu }: { section: DashboardSection; onShowMenu(): void }): ReactNode {
  const { hasLargeFont } = useTheme();
  const title = formatSectionTitle(section);
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" isSecondary={!section.title} style={styles.fill}>
        {title}
      </Text>
      {!hasLargeFont && (
        <Text variant="state" isSecondary>
          {formatCount(section.cards.length, 'card')}
        </Text>
      )}
      <IconButton icon="dots-vertical" label={`Options for ${title}`} onPress={onShowMenu} />
    </View>
  );
}

export function SectionFooter({ section, onAddCards }: { section: DashboardSection; onAddCards(): void }): ReactNode {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle({ isFirst: section.cards.length === 0, isLast: true });
  return (
    <View style={surfaceStyle}>
      <Touchable aria-label={`Add cards to ${formatSectionTitle(section)}`} onPress={onAddCards} style={styles.footer}>
        <Icon name="plus" color={colors.primary} />
        <Text variant="name" color={colors.primary}>
          Add cards
        </Text>
      </Touchable>
    </View>
  );
}

export interface CardItemProps {
  row: CardRow;
  drag: CardDrag;
  onPress(): void;
  onShowMoves(cardName: string): void;
}

export function CardItem({ row, drag, onPress, onShowMoves }: CardItemProps): ReactNode {
  const { title, subtitle, icon, tone } = useCardPresentation(row.card);
  const surfaceStyle = useSurfaceStyle({ isFirst: row.cardIndex === 0, isLast: false });
  return (
    <View style={[styles.card, surfaceStyle]}>
      <View style={[styles.fill, drag.active?.card.id === row.card.id && styles.dimmed]}>
        <ListRow title={title} subtitle={subtitle} icon={icon} tone={tone} onPress={onPress} />
      </View>
      <DragHandle
        name={title}
        translationY={drag.translationY}
        onDragStart={() => drag.startDrag(row)}
        onDragUpdate={(offsetY) => drag.updateDrag(row, offsetY)}
        onDragEnd={(offsetY, isCancelled) => drag.endDrag(row, offsetY, isCancelled)}
        onPress={() => onShowMoves(title)}
      />
    </View>
  );
}

export interface DraggedCardProps {
  card: Card;
  top: number;
  translationY: SharedValue<number>;
}

/** Follows the finger above the list, since a recycled row cannot be drawn over the other rows. */
export function DraggedCard({ card, top, translationY }: DraggedCardProps): ReactNode {
  const { colors, outline } = useTheme();
  const { title, subtitle, icon, tone } = useCardPresentation(card);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));
  return (
    <Animated.View aria-hidden style={[styles.dragged, { top, backgroundColor: colors.raised }, outline, dragStyle]}>
      <ListRow title={title} subtitle={subtitle} icon={icon} tone={tone} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  surfaceTop: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: 6 },
  surfaceBottom: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, paddingBottom: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 20, paddingTop: SPACING.gap },
  footer: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 22,
    paddingHorizontal: 24,
    borderRadius: RADIUS.field,
  },
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
  dimmed: { opacity: 0.35 },
  dropIndicator: { position: 'absolute', bottom: 0, start: 24, end: 24, height: 3, borderRadius: RADIUS.pill },
  dragged: {
    position: 'absolute',
    start: 72,
    end: SPACING.gap,
    opacity: 0.92,
    borderRadius: RADIUS.field,
    pointerEvents: 'none',
  },
});
