import { SERVICE_DESCRIPTIONS } from './services';

/** State labels by `<domain>.<device class>`, where `_` is the domain's default. */
const STATE_LABELS: Record<string, Record<string, string>> = {
  'light._': { on: 'On', off: 'Off' },
  'switch._': { on: 'On', off: 'Off' },
  'lock._': { locked: 'Locked', unlocked: 'Unlocked', locking: 'Locking', unlocking: 'Unlocking', jammed: 'Jammed' },
  'cover._': { open: 'Open', closed: 'Closed', opening: 'Opening', closing: 'Closing' },
  'alarm_control_panel._': { disarmed: 'Disarmed', armed_home: 'Armed home', armed_away: 'Armed away' },
  'binary_sensor._': { on: 'On', off: 'Off' },
  'binary_sensor.door': { on: 'Open', off: 'Closed' },
  'binary_sensor.window': { on: 'Open', off: 'Closed' },
  'binary_sensor.motion': { on: 'Detected', off: 'Clear' },
  'binary_sensor.smoke': { on: 'Detected', off: 'Clear' },
  'binary_sensor.moisture': { on: 'Wet', off: 'Dry' },
  'binary_sensor.connectivity': { on: 'Connected', off: 'Disconnected' },
  'person._': { home: 'Home', not_home: 'Away' },
  'weather._': { partlycloudy: 'Partly cloudy', 'clear-night': 'Clear night' },
};

/** The English resources of the translation category `entity_component`. */
export const TRANSLATIONS: Record<string, string> = Object.fromEntries(
  Object.entries(STATE_LABELS).flatMap(([scope, labels]) =>
    Object.entries(labels).map(([state, label]) => [
      `component.${scope.replace('.', '.entity_component.')}.state.${state}`,
      label,
    ]),
  ),
);

/** The hub's names for the fields whose key is not made of plain words. */
const FIELD_NAMES: Record<string, string> = {
  brightness_pct: 'Brightness',
  color_temp_kelvin: 'Color temperature',
  rgb_color: 'Color',
};

function formatName(identifier: string): string {
  return identifier.charAt(0).toUpperCase() + identifier.slice(1).replaceAll('_', ' ');
}

/** The English resources of the translation category `services`. */
export const SERVICE_TRANSLATIONS: Record<string, string> = Object.fromEntries(
  Object.entries(SERVICE_DESCRIPTIONS).flatMap(([domain, services]) =>
    Object.entries(services).flatMap(([service, { fields }]) => [
      [`component.${domain}.services.${service}.name`, formatName(service)],
      ...Object.keys(fields).map((field) => [
        `component.${domain}.services.${service}.fields.${field}.name`,
        FIELD_NAMES[field] ?? formatName(field),
      ]),
    ]),
  ),
);
