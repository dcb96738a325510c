import { HUB_CREDENTIALS, HUB_URL } from '../real-hub/constants';
import type { HubBackend, HubEntityIds } from './hub-backend';
import { requestJson } from './hub-http';

const ENTITY_IDS: HubEntityIds = {
  light: 'light.bed_light',
  switch: 'switch.ac',
  lock: 'lock.basic_lock',
  codeLock: 'lock.back_door',
  garageDoor: 'cover.garage_door',
  alarm: 'alarm_control_panel.security',
  temperature: 'sensor.outside_temperature',
  unavailableSwitch: 'switch.pond_pump',
  groupWithLock: 'group.entrance',
  sceneWithLock: 'scene.good_night',
  areaWithLock: 'hallway',
};

/** Attaches to the hub that all tests of a run share, and removes the data that earlier tests left in it. */
export async function attachRealBackend(controlUrl: string): Promise<HubBackend> {
  const control = <Result = void>(operation: string) =>
    requestJson<Result>(`${controlUrl}/${operation}`, { method: 'POST' });

  await control('start');
  await control('reset');
  const initialCount = await control<number>('count-failed-logins');
  return {
    isReal: true,
    url: HUB_URL,
    credentials: HUB_CREDENTIALS,
    entityIds: ENTITY_IDS,
    stop: () => control('stop'),
    start: () => control('start'),
    getFailedLoginCount: async () => (await control<number>('count-failed-logins')) - initialCount,
  };
}
