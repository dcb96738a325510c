import type { ReactNode } from 'react';
import type { CardProps } from './card-model';
import { cardStyles, CardSurface, TileContent } from './card-parts';

export function TileCard(card: CardProps): ReactNode {
  return (
    <CardSurface card={card} style={cardStyles.tile}>
      <TileContent card={card} detail={card.presentation.summary} />
    </CardSurface>
  );
}
