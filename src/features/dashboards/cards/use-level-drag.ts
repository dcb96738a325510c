import { useEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type PanGestureConfig, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createLevelCall, getDomain } from '../../../entities';
import { useRuntime } from '../../../runtime/context';
import { useConnection } from '../../../runtime/hooks';
import { createThrottle, useRunAction } from '../../controls';

/** A finger must move this far sideways, and less than this vertically, before a scroll becomes a drag. */
const ACTIVATION_DISTANCE = 12;
/** Lifting the finger after a drag can also arrive as a press. */
const PRESS_SUPPRESSION_MS = 300;
/** A motor gets only the final position: it cannot follow a finger, and a garage door asks for confirmation. */
const MOTORISED_DOMAINS = new Set(['cover', 'valve']);

export interface LevelDrag {
  gesture: ReturnType<typeof usePanGesture>;
  /** The level under the finger, on the UI thread. */
  dragLevel: SharedValue<number>;
  /** The same level for React. Null outside a drag. */
  previewLevel: number | null;
  /** The card's width is the distance from 0 to 100. */
  onLayout(event: LayoutChangeEvent): void;
  /** Runs `handlePress`, unless the press is part of a drag. */
  filterPress(handlePress: () => void): void;
  /** The same for a long press, after which the rest of the touch changes no level. */
  filterLongPress(handleLongPress: () => void): void;
  /** Sends one level at once. */
  setLevel(level: number): void;
}

export function useLevelDrag(entityId: string, level: number, isEnabled: boolean): LevelDrag {
  const { scheduler, device } = useRuntime().platform;
  const { entities } = useConnection();
  const runAction = useRunAction();
  const [previewLevel, setPreviewLevel] = useState<number | null>(null);
  const dragLevel = useSharedValue(level);
  const currentLevel = useSharedValue(level);
  const startLevel = useSharedValue(0);
  const width = useSharedValue(1);
  const isLongPressed = useSharedValue(false);
  const suppressedUntilMs = useRef(0);

  const throttle = useMemo(
    () =>
      createThrottle<number>(scheduler, (nextLevel) => {
        const entity = entities.get(entityId);
        const call = entity && createLevelCall(entity, nextLevel);
        if (call) void runAction(call, { isSilent: true });
      }),
    [scheduler, entities, entityId, runAction],
  );
  useEffect(() => throttle.cancel, [throttle]);
  useEffect(() => currentLevel.set(level), [currentLevel, level]);

  // A new config is sent to the native handler and its worklets are copied to the UI thread, so it omits `level`.
  const gestureConfig = useMemo((): PanGestureConfig => {
    function updateDrag(nextLevel: number): void {
      suppressedUntilMs.current = Infinity;
      setPreviewLevel(nextLevel);
      if (nextLevel === 0 || nextLevel === 100) device.vibrate('limit');
      if (!MOTORISED_DOMAINS.has(getDomain(entityId))) throttle.update(nextLevel);
    }

    function finishDrag(finalLevel: number | null): void {
      suppressedUntilMs.current = scheduler.getTimeMs() + PRESS_SUPPRESSION_MS;
      if (finalLevel === null) throttle.cancel();
      else throttle.finish(finalLevel);
      setPreviewLevel(null);
    }

    return {
      testID: `level-${entityId}`,
      enabled: isEnabled,
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onBegin: () => {
        'worklet';
        isLongPressed.set(false);
      },
      onActivate: () => {
        'worklet';
        startLevel.set(currentLevel.get());
        dragLevel.set(currentLevel.get());
      },
      onUpdate: ({ translationX }) => {
        'worklet';
        if (isLongPressed.get()) return;
        const nextLevel = Math.round(Math.min(100, Math.max(0, startLevel.get() + (100 * translationX) / width.get())));
        if (nextLevel === dragLevel.get()) return;
        dragLevel.set(nextLevel);
        scheduleOnRN(updateDrag, nextLevel);
      },
      onDeactivate: ({ canceled }) => {
        'worklet';
        scheduleOnRN(finishDrag, canceled || isLongPressed.get() ? null : dragLevel.get());
      },
    };
  }, [entityId, isEnabled, device, scheduler, throttle, currentLevel, dragLevel, isLongPressed, startLevel, width]);
  const gesture = usePanGesture(gestureConfig);

  function filterPress(handlePress: () => void): void {
    if (scheduler.getTimeMs() >= suppressedUntilMs.current) handlePress();
  }

  return {
    gesture,
    dragLevel,
    previewLevel,
    onLayout: ({ nativeEvent }) => width.set(nativeEvent.layout.width),
    filterPress,
    filterLongPress: (handleLongPress) =>
      filterPress(() => {
        isLongPressed.set(true);
        handleLongPress();
      }),
    setLevel: throttle.finish,
  };
}
