import { formatIdentifier } from './format-text';
import type { ServiceCall } from './service-call';
import { getTableValue, type Table } from './table';

/** By `<domain>.<service>` or `<service>`. Other services use their identifier in words. */
const SERVICE_LABELS: Table<string> = {
  'automation.trigger': 'Run',
  'scene.turn_on': 'Activate',
  'script.turn_on': 'Run',
  'script.turn_off': 'Stop',
  'update.install': 'Install update',
  'update.skip': 'Skip update',
  'update.clear_skipped': 'Restore skipped update',
  alarm_arm_away: 'Arm away',
  alarm_arm_custom_bypass: 'Arm with bypass',
  alarm_arm_home: 'Arm home',
  alarm_arm_night: 'Arm night',
  alarm_arm_vacation: 'Arm vacation',
  alarm_disarm: 'Disarm',
  alarm_trigger: 'Trigger',
  close_cover: 'Close',
  close_cover_tilt: 'Close tilt',
  close_valve: 'Close',
  decrement: 'Decrease',
  increment: 'Increase',
  media_next_track: 'Next track',
  media_pause: 'Pause',
  media_play: 'Play',
  media_play_pause: 'Play or pause',
  media_previous_track: 'Previous track',
  media_seek: 'Seek',
  media_stop: 'Stop',
  open_cover: 'Open',
  open_cover_tilt: 'Open tilt',
  open_valve: 'Open',
  oscillate: 'Set oscillation',
  repeat_set: 'Set repeat',
  return_to_base: 'Dock',
  set_cover_position: 'Set position',
  set_cover_tilt_position: 'Set tilt',
  set_datetime: 'Set date and time',
  set_hvac_mode: 'Set mode',
  set_operation_mode: 'Set mode',
  set_percentage: 'Set speed',
  set_preset_mode: 'Set preset',
  set_valve_position: 'Set position',
  shuffle_set: 'Set shuffle',
  start_mowing: 'Start',
  stop_cover: 'Stop',
  stop_cover_tilt: 'Stop tilt',
  stop_valve: 'Stop',
  volume_set: 'Set volume',
};

/** Labels of several words that take the entity's name as their direct object. */
const PHRASAL_LABELS = new Set(['Turn on', 'Turn off', 'Play or pause']);

/** Returns the text of a button that sends `call`: `Unlock`. */
export function getServiceLabel({ domain, service, data }: ServiceCall): string {
  if (service === 'volume_mute') return data.is_volume_muted === false ? 'Unmute' : 'Mute';
  return (
    getTableValue(SERVICE_LABELS, `${domain}.${service}`) ??
    getTableValue(SERVICE_LABELS, service) ??
    formatIdentifier(service)
  );
}

/** Returns the text of a confirmation: `Unlock Front door`, `Set Blinds to 40 %`. It never includes a code. */
export function describeServiceCall(call: ServiceCall, entityName: string): string {
  const level = call.data.brightness_pct ?? call.data.position ?? call.data.percentage;
  if (typeof level === 'number') return `Set ${entityName} to ${Math.round(level)} %`;
  const label = getServiceLabel(call);
  if (label.startsWith('Arm ')) return `Arm ${entityName} (${label.slice('Arm '.length)})`;
  return label.includes(' ') && !PHRASAL_LABELS.has(label) ? `${label} for ${entityName}` : `${label} ${entityName}`;
}
