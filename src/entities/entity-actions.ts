import { isAvailable } from './attributes';
import { getDomainDefinition } from './domains';
import type { EntityState, StatePrediction } from './entity-state';
import { clampLevel } from './format-number';
import type { CodeFormat } from './presentation';
import type { ServiceCall } from './service-call';
import { getTableValue } from './table';

/** Returns the call that a tap sends in the entity's current state, or null when a tap opens the detail screen. */
export function getDefaultAction(entity: EntityState): ServiceCall | null {
  if (!isAvailable(entity)) return null;
  return getDomainDefinition(entity.domain).getDefaultAction?.(entity) ?? null;
}

/** Returns the call that sets brightness, position or speed to `level` (0 to 100), or null when it cannot be set. */
export function createLevelCall(entity: EntityState, level: number): ServiceCall | null {
  if (!isAvailable(entity) || Number.isNaN(level)) return null;
  return getDomainDefinition(entity.domain).createLevelCall?.(entity, clampLevel(level)) ?? null;
}

/**
 * Returns the expected effect of `call` on `entity`, or null when it is not foreseeable. Locks, covers, valves and
 * alarms get their transitional state: only the hub may report that a door is locked.
 */
export function predictState(entity: EntityState, call: ServiceCall): StatePrediction | null {
  // The `homeassistant` domain forwards turn_on, turn_off and toggle to the entity's own domain.
  if (!isAvailable(entity) || (call.domain !== entity.domain && call.domain !== 'homeassistant')) return null;
  return getTableValue(getDomainDefinition(entity.domain).predictors, call.service)?.(entity, call.data) ?? null;
}

/** Returns the kind of code to ask the user for, or null when `call` needs none or already has one. */
export function getRequiredCodeFormat(entity: EntityState, call: ServiceCall): CodeFormat | null {
  if (call.domain !== entity.domain || call.data.code) return null;
  return getDomainDefinition(entity.domain).getCodeFormat?.(entity, call.service) ?? null;
}
