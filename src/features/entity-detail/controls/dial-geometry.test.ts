import { getDialPoint, getDragFraction, getTapFraction } from './dial-geometry';

test('the top of the dial is the middle of the range', () => {
  expect(getTapFraction({ x: 144, y: 24 })).toBe(0.5);
});

test.each([
  ['the centre', { x: 144, y: 144 }],
  ['the opening', { x: 144, y: 264 }],
])('a tap on %s selects nothing', (_name, point) => {
  expect(getTapFraction(point)).toBeNull();
});

test('a drag across the opening keeps the lowest value', () => {
  expect(getDragFraction(getDialPoint(1), 0)).toBe(0);
});
