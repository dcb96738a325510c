import { type EntityState, formatTimeAgo, getStringAttribute, isAvailable } from '../../entities';
import type { CommandSender } from '../../hub/command-sender';
import { fetchUniqueId } from '../../hub/devices';

export type AutomationDomain = 'automation' | 'scene' | 'script';

export function getCreationPath(domain: AutomationDomain): string {
  return `/config/${domain}/edit/new`;
}

/** The hub's editor finds an automation or a scene by its `id`, which one written in YAML can lack. */
export function isEditable(entity: EntityState): boolean {
  return entity.domain === 'script' || getStringAttribute(entity, 'id') !== null;
}

export async function fetchEditorPath(sender: CommandSender, entity: EntityState): Promise<string> {
  // A script's key is its unique id, which differs from its entity id once that has been renamed.
  const id = getStringAttribute(entity, 'id') ?? (await fetchUniqueId(sender, entity.entityId));
  return `/config/${entity.domain}/edit/${encodeURIComponent(id)}`;
}

export function describeLastRun(entity: EntityState, nowMs: number): string {
  if (!isAvailable(entity)) return 'Unavailable';
  if (entity.domain === 'script' && entity.state === 'on') return 'Running';
  const isScene = entity.domain === 'scene';
  const lastRunMs = Date.parse(isScene ? entity.state : (getStringAttribute(entity, 'last_triggered') ?? ''));
  if (Number.isNaN(lastRunMs)) return isScene ? 'Not used yet' : 'Has not run yet';
  return `${isScene ? 'Used' : 'Ran'} ${formatTimeAgo(nowMs - lastRunMs)}`;
}
