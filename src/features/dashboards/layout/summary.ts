import type { Home } from '../../../connection/home-registry';
import { type EntityState, getDeviceClass, getDomain, getStringListAttribute, isAvailable } from '../../../entities';
import { type EntitySource, isPrimaryEntity } from './sections';

/** In the order of the chips. */
export const SUMMARY_KINDS = ['inAlarm', 'unlocked', 'open', 'lightsOn', 'peopleHome'] as const;
export type SummaryKind = (typeof SUMMARY_KINDS)[number];

/** What the chips show. */
export interface Summary {
  counts: Record<SummaryKind, number>;
  personCount: number;
  weatherEntityId: string | null;
}

export const EMPTY_SUMMARY: Summary = {
  counts: { inAlarm: 0, unlocked: 0, open: 0, lightsOn: 0, peopleHome: 0 },
  personCount: 0,
  weatherEntityId: null,
};

const COUNTED_DOMAINS = new Set(['alarm_control_panel', 'binary_sensor', 'cover', 'light', 'lock', 'person']);
const HAZARD_CLASSES = new Set(['carbon_monoxide', 'gas', 'moisture', 'safety', 'smoke']);
/** Blinds and curtains are not openings of the house. */
const OPENING_CLASSES = new Set(['door', 'garage', 'garage_door', 'gate', 'opening', 'window']);
const UNLOCKED_STATES = new Set(['unlocked', 'unlocking', 'locking', 'open', 'opening', 'jammed']);
const OPEN_STATES = new Set(['open', 'opening', 'closing']);

/** A lock or door counts until the hub reports it locked or closed. */
export function getSummaryKind(entity: EntityState): SummaryKind | null {
  const { domain, state } = entity;
  const deviceClass = getDeviceClass(entity) ?? '';
  switch (domain) {
    case 'alarm_control_panel':
      return state === 'triggered' ? 'inAlarm' : null;
    case 'binary_sensor':
      if (state !== 'on') return null;
      if (HAZARD_CLASSES.has(deviceClass)) return 'inAlarm';
      if (deviceClass === 'lock') return 'unlocked';
      return OPENING_CLASSES.has(deviceClass) ? 'open' : null;
    case 'cover':
      return OPENING_CLASSES.has(deviceClass) && OPEN_STATES.has(state) ? 'open' : null;
    case 'lock':
      return UNLOCKED_STATES.has(state) ? 'unlocked' : null;
    case 'light':
      return state === 'on' ? 'lightsOn' : null;
    case 'person':
      return state === 'home' ? 'peopleHome' : null;
    default:
      return null;
  }
}

/** The entities behind each chip. Construction reads every entity, and `update` only one. */
export class SummaryIndex {
  private readonly kinds = new Map<string, SummaryKind>();
  private readonly counts = { ...EMPTY_SUMMARY.counts };
  private readonly personIds: string[];
  private readonly weatherEntityId: string | null;

  constructor(
    private readonly home: Home,
    private readonly entities: EntitySource,
  ) {
    const entityIds = entities.getEntityIds().filter((entityId) => isPrimaryEntity(home, entityId));
    for (const entityId of entityIds) this.update(entityId);
    this.personIds = entityIds.filter((entityId) => entityId.startsWith('person.'));
    this.weatherEntityId =
      entityIds.find((entityId) => {
        const weather = entityId.startsWith('weather.') ? entities.getReported(entityId) : undefined;
        return weather && isAvailable(weather);
      }) ?? null;
  }

  /** Returns whether a count changed. */
  update(entityId: string): boolean {
    if (!COUNTED_DOMAINS.has(getDomain(entityId))) return false;
    const previousKind = this.kinds.get(entityId) ?? null;
    const kind = this.classifyEntity(entityId);
    if (kind === previousKind) return false;
    if (previousKind) this.counts[previousKind] -= 1;
    if (kind) this.counts[kind] += 1;
    if (kind) this.kinds.set(entityId, kind);
    else this.kinds.delete(entityId);
    return true;
  }

  getSummary(): Summary {
    return { counts: { ...this.counts }, personCount: this.personIds.length, weatherEntityId: this.weatherEntityId };
  }

  /** The list of `peopleHome` has those who are away too. */
  getEntityIds(kind: SummaryKind): string[] {
    if (kind === 'peopleHome') return this.personIds;
    return [...this.kinds.keys()].filter((entityId) => this.kinds.get(entityId) === kind).sort();
  }

  private classifyEntity(entityId: string): SummaryKind | null {
    const entity = this.entities.getReported(entityId);
    const kind = entity && getSummaryKind(entity);
    if (!kind || !isPrimaryEntity(this.home, entityId)) return null;
    // A group would count its members twice, unless they are hidden.
    const hasCountedMember = getStringListAttribute(entity, 'entity_id').some((id) => isPrimaryEntity(this.home, id));
    return hasCountedMember ? null : kind;
  }
}
