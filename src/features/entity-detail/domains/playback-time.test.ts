import { createEntityState } from '../../../entities';
import { formatClock, getMediaPosition, getTimerRemainder } from './playback-time';

const START_TIME = '2027-01-10T12:00:00+00:00';
const START_MS = Date.parse(START_TIME);

test.each([
  [5, '0:05'],
  [254, '4:14'],
  [3845, '1:04:05'],
])('formats %d s as %s', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

test.each([
  ['playing', 10, 40],
  ['playing', 600, 200],
  ['paused', 10, 30],
])('a player that is %s, %d s after its report, is at %d s', (state, elapsedSeconds, expected) => {
  const attributes = { media_position: 30, media_duration: 200, media_position_updated_at: START_TIME };
  const player = createEntityState('media_player.speaker', state, attributes, 0);

  expect(getMediaPosition(player, START_MS + elapsedSeconds * 1000)).toBe(expected);
});

test.each([
  ['idle', {}, 600],
  ['paused', { remaining: '0:04:00' }, 240],
  ['active', { remaining: '0:10:00', finishes_at: '2027-01-10T12:01:30+00:00' }, 90],
  ['active', { remaining: '0:10:00', finishes_at: '2027-01-10T11:59:00+00:00' }, 0],
])('a timer that is %s with %j has %d s left', (state, attributes, expected) => {
  const timer = createEntityState('timer.tea', state, { duration: '0:10:00', ...attributes }, 0);

  expect(getTimerRemainder(timer, START_MS)).toBe(expected);
});
