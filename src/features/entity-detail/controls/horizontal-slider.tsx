import { type ReactNode, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import {
  ACCENTS,
  DISABLED_STYLE,
  getTrackColor,
  MIN_TARGET_SIZE,
  ON_ACCENT_COLOR,
  Text,
  THUMB_COLOR,
  THUMB_SHADOW,
  useTheme,
} from '../../../ui';
import { StepButton } from './step-button';
import { type Adjustment, getSliderProps } from './use-adjustment';
import { useDrag, useTrackTap } from './use-drag';

const INITIAL_WIDTH = 248;
const TRACK_HEIGHTS = { thick: 44, thin: 16 };
const THUMB_INSET = 4;

export interface HorizontalSliderProps {
  adjustment: Adjustment;
  accent?: string;
  /** Evenly spaced colours that replace the fill. */
  gradient?: readonly string[];
  thickness?: keyof typeof TRACK_HEIGHTS;
  /** False leaves out the label and the value above the track. */
  hasCaption?: boolean;
}

function GradientFill({ colors }: { colors: readonly string[] }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function HorizontalSlider({
  adjustment,
  accent = ACCENTS.cool,
  gradient,
  thickness = 'thick',
  hasCaption = true,
}: HorizontalSliderProps): ReactNode {
  const { colors, outline, isHighContrast } = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const height = TRACK_HEIGHTS[thickness];
  const travelWidth = width - height;
  const getPointFraction = ({ x }: { x: number }): number => {
    'worklet';
    return (x - height / 2) / travelWidth;
  };
  const { gesture, fraction } = useDrag(adjustment, 'horizontal', getPointFraction);
  const gestures = useCompetingGestures(gesture, useTrackTap(adjustment, getPointFraction));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (fraction.get() - 1) * travelWidth }] }));

  const trackStyle = gradient
    ? { borderWidth: 1, borderColor: colors.divider }
    : { backgroundColor: getTrackColor(accent) };
  const thumbSize = height - 2 * THUMB_INSET;
  return (
    <View>
      {hasCaption && (
        <View aria-hidden style={styles.caption}>
          <Text variant="label">{adjustment.label}</Text>
          <Text variant="label" isSecondary>
            {adjustment.text}
          </Text>
        </View>
      )}
      <View style={styles.row}>
        <StepButton adjustment={adjustment} direction={-1} />
        <GestureDetector gesture={gestures} touchAction="pan-y">
          <View
            {...getSliderProps(adjustment)}
            collapsable={false}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={[styles.target, adjustment.isDisabled && DISABLED_STYLE]}
          >
            <View style={[styles.track, { height }, trackStyle, outline]}>
              {gradient && <GradientFill colors={gradient} />}
              {adjustment.value !== null && (
                <Animated.View style={[styles.fill, !gradient && { backgroundColor: accent }, fillStyle]}>
                  <View
                    style={[
                      styles.thumb,
                      { width: thumbSize, height: thumbSize },
                      gradient && styles.ring,
                      isHighContrast && styles.outlinedThumb,
                    ]}
                  />
                </Animated.View>
              )}
            </View>
          </View>
        </GestureDetector>
        <StepButton adjustment={adjustment} direction={1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8, marginBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12 },
  target: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { borderRadius: TRACK_HEIGHTS.thick / 2, overflow: 'hidden' },
  fill: {
    position: 'absolute',
    inset: 0,
    paddingRight: THUMB_INSET,
    borderRadius: TRACK_HEIGHTS.thick / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  thumb: { borderRadius: TRACK_HEIGHTS.thick / 2, backgroundColor: THUMB_COLOR },
  ring: { backgroundColor: 'transparent', borderWidth: 4, borderColor: THUMB_COLOR, boxShadow: THUMB_SHADOW },
  outlinedThumb: { boxShadow: `0 0 0 2px ${ON_ACCENT_COLOR}` },
});
