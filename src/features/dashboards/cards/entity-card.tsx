import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import {
  createLevelCall,
  type EntityState,
  getDefaultAction,
  getShortName,
  parseNumericState,
  presentEntity,
} from '../../../entities';
import { useCanControl, useEntity, useHome } from '../../../runtime/hooks';
import { useTheme } from '../../../ui';
import { useRunAction } from '../../controls';
import { type CardKind, getDefaultCardKind } from '../service';
import { CameraCard } from './camera-card';
import { type CardProps, getCardColors } from './card-model';
import { LevelCard } from './level-card';
import { MediaCard } from './media-card';
import { MissingCard } from './missing-card';
import { SensorCard } from './sensor-card';
import { TileCard } from './tile-card';
import { WeatherCard } from './weather-card';

export interface EntityCardProps {
  entityId: string;
  /** Defaults to the kind of the entity's domain. */
  kind?: CardKind;
  /** The heading above the card. The card's name omits it as a prefix. */
  sectionTitle?: string;
  /** Shows the entity's details. Defaults to opening its route. */
  onOpen?(entityId: string): void;
  /** Offered when the entity no longer exists. */
  onRepoint?(): void;
}

export function openEntityRoute(entityId: string): void {
  router.push({ pathname: '/entity/[entityId]', params: { entityId } });
}

function hasAdjustableLevel(entity: EntityState): boolean {
  return createLevelCall(entity, 100) !== null;
}

function renderCard(kind: CardKind, card: CardProps): ReactNode {
  switch (kind) {
    case 'toggle':
    case 'cover':
      return hasAdjustableLevel(card.entity) ? <LevelCard {...card} /> : <TileCard {...card} />;
    case 'sensor':
      return parseNumericState(card.entity.state) === null ? <TileCard {...card} /> : <SensorCard {...card} />;
    case 'media':
      return <MediaCard {...card} />;
    case 'camera':
      return <CameraCard {...card} />;
    case 'weather':
      return <WeatherCard {...card} />;
    case 'button':
    case 'thermostat':
    case 'alarm':
      return <TileCard {...card} />;
  }
}

/** A live card for one entity of the server in scope. It grows to fill its parent. */
export const EntityCard = memo(function EntityCard({
  entityId,
  kind,
  sectionTitle,
  onOpen = openEntityRoute,
  onRepoint,
}: EntityCardProps): ReactNode {
  const entity = useEntity(entityId);
  const home = useHome();
  const isDisabled = !useCanControl();
  const { colors } = useTheme();
  const runAction = useRunAction();
  if (!entity) return <MissingCard entityId={entityId} onRepoint={onRepoint} />;

  const cardKind = kind ?? getDefaultCardKind(entity);
  const presentation = presentEntity(entity, home);
  return renderCard(cardKind, {
    entity,
    presentation,
    name: getShortName(entity.friendlyName, sectionTitle),
    colors: getCardColors(colors, presentation.tone, isDisabled || !presentation.isAvailable),
    isDisabled,
    onPress() {
      const call = cardKind === 'sensor' ? null : getDefaultAction(entity);
      if (call) void runAction(call);
      else onOpen(entityId);
    },
    onLongPress: () => onOpen(entityId),
  });
});
