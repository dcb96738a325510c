import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addCleanup } from '../../../test/support/cleanup';
import { chooseOption, confirmSheet, dragSlider, pressControl, submitField } from '../../../test/support/entity-screen';
import { renderApp } from '../../../test/support/render-app';
import { HUB_CODE, startTestHub, type TestHub } from '../../../test/support/test-hub';
import { startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

type Operation = () => Promise<void>;
type StateCase = [entityId: string, title: string, operate: Operation, expectedState: object];
type CallCase = [entityId: string, title: string, operate: Operation, expectedCall: object];

const TIMESTAMP = expect.stringMatching(/^\d{4}-/);

async function openEntity(entityId: string): Promise<TestHub> {
  const hub = await startTestHub();
  await renderApp(await startPhone(hub), `/entity/${entityId}`);
  return hub;
}

function runInOrder(...operations: Operation[]): Operation {
  return async () => {
    for (const operate of operations) await operate();
  };
}

const pressButton = (name: string | RegExp) => () => pressControl(name);
const pressRadio = (name: string) => () => pressControl(name, 'radio');
const pressSwitch = (name: string) => () => pressControl(name, 'switch');
const pickDate = (text: string) => runInOrder(pressButton(/^Date,/), () => submitField('yyyy-MM-dd', text, 'OK'));
const pickTime = (text: string) => runInOrder(pressButton(/^Time,/), () => submitField('HH:mm', text, 'OK'));

test('every entity of the home opens', async () => {
  const hub = await openEntity('light.missing');
  const entityIds = (await hub.getStates()).map((state) => state.entity_id);
  await screen.findByText('No longer on your hub');

  for (const entityId of entityIds) {
    router.setParams({ entityId });
    // The previous entity's details are expanded, so collapsed ones belong to this entity.
    await waitUntil(() => expect(screen.getByLabelText('Details')).toBeCollapsed());
    await fireEvent.press(screen.getByLabelText('Details'));
    expect(await screen.findByText(entityId)).toBeOnTheScreen();
  }

  expect(entityIds.length).toBeGreaterThan(150);
  expect(await hub.getFailedLoginCount()).toBe(0);
}, 600_000);

// prettier-ignore
const STATE_CASES: StateCase[] = [
  ['light.bed_light', 'sets the brightness', () => dragSlider('Brightness', [10, 30, 60]), { state: 'on', attributes: { brightness: 153 } }],
  ['light.bed_light', 'sets a white', pressButton('Neutral white'), { attributes: { color_temp_kelvin: 4000 } }],
  ['light.bed_light', 'sets an effect', () => chooseOption('Effect', 'Rainbow'), { attributes: { effect: 'rainbow' } }],
  ['light.kitchen_lights', 'sets a colour', pressButton('Green'), { attributes: { hs_color: [130, 60] } }],
  ['light.entrance_color_white_lights', 'turns white', pressButton('White'), { attributes: { color_mode: 'white' } }],
  ['switch.hub_switch', 'turns on', pressSwitch('Power'), { state: 'on' }],
  ['input_boolean.guest_mode', 'turns on', pressSwitch('Power'), { state: 'on' }],
  ['fan.living_room_fan', 'sets the second of three speeds', () => dragSlider('Speed', [70]), { attributes: { percentage: 66 } }],
  ['fan.percentage_full_fan', 'oscillates', pressSwitch('Oscillate'), { attributes: { oscillating: true } }],
  ['fan.preset_only_limited_fan', 'sets a preset', () => chooseOption('Preset', 'Sleep'), { attributes: { preset_mode: 'sleep' } }],
  ['cover.hall_window', 'sets the position', () => dragSlider('Position', [15, 20]), { attributes: { current_position: 20 } }],
  ['cover.living_room_window', 'sets the tilt', pressButton('Increase tilt position'), { attributes: { current_tilt_position: 60 } }],
  ['cover.garage_door', 'opens after a confirmation', runInOrder(pressButton('Open'), () => confirmSheet('Open Garage Door?', 'Open')), { state: 'open' }],
  ['valve.trees', 'sets the position', () => dragSlider('Position', [40]), { attributes: { current_position: 40 } }],
  ['lock.back_door', 'unlocks with its code', runInOrder(pressButton('Unlock'), () => confirmSheet('Unlock Back door?', 'Unlock', HUB_CODE)), { state: 'unlocked' }],
  ['alarm_control_panel.security', 'arms with its code', runInOrder(pressRadio('Night'), () => confirmSheet('Arm Security (night)?', 'Arm night', HUB_CODE)), { state: 'armed_night' }],
  ['climate.heatpump', 'raises the target', pressButton('Increase target temperature'), { attributes: { temperature: 20.5 } }],
  ['climate.ecobee', 'changes one end of the range', runInOrder(pressRadio('Cool to'), pressButton('Increase cooling target')), { attributes: { target_temp_low: 21, target_temp_high: 24.5 } }],
  ['climate.ecobee', 'sets a preset', () => chooseOption('Preset', 'Eco'), { attributes: { preset_mode: 'eco' } }],
  ['climate.hvac', 'sets the mode', pressRadio('Dry'), { state: 'dry' }],
  ['climate.hvac', 'sets the humidity', pressButton('Increase target humidity'), { attributes: { humidity: 70 } }],
  ['water_heater.demo_water_heater_celsius', 'raises the target', pressButton('Increase target temperature'), { attributes: { temperature: 46 } }],
  ['water_heater.demo_water_heater_celsius', 'sets the mode', () => chooseOption('Mode', 'Gas'), { state: 'gas' }],
  ['humidifier.humidifier', 'lowers the target', pressButton('Decrease target humidity'), { attributes: { humidity: 60 } }],
  ['media_player.walkman', 'pauses', pressButton('Pause'), { state: 'paused' }],
  ['media_player.walkman', 'lowers the volume', pressButton('Decrease volume'), { attributes: { volume_level: 0.95 } }],
  ['media_player.walkman', 'shuffles', pressButton('Shuffle is off'), { attributes: { shuffle: true } }],
  ['media_player.walkman', 'repeats', pressButton('Repeat is off'), { attributes: { repeat: 'all' } }],
  ['media_player.lounge_room', 'selects a source', () => chooseOption('Source', 'youtube'), { attributes: { source: 'youtube' } }],
  ['vacuum.demo_vacuum_0_ground_floor', 'starts', pressButton('Start'), { state: 'cleaning' }],
  ['lawn_mower.mower_can_do_all', 'starts', pressButton('Start'), { state: 'mowing' }],
  ['camera.demo_camera_png', 'turns off', pressButton('Turn off'), { state: 'idle' }],
  ['scene.reading', 'activates', pressButton('Activate'), { state: TIMESTAMP }],
  ['script.welcome_guests', 'runs', pressButton('Run'), { attributes: { last_triggered: TIMESTAMP } }],
  ['automation.count_coffees', 'runs', pressButton('Run now'), { attributes: { last_triggered: TIMESTAMP } }],
  ['button.push', 'is pressed', pressButton('Press'), { state: TIMESTAMP }],
  ['input_button.doorbell', 'is pressed', pressButton('Press'), { state: TIMESTAMP }],
  ['select.speed', 'selects an option', pressRadio('Light speed'), { state: 'light_speed' }],
  ['input_select.house_mode', 'selects an option', pressRadio('Night'), { state: 'Night' }],
  ['number.pwm_1', 'accepts a decimal comma', () => submitField('New value', '0,75', 'Set'), { state: '0.75' }],
  ['input_number.target_humidity', 'follows a drag', () => dragSlider('Value', [75]), { state: '60.0' }],
  ['text.text', 'saves text', () => submitField('Text', 'Back at six', 'Save'), { state: 'Back at six' }],
  ['input_text.welcome_message', 'saves text', () => submitField('Text', 'Hi', 'Save'), { state: 'Hi' }],
  ['date.date', 'sets the date', pickDate('2027-03-04'), { state: '2027-03-04' }],
  ['time.time', 'sets the time', pickTime('07:30'), { state: '07:30:00' }],
  ['datetime.date_and_time', 'sets the date and keeps the time', pickDate('2020-01-15'), { state: '2020-01-15T12:00:00+00:00' }],
  ['input_datetime.wake_up', 'sets the time', pickTime('06:10'), { state: '06:10:00' }],
  ['input_datetime.appointment', 'sets the date and keeps the time', pickDate('2027-05-06'), { state: '2027-05-06 00:00:00' }],
  ['timer.laundry', 'starts with a typed duration', () => submitField('Minutes', '12,5', 'Set'), { state: 'active', attributes: { duration: '0:12:30' } }],
  ['counter.coffees', 'takes a typed value', () => submitField('New value', '7', 'Set'), { state: '7' }],
  ['update.demo_add_on', 'installs', runInOrder(pressButton('Install update'), () => confirmSheet('Install 1.0.1?', 'Install')), { state: 'off', attributes: { installed_version: '1.0.1' } }],
  ['siren.siren', 'turns off', pressSwitch('Power'), { state: 'off' }],
  ['remote.remote_two', 'sends a command', () => submitField('Command', 'menu', 'Send'), { attributes: { last_command_sent: 'menu' } }],
];

test.each(STATE_CASES)('%s %s', async (entityId, _title, operate, expectedState) => {
  const hub = await openEntity(entityId);
  const initialUpdateTime = (await hub.getState(entityId)).last_updated;

  await operate();

  await waitUntil(async () => {
    const state = await hub.getState(entityId);
    expect(state).toMatchObject(expectedState);
    expect(state.last_updated).not.toBe(initialUpdateTime);
  });
});

// The demo integration changes no state for these.
// prettier-ignore
const CALL_CASES: CallCase[] = [
  ['vacuum.demo_vacuum_0_ground_floor', 'is located', pressButton('Locate'), { service: 'locate' }],
  ['media_player.living_room', 'seeks', pressButton('Increase playback position'), { service: 'media_seek' }],
  ['siren.siren_with_all_features', 'sounds the chosen tone', runInOrder(pressSwitch('Power'), () => chooseOption('Tone', 'Fire'), pressSwitch('Power')), { service: 'turn_on', service_data: { tone: 'fire' } }],
];

test.each(CALL_CASES)('%s %s', async (entityId, _title, operate, expectedCall) => {
  const hub = await openEntity(entityId);
  const events = await hub.recordEvents('call_service');

  await operate();

  // The demo vacuum answers with a call of its own in another domain.
  const findLastCall = () => events.findLast(({ data }) => entityId.startsWith(`${data.domain}.`))?.data;
  await waitUntil(() => expect(findLastCall()).toMatchObject(expectedCall));
});

test('a to-do item is added and completed', async () => {
  const entityId = 'todo.shopping_list';
  const hub = await openEntity(entityId);
  addCleanup(() => hub.callService('todo', 'remove_completed_items', { entity_id: entityId }));
  await submitField('New item', ' Bread ', 'Add');
  await waitUntil(async () => expect(await hub.getState(entityId)).toMatchObject({ state: '1' }));

  await pressControl('Bread', 'checkbox');

  await waitUntil(async () => expect(await hub.getState(entityId)).toMatchObject({ state: '0' }));
});

test('a group opens its member', async () => {
  await openEntity('group.entrance');

  await pressControl(/^Basic lock/);

  expect(await screen.findByRole('heading', { name: 'Basic lock' })).toBeOnTheScreen();
});

test("the weather shows the hub's forecast", async () => {
  await openEntity('weather.demo_weather_south');

  expect(await screen.findByLabelText(/Rainy, 15° to 22°, 60 % chance/)).toBeOnTheScreen();
});

test('a stream that the hub cannot start is explained', async () => {
  await openEntity('camera.demo_camera');

  await pressControl('Watch live');

  expect(await screen.findByText("Couldn't play live video")).toBeOnTheScreen();
});
