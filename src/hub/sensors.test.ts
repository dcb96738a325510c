import { parseSensorUpdateResult } from './sensors';

const REPLY = {
  battery_level: { success: true },
  steps: { success: false, error: { code: 'not_registered' } },
  ringer_mode: { success: false, error: { code: 'invalid_format' } },
  next_alarm: 'malformed',
};

test.each([
  ['battery_level', 'accepted'],
  ['steps', 'notRegistered'],
  ['ringer_mode', 'rejected'],
  ['next_alarm', 'rejected'],
  ['absent', 'rejected'],
])('the result of %s is %s, whatever the other entries hold', (key, expectedResult) => {
  expect(parseSensorUpdateResult(REPLY, key)).toBe(expectedResult);
});

test('a reply that is not encrypted is invalid', () => {
  expect(() => parseSensorUpdateResult(undefined, 'steps')).toThrow(
    expect.objectContaining({ code: 'invalidResponse' }),
  );
});
