import { getDeviceClass, getStringAttribute } from '../attributes';
import { MEDIA_PLAYER_FEATURES } from '../features';
import { joinSummary } from '../format-text';
import { formatDateTime } from '../format-time';
import { getTableValue } from '../table';
import {
  createAttributePredictor,
  createStatePredictor,
  createSupportedCall,
  type DomainDefinition,
} from './definition';

export const MEDIA_PLAYER_ICONS = {
  tv: 'television',
  speaker: 'speaker',
  receiver: 'audio-video',
  projector: 'projector',
};

export const MEDIA_PLAYER: DomainDefinition = {
  label: 'Media players',
  icon: 'cast',
  stateIcons: { playing: 'cast-connected', paused: 'cast-connected', off: 'cast-off' },
  getIcon: (player) => getTableValue(MEDIA_PLAYER_ICONS, getDeviceClass(player)),
  tones: { on: 'media', playing: 'media', paused: 'media', buffering: 'media' },
  getSummary(player, stateLabel) {
    const hasMedia = player.state === 'playing' || player.state === 'paused';
    return joinSummary(stateLabel, hasMedia ? getStringAttribute(player, 'media_title') : null);
  },
  getDefaultAction(player) {
    switch (player.state) {
      case 'playing':
      case 'buffering':
        return (
          createSupportedCall(player, 'media_pause', MEDIA_PLAYER_FEATURES.pause) ??
          createSupportedCall(player, 'media_stop', MEDIA_PLAYER_FEATURES.stop)
        );
      case 'paused':
      case 'idle':
        return createSupportedCall(player, 'media_play', MEDIA_PLAYER_FEATURES.play);
      case 'off':
      case 'standby':
        return createSupportedCall(player, 'turn_on', MEDIA_PLAYER_FEATURES.turnOn);
      case 'on':
        return createSupportedCall(player, 'turn_off', MEDIA_PLAYER_FEATURES.turnOff);
      default:
        return null;
    }
  },
  predictors: {
    turn_on: (player) => (player.state === 'off' || player.state === 'standby' ? { state: 'on' } : null),
    turn_off: createStatePredictor('off'),
    media_play: createStatePredictor('playing'),
    media_pause: createStatePredictor('paused'),
    media_play_pause: (player) => ({ state: player.state === 'playing' ? 'paused' : 'playing' }),
    media_stop: createStatePredictor('idle'),
    volume_set: createAttributePredictor('volume_level'),
    volume_mute: createAttributePredictor('is_volume_muted'),
    select_source: createAttributePredictor('source'),
    select_sound_mode: createAttributePredictor('sound_mode'),
    shuffle_set: createAttributePredictor('shuffle'),
    repeat_set: createAttributePredictor('repeat'),
  },
};

export const CAMERA: DomainDefinition = {
  label: 'Cameras',
  icon: 'cctv',
  tones: { streaming: 'media', recording: 'media' },
};

export const IMAGE: DomainDefinition = {
  label: 'Images',
  icon: 'image',
  formatValue: (_, state, { locale }) => formatDateTime(state, locale),
};
