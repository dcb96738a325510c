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
}

export interface SearchFilter {
  query: string;
  areaId?: string;
  domain?: string;
}

/** Ignores case and accents. */
export function normalizeText(text: string): string {
  // `normalize` calls into Java on Hermes, and most names do not need it.
  if (!/[\u0080-\uffff]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function splitWords(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

/** Returns a test for normalised text that contains every word of `query`. */
export function createMatcher(query: string): (text: string) => boolean {
  const words = splitWords(query);
  return (text) => words.every((word) => text.includes(word));
}

function compareNames(first: SearchEntry, second: SearchEntry): number {
  return first.name < second.name ? -1 : 1;
}

/** Sorted by name, with hidden, configuration and diagnostic entities last. */
export function createSearchIndex(
  entities: EntityStore,
  home: Home,
  isIncluded?: (entity: EntityState) => boolean,
): SearchEntry[] {
  const registryEntries = home.getEntries();
  const areaTexts = new Map<string | undefined, string>(home.areas.map(({ id, name }) => [id, normalizeText(name)]));
  const primaryEntries: SearchEntry[] = [];
  const secondaryEntries: SearchEntry[] = [];
  for (const entityId of entities.getEntityIds()) {
    const entity = entities.getReported(entityId);
    if (!entity || isIncluded?.(entity) === false) continue;
    const registryEntry = registryEntries.get(entityId);
    const name = normalizeText(entity.friendlyName);
    const isSecondary = !!registryEntry && (registryEntry.isHidden || registryEntry.category !== undefined);
    (isSecondary ? secondaryEntries : primaryEntries).push({
      entityId,
      name,
      domain: entity.domain,
      areaId: registryEntry?.areaId,
      text: `${name} ${areaTexts.get(registryEntry?.areaId) ?? ''} ${entityId}`,
    });
  }
  return primaryEntries.sort(compareNames).concat(secondaryEntries.sort(compareNames));
}

/** Each condition is a pass over what the previous ones left, which costs one call per entry and no closure. */
export function searchEntities(
  index: readonly SearchEntry[],
  { query, areaId, domain }: SearchFilter,
): readonly SearchEntry[] {
  let matches = index;
  if (areaId) matches = matches.filter((entry) => entry.areaId === areaId);
  if (domain) matches = matches.filter((entry) => entry.domain === domain);
  for (const word of splitWords(query)) matches = matches.filter((entry) => entry.text.includes(word));
  return matches;
}
