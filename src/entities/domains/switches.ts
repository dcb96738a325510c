import { getDeviceClass, getNumberAttribute, getStringAttribute, hasFeature } from '../attributes';
import type { EntityState, StatePrediction } from '../entity-state';
import { FAN_FEATURES, SIREN_FEATURES } from '../features';
import { clampLevel, formatPercent } from '../format-number';
import { joinSummary } from '../format-text';
import type { ServiceCall } from '../service-call';
import { getModeLabel } from '../translations';
import {
  createAttributePredictor,
  createPowerCall,
  createPowerPredictors,
  createSupportedCall,
  pickFields,
  POWER_BEHAVIOR,
  type DomainDefinition,
} from './definition';

export const SWITCH: DomainDefinition = {
  ...POWER_BEHAVIOR,
  label: 'Switches',
  icon: 'toggle-switch-variant',
  stateIcons: { off: 'toggle-switch-variant-off' },
  getIcon(entity) {
    if (getDeviceClass(entity) !== 'outlet') return undefined;
    return entity.state === 'on' ? 'power-plug' : 'power-plug-off';
  },
};

export const INPUT_BOOLEAN: DomainDefinition = {
  ...POWER_BEHAVIOR,
  label: 'Toggles',
  icon: 'check-circle-outline',
  stateIcons: { off: 'close-circle-outline' },
};

function getFanLevel(fan: EntityState): number | null {
  if (!hasFeature(fan, FAN_FEATURES.speed)) return null;
  if (fan.state !== 'on') return 0;
  const percentage = getNumberAttribute(fan, 'percentage');
  return percentage === null ? null : clampLevel(percentage);
}

function predictFanSpeed(_: EntityState, { percentage }: ServiceCall['data']): StatePrediction {
  if (typeof percentage !== 'number') return { state: 'on' };
  return { state: percentage > 0 ? 'on' : 'off', attributes: { percentage } };
}

export const FAN: DomainDefinition = {
  label: 'Fans',
  icon: 'fan',
  stateIcons: { off: 'fan-off' },
  tones: { on: 'fan' },
  getLevel: getFanLevel,
  getSummary(fan, stateLabel, context) {
    if (fan.state !== 'on') return stateLabel;
    const level = getFanLevel(fan);
    return joinSummary(
      stateLabel,
      level ? formatPercent(level, context.locale) : getModeLabel(fan, 'preset_mode', context),
    );
  },
  createLevelCall: (fan, percentage) => createSupportedCall(fan, 'set_percentage', FAN_FEATURES.speed, { percentage }),
  getDefaultAction: (fan) =>
    fan.state === 'on'
      ? createSupportedCall(fan, 'turn_off', FAN_FEATURES.turnOff)
      : createSupportedCall(fan, 'turn_on', FAN_FEATURES.turnOn),
  predictors: {
    ...createPowerPredictors(predictFanSpeed),
    set_percentage: predictFanSpeed,
    set_preset_mode: (_, data) => ({ state: 'on', attributes: pickFields(data, ['preset_mode']) }),
    oscillate: createAttributePredictor('oscillating'),
    set_direction: createAttributePredictor('direction'),
  },
};

export const SIREN: DomainDefinition = {
  label: 'Sirens',
  icon: 'bullhorn',
  tones: { on: 'alert' },
  getDefaultAction: (siren) =>
    siren.state === 'on'
      ? createSupportedCall(siren, 'turn_off', SIREN_FEATURES.turnOff)
      : createSupportedCall(siren, 'turn_on', SIREN_FEATURES.turnOn),
  predictors: createPowerPredictors(),
};

export const REMOTE: DomainDefinition = {
  ...POWER_BEHAVIOR,
  label: 'Remotes',
  icon: 'remote',
  stateIcons: { off: 'remote-off' },
  tones: { on: 'media' },
  getSummary: (remote, stateLabel) =>
    joinSummary(stateLabel, remote.state === 'on' ? getStringAttribute(remote, 'current_activity') : null),
  predictors: createPowerPredictors((_, { activity }) =>
    typeof activity === 'string' ? { state: 'on', attributes: { current_activity: activity } } : { state: 'on' },
  ),
};

export const GROUP: DomainDefinition = {
  ...POWER_BEHAVIOR,
  label: 'Groups',
  icon: 'google-circles-communities',
  // A group takes the states of its members' domain.
  tones: { on: 'on', open: 'cool', locked: 'secure', unlocked: 'alert', home: 'secure', problem: 'alert' },
  getStateLabel: (_, state) => (state === 'not_home' ? 'Away' : undefined),
  // The `group` domain has no power services of its own.
  getDefaultAction: (group) =>
    group.state === 'on' || group.state === 'off' ? { ...createPowerCall(group), domain: 'homeassistant' } : null,
};
