import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Tone } from '../../../entities';
import { ACCENTS, addAlpha, DISABLED_STYLE, MIN_TARGET_SIZE, THUMB_COLOR, THUMB_SHADOW, useTheme } from '../../../ui';
import {
  createArcPath,
  DIAL_CENTER,
  DIAL_RADIUS,
  DIAL_SIZE,
  DIAL_STROKE,
  getDialPoint,
  getDragFraction,
  getTapFraction,
} from './dial-geometry';
import { getFraction } from './range';
import { StepButton } from './step-button';
import { type Adjustment, getSliderProps } from './use-adjustment';
import { useDrag, useTrackTap } from './use-drag';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const ARC_PROPS = { fill: 'none', strokeWidth: DIAL_STROKE, strokeLinecap: 'round' } as const;
const TRACK_PATH = createArcPath(0, 1);

export interface DialTarget {
  adjustment: Adjustment;
  tone: Tone;
  /** Whether the device raises the measured value up to the target, or lowers it. */
  direction: 'raise' | 'lower';
}

export interface DialFaceProps {
  /** Colours the glow. Neutral has none. */
  tone: Tone;
  /** Fills this part of the arc, from 0 to 1. */
  progress?: number;
  children: ReactNode;
}

/** The 270° track around centred content. */
export function DialFace({ tone, progress = 0, children }: DialFaceProps): ReactNode {
  const { colors, isHighContrast } = useTheme();
  const glowId = useId();
  return (
    <View style={styles.dial}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={styles.layer}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={ACCENTS[tone]} stopOpacity={tone === 'neutral' || isHighContrast ? 0 : 0.24} />
            <Stop offset={1} stopColor={ACCENTS[tone]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={DIAL_CENTER} cy={DIAL_CENTER} r={DIAL_RADIUS} fill={`url(#${glowId})`} />
        {isHighContrast && <Path {...ARC_PROPS} d={TRACK_PATH} stroke={colors.text} strokeWidth={DIAL_STROKE + 4} />}
        <Path {...ARC_PROPS} d={TRACK_PATH} stroke={colors.raised} />
        <Path {...ARC_PROPS} d={createArcPath(0, progress)} stroke={ACCENTS[tone]} />
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** The arc of one target. The part between the measured value and the target is saturated. */
function TargetArc({ target, currentFraction }: { target: DialTarget; currentFraction: number | null }): ReactNode {
  const { colors, isHighContrast } = useTheme();
  const { adjustment, tone, direction } = target;
  const { gesture, fraction } = useDrag(adjustment, 'free', (event, startFraction, lastFraction) => {
    'worklet';
    const start = getDialPoint(startFraction);
    return getDragFraction({ x: start.x + event.translationX, y: start.y + event.translationY }, lastFraction);
  });
  const isRaising = direction === 'raise';
  const rangeProps = useAnimatedProps(() => ({
    d: isRaising ? createArcPath(0, fraction.get()) : createArcPath(fraction.get(), 1),
  }));
  const demandProps = useAnimatedProps(() => ({
    d: isRaising
      ? createArcPath(currentFraction ?? 0, fraction.get())
      : createArcPath(fraction.get(), currentFraction ?? 1),
  }));
  const thumbStyle = useAnimatedStyle(() => {
    const { x, y } = getDialPoint(fraction.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <View style={styles.layer}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <AnimatedPath {...ARC_PROPS} animatedProps={rangeProps} stroke={addAlpha(ACCENTS[tone], 0.32)} />
          <AnimatedPath {...ARC_PROPS} animatedProps={demandProps} stroke={ACCENTS[tone]} />
        </Svg>
      </View>
      <GestureDetector gesture={gesture}>
        <Animated.View {...getSliderProps(adjustment)} style={[styles.thumbTarget, thumbStyle]}>
          <View style={[styles.thumb, { borderColor: isHighContrast ? colors.text : ACCENTS[tone] }]} />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

export interface DialProps extends Omit<DialFaceProps, 'progress'> {
  targets: readonly DialTarget[];
  /** The target that the buttons and a tap on the arc change. */
  selectedAdjustment: Adjustment;
  /** The measured value, shown as a dot. */
  currentValue: number | null;
}

/** Only a thumb can be dragged, so that scrolling across the dial changes nothing. */
export function Dial({ targets, selectedAdjustment, currentValue, tone, children }: DialProps): ReactNode {
  const { colors } = useTheme();
  const tap = useTrackTap(selectedAdjustment, getTapFraction);
  const currentFraction = currentValue === null ? null : getFraction(currentValue, selectedAdjustment.range);
  const dot = currentFraction === null ? null : getDialPoint(currentFraction);
  return (
    <View style={styles.dial}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false}>
          <DialFace tone={tone}>{children}</DialFace>
        </View>
      </GestureDetector>
      <View style={[styles.overlay, selectedAdjustment.isDisabled && DISABLED_STYLE]}>
        {targets.map((target) => (
          <TargetArc key={target.adjustment.label} target={target} currentFraction={currentFraction} />
        ))}
        {dot && <View style={[styles.dot, { left: dot.x, top: dot.y, backgroundColor: colors.text }]} />}
      </View>
      <View style={styles.buttons}>
        <StepButton isFilled adjustment={selectedAdjustment} direction={-1} />
        <StepButton isFilled adjustment={selectedAdjustment} direction={1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignSelf: 'center' },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  content: { flex: 1, padding: 2 * DIAL_STROKE - 4, paddingTop: 24, alignItems: 'center', justifyContent: 'center' },
  thumbTarget: {
    position: 'absolute',
    zIndex: 1,
    left: -MIN_TARGET_SIZE / 2,
    top: -MIN_TARGET_SIZE / 2,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 4,
    backgroundColor: THUMB_COLOR,
    boxShadow: THUMB_SHADOW,
  },
  dot: { position: 'absolute', width: 8, height: 8, margin: -4, borderRadius: 4, opacity: 0.7, pointerEvents: 'none' },
  buttons: { position: 'absolute', bottom: 28, alignSelf: 'center', flexDirection: 'row', gap: 20 },
});
