import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DISABLED_STYLE, Icon, SPACING, Text, Touchable, useTheme } from '../../../ui';
import { useDetail } from '../detail-context';

const MAX_SINGLE_ROW_COUNT = 4;

export interface Mode {
  label: string;
  icon: string;
  isSelected: boolean;
  onSelect(): void;
}

/** A grid of exclusive modes. The selected one has the colour of the entity's state. */
export function ModeButtons({ label, modes }: { label: string; modes: readonly Mode[] }): ReactNode {
  const { colors, outline, isHighContrast } = useTheme();
  const { presentation, isDisabled } = useDetail();
  const selectedColors =
    presentation.tone === 'neutral'
      ? { fill: colors.primaryContainer, text: colors.onPrimaryContainer }
      : colors.tones[presentation.tone];
  const isThreeColumns = modes.length > MAX_SINGLE_ROW_COUNT && modes.length <= 6;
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
            style={[styles.mode, { backgroundColor: fill, minWidth: isThreeColumns ? '30%' : '22%' }, outline]}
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
