import {
  BOOLEAN_FIELD,
  createFailure,
  createNumberField,
  createSelectField,
  defineAttributeService,
  defineOptionService,
  definePowerServices,
  defineStateService,
  formatTimestamp,
  requireField,
  TEXT_FIELD,
  type DomainServices,
  type ServiceDefinition,
  type ServiceEntity,
  type StateChange,
} from './definition';

const TRACK_TITLES = ['Evening playlist', 'Harbour lights', 'Slow train north', 'Rain on the skylight'];

function getPlaybackPosition({ state, attributes }: ServiceEntity, nowMs: number): number {
  const elapsedMs = state === 'playing' ? nowMs - Date.parse(String(attributes.media_position_updated_at)) : 0;
  return Math.min(
    Number(attributes.media_position ?? 0) + Math.round(elapsedMs / 1000 || 0),
    Number(attributes.media_duration ?? 0),
  );
}

function setPlayback(state: string, position: number, nowMs: number): StateChange {
  return { state, attributes: { media_position: position, media_position_updated_at: formatTimestamp(nowMs) } };
}

function definePlaybackService(getState: (state: string) => string, features: number): ServiceDefinition {
  return {
    features,
    apply: (entity, _, nowMs) => setPlayback(getState(entity.state), getPlaybackPosition(entity, nowMs), nowMs),
  };
}

function defineTrackService(offset: number, features: number): ServiceDefinition {
  return {
    features,
    apply: (entity, _, nowMs) => {
      const index = (TRACK_TITLES.indexOf(String(entity.attributes.media_title)) + offset) % TRACK_TITLES.length;
      return { attributes: { ...setPlayback(entity.state, 0, nowMs).attributes, media_title: TRACK_TITLES.at(index) } };
    },
  };
}

function defineVolumeStepService(stepPercent: number): ServiceDefinition {
  return {
    features: 4 | 1024,
    apply: ({ attributes }) => {
      const percent = Math.round(Number(attributes.volume_level ?? 0) * 100) + stepPercent;
      return { attributes: { volume_level: Math.min(100, Math.max(0, percent)) / 100 } };
    },
  };
}

export const APPLIANCE_SERVICES: Record<string, DomainServices> = {
  media_player: {
    ...definePowerServices(defineStateService('idle', 128), defineStateService('off', 256)),
    media_play: definePlaybackService(() => 'playing', 16384),
    media_pause: definePlaybackService(() => 'paused', 1),
    media_play_pause: definePlaybackService((state) => (state === 'playing' ? 'paused' : 'playing'), 16385),
    media_stop: { features: 4096, apply: (_entity, _data, nowMs) => setPlayback('idle', 0, nowMs) },
    media_next_track: defineTrackService(1, 32),
    media_previous_track: defineTrackService(-1, 16),
    media_seek: {
      features: 2,
      fields: { seek_position: requireField(createNumberField(0, Number.MAX_SAFE_INTEGER, 0.01)) },
      apply: (entity, data, nowMs) => setPlayback(entity.state, Number(data.seek_position), nowMs),
    },
    volume_set: defineAttributeService('volume_level', createNumberField(0, 1, 0.01), 4),
    volume_up: defineVolumeStepService(10),
    volume_down: defineVolumeStepService(-10),
    volume_mute: defineAttributeService('is_volume_muted', BOOLEAN_FIELD, 8),
    select_source: defineOptionService('source', 'source_list', 2048),
    select_sound_mode: defineOptionService('sound_mode', 'sound_mode_list', 65536),
    shuffle_set: defineAttributeService('shuffle', BOOLEAN_FIELD, 32768),
    repeat_set: defineAttributeService('repeat', createSelectField(['off', 'all', 'one']), 262144),
  },
  vacuum: {
    start: defineStateService('cleaning', 8192),
    pause: defineStateService('paused', 4),
    stop: defineStateService('idle', 8),
    return_to_base: defineStateService('returning', 16),
    locate: { features: 512, apply: () => ({}) },
    clean_spot: defineStateService('cleaning', 1024),
    set_fan_speed: defineOptionService('fan_speed', 'fan_speed_list', 32),
  },
  lawn_mower: {
    start_mowing: defineStateService('mowing', 1),
    pause: defineStateService('paused', 2),
    dock: defineStateService('docked', 4),
    stop: defineStateService('idle', 8),
  },
  camera: { turn_on: defineStateService('streaming', 1), turn_off: defineStateService('idle', 1) },
  update: {
    install: {
      features: 1,
      fields: { version: TEXT_FIELD, backup: BOOLEAN_FIELD },
      apply: ({ entityId, attributes }, data) =>
        data.version === undefined && attributes.installed_version === attributes.latest_version
          ? createFailure(`No update available for ${entityId}`, 'home_assistant_error')
          : {
              state: 'off',
              attributes: { installed_version: data.version ?? attributes.latest_version, skipped_version: null },
            },
    },
    skip: { apply: ({ attributes }) => ({ state: 'off', attributes: { skipped_version: attributes.latest_version } }) },
    clear_skipped: {
      apply: ({ attributes }) => ({
        state: attributes.installed_version === attributes.latest_version ? 'off' : 'on',
        attributes: { skipped_version: null },
      }),
    },
  },
};
