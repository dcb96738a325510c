import type { CardKind } from '../service';
import { createRows, getColumnCount, getRowType } from './rows';

function getRowTypes(kinds: CardKind[], columnCount: number, title = ''): string[] {
  const cards = kinds.map((kind, index) => ({ entityId: `switch.${index}`, kind }));
  const section = { id: 'section', title, icon: null, floorName: null, readingEntityIds: [], cards };
  return createRows([section], columnCount).map(getRowType);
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
