import { createFurnishedHome, type FakeEntity } from '..';
import { applyService } from '.';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

function getEntity(entityId: string): FakeEntity {
  const entity = createFurnishedHome(NOW_MS).entities.find((candidate) => candidate.entityId === entityId);
  if (!entity) throw new Error(`The furnished home has no entity ${entityId}`);
  return entity;
}

test.each([
  ['light.living_room_floor_lamp', 'turn_on', { brightness_pct: 40 }, 'on', { brightness: 102 }],
  ['light.living_room_ceiling', 'turn_on', { brightness_pct: 0 }, 'off', { brightness: null }],
  ['light.living_room_ceiling', 'turn_on', { hs_color: [120, 100] }, 'on', { rgb_color: [0, 255, 0] }],
  ['light.living_room_ceiling', 'turn_on', { rgb_color: [0, 0, 255] }, 'on', { hs_color: [240, 100] }],
  ['switch.coffee_maker', 'toggle', {}, 'on', {}],
  ['fan.bedroom', 'set_percentage', { percentage: 0 }, 'off', { percentage: 0 }],
  ['cover.living_room_blinds', 'close_cover', {}, 'closed', { current_position: 0 }],
  ['valve.garden_irrigation', 'set_valve_position', { position: 30 }, 'open', { current_position: 30 }],
  ['lock.back_door', 'unlock', { code: '1234' }, 'unlocked', {}],
  ['alarm_control_panel.home', 'alarm_disarm', { code: '1234' }, 'disarmed', {}],
  ['climate.living_room', 'set_temperature', { temperature: 18 }, 'heat', { temperature: 18, hvac_action: 'idle' }],
  ['water_heater.hot_water', 'set_away_mode', { away_mode: true }, 'eco', { away_mode: 'on' }],
  ['media_player.living_room_speaker', 'media_pause', {}, 'paused', { media_position: 71 }],
  ['media_player.living_room_speaker', 'media_next_track', {}, 'playing', { media_title: 'Harbour lights' }],
  ['vacuum.robot', 'start', {}, 'cleaning', {}],
  ['scene.movie_night', 'turn_on', {}, '2027-01-10T12:00:00.000000+00:00', {}],
  ['automation.leak_alert', 'trigger', {}, 'on', { last_triggered: '2027-01-10T12:00:00.000000+00:00' }],
  ['input_number.night_brightness', 'set_value', { value: 35 }, '35.0', {}],
  ['input_datetime.wake_up', 'set_datetime', { time: '07:30' }, '07:30:00', {}],
  ['timer.kitchen', 'start', {}, 'active', { finishes_at: '2027-01-10T12:10:00.000000+00:00' }],
  ['timer.kitchen', 'start', { duration: { minutes: 2 } }, 'active', { duration: '0:02:00' }],
  ['counter.coffees', 'increment', {}, '3', {}],
  ['update.doorbell_firmware', 'install', {}, 'off', { installed_version: '3.1.0' }],
  ['switch.pond_pump', 'turn_on', {}, 'unavailable', {}],
])('%s after %s %j is %s', (entityId, service, data, state, attributes) => {
  expect(applyService(getEntity(entityId), service, data, NOW_MS)).toMatchObject({ state, attributes });
});

test.each([
  ['lock.front_door', 'toggle', {}, 'not_found'],
  ['lock.back_door', 'unlock', {}, 'service_validation_error'],
  ['alarm_control_panel.home', 'alarm_disarm', { code: '0000' }, 'service_validation_error'],
  ['cover.garage_door', 'set_cover_position', { position: 50 }, 'service_validation_error'],
  ['cover.living_room_blinds', 'set_cover_position', {}, 'invalid_format'],
  ['cover.living_room_blinds', 'set_cover_position', { position: 101 }, 'invalid_format'],
  ['climate.living_room', 'set_temperature', { temperature: 31 }, 'service_validation_error'],
  ['input_select.house_mode', 'select_option', { option: 'Party' }, 'service_validation_error'],
])('%s rejects %s %j with %s', (entityId, service, data, code) => {
  expect(applyService(getEntity(entityId), service, data, NOW_MS)).toMatchObject({ error: { code } });
});

test('leaves its input unchanged', () => {
  const light = getEntity('light.living_room_ceiling');
  applyService(light, 'turn_off', {}, NOW_MS);
  expect(light).toMatchObject({ state: 'on', attributes: { brightness: 179 } });
});
