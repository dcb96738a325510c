import { type EntityState, getStringAttribute, getStringListAttribute } from '../../../entities';

const HUE_COLOR_MODES = ['hs', 'xy', 'rgb', 'rgbw', 'rgbww'];

export interface HueSaturation {
  /** In degrees. */
  hue: number;
  /** In percent. */
  saturation: number;
}

export const WHITE_PRESETS = [
  { label: 'Candlelight', kelvin: 2200, color: '#FF9A3C' },
  { label: 'Warm white', kelvin: 2700, color: '#FFD0A1' },
  { label: 'Neutral white', kelvin: 4000, color: '#FFEFDD' },
  { label: 'Daylight', kelvin: 6000, color: '#DCE9FF' },
];

export const COLOR_PRESETS = [
  { label: 'Blue', hue: 220, saturation: 60 },
  { label: 'Purple', hue: 270, saturation: 55 },
  { label: 'Red', hue: 4, saturation: 70 },
  { label: 'Orange', hue: 30, saturation: 80 },
  { label: 'Yellow', hue: 52, saturation: 70 },
  { label: 'Green', hue: 130, saturation: 60 },
];

export const WHITE_GRADIENT = ['#FF9A3C', '#FFE0BD', '#FFFFFF', '#CFE0FF'];

/** Returns `#RRGGBB` at full brightness. */
export function formatHexColor({ hue, saturation }: HueSaturation): string {
  const channels = [5, 3, 1].map((offset) => {
    const sector = (offset + hue / 60) % 6;
    const level = 1 - (saturation / 100) * Math.max(0, Math.min(sector, 4 - sector, 1));
    return Math.round(level * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

export const HUE_GRADIENT = [0, 60, 120, 180, 240, 300, 360].map((hue) => formatHexColor({ hue, saturation: 75 }));

export function supportsColorMode(light: EntityState, mode: 'color_temp' | 'white'): boolean {
  return getStringListAttribute(light, 'supported_color_modes').includes(mode);
}

export function supportsHue(light: EntityState): boolean {
  return getStringListAttribute(light, 'supported_color_modes').some((mode) => HUE_COLOR_MODES.includes(mode));
}

/** Returns null while the light is off or white. */
export function getHueSaturation(light: EntityState): HueSaturation | null {
  const color = light.attributes.hs_color;
  if (!HUE_COLOR_MODES.includes(getStringAttribute(light, 'color_mode') ?? '') || !Array.isArray(color)) return null;
  const [hue, saturation]: unknown[] = color;
  return typeof hue === 'number' && typeof saturation === 'number' ? { hue, saturation } : null;
}
