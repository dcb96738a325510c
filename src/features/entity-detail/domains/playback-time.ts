import { type EntityState, getNumberAttribute, getStringAttribute, parseDuration } from '../../../entities';
import { clamp } from '../controls/range';

/** Formats `4:05` or `1:04:05`. */
export function formatClock(totalSeconds: number): string {
  const seconds = Math.floor(totalSeconds);
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(seconds / 60) % 60;
  const hours = Math.floor(seconds / 3600);
  return `${hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes}:${padDigits(seconds % 60)}`;
}

/** Returns the position in seconds. The hub reports it only when playback starts, stops or jumps. */
export function getMediaPosition(player: EntityState, nowMs: number): number | null {
  const position = getNumberAttribute(player, 'media_position');
  if (position === null) return null;
  const updatedAtMs = Date.parse(getStringAttribute(player, 'media_position_updated_at') ?? '');
  const isAdvancing = player.state === 'playing' && !Number.isNaN(updatedAtMs);
  const elapsedSeconds = isAdvancing ? Math.max(0, nowMs - updatedAtMs) / 1000 : 0;
  return clamp(Math.floor(position + elapsedSeconds), 0, getNumberAttribute(player, 'media_duration') ?? Infinity);
}

/** Returns the seconds that remain. The hub does not count them down. */
export function getTimerRemainder(timer: EntityState, nowMs: number): number {
  const duration = parseDuration(getStringAttribute(timer, 'duration')) ?? 0;
  if (timer.state === 'idle') return duration;
  const reportedRemainder = parseDuration(getStringAttribute(timer, 'remaining')) ?? duration;
  const finishesAtMs = Date.parse(getStringAttribute(timer, 'finishes_at') ?? '');
  if (Number.isNaN(finishesAtMs)) return reportedRemainder;
  return clamp(Math.ceil((finishesAtMs - nowMs) / 1000), 0, reportedRemainder);
}
