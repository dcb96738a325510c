import type { EntityStore } from '../../connection/entity-store';
import type { Home } from '../../connection/home-registry';
import type { Observable } from '../../platform/core';
import { type DeviceProblem, findDeviceProblem, groupEntityIdsByDevice } from './device-health';

export type DeviceProblems = ReadonlyMap<string, DeviceProblem>;

/** The problems by device id, for one subscriber. A state change re-examines only its own device. */
export function createProblemTracker(entities: EntityStore, home: Home): Observable<DeviceProblems> {
  const entityIdsByDevice = groupEntityIdsByDevice(home);

  function findAllProblems(): DeviceProblems {
    const allProblems = new Map<string, DeviceProblem>();
    for (const [deviceId, entityIds] of entityIdsByDevice) {
      const problem = findDeviceProblem(entityIds, entities);
      if (problem) allProblems.set(deviceId, problem);
    }
    return allProblems;
  }

  let problems = findAllProblems();

  function updateDeviceOf(entityId: string): void {
    const deviceId = home.getDisplayEntry(entityId)?.deviceId;
    if (deviceId === undefined) return;
    const problem = findDeviceProblem(entityIdsByDevice.get(deviceId) ?? [], entities);
    if (JSON.stringify(problem) === JSON.stringify(problems.get(deviceId) ?? null)) return;
    const updatedProblems = new Map(problems);
    if (problem) updatedProblems.set(deviceId, problem);
    else updatedProblems.delete(deviceId);
    problems = updatedProblems;
  }

  return {
    get: () => problems,
    subscribe(listener) {
      const subscriptions = [
        entities.observeAll(),
        entities.onEntityChange.subscribe((entityId) => {
          const previousProblems = problems;
          updateDeviceOf(entityId);
          if (problems !== previousProblems) listener();
        }),
        entities.onBulkChange.subscribe(() => {
          problems = findAllProblems();
          listener();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
