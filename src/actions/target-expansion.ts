import { isObject } from '../common/parse';
import { type EntityState, getDomain, isEntityId } from '../entities/entity-state';
import type { ServiceCall } from '../entities/service-call';

const CONTAINER_DOMAINS = ['group', 'scene'];
/** A group helper of covers is itself a cover, without the device class of its members. */
const EXPANDED_DOMAINS = [...CONTAINER_DOMAINS, 'cover'];
const INDIRECT_TARGET_KEYS = ['area_id', 'device_id', 'floor_id', 'label_id'];

export interface TargetSource {
  /** Returns the current states of those of `entityIds` that exist. */
  readStates(entityIds: string[]): Promise<EntityState[]>;
  /** Returns the entities of an area, device, floor or label, or null when that is not known for certain. */
  findMembers(targetKey: string, id: string): string[] | null;
}

export interface ExpandedTarget {
  entityIds: string[];
  /** False when the call can reach entities that `entityIds` lacks. */
  isComplete: boolean;
}

/** The hub accepts an id in any case, and several in one comma-separated string. */
function splitIds(text: string): string[] {
  return text.split(',').map((id) => id.trim().toLowerCase());
}

/** Lists every string of `value` with the key that holds it. An object's keys are listed too, as in `scene.apply`. */
function listStrings(value: unknown, key: string): { key: string; text: string }[] {
  if (typeof value === 'string') return [{ key, text: value }];
  if (Array.isArray(value)) return value.flatMap((item) => listStrings(item, key));
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([name, item]) => [{ key: '', text: name }, ...listStrings(item, name)]);
}

function findNamedEntities(call: ServiceCall, source: TargetSource): ExpandedTarget {
  const entityIds: string[] = [];
  let isComplete = true;
  for (const { key, text } of listStrings([call.target, call.data], '')) {
    if (INDIRECT_TARGET_KEYS.includes(key)) {
      const memberIds = source.findMembers(key, text);
      if (memberIds) entityIds.push(...memberIds);
      else isComplete = false;
      continue;
    }
    const ids = splitIds(text);
    entityIds.push(...ids.filter(isEntityId));
    // `all`, a registry id or a template.
    if (key === 'entity_id' && !ids.every(isEntityId)) isComplete = false;
  }
  return { entityIds, isComplete };
}

/** Finds every entity that `call` names in its target or data, through groups, scenes, areas and devices. */
export async function expandTarget(call: ServiceCall, source: TargetSource): Promise<ExpandedTarget> {
  const named = findNamedEntities(call, source);
  const foundIds = new Set<string>();
  let isComplete = named.isComplete;
  let newIds = [...new Set(named.entityIds)];

  while (newIds.length > 0) {
    for (const entityId of newIds) foundIds.add(entityId);
    const candidateIds = newIds.filter((entityId) => EXPANDED_DOMAINS.includes(getDomain(entityId)));
    const candidates = candidateIds.length > 0 ? await source.readStates(candidateIds) : [];
    const containers = candidates.filter(({ attributes }) => Array.isArray(attributes.entity_id));
    const expandedIds = containers.map(({ entityId }) => entityId);
    if (newIds.some((id) => CONTAINER_DOMAINS.includes(getDomain(id)) && !expandedIds.includes(id))) isComplete = false;
    const memberIds = containers.flatMap(({ attributes }) => attributes.entity_id).map(String);
    newIds = [...new Set(memberIds)].filter((entityId) => !foundIds.has(entityId));
  }
  return { entityIds: [...foundIds], isComplete };
}
