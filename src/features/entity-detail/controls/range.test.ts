import { getFraction, snapValue } from './range';

test.each([
  [0.29, { min: 0, max: 1, step: 0.1 }, 0.3],
  [4.2, { min: 1, max: 9, step: 2, origin: 1 }, 5],
  [46.4, { min: 43.3, max: 60, step: 1 }, 46],
  [40, { min: 43.3, max: 60, step: 1 }, 43.3],
  [6535, { min: 2000, max: 6535, step: 100 }, 6535],
])('snaps %d in %j to %d', (value, range, expected) => {
  expect(snapValue(value, range)).toBe(expected);
});

test('an empty range has the fraction 0', () => {
  expect(getFraction(5, { min: 5, max: 5, step: 1 })).toBe(0);
});
