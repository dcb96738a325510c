import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { DISABLED_STYLE, Icon, SPACING, Text, Touchable, useTheme } from '../../../ui';
import { useDetail } from '../detail-context';

export interface Mode {
  label: string;
  icon: string;
  isSelected: boolean;
  onSelect(): void;
}

/** Sets the most columns. A long label can still widen its button. */
function getMinWidth(modeCount: number, hasLargeFont: boolean): DimensionValue {
  if (hasLargeFont && modeCount > 3) return '48%';
  return modeCount === 5 || modeCount === 6 ? '30%' : '22%';
}

/** A grid of exclusive modes. The selected one has the colour of the entity's state. */
export function ModeButtons({ label, modes }: { label: string; modes: readonly Mode[] }): ReactNode {
  const { colors, outline, isHighContrast, hasLargeFont } = useTheme();
  const { presentation, isDisabled } = useDetail();
  const selectedColors =
    presentation.tone === 'neutral'
      ? { fill: colors.primaryContainer, text: colors.onPrimaryContainer }
      : colors.tones[presentation.tone];
  const minWidth = getMinWidth(modes.length, hasLargeFont);
  if (modes.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, isDisabled && DISABLED_STYLE]}>
      {modes.map((mode) => {
        const { fill, text } = mode.isSelected ? selectedColors : { fill: colors.card, text: colors.text };
        return (
          <Touchable
            key={mode.label}
            role="radio"
            aria-label={mode.label}
            aria-checked={mode.isSelected}
            disabled={isDisabled}
            onPress={mode.onSelect}
            style={[styles.mode, { backgroundColor: fill, minWidth }, outline]}
          >
            <Icon name={mode.icon} color={text} />
            <Text variant="label" color={text} isCentered style={mode.isSelected && isHighContrast && styles.underline}>
              {mode.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  mode: {
    flexGrow: 1,
    minHeight: 68,
    padding: 8,
    gap: 4,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: { textDecorationLine: 'underline' },
});
