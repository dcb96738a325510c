import type { EntityStore } from '../../../connection/entity-store';
import type { Home } from '../../../connection/home-registry';
import { getDomain, parseIconName } from '../../../entities';
import type { Area } from '../../../hub/registries';
import { type CardKind, getDefaultCardKind } from '../service';

export interface ViewCard {
  entityId: string;
  kind: CardKind;
  /** The id of the card in a stored dashboard. */
  id?: string;
}

export interface ViewSection {
  id: string;
  /** An empty title shows no header. */
  title: string;
  icon: string | null;
  floorName: string | null;
  /** The sensors whose values the header shows. */
  readingEntityIds: string[];
  cards: ViewCard[];
}

export type EntitySource = Pick<EntityStore, 'getEntityIds' | 'getReported'>;

const UNASSIGNED_SECTION_ID = 'unassigned';

/** The domains of the generated dashboard, in their order inside an area. Search finds the others. */
const DOMAIN_ORDER = [
  ...['light', 'climate', 'cover', 'lock', 'alarm_control_panel', 'fan', 'switch', 'input_boolean', 'humidifier'],
  ...['water_heater', 'valve', 'vacuum', 'lawn_mower', 'siren', 'remote', 'media_player', 'scene', 'button'],
  ...['input_button', 'select', 'input_select', 'number', 'input_number', 'timer', 'counter', 'todo'],
  ...['binary_sensor', 'sensor', 'weather', 'camera'],
];
const DOMAIN_RANKS = new Map(DOMAIN_ORDER.map((domain, index) => [domain, index]));

/** False for an entity that is hidden on the hub, or that configures or diagnoses a device. */
export function isPrimaryEntity(home: Home, entityId: string): boolean {
  const entry = home.getEntries().get(entityId);
  return !entry?.isHidden && !entry?.category;
}

/** Floors from the lowest level up, then floors without a level, then no floor. Ties keep the hub's order. */
function sortAreas({ floors, areas }: Home): Area[] {
  const sortedFloors = [...floors].sort(
    (first, second) => (first.level ?? Number.MAX_SAFE_INTEGER) - (second.level ?? Number.MAX_SAFE_INTEGER),
  );
  const floorRanks = new Map<string | null, number>(sortedFloors.map(({ id }, index) => [id, index]));
  const getRank = (area: Area): number => floorRanks.get(area.floorId) ?? floors.length;
  return [...areas].sort((first, second) => getRank(first) - getRank(second));
}

interface SortableCard {
  card: ViewCard;
  rank: number;
  name: string;
}

// `localeCompare` calls into Java on Hermes, which is too slow for tens of thousands of names.
function compareCards(first: SortableCard, second: SortableCard): number {
  if (first.rank !== second.rank) return first.rank - second.rank;
  if (first.name !== second.name) return first.name < second.name ? -1 : 1;
  return first.card.entityId < second.card.entityId ? -1 : 1;
}

function groupCardsByArea(home: Home, entities: EntitySource): Map<Area | undefined, SortableCard[]> {
  const groups = new Map<Area | undefined, SortableCard[]>();
  for (const entityId of entities.getEntityIds()) {
    const domain = getDomain(entityId);
    const rank = DOMAIN_RANKS.get(domain);
    if (rank === undefined || !isPrimaryEntity(home, entityId)) continue;
    const name = entities.getReported(entityId)?.friendlyName.toLowerCase() ?? entityId;
    const area = home.getArea(entityId);
    const group = groups.get(area) ?? [];
    group.push({ card: { entityId, kind: getDefaultCardKind({ domain }) }, rank, name });
    groups.set(area, group);
  }
  return groups;
}

/** One section per area that has a device, and a last one for devices without an area. Reads every entity. */
export function generateSections(home: Home, entities: EntitySource): ViewSection[] {
  const groups = groupCardsByArea(home, entities);
  const getCards = (area?: Area): ViewCard[] => (groups.get(area) ?? []).sort(compareCards).map(({ card }) => card);
  const areaSections = sortAreas(home)
    .filter((area) => groups.has(area))
    .map((area) => ({
      id: `area/${area.id}`,
      title: area.name,
      icon: parseIconName(area.icon) ?? 'texture-box',
      floorName: home.floors.find(({ id }) => id === area.floorId)?.name ?? null,
      readingEntityIds: [area.temperatureEntityId, area.humidityEntityId].filter((entityId) => entityId !== null),
      cards: getCards(area),
    }));
  if (!groups.has(undefined)) return areaSections;
  const unassignedSection = {
    id: UNASSIGNED_SECTION_ID,
    title: areaSections.length > 0 ? 'Other devices' : 'Devices',
    icon: 'devices',
    floorName: null,
    readingEntityIds: [],
    cards: getCards(),
  };
  return [...areaSections, unassignedSection];
}
