import { getNumberAttribute, getStringListAttribute } from '../attributes';
import type { EntityState, StatePrediction } from '../entity-state';
import { clampLevel, formatPercent } from '../format-number';
import { joinSummary } from '../format-text';
import { createServiceCall, type ServiceCall } from '../service-call';
import { createPowerPredictors, pickFields, POWER_BEHAVIOR, type DomainDefinition } from './definition';

const MAX_BRIGHTNESS = 255;
const COLOR_MODES_BY_FIELD = { color_temp_kelvin: 'color_temp', hs_color: 'hs', rgb_color: 'rgb' };

export function isDimmable(light: EntityState): boolean {
  const modes = getStringListAttribute(light, 'supported_color_modes');
  if (modes.length === 0) return getNumberAttribute(light, 'brightness') !== null;
  return modes.some((mode) => mode !== 'onoff' && mode !== 'unknown');
}

function getLevel(light: EntityState): number | null {
  if (!isDimmable(light)) return null;
  if (light.state !== 'on') return 0;
  const brightness = getNumberAttribute(light, 'brightness');
  // Brightness 1 rounds to 0 %, which would read as off.
  return brightness === null ? null : Math.max(1, clampLevel((brightness / MAX_BRIGHTNESS) * 100));
}

function predictTurnOn(_: EntityState, data: ServiceCall['data']): StatePrediction {
  const attributes = pickFields(data, ['brightness', 'effect', ...Object.keys(COLOR_MODES_BY_FIELD)]);
  if (typeof data.brightness_pct === 'number')
    attributes.brightness = Math.round((data.brightness_pct * MAX_BRIGHTNESS) / 100);
  if (attributes.brightness === 0) return { state: 'off' };
  for (const [field, mode] of Object.entries(COLOR_MODES_BY_FIELD)) {
    if (field in attributes) attributes.color_mode = mode;
  }
  return Object.keys(attributes).length > 0 ? { state: 'on', attributes } : { state: 'on' };
}

export const LIGHT: DomainDefinition = {
  ...POWER_BEHAVIOR,
  label: 'Lights',
  icon: 'lightbulb',
  stateIcons: { off: 'lightbulb-outline' },
  getLevel,
  getSummary(light, stateLabel, { locale }) {
    const level = getLevel(light);
    return level ? joinSummary(stateLabel, formatPercent(level, locale)) : stateLabel;
  },
  createLevelCall(light, level) {
    if (!isDimmable(light)) return null;
    return level === 0
      ? createServiceCall(light.entityId, 'turn_off')
      : createServiceCall(light.entityId, 'turn_on', { brightness_pct: level });
  },
  predictors: createPowerPredictors(predictTurnOn),
};
