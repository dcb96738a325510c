import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ServerConnection } from '../../connection/server-connection';
import type { Scheduler } from '../../platform/core';
import { useRuntime } from '../../runtime/context';
import { useConnection, useHome } from '../../runtime/hooks';
import { useHubQuery } from '../controls';
import { createLinePath } from './chart-geometry';
import { getHistorySource } from './history-source';
import type { Series } from './series';
import { SparklineLoader } from './sparkline-loader';
import { useRefetchAfterChange } from './use-refetch-after-change';

const STALE_TIME_MS = 15 * 60_000;
const STROKE_WIDTH = 2;

const loaders = new WeakMap<ServerConnection, SparklineLoader>();

function getLoader(connection: ServerConnection, scheduler: Scheduler): SparklineLoader {
  const loader = loaders.get(connection) ?? new SparklineLoader(connection, scheduler);
  loaders.set(connection, loader);
  return loader;
}

/** Maps `value` to the part of `size` in which the stroke is not clipped. */
function scaleValue(value: number, min: number, max: number, size: number): number {
  const fraction = max === min ? 0.5 : (value - min) / (max - min);
  return STROKE_WIDTH + fraction * (size - 2 * STROKE_WIDTH);
}

function createSparklinePath({ segments, figures }: Series, width: number, height: number): string {
  const startMs = segments[0]?.[0]?.timeMs ?? 0;
  const endMs = segments.at(-1)?.at(-1)?.timeMs ?? 0;
  return createLinePath(segments, {
    getX: (timeMs) => scaleValue(timeMs, startMs, endMs, width),
    getY: (value) => height - scaleValue(value, figures.min, figures.max, height),
  });
}

export interface SparklineProps {
  entityId: string;
  color: string;
  width: number;
  height: number;
}

/** The last 24 hours of a numeric entity. It is decorative, and renders nothing while it has no data. */
export const Sparkline = memo(function Sparkline({ entityId, color, width, height }: SparklineProps): ReactNode {
  const { scheduler } = useRuntime().platform;
  const home = useHome();
  const entity = useConnection().entities.get(entityId);
  const source = entity && getHistorySource(entity, home);
  const isEnabled = source?.kind === 'numeric' && !source.attribute;
  const { data: series, refetch } = useHubQuery(
    ['sparkline', entityId],
    async (connection) => (isEnabled ? getLoader(connection, scheduler).loadSeries(entityId) : null),
    { staleTimeMs: STALE_TIME_MS, isEnabled },
  );
  useRefetchAfterChange(entityId, STALE_TIME_MS, refetch);

  if (!series) return null;
  return (
    <Svg aria-hidden testID="sparkline" width={width} height={height}>
      <Path
        d={createSparklinePath(series, width, height)}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
