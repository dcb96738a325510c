import { createTestEntity } from '../../test/support/entity-fixtures';
import {
  createLevelCall,
  createServiceCall,
  describeServiceCall,
  getDefaultAction,
  getRequiredCodeFormat,
  getServiceLabel,
  predictState,
} from '.';

const DIMMABLE = { supported_color_modes: ['brightness'] };

describe('getDefaultAction', () => {
  test.each([
    ['light', 'on', 0, 'turn_off'],
    ['switch', 'unknown', 0, 'turn_on'],
    ['lock', 'locked', 0, 'unlock'],
    ['lock', 'jammed', 0, 'lock'],
    ['cover', 'closed', 3, 'open_cover'],
    ['cover', 'opening', 11, 'stop_cover'],
    ['cover', 'opening', 3, 'close_cover'],
    ['valve', 'open', 3, 'close_valve'],
    ['alarm_control_panel', 'triggered', 3, 'alarm_disarm'],
    ['alarm_control_panel', 'disarmed', 3, 'alarm_arm_away'],
    ['alarm_control_panel', 'disarmed', 1, 'alarm_arm_home'],
    ['media_player', 'playing', 16385, 'media_pause'],
    ['media_player', 'paused', 16385, 'media_play'],
    ['vacuum', 'docked', 8192, 'start'],
    ['input_button', 'unknown', 0, 'press'],
    ['scene', 'unknown', 0, 'turn_on'],
    ['script', 'off', 0, 'turn_on'],
  ])('%s in state %s with features %i calls %s', (domain, state, features, service) => {
    const entity = createTestEntity(domain, state, { supported_features: features });
    expect(getDefaultAction(entity)).toEqual({ domain, service, target: { entity_id: `${domain}.example` }, data: {} });
  });

  test.each([
    ['switch', 'unavailable'],
    ['lock', 'locking'],
    ['lock', 'unknown'],
    ['media_player', 'playing'],
    ['climate', 'heat'],
    ['group', 'locked'],
    ['aquarium', 'on'],
  ])('%s in state %s without features has none', (domain, state) => {
    expect(getDefaultAction(createTestEntity(domain, state))).toBeNull();
  });

  test('an on/off group uses the homeassistant domain', () => {
    expect(getDefaultAction(createTestEntity('group', 'on'))).toMatchObject({
      domain: 'homeassistant',
      service: 'turn_off',
    });
  });
});

describe('createLevelCall', () => {
  test.each([
    ['light', DIMMABLE, 40.4, 'turn_on', { brightness_pct: 40 }],
    ['light', DIMMABLE, 0, 'turn_off', {}],
    ['cover', { supported_features: 4 }, 120, 'set_cover_position', { position: 100 }],
    ['valve', { supported_features: 4 }, 30, 'set_valve_position', { position: 30 }],
    ['fan', { supported_features: 1 }, 50, 'set_percentage', { percentage: 50 }],
  ])('%s with %j at level %d calls %s', (domain, attributes, level, service, data) => {
    expect(createLevelCall(createTestEntity(domain, 'on', attributes), level)).toMatchObject({ service, data });
  });

  test.each(['light', 'cover', 'fan', 'switch'])('%s without a settable level has none', (domain) => {
    expect(createLevelCall(createTestEntity(domain, 'on'), 50)).toBeNull();
  });
});

