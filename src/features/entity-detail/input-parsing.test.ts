import { parseNumberInput, parseTextInput } from './input-parsing';

const NUMBER_RULES = { locale: 'en-GB', min: -10, max: 2000, unit: '°C' };
const TEXT_RULES = { minLength: 1, maxLength: 5, pattern: null, isPassword: false };

test.each([
  ['21.5', 21.5],
  ['21,5', 21.5],
  [' 21,5 °c ', 21.5],
  ['−3', -3],
  [',5', 0.5],
  ['1 000', 1000],
  ['0,125', 0.125],
])('parses the number %j', (text, value) => {
  expect(parseNumberInput(text, NUMBER_RULES)).toEqual({ value });
});

test.each([
  ['', 'Enter a number, using digits and at most one decimal mark'],
  ['1,2,3', 'Enter a number, using digits and at most one decimal mark'],
  ['1,000', 'Leave out the thousands separator: 1000'],
  ['-11', 'The lowest value is -10'],
  ['2001', 'The highest value is 2,000'],
])('rejects the number %j', (text, error) => {
  expect(parseNumberInput(text, NUMBER_RULES)).toEqual({ error });
});

test('reads three digits after a comma as decimals where the comma is the decimal mark', () => {
  expect(parseNumberInput('1,250', { ...NUMBER_RULES, locale: 'de-DE' })).toEqual({ value: 1.25 });
});

test('rejects a fraction where an integer is required', () => {
  expect(parseNumberInput('1,5', { ...NUMBER_RULES, isInteger: true })).toEqual({ error: 'Enter a whole number' });
});

test.each([
  [' abc ', {}, { value: 'abc' }],
  [' abc ', { isPassword: true }, { value: ' abc ' }],
  ['', {}, { error: 'Enter at least 1 character' }],
  ['abcdef', {}, { error: 'Enter at most 5 characters' }],
  ['ABC', { pattern: '[a-z]+' }, { error: 'This must match the pattern [a-z]+' }],
  ['é', { pattern: '\\w+' }, { value: 'é' }],
  ['abc', { pattern: '(?P<name>x)' }, { value: 'abc' }],
])('checks the text %j with %j', (text, rules, expected) => {
  expect(parseTextInput(text, { ...TEXT_RULES, ...rules })).toEqual(expected);
});
