import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLayout } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { type ColorPair, MIN_TARGET_SIZE, RADIUS } from './tokens';
import { Touchable } from './touchable';

/** The characters of all labels that fit one row of a phone at a large font size. */
const MAX_ROW_CHARACTER_COUNT = 16;

export interface SegmentedControlProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange(value: T): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentedControlProps<T>): ReactNode {
  const { colors, outline, isDark, isHighContrast, hasLargeFont } = useTheme();
  const { hasRail } = useLayout();
  const characterCount = options.reduce((sum, option) => sum + option.label.length, 0);
  const isStacked = hasLargeFont && !hasRail && characterCount > MAX_ROW_CHARACTER_COUNT;
  // The card colour stands out from the track only in the light palette.
  const selection: ColorPair =
    isDark || isHighContrast
      ? { fill: colors.primary, text: colors.onPrimary }
      : { fill: colors.card, text: colors.text };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isStacked && styles.row, { backgroundColor: colors.raised }, outline, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selection.fill }]}>
              <Text variant="label" color={isSelected ? selection.text : colors.secondaryText} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: MIN_TARGET_SIZE / 2 + 2 },
  // Options that do not fit wrap instead of breaking their words.
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    padding: 4,
    borderRadius: RADIUS.pill,
  },
  segment: { flexGrow: 1, paddingHorizontal: 10, justifyContent: 'center', borderRadius: MIN_TARGET_SIZE / 2 - 4 },
});
