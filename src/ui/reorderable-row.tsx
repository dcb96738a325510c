import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { createMoveItems, DragHandle } from './drag-handle';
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
  const translationY = useSharedValue(0);
  const moveTo = (toIndex: number): void => onMove(index, toIndex);

  function endDrag(offsetY: number, isCancelled: boolean): void {
    const toIndex = Math.max(0, Math.min(itemCount - 1, index + Math.round(offsetY / rowHeight)));
    if (!isCancelled && toIndex !== index) moveTo(toIndex);
  }

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translationY.get() }],
    zIndex: translationY.get() === 0 ? 0 : 1,
    backgroundColor: translationY.get() === 0 ? 'transparent' : colors.raised,
  }));

  return (
    <Animated.View onLayout={(event) => setRowHeight(event.nativeEvent.layout.height)} style={[styles.row, dragStyle]}>
      <View style={styles.content}>{children}</View>
      <DragHandle
        name={name}
        translationY={translationY}
        onDragEnd={endDrag}
        onPress={() => showMenu(name, createMoveItems(index, itemCount, moveTo))}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4, borderRadius: RADIUS.field },
  content: { flex: 1 },
});
