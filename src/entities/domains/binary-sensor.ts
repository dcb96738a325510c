import { getDeviceClass } from '../attributes';
import type { EntityState } from '../entity-state';
import type { Tone } from '../presentation';
import { getTableValue, type Table } from '../table';
import type { DomainDefinition } from './definition';

type OnOffPair = readonly [on: string, off: string];

interface BinarySensorClass {
  labels: OnOffPair;
  icons: OnOffPair;
  /** The tone of the state `on`. */
  tone: Tone;
}

const DETECTED: OnOffPair = ['Detected', 'Clear'];
const OPEN: OnOffPair = ['Open', 'Closed'];
const PROBLEM_ICONS: OnOffPair = ['alert-circle', 'check-circle-outline'];

const DEFAULT_CLASS: BinarySensorClass = {
  labels: ['On', 'Off'],
  icons: ['checkbox-marked-circle', 'radiobox-blank'],
  tone: 'on',
};

export const BINARY_SENSOR_CLASSES: Table<BinarySensorClass> = {
  battery: { labels: ['Low', 'Normal'], icons: ['battery-alert-variant-outline', 'battery'], tone: 'alert' },
  battery_charging: { labels: ['Charging', 'Not charging'], icons: ['battery-charging', 'battery'], tone: 'on' },
  carbon_monoxide: { labels: DETECTED, icons: ['smoke-detector-alert', 'smoke-detector'], tone: 'alert' },
  cold: { labels: ['Cold', 'Normal'], icons: ['snowflake', 'thermometer'], tone: 'cool' },
  connectivity: { labels: ['Connected', 'Disconnected'], icons: ['lan-connect', 'lan-disconnect'], tone: 'secure' },
  door: { labels: OPEN, icons: ['door-open', 'door-closed'], tone: 'cool' },
  garage_door: { labels: OPEN, icons: ['garage-open', 'garage'], tone: 'cool' },
  gas: { labels: DETECTED, icons: PROBLEM_ICONS, tone: 'alert' },
  heat: { labels: ['Hot', 'Normal'], icons: ['fire', 'thermometer'], tone: 'heat' },
  light: { labels: ['Light detected', 'No light'], icons: ['brightness-7', 'brightness-5'], tone: 'on' },
  lock: { labels: ['Unlocked', 'Locked'], icons: ['lock-open-variant', 'lock'], tone: 'alert' },
  moisture: { labels: ['Wet', 'Dry'], icons: ['water-alert', 'water-off'], tone: 'alert' },
  motion: { labels: DETECTED, icons: ['motion-sensor', 'motion-sensor-off'], tone: 'on' },
  moving: { labels: ['Moving', 'Not moving'], icons: ['arrow-right', 'octagon-outline'], tone: 'on' },
  occupancy: { labels: DETECTED, icons: ['home-account', 'home-outline'], tone: 'on' },
  opening: { labels: OPEN, icons: ['square-outline', 'square'], tone: 'cool' },
  plug: { labels: ['Plugged in', 'Unplugged'], icons: ['power-plug', 'power-plug-off'], tone: 'on' },
  power: { labels: ['On', 'Off'], icons: ['flash', 'flash-off'], tone: 'on' },
  presence: { labels: ['Home', 'Away'], icons: ['home', 'home-outline'], tone: 'secure' },
  problem: { labels: ['Problem', 'OK'], icons: PROBLEM_ICONS, tone: 'alert' },
  running: { labels: ['Running', 'Not running'], icons: ['play', 'stop'], tone: 'on' },
  safety: { labels: ['Unsafe', 'Safe'], icons: PROBLEM_ICONS, tone: 'alert' },
  smoke: { labels: DETECTED, icons: ['smoke-detector-variant-alert', 'smoke-detector-variant'], tone: 'alert' },
  sound: { labels: DETECTED, icons: ['music-note', 'music-note-off'], tone: 'on' },
  tamper: { labels: ['Tampering detected', 'Clear'], icons: PROBLEM_ICONS, tone: 'alert' },
  update: { labels: ['Update available', 'Up to date'], icons: ['package-up', 'package'], tone: 'cool' },
  vibration: { labels: DETECTED, icons: ['vibrate', 'vibrate-off'], tone: 'on' },
  window: { labels: OPEN, icons: ['window-open', 'window-closed'], tone: 'cool' },
};

function getSensorClass(sensor: EntityState): BinarySensorClass {
  return getTableValue(BINARY_SENSOR_CLASSES, getDeviceClass(sensor)) ?? DEFAULT_CLASS;
}

export const BINARY_SENSOR: DomainDefinition = {
  label: 'Binary sensors',
  icon: 'radiobox-blank',
  getIcon: (sensor) => getSensorClass(sensor).icons[sensor.state === 'on' ? 0 : 1],
  getStateLabel(sensor, state) {
    const [on, off] = getSensorClass(sensor).labels;
    return getTableValue({ on, off }, state);
  },
  getTone: (sensor, state) => (state === 'on' ? getSensorClass(sensor).tone : undefined),
};
