import { getDomain } from '../../../entities';
import { selectCardKind } from './card-kinds';
import type { CardKind, Layout, LayoutCard, LayoutSection } from './records';

// Each function returns a new layout. An id that the layout does not have changes nothing.

export interface CardLocation {
  sectionId: string;
  /** The card's index in the section after the move. */
  index: number;
}

function insertAt<T>(items: readonly T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function updateSection(layout: Layout, sectionId: string, update: (section: LayoutSection) => LayoutSection): Layout {
  return layout.map((section) => (section.id === sectionId ? update(section) : section));
}

function updateCard(layout: Layout, cardId: string, update: (card: LayoutCard) => LayoutCard): Layout {
  return layout.map((section) => ({
    ...section,
    cards: section.cards.map((card) => (card.id === cardId ? update(card) : card)),
  }));
}

export function findCard(layout: Layout, cardId: string): LayoutCard | undefined {
  return layout.flatMap((section) => section.cards).find((card) => card.id === cardId);
}

export function addCards(layout: Layout, sectionId: string, cards: readonly LayoutCard[]): Layout {
  return updateSection(layout, sectionId, (section) => ({ ...section, cards: [...section.cards, ...cards] }));
}

export function removeCard(layout: Layout, cardId: string): Layout {
  return layout.map((section) => ({ ...section, cards: section.cards.filter((card) => card.id !== cardId) }));
}

export function moveCard(layout: Layout, cardId: string, { sectionId, index }: CardLocation): Layout {
  const card = findCard(layout, cardId);
  if (!card || !layout.some((section) => section.id === sectionId)) return layout;
  return updateSection(removeCard(layout, cardId), sectionId, (section) => ({
    ...section,
    cards: insertAt(section.cards, index, card),
  }));
}

export function setCardKind(layout: Layout, cardId: string, kind: CardKind): Layout {
  return updateCard(layout, cardId, (card) => ({ ...card, kind }));
}

/** Keeps the card's kind when it fits the new entity. */
export function setCardEntity(layout: Layout, cardId: string, entityId: string): Layout {
  const domain = getDomain(entityId);
  return updateCard(layout, cardId, (card) => ({ ...card, entityId, kind: selectCardKind({ domain }, card.kind) }));
}

export function renameSection(layout: Layout, sectionId: string, title: string): Layout {
  return updateSection(layout, sectionId, (section) => ({ ...section, title }));
}

export function removeSection(layout: Layout, sectionId: string): Layout {
  return layout.filter((section) => section.id !== sectionId);
}

export function moveSection(layout: Layout, sectionId: string, index: number): Layout {
  const section = layout.find((candidate) => candidate.id === sectionId);
  return section ? insertAt(removeSection(layout, sectionId), Math.max(index, 0), section) : layout;
}

/** Puts a removed card back. Changes nothing when the layout has it already. */
export function restoreCard(layout: Layout, card: LayoutCard, location: CardLocation): Layout {
  return findCard(layout, card.id) ? layout : moveCard(addCards(layout, location.sectionId, [card]), card.id, location);
}

/** Puts a removed section back. Changes nothing when the layout has it already. */
export function restoreSection(layout: Layout, section: LayoutSection, index: number): Layout {
  return layout.some(({ id }) => id === section.id) ? layout : insertAt(layout, index, section);
}
