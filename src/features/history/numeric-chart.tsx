import { scaleLinear } from 'd3-scale';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { appendUnit, formatNumber } from '../../entities';
import { useHome } from '../../runtime/hooks';
import { Icon, MIN_TARGET_SIZE, Text, useTheme } from '../../ui';
import { useHubQuery } from '../controls';
import { getGridValues } from './chart-geometry';
import type { NumericSource } from './history-source';
import { LineCanvas } from './line-canvas';
import { loadPreviousAverage, type NumericHistory } from './load-history';
import { formatMoment, type Period } from './periods';
import { ScrubArea, ScrubLabel, useTimeScale } from './scrubber';
import { findNearestPoint } from './series';

const PLOT_HEIGHT = 148;
/** Keeps the marker and the outer value labels inside the plot. */
const PLOT_INSET = 8;
const STOP_COUNT = 48;
/** The most digits that `formatNumber` shows without a precision. */
const DEFAULT_PRECISION = 2;
const COMPARISON_STALE_TIME_MS = 15 * 60_000;

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="state" isSecondary>
        {label}
      </Text>
      <Text variant="appBar">{value}</Text>
    </View>
  );
}

interface ComparisonProps {
  average: number;
  previousAverage: number;
  period: Period;
  precision: number;
  formatValue(value: number): string;
}

function Comparison({ average, previousAverage, period, precision, formatValue }: ComparisonProps): ReactNode {
  const { colors } = useTheme();
  // The difference is that of the two averages as they are shown.
  const difference = Number(average.toFixed(precision)) - Number(previousAverage.toFixed(precision));
  const direction = difference > 0 ? { word: 'above', icon: 'trending-up' } : { word: 'below', icon: 'trending-down' };
  const relation = difference === 0 ? 'The same as' : `${formatValue(Math.abs(difference))} ${direction.word}`;
  return (
    <View accessible style={styles.comparison}>
      <Icon name={difference === 0 ? 'trending-neutral' : direction.icon} size={20} color={colors.primary} />
      <View style={styles.comparisonText}>
        <Text variant="label">{`${relation} the previous ${period.name}`}</Text>
        <Text variant="state" isSecondary>{`The average then was ${formatValue(previousAverage)} (dashed line).`}</Text>
      </View>
    </View>
  );
}

export interface NumericChartProps {
  entityId: string;
  source: NumericSource;
  history: NumericHistory;
  period: Period;
}

export function NumericChart({ entityId, source, history, period }: NumericChartProps): ReactNode {
  const { series, range, basis } = history;
  const { min, average, max, sum } = series.figures;
  const home = useHome();
  const [scrubMs, setScrubMs] = useState<number | null>(null);
  const { data: previousAverage = null } = useHubQuery(
    ['previous-average', entityId, period.label],
    (connection) => loadPreviousAverage(connection, entityId, source, history),
    { staleTimeMs: COMPARISON_STALE_TIME_MS },
  );

  const precision = source.attribute ? 1 : home.getDisplayEntry(entityId)?.precision;
  const formatValue = (value: number): string => appendUnit(formatNumber(value, home.locale, precision), source.unit);

  const timeScale = useTimeScale(range);
  const gridValues = getGridValues(Math.min(min, previousAverage ?? min), Math.max(max, previousAverage ?? max));
  const [lowValue, , highValue] = gridValues;
  const scales = useMemo(
    () => ({ getX: timeScale.scale, getY: scaleLinear([lowValue, highValue], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]) }),
    [timeScale.scale, lowValue, highValue],
  );
  const gridPrecision = Math.max(0, -Math.floor(Math.log10(gridValues[1] - lowValue) + 1e-9));

  const stopIntervalMs = period.durationMs / STOP_COUNT;
  const selectedPoint = scrubMs === null ? null : findNearestPoint(series, scrubMs, stopIntervalMs / 4);
  const cursorMs = selectedPoint?.timeMs ?? scrubMs;

  return (
    <>
      <View style={styles.summary}>
        {scrubMs === null ? (
          <View style={styles.figures}>
            <Figure label="Min" value={formatValue(min)} />
            <Figure label="Average" value={formatValue(average)} />
            <Figure label="Max" value={formatValue(max)} />
          </View>
        ) : (
          <ScrubLabel
            value={selectedPoint ? formatValue(selectedPoint.value) : 'No data'}
            caption={formatMoment(cursorMs ?? scrubMs, home.locale)}
            scrubMs={scrubMs}
            stopsMs={Array.from({ length: STOP_COUNT + 1 }, (_, index) => range.startMs + index * stopIntervalMs)}
            onScrub={setScrubMs}
          />
        )}
      </View>
      <View style={styles.chart}>
        <ScrubArea
          label={`Chart of the last ${period.name}`}
          period={period}
          timeScale={timeScale}
          cursorMs={cursorMs}
          onScrub={setScrubMs}
        >
          <LineCanvas
            segments={series.segments}
            scales={scales}
            gridValues={gridValues}
            referenceValue={previousAverage}
            selectedPoint={selectedPoint}
            width={timeScale.width}
            height={PLOT_HEIGHT}
          />
        </ScrubArea>
        <View aria-hidden style={styles.valueAxis}>
          {[...gridValues].reverse().map((value, index) => (
            <Text key={index} variant="caption" isSecondary maxFontSizeMultiplier={1.2}>
              {formatNumber(value, home.locale, min === max ? undefined : gridPrecision)}
              {source.unit?.startsWith('°') && '°'}
            </Text>
          ))}
        </View>
      </View>
      {previousAverage !== null && (
        <Comparison
          average={average}
          previousAverage={previousAverage}
          period={period}
          precision={precision ?? DEFAULT_PRECISION}
          formatValue={formatValue}
        />
      )}
      {basis !== 'states' && (
        <Text variant="state" isSecondary>
          {basis === 'hourlyMeans'
            ? "From your hub's hourly statistics. It doesn't keep every reading this long."
            : `Change per hour, from your hub's hourly statistics. Total: ${formatValue(sum)}.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  figure: { flexGrow: 1 },
  chart: { flexDirection: 'row', gap: 8 },
  valueAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  comparison: { flexDirection: 'row', gap: 8 },
  comparisonText: { flex: 1 },
});
