import type { Tone } from '../../../entities';
import { addAlpha, LIGHT_PALETTE } from '../../../ui';

/** The saturated colour of each tone, for the large controls. It is the same in every theme. */
export const ACCENTS: Record<Tone, string> = {
  neutral: '#9AA4B0',
  on: '#FFC933',
  heat: '#FF8A4C',
  cool: '#62AEF7',
  fan: '#45C6D8',
  secure: '#66C873',
  alert: '#FF7F75',
  transition: '#FFAB40',
  media: '#B394FF',
};

/** For icons and handles on an accent. */
export const ON_ACCENT_COLOR = addAlpha(LIGHT_PALETTE.text, 0.8);
export const THUMB_COLOR = LIGHT_PALETTE.card;
export const THUMB_SHADOW = `0 1px 4px ${LIGHT_PALETTE.scrim}`;
export const DISABLED_STYLE = { opacity: 0.45 } as const;

export function getTrackColor(accent: string): string {
  return addAlpha(accent, 0.28);
}
