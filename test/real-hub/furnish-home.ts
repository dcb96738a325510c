import type { HubClient } from '../support/hub-client';

interface AreaDefinition {
  name: string;
  floorId: string | null;
  /** An entity that has a device gets the area through that device, as is usual in a real home. */
  entityIds: string[];
}

interface EntityRegistryEntry {
  device_id: string | null;
}

const FLOORS = [
  { name: 'Ground floor', level: 0 },
  { name: 'First floor', level: 1 },
];

const AREAS: AreaDefinition[] = [
  {
    name: 'Hallway',
    floorId: 'ground_floor',
    entityIds: ['lock.basic_lock', 'alarm_control_panel.security', 'light.ceiling_lights', 'cover.hall_window'],
  },
  {
    name: 'Living Room',
    floorId: 'ground_floor',
    entityIds: [
      'light.living_room_rgbww_lights',
      'switch.ac',
      'switch.decorative_lights',
      'climate.hvac',
      'cover.living_room_window',
      'fan.living_room_fan',
      'vacuum.demo_vacuum_0_ground_floor',
    ],
  },
  {
    name: 'Kitchen',
    floorId: 'ground_floor',
    entityIds: ['light.kitchen_lights', 'lock.back_door', 'cover.kitchen_window', 'sensor.carbon_monoxide'],
  },
  {
    name: 'Garage',
    floorId: 'ground_floor',
    entityIds: ['cover.garage_door', 'water_heater.demo_water_heater_celsius', 'binary_sensor.basement_floor_wet'],
  },
  {
    name: 'Bedroom',
    floorId: 'first_floor',
    entityIds: ['light.bed_light', 'cover.bedroom_curtains', 'fan.ceiling_fan', 'climate.ecobee'],
  },
  {
    name: 'Study',
    floorId: 'first_floor',
    entityIds: ['light.office_rgbw_lights', 'cover.office_blind', 'sensor.carbon_dioxide'],
  },
  {
    name: 'Garden',
    floorId: null,
    entityIds: [
      'sensor.outside_temperature',
      'sensor.outside_humidity',
      'switch.pond_pump',
      'cover.front_gate',
      'valve.back_garden',
      'lawn_mower.my_lawn_mower',
    ],
  },
];

async function addArea(admin: HubClient, { name, floorId, entityIds }: AreaDefinition): Promise<void> {
  const { area_id } = await admin.sendCommand<{ area_id: string }>({
    type: 'config/area_registry/create',
    name,
    ...(floorId && { floor_id: floorId }),
  });
  for (const entity_id of entityIds) {
    const { device_id } = await admin.sendCommand<EntityRegistryEntry>({
      type: 'config/entity_registry/get',
      entity_id,
    });
    if (device_id) await admin.sendCommand({ type: 'config/device_registry/update', device_id, area_id });
    else await admin.sendCommand({ type: 'config/entity_registry/update', entity_id, area_id });
  }
}

/** Adds the parts of the test home that YAML cannot declare: floors, areas and a to-do list. */
export async function furnishHome(admin: HubClient): Promise<void> {
  const onboardingAreas = await admin.sendCommand<{ area_id: string }[]>({ type: 'config/area_registry/list' });
  for (const { area_id } of onboardingAreas) await admin.sendCommand({ type: 'config/area_registry/delete', area_id });

  for (const floor of FLOORS) await admin.sendCommand({ type: 'config/floor_registry/create', ...floor });
  for (const area of AREAS) await addArea(admin, area);

  await admin.sendCommand({
    type: 'config/entity_registry/update',
    entity_id: 'input_boolean.back_door_bolt',
    hidden_by: 'user',
  });

  const flowsPath = '/api/config/config_entries/flow';
  const flow = await admin.sendRequest<{ flow_id: string }>('POST', flowsPath, { handler: 'shopping_list' });
  await admin.sendRequest('POST', `${flowsPath}/${flow.flow_id}`, {});
}
