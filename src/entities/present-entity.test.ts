import { createDisplayContext, createTestEntity } from '../../test/support/entity-fixtures';
import { createEntityState, formatState, getDomainLabel, getStateTone, presentEntity } from '.';

const context = createDisplayContext();
const DIMMABLE = { supported_color_modes: ['brightness'] };

describe('summary and tone', () => {
  test.each([
    ['light', 'on', { ...DIMMABLE, brightness: 179 }, 'On · 70 %', 'on'],
    ['light', 'off', DIMMABLE, 'Off', 'neutral'],
    ['fan', 'on', { supported_features: 9, percentage: null, preset_mode: 'sleep' }, 'On · Sleep', 'fan'],
    ['cover', 'open', { current_position: 40 }, 'Open · 40 %', 'cool'],
    ['cover', 'closing', {}, 'Closing', 'transition'],
    ['lock', 'locked', {}, 'Locked', 'secure'],
    ['lock', 'unlocked', {}, 'Unlocked', 'alert'],
    ['alarm_control_panel', 'armed_home', {}, 'Armed home', 'secure'],
    ['climate', 'heat', { hvac_action: 'heating', temperature: 22 }, 'Heating to 22°', 'heat'],
    ['climate', 'auto', { hvac_action: 'cooling', temperature: 20.5 }, 'Cooling to 20.5°', 'cool'],
    ['climate', 'heat_cool', { target_temp_low: 19, target_temp_high: 24 }, 'Heat/Cool · 19–24°', 'fan'],
    ['climate', 'off', { hvac_action: 'heating', temperature: 22 }, 'Off', 'neutral'],
    ['media_player', 'playing', { media_title: 'News' }, 'Playing · News', 'media'],
    ['binary_sensor', 'on', { device_class: 'moisture' }, 'Wet', 'alert'],
    ['binary_sensor', 'off', { device_class: 'door' }, 'Closed', 'neutral'],
    ['person', 'not_home', {}, 'Away', 'neutral'],
    ['weather', 'partlycloudy', { temperature: 12 }, 'Partly cloudy · 12°', 'neutral'],
    ['timer', 'paused', { remaining: '0:04:10' }, 'Paused · 4 min 10 s', 'transition'],
    ['update', 'on', { in_progress: true, update_percentage: 30 }, 'Installing · 30 %', 'transition'],
    ['todo', '1', {}, '1 item', 'neutral'],
    ['calendar', 'on', { message: 'Bin day' }, 'Event now · Bin day', 'cool'],
    ['calendar', 'off', { message: 'Bin day' }, 'No event now', 'neutral'],
    ['aquarium', 'feeding_time', {}, 'Feeding time', 'neutral'],
  ])('%s in state %s with %j reads "%s" in tone %s', (domain, state, attributes, summary, tone) => {
    expect(presentEntity(createTestEntity(domain, state, attributes), context)).toMatchObject({ summary, tone });
  });

  test('an unavailable entity shows none of its remaining attributes', () => {
    const cover = createTestEntity('cover', 'unavailable', { current_position: 40 });
    expect(presentEntity(cover, context)).toMatchObject({
      summary: 'Unavailable',
      tone: 'neutral',
      level: null,
      isAvailable: false,
    });
  });

  test('the tone of a past state ignores the current hvac_action', () => {
    expect(getStateTone(createTestEntity('climate', 'heat', { hvac_action: 'heating' }), 'cool')).toBe('cool');
  });
});

describe('level', () => {
  test.each([
    ['light', 'on', { ...DIMMABLE, brightness: 1 }, 1],
    ['light', 'off', DIMMABLE, 0],
    ['light', 'on', { supported_color_modes: ['onoff'] }, null],
    ['valve', 'open', { current_position: 140 }, 100],
    ['fan', 'on', { supported_features: 1, percentage: 33.3 }, 33],
    ['switch', 'on', {}, null],
  ])('%s in state %s with %j has level %s', (domain, state, attributes, level) => {
    expect(presentEntity(createTestEntity(domain, state, attributes), context).level).toBe(level);
  });
});

