import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DISABLED_STYLE, getTrackColor, Icon, ON_ACCENT_COLOR, useTheme } from '../../../ui';
import { useDetail } from '../detail-context';
import { StepButton } from './step-button';
import { type Adjustment, getSliderProps } from './use-adjustment';
import { useDrag, useTrackTap } from './use-drag';

export const LARGE_CONTROL_SHAPE = { width: 132, height: 300, borderRadius: 40 } as const;
const HEIGHT = LARGE_CONTROL_SHAPE.height;
/** Above this height, the icon is on the fill. */
const ICON_CENTER_HEIGHT = 42;
/** Below this height, the fill has no room for both the handle and the icon. */
const MIN_HANDLE_HEIGHT = 76;

function getPointFraction({ y }: { y: number }): number {
  'worklet';
  return 1 - y / HEIGHT;
}

export function VerticalSlider({ adjustment, accent }: { adjustment: Adjustment; accent: string }): ReactNode {
  const { colors, outline, isHighContrast } = useTheme();
  const { icon } = useDetail().presentation;
  const { gesture, fraction } = useDrag(adjustment, 'free', getPointFraction);
  const gestures = useCompetingGestures(gesture, useTrackTap(adjustment, getPointFraction));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - fraction.get()) * HEIGHT }] }));
  const handleStyle = useAnimatedStyle(() => ({ opacity: fraction.get() * HEIGHT < MIN_HANDLE_HEIGHT ? 0 : 1 }));

  const sliderProps = getSliderProps(adjustment);
  const fillHeight = ((sliderProps['aria-valuenow'] ?? 0) / 100) * HEIGHT;
  const trackColor = fillHeight === 0 ? colors.raised : getTrackColor(accent);
  const levelLine = { borderTopWidth: 2, borderColor: colors.text };
  return (
    <View style={styles.row}>
      <StepButton adjustment={adjustment} direction={-1} />
      <GestureDetector gesture={gestures}>
        <View
          {...sliderProps}
          collapsable={false}
          style={[styles.track, { backgroundColor: trackColor }, outline, adjustment.isDisabled && DISABLED_STYLE]}
        >
          <Animated.View style={[styles.fill, { backgroundColor: accent }, isHighContrast && levelLine, fillStyle]}>
            <Animated.View style={[styles.handle, handleStyle]} />
          </Animated.View>
          {fillHeight === 0 && (
            <View style={[styles.handle, styles.restingHandle, { backgroundColor: colors.secondaryText }]} />
          )}
          <View style={styles.icon}>
            <Icon name={icon} size={28} color={fillHeight > ICON_CENTER_HEIGHT ? ON_ACCENT_COLOR : colors.text} />
          </View>
        </View>
      </GestureDetector>
      <StepButton adjustment={adjustment} direction={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 20 },
  track: { ...LARGE_CONTROL_SHAPE, overflow: 'hidden' },
  fill: { height: HEIGHT, alignItems: 'center' },
  handle: { width: 48, height: 5, marginTop: 14, borderRadius: 3, backgroundColor: ON_ACCENT_COLOR },
  restingHandle: { position: 'absolute', bottom: 10, alignSelf: 'center' },
  icon: { position: 'absolute', bottom: 28, alignSelf: 'center' },
});
