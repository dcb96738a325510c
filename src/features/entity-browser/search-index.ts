import type { EntityStore } from '../../connection/entity-store';
import type { Home } from '../../connection/home-registry';
import type { EntityState } from '../../entities';

export interface SearchEntry {
  entityId: string;
  domain: string;
  areaId: string | undefined;
  name: string;
  /** The name, area and id, normalised. */
  text: string;
  /** Hidden, configuration and diagnostic entities, which rank last. */
  isSecondary: boolean;
}

export interface SearchFilter {
  query: string;
  areaId?: string;
  domain?: string;
}

/** Ignores case and accents. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a test for normalised text that contains every word of `query`. */
export function createMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => text.includes(word));
}

export function createSearchIndex(
  entities: EntityStore,
  home: Home,
  isIncluded?: (entity: EntityState) => boolean,
): SearchEntry[] {
  const registryEntries = home.getEntries();
  const index: SearchEntry[] = [];
  for (const entityId of entities.getEntityIds()) {
    const entity = entities.getReported(entityId);
    if (!entity || isIncluded?.(entity) === false) continue;
    const registryEntry = registryEntries.get(entityId);
    const name = normalizeText(entity.friendlyName);
    index.push({
      entityId,
      name,
      domain: entity.domain,
      areaId: registryEntry?.areaId,
      text: `${name} ${normalizeText(home.getArea(entityId)?.name ?? '')} ${entityId}`,
      isSecondary: !!registryEntry && (registryEntry.isHidden || registryEntry.category !== undefined),
    });
  }
  return index.sort(
    (first, second) => Number(first.isSecondary) - Number(second.isSecondary) || (first.name < second.name ? -1 : 1),
  );
}

export function searchEntities(index: readonly SearchEntry[], { query, areaId, domain }: SearchFilter): SearchEntry[] {
  const isMatch = createMatcher(query);
  return index.filter(
    (entry) => (!areaId || entry.areaId === areaId) && (!domain || entry.domain === domain) && isMatch(entry.text),
  );
}
