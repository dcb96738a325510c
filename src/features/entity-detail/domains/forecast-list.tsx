import { DateTime } from 'luxon';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDegrees, formatPercent, formatState, getWeatherIcon } from '../../../entities';
import {
  createForecastSubscription,
  type ForecastPeriod,
  type ForecastType,
  parseForecastEvent,
} from '../../../hub/forecast';
import { ACCENTS, Icon, Text, useTheme } from '../../../ui';
import { getFraction, type Range } from '../controls/range';
import { SubscriptionStatus } from '../controls/subscription-status';
import { useDetail } from '../detail-context';
import { useHubSubscription } from '../use-hub-subscription';

const MAX_PERIOD_COUNT = 24;

function formatPeriod({ datetime, is_daytime }: ForecastPeriod, type: ForecastType, locale: string): string {
  const start = DateTime.fromISO(datetime, { locale });
  if (type === 'hourly') return start.toLocaleString(DateTime.TIME_SIMPLE);
  const weekday = start.toLocaleString({ weekday: 'short' });
  return type === 'twice_daily' && is_daytime === false ? `${weekday} night` : weekday;
}

function ForecastRow({ period, type, range }: { period: ForecastPeriod; type: ForecastType; range: Range }): ReactNode {
  const { colors, hasLargeFont } = useTheme();
  const { entity, home } = useDetail();
  const { condition, temperature, templow, precipitation_probability: rainChance } = period;
  const formatTemperature = (value: number | null): string =>
    value === null ? '' : formatDegrees(Math.round(value), home.locale);
  const name = formatPeriod(period, type, home.locale);
  const rainText = rainChance ? formatPercent(rainChance, home.locale) : '';
  const description = [
    name,
    condition && formatState(entity, condition, home),
    [templow, temperature].map(formatTemperature).filter(Boolean).join(' to '),
    rainText && `${rainText} chance of precipitation`,
  ];
  const temperatureStyle = [styles.temperature, hasLargeFont && styles.largeTemperature];
  const startFraction = getFraction(templow ?? temperature ?? range.min, range);
  const endFraction = getFraction(temperature ?? range.min, range);
  return (
    <View accessible aria-label={description.filter(Boolean).join(', ')} style={styles.row}>
      <Text variant="name" style={styles.name}>
        {name}
      </Text>
      <View style={styles.condition}>
        {condition && <Icon name={getWeatherIcon(condition)} />}
        <Text variant="caption" color={colors.tones.cool.text}>
          {rainText}
        </Text>
      </View>
      <Text isSecondary style={temperatureStyle}>
        {formatTemperature(templow)}
      </Text>
      {!hasLargeFont && (
        <View style={[styles.track, { backgroundColor: colors.raised }]}>
          <View style={{ flex: startFraction }} />
          {temperature !== null && <View style={[styles.bar, { flex: Math.max(0, endFraction - startFraction) }]} />}
          <View style={{ flex: 1 - endFraction }} />
        </View>
      )}
      <Text variant="name" style={temperatureStyle}>
        {formatTemperature(temperature)}
      </Text>
    </View>
  );
}

export function ForecastList({ type }: { type: ForecastType }): ReactNode {
  const { entityId } = useDetail().entity;
  const command = useMemo(() => createForecastSubscription(entityId, type), [entityId, type]);
  const subscription = useHubSubscription(command, parseForecastEvent);
  if (!subscription.data) return <SubscriptionStatus subscription={subscription} subject="the forecast" />;

  const periods = subscription.data
    .filter(({ datetime }) => DateTime.fromISO(datetime).isValid)
    .slice(0, MAX_PERIOD_COUNT);
  if (periods.length === 0) return <Text isSecondary>This weather service has no forecast right now.</Text>;
  const temperatures = periods
    .flatMap(({ temperature, templow }) => [temperature, templow])
    .filter((value) => value !== null);
  const range = { min: Math.min(...temperatures), max: Math.max(...temperatures), step: 1 };
  return (
    <View>
      {periods.map((period, index) => (
        <ForecastRow key={index} period={period} type={type} range={range} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 3 },
  condition: { flex: 3, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  temperature: { minWidth: 32, textAlign: 'right' },
  largeTemperature: { minWidth: 52 },
  track: { flex: 4, height: 8, borderRadius: 4, flexDirection: 'row' },
  bar: { minWidth: 8, borderRadius: 4, backgroundColor: ACCENTS.transition },
});
