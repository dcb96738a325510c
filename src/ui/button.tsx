import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { type ColorPair, DISABLED_STYLE, MIN_TARGET_SIZE, type Palette, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

const LARGE_BUTTON_HEIGHT = 56;

export type ButtonVariant = 'filled' | 'tonal' | 'neutral' | 'text' | 'danger';

function getButtonColors(variant: ButtonVariant, colors: Palette): ColorPair {
  return {
    filled: { fill: colors.primary, text: colors.onPrimary },
    tonal: { fill: colors.primaryContainer, text: colors.onPrimaryContainer },
    neutral: { fill: colors.raised, text: colors.text },
    text: { fill: 'transparent', text: colors.primary },
    danger: colors.tones.alert,
  }[variant];
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: string;
  /** For the main action of a screen. */
  isLarge?: boolean;
  /** Shares the width of a `ButtonRow` equally. At a large font size, such buttons stack on a phone. */
  isEqualWidth?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLarge,
  isEqualWidth,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const { colors, outline, isTv, hasLargeFont } = useTheme();
  const { fill, text } = getButtonColors(variant, colors);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      // A disabled view loses the D-pad's focus.
      disabled={isDisabled || (isBusy && !isTv)}
      onPress={() => isBusy || onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        isEqualWidth && (hasLargeFont ? styles.largeFontEqualWidth : styles.equalWidth),
        { backgroundColor: fill },
        outline,
        isDisabled && DISABLED_STYLE,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator size={18} color={text} />
      ) : (
        icon && !hasLargeFont && <Icon name={icon} size={20} color={text} />
      )}
      <Text variant="name" color={text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.buttonRow}>{children}</View>;
}

export interface IconButtonProps {
  icon: string;
  label: string;
  onPress(): void;
  color?: string;
  fill?: string;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  size = MIN_TARGET_SIZE,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { outline } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.iconButton,
        { width: size, height: size, backgroundColor: fill },
        !!fill && outline,
        isDisabled && DISABLED_STYLE,
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 20,
    paddingVertical: 8,
    // A pill for one line, and a rounded rectangle for a label that wraps.
    borderRadius: LARGE_BUTTON_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  large: { minHeight: LARGE_BUTTON_HEIGHT },
  equalWidth: { flexGrow: 1, flexBasis: 130 },
  largeFontEqualWidth: { flexGrow: 1, flexBasis: 260 },
  label: { flexShrink: 1 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  iconButton: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
