// The bits of the `supported_features` attribute, by domain.

export const LIGHT_FEATURES = { effect: 4, flash: 8, transition: 32 } as const;

export const FAN_FEATURES = { speed: 1, oscillate: 2, direction: 4, preset: 8, turnOff: 16, turnOn: 32 } as const;

export const COVER_FEATURES = {
  open: 1,
  close: 2,
  position: 4,
  stop: 8,
  openTilt: 16,
  closeTilt: 32,
  stopTilt: 64,
  tiltPosition: 128,
  speed: 256,
} as const;

export const VALVE_FEATURES = { open: 1, close: 2, position: 4, stop: 8 } as const;

export const LOCK_FEATURES = { open: 1 } as const;

export const CLIMATE_FEATURES = {
  temperature: 1,
  temperatureRange: 2,
  humidity: 4,
  fanMode: 8,
  preset: 16,
  swingMode: 32,
  turnOff: 128,
  turnOn: 256,
  horizontalSwingMode: 512,
} as const;

export const WATER_HEATER_FEATURES = { temperature: 1, operationMode: 2, awayMode: 4, onOff: 8 } as const;

export const HUMIDIFIER_FEATURES = { modes: 1 } as const;

export const ALARM_FEATURES = {
  armHome: 1,
  armAway: 2,
  armNight: 4,
  trigger: 8,
  armCustomBypass: 16,
  armVacation: 32,
} as const;

export const MEDIA_PLAYER_FEATURES = {
  pause: 1,
  seek: 2,
  volumeSet: 4,
  volumeMute: 8,
  previousTrack: 16,
  nextTrack: 32,
  turnOn: 128,
  turnOff: 256,
  playMedia: 512,
  volumeStep: 1024,
  source: 2048,
  stop: 4096,
  play: 16384,
  shuffle: 32768,
  soundMode: 65536,
  browse: 131072,
  repeat: 262144,
  grouping: 524288,
} as const;

export const VACUUM_FEATURES = {
  pause: 4,
  stop: 8,
  returnHome: 16,
  fanSpeed: 32,
  locate: 512,
  cleanSpot: 1024,
  start: 8192,
  cleanArea: 16384,
} as const;

export const LAWN_MOWER_FEATURES = { start: 1, pause: 2, dock: 4, stop: 8 } as const;

export const CAMERA_FEATURES = { onOff: 1, stream: 2 } as const;

export const TODO_FEATURES = {
  create: 1,
  delete: 2,
  update: 4,
  move: 8,
  dueDate: 16,
  dueDatetime: 32,
  description: 64,
} as const;

export const WEATHER_FEATURES = { daily: 1, hourly: 2, twiceDaily: 4 } as const;

export const UPDATE_FEATURES = { install: 1, specificVersion: 2, progress: 4, backup: 8, releaseNotes: 16 } as const;

export const SIREN_FEATURES = { turnOn: 1, turnOff: 2, tones: 4, volume: 8, duration: 16 } as const;

export const REMOTE_FEATURES = { learn: 1, delete: 2, activity: 4 } as const;
