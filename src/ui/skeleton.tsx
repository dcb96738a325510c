import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';

export interface SkeletonProps {
  rowCount?: number;
  columnCount?: number;
  rowHeight?: number;
}

/** Blocks in the shape of the content that is loading. */
export function Skeleton({ rowCount = 4, columnCount = 1, rowHeight = 72 }: SkeletonProps): ReactNode {
  const { colors, outline } = useTheme();
  const blockStyle = {
    flex: 1,
    height: rowHeight,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
    ...outline,
  };
  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ gap: SPACING.gap }}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={{ flexDirection: 'row', gap: SPACING.gap, opacity: 1 - rowIndex / (rowCount + 1) }}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={blockStyle} />
          ))}
        </View>
      ))}
    </View>
  );
}
