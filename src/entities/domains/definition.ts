import { hasFeature } from '../attributes';
import type { EntityState, StatePrediction } from '../entity-state';
import type { CodeFormat, DisplayContext, Tone } from '../presentation';
import { createServiceCall, type ServiceCall } from '../service-call';
import type { Table } from '../table';

export type Predictor = (entity: EntityState, data: ServiceCall['data']) => StatePrediction | null;

/**
 * How one domain is shown and operated. Only `getIcon` receives unavailable entities, and `formatValue` and
 * `getStateLabel` never receive the states `unavailable` and `unknown`.
 */
export interface DomainDefinition {
  /** The plural name of the domain's entities. */
  label: string;
  icon: string;
  stateIcons?: Table<string>;
  /** Takes precedence over `stateIcons`. */
  getIcon?(entity: EntityState): string | undefined;

  /** Formats a state that is a value (number, date, free text) and has no translation. Null for any other state. */
  formatValue?(entity: EntityState, state: string, context: DisplayContext): string | null;
  /** The English label, where it is not the state's identifier in words. */
  getStateLabel?(entity: EntityState, state: string): string | undefined;
  unknownLabel?: string;
  getSummary?(entity: EntityState, stateLabel: string, context: DisplayContext): string;

  /** States that are not listed are neutral. */
  tones?: Table<Tone>;
  /** Takes precedence over `tones`. `state` can be a past state. */
  getTone?(entity: EntityState, state: string): Tone | undefined;
  /** Takes precedence over `getTone`, for a tone that depends on attributes that change over time. */
  getCurrentTone?(entity: EntityState): Tone | undefined;

  getLevel?(entity: EntityState): number | null;
  /** `level` is an integer from 0 to 100. */
  createLevelCall?(entity: EntityState, level: number): ServiceCall | null;
  getDefaultAction?(entity: EntityState): ServiceCall | null;
  /** By service name. */
  predictors?: Table<Predictor>;
  getCodeFormat?(entity: EntityState, service: string): CodeFormat | null;
}

export function createSupportedCall(
  entity: EntityState,
  service: string,
  featureBit: number,
  data?: ServiceCall['data'],
): ServiceCall | null {
  return hasFeature(entity, featureBit) ? createServiceCall(entity.entityId, service, data) : null;
}

/** Never `toggle`: a repeated or late call must not undo the user's intent. */
export function createPowerCall(entity: EntityState): ServiceCall {
  return createServiceCall(entity.entityId, entity.state === 'on' ? 'turn_off' : 'turn_on');
}

export function createStatePredictor(state: string): Predictor {
  return () => ({ state });
}

/** Predicts `transitionalState`, unless the entity is already in `finalState` and the hub will report no change. */
export function createTransitionPredictor(transitionalState: string, finalState: string): Predictor {
  return (entity) => (entity.state === finalState ? null : { state: transitionalState });
}

/** Predicts that the service field `fieldName` becomes the state. */
export function createFieldPredictor(fieldName: string): Predictor {
  return (_, data) => {
    const value = data[fieldName];
    return typeof value === 'string' || typeof value === 'number' ? { state: String(value) } : null;
  };
}

export function pickFields(data: ServiceCall['data'], names: string[]): ServiceCall['data'] {
  return Object.fromEntries(names.filter((name) => data[name] !== undefined).map((name) => [name, data[name]]));
}

/** Predicts that the service fields `names` become the attributes of the same names. */
export function createAttributePredictor(...names: string[]): Predictor {
  return (_, data) => {
    const attributes = pickFields(data, names);
    return Object.keys(attributes).length > 0 ? { attributes } : null;
  };
}

export function createPowerPredictors(
  predictOn = createStatePredictor('on'),
  predictOff = createStatePredictor('off'),
): Table<Predictor> {
  return {
    turn_on: predictOn,
    turn_off: predictOff,
    toggle: (entity, data) => (entity.state === 'on' ? predictOff : predictOn)(entity, data),
  };
}

/** The behaviour of a domain with the states `on` and `off`. */
export const POWER_BEHAVIOR = {
  tones: { on: 'on' },
  getDefaultAction: createPowerCall,
  predictors: createPowerPredictors(),
} satisfies Partial<DomainDefinition>;
