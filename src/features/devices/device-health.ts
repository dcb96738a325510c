import type { EntityStore } from '../../connection/entity-store';
import type { Home } from '../../connection/home-registry';
import { type EntityState, getDeviceClass, isAvailable, parseNumericState } from '../../entities';

const LOW_BATTERY_PERCENT = 20;

export type DeviceProblem =
  | { kind: 'unavailable' }
  /** `percent` is null for a battery that only reports being low. */
  | { kind: 'lowBattery'; percent: number | null };

export function groupEntityIdsByDevice(home: Home): Map<string, string[]> {
  const entityIdsByDevice = new Map<string, string[]>();
  for (const [entityId, { deviceId }] of home.getEntries()) {
    if (deviceId === undefined) continue;
    const entityIds = entityIdsByDevice.get(deviceId) ?? [];
    entityIds.push(entityId);
    entityIdsByDevice.set(deviceId, entityIds);
  }
  return entityIdsByDevice;
}

function findLowBattery(entity: EntityState): DeviceProblem | null {
  if (getDeviceClass(entity) !== 'battery') return null;
  const { domain } = entity;
  if (domain === 'binary_sensor') return entity.state === 'on' ? { kind: 'lowBattery', percent: null } : null;
  const percent = domain === 'sensor' ? parseNumericState(entity.state) : null;
  return percent !== null && percent <= LOW_BATTERY_PERCENT ? { kind: 'lowBattery', percent } : null;
}

/** A device is unavailable when all of its entities are. One without entities has no known problem. */
export function findDeviceProblem(
  entityIds: readonly string[],
  entities: Pick<EntityStore, 'getReported'>,
): DeviceProblem | null {
  const states = entityIds.flatMap((entityId) => entities.getReported(entityId) ?? []);
  if (states.length > 0 && !states.some(isAvailable)) return { kind: 'unavailable' };
  return states.map(findLowBattery).find((problem) => problem !== null) ?? null;
}

export function describeProblem(problem: DeviceProblem): string {
  if (problem.kind === 'unavailable') return 'Unavailable';
  return problem.percent === null ? 'Battery low' : `Battery ${Math.round(problem.percent)} %`;
}

export function getProblemIcon(problem: DeviceProblem): string {
  return problem.kind === 'unavailable' ? 'lan-disconnect' : 'battery-alert-variant-outline';
}
