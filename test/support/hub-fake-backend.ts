import { FAKE_USERS, FakeHub } from '../../dev/fake-hub';
import { addCleanup } from './cleanup';
import type { HubBackend, HubEntityIds } from './hub-backend';

const ENTITY_IDS: HubEntityIds = {
  light: 'light.living_room_floor_lamp',
  switch: 'switch.coffee_maker',
  lock: 'lock.front_door',
  codeLock: 'lock.back_door',
  garageDoor: 'cover.garage_door',
  alarm: 'alarm_control_panel.home',
  temperature: 'sensor.hallway_temperature',
  unavailableSwitch: 'switch.pond_pump',
  groupWithLock: 'group.entrance',
  sceneWithLock: 'scene.good_night',
  areaWithLock: 'hallway',
};

/** Starts a new fake hub, which stops after the current test. */
export async function startFakeBackend(): Promise<HubBackend> {
  const fakeHub = await FakeHub.start();
  let isRunning = true;

  async function stop(): Promise<void> {
    if (isRunning) await fakeHub.stop();
    isRunning = false;
  }

  async function start(): Promise<void> {
    if (!isRunning) await fakeHub.restart();
    isRunning = true;
  }

  addCleanup(stop);
  const { admin, member } = FAKE_USERS;
  return {
    isReal: false,
    url: fakeHub.url,
    credentials: {
      admin: { username: admin.username, password: admin.password },
      member: { username: member.username, password: member.password },
    },
    entityIds: ENTITY_IDS,
    stop,
    start,
    getFailedLoginCount: async () => fakeHub.failedLoginCount,
  };
}
