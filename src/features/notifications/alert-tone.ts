import type { Tone } from '../../entities';
import type { AlertOptions } from './payload';

/** The tone for each 30° of hue, starting at red. */
const TONES_BY_HUE: Tone[] = [
  ...(['alert', 'transition', 'on', 'secure', 'secure', 'secure'] as const),
  ...(['fan', 'cool', 'cool', 'media', 'media', 'media'] as const),
];
const TONES_BY_COLOR_NAME = new Map<string, Tone>([
  ['red', 'alert'],
  ['maroon', 'alert'],
  ['yellow', 'on'],
  ['olive', 'on'],
  ['green', 'secure'],
  ['lime', 'secure'],
  ['cyan', 'fan'],
  ['aqua', 'fan'],
  ['teal', 'fan'],
  ['blue', 'cool'],
  ['navy', 'cool'],
  ['purple', 'media'],
  ['magenta', 'media'],
  ['fuchsia', 'media'],
]);

/** Maps an alert's `color` to the nearest tone, which has enough contrast in every theme. */
function getColorTone(color: string): Tone {
  if (!color.startsWith('#')) return TONES_BY_COLOR_NAME.get(color) ?? 'neutral';
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < 32) return 'neutral';
  const hueDegrees = (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  return TONES_BY_HUE[Math.round((hueDegrees + 360) / 30) % TONES_BY_HUE.length] ?? 'neutral';
}

export function getAlertTone({ color, channel }: AlertOptions): Tone | 'primary' {
  if (color) return getColorTone(color);
  return channel.importance === 'high' ? 'alert' : 'primary';
}
