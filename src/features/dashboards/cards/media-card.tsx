import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createServiceCall,
  getDefaultAction,
  getStringAttribute,
  hasFeature,
  MEDIA_PLAYER_FEATURES,
} from '../../../entities';
import { IconButton, RADIUS, useTheme } from '../../../ui';
import { HubImage, useRunAction } from '../../controls';
import type { CardProps } from './card-model';
import { CardIcon, cardStyles, CardSurface, CardText } from './card-parts';

const ARTWORK_SIZE = 52;
const MEDIA_STATES = new Set(['playing', 'paused', 'buffering']);
const TRANSPORT_BUTTONS = new Map([
  ['media_play', { icon: 'play', label: 'Play' }],
  ['media_pause', { icon: 'pause', label: 'Pause' }],
  ['media_stop', { icon: 'stop', label: 'Stop' }],
  ['turn_on', { icon: 'power', label: 'Turn on' }],
  ['turn_off', { icon: 'power', label: 'Turn off' }],
]);

export function MediaCard(card: CardProps): ReactNode {
  const { entity, presentation, name, colors, isDisabled } = card;
  const { outline, hasLargeFont } = useTheme();
  const runAction = useRunAction();
  const hasMedia = MEDIA_STATES.has(entity.state);
  const title = hasMedia ? getStringAttribute(entity, 'media_title') : null;
  const mainCall = getDefaultAction(entity);
  const mainButton = mainCall && TRANSPORT_BUTTONS.get(mainCall.service);

  return (
    <View style={[cardStyles.surface, styles.row, { backgroundColor: colors.fill }, outline]}>
      <CardSurface card={card} style={[cardStyles.wide, styles.body]}>
        {!hasLargeFont && (
          <HubImage
            path={getStringAttribute(entity, 'entity_picture_local') ?? getStringAttribute(entity, 'entity_picture')}
            contentFit="cover"
            accessibilityLabel="Artwork"
            style={styles.artwork}
            fallback={<CardIcon name={presentation.icon} colors={colors} size={ARTWORK_SIZE} />}
          />
        )}
        <CardText
          name={title || name}
          detail={title ? `${name} · ${presentation.stateLabel}` : presentation.stateLabel}
          colors={colors}
          detailLineCount={3}
        />
      </CardSurface>
      {mainButton && (
        <IconButton
          icon={mainButton.icon}
          label={`${mainButton.label} ${entity.friendlyName}`}
          color={colors.detail}
          fill={colors.accentFill}
          isDisabled={isDisabled}
          onPress={() => void runAction(mainCall)}
        />
      )}
      {hasMedia && hasFeature(entity, MEDIA_PLAYER_FEATURES.nextTrack) && (
        <IconButton
          icon="skip-next"
          label={`Next track on ${entity.friendlyName}`}
          color={colors.detail}
          isDisabled={isDisabled}
          onPress={() => void runAction(createServiceCall(entity.entityId, 'media_next_track'))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 12 },
  body: { flex: 1, alignSelf: 'stretch', borderWidth: 0 },
  artwork: { width: ARTWORK_SIZE, height: ARTWORK_SIZE, borderRadius: RADIUS.field },
});
