import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS } from './tokens';
import { Touchable } from './touchable';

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
  const { colors, outline } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.raised }, style]}>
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
            <View style={[styles.segment, isSelected && { backgroundColor: colors.card, ...outline }]}>
              <Text variant="label" isSecondary={!isSelected} isCentered>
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
  // At a large font size, the options wrap instead of breaking their words.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: MIN_TARGET_SIZE / 2 },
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
