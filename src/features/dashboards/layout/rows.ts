import { SPACING } from '../../../ui/tokens';
import type { ViewCard, ViewSection } from './sections';

const MIN_CARD_WIDTH = 132;
/** From the third column on, there is room for cards as wide as those of a phone. */
const COMFORTABLE_CARD_WIDTH = 172;
/** A picture grows in height with its width, so a wider camera card would fill the screen. */
const MAX_CAMERA_COLUMN_SPAN = 3;

export interface HeaderRow extends Pick<ViewSection, 'title' | 'icon' | 'readingEntityIds'> {
  type: 'header';
  key: string;
}

export interface CardRow {
  type: 'cards';
  key: string;
  /** Card names omit this prefix. */
  sectionTitle: string;
  cards: ViewCard[];
  /** The number of columns that each card covers. */
  columnSpans: number[];
  /** The columns after the last card. Only a row of cameras has any. */
  emptyColumnCount: number;
}

export type Row = HeaderRow | CardRow;

/** `width` is that of the list, margins included. A card widens at half the rate of its text, as names can wrap. */
export function getColumnCount(width: number, fontScale: number): number {
  const cardScale = 1 + Math.max(0, fontScale - 1) / 2;
  const countColumns = (cardWidth: number): number =>
    Math.floor((width - 2 * SPACING.margin + SPACING.gap) / (cardWidth + SPACING.gap));
  if (countColumns(MIN_CARD_WIDTH * cardScale) < 2) return 1;
  return Math.max(2, countColumns(COMFORTABLE_CARD_WIDTH * cardScale));
}

export function getMinColumnSpan({ kind }: ViewCard): number {
  return kind === 'media' || kind === 'camera' || kind === 'weather' ? 2 : 1;
}

/** A camera is taller than other cards, so it shares a row only with cameras. */
function splitByHeight(cards: ViewCard[]): ViewCard[][] {
  const groups: ViewCard[][] = [];
  for (const card of cards) {
    const group = groups.at(-1);
    if (group && (group[0]?.kind === 'camera') === (card.kind === 'camera')) group.push(card);
    else groups.push([card]);
  }
  return groups;
}

/** Spreads `cards` evenly over their rows, so that cards widen little to fill a row: 7 in 5 columns are 4 and 3. */
function packCards(cards: ViewCard[], columnCount: number): ViewCard[][] {
  const rows: ViewCard[][] = [];
  let remainingSpan = cards.reduce((sum, card) => sum + getMinColumnSpan(card), 0);
  let freeSpan = 0;
  for (const card of cards) {
    const span = getMinColumnSpan(card);
    if (span > freeSpan) {
      rows.push([]);
      freeSpan = Math.ceil(remainingSpan / Math.ceil(remainingSpan / columnCount));
    }
    rows.at(-1)?.push(card);
    freeSpan -= span;
    remainingSpan -= span;
  }
  return rows;
}

/** Widens the widest cards by whole columns until the row is full, so that card edges align between rows. */
function getColumnSpans(cards: ViewCard[], columnCount: number): number[] {
  const minSpans = cards.map((card) => Math.min(getMinColumnSpan(card), columnCount));
  const maxSpan = Math.max(...minSpans);
  let spareColumnCount = columnCount - minSpans.reduce((sum, span) => sum + span, 0);
  let remainingCardCount = minSpans.filter((span) => span === maxSpan).length;
  return minSpans.map((span) => {
    if (span < maxSpan) return span;
    const addedSpan = Math.ceil(spareColumnCount / remainingCardCount);
    spareColumnCount -= addedSpan;
    remainingCardCount -= 1;
    return span + addedSpan;
  });
}

function layOutCards(cards: ViewCard[], columnCount: number): Pick<CardRow, 'columnSpans' | 'emptyColumnCount'> {
  const maxColumnCount = cards[0]?.kind === 'camera' ? cards.length * MAX_CAMERA_COLUMN_SPAN : columnCount;
  const usedColumnCount = Math.min(columnCount, maxColumnCount);
  return { columnSpans: getColumnSpans(cards, usedColumnCount), emptyColumnCount: columnCount - usedColumnCount };
}

function createSectionRows(section: ViewSection, columnCount: number): Row[] {
  const { id, title, icon, readingEntityIds } = section;
  const cardRows = splitByHeight(section.cards)
    .flatMap((group) => packCards(group, columnCount))
    .map((cards, index): Row => ({
      type: 'cards',
      key: `${id}/${index}`,
      sectionTitle: title,
      cards,
      ...layOutCards(cards, columnCount),
    }));
  return title ? [{ type: 'header', key: id, title, icon, readingEntityIds }, ...cardRows] : cardRows;
}

/** A header row has the id of its section as its key. */
export function createRows(sections: readonly ViewSection[], columnCount: number): Row[] {
  return sections.flatMap((section) => createSectionRows(section, columnCount));
}

/** Rows with the same kinds of card have the same views, so the list can recycle one for another. */
export function getRowType(row: Row): string {
  return row.type === 'header' ? row.type : row.cards.map(({ kind }) => kind).join();
}

/** Rows are plain data, and only those on screen are compared. */
export function isSameRow(first: Row, second: Row): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
