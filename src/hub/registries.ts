import * as z from 'zod/mini';
import { isObject, parseEach } from '../common/parse';
import { nullableNumberSchema, nullableTextSchema } from './schemas';
import type { HubSocket } from './socket';

export interface Floor {
  id: string;
  name: string;
  level: number | null;
}

export interface Area {
  id: string;
  name: string;
  /** An `mdi:` name. */
  icon: string | null;
  floorId: string | null;
  temperatureEntityId: string | null;
  humidityEntityId: string | null;
}

export interface RegistryEntry {
  /** The entity's own area, else that of its device or of the device's parent. */
  areaId?: string;
  deviceId?: string;
  platform?: string;
  /** `config` or `diagnostic`. */
  category?: string;
  isHidden: boolean;
  icon?: string;
  translationKey?: string;
  precision?: number;
}

export interface Registries {
  floors: Floor[];
  areas: Area[];
  entries: Map<string, RegistryEntry>;
}

const floorSchema = z.object({ floor_id: z.string(), name: z.string(), level: nullableNumberSchema });
const areaSchema = z.object({
  area_id: z.string(),
  name: z.string(),
  icon: nullableTextSchema,
  floor_id: nullableTextSchema,
  temperature_entity_id: nullableTextSchema,
  humidity_entity_id: nullableTextSchema,
});

function parseFloors(result: unknown): Floor[] {
  return parseEach(floorSchema, result).map(({ floor_id: id, name, level }) => ({ id, name, level }));
}

function parseAreas(result: unknown): Area[] {
  return parseEach(areaSchema, result).map((area) => ({
    id: area.area_id,
    name: area.name,
    icon: area.icon,
    floorId: area.floor_id,
    temperatureEntityId: area.temperature_entity_id,
    humidityEntityId: area.humidity_entity_id,
  }));
}

// Devices and entities number in the tens of thousands, so their fields are checked without a schema.
function readText(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

function readObjects(value: unknown): Record<string, unknown>[] {
  return Array.isArray(value) ? value.filter(isObject) : [];
}

function parseEntries(entityResult: unknown, deviceResult: unknown): Map<string, RegistryEntry> {
  const devices = new Map(
    readObjects(deviceResult)
      .filter(({ id }) => typeof id === 'string')
      .map((device) => [device.id, device]),
  );
  const { entities, entity_categories: categories } = isObject(entityResult) ? entityResult : {};
  const entries = new Map<string, RegistryEntry>();
  for (const entity of readObjects(entities)) {
    if (typeof entity.ei !== 'string') continue;
    const device = devices.get(entity.di);
    entries.set(entity.ei, {
      areaId: readText(entity.ai ?? device?.area_id ?? devices.get(device?.parent_device_id)?.area_id),
      deviceId: readText(entity.di),
      platform: readText(entity.pl),
      category: typeof entity.ec === 'number' && isObject(categories) ? readText(categories[entity.ec]) : undefined,
      isHidden: entity.hb === true,
      icon: readText(entity.ic),
      translationKey: readText(entity.tk),
      precision: typeof entity.dp === 'number' ? entity.dp : undefined,
    });
  }
  return entries;
}

export async function fetchRegistries(socket: HubSocket): Promise<Registries> {
  const [floors, areas, devices, entities] = await Promise.all([
    socket.sendCommand({ type: 'config/floor_registry/list' }),
    socket.sendCommand({ type: 'config/area_registry/list' }),
    socket.sendCommand({ type: 'config/device_registry/list' }),
    socket.sendCommand({ type: 'config/entity_registry/list_for_display' }),
  ]);
  return { floors: parseFloors(floors), areas: parseAreas(areas), entries: parseEntries(entities, devices) };
}
