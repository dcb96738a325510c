import { formatIdentifier } from '../../../entities';
import { type CardKind, type Dashboard, MAX_CARD_COUNT, MAX_TITLE_LENGTH } from '../store/records';

export const CARD_KIND_TEXTS: Record<CardKind, { name: string; description: string; icon: string }> = {
  toggle: { name: 'Toggle', description: 'Tap to switch, and slide to set a level', icon: 'toggle-switch-outline' },
  button: { name: 'Button', description: 'One tap, with no slider', icon: 'gesture-tap-button' },
  sensor: { name: 'Sensor', description: 'Shows the state without changing it', icon: 'chart-line' },
  thermostat: { name: 'Thermostat', description: 'Shows the temperature and its target', icon: 'thermostat' },
  cover: { name: 'Cover', description: 'Tap to open or close, and slide to a position', icon: 'window-shutter' },
  alarm: { name: 'Alarm', description: 'Shows whether your home is armed', icon: 'shield-home-outline' },
  media: { name: 'Media', description: 'Shows and controls what is playing', icon: 'play-circle-outline' },
  camera: { name: 'Camera', description: 'Shows the latest picture', icon: 'cctv' },
  weather: { name: 'Weather', description: 'Shows the current conditions', icon: 'weather-partly-cloudy' },
};

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeDashboard({ isShared }: Dashboard, cardCount: number): string {
  return `${formatCount(cardCount, 'card')} · ${isShared ? 'Shared' : 'Not shared'}`;
}

export function formatSectionTitle(section: { title: string }): string {
  return section.title || 'Untitled section';
}

export function formatCardLimitMessage(cardCount: number): string {
  return `A dashboard holds up to ${MAX_CARD_COUNT} cards, and this one would have ${cardCount}.`;
}

/** Turns `['markdown', 'custom:apex-chart', 'markdown']` into `Markdown (2), Apex chart`. */
export function formatCardTypes(types: readonly string[]): string {
  const counts = new Map<string, number>();
  for (const type of types) {
    const name = formatIdentifier(type.replace('custom:', '').replaceAll('-', '_'));
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts].map(([name, count]) => (count > 1 ? `${name} (${count})` : name)).join(', ');
}

export function validateSectionTitle(title: string): string | undefined {
  return title.length > MAX_TITLE_LENGTH ? `Use at most ${MAX_TITLE_LENGTH} characters.` : undefined;
}

export function validateDashboardTitle(title: string): string | undefined {
  return title === '' ? 'Enter a name.' : validateSectionTitle(title);
}