describe('predictState', () => {
  test.each([
    ['switch', 'on', {}, 'toggle', {}, { state: 'off' }],
    ['light', 'off', DIMMABLE, 'turn_on', { brightness_pct: 40 }, { state: 'on', attributes: { brightness: 102 } }],
    ['light', 'on', DIMMABLE, 'turn_on', { brightness_pct: 0 }, { state: 'off' }],
    ['lock', 'unlocked', {}, 'lock', {}, { state: 'locking' }],
    ['lock', 'locked', {}, 'lock', {}, null],
    ['cover', 'open', { current_position: 40 }, 'open_cover', {}, { state: 'opening' }],
    [
      'cover',
      'open',
      { current_position: 40 },
      'set_cover_position',
      { position: 10 },
      { state: 'closing', attributes: { current_position: 10 } },
    ],
    ['alarm_control_panel', 'disarmed', {}, 'alarm_arm_night', {}, { state: 'arming' }],
    ['alarm_control_panel', 'armed_home', {}, 'alarm_disarm', { code: '1234' }, { state: 'disarming' }],
    ['climate', 'heat', {}, 'set_temperature', { temperature: 20 }, { attributes: { temperature: 20 } }],
    ['select', 'Eco', {}, 'select_option', { option: 'Quick' }, { state: 'Quick' }],
    ['counter', '19', { step: 5, maximum: 20 }, 'increment', {}, { state: '20' }],
    [
      'input_datetime',
      '2027-01-10 06:45:00',
      { has_date: true, has_time: true },
      'set_datetime',
      { time: '07:00:00' },
      { state: '2027-01-10 07:00:00' },
    ],
    ['scene', 'unknown', {}, 'turn_on', {}, null],
    ['switch', 'unavailable', {}, 'turn_on', {}, null],
  ])('%s in state %s with %j after %s %j predicts %j', (domain, state, attributes, service, data, expected) => {
    const entity = createTestEntity(domain, state, attributes);
    expect(predictState(entity, createServiceCall(entity.entityId, service, data))).toEqual(expected);
  });

  test("ignores another domain's service", () => {
    expect(predictState(createTestEntity('switch', 'off'), createServiceCall('light.example', 'turn_on'))).toBeNull();
  });
});

describe('getRequiredCodeFormat', () => {
  test.each([
    ['lock', { code_format: '^\\d{4}$' }, 'unlock', 'number'],
    ['lock', { code_format: '[0-9]{4,8}' }, 'lock', 'number'],
    ['lock', { code_format: '.+' }, 'unlock', 'text'],
    ['lock', { code_format: null }, 'unlock', null],
    ['alarm_control_panel', { code_format: 'text', code_arm_required: false }, 'alarm_disarm', 'text'],
    ['alarm_control_panel', { code_format: 'number', code_arm_required: false }, 'alarm_arm_away', null],
    ['alarm_control_panel', { code_format: 'number', code_arm_required: true }, 'alarm_arm_away', 'number'],
  ])('%s with %j on %s needs %s', (domain, attributes, service, expected) => {
    const entity = createTestEntity(domain, 'unknown', attributes);
    expect(getRequiredCodeFormat(entity, createServiceCall(entity.entityId, service))).toBe(expected);
  });

  test('a call that has a code needs none', () => {
    const lock = createTestEntity('lock', 'locked', { code_format: '^\\d{4}$' });
    expect(getRequiredCodeFormat(lock, createServiceCall(lock.entityId, 'unlock', { code: '1234' }))).toBeNull();
  });
});

describe('service wording', () => {
  test.each([
    ['lock', 'unlock', { code: '1234' }, 'Front door', 'Unlock', 'Unlock Front door'],
    ['light', 'turn_off', {}, 'Ceiling', 'Turn off', 'Turn off Ceiling'],
    ['cover', 'set_cover_position', { position: 40 }, 'Blinds', 'Set position', 'Set Blinds to 40 %'],
    ['alarm_control_panel', 'alarm_arm_away', {}, 'Alarm', 'Arm away', 'Arm Alarm (away)'],
    ['scene', 'turn_on', {}, 'Good night', 'Activate', 'Activate Good night'],
    ['aquarium', 'start_feeding', {}, 'Reef tank', 'Start feeding', 'Start feeding for Reef tank'],
  ])('%s.%s %j on %s is labelled "%s" and described as "%s"', (domain, service, data, name, label, description) => {
    const call = createServiceCall(`${domain}.example`, service, data);
    expect([getServiceLabel(call), describeServiceCall(call, name)]).toEqual([label, description]);
  });
});
