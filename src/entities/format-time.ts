import { DateTime } from 'luxon';

const DURATION_UNITS = [
  { symbol: 'd', seconds: 86_400 },
  { symbol: 'h', seconds: 3600 },
  { symbol: 'min', seconds: 60 },
  { symbol: 's', seconds: 1 },
];

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIME_PATTERN = /^\d\d:\d\d(:\d\d(\.\d+)?)?$/;
const DATETIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/;

/** Formats an elapsed time in its largest whole unit: `now`, `5 min`, `2 h`, `3 d`. */
export function formatAge(ageMs: number): string {
  const unit = DURATION_UNITS.find(({ seconds }) => ageMs >= seconds * 1000);
  return unit && unit.seconds > 1 ? `${Math.floor(ageMs / 1000 / unit.seconds)} ${unit.symbol}` : 'now';
}

/** Formats an elapsed time for use in a sentence: `just now`, `5 min ago`. */
export function formatTimeAgo(ageMs: number): string {
  const age = formatAge(ageMs);
  return age === 'now' ? 'just now' : `${age} ago`;
}

/** Formats a duration in its largest unit and the next: `1 d 2 h`, `10 min`. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(Math.abs(durationSeconds));
  const index = DURATION_UNITS.findIndex(({ seconds }) => totalSeconds >= seconds);
  const major = DURATION_UNITS[index];
  if (!major) return '0 s';
  const majorText = `${durationSeconds < 0 ? '-' : ''}${Math.floor(totalSeconds / major.seconds)} ${major.symbol}`;
  const minor = DURATION_UNITS[index + 1];
  const minorCount = minor ? Math.floor((totalSeconds % major.seconds) / minor.seconds) : 0;
  return minor && minorCount > 0 ? `${majorText} ${minorCount} ${minor.symbol}` : majorText;
}

/** Converts the hub's `H:MM:SS` to seconds, or returns null for other text. */
export function parseDuration(text: string | null): number | null {
  const match = /^(\d+):(\d\d):(\d\d)$/.exec(text ?? '');
  return match ? Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3]) : null;
}

function formatIso(text: string, locale: string, format: Intl.DateTimeFormatOptions): string | null {
  const dateTime = DateTime.fromISO(text.replace(' ', 'T'), { locale });
  return dateTime.isValid ? dateTime.toLocaleString(format) : null;
}

/** Formats an ISO date, time or both, or returns null for other text. A UTC offset converts to the phone's zone. */
export function formatDateTime(text: string, locale: string): string | null {
  if (DATETIME_PATTERN.test(text)) return formatIso(text, locale, DateTime.DATETIME_MED);
  if (DATE_PATTERN.test(text)) return formatIso(text, locale, DateTime.DATE_MED);
  // A fixed date keeps a daylight-saving change today from shifting the time.
  if (TIME_PATTERN.test(text)) return formatIso(`2000-01-01T${text}`, locale, DateTime.TIME_SIMPLE);
  return null;
}

export function formatTimeOfDay(timestamp: string, locale: string): string | null {
  return formatIso(timestamp, locale, DateTime.TIME_SIMPLE);
}
