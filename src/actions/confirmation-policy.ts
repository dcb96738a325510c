import { type EntityState, getDomain } from '../entities/entity-state';
import type { ServiceCall } from '../entities/service-call';
import { type ActionSource, isInApp } from './action';
import type { ExpandedTarget } from './target-expansion';

const SENSITIVE_DOMAINS = ['lock', 'cover', 'alarm_control_panel'];
const ENTRANCE_DEVICE_CLASSES: unknown[] = ['door', 'gate', 'garage'];
/** Services that only ever lock, close or stop. */
const SECURING_SERVICES = ['lock', 'close_cover', 'close_cover_tilt', 'stop_cover', 'stop_cover_tilt'];

export function isSensitiveEntity(entityId: string): boolean {
  return SENSITIVE_DOMAINS.includes(getDomain(entityId));
}

function isEntrance({ domain, attributes }: EntityState): boolean {
  return domain === 'cover'
    ? ENTRANCE_DEVICE_CLASSES.includes(attributes.device_class)
    : SENSITIVE_DOMAINS.includes(domain);
}

function onlySecures({ service, data }: ServiceCall): boolean {
  if (service === 'set_cover_position') return data.position === 0;
  return SECURING_SERVICES.includes(service) || service.startsWith('alarm_arm_');
}

/**
 * Outside the app, every call that can reach a lock, a cover or an alarm confirms. Inside it, a call confirms when it
 * can unlock, disarm, or open a door, gate or garage.
 */
export function requiresConfirmation(
  call: ServiceCall,
  source: ActionSource,
  target: ExpandedTarget,
  getEntity: (entityId: string) => EntityState | undefined,
): boolean {
  if (!isInApp(source)) {
    return SENSITIVE_DOMAINS.includes(call.domain) || !target.isComplete || target.entityIds.some(isSensitiveEntity);
  }
  if (onlySecures(call)) return false;
  if (SENSITIVE_DOMAINS.includes(call.domain) && !target.isComplete) return true;
  return target.entityIds.filter(isSensitiveEntity).some((entityId) => {
    const entity = getEntity(entityId);
    return !entity || isEntrance(entity);
  });
}
