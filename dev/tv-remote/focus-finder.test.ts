import { findNextRectIndex, type Rect } from './focus-finder';

function createSquare(left: number, top: number): Rect {
  return { left, top, right: left + 50, bottom: top + 50 };
}

const SOURCE = createSquare(0, 0);

test.each([
  ['up', 0],
  ['down', 1],
  ['left', 2],
  ['right', 3],
] as const)('direction=%s selects the neighbour at index %i', (direction, expectedIndex) => {
  const neighbours = [createSquare(0, -60), createSquare(0, 60), createSquare(-60, 0), createSquare(60, 0)];

  expect(findNextRectIndex(SOURCE, neighbours, direction)).toBe(expectedIndex);
});

test('sideways, a distant candidate in the beam beats a close one outside it', () => {
  expect(findNextRectIndex(SOURCE, [createSquare(60, 60), createSquare(800, 0)], 'right')).toBe(1);
});

test('vertically, an entirely closer row beats a candidate in the beam', () => {
  expect(findNextRectIndex(SOURCE, [createSquare(0, 300), createSquare(100, 60)], 'down')).toBe(1);
});

test('outside the beam, distance along the direction costs more than distance across it', () => {
  expect(findNextRectIndex(SOURCE, [createSquare(60, 150), createSquare(300, 60)], 'down')).toBe(1);
});

test('there is no result without a candidate in the direction', () => {
  expect(findNextRectIndex(SOURCE, [createSquare(60, 0)], 'left')).toBe(-1);
});
