import * as z from 'zod/mini';

export const MAX_CARD_COUNT = 500;
export const MAX_TITLE_LENGTH = 60;

export const cardKindSchema = z.enum([
  'toggle',
  'button',
  'sensor',
  'thermostat',
  'cover',
  'alarm',
  'media',
  'camera',
  'weather',
]);
export type CardKind = z.infer<typeof cardKindSchema>;

export const dashboardSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  title: z.string(),
  position: z.number(),
  /** In display order. A section with an empty title has no heading. */
  sections: z.array(z.object({ id: z.string(), title: z.string() })),
  /** Whether the hub's system data holds this dashboard for the household. */
  isShared: z.boolean(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const cardSchema = z.object({
  /** Unique within its dashboard. */
  id: z.string(),
  dashboardId: z.string(),
  serverId: z.string(),
  /** The id of one of the dashboard's sections. */
  section: z.string(),
  entityId: z.string(),
  kind: cardKindSchema,
  /** The index within its section. */
  position: z.number(),
});
export type Card = z.infer<typeof cardSchema>;

/** A section with its cards in display order. */
export interface DashboardSection {
  id: string;
  title: string;
  cards: readonly Card[];
}

export type LayoutCard = Pick<Card, 'id' | 'entityId' | 'kind'>;

export interface LayoutSection {
  id: string;
  title: string;
  cards: readonly LayoutCard[];
}

/** The content of a dashboard, without the fields that follow from its owner and order. */
export type Layout = readonly LayoutSection[];

/** A section that has no ids yet. */
export interface SectionDraft {
  title: string;
  cards: readonly Pick<Card, 'entityId' | 'kind'>[];
}

export function countCards(sections: readonly { cards: readonly unknown[] }[]): number {
  return sections.reduce((cardCount, section) => cardCount + section.cards.length, 0);
}
