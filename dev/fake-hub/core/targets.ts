import type { Hub } from './hub';
import { getDomain, toIdList, type JsonObject } from './values';

export const TARGET_KEYS = ['entity_id', 'device_id', 'area_id', 'floor_id', 'label_id'];

function expandGroups(hub: Hub, entityIds: string[]): Set<string> {
  // Iterating a Set also visits the members added on the way, once each.
  const expandedIds = new Set(entityIds);
  for (const entityId of expandedIds) {
    if (getDomain(entityId) !== 'group') continue;
    for (const memberId of toIdList(hub.states.get(entityId)?.attributes.entity_id)) expandedIds.add(memberId);
  }
  return expandedIds;
}

function findIndirectTargets(hub: Hub, data: JsonObject): string[] {
  const { areas, devices, entities } = hub.registries;
  const floorIds = new Set<string | undefined>(toIdList(data.floor_id));
  const floorAreaIds = areas.getAll().flatMap((area) => (floorIds.has(area.floorId) ? [area.id] : []));
  const areaIds = new Set<string | undefined>([...toIdList(data.area_id), ...floorAreaIds]);
  const deviceIds = new Set<string | undefined>(toIdList(data.device_id));
  const labelIds = toIdList(data.label_id);
  return entities
    .getAll()
    .filter((entity) => !entity.isHidden && !entity.category)
    .filter(
      (entity) =>
        deviceIds.has(entity.deviceId) ||
        areaIds.has(entity.areaId ?? devices.get(entity.deviceId)?.areaId) ||
        labelIds.some((labelId) => entity.labelIds?.includes(labelId)),
    )
    .map((entity) => entity.id);
}

/** Returns the ids of the available entities, of any domain, that the target keys in `data` select. */
export function resolveTargets(hub: Hub, data: JsonObject): string[] {
  const entityIds =
    data.entity_id === 'all'
      ? hub.states.getAll().map((state) => state.entityId)
      : [...expandGroups(hub, [...toIdList(data.entity_id), ...findIndirectTargets(hub, data)])];
  return entityIds.filter((entityId) => (hub.states.get(entityId)?.state ?? 'unavailable') !== 'unavailable');
}
