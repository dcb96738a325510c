import { Canvas, Rect } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type EntityState,
  formatDuration,
  formatPercent,
  formatState,
  getStateTone,
  isInactiveState,
  isMissingState,
  type Tone,
} from '../../entities';
import { useHome } from '../../runtime/hooks';
import { ACCENTS, MIN_TARGET_SIZE, Text, type Theme, useTheme } from '../../ui';
import type { TimelineHistory } from './load-history';
import { formatMoment, type Period } from './periods';
import { ScrubArea, ScrubLabel, useTimeScale } from './scrubber';

const MAX_LEGEND_ROW_COUNT = 8;
const NO_BREAK_SPACE = '\u00A0';
const SPARE_TONES: Tone[] = ['cool', 'secure', 'media', 'heat', 'fan', 'on', 'transition', 'alert'];

/** Gives each state its tone on a card. A state without one, or whose tone is taken, gets a spare tone. */
function assignColors(entity: EntityState, states: string[], { colors }: Theme): Map<string, string> {
  const usedTones = new Set<Tone>();
  function selectColor(state: string): string {
    if (isMissingState(state)) return colors.card;
    const ownTone = getStateTone(entity, state);
    if (ownTone === 'neutral' && isInactiveState(state)) return colors.raised;
    const tone = [ownTone, ...SPARE_TONES].find((candidate) => candidate !== 'neutral' && !usedTones.has(candidate));
    if (!tone) return colors.secondaryText;
    usedTones.add(tone);
    return ACCENTS[tone];
  }
  return new Map(states.map((state) => [state, selectColor(state)]));
}

export interface TimelineChartProps {
  entity: EntityState;
  history: TimelineHistory;
  period: Period;
}

export function TimelineChart({ entity, history, period }: TimelineChartProps): ReactNode {
  const { periods, totals } = history.timeline;
  const theme = useTheme();
  const home = useHome();
  const timeScale = useTimeScale(history.range);
  const { scale, width } = timeScale;
  const [scrubMs, setScrubMs] = useState<number | null>(null);

  const stateColors = assignColors(
    entity,
    totals.map(({ state }) => state),
    theme,
  );
  const recordedMs = totals.reduce((sum, { durationMs }) => sum + durationMs, 0);
  const describeDuration = (state: string, durationMs: number): string =>
    `${formatState(entity, state, home)} for ${formatDuration(durationMs / 1000).replaceAll(' ', NO_BREAK_SPACE)}`;
  const selected = scrubMs === null ? undefined : periods.filter(({ bar }) => bar.startMs <= scrubMs).at(-1);
  const headline = totals.find(({ state }) => !isInactiveState(state) && !isMissingState(state)) ?? totals[0];
  const border = { borderColor: theme.colors.divider };

  return (
    <>
      <View style={styles.summary}>
        {scrubMs !== null ? (
          <ScrubLabel
            value={selected ? describeDuration(selected.state, selected.endMs - selected.startMs) : 'No data'}
            caption={formatMoment(selected?.startMs ?? scrubMs, home.locale)}
            scrubMs={selected?.bar.startMs ?? scrubMs}
            stopsMs={periods.map(({ bar }) => bar.startMs)}
            onScrub={setScrubMs}
          />
        ) : (
          <>
            <Text variant="state" isSecondary>{`In the last ${period.name}`}</Text>
            <Text variant="appBar">{headline && describeDuration(headline.state, headline.durationMs)}</Text>
          </>
        )}
      </View>
      <View style={styles.row}>
        <ScrubArea
          label={`Timeline of the last ${period.name}`}
          period={period}
          timeScale={timeScale}
          cursorMs={scrubMs}
          onScrub={setScrubMs}
        >
          <View style={[styles.track, border]}>
            <Canvas style={{ width, height: MIN_TARGET_SIZE }}>
              {periods.map(({ state, bar }) => (
                <Rect
                  key={bar.startMs}
                  x={scale(bar.startMs)}
                  y={0}
                  width={scale(bar.endMs) - scale(bar.startMs)}
                  height={MIN_TARGET_SIZE}
                  color={stateColors.get(state)}
                />
              ))}
              {theme.isHighContrast &&
                periods.map(({ bar }) => (
                  <Rect
                    key={bar.startMs}
                    x={scale(bar.startMs) - 1}
                    y={0}
                    width={1}
                    height={MIN_TARGET_SIZE}
                    color={theme.colors.text}
                  />
                ))}
            </Canvas>
          </View>
        </ScrubArea>
      </View>
      {totals.slice(0, MAX_LEGEND_ROW_COUNT).map(({ state, durationMs }) => (
        <View
          key={state}
          accessible
          aria-label={describeDuration(state, durationMs)}
          style={[styles.row, styles.legendRow]}
        >
          <View style={[styles.swatch, border, { backgroundColor: stateColors.get(state) }]} />
          <Text numberOfLines={2} style={[styles.stateLabel, theme.hasLargeFont && styles.wideStateLabel]}>
            {formatState(entity, state, home)}
          </Text>
          <Text variant="label">{formatDuration(durationMs / 1000)}</Text>
          <Text variant="state" isSecondary style={styles.share}>
            {formatPercent((100 * durationMs) / recordedMs, home.locale)}
          </Text>
        </View>
      ))}
      {totals.length > MAX_LEGEND_ROW_COUNT && (
        <Text variant="state" isSecondary>{`And ${totals.length - MAX_LEGEND_ROW_COUNT} more`}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  // The border lies outside the plot's width, so that it covers no bar.
  track: { marginHorizontal: -1, borderRadius: 8, borderWidth: 1, overflow: 'hidden' },
  swatch: { width: 16, height: 16, borderRadius: 5, borderWidth: 1 },
  legendRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  stateLabel: { flex: 1 },
  // Moves the figures to a line of their own.
  wideStateLabel: { minWidth: '85%' },
  share: { minWidth: 40, textAlign: 'right' },
});
