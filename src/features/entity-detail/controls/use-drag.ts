import { useEffect } from 'react';
import {
  type PanGesture,
  type PanGestureActiveEvent,
  type TapGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from '../../../ui';
import { clamp, getFraction, getValueAt } from './range';
import type { Adjustment } from './use-adjustment';

/** In dp. A drag must activate before the scroll view around it does. */
const ACTIVATION_OFFSET: [number, number] = [-3, 3];
/** On a horizontal slider, the axis on which the finger first moves this far decides between a drag and a scroll. */
const SCROLL_OFFSET: [number, number] = [-6, 6];

export interface Drag {
  gesture: PanGesture;
  /** The position of the thumb, from 0 to 1. It follows the finger on the UI thread, and otherwise the value. */
  fraction: SharedValue<number>;
}

/** `getEventFraction` is a worklet. It also receives the thumb's position at the start of the drag and its current one. */
export function useDrag(
  adjustment: Adjustment,
  direction: 'horizontal' | 'free',
  getEventFraction: (event: PanGestureActiveEvent, startFraction: number, currentFraction: number) => number,
): Drag {
  const { label, value, range, limits, isDisabled, updateDrag, finishDrag, cancelDrag } = adjustment;
  const restingFraction = getFraction(value ?? range.min, range);
  const minFraction = getFraction(limits.min, range);
  const maxFraction = getFraction(limits.max, range);
  const fraction = useSharedValue(restingFraction);
  const startFraction = useSharedValue(0);
  const dragValue = useSharedValue<number | null>(null);

  useEffect(() => {
    if (dragValue.get() === null) fraction.set(withTiming(restingFraction, { duration: DURATION_MS.change }));
  }, [dragValue, fraction, restingFraction, adjustment.isHeld]);

  const isHorizontal = direction === 'horizontal';
  const gesture = usePanGesture({
    activeOffsetX: isHorizontal ? SCROLL_OFFSET : ACTIVATION_OFFSET,
    activeOffsetY: isHorizontal ? undefined : ACTIVATION_OFFSET,
    failOffsetY: isHorizontal ? SCROLL_OFFSET : undefined,
    testID: `drag-${label}`,
    enabled: !isDisabled,
    onActivate: () => {
      'worklet';
      startFraction.set(fraction.get());
    },
    onUpdate: (event) => {
      'worklet';
      const newFraction = clamp(getEventFraction(event, startFraction.get(), fraction.get()), minFraction, maxFraction);
      const newValue = clamp(getValueAt(newFraction, range), limits.min, limits.max);
      fraction.set(newFraction);
      if (newValue === dragValue.get()) return;
      dragValue.set(newValue);
      scheduleOnRN(updateDrag, newValue);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const lastValue = dragValue.get();
      dragValue.set(null);
      if (lastValue === null) return;
      fraction.set(withTiming(getFraction(lastValue, range), { duration: DURATION_MS.change }));
      if (canceled) scheduleOnRN(cancelDrag);
      else scheduleOnRN(finishDrag, lastValue);
    },
  });
  return { gesture, fraction };
}

/** Sets the value at a tapped point. `getPointFraction` is a worklet that returns null for a point off the track. */
export function useTrackTap(
  { label, range, limits, isDisabled, finishDrag }: Adjustment,
  getPointFraction: (point: { x: number; y: number }) => number | null,
): TapGesture {
  return useTapGesture({
    testID: `tap-${label}`,
    enabled: !isDisabled,
    maxDistance: 10,
    onActivate: (event) => {
      'worklet';
      const fraction = getPointFraction(event);
      if (fraction !== null) scheduleOnRN(finishDrag, clamp(getValueAt(fraction, range), limits.min, limits.max));
    },
  });
}
