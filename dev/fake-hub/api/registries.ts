import * as z from 'zod/mini';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import type { DeviceEntry, EntityEntry, Registry } from '../core/registries';
import { slugify, type JsonObject } from '../core/values';
import type { FakeArea, FakeFloor } from '../home/types';

const ENTITY_CATEGORIES = ['config', 'diagnostic'];
const optionalText = z.optional(z.nullable(z.string()));

function serializeFloor({ id, name, level }: FakeFloor): JsonObject {
  return { floor_id: id, name, level, icon: null, aliases: [] };
}

function serializeArea(area: FakeArea): JsonObject {
  return {
    area_id: area.id,
    name: area.name,
    icon: area.icon ?? null,
    floor_id: area.floorId ?? null,
    temperature_entity_id: area.temperatureEntityId ?? null,
    humidity_entity_id: area.humidityEntityId ?? null,
    picture: null,
    aliases: [],
    labels: [],
  };
}

function serializeDevice(hub: Hub, device: DeviceEntry): JsonObject {
  const configEntryId = device.configEntryId ?? `${device.integration}_entry`;
  return {
    id: device.id,
    name: device.name,
    name_by_user: device.nameByUser ?? null,
    area_id: device.areaId ?? null,
    manufacturer: device.manufacturer ?? null,
    model: device.model ?? null,
    sw_version: device.softwareVersion ?? null,
    identifiers: [[device.integration, device.identifier ?? device.id]],
    config_entries: [configEntryId],
    config_entry_id: hub.isVersionAtLeast(2026, 8) ? configEntryId : undefined,
    primary_config_entry: configEntryId,
    connections: [],
    disabled_by: null,
    entry_type: null,
    labels: [],
    via_device_id: null,
  };
}

function serializeEntity(entity: EntityEntry): JsonObject {
  return {
    id: slugify(entity.id),
    entity_id: entity.id,
    unique_id: entity.id,
    platform: entity.platform,
    name: entity.name ?? null,
    icon: entity.icon ?? null,
    area_id: entity.areaId ?? null,
    device_id: entity.deviceId ?? null,
    labels: entity.labelIds ?? [],
    entity_category: entity.category ?? null,
    hidden_by: entity.isHidden ? 'user' : null,
    disabled_by: entity.isDisabled ? 'user' : null,
    translation_key: entity.translationKey ?? null,
    options: entity.precision === undefined ? {} : { sensor: { suggested_display_precision: entity.precision } },
  };
}

function serializeEntityForDisplay(entity: EntityEntry): JsonObject {
  return {
    ei: entity.id,
    pl: entity.platform,
    lb: entity.labelIds ?? [],
    ai: entity.areaId,
    di: entity.deviceId,
    ic: entity.icon,
    tk: entity.translationKey,
    ec: entity.category && ENTITY_CATEGORIES.indexOf(entity.category),
    hb: entity.isHidden || undefined,
    en: entity.name,
    dp: entity.precision,
  };
}

function requireEntry<Entry extends { id: string }>(registry: Registry<Entry>, id: string): Entry {
  const entry = registry.get(id);
  if (!entry) throw new CommandError('not_found', `No registry entry has the id ${id}`);
  return entry;
}

/** In an update, an absent key keeps the current value and null clears it. */
function applyUpdate(currentValue: string | undefined, update: string | null | undefined): string | undefined {
  return update === undefined ? currentValue : (update ?? undefined);
}

function registerLists(hub: Hub): void {
  const { floors, areas, devices, entities, labels } = hub.registries;
  hub.commands.add('config/floor_registry/list', {}, () => floors.getAll().map(serializeFloor));
  hub.commands.add('config/area_registry/list', {}, () => areas.getAll().map(serializeArea));
  hub.commands.add('config/device_registry/list', {}, () =>
    devices.getAll().map((device) => serializeDevice(hub, device)),
  );
  hub.commands.add('config/label_registry/list', {}, () =>
    labels.getAll().map(({ id, name }) => ({ label_id: id, name, color: null, description: null, icon: null })),
  );
  hub.commands.add('config/entity_registry/list', {}, () => entities.getAll().map(serializeEntity));
  hub.commands.add('config/entity_registry/list_for_display', {}, () => ({
    entity_categories: { ...ENTITY_CATEGORIES },
    entities: entities
      .getAll()
      .filter((entity) => !entity.isDisabled)
      .map(serializeEntityForDisplay),
  }));
}

