import type { ReactNode } from 'react';
import { useTheme } from '../../../ui';
import { CardFill } from './card-fill';
import type { CardProps } from './card-model';
import { cardStyles, CardSurface, TileContent } from './card-parts';

export function TileCard(card: CardProps): ReactNode {
  const { colors: palette } = useTheme();
  return (
    <CardSurface card={card} style={[cardStyles.tile, { backgroundColor: palette.card }]}>
      <CardFill key={card.entity.entityId} color={card.colors.fill} />
      <TileContent card={card} detail={card.presentation.summary} />
    </CardSurface>
  );
}
