import { isObject } from '../../../common/parse';
import { getDomain, isEntityId } from '../../../entities';
import { selectCardKind } from './card-kinds';
import { type CardKind, MAX_TITLE_LENGTH, type SectionDraft } from './records';

const MAX_NESTING_DEPTH = 20;
const UNKNOWN_TYPE = 'unknown';

/** The Lovelace cards that show entities, each with the kind to prefer over the entity's default. */
const ENTITY_CARD_KINDS = new Map<string, CardKind | undefined>([
  ['tile', undefined],
  ['entities', undefined],
  ['glance', undefined],
  ['light', undefined],
  ['humidifier', undefined],
  ['todo-list', undefined],
  ['picture-entity', undefined],
  ['picture-glance', undefined],
  ['plant-status', undefined],
  ['button', 'button'],
  ['entity-button', 'button'],
  ['entity', 'sensor'],
  ['sensor', 'sensor'],
  ['gauge', 'sensor'],
  ['statistic', 'sensor'],
  ['history-graph', 'sensor'],
  ['statistics-graph', 'sensor'],
  ['thermostat', 'thermostat'],
  ['alarm-panel', 'alarm'],
  ['media-control', 'media'],
  ['weather-forecast', 'weather'],
]);

export interface ImportedView {
  title: string;
  sections: SectionDraft[];
  /** The `type` of each card that has no equivalent. */
  skippedTypes: string[];
  /** Whether a card had conditions, which are dropped so that it is always visible. */
  hasConditions: boolean;
}

export type LovelaceImport =
  | { type: 'views'; views: ImportedView[] }
  /** The hub's frontend builds the dashboard from a strategy, or nothing is saved. */
  | { type: 'generated' }
  | { type: 'empty' };

type Config = Record<string, unknown>;

function toList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function parseTitle(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim().slice(0, MAX_TITLE_LENGTH) : '';
}

/** An entity reference is an id, or an object with the id in `entity`. */
function parseEntityId(reference: unknown): string | undefined {
  const value = isObject(reference) ? reference.entity : reference;
  const entityId = typeof value === 'string' ? value.trim().toLowerCase() : '';
  return isEntityId(entityId) ? entityId : undefined;
}

class ViewConverter {
  private readonly sections: { title: string; cards: SectionDraft['cards'][number][] }[] = [];
  private readonly skippedTypes: string[] = [];
  private hasConditions = false;

  constructor(private readonly viewTitle: string) {}

  convert(view: Config): ImportedView {
    this.startSection('');
    if (view.strategy) this.skippedTypes.push('generated-view');
    for (const badge of toList(view.badges)) this.addRow(badge, 'sensor', 0);
    this.addCards(view.cards, 0);
    for (const section of toList(view.sections).filter(isObject)) {
      this.startSection(parseTitle(section.title));
      if (section.strategy) this.skippedTypes.push('generated-section');
      if (toList(section.visibility).length > 0) this.hasConditions = true;
      this.addCards(section.cards, 0);
    }
    const sections = this.sections.filter(({ cards }) => cards.length > 0);
    return { title: this.viewTitle, sections, skippedTypes: this.skippedTypes, hasConditions: this.hasConditions };
  }

  /** Consecutive cards under the same title stay in one section. */
  private startSection(title: string): void {
    if (this.sections.at(-1)?.cards.length === 0) this.sections.pop();
    const sectionTitle = title || this.viewTitle;
    if (this.sections.at(-1)?.title !== sectionTitle) this.sections.push({ title: sectionTitle, cards: [] });
  }

  private addEntity(entityId: string, preferredKind: CardKind | undefined): void {
    const cards = this.sections.at(-1)?.cards;
    const kind = selectCardKind({ domain: getDomain(entityId) }, preferredKind);
    if (!cards?.some((card) => card.entityId === entityId && card.kind === kind)) cards?.push({ entityId, kind });
  }

  private addCards(cards: unknown, depth: number): void {
    for (const card of toList(cards)) this.addCard(card, depth + 1);
  }

  private addCard(card: unknown, depth: number): void {
    if (!isObject(card) || depth > MAX_NESTING_DEPTH) {
      this.skippedTypes.push(UNKNOWN_TYPE);
      return;
    }
    const type = parseTitle(card.type) || UNKNOWN_TYPE;
    if (type === 'heading') {
      this.startSection(parseTitle(card.heading));
      for (const badge of toList(card.badges)) this.addRow(badge, 'sensor', depth);
      return;
    }
    if (type === 'conditional' || type === 'entity-filter' || toList(card.visibility).length > 0) {
      this.hasConditions = true;
    }

    const isGroup = Array.isArray(card.cards) || Array.isArray(card.entities);
    const groupTitle = isGroup ? parseTitle(card.title) : '';
    const outerTitle = this.sections.at(-1)?.title ?? '';
    if (groupTitle) this.startSection(groupTitle);
    this.addCardContent(card, type, depth);
    if (groupTitle) this.startSection(outerTitle);
  }

  private addCardContent(card: Config, type: string, depth: number): void {
    if (Array.isArray(card.cards)) return this.addCards(card.cards, depth);
    if (type === 'conditional') return this.addCard(card.card, depth + 1);

    // Most custom cards name their entities in the same fields as the built-in ones.
    const showsEntities = ENTITY_CARD_KINDS.has(type) || type === 'entity-filter' || type.startsWith('custom:');
    const entityIds = [card.camera_image, card.entity].flatMap((value) => parseEntityId(value) ?? []);
    const rows = toList(card.entities);
    if (!showsEntities || entityIds.length + rows.length === 0) {
      this.skippedTypes.push(type);
      return;
    }
    const preferredKind = ENTITY_CARD_KINDS.get(type);
    for (const entityId of entityIds) this.addEntity(entityId, preferredKind);
    for (const row of rows) this.addRow(row, preferredKind, depth);
  }

  /** Adds a row of an entities or glance card, or a badge. */
  private addRow(row: unknown, preferredKind: CardKind | undefined, depth: number): void {
    const entityId = parseEntityId(row);
    if (entityId) return this.addEntity(entityId, preferredKind);
    const config = isObject(row) && depth <= MAX_NESTING_DEPTH ? row : {};
    const type = parseTitle(config.type) || UNKNOWN_TYPE;
    if (type === 'divider') return;
    if (type === 'section') return this.startSection(parseTitle(config.label));
    if (type === 'conditional') {
      this.hasConditions = true;
      return this.addRow(config.row, preferredKind, depth + 1);
    }
    const nestedRows = toList(config.entities);
    if (nestedRows.length === 0) this.skippedTypes.push(type);
    for (const nestedRow of nestedRows) this.addRow(nestedRow, preferredKind, depth + 1);
  }
}

/** Converts a Lovelace config, which can be any JSON, or null when the hub has none. Never throws. */
export function convertLovelaceConfig(config: unknown): LovelaceImport {
  if (config === null || (isObject(config) && config.strategy)) return { type: 'generated' };
  const views = toList(isObject(config) ? config.views : undefined)
    .filter(isObject)
    .map((view) => new ViewConverter(parseTitle(view.title)).convert(view))
    .filter(({ sections, skippedTypes }) => sections.length + skippedTypes.length > 0);
  return views.length > 0 ? { type: 'views', views } : { type: 'empty' };
}
