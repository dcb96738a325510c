import { getBooleanAttribute, getNumberAttribute, getStringAttribute } from '../attributes';
import type { EntityState } from '../entity-state';
import { LAWN_MOWER_FEATURES, VACUUM_FEATURES } from '../features';
import { formatPercent } from '../format-number';
import { joinSummary } from '../format-text';
import {
  createAttributePredictor,
  createStatePredictor,
  createSupportedCall,
  createTransitionPredictor,
  type DomainDefinition,
} from './definition';

export const VACUUM: DomainDefinition = {
  label: 'Vacuums',
  icon: 'robot-vacuum',
  stateIcons: { error: 'robot-vacuum-alert' },
  tones: { cleaning: 'fan', returning: 'transition', paused: 'transition', error: 'alert' },
  getDefaultAction(vacuum) {
    if (vacuum.state === 'error' || vacuum.state === 'unknown') return null;
    if (vacuum.state !== 'cleaning' && vacuum.state !== 'returning')
      return createSupportedCall(vacuum, 'start', VACUUM_FEATURES.start);
    return (
      createSupportedCall(vacuum, 'pause', VACUUM_FEATURES.pause) ??
      createSupportedCall(vacuum, 'stop', VACUUM_FEATURES.stop)
    );
  },
  predictors: {
    start: createStatePredictor('cleaning'),
    clean_spot: createStatePredictor('cleaning'),
    pause: createTransitionPredictor('paused', 'docked'),
    stop: createTransitionPredictor('idle', 'docked'),
    return_to_base: createTransitionPredictor('returning', 'docked'),
    set_fan_speed: createAttributePredictor('fan_speed'),
  },
};

export const LAWN_MOWER: DomainDefinition = {
  label: 'Lawn mowers',
  icon: 'robot-mower',
  tones: { mowing: 'fan', returning: 'transition', paused: 'transition', error: 'alert' },
  getDefaultAction(mower) {
    if (mower.state === 'error' || mower.state === 'unknown') return null;
    if (mower.state !== 'mowing' && mower.state !== 'returning')
      return createSupportedCall(mower, 'start_mowing', LAWN_MOWER_FEATURES.start);
    return (
      createSupportedCall(mower, 'pause', LAWN_MOWER_FEATURES.pause) ??
      createSupportedCall(mower, 'dock', LAWN_MOWER_FEATURES.dock)
    );
  },
  predictors: {
    start_mowing: createStatePredictor('mowing'),
    pause: createTransitionPredictor('paused', 'docked'),
    stop: createTransitionPredictor('idle', 'docked'),
    dock: createTransitionPredictor('returning', 'docked'),
  },
};

function isInstalling(update: EntityState): boolean {
  return getBooleanAttribute(update, 'in_progress') === true;
}

export const UPDATE: DomainDefinition = {
  label: 'Updates',
  icon: 'package',
  stateIcons: { on: 'package-up' },
  tones: { on: 'cool' },
  getCurrentTone: (update) => (isInstalling(update) ? 'transition' : undefined),
  getStateLabel: (_, state) => (state === 'on' ? 'Update available' : 'Up to date'),
  getSummary(update, stateLabel, { locale }) {
    if (isInstalling(update)) {
      const percent = getNumberAttribute(update, 'update_percentage');
      return joinSummary('Installing', percent === null ? null : formatPercent(percent, locale));
    }
    const skippedVersion = getStringAttribute(update, 'skipped_version');
    if (update.state === 'off' && skippedVersion) return joinSummary('Skipped', skippedVersion);
    return joinSummary(stateLabel, update.state === 'on' ? getStringAttribute(update, 'latest_version') : null);
  },
  predictors: {
    install: () => ({ attributes: { in_progress: true } }),
    skip: (update) => ({ state: 'off', attributes: { skipped_version: update.attributes.latest_version } }),
    clear_skipped: (update) =>
      getStringAttribute(update, 'skipped_version') ? { state: 'on', attributes: { skipped_version: null } } : null,
  },
};
