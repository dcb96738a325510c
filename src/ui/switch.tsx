import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from './theme';
import { type ColorPair, DISABLED_STYLE, DURATION_MS, MIN_TARGET_SIZE, RADIUS } from './tokens';
import { Touchable } from './touchable';

/** The Material 3 switch graphic, for a control that is itself the switch. `onColors` replaces the primary colours. */
export function SwitchIndicator({ isOn, onColors }: { isOn: boolean; onColors?: ColorPair }): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = onColors ?? { fill: colors.primary, text: colors.onPrimary };
  const thumbPosition = useAnimatedStyle(() => {
    const timing = { duration: DURATION_MS.change };
    return {
      transform: [{ translateX: withTiming(isOn ? 22 : 2, timing) }, { scale: withTiming(isOn ? 1 : 0.67, timing) }],
    };
  });
  const trackColors = isOn
    ? { backgroundColor: fill, borderColor: fill }
    : { backgroundColor: colors.raised, borderColor: colors.secondaryText };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, { backgroundColor: isOn ? text : colors.secondaryText }, thumbPosition]} />
    </View>
  );
}

export interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && DISABLED_STYLE]}
    >
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: RADIUS.pill },
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, justifyContent: 'center' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