function registerAreaMutations(hub: Hub): void {
  const { areas, devices, entities } = hub.registries;

  hub.commands.addAdminOnly(
    'config/area_registry/create',
    { name: z.string(), icon: z.optional(z.string()), floor_id: z.optional(z.string()) },
    ({ name, icon, floor_id }) => {
      const area = { id: slugify(name), name, icon, floorId: floor_id };
      if (areas.get(area.id)) throw new CommandError('invalid_info', `The name ${name} is already in use`);
      areas.set(area);
      return serializeArea(area);
    },
  );

  hub.commands.addAdminOnly(
    'config/area_registry/update',
    { area_id: z.string(), name: z.optional(z.string()), icon: optionalText, floor_id: optionalText },
    (message) => {
      const area = requireEntry(areas, message.area_id);
      const updatedArea = {
        ...area,
        name: message.name ?? area.name,
        icon: applyUpdate(area.icon, message.icon),
        floorId: applyUpdate(area.floorId, message.floor_id),
      };
      areas.set(updatedArea);
      return serializeArea(updatedArea);
    },
  );

  hub.commands.addAdminOnly('config/area_registry/delete', { area_id: z.string() }, ({ area_id }) => {
    requireEntry(areas, area_id);
    for (const device of devices.getAll()) if (device.areaId === area_id) devices.set({ ...device, areaId: undefined });
    for (const entity of entities.getAll())
      if (entity.areaId === area_id) entities.set({ ...entity, areaId: undefined });
    areas.remove(area_id);
    return 'success';
  });
}

function registerDeviceAndEntityUpdates(hub: Hub): void {
  const { devices, entities } = hub.registries;

  hub.commands.addAdminOnly(
    'config/device_registry/update',
    { device_id: z.string(), area_id: optionalText, name_by_user: optionalText },
    (message) => {
      const device = requireEntry(devices, message.device_id);
      const updatedDevice = {
        ...device,
        areaId: applyUpdate(device.areaId, message.area_id),
        nameByUser: applyUpdate(device.nameByUser, message.name_by_user),
      };
      devices.set(updatedDevice);
      return serializeDevice(hub, updatedDevice);
    },
  );

  hub.commands.addAdminOnly(
    'config/entity_registry/update',
    {
      entity_id: z.string(),
      area_id: optionalText,
      name: optionalText,
      icon: optionalText,
      hidden_by: optionalText,
      disabled_by: optionalText,
    },
    (message) => {
      const entity = requireEntry(entities, message.entity_id);
      const updatedEntity = {
        ...entity,
        areaId: applyUpdate(entity.areaId, message.area_id),
        name: applyUpdate(entity.name, message.name),
        icon: applyUpdate(entity.icon, message.icon),
        isHidden: message.hidden_by === undefined ? entity.isHidden : message.hidden_by !== null,
        isDisabled: message.disabled_by === undefined ? entity.isDisabled : message.disabled_by !== null,
      };
      entities.set(updatedEntity);
      const state = hub.states.get(entity.id);
      if (updatedEntity.isDisabled) hub.states.remove(entity.id);
      else if (state && message.name) {
        hub.states.set(entity.id, state.state, { ...state.attributes, friendly_name: message.name });
      }
      return { entity_entry: serializeEntity(updatedEntity) };
    },
  );
}

export function registerRegistries(hub: Hub): void {
  registerLists(hub);
  registerAreaMutations(hub);
  registerDeviceAndEntityUpdates(hub);
}
