import { createSlug } from '../entity-factories';
import type { FakeArea, FakeHome } from '../types';
import { createBathroomDevices, createBedroomDevices, createOfficeDevices } from './first-floor';
import { createGardenDevices } from './garden';
import {
  createHallwayDevices,
  createKitchenDevices,
  createLivingRoomDevices,
  createUtilityRoomDevices,
} from './ground-floor';
import { createHouseholdEntities } from './household';

function createArea(name: string, icon: string, floorId?: string): FakeArea {
  const id = createSlug(name);
  return {
    id,
    name,
    icon,
    floorId,
    temperatureEntityId: `sensor.${id}_temperature`,
    humidityEntityId: `sensor.${id}_humidity`,
  };
}

/** Timestamps in states and attributes are relative to `nowMs`. */
export function createFurnishedHome(nowMs: number = Date.now()): FakeHome {
  const devices = [
    ...createLivingRoomDevices(nowMs),
    ...createHallwayDevices(),
    ...createKitchenDevices(nowMs),
    ...createUtilityRoomDevices(),
    ...createBedroomDevices(),
    ...createOfficeDevices(),
    ...createBathroomDevices(),
    ...createGardenDevices(nowMs),
  ];
  return {
    name: 'Home',
    floors: [
      { id: 'ground_floor', name: 'Ground floor', level: 0 },
      { id: 'first_floor', name: 'First floor', level: 1 },
    ],
    areas: [
      createArea('Living room', 'mdi:sofa-outline', 'ground_floor'),
      createArea('Hallway', 'mdi:door', 'ground_floor'),
      createArea('Kitchen', 'mdi:stove', 'ground_floor'),
      createArea('Utility room', 'mdi:washing-machine', 'ground_floor'),
      createArea('Bedroom', 'mdi:bed-outline', 'first_floor'),
      createArea('Office', 'mdi:desk', 'first_floor'),
      createArea('Bathroom', 'mdi:shower', 'first_floor'),
      createArea('Garden', 'mdi:flower-outline'),
    ],
    devices: devices.map(({ device }) => device),
    entities: [...devices.flatMap(({ entities }) => entities), ...createHouseholdEntities(nowMs)],
  };
}
