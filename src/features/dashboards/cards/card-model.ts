import type { EntityPresentation, EntityState, Tone } from '../../../entities';
import { addAlpha, type Palette } from '../../../ui/tokens';

export const CARD_HEIGHT = 112;

export interface CardColors {
  fill: string;
  /** Behind the icon, and behind a round button. */
  accentFill: string;
  name: string;
  detail: string;
}

/** What each kind of card is drawn from. */
export interface CardProps {
  entity: EntityState;
  presentation: EntityPresentation;
  name: string;
  colors: CardColors;
  isDisabled: boolean;
  onPress(): void;
  onLongPress(): void;
}

/** A disabled card loses its colour and keeps its contrast. */
export function getCardColors(palette: Palette, tone: Tone, isDisabled: boolean): CardColors {
  if (tone === 'neutral' || isDisabled) {
    const name = isDisabled ? palette.secondaryText : palette.text;
    return { fill: palette.card, accentFill: palette.raised, name, detail: palette.secondaryText };
  }
  const { fill, text } = palette.tones[tone];
  return { fill, accentFill: addAlpha(text, 0.12), name: text, detail: text };
}
