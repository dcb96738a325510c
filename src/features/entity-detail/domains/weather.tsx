import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatAttributeValue,
  formatDegrees,
  getNumberAttribute,
  hasFeature,
  WEATHER_FEATURES,
} from '../../../entities';
import type { ForecastType } from '../../../hub/forecast';
import { SegmentedControl, SPACING, Surface, Text } from '../../../ui';
import { Card } from '../controls/cards';
import { Hero, StateBadge, StateHeader } from '../controls/hero';
import { useDetail } from '../detail-context';
import { ForecastList } from './forecast-list';

const FORECAST_TYPES = [
  { value: 'daily', label: 'Daily', feature: WEATHER_FEATURES.daily },
  { value: 'twice_daily', label: 'Day and night', feature: WEATHER_FEATURES.twiceDaily },
  { value: 'hourly', label: 'Hourly', feature: WEATHER_FEATURES.hourly },
] as const;

const READINGS = [
  { name: 'humidity', label: 'Humidity' },
  { name: 'wind_speed', label: 'Wind' },
  { name: 'pressure', label: 'Pressure' },
];

export function WeatherControls(): ReactNode {
  const { entity, presentation, home } = useDetail();
  const [chosenType, setChosenType] = useState<ForecastType | null>(null);
  const types = FORECAST_TYPES.filter(({ feature }) => hasFeature(entity, feature));
  const type = chosenType ?? types[0]?.value;
  const temperature = getNumberAttribute(entity, 'temperature');
  const readings = READINGS.filter(({ name }) => getNumberAttribute(entity, name) !== null);
  return (
    <>
      <Hero>
        <StateBadge size={140} />
        {temperature === null ? (
          <StateHeader />
        ) : (
          <StateHeader title={formatDegrees(temperature, home.locale)} caption={presentation.stateLabel} />
        )}
      </Hero>
      {readings.length > 0 && (
        <Surface isPadded style={styles.readings}>
          {readings.map(({ name, label }) => (
            <View key={name} accessible style={styles.reading}>
              <Text variant="state" isSecondary>
                {label}
              </Text>
              <Text variant="section">{formatAttributeValue(entity, name, entity.attributes[name], home)}</Text>
            </View>
          ))}
        </Surface>
      )}
      {type && (
        <Card
          title="Forecast"
          accessory={
            types.length > 1 && (
              <SegmentedControl label="Forecast period" options={types} value={type} onChange={setChosenType} />
            )
          }
        >
          <ForecastList key={type} type={type} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  reading: { flexGrow: 1, alignItems: 'center' },
});
