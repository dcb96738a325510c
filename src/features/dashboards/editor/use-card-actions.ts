import { createMoveItems, useOverlays } from '../../../ui';
import { useEntityPicker } from '../../entity-browser';
import {
  type CardLocation,
  moveCard,
  removeCard,
  restoreCard,
  setCardEntity,
  setCardKind,
} from '../store/layout-edits';
import type { Card, CardKind, DashboardSection } from '../store/records';
import type { CardRow } from './editor-rows';
import { formatCount, formatSectionTitle } from './texts';
import type { EditLayout } from './use-layout-editor';

export interface CardActions {
  moveTo(card: Card, location: CardLocation): void;
  setKind(card: Card, kind: CardKind): void;
  pickEntity(card: Card): Promise<void>;
  removeWithUndo(row: CardRow): void;
  /** Offers every move of a drag as a button. */
  showMoveMenu(row: CardRow, cardName: string): void;
}

export function useCardActions(sections: readonly DashboardSection[], editLayout: EditLayout): CardActions {
  const { showMenu, showSnackbar } = useOverlays();
  const showEntityPicker = useEntityPicker();

  function moveTo(card: Card, location: CardLocation): void {
    editLayout((layout) => moveCard(layout, card.id, location));
  }

  function setKind(card: Card, kind: CardKind): void {
    if (kind !== card.kind) editLayout((layout) => setCardKind(layout, card.id, kind));
  }

  async function pickEntity(card: Card): Promise<void> {
    const entityId = await showEntityPicker({ title: 'Choose a device' });
    if (entityId) editLayout((layout) => setCardEntity(layout, card.id, entityId));
  }

  function removeWithUndo({ card, section, cardIndex }: CardRow): void {
    if (!editLayout((layout) => removeCard(layout, card.id))) return;
    showSnackbar('Card removed', {
      label: 'Undo',
      onPress: () => editLayout((layout) => restoreCard(layout, card, { sectionId: section.id, index: cardIndex })),
    });
  }

  function showSectionChoice(card: Card): void {
    const items = sections.map((section) => ({
      title: formatSectionTitle(section),
      subtitle: formatCount(section.cards.length, 'card'),
      isDisabled: section.id === card.section,
      onPress: () => moveTo(card, { sectionId: section.id, index: section.cards.length }),
    }));
    showMenu('Move to section', items);
  }

  function showMoveMenu({ card, section, cardIndex }: CardRow, cardName: string): void {
    const moveToIndex = (index: number): void => moveTo(card, { sectionId: section.id, index });
    showMenu(cardName, [
      ...createMoveItems(cardIndex, section.cards.length, moveToIndex),
      {
        title: 'Move to another section',
        icon: 'swap-vertical',
        isDisabled: sections.length === 1,
        onPress: () => showSectionChoice(card),
      },
    ]);
  }

  return { moveTo, setKind, pickEntity, removeWithUndo, showMoveMenu };
}
