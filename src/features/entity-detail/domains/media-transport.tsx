import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatPercent,
  getBooleanAttribute,
  getNumberAttribute,
  getStringAttribute,
  hasFeature,
  MEDIA_PLAYER_FEATURES as FEATURES,
  type ServiceCall,
} from '../../../entities';
import { useNowMs } from '../../../runtime/hooks';
import { ACCENTS, FocusGroup, IconButton, Text, useTheme } from '../../../ui';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Card } from '../controls/cards';
import { HorizontalSlider } from '../controls/horizontal-slider';
import { PERCENT_RANGE } from '../controls/range';
import { useAdjustment } from '../controls/use-adjustment';
import { useDetail } from '../detail-context';
import { formatClock, getMediaPosition } from './playback-time';

const REPEAT_MODES = {
  off: { icon: 'repeat-off', label: 'Repeat is off', nextMode: 'all' },
  all: { icon: 'repeat', label: 'Repeating all', nextMode: 'one' },
  one: { icon: 'repeat-once', label: 'Repeating one', nextMode: 'off' },
};

interface MediaButtonProps {
  label: string;
  icon: string;
  feature: number;
  service: string;
  data?: ServiceCall['data'];
  emphasis?: 'active' | 'main';
}

function MediaButton({ label, icon, feature, service, data, emphasis }: MediaButtonProps): ReactNode {
  const { entity, isDisabled, callService } = useDetail();
  const { fill, text } = useTheme().colors.tones.media;
  if (!hasFeature(entity, feature)) return null;
  const appearance =
    emphasis && { active: { fill, color: text }, main: { fill: text, color: fill, size: 72 } }[emphasis];
  return (
    <IconButton
      {...appearance}
      label={label}
      icon={icon}
      isDisabled={isDisabled}
      onPress={() => void callService(service, data)}
    />
  );
}

export function SeekBar(): ReactNode {
  const { entity, sendValue } = useDetail();
  const duration = getNumberAttribute(entity, 'media_duration') ?? 0;
  const position = useAdjustment({
    label: 'Playback position',
    value: getMediaPosition(entity, useNowMs(1_000)),
    range: { min: 0, max: duration, step: 1, buttonStep: 15 },
    isDeferred: true,
    formatValue: formatClock,
    send: (seconds) => sendValue('media_seek', { seek_position: seconds }),
  });
  if (duration <= 0 || position.value === null) return null;
  if (!hasFeature(entity, FEATURES.seek)) {
    return <Text isSecondary isCentered>{`${position.text} of ${formatClock(duration)}`}</Text>;
  }
  return (
    <View style={styles.seekBar}>
      <HorizontalSlider adjustment={position} accent={ACCENTS.media} thickness="thin" hasCaption={false} />
      <View style={styles.times}>
        <Text variant="caption" isSecondary>
          {position.text}
        </Text>
        <Text variant="caption" isSecondary>
          {formatClock(duration)}
        </Text>
      </View>
    </View>
  );
}

export function TransportButtons(): ReactNode {
  const { entity } = useDetail();
  const isPlaying = entity.state === 'playing' || entity.state === 'buffering';
  const isShuffled = getBooleanAttribute(entity, 'shuffle') === true;
  const repeatMode = getStringAttribute(entity, 'repeat');
  const repeat = repeatMode === 'all' || repeatMode === 'one' ? REPEAT_MODES[repeatMode] : REPEAT_MODES.off;
  return (
    <ActionRow>
      <MediaButton
        label={isShuffled ? 'Shuffle is on' : 'Shuffle is off'}
        icon={isShuffled ? 'shuffle' : 'shuffle-disabled'}
        feature={FEATURES.shuffle}
        service="shuffle_set"
        data={{ shuffle: !isShuffled }}
        emphasis={isShuffled ? 'active' : undefined}
      />
      <MediaButton
        label="Previous track"
        icon="skip-previous"
        feature={FEATURES.previousTrack}
        service="media_previous_track"
      />
      <FocusGroup priority="preferred">
        {isPlaying ? (
          <MediaButton label="Pause" icon="pause" feature={FEATURES.pause} service="media_pause" emphasis="main" />
        ) : (
          <MediaButton label="Play" icon="play" feature={FEATURES.play} service="media_play" emphasis="main" />
        )}
      </FocusGroup>
      <MediaButton label="Next track" icon="skip-next" feature={FEATURES.nextTrack} service="media_next_track" />
      <MediaButton
        label={repeat.label}
        icon={repeat.icon}
        feature={FEATURES.repeat}
        service="repeat_set"
        data={{ repeat: repeat.nextMode }}
        emphasis={repeat === REPEAT_MODES.off ? undefined : 'active'}
      />
    </ActionRow>
  );
}

export function VolumeCard(): ReactNode {
  const { entity, home, sendValue } = useDetail();
  const level = getNumberAttribute(entity, 'volume_level');
  const isMuted = getBooleanAttribute(entity, 'is_volume_muted') === true;
  const volume = useAdjustment({
    label: 'Volume',
    value: level === null ? null : Math.round(level * 100),
    range: { ...PERCENT_RANGE, buttonStep: 5 },
    formatValue: (percent) => formatPercent(percent, home.locale),
    send: (percent) => sendValue('volume_set', { volume_level: percent / 100 }),
  });
  if (!hasFeature(entity, FEATURES.volumeSet | FEATURES.volumeStep | FEATURES.volumeMute)) return null;

  const muteButton = (
    <MediaButton
      label={isMuted ? 'Unmute' : 'Mute'}
      icon={isMuted ? 'volume-off' : 'volume-high'}
      feature={FEATURES.volumeMute}
      service="volume_mute"
      data={{ is_volume_muted: !isMuted }}
      emphasis={isMuted ? 'active' : undefined}
    />
  );
  return (
    <Card
      title={volume.value === null ? 'Volume' : `Volume ${volume.text}`}
      accessory={<View style={styles.mute}>{muteButton}</View>}
    >
      {hasFeature(entity, FEATURES.volumeSet) ? (
        <HorizontalSlider adjustment={volume} accent={isMuted ? ACCENTS.neutral : ACCENTS.media} hasCaption={false} />
      ) : (
        <ActionRow>
          <ServiceButton service="volume_down" icon="volume-minus" feature={FEATURES.volumeStep} />
          <ServiceButton service="volume_up" icon="volume-plus" feature={FEATURES.volumeStep} />
        </ActionRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  seekBar: { marginVertical: -12, paddingHorizontal: 16 },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -8, paddingHorizontal: 36 },
  mute: { margin: -12 },
});