describe('field case: attribute types', () => {
  const light = createEntityState('light.desk_lamp', 'on', { ...DIMMABLE, icon: 5, brightness: null }, 0);

  test('icon: 5 gives the default icon', () => {
    expect(presentEntity(light, context).icon).toBe('lightbulb');
  });

  test('brightness: null gives no level', () => {
    expect(presentEntity(light, context)).toMatchObject({ level: null, summary: 'On' });
  });

  test('a missing friendly_name gives a name derived from the entity id', () => {
    expect(light.friendlyName).toBe('Desk lamp');
  });
});

describe('state labels', () => {
  test.each([
    ['sensor', '1240.50', { unit_of_measurement: 'W' }, '1,240.50 W'],
    ['sensor', '21.399999618', { unit_of_measurement: '°C' }, '21.400 °C'],
    ['sensor', '01234', {}, '01234'],
    ['sensor', 'guest_network', {}, 'guest_network'],
    ['sensor', 'spin_cycle', { device_class: 'enum' }, 'Spin cycle'],
    ['sensor', '90', { device_class: 'duration', unit_of_measurement: 'min' }, '1 h 30 min'],
    ['sensor', '2027-10-04', { device_class: 'date' }, '4 Oct 2027'],
    ['sensor', 'unknown', { unit_of_measurement: 'W' }, 'Unknown'],
    ['input_number', '20.0', { unit_of_measurement: '%' }, '20 %'],
    ['input_datetime', '2027-10-04 06:45:00', {}, '4 Oct 2027, 06:45'],
    ['time', '18:05:00', {}, '18:05'],
    ['input_text', 'secret', { mode: 'password' }, '••••••••'],
    ['scene', 'unknown', {}, 'Not used yet'],
  ])('%s in state %s with %j reads "%s"', (domain, state, attributes, label) => {
    expect(formatState(createTestEntity(domain, 'unknown', attributes), state, context)).toBe(label);
  });

  test("a number follows the phone's locale and the hub's precision", () => {
    const sensor = createTestEntity('sensor', '1234.567', { unit_of_measurement: 'kWh' });
    const germanContext = createDisplayContext({ locale: 'de-DE', getDisplayEntry: () => ({ precision: 1 }) });
    expect(presentEntity(sensor, germanContext).stateLabel).toBe('1.234,6 kWh');
  });

  test('an unknown domain is labelled with its identifier in words', () => {
    expect(getDomainLabel('air_quality')).toBe('Air quality');
  });
});

describe('translations', () => {
  const ENTITY_KEY = 'component.zha.entity.binary_sensor.flap.state.on';
  const CLASS_KEY = 'component.binary_sensor.entity_component.door.state.on';
  const DOMAIN_KEY = 'component.binary_sensor.entity_component._.state.on';

  test.each([
    [
      'the translation key first',
      { [ENTITY_KEY]: 'Klappe offen', [CLASS_KEY]: 'Offen', [DOMAIN_KEY]: 'An' },
      'Klappe offen',
    ],
    ['the device class second', { [CLASS_KEY]: 'Offen', [DOMAIN_KEY]: 'An' }, 'Offen'],
    ['the domain third', { [DOMAIN_KEY]: 'An' }, 'An'],
    ['built-in English last', {}, 'Open'],
  ])('uses %s', (_, translations: Record<string, string>, label) => {
    const door = createTestEntity('binary_sensor', 'on', { device_class: 'door' });
    const translatedContext = createDisplayContext({
      getDisplayEntry: () => ({ platform: 'zha', translationKey: 'flap' }),
      getTranslation: (key) => translations[key],
    });
    expect(presentEntity(door, translatedContext).stateLabel).toBe(label);
  });

  test('a translated hvac_action is not joined with an English word', () => {
    const climate = createTestEntity('climate', 'heat', { hvac_action: 'heating', temperature: 22 });
    const getTranslation = (key: string) => (key.endsWith('hvac_action.state.heating') ? 'Heizt' : undefined);
    expect(presentEntity(climate, createDisplayContext({ getTranslation })).summary).toBe('Heizt · 22°');
  });
});
