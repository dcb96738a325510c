import * as fc from 'fast-check';
import { type CardKind, cardKindSchema } from '../service';
import { createRows, getColumnCount, getRowType, type Row } from './rows';

function createTestRows(kinds: CardKind[], columnCount: number, title = ''): Row[] {
  const cards = kinds.map((kind, index) => ({ entityId: `switch.${index}`, kind }));
  const section = { id: 'section', title, icon: null, floorName: null, readingEntityIds: [], cards };
  return createRows([section], columnCount);
}

function getRowTypes(kinds: CardKind[], columnCount: number, title?: string): string[] {
  return createTestRows(kinds, columnCount, title).map(getRowType);
}

function getColumnSpans(kinds: CardKind[], columnCount: number): number[][] {
  return createTestRows(kinds, columnCount).flatMap((row) => (row.type === 'cards' ? [row.columnSpans] : []));
}

test.each([
  { width: 320, fontScale: 1, expected: 2 },
  { width: 412, fontScale: 1, expected: 2 },
  { width: 360, fontScale: 1.3, expected: 2 },
  { width: 412, fontScale: 2, expected: 1 },
  { width: 764, fontScale: 1, expected: 4 },
  { width: 1184, fontScale: 1, expected: 6 },
  { width: 1184, fontScale: 2, expected: 4 },
])('width $width at font scale $fontScale has $expected columns', ({ width, fontScale, expected }) => {
  expect(getColumnCount(width, fontScale)).toBe(expected);
});

test('a titled section starts with a header', () => {
  expect(getRowTypes(['toggle'], 2, 'Kitchen')).toEqual(['header', 'toggle']);
});

test('a wide card has a row of its own in two columns', () => {
  expect(getRowTypes(['toggle', 'cover', 'alarm', 'media', 'sensor', 'sensor'], 2)).toEqual([
    'toggle,cover',
    'alarm',
    'media',
    'sensor,sensor',
  ]);
});

test('cards are spread evenly instead of leaving one for the last row', () => {
  expect(getRowTypes(Array(5).fill('toggle'), 4)).toEqual(['toggle,toggle,toggle', 'toggle,toggle']);
});

test('a camera shares a row only with cameras', () => {
  expect(getRowTypes(['toggle', 'camera', 'camera'], 6)).toEqual(['toggle', 'camera,camera']);
});

test('one column holds a wide card too', () => {
  expect(getRowTypes(['toggle', 'media', 'toggle'], 1)).toEqual(['toggle', 'media', 'toggle']);
});

test('the cards of a short row widen by whole columns', () => {
  expect(getColumnSpans(Array(7).fill('toggle'), 6)).toEqual([
    [2, 2, 1, 1],
    [2, 2, 2],
  ]);
});

test('a wide card takes the spare columns', () => {
  expect(getColumnSpans(['toggle', 'media', 'sensor'], 6)).toEqual([[1, 4, 1]]);
});

test.each([
  { cameraCount: 1, columnCount: 2, columnSpans: [2], emptyColumnCount: 0 },
  { cameraCount: 1, columnCount: 6, columnSpans: [3], emptyColumnCount: 3 },
  { cameraCount: 2, columnCount: 5, columnSpans: [3, 2], emptyColumnCount: 0 },
  { cameraCount: 2, columnCount: 8, columnSpans: [3, 3], emptyColumnCount: 2 },
])('$cameraCount cameras in $columnCount columns span $columnSpans', ({ cameraCount, columnCount, ...expected }) => {
  expect(createTestRows(Array(cameraCount).fill('camera'), columnCount)).toMatchObject([expected]);
});

test('every row of other cards than cameras covers exactly all columns', async () => {
  const kindLists = fc.array(fc.constantFrom(...cardKindSchema.options.filter((kind) => kind !== 'camera')), {
    minLength: 1,
    maxLength: 30,
  });

  await fc.assert(
    fc.property(kindLists, fc.integer({ min: 1, max: 12 }), (kinds, columnCount) => {
      const totals = getColumnSpans(kinds, columnCount).map((spans) => spans.reduce((sum, span) => sum + span));

      expect(new Set(totals)).toEqual(new Set([columnCount]));
    }),
  );
});
