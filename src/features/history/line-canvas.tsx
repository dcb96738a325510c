import { Canvas, Circle, DashPathEffect, Line, LinearGradient, Path } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { addAlpha, useTheme } from '../../ui';
import { type ChartScales, createAreaPath, createExtentPath, createLinePath } from './chart-geometry';
import type { ChartPoint } from './series';

export interface LineCanvasProps {
  segments: ChartPoint[][];
  scales: ChartScales;
  gridValues: [number, number, number];
  /** Drawn as a dashed line. */
  referenceValue: number | null;
  selectedPoint: ChartPoint | null;
  width: number;
  height: number;
}

export function LineCanvas(props: LineCanvasProps): ReactNode {
  const { segments, scales, gridValues, referenceValue, selectedPoint, width, height } = props;
  const { colors } = useTheme();
  const baseValue = gridValues[0];
  const paths = useMemo(
    () => ({
      line: createLinePath(segments, scales),
      area: createAreaPath(segments, scales, baseValue),
      extent: segments[0]?.[0]?.extent && createExtentPath(segments, scales),
    }),
    [segments, scales, baseValue],
  );
  const getLevelEnds = (value: number) => ({
    p1: { x: 0, y: scales.getY(value) },
    p2: { x: width, y: scales.getY(value) },
  });
  const marker = selectedPoint && { cx: scales.getX(selectedPoint.timeMs), cy: scales.getY(selectedPoint.value) };

  return (
    <Canvas style={{ width, height }}>
      {gridValues.map((value, index) => (
        <Line key={index} {...getLevelEnds(value)} color={colors.divider} strokeWidth={1} />
      ))}
      <Path path={paths.area}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: height }}
          colors={[addAlpha(colors.primary, 0.35), addAlpha(colors.primary, 0.02)]}
        />
      </Path>
      {paths.extent && <Path path={paths.extent} color={addAlpha(colors.primary, 0.3)} />}
      {referenceValue !== null && (
        <Line {...getLevelEnds(referenceValue)} color={colors.secondaryText} strokeWidth={1}>
          <DashPathEffect intervals={[4, 4]} />
        </Line>
      )}
      <Path
        path={paths.line}
        color={colors.primary}
        style="stroke"
        strokeWidth={2}
        strokeJoin="round"
        strokeCap="round"
      />
      {marker && <Circle {...marker} r={7} color={colors.card} />}
      {marker && <Circle {...marker} r={5} color={colors.primary} />}
    </Canvas>
  );
}
