import type { CardLocation } from '../store/layout-edits';
import type { Card, DashboardSection } from '../store/records';
import { createEditorRows, findAnchorIndex, getDropLocation } from './editor-rows';

const ROW_HEIGHT = 100;

function createSection(section: string, cardIds: string[]): DashboardSection {
  const owner = { dashboardId: 'dashboard', serverId: 'server', section };
  const cards = cardIds.map((id, position): Card => ({ ...owner, id, position, entityId: 'light.a', kind: 'toggle' }));
  return { id: section, title: section, cards };
}

/** Rows from y=0: header, a, b, c, footer, header (500), d, footer, header (800), footer. */
function dropCardB(dropY: number): CardLocation | undefined {
  const rows = createEditorRows([
    createSection('first', ['a', 'b', 'c']),
    createSection('second', ['d']),
    createSection('empty', []),
  ]);
  const draggedRow = rows[2];
  const anchorRow = rows[findAnchorIndex(rows, (index) => ({ y: index * ROW_HEIGHT, height: ROW_HEIGHT }), dropY)];
  if (draggedRow?.type !== 'card' || !anchorRow) throw new Error(`No rows for dropY=${dropY}.`);
  return getDropLocation(draggedRow, anchorRow);
}

test.each([
  ['above the list', -300, { sectionId: 'first', index: 0 }],
  ['just above its own centre', 240, undefined],
  ['just below its own centre', 260, undefined],
  ['below the next card', 360, { sectionId: 'first', index: 2 }],
  ['on the footer of its section', 480, { sectionId: 'first', index: 2 }],
  ['on the next header', 510, { sectionId: 'second', index: 0 }],
  ['below a card of the next section', 660, { sectionId: 'second', index: 1 }],
  ['below the list', 5_000, { sectionId: 'empty', index: 0 }],
])('locates a card that is dropped %s', (_, dropY, expectedLocation) => {
  expect(dropCardB(dropY)).toEqual(expectedLocation);
});
