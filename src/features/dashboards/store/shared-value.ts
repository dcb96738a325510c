import * as z from 'zod/mini';
import { parseEach } from '../../../common/parse';
import { getDomain } from '../../../entities';
import { getDefaultCardKind } from './card-kinds';
import { cardKindSchema, countCards, type Layout, type LayoutCard, MAX_CARD_COUNT } from './records';

/** A dashboard as the hub's system data holds it. */
export interface SharedValue {
  title: string;
  sections: Layout;
}

const valueSchema = z.object({ title: z.string().check(z.minLength(1)), sections: z.array(z.unknown()) });
const sectionSchema = z.object({ id: z.string(), title: z.string(), cards: z.array(z.unknown()) });
const cardSchema = z.object({ id: z.string(), entityId: z.string(), kind: z.string() });

export function createSharedValue(title: string, layout: Layout): SharedValue {
  const sections = layout.map((section) => ({
    id: section.id,
    title: section.title,
    cards: section.cards.map(({ id, entityId, kind }) => ({ id, entityId, kind })),
  }));
  return { title, sections };
}

/** A newer release of the app can share a kind that this one does not know. */
function parseCards(values: unknown[]): LayoutCard[] {
  return parseEach(cardSchema, values).map(({ id, entityId, kind }) => ({
    id,
    entityId,
    kind: cardKindSchema.safeParse(kind).data ?? getDefaultCardKind({ domain: getDomain(entityId) }),
  }));
}

function hasUniqueIds(items: readonly { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

/** Leaves out malformed sections and cards. Returns undefined when the dashboard as a whole is malformed. */
export function parseSharedValue(value: unknown): SharedValue | undefined {
  const parsed = valueSchema.safeParse(value).data;
  if (!parsed) return undefined;
  const sections = parseEach(sectionSchema, parsed.sections).map((section) => ({
    ...section,
    cards: parseCards(section.cards),
  }));
  const isValid =
    countCards(sections) <= MAX_CARD_COUNT &&
    hasUniqueIds(sections) &&
    hasUniqueIds(sections.flatMap((section) => section.cards));
  return isValid ? { title: parsed.title, sections } : undefined;
}
