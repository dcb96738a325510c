import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import {
  ACCENTS,
  DISABLED_STYLE,
  DURATION_MS,
  getTrackColor,
  Icon,
  ON_ACCENT_COLOR,
  Touchable,
  useTheme,
} from '../../../ui';
import { useDetail } from '../detail-context';
import { LARGE_CONTROL_SHAPE } from './vertical-slider';

const PADDING = 8;
const KNOB_HEIGHT = 140;
const TRAVEL_HEIGHT = LARGE_CONTROL_SHAPE.height - 2 * PADDING - KNOB_HEIGHT;

export interface LargeSwitchProps {
  label: string;
  isOn: boolean;
  /** Absent when the device cannot leave its current state. */
  onToggle?(): void;
}

export function LargeSwitch({ label, isOn, onToggle }: LargeSwitchProps): ReactNode {
  const { colors, outline } = useTheme();
  const { presentation, isDisabled } = useDetail();
  const accent = ACCENTS[presentation.tone];
  const trackColor = presentation.tone === 'neutral' ? colors.raised : getTrackColor(accent);
  const padding = PADDING - (outline.borderWidth ?? 0);
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isOn ? 0 : TRAVEL_HEIGHT, { duration: DURATION_MS.change }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled || !onToggle}
      onPress={() => onToggle?.()}
      style={[styles.track, { padding, backgroundColor: trackColor }, outline, isDisabled && DISABLED_STYLE]}
    >
      <Animated.View style={[styles.knob, { backgroundColor: accent }, outline, knobStyle]}>
        <Icon name={presentation.icon} size={36} color={ON_ACCENT_COLOR} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { ...LARGE_CONTROL_SHAPE, alignSelf: 'center' },
  knob: {
    height: KNOB_HEIGHT,
    borderRadius: LARGE_CONTROL_SHAPE.borderRadius - PADDING,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
