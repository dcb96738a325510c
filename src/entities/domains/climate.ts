import { getNumberAttribute, getStringAttribute } from '../attributes';
import type { EntityState } from '../entity-state';
import { formatDegrees, formatNumber, formatPercent } from '../format-number';
import { joinSummary } from '../format-text';
import type { DisplayContext, Tone } from '../presentation';
import { getTableValue, type Table } from '../table';
import { getModeLabel } from '../translations';
import {
  createAttributePredictor,
  createFieldPredictor,
  createStatePredictor,
  POWER_BEHAVIOR,
  type DomainDefinition,
} from './definition';

/** The modes other than `off`, in the order in which they are offered. */
export const HVAC_MODE_ICONS: Table<string> = {
  heat: 'fire',
  cool: 'snowflake',
  heat_cool: 'sun-snowflake-variant',
  auto: 'thermostat-auto',
  dry: 'water-percent',
  fan_only: 'fan',
};

const HVAC_ACTION_TONES: Table<Tone> = { heating: 'heat', preheating: 'heat', cooling: 'cool' };

function formatTarget(entity: EntityState, locale: string): string | null {
  const temperature = getNumberAttribute(entity, 'temperature');
  const low = getNumberAttribute(entity, 'target_temp_low');
  const high = getNumberAttribute(entity, 'target_temp_high');
  const hasRange = low !== null && high !== null;
  if (hasRange && (temperature === null || entity.state === 'heat_cool'))
    return `${formatNumber(low, locale)}–${formatDegrees(high, locale)}`;
  return temperature === null ? null : formatDegrees(temperature, locale);
}

export function getHvacAction(climate: EntityState): string | null {
  return climate.state === 'off' ? null : getStringAttribute(climate, 'hvac_action');
}

function getClimateSummary(climate: EntityState, stateLabel: string, context: DisplayContext): string {
  if (climate.state === 'off') return stateLabel;
  const target = formatTarget(climate, context.locale);
  const action = getHvacAction(climate);
  if (action !== 'heating' && action !== 'cooling') return joinSummary(stateLabel, target);
  const actionLabel = getModeLabel(climate, 'hvac_action', context) ?? stateLabel;
  // The English "to" would not fit a label in the hub's other languages.
  const isEnglishLabel = actionLabel.toLowerCase() === action;
  return target && isEnglishLabel ? `${actionLabel} to ${target}` : joinSummary(actionLabel, target);
}

export const CLIMATE: DomainDefinition = {
  label: 'Climate',
  icon: 'thermostat',
  stateIcons: HVAC_MODE_ICONS,
  getStateLabel: (_, state) => (state === 'heat_cool' ? 'Heat/Cool' : undefined),
  getSummary: getClimateSummary,
  tones: { heat: 'heat', cool: 'cool', heat_cool: 'fan', auto: 'fan', dry: 'fan', fan_only: 'fan' },
  getCurrentTone: (climate) => getTableValue(HVAC_ACTION_TONES, getHvacAction(climate)),
  predictors: {
    turn_off: createStatePredictor('off'),
    set_hvac_mode: createFieldPredictor('hvac_mode'),
    set_temperature: createAttributePredictor('temperature', 'target_temp_low', 'target_temp_high'),
    set_humidity: createAttributePredictor('humidity'),
    set_fan_mode: createAttributePredictor('fan_mode'),
    set_preset_mode: createAttributePredictor('preset_mode'),
    set_swing_mode: createAttributePredictor('swing_mode'),
    set_swing_horizontal_mode: createAttributePredictor('swing_horizontal_mode'),
  },
};

export const WATER_HEATER: DomainDefinition = {
  label: 'Water heaters',
  icon: 'water-boiler',
  stateIcons: { off: 'water-boiler-off' },
  getSummary: (heater, stateLabel, { locale }) =>
    joinSummary(stateLabel, heater.state === 'off' ? null : formatTarget(heater, locale)),
  getTone: (_, state) => (state === 'off' ? 'neutral' : 'heat'),
  predictors: {
    turn_off: createStatePredictor('off'),
    set_temperature: createAttributePredictor('temperature'),
    set_operation_mode: (_, { operation_mode }) =>
      typeof operation_mode === 'string' ? { state: operation_mode, attributes: { operation_mode } } : null,
    set_away_mode: (_, data) => ({ attributes: { away_mode: data.away_mode ? 'on' : 'off' } }),
  },
};

export const HUMIDIFIER: DomainDefinition = {
  ...POWER_BEHAVIOR,
  label: 'Humidifiers',
  icon: 'air-humidifier',
  stateIcons: { off: 'air-humidifier-off' },
  tones: { on: 'cool' },
  getSummary(humidifier, stateLabel, { locale }) {
    const target = humidifier.state === 'on' ? getNumberAttribute(humidifier, 'humidity') : null;
    return target === null ? stateLabel : joinSummary(stateLabel, formatPercent(target, locale));
  },
  predictors: {
    ...POWER_BEHAVIOR.predictors,
    set_humidity: createAttributePredictor('humidity'),
    set_mode: createAttributePredictor('mode'),
  },
};
