import type { Hub } from './hub';
import { slugify } from './values';

/** Returns `<domain>.<slug of name>`, with a numeric suffix when that id is in use. */
export function createEntityId(hub: Hub, domain: string, name: string): string {
  const baseId = `${domain}.${slugify(name)}`;
  let entityId = baseId;
  for (let suffix = 2; hub.states.get(entityId) || hub.registries.entities.get(entityId); suffix += 1) {
    entityId = `${baseId}_${suffix}`;
  }
  return entityId;
}
