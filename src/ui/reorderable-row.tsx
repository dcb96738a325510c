import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from './button';
import { useOverlays } from './overlays';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

export function moveItem<T>(items: readonly T[], fromIndex: number, toIndex: number): T[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

export interface ReorderableRowProps {
  name: string;
  index: number;
  itemCount: number;
  onMove(fromIndex: number, toIndex: number): void;
  children: ReactNode;
}

/** A row with a drag handle. A tap on the handle offers the same moves as buttons. Rows must be of similar height. */
export function ReorderableRow({ name, index, itemCount, onMove, children }: ReorderableRowProps): ReactNode {
  const { colors } = useTheme();
  const { showMenu } = useOverlays();
  const [rowHeight, setRowHeight] = useState(60);
  const offset = useSharedValue(0);

  /** True until the frame after a drag, since the release that ends it can also press the handle. */
  const isDraggingRef = useRef(false);

  function startDrag(): void {
    isDraggingRef.current = true;
  }

  function endDrag(translationY: number, isCancelled: boolean): void {
    requestAnimationFrame(() => {
      isDraggingRef.current = false;
    });
    const toIndex = Math.max(0, Math.min(itemCount - 1, index + Math.round(translationY / rowHeight)));
    if (!isCancelled && toIndex !== index) onMove(index, toIndex);
  }

  const drag = usePanGesture({
    testID: `drag-${name}`,
    activeOffsetY: [-4, 4],
    onActivate: () => {
      'worklet';
      scheduleOnRN(startDrag);
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(translationY);
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      offset.set(0);
      scheduleOnRN(endDrag, translationY, canceled);
    },
  });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
    zIndex: offset.get() === 0 ? 0 : 1,
    backgroundColor: offset.get() === 0 ? 'transparent' : colors.raised,
  }));

  function showMoves(): void {
    if (isDraggingRef.current) return;
    const isFirst = index === 0;
    const isLast = index === itemCount - 1;
    showMenu(name, [
      { title: 'Move to top', icon: 'arrow-collapse-up', isDisabled: isFirst, onPress: () => onMove(index, 0) },
      { title: 'Move up', icon: 'arrow-up', isDisabled: isFirst, onPress: () => onMove(index, index - 1) },
      { title: 'Move down', icon: 'arrow-down', isDisabled: isLast, onPress: () => onMove(index, index + 1) },
      {
        title: 'Move to bottom',
        icon: 'arrow-collapse-down',
        isDisabled: isLast,
        onPress: () => onMove(index, itemCount - 1),
      },
    ]);
  }

  return (
    <Animated.View
      onLayout={(event) => setRowHeight(event.nativeEvent.layout.height)}
      style={[{ flexDirection: 'row', alignItems: 'center', paddingEnd: 4, borderRadius: RADIUS.field }, dragStyle]}
    >
      <View style={{ flex: 1 }}>{children}</View>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <IconButton
            icon="drag-horizontal-variant"
            label={`Move ${name}`}
            color={colors.secondaryText}
            onPress={showMoves}
          />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
