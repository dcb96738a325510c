import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { CardLocation } from '../store/layout-edits';
import type { Card } from '../store/records';
import { type CardRow, type EditorRow, findAnchorIndex, getDropLocation } from './editor-rows';

export interface CardDrag {
  /** The card being dragged, with the top of its row in the list's viewport when the drag started. */
  active: { card: Card; top: number } | null;
  /** The row below which the card would land. */
  anchorKey: string | null;
  translationY: SharedValue<number>;
  startDrag(row: CardRow): void;
  updateDrag(row: CardRow, offsetY: number): void;
  endDrag(row: CardRow, offsetY: number, isCancelled: boolean): void;
}

/** Tracks a card's drag against the measured rows, so that rows may have any height. */
export function useCardDrag(
  listRef: RefObject<FlashListRef<EditorRow> | null>,
  rows: readonly EditorRow[],
  onDrop: (card: Card, location: CardLocation) => void,
): CardDrag {
  const [active, setActive] = useState<CardDrag['active']>(null);
  const [anchorKey, setAnchorKey] = useState<string | null>(null);
  const translationY = useSharedValue(0);

  const getRowLayout = (index: number) => listRef.current?.getLayout(index);
  const findRowLayout = (row: CardRow) => getRowLayout(rows.findIndex(({ key }) => key === row.key));

  function findAnchorRow(row: CardRow, offsetY: number): EditorRow | undefined {
    const layout = findRowLayout(row);
    return layout && rows[findAnchorIndex(rows, getRowLayout, layout.y + layout.height / 2 + offsetY)];
  }

  function startDrag(row: CardRow): void {
    const list = listRef.current;
    const layout = findRowLayout(row);
    if (!list || !layout) return;
    setActive({ card: row.card, top: layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset() });
  }

  function endDrag(row: CardRow, offsetY: number, isCancelled: boolean): void {
    setActive(null);
    setAnchorKey(null);
    const anchorRow = isCancelled ? undefined : findAnchorRow(row, offsetY);
    const location = anchorRow && getDropLocation(row, anchorRow);
    if (location) onDrop(row.card, location);
  }

  return {
    active,
    anchorKey,
    translationY,
    startDrag,
    endDrag,
    updateDrag: (row, offsetY) => setAnchorKey(findAnchorRow(row, offsetY)?.key ?? null),
  };
}
