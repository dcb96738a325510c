import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS, Icon, RADIUS, useTheme } from '../../ui';

const DELETE_DISTANCE = 110;

export interface SwipeToDeleteProps {
  testID: string;
  onDelete(): void;
  children: ReactNode;
}

/** Deletes on a swipe in either direction. `children` must offer a button that does the same. */
export function SwipeToDelete({ testID, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { fill, text } = useTheme().colors.tones.alert;
  const offset = useSharedValue(0);
  const swipe = usePanGesture({
    testID,
    activeOffsetX: [-16, 16],
    failOffsetY: [-12, 12],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      // The card also returns after a deletion, which can fail.
      offset.set(withTiming(0, { duration: DURATION_MS.change }));
      if (!canceled && Math.abs(translationX) >= DELETE_DISTANCE) scheduleOnRN(onDelete);
    },
  });
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: offset.get() === 0 ? 0 : 1 }));

  return (
    <View style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: fill }, backgroundStyle]}>
        <Icon name="trash-can-outline" color={text} />
        <Icon name="trash-can-outline" color={text} />
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={cardStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  background: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: 28 },
});
