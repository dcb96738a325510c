import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from './button';
import type { MenuItem } from './dialogs';
import { useTheme } from './theme';

/** The moves of a drag as menu items, for the item at `index`. */
export function createMoveItems(index: number, itemCount: number, moveTo: (toIndex: number) => void): MenuItem[] {
  const lastIndex = itemCount - 1;
  const isFirst = index === 0;
  const isLast = index === lastIndex;
  return [
    { title: 'Move to top', icon: 'arrow-collapse-up', isDisabled: isFirst, onPress: () => moveTo(0) },
    { title: 'Move up', icon: 'arrow-up', isDisabled: isFirst, onPress: () => moveTo(index - 1) },
    { title: 'Move down', icon: 'arrow-down', isDisabled: isLast, onPress: () => moveTo(index + 1) },
    { title: 'Move to bottom', icon: 'arrow-collapse-down', isDisabled: isLast, onPress: () => moveTo(lastIndex) },
  ];
}

export interface DragHandleProps {
  /** The name of the item that the handle moves. */
  name: string;
  /** Follows the finger on the UI thread, and is 0 outside a drag. */
  translationY: SharedValue<number>;
  onDragStart?(): void;
  onDragUpdate?(offsetY: number): void;
  onDragEnd(offsetY: number, isCancelled: boolean): void;
  /** Offers the same moves as buttons. */
  onPress(): void;
}

export function DragHandle(props: DragHandleProps): ReactNode {
  const { name, translationY, onDragStart, onDragUpdate, onDragEnd, onPress } = props;
  const { colors } = useTheme();
  /** True until the frame after a drag, since the release that ends it can also press the handle. */
  const isDraggingRef = useRef(false);

  function startDrag(): void {
    isDraggingRef.current = true;
    onDragStart?.();
  }

  function endDrag(offsetY: number, isCancelled: boolean): void {
    requestAnimationFrame(() => {
      isDraggingRef.current = false;
    });
    onDragEnd(offsetY, isCancelled);
    translationY.set(0);
  }

  const gesture = usePanGesture({
    testID: `drag-${name}`,
    activeOffsetY: [-4, 4],
    onActivate: () => {
      'worklet';
      scheduleOnRN(startDrag);
    },
    onUpdate: (event) => {
      'worklet';
      translationY.set(event.translationY);
      if (onDragUpdate) scheduleOnRN(onDragUpdate, event.translationY);
    },
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(endDrag, event.translationY, event.canceled);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <IconButton
          icon="drag-horizontal-variant"
          label={`Move ${name}`}
          color={colors.secondaryText}
          onPress={() => {
            if (!isDraggingRef.current) onPress();
          }}
        />
      </View>
    </GestureDetector>
  );
}
