import { getDeviceClass } from '../attributes';
import { formatDateTime } from '../format-time';
import { createServiceCall } from '../service-call';
import { getTableValue } from '../table';
import { createStatePredictor, POWER_BEHAVIOR, type DomainDefinition } from './definition';

export const BUTTON_ICONS = { identify: 'crosshairs-question', restart: 'restart', update: 'package-up' };

export const AUTOMATION: DomainDefinition = {
  ...POWER_BEHAVIOR,
  label: 'Automations',
  icon: 'robot',
  stateIcons: { off: 'robot-off' },
};

export const SCRIPT: DomainDefinition = {
  label: 'Scripts',
  icon: 'script-text',
  stateIcons: { on: 'script-text-play' },
  tones: { on: 'on' },
  getSummary: (script) => (script.state === 'on' ? 'Running' : 'Script'),
  // `script.turn_on` returns at once, whereas `script.<name>` waits for the whole run.
  getDefaultAction: (script) => createServiceCall(script.entityId, 'turn_on'),
  predictors: { turn_off: createStatePredictor('off') },
};

// The state of a scene, a button or an event is the time of its last use.

export const SCENE: DomainDefinition = {
  label: 'Scenes',
  icon: 'palette',
  unknownLabel: 'Not used yet',
  formatValue: (_, state, { locale }) => formatDateTime(state, locale),
  getSummary: () => 'Scene',
  getDefaultAction: (scene) => createServiceCall(scene.entityId, 'turn_on'),
};

export const BUTTON: DomainDefinition = {
  label: 'Buttons',
  icon: 'gesture-tap-button',
  getIcon: (button) => getTableValue(BUTTON_ICONS, getDeviceClass(button)),
  unknownLabel: 'Not pressed yet',
  formatValue: (_, state, { locale }) => formatDateTime(state, locale),
  getSummary: () => 'Button',
  getDefaultAction: (button) => createServiceCall(button.entityId, 'press'),
};

export const EVENT: DomainDefinition = {
  label: 'Events',
  icon: 'flash-outline',
  unknownLabel: 'No events yet',
  formatValue: (_, state, { locale }) => formatDateTime(state, locale),
};
