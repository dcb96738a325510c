import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { createDisplayContext, createTestEntity } from '../../test/support/entity-fixtures';
import { getDomainIcon, presentEntity, type Attributes } from '.';
import { DOMAIN_DEFINITIONS } from './domains';
import { BUTTON_ICONS } from './domains/automation';
import { BINARY_SENSOR_CLASSES } from './domains/binary-sensor';
import { COVER_ICONS } from './domains/cover';
import { MEDIA_PLAYER_ICONS } from './domains/media';
import { SENSOR_ICONS } from './domains/sensor';
import { WEATHER_CONDITIONS } from './domains/weather';

function getIcon(domain: string, state: string, attributes: Attributes, registryIcon?: string): string {
  const context = createDisplayContext({ getDisplayEntry: () => ({ icon: registryIcon }) });
  return presentEntity(createTestEntity(domain, state, attributes), context).icon;
}

test('the registry icon takes precedence over the icon attribute', () => {
  expect(getIcon('light', 'on', { icon: 'mdi:lamp' }, 'mdi:floor-lamp')).toBe('floor-lamp');
});

test('the icon attribute takes precedence over the device class', () => {
  expect(getIcon('cover', 'open', { icon: 'mdi:gate', device_class: 'garage' })).toBe('gate');
});

test.each(['mdi:not-in-the-font', 'hue:bulb', 'mdi:constructor', ''])('the icon attribute "%s" is ignored', (icon) => {
  expect(getIcon('cover', 'open', { icon, device_class: 'garage' })).toBe('garage-open');
});

test('every built-in icon is in the glyph map', () => {
  const icons = [
    getDomainIcon('unknown_domain'),
    ...Object.values(DOMAIN_DEFINITIONS).flatMap(({ icon, stateIcons = {} }) => [icon, ...Object.values(stateIcons)]),
    ...[BUTTON_ICONS, MEDIA_PLAYER_ICONS, SENSOR_ICONS].flatMap((table) => Object.values(table)),
    ...Object.values(COVER_ICONS).flatMap(({ open, closed }) => [open, closed]),
    ...Object.values(BINARY_SENSOR_CLASSES).flatMap((sensorClass) => sensorClass.icons),
    ...Object.values(WEATHER_CONDITIONS).map(({ icon }) => icon),
    ...['on', 'off'].map((state) => getIcon('switch', state, { device_class: 'outlet' })),
    ...['unknown', ...Array(101).keys()].map((state) => getIcon('sensor', String(state), { device_class: 'battery' })),
  ];
  expect(icons.filter((icon) => !Object.hasOwn(glyphMap, icon))).toEqual([]);
});
