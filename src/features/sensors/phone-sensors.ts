import { DateTime } from 'luxon';
import { type SensorState, UNAVAILABLE_STATE } from '../../hub/sensors';
import type { NetworkState } from '../../platform/core';
import type { BroadcastSource, DeviceState } from '../../platform/sensors';
import type { SensorDefinition } from './sensor-setting';

const NOT_CONNECTED_STATE = '<not connected>';

export interface PhoneReadings extends DeviceState {
  network: NetworkState;
  /** Null when the counter was not read or did not answer. */
  stepCount: number | null;
}

export interface PhoneSensor extends SensorDefinition {
  /** What tells the app of a change. The step counter is polled. */
  source: BroadcastSource | 'network' | 'stepCounter';
  /** Undefined keeps the previous value. */
  getState(readings: PhoneReadings): SensorState | undefined;
  /** The text for users. */
  formatState(state: NonNullable<SensorState>, locale: string): string;
  /** The row's text while the sensor is off, and the hint after a denial. */
  permissionText?: { request: string; hint: string };
}

function createLabelFormatter(labels: Record<string, string>): PhoneSensor['formatState'] {
  return (state) => labels[String(state)] ?? String(state);
}

const formatOnOff = createLabelFormatter({ true: 'On', false: 'Off' });

/** In display order. States use the official app's values, so that automations carry over. */
export const PHONE_SENSORS: readonly PhoneSensor[] = [
  {
    key: 'battery_level',
    name: 'Battery level',
    type: 'sensor',
    icon: 'battery',
    deviceClass: 'battery',
    unit: '%',
    stateClass: 'measurement',
    isDiagnostic: true,
    minChange: 5,
    source: 'battery',
    getState: ({ batteryLevel }) => batteryLevel,
    formatState: (state) => `${state} %`,
  },
  {
    key: 'battery_state',
    name: 'Battery state',
    type: 'sensor',
    icon: 'battery-heart-variant',
    isDiagnostic: true,
    source: 'battery',
    getState: ({ batteryState }) => batteryState,
    formatState: createLabelFormatter({
      charging: 'Charging',
      discharging: 'Discharging',
      full: 'Full',
      not_charging: 'Not charging',
    }),
  },
  {
    key: 'connectivity',
    name: 'Connectivity',
    type: 'sensor',
    icon: 'access-point-network',
    isDiagnostic: true,
    source: 'network',
    getState: ({ network }) => network.type,
    formatState: createLabelFormatter({
      wifi: 'Wi-Fi',
      ethernet: 'Ethernet',
      cellular: 'Mobile data',
      vpn: 'VPN',
      other: 'Other network',
      none: 'No network',
    }),
  },
  {
    key: 'next_alarm',
    name: 'Next alarm',
    type: 'sensor',
    icon: 'alarm',
    deviceClass: 'timestamp',
    source: 'nextAlarm',
    getState: ({ nextAlarmMs }) => (nextAlarmMs === null ? UNAVAILABLE_STATE : new Date(nextAlarmMs).toISOString()),
    formatState: (state, locale) =>
      state === UNAVAILABLE_STATE
        ? 'No alarm set'
        : DateTime.fromISO(String(state), { locale }).toLocaleString({ ...DateTime.TIME_SIMPLE, weekday: 'long' }),
  },
  {
    key: 'steps',
    name: 'Steps',
    type: 'sensor',
    icon: 'shoe-print',
    unit: 'steps',
    stateClass: 'total_increasing',
    permission: 'activityRecognition',
    permissionText: {
      request: 'Asks for activity access',
      hint: 'To share your steps, allow Physical activity in the settings.',
    },
    source: 'stepCounter',
    getState: ({ stepCount }) => stepCount ?? undefined,
    formatState: (state, locale) => `${Number(state).toLocaleString(locale)} since restart`,
  },
  {
    key: 'is_charging',
    name: 'Charging',
    type: 'binary_sensor',
    icon: 'power-plug',
    deviceClass: 'plug',
    isDiagnostic: true,
    source: 'battery',
    getState: ({ chargerType }) => chargerType !== 'none',
    formatState: createLabelFormatter({ true: 'Plugged in', false: 'Unplugged' }),
  },
  {
    key: 'charger_type',
    name: 'Charger type',
    type: 'sensor',
    icon: 'usb-port',
    isDiagnostic: true,
    source: 'battery',
    getState: ({ chargerType }) => chargerType,
    formatState: createLabelFormatter({ ac: 'Mains', usb: 'USB', wireless: 'Wireless', dock: 'Dock', none: 'None' }),
  },
  {
    key: 'wifi_name',
    name: 'Wi-Fi name',
    type: 'sensor',
    icon: 'wifi',
    // Android hides the name from a closed app that has only foreground location access.
    permission: 'backgroundLocation',
    permissionText: {
      request: 'Asks for location access',
      hint: 'To share the Wi-Fi name, allow precise location all the time in the settings.',
    },
    source: 'network',
    getState: ({ network: { type, ssid } }) => ssid ?? (type === 'wifi' || type === 'vpn' ? null : NOT_CONNECTED_STATE),
    formatState: (state) => (state === NOT_CONNECTED_STATE ? 'Not connected' : String(state)),
  },
  {
    key: 'power_save',
    name: 'Power save',
    type: 'binary_sensor',
    icon: 'leaf',
    isDiagnostic: true,
    source: 'powerSave',
    getState: ({ isPowerSaveOn }) => isPowerSaveOn,
    formatState: formatOnOff,
  },
  {
    key: 'do_not_disturb',
    name: 'Do not disturb',
    type: 'sensor',
    icon: 'minus-circle-outline',
    source: 'doNotDisturb',
    getState: ({ doNotDisturb }) => doNotDisturb,
    formatState: createLabelFormatter({
      off: 'Off',
      priority_only: 'Priority only',
      alarms_only: 'Alarms only',
      total_silence: 'Total silence',
    }),
  },
  {
    key: 'ringer_mode',
    name: 'Ringer mode',
    type: 'sensor',
    icon: 'volume-high',
    source: 'ringer',
    getState: ({ ringerMode }) => ringerMode,
    formatState: createLabelFormatter({ normal: 'Ring', vibrate: 'Vibrate', silent: 'Silent' }),
  },
  {
    key: 'screen_on',
    name: 'Screen on',
    type: 'binary_sensor',
    icon: 'cellphone',
    source: 'screen',
    getState: ({ isScreenOn }) => isScreenOn,
    formatState: formatOnOff,
  },
];
