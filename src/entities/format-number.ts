import { getStringAttribute } from './attributes';
import type { EntityState } from './entity-state';
import type { DisplayContext } from './presentation';

const DEFAULT_MAX_PRECISION = 2;
const MAX_PRECISION = 10;
const DECIMAL_PATTERN = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;

// Constructing an Intl.NumberFormat costs far more than using one, and on Hermes it calls into Java.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  locale: string,
  minimumFractionDigits: number,
  maximumFractionDigits: number,
): Intl.NumberFormat {
  const key = `${locale}/${minimumFractionDigits}/${maximumFractionDigits}`;
  let format = numberFormats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(key, format);
  }
  return format;
}

/** Returns null unless `state` is a finite decimal number. */
export function parseNumericState(state: string): number | null {
  const value = DECIMAL_PATTERN.test(state) ? Number(state) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** Shows exactly `precision` decimal digits, or up to two without it. */
export function formatNumber(value: number, locale: string, precision?: number): string {
  const digitCount = precision === undefined ? undefined : Math.min(Math.max(precision, 0), MAX_PRECISION);
  const maxDigitCount = digitCount ?? DEFAULT_MAX_PRECISION;
  // Intl prints a negative value that rounds to zero as "-0".
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** maxDigitCount;
  return getNumberFormat(locale, digitCount ?? 0, maxDigitCount).format(roundsToZero ? 0 : value);
}

export function appendUnit(text: string, unit: string | null): string {
  if (!unit) return text;
  return unit === '°' ? `${text}°` : `${text} ${unit}`;
}

export function formatPercent(percent: number, locale: string): string {
  return appendUnit(formatNumber(percent, locale, 0), '%');
}

/** Formats a temperature without its scale: `21.5°`. */
export function formatDegrees(temperature: number, locale: string): string {
  return appendUnit(formatNumber(temperature, locale), '°');
}

/** Formats `value` with the unit of `entity` and its registry precision, or `defaultPrecision` when it has none. */
export function formatMeasurement(
  value: number,
  entity: EntityState,
  context: DisplayContext,
  defaultPrecision?: number,
): string {
  const precision = context.getDisplayEntry(entity.entityId)?.precision ?? defaultPrecision;
  return appendUnit(formatNumber(value, context.locale, precision), getStringAttribute(entity, 'unit_of_measurement'));
}

export function clampLevel(level: number): number {
  return Math.min(100, Math.max(0, Math.round(level)));
}
