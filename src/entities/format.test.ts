import { createDisplayContext, createTestEntity } from '../../test/support/entity-fixtures';
import {
  formatAge,
  formatAttributeValue,
  formatDateTime,
  formatDuration,
  formatNumber,
  formatTimeAgo,
  getShortName,
} from '.';

test.each([
  [-5000, 'now'],
  [59_999, 'now'],
  [300_000, '5 min'],
  [7_199_999, '1 h'],
  [259_200_000, '3 d'],
])('formatAge(%i) is "%s"', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test.each([
  [59_999, 'just now'],
  [300_000, '5 min ago'],
])('formatTimeAgo(%i) is "%s"', (ageMs, expected) => {
  expect(formatTimeAgo(ageMs)).toBe(expected);
});

test.each([
  [0, '0 s'],
  [600, '10 min'],
  [93_780, '1 d 2 h'],
  [-90, '-1 min 30 s'],
])('formatDuration(%i) is "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [21, 1, '21.0'],
  [1234.567, undefined, '1,234.57'],
  [-0.04, 1, '0.0'],
  [1.4, -2, '1'],
])('formatNumber(%d) with precision %s is "%s"', (value, precision, expected) => {
  expect(formatNumber(value, 'en-GB', precision)).toBe(expected);
});

test("formatDateTime converts a UTC offset to the phone's zone", () => {
  const localTime = new Date(2027, 0, 10, 14, 30);
  expect(formatDateTime(localTime.toISOString(), 'en-GB')).toBe('10 Jan 2027, 14:30');
});

test('formatDateTime returns null for a date that does not exist', () => {
  expect(formatDateTime('2027-02-30', 'en-GB')).toBeNull();
});

test.each([
  ['Living room Ceiling', 'Living room', 'Ceiling'],
  ['Living Room - floor lamp', 'Living room', 'Floor lamp'],
  ['Office iPad', 'Office', 'iPad'],
  ['Kitchenette light', 'Kitchen', 'Kitchenette light'],
  ['Kitchen', 'Kitchen', 'Kitchen'],
  ['Bedroom 2', 'Bedroom', 'Bedroom 2'],
  ['Front door', undefined, 'Front door'],
])('getShortName("%s", "%s") is "%s"', (friendlyName, areaName, expected) => {
  expect(getShortName(friendlyName, areaName)).toBe(expected);
});

test.each([
  ['climate', 'current_temperature', 21.4, '21.4 °C'],
  ['climate', 'hvac_mode', 'heat_cool', 'Heat/Cool'],
  ['climate', 'preset_modes', ['eco', 'away_mode'], 'Eco, Away mode'],
  ['light', 'brightness', 179, '70 %'],
  ['light', 'color_temp_kelvin', 2900, '2,900 K'],
  ['media_player', 'media_duration', 254, '4 min 14 s'],
  ['media_player', 'media_title', 'untitled_1', 'untitled_1'],
  ['fan', 'oscillating', true, 'Yes'],
  ['sensor', 'last_reset', null, 'None'],
  ['sensor', 'tariff', { unit_price: 0.31, bands: [] }, 'Unit price: 0.31, Bands: None'],
])('the %s attribute %s with value %j reads "%s"', (domain, name, value, expected) => {
  expect(formatAttributeValue(createTestEntity(domain, 'on'), name, value, createDisplayContext())).toBe(expected);
});

test("an attribute uses the entity's temperature unit before the hub's", () => {
  const weather = createTestEntity('weather', 'sunny', { temperature_unit: '°F' });
  expect(formatAttributeValue(weather, 'temperature', 54, createDisplayContext())).toBe('54 °F');
});
