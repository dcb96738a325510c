export * from './attributes';
export { getDomainIcon, getDomainLabel } from './domains';
export { getHvacAction, HVAC_MODE_ICONS } from './domains/climate';
export { isDimmable } from './domains/light';
export { isMeasurement, isTemporalSensor } from './domains/sensor';
export { getWeatherIcon } from './domains/weather';
export * from './entity-actions';
export * from './entity-state';
export * from './features';
export * from './format-attribute';
export {
  appendUnit,
  formatDegrees,
  formatMeasurement,
  formatNumber,
  formatPercent,
  parseNumericState,
} from './format-number';
export { formatIdentifier, getShortName } from './format-text';
export { formatAge, formatDateTime, formatDuration, formatTimeAgo, parseDuration } from './format-time';
export { parseIconName } from './icons';
export * from './present-entity';
export type * from './presentation';
export * from './service-call';
export * from './service-labels';
