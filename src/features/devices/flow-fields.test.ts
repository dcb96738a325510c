import { createFlowInput, getNumberInputMode, parseFields } from './flow-fields';
import { convertMarkdown } from './flow-text';

const PORT = { type: 'integer', required: true, valueMin: 1, valueMax: 65_535 };

function submitField(item: object, entered?: unknown) {
  return createFlowInput(parseFields([{ name: 'field', ...item }]) ?? [], { '/field': entered });
}

test.each<[object, unknown, unknown]>([
  [{ type: 'string' }, ' hub.local ', 'hub.local'],
  [{ selector: { text: { type: 'password' } } }, ' pass word ', ' pass word '],
  [PORT, ' 8 123 ', 8123],
  [{ type: 'float' }, '1,5', 1.5],
  [{ selector: { number: { min: 0 } } }, '0', 0],
  [{ type: 'boolean' }, undefined, false],
  [{ type: 'select', options: [[7, 'Seven']], default: 7 }, undefined, 7],
  [{ type: 'multi_select', options: { a: 'A' }, required: true }, undefined, []],
  [{ type: 'string', default: 'a', description: { suggested_value: 'b' } }, undefined, 'b'],
])('the field %j with the entry %j sends %j', (item, entered, expected) => {
  expect(submitField(item, entered)).toEqual({ input: { field: expected }, errors: {} });
});

test.each<[object, unknown, string]>([
  [{ type: 'string', required: true }, '  ', 'Fill in this field.'],
  [PORT, 'eighty', 'Enter a number.'],
  [PORT, '8.000', 'Enter a whole number.'],
  [PORT, '8,000', 'Leave out the comma, or use a point for decimals.'],
  [PORT, '0', 'Enter 1 or more.'],
  [PORT, '70000', 'Enter 65535 or less.'],
  [{ selector: { select: { options: ['a'] } }, required: true }, undefined, 'Choose one.'],
])('the field %j with the entry %j says %j', (item, entered, expected) => {
  expect(submitField(item, entered).errors).toEqual({ '/field': expected });
});

test.each([
  [{ isInteger: true, min: 1 }, 'numeric'],
  [{ isInteger: false, min: 0 }, 'decimal'],
  [{ isInteger: false, min: -180 }, 'text'],
  [{ isInteger: true }, 'text'],
])('the number field %j opens the keyboard "%s", which has every character that it needs', (rules, expected) => {
  expect(getNumberInputMode({ kind: 'number', ...rules })).toBe(expected);
});

test('an empty optional field is left out', () => {
  expect(submitField({ type: 'string' }, '').input).toStrictEqual({});
});

test.each([
  { selector: { location: {} } },
  { selector: { select: { options: [], custom_value: true } } },
  { type: 'string', visible: { field: 'other', value: true } },
  { type: 'expandable', schema: [{ name: 'file', selector: { file: {} } }] },
])('the field %j is left to the web page', (item) => {
  expect(parseFields([{ name: 'field', ...item }])).toBeNull();
});

test('Markdown becomes plain text that keeps the address of a link', () => {
  const markdown = 'Press **Pair**, see [the guide](https://example.com/a_b).\n\n![Bridge](/static/bridge.jpg)';

  expect(convertMarkdown(markdown)).toBe('Press Pair, see the guide (https://example.com/a_b).');
});
