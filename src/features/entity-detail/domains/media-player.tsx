import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type EntityState, getStringAttribute, MEDIA_PLAYER_FEATURES as FEATURES } from '../../../entities';
import { Text } from '../../../ui';
import { HubImage } from '../../controls';
import { ActionRow, isPoweredOff, PowerButton, ServiceButton } from '../controls/action-buttons';
import { Hero, StateBadge, StateHeader } from '../controls/hero';
import { AttributeOptionRow } from '../controls/option-row';
import { useDetail } from '../detail-context';
import { SeekBar, TransportButtons, VolumeCard } from './media-transport';

const ARTWORK_SIZE = 240;
const SUBTITLE_ATTRIBUTES = ['media_artist', 'media_series_title', 'media_channel', 'app_name'];

function getSubtitle(player: EntityState): string | undefined {
  return SUBTITLE_ATTRIBUTES.map((name) => getStringAttribute(player, name) ?? '').find(Boolean);
}

function NowPlaying({ title }: { title: string }): ReactNode {
  const { entity, presentation } = useDetail();
  return (
    <>
      <HubImage
        path={getStringAttribute(entity, 'entity_picture_local') ?? getStringAttribute(entity, 'entity_picture')}
        accessibilityLabel={`Artwork of ${title}`}
        contentFit="cover"
        style={styles.artwork}
        fallback={<StateBadge size={ARTWORK_SIZE} />}
      />
      <View>
        <Text variant="headline" isCentered numberOfLines={3}>
          {title}
        </Text>
        <Text isSecondary isCentered>
          {[getSubtitle(entity), presentation.stateLabel].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <SeekBar />
    </>
  );
}

export function MediaPlayerControls(): ReactNode {
  const { entity } = useDetail();
  const isActive = !isPoweredOff(entity.state);
  const title = isActive ? getStringAttribute(entity, 'media_title') : null;
  return (
    <>
      <Hero>
        {title ? (
          <NowPlaying title={title} />
        ) : (
          <>
            <StateBadge size={220} />
            <StateHeader />
          </>
        )}
        {isActive && <TransportButtons />}
        <ActionRow>
          <PowerButton onFeature={FEATURES.turnOn} offFeature={FEATURES.turnOff} />
          {isActive && <ServiceButton service="media_stop" icon="stop" feature={FEATURES.stop} />}
        </ActionRow>
      </Hero>
      {isActive && <VolumeCard />}
      <AttributeOptionRow
        title="Source"
        icon="import"
        listName="source_list"
        valueName="source"
        service="select_source"
        feature={FEATURES.source}
      />
      <AttributeOptionRow
        title="Sound mode"
        icon="equalizer"
        listName="sound_mode_list"
        valueName="sound_mode"
        service="select_sound_mode"
        feature={FEATURES.soundMode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { width: ARTWORK_SIZE, height: ARTWORK_SIZE, borderRadius: 32, alignSelf: 'center' },
});
