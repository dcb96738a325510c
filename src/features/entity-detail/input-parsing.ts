import { formatNumber, parseNumericState } from '../../entities';

export type ParsedInput<T> = { value: T } | { error: string };

export interface NumberRules {
  locale: string;
  min: number | null;
  max: number | null;
  /** May follow the number. */
  unit?: string | null;
  isInteger?: boolean;
}

const THOUSANDS_PATTERN = /^[-+]?[1-9]\d{0,2}([.,])\d{3}$/;

/** Accepts a decimal point or comma, spaces, a typographic minus and the unit. */
export function parseNumberInput(
  text: string,
  { locale, min, max, unit, isInteger }: NumberRules,
): ParsedInput<number> {
  const trimmedText = text.trim();
  const hasUnit = !!unit && trimmedText.toLowerCase().endsWith(unit.toLowerCase());
  const digits = (hasUnit ? trimmedText.slice(0, -unit.length) : trimmedText).replace(/\s/g, '').replace(/^[−–]/, '-');

  // Where this separator groups thousands, "1,000" could mean one or one thousand.
  const separator = THOUSANDS_PATTERN.exec(digits)?.[1];
  if (separator && formatNumber(10_000, locale).includes(separator)) {
    return { error: `Leave out the thousands separator: ${digits.replace(separator, '')}` };
  }

  const value = parseNumericState(digits.replace(',', '.'));
  if (value === null) return { error: 'Enter a number, using digits and at most one decimal mark' };
  if (isInteger && !Number.isInteger(value)) return { error: 'Enter a whole number' };
  if (min !== null && value < min) return { error: `The lowest value is ${formatNumber(min, locale)}` };
  if (max !== null && value > max) return { error: `The highest value is ${formatNumber(max, locale)}` };
  return { value };
}

export interface TextRules {
  minLength: number;
  maxLength: number;
  /** A Python regular expression, which the hub matches at the start of the text. */
  pattern: string | null;
  /** Spaces around a password are part of it. */
  isPassword: boolean;
}

function matchesPattern(text: string, pattern: string): boolean {
  try {
    return new RegExp(`^(?:${pattern})`, 'u').test(text);
  } catch {
    // JavaScript lacks some of Python's syntax. The hub then does the check.
    return true;
  }
}

function formatCharacterCount(count: number): string {
  return count === 1 ? '1 character' : `${count} characters`;
}

export function parseTextInput(text: string, rules: TextRules): ParsedInput<string> {
  const { minLength, maxLength, pattern, isPassword } = rules;
  const value = isPassword ? text : text.trim();
  const { length } = Array.from(value);
  if (length < minLength) return { error: `Enter at least ${formatCharacterCount(minLength)}` };
  if (length > maxLength) return { error: `Enter at most ${formatCharacterCount(maxLength)}` };
  // In Python, \w and \b also cover letters outside ASCII, so only the hub can check such a pattern.
  const isCheckable = pattern !== null && !/\\[wb]/i.test(pattern);
  if (isCheckable && !matchesPattern(value, pattern)) return { error: `This must match the pattern ${pattern}` };
  return { value };
}

export function parseRequiredText(text: string, error: string): ParsedInput<string> {
  return text.trim() === '' ? { error } : { value: text.trim() };
}
