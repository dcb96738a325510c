import { formatAge } from '../../entities';

/** `just now` or `6 min ago`. */
export function formatSentTime(sentMs: number, nowMs: number): string {
  const age = formatAge(nowMs - sentMs);
  return age === 'now' ? 'just now' : `${age} ago`;
}
