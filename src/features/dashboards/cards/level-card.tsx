import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatPercent, getStateTone, type EntityState, type Tone } from '../../../entities';
import { useHome } from '../../../runtime/hooks';
import { addAlpha, useTheme } from '../../../ui';
import { CardFill, DraggedFill } from './card-fill';
import { type CardProps, getCardColors } from './card-model';
import { cardStyles, CardSurface, TileContent } from './card-parts';
import { useLevelDrag } from './use-level-drag';

const LEVEL_STEP = 10;
const TRACK_OPACITY = 0.5;
const LEVEL_ACTIONS = [
  { name: 'increment', label: 'Increase' },
  { name: 'decrement', label: 'Decrease' },
];

function getActiveTone(entity: EntityState): Tone {
  return getStateTone(entity, entity.domain === 'cover' || entity.domain === 'valve' ? 'open' : 'on');
}

/** A tile that is filled to its brightness, speed or position, which a sideways drag changes. */
export function LevelCard(props: CardProps): ReactNode {
  const { entity, presentation, isDisabled } = props;
  const { colors: palette } = useTheme();
  const { locale } = useHome();
  // An active entity that reports no level is drawn full.
  const level = presentation.level ?? (presentation.tone === 'neutral' ? 0 : 100);
  const { gesture, dragLevel, previewLevel, onLayout, filterPress, filterLongPress, setLevel } = useLevelDrag(
    entity.entityId,
    level,
    !isDisabled,
  );
  const isDragging = previewLevel !== null;
  const card = isDragging ? { ...props, colors: getCardColors(palette, getActiveTone(entity), false) } : props;

  function stepLevel({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'increment') setLevel(level + LEVEL_STEP);
    if (actionName === 'decrement') setLevel(level - LEVEL_STEP);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} style={styles.frame}>
        <CardSurface
          card={card}
          onPress={() => filterPress(card.onPress)}
          onLongPress={() => filterLongPress(card.onLongPress)}
          accessibilityActions={isDisabled ? undefined : LEVEL_ACTIONS}
          onAccessibilityAction={stepLevel}
          style={[cardStyles.tile, { backgroundColor: palette.card }]}
        >
          <View style={[StyleSheet.absoluteFill, { backgroundColor: addAlpha(card.colors.fill, TRACK_OPACITY) }]} />
          {isDragging ? (
            <DraggedFill level={dragLevel} color={card.colors.fill} />
          ) : (
            <CardFill key={entity.entityId} level={level} color={card.colors.fill} />
          )}
          <TileContent card={card} detail={isDragging ? formatPercent(previewLevel, locale) : presentation.summary} />
        </CardSurface>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1 } });
