import { DateTime } from 'luxon';

export const DAY_MS = 86_400_000;

export interface Period {
  label: string;
  /** As in "the previous 24 hours". */
  name: string;
  durationMs: number;
  tickCount: number;
  tickFormat: Intl.DateTimeFormatOptions;
}

export const DAY_PERIOD: Period = {
  label: '24 h',
  name: '24 hours',
  durationMs: DAY_MS,
  tickCount: 4,
  tickFormat: DateTime.TIME_SIMPLE,
};

export const PERIODS: Period[] = [
  DAY_PERIOD,
  { label: '7 d', name: '7 days', durationMs: 7 * DAY_MS, tickCount: 7, tickFormat: { weekday: 'short' } },
  {
    label: '30 d',
    name: '30 days',
    durationMs: 30 * DAY_MS,
    tickCount: 4,
    tickFormat: { day: 'numeric', month: 'short' },
  },
];

export function formatMoment(timeMs: number, locale: string): string {
  const format = { weekday: 'short', day: 'numeric', month: 'short', ...DateTime.TIME_SIMPLE } as const;
  return DateTime.fromMillis(timeMs, { locale }).toLocaleString(format);
}
