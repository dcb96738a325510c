import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { DURATION_MS } from '../../../ui';

/**
 * Colours a card from its left edge to `level` percent, and animates both. A transition needs no worklet, so it is
 * cheaper to mount and to update than `DraggedFill`. Key it by entity, or a recycled card animates from the last one.
 */
export function CardFill({ color, level = 100 }: { color: string; level?: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.fill,
        {
          backgroundColor: color,
          transform: [{ scaleX: level / 100 }],
          transitionProperty: ['backgroundColor', 'transform'],
          transitionDuration: isMotionReduced ? 0 : DURATION_MS.change,
        },
      ]}
    />
  );
}

/** Follows a finger on the UI thread. */
export function DraggedFill({ color, level }: { color: string; level: SharedValue<number> }): ReactNode {
  const scale = useAnimatedStyle(() => ({ transform: [{ scaleX: level.get() / 100 }] }));
  return <Animated.View style={[styles.fill, { backgroundColor: color }, scale]} />;
}

const styles = StyleSheet.create({ fill: { ...StyleSheet.absoluteFill, transformOrigin: 'left' } });
