import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Tone } from '../entities/presentation';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

/** Fits between the margins of the narrowest phone. */
const MAX_CHIP_WIDTH = 288;

export interface ChipProps {
  label: string;
  onPress(): void;
  icon?: string;
  tone?: Tone;
  /** Makes the chip a filter that is on or off. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, tone = 'neutral', isSelected }: ChipProps): ReactNode {
  const { colors, outline } = useTheme();
  const restingColors = tone === 'neutral' ? { fill: colors.card, text: colors.text } : colors.tones[tone];
  const { fill, text } = isSelected
    ? { fill: colors.primaryContainer, text: colors.onPrimaryContainer }
    : restingColors;
  const iconName = isSelected ? 'check' : icon;
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: fill }, outline]}>
        {iconName && <Icon name={iconName} size={18} color={text} />}
        <Text variant="label" color={text} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, from one edge of the screen to the other. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: MAX_CHIP_WIDTH,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { paddingHorizontal: SPACING.margin, gap: SPACING.gap },
});
