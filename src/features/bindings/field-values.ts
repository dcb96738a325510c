import { DateTime } from 'luxon';
import { isObject, parseJson } from '../../common/parse';

export interface FieldOption {
  value: unknown;
  label: string;
}

/** How one field of a service is entered. */
export type FieldInput =
  | { type: 'number'; min?: number; max?: number; unit?: string }
  | { type: 'choice'; options: FieldOption[] }
  | { type: 'text' | 'list' | 'color' | 'duration' | 'time' | 'date' | 'datetime' | 'entity' | 'object' };

export type ParsedField = { value: unknown } | { error: string };

const NUMBER_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.]([0-5]\d)(?::([0-5]\d))?$/;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DURATION_PATTERN = /^(\d+):([0-5]?\d)(?::([0-5]?\d))?$/;
const PAIR_PATTERN = /^(\w+)\s*:\s+(.+)$/;

function splitList(text: string): string[] {
  return text
    .replace(/^[[(]|[\])]$/g, '')
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

function parseNumber(text: string, { min, max, unit = '' }: Extract<FieldInput, { type: 'number' }>): ParsedField {
  const digits = text.replace(unit, '').replace('−', '-').replace(',', '.').trim();
  if (!NUMBER_PATTERN.test(digits)) return { error: 'Enter a number.' };
  const value = Number(digits);
  if (min !== undefined && value < min) return { error: `Enter ${min} or more.` };
  if (max !== undefined && value > max) return { error: `Enter ${max} or less.` };
  return { value };
}

function parseColor(text: string): ParsedField {
  const hexChannels = /^#?([0-9a-f]{2})([0-9a-f]{2})([0-9a-f]{2})$/i.exec(text)?.slice(1);
  const channels =
    hexChannels?.map((digits) => parseInt(digits, 16)) ?? splitList(text.replace(/\s+/g, ',')).map(Number);
  const isValid =
    channels.length === 3 && channels.every((value) => Number.isInteger(value) && value >= 0 && value < 256);
  return isValid ? { value: channels } : { error: 'Enter red, green and blue from 0 to 255, such as 255, 160, 60.' };
}

function parseTime(text: string): string | null {
  const [, hours, minutes, seconds = '00'] = TIME_PATTERN.exec(text) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}:${seconds}` : null;
}

function isValidDate(text: string): boolean {
  return DATE_PATTERN.test(text) && DateTime.fromISO(text).isValid;
}

function parseDateTime(text: string): ParsedField {
  const [date = '', timeText = ''] = text.split(/[\sT]+/);
  const time = parseTime(timeText);
  return isValidDate(date) && time
    ? { value: `${date} ${time}` }
    : { error: 'Enter a date and a time, such as 2027-03-31 07:30.' };
}

function parseDuration(text: string): ParsedField {
  const [, hours, minutes, seconds = '0'] = DURATION_PATTERN.exec(text) ?? [];
  if (!hours) return { error: 'Enter hours and minutes, such as 0:45, or 0:00:30 with seconds.' };
  return { value: { hours: Number(hours), minutes: Number(minutes), seconds: Number(seconds) } };
}

function parseScalar(text: string): unknown {
  if (text === 'true' || text === 'false') return text === 'true';
  return NUMBER_PATTERN.test(text) ? Number(text) : text;
}

/** A field of any shape: `300, 70`, lines of `name: value`, plain text, or JSON for what those cannot express. */
function parseObject(text: string): ParsedField {
  if (/^[[{]/.test(text)) {
    const value = parseJson(text);
    return value === undefined ? { error: 'A bracket or a quotation mark is missing.' } : { value };
  }
  const items = splitList(text);
  if (items.length > 1 && items.every((item) => NUMBER_PATTERN.test(item))) return { value: items.map(Number) };
  const pairs = text.split(/\s*\n\s*/).map((line) => PAIR_PATTERN.exec(line));
  if (!pairs.every((pair) => pair !== null)) return { value: parseScalar(text) };
  return { value: Object.fromEntries(pairs.map(([, name, value = '']) => [name, parseScalar(value)])) };
}

/** Converts trimmed, non-empty `text` to the JSON value that the hub expects. */
export function parseFieldText(input: FieldInput, text: string): ParsedField {
  switch (input.type) {
    case 'number':
      return parseNumber(text, input);
    case 'choice': {
      const option = input.options.find(({ value }) => String(value) === text);
      return option ? { value: option.value } : { error: 'Choose one of the options.' };
    }
    case 'color':
      return parseColor(text);
    case 'duration':
      return parseDuration(text);
    case 'time': {
      const time = parseTime(text);
      return time ? { value: time } : { error: 'Enter a time, such as 07:30.' };
    }
    case 'date':
      return isValidDate(text) ? { value: text } : { error: 'Enter a date, such as 2027-03-31.' };
    case 'datetime':
      return parseDateTime(text);
    case 'list':
      return { value: splitList(text) };
    case 'object':
      return parseObject(text);
    case 'text':
    case 'entity':
      return { value: text };
  }
}

function isScalar(value: unknown): boolean {
  return typeof value !== 'object';
}

/** The text with which a saved value is edited. */
export function formatFieldValue(value: unknown): string {
  if (isScalar(value)) return String(value);
  if (Array.isArray(value)) return value.every(isScalar) ? value.join(', ') : JSON.stringify(value);
  if (!isObject(value) || !Object.values(value).every(isScalar)) return JSON.stringify(value);
  if (Object.keys(value).join() === 'hours,minutes,seconds') {
    return [value.hours, String(value.minutes).padStart(2, '0'), String(value.seconds).padStart(2, '0')].join(':');
  }
  return Object.entries(value)
    .map(([name, item]) => `${name}: ${String(item)}`)
    .join('\n');
}
