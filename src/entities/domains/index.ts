import { formatIdentifier } from '../format-text';
import { formatDateTime } from '../format-time';
import { getTableValue, type Table } from '../table';
import { LAWN_MOWER, UPDATE, VACUUM } from './appliances';
import { AUTOMATION, BUTTON, EVENT, SCENE, SCRIPT } from './automation';
import { BINARY_SENSOR } from './binary-sensor';
import { CALENDAR } from './calendar';
import { CLIMATE, HUMIDIFIER, WATER_HEATER } from './climate';
import { COVER, VALVE } from './cover';
import type { DomainDefinition } from './definition';
import { COUNTER, DATE, DATETIME, INPUT_DATETIME, NUMBER, SELECT, TEXT, TIME, TIMER, TODO_LIST } from './inputs';
import { LIGHT } from './light';
import { CAMERA, IMAGE, MEDIA_PLAYER } from './media';
import { DEVICE_TRACKER, PERSON, ZONE } from './presence';
import { ALARM_CONTROL_PANEL, LOCK } from './security';
import { formatMeasurementState, SENSOR } from './sensor';
import { FAN, GROUP, INPUT_BOOLEAN, REMOTE, SIREN, SWITCH } from './switches';
import { SUN, WEATHER } from './weather';

export const DOMAIN_DEFINITIONS: Table<DomainDefinition> = {
  alarm_control_panel: ALARM_CONTROL_PANEL,
  automation: AUTOMATION,
  binary_sensor: BINARY_SENSOR,
  button: BUTTON,
  calendar: CALENDAR,
  camera: CAMERA,
  climate: CLIMATE,
  counter: COUNTER,
  cover: COVER,
  date: DATE,
  datetime: DATETIME,
  device_tracker: DEVICE_TRACKER,
  event: EVENT,
  fan: FAN,
  group: GROUP,
  humidifier: HUMIDIFIER,
  image: IMAGE,
  input_boolean: INPUT_BOOLEAN,
  input_button: { ...BUTTON, label: 'Button helpers' },
  input_datetime: INPUT_DATETIME,
  input_number: { ...NUMBER, label: 'Number helpers' },
  input_select: { ...SELECT, label: 'Dropdown helpers' },
  input_text: { ...TEXT, label: 'Text helpers' },
  lawn_mower: LAWN_MOWER,
  light: LIGHT,
  lock: LOCK,
  media_player: MEDIA_PLAYER,
  number: NUMBER,
  person: PERSON,
  remote: REMOTE,
  scene: SCENE,
  script: SCRIPT,
  select: SELECT,
  sensor: SENSOR,
  siren: SIREN,
  sun: SUN,
  switch: SWITCH,
  text: TEXT,
  time: TIME,
  timer: TIMER,
  todo: TODO_LIST,
  update: UPDATE,
  vacuum: VACUUM,
  valve: VALVE,
  water_heater: WATER_HEATER,
  weather: WEATHER,
  zone: ZONE,
};

/** An unknown domain is read-only, because its services are unknown too. */
const DEFAULT_DEFINITION: DomainDefinition = {
  label: 'Other',
  icon: 'shape-outline',
  tones: { on: 'on' },
  formatValue: (entity, state, context) =>
    formatMeasurementState(entity, state, context) ?? formatDateTime(state, context.locale),
};

export function getDomainDefinition(domain: string): DomainDefinition {
  return getTableValue(DOMAIN_DEFINITIONS, domain) ?? DEFAULT_DEFINITION;
}

/** Returns the name of a domain's entities as a group: `Lights`. */
export function getDomainLabel(domain: string): string {
  return getTableValue(DOMAIN_DEFINITIONS, domain)?.label ?? formatIdentifier(domain);
}

export function getDomainIcon(domain: string): string {
  return getDomainDefinition(domain).icon;
}
