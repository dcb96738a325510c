import { getNumberAttribute } from '../attributes';
import { formatDegrees } from '../format-number';
import { joinSummary } from '../format-text';
import { getTableValue, type Table } from '../table';
import type { DomainDefinition } from './definition';

const DEFAULT_ICON = 'weather-partly-cloudy';

export const WEATHER_CONDITIONS: Table<{ label: string; icon: string }> = {
  'clear-night': { label: 'Clear night', icon: 'weather-night' },
  cloudy: { label: 'Cloudy', icon: 'weather-cloudy' },
  exceptional: { label: 'Exceptional', icon: 'alert-circle-outline' },
  fog: { label: 'Fog', icon: 'weather-fog' },
  hail: { label: 'Hail', icon: 'weather-hail' },
  lightning: { label: 'Lightning', icon: 'weather-lightning' },
  'lightning-rainy': { label: 'Thunderstorm', icon: 'weather-lightning-rainy' },
  partlycloudy: { label: 'Partly cloudy', icon: 'weather-partly-cloudy' },
  pouring: { label: 'Heavy rain', icon: 'weather-pouring' },
  rainy: { label: 'Rainy', icon: 'weather-rainy' },
  snowy: { label: 'Snowy', icon: 'weather-snowy' },
  'snowy-rainy': { label: 'Sleet', icon: 'weather-snowy-rainy' },
  sunny: { label: 'Sunny', icon: 'weather-sunny' },
  windy: { label: 'Windy', icon: 'weather-windy' },
  'windy-variant': { label: 'Windy and cloudy', icon: 'weather-windy-variant' },
};

/** `condition` is the state of a weather entity or the `condition` of a forecast. */
export function getWeatherIcon(condition: string): string {
  return getTableValue(WEATHER_CONDITIONS, condition)?.icon ?? DEFAULT_ICON;
}

export const WEATHER: DomainDefinition = {
  label: 'Weather',
  icon: DEFAULT_ICON,
  getIcon: (weather) => getWeatherIcon(weather.state),
  getStateLabel: (_, state) => getTableValue(WEATHER_CONDITIONS, state)?.label,
  getSummary(weather, stateLabel, { locale }) {
    const temperature = getNumberAttribute(weather, 'temperature');
    return joinSummary(stateLabel, temperature === null ? null : formatDegrees(temperature, locale));
  },
};

export const SUN: DomainDefinition = {
  label: 'Sun',
  icon: 'white-balance-sunny',
  stateIcons: { below_horizon: 'weather-night' },
  tones: { above_horizon: 'on' },
};
