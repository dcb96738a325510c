import { type ScaleTime, scaleTime } from 'd3-scale';
import { DateTime } from 'luxon';
import { type ReactNode, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { TimeRange } from '../../hub/history';
import { useHome } from '../../runtime/hooks';
import { IconButton, Text, Touchable, useTheme } from '../../ui';
import type { Period } from './periods';

/** Applies until the first layout. */
const INITIAL_PLOT_WIDTH = 280;
const TICK_LABEL_WIDTH = 64;
const MIN_TICK_INSET = 8;

export interface TimeScale {
  width: number;
  scale: ScaleTime<number, number>;
  onLayout(event: LayoutChangeEvent): void;
}

/** Maps `range` to the width of the view that gets `onLayout`. */
export function useTimeScale({ startMs, endMs }: TimeRange): TimeScale {
  const [width, setWidth] = useState(INITIAL_PLOT_WIDTH);
  const scale = useMemo(() => scaleTime([startMs, endMs], [0, width]).clamp(true), [startMs, endMs, width]);
  return { width, scale, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}

function TimeAxis({ timeScale: { scale, width }, period }: { timeScale: TimeScale; period: Period }): ReactNode {
  const { locale } = useHome();
  const ticks = useMemo(
    () =>
      scale
        .ticks(period.tickCount)
        .map((date) => ({
          x: scale(date),
          label: DateTime.fromJSDate(date).toLocaleString(period.tickFormat, { locale }),
        }))
        .filter(({ x }) => x >= MIN_TICK_INSET && x <= width - MIN_TICK_INSET),
    [scale, width, period, locale],
  );
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(({ x, label }) => (
        <Text
          key={x}
          variant="caption"
          isSecondary
          isCentered
          maxFontSizeMultiplier={1.2}
          style={[styles.tick, { left: x - TICK_LABEL_WIDTH / 2 }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

export interface ScrubAreaProps {
  label: string;
  period: Period;
  timeScale: TimeScale;
  /** Where to draw the cursor. */
  cursorMs: number | null;
  onScrub(timeMs: number | null): void;
  children: ReactNode;
}

/** A plot above its time axis. A drag scrubs until it ends, and a tap or the D-pad's centre key leaves the cursor. */
export function ScrubArea({ label, period, timeScale, cursorMs, onScrub, children }: ScrubAreaProps): ReactNode {
  const { colors } = useTheme();
  const { scale, width, onLayout } = timeScale;
  const scrubTo = (x: number): void => onScrub(scale.invert(x).getTime());
  const drag = usePanGesture({
    testID: 'history-scrubber',
    runOnJS: true,
    activeOffsetX: [-8, 8],
    failOffsetY: [-16, 16],
    onUpdate: ({ x }) => scrubTo(x),
    onDeactivate: () => onScrub(null),
  });
  return (
    <View onLayout={onLayout} style={styles.plot}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <Touchable aria-label={label} onPress={(event) => scrubTo(event.nativeEvent.locationX || width)}>
          <View style={styles.content}>
            {children}
            {cursorMs !== null && (
              <View style={[styles.cursor, { left: scale(cursorMs) - 1, backgroundColor: colors.text }]} />
            )}
          </View>
        </Touchable>
      </GestureDetector>
      <TimeAxis timeScale={timeScale} period={period} />
    </View>
  );
}

export interface ScrubLabelProps {
  value: string;
  caption: string;
  scrubMs: number;
  /** The ascending times that the buttons step through. */
  stopsMs: number[];
  onScrub(timeMs: number | null): void;
}

/** The value under the cursor, with buttons that move it. */
export function ScrubLabel({ value, caption, scrubMs, stopsMs, onScrub }: ScrubLabelProps): ReactNode {
  const earlierMs = stopsMs.filter((timeMs) => timeMs < scrubMs).at(-1) ?? scrubMs;
  const laterMs = stopsMs.find((timeMs) => timeMs > scrubMs) ?? scrubMs;
  return (
    <View style={styles.label}>
      <View accessible aria-live="polite" aria-label={`${value}, ${caption}`} style={styles.plot}>
        <Text variant="state" isSecondary>
          {caption}
        </Text>
        <Text variant="appBar">{value}</Text>
      </View>
      <IconButton icon="chevron-left" label="Earlier" onPress={() => onScrub(earlierMs)} />
      <IconButton icon="chevron-right" label="Later" onPress={() => onScrub(laterMs)} />
      <IconButton icon="close" label="Hide value" onPress={() => onScrub(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
  // Touches go to the parent, so that `locationX` is relative to the plot.
  content: { pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1.5, borderRadius: 1 },
  axis: { height: 20, marginTop: 6 },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH },
  label: { flexDirection: 'row', alignItems: 'center' },
});
