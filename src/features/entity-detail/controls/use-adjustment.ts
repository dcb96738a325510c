import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import { useRuntime } from '../../../runtime/context';
import { useObservable } from '../../../runtime/hooks';
import { createThrottle } from '../../controls';
import { useDetail } from '../detail-context';
import { clamp, getFraction, type Range, snapValue } from './range';
import { type SendOptions, ValueSender } from './value-sender';

export interface AdjustmentOptions extends SendOptions {
  label: string;
  /** The hub's value, or null when it reports none. */
  value: number | null;
  range: Range;
  /** Narrows the values that can be chosen, without changing the scale. */
  limits?: { min?: number | null; max?: number | null };
  formatValue(value: number): string;
}

/** A number that the user changes with a slider, a dial or buttons. */
export interface Adjustment {
  label: string;
  value: number | null;
  text: string;
  range: Range;
  limits: { min: number; max: number };
  isDisabled: boolean;
  /** The user has changed the value, and the hub has not caught up yet. */
  isHeld: boolean;
  /** False on a TV, where an accessible view takes the D-pad's focus and only the buttons can change the value. */
  isSliderAccessible: boolean;
  updateDrag(value: number): void;
  finishDrag(value: number): void;
  cancelDrag(): void;
  stepValue(direction: 1 | -1): void;
}

export function useAdjustment(options: AdjustmentOptions): Adjustment {
  const { scheduler, device } = useRuntime().platform;
  const { isDisabled, onButtonCall } = useDetail();
  const [sender] = useState(() => new ValueSender(scheduler, createThrottle, options));
  useEffect(() => {
    sender.setOptions(options);
    // After the unmount, a pending value is still sent, but nothing would report the end of a movement.
    return () => sender.setOptions({ ...options, isMoving: false });
  });
  useEffect(() => onButtonCall.subscribe(sender.releaseValue), [onButtonCall, sender]);

  const { label, range } = options;
  const heldValue = useObservable(sender.heldValue);
  const value = heldValue ?? options.value;
  const limits = { min: options.limits?.min ?? range.min, max: options.limits?.max ?? range.max };
  return {
    label,
    value,
    text: value === null ? '–' : options.formatValue(value),
    range,
    limits,
    isDisabled,
    isHeld: heldValue !== null,
    isSliderAccessible: !device.info.isTv,
    updateDrag(newValue) {
      if (newValue === limits.min || newValue === limits.max) device.vibrate('limit');
      sender.updateDrag(newValue);
    },
    finishDrag: sender.finishDrag,
    cancelDrag: sender.releaseValue,
    stepValue(direction) {
      const oldValue = sender.heldValue.get() ?? value;
      const steppedValue = (oldValue ?? limits.min) + direction * (range.buttonStep ?? range.step);
      const newValue = clamp(snapValue(steppedValue, range), limits.min, limits.max);
      if (isDisabled || newValue === oldValue) return;
      device.vibrate('toggle');
      sender.stepTo(newValue);
    },
  };
}

/** The role, value and actions with which a screen reader operates `adjustment`. */
export function getSliderProps(adjustment: Adjustment): ViewProps {
  const { label, value, text, range, isDisabled, isSliderAccessible, stepValue } = adjustment;
  return {
    accessible: isSliderAccessible,
    role: 'slider',
    'aria-label': label,
    'aria-disabled': isDisabled,
    // Android accepts only integers here.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(getFraction(value ?? range.min, range) * 100),
    'aria-valuetext': value === null ? 'Unknown' : text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => stepValue(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
