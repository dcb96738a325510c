import { DateTime } from 'luxon';
import { formatAge } from '../../entities';
import type { PersistentNotification } from '../../hub/persistent-notifications';
import { type Alert, compareNewestFirst } from './alert';
import type { Outage } from './alert-settings';

export type InboxItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'alert'; key: string; alert: Alert }
  | { type: 'persistent'; key: string; notification: PersistentNotification };

function getDayStartMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

function formatDay(timeMs: number, nowMs: number, locale: string): string {
  const dayCount = Math.round((getDayStartMs(nowMs) - getDayStartMs(timeMs)) / 86_400_000);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  const format = dayCount < 7 ? ({ weekday: 'long' } as const) : DateTime.DATE_FULL;
  return DateTime.fromMillis(timeMs, { locale }).toLocaleString(format);
}

function formatClockTime(timeMs: number, locale: string): string {
  return DateTime.fromMillis(timeMs, { locale }).toLocaleString(DateTime.TIME_SIMPLE);
}

/** An age for today, and the time of day under the heading of an earlier day. */
export function formatAlertTime(timeMs: number, nowMs: number, locale: string): string {
  return timeMs >= getDayStartMs(nowMs) ? formatAge(nowMs - timeMs) : formatClockTime(timeMs, locale);
}

export function formatOutage({ startMs, endMs }: Outage, nowMs: number, locale: string): string {
  const endDay = getDayStartMs(startMs) === getDayStartMs(endMs) ? '' : `${formatDay(endMs, nowMs, locale)} `;
  const start = `${formatDay(startMs, nowMs, locale)} ${formatClockTime(startMs, locale)}`;
  return `${start} – ${endDay}${formatClockTime(endMs, locale)}`;
}

/** Keeps the text of links and emphasis, and leaves out images. */
export function removeMarkdown(text: string): string {
  return text
    .replace(/!\[[^[\]]*\]\([^()]*\)/g, '')
    .replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replace(/\*\*|`|^#+ /gm, '')
    .trim();
}

/** The hub's own notices, then the alerts newest first under a heading for each day. */
export function createInboxItems(
  alerts: readonly Alert[],
  persistentNotifications: readonly PersistentNotification[],
  { nowMs, locale }: { nowMs: number; locale: string },
): InboxItem[] {
  const items: InboxItem[] = [];
  if (persistentNotifications.length > 0) items.push({ type: 'heading', key: 'hub', title: 'From your hub' });
  for (const notification of persistentNotifications) {
    items.push({ type: 'persistent', key: `hub/${notification.id}`, notification });
  }
  let dayStartMs = Infinity;
  for (const alert of [...alerts].sort(compareNewestFirst)) {
    if (alert.receivedAtMs < dayStartMs) {
      dayStartMs = getDayStartMs(alert.receivedAtMs);
      items.push({ type: 'heading', key: `day/${dayStartMs}`, title: formatDay(dayStartMs, nowMs, locale) });
    }
    items.push({ type: 'alert', key: alert.id, alert });
  }
  return items;
}
