import { getDeviceClass, getStringAttribute } from '../attributes';
import type { EntityState } from '../entity-state';
import { formatMeasurement, parseNumericState } from '../format-number';
import { formatDateTime, formatDuration } from '../format-time';
import type { DisplayContext } from '../presentation';
import { getTableValue, type Table } from '../table';
import type { DomainDefinition } from './definition';

const MAX_DEFAULT_PRECISION = 3;
const SECONDS_PER_UNIT: Table<number> = { s: 1, min: 60, h: 3600, d: 86_400 };
const TEMPORAL_CLASSES = new Set(['date', 'timestamp', 'uptime']);

export const SENSOR_ICONS: Table<string> = {
  apparent_power: 'flash',
  aqi: 'air-filter',
  atmospheric_pressure: 'gauge',
  carbon_dioxide: 'molecule-co2',
  carbon_monoxide: 'molecule-co',
  current: 'current-ac',
  data_rate: 'transmission-tower',
  data_size: 'database',
  date: 'calendar',
  distance: 'arrow-left-right',
  duration: 'progress-clock',
  energy: 'lightning-bolt',
  energy_storage: 'car-battery',
  frequency: 'sine-wave',
  gas: 'meter-gas',
  humidity: 'water-percent',
  illuminance: 'brightness-5',
  irradiance: 'sun-wireless',
  moisture: 'water-percent',
  monetary: 'cash',
  ph: 'ph',
  pm1: 'molecule',
  pm10: 'molecule',
  pm25: 'molecule',
  power: 'flash',
  power_factor: 'angle-acute',
  precipitation: 'weather-rainy',
  precipitation_intensity: 'weather-pouring',
  pressure: 'gauge',
  signal_strength: 'wifi',
  sound_pressure: 'ear-hearing',
  speed: 'speedometer',
  temperature: 'thermometer',
  timestamp: 'clock-outline',
  uptime: 'clock-start',
  volatile_organic_compounds: 'molecule',
  voltage: 'sine-wave',
  volume: 'cup-water',
  water: 'water',
  weight: 'weight',
  wind_direction: 'compass-outline',
  wind_speed: 'weather-windy',
};

function getBatteryIcon(state: string): string {
  const percent = parseNumericState(state);
  if (percent === null) return 'battery-unknown';
  if (percent <= 5) return 'battery-alert-variant-outline';
  return percent >= 95 ? 'battery' : `battery-${Math.round(percent / 10) * 10}`;
}

/** The hub's rule for a numeric sensor. Other digits, such as a postcode or a version, are text. */
export function isMeasurement(entity: EntityState, context: DisplayContext): boolean {
  return (
    getStringAttribute(entity, 'unit_of_measurement') !== null ||
    getStringAttribute(entity, 'state_class') !== null ||
    context.getDisplayEntry(entity.entityId)?.precision !== undefined
  );
}

export function isTemporalSensor(sensor: EntityState): boolean {
  return TEMPORAL_CLASSES.has(getDeviceClass(sensor) ?? '');
}

/** Formats `state` as a number with the entity's unit, or returns null when it is not a measurement. */
export function formatMeasurementState(entity: EntityState, state: string, context: DisplayContext): string | null {
  const value = parseNumericState(state);
  if (value === null || !isMeasurement(entity, context)) return null;
  const reportedPrecision = state.split('.')[1]?.length ?? 0;
  return formatMeasurement(value, entity, context, Math.min(reportedPrecision, MAX_DEFAULT_PRECISION));
}

function formatDurationState(sensor: EntityState, state: string): string | null {
  const value = parseNumericState(state);
  const unitSeconds = getTableValue(SECONDS_PER_UNIT, getStringAttribute(sensor, 'unit_of_measurement'));
  if (value === null || unitSeconds === undefined) return null;
  // Below one minute, the measurement keeps its fraction.
  return Math.abs(value * unitSeconds) < 60 ? null : formatDuration(value * unitSeconds);
}

export const SENSOR: DomainDefinition = {
  label: 'Sensors',
  icon: 'eye',
  getIcon(sensor) {
    const deviceClass = getDeviceClass(sensor);
    return deviceClass === 'battery' ? getBatteryIcon(sensor.state) : getTableValue(SENSOR_ICONS, deviceClass);
  },
  formatValue(sensor, state, context) {
    if (isTemporalSensor(sensor)) return formatDateTime(state, context.locale);
    const duration = getDeviceClass(sensor) === 'duration' ? formatDurationState(sensor, state) : null;
    return duration ?? formatMeasurementState(sensor, state, context);
  },
  // Only the states of an enum sensor are identifiers. Other text, such as a network name, is shown as reported.
  getStateLabel: (sensor, state) => (getDeviceClass(sensor) === 'enum' ? undefined : state),
};
