import { getDeviceClass, getNumberAttribute } from '../attributes';
import type { EntityState, StatePrediction } from '../entity-state';
import { COVER_FEATURES, VALVE_FEATURES } from '../features';
import { clampLevel, formatPercent } from '../format-number';
import { joinSummary } from '../format-text';
import type { ServiceCall } from '../service-call';
import { getTableValue, type Table } from '../table';
import { createSupportedCall, createTransitionPredictor, type DomainDefinition } from './definition';

export const COVER_ICONS: Table<{ open: string; closed: string }> = {
  awning: { open: 'awning-outline', closed: 'awning' },
  blind: { open: 'blinds-horizontal', closed: 'blinds-horizontal-closed' },
  curtain: { open: 'curtains', closed: 'curtains-closed' },
  damper: { open: 'circle-outline', closed: 'circle-slice-8' },
  door: { open: 'door-open', closed: 'door-closed' },
  garage: { open: 'garage-open', closed: 'garage' },
  gate: { open: 'gate-open', closed: 'gate' },
  shade: { open: 'roller-shade', closed: 'roller-shade-closed' },
  shutter: { open: 'window-shutter-open', closed: 'window-shutter' },
};

function getPosition(entity: EntityState): number | null {
  const position = getNumberAttribute(entity, 'current_position');
  return position === null ? null : clampLevel(position);
}

function predictOpen(entity: EntityState): StatePrediction | null {
  const isFullyOpen = entity.state === 'open' && (getPosition(entity) ?? 100) === 100;
  return isFullyOpen ? null : { state: 'opening' };
}

/** Includes the requested position, so that a slider stays where it was released. */
function predictPosition(entity: EntityState, { position }: ServiceCall['data']): StatePrediction | null {
  const currentPosition = getPosition(entity);
  if (typeof position !== 'number' || currentPosition === null || position === currentPosition) return null;
  return { state: position > currentPosition ? 'opening' : 'closing', attributes: { current_position: position } };
}

function predictTilt(tiltPosition: unknown): StatePrediction | null {
  return typeof tiltPosition === 'number' ? { attributes: { current_tilt_position: tiltPosition } } : null;
}

/** Covers and valves differ only in the names of their services. */
function createPositionBehavior(domain: 'cover' | 'valve', features: typeof VALVE_FEATURES): Partial<DomainDefinition> {
  return {
    tones: { open: 'cool', opening: 'transition', closing: 'transition' },
    getLevel: getPosition,
    getSummary(entity, stateLabel, { locale }) {
      const position = getPosition(entity);
      const isPartlyOpen = position !== null && position > 0 && position < 100;
      return isPartlyOpen ? joinSummary(stateLabel, formatPercent(position, locale)) : stateLabel;
    },
    createLevelCall: (entity, position) =>
      createSupportedCall(entity, `set_${domain}_position`, features.position, { position }),
    getDefaultAction(entity) {
      const open = createSupportedCall(entity, `open_${domain}`, features.open);
      const close = createSupportedCall(entity, `close_${domain}`, features.close);
      const stop = createSupportedCall(entity, `stop_${domain}`, features.stop);
      const calls = { closed: open, open: close, opening: stop ?? close, closing: stop ?? open };
      return getTableValue(calls, entity.state) ?? null;
    },
    predictors: {
      [`open_${domain}`]: predictOpen,
      [`close_${domain}`]: createTransitionPredictor('closing', 'closed'),
      [`set_${domain}_position`]: predictPosition,
    },
  };
}

const COVER_BEHAVIOR = createPositionBehavior('cover', COVER_FEATURES);

export const COVER: DomainDefinition = {
  ...COVER_BEHAVIOR,
  label: 'Covers',
  icon: 'window-open',
  stateIcons: { closed: 'window-closed' },
  getIcon: (cover) => getTableValue(COVER_ICONS, getDeviceClass(cover))?.[cover.state === 'closed' ? 'closed' : 'open'],
  predictors: {
    ...COVER_BEHAVIOR.predictors,
    set_cover_tilt_position: (_, data) => predictTilt(data.tilt_position),
  },
};

export const VALVE: DomainDefinition = {
  ...createPositionBehavior('valve', VALVE_FEATURES),
  label: 'Valves',
  icon: 'valve',
  stateIcons: { open: 'valve-open', closed: 'valve-closed' },
};
