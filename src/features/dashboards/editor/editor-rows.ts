import type { CardLocation } from '../store/layout-edits';
import type { Card, DashboardSection } from '../store/records';

export interface CardRow {
  type: 'card';
  key: string;
  section: DashboardSection;
  card: Card;
  cardIndex: number;
}

/** One item of the editor's list. Each section has a header, its cards, and a footer that adds cards. */
export type EditorRow = CardRow | { type: 'header' | 'footer'; key: string; section: DashboardSection };

export function createEditorRows(sections: readonly DashboardSection[]): EditorRow[] {
  return sections.flatMap((section): EditorRow[] => [
    { type: 'header', key: `header/${section.id}`, section },
    ...section.cards.map((card, cardIndex): CardRow => ({ type: 'card', key: card.id, section, card, cardIndex })),
    { type: 'footer', key: `footer/${section.id}`, section },
  ]);
}

/** The index of the header or card row that a card dropped at `dropY` will follow. Rows have a height in dp. */
export function findAnchorIndex(
  rows: readonly EditorRow[],
  getRowLayout: (index: number) => { y: number; height: number } | undefined,
  dropY: number,
): number {
  let anchorIndex = 0;
  for (const [index, row] of rows.entries()) {
    const layout = getRowLayout(index);
    // A section starts at the top of its header, so that an empty one is an easy target.
    if (!layout || dropY < layout.y + (row.type === 'header' ? 0 : layout.height / 2)) break;
    if (row.type !== 'footer') anchorIndex = index;
  }
  return anchorIndex;
}

/** Returns undefined when `draggedRow` would stay where it is. */
export function getDropLocation(draggedRow: CardRow, anchorRow: EditorRow): CardLocation | undefined {
  const sectionId = anchorRow.section.id;
  const gapIndex = anchorRow.type === 'card' ? anchorRow.cardIndex + 1 : 0;
  if (sectionId !== draggedRow.section.id) return { sectionId, index: gapIndex };
  const index = gapIndex > draggedRow.cardIndex ? gapIndex - 1 : gapIndex;
  return index === draggedRow.cardIndex ? undefined : { sectionId, index };
}
