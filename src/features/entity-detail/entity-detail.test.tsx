import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { FakeHub } from '../../../dev/fake-hub';
import { confirmSheet, dragControl, dragSlider, pressControl, submitField } from '../../../test/support/entity-screen';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone, type TestPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

const LIGHT = 'light.living_room_ceiling';

async function openEntity(entityId: string, role?: 'member'): Promise<{ hub: FakeHub; phone: TestPhone }> {
  const hub = await startFakeHub();
  const phone = await startPhone(hub, role);
  await renderApp(phone, `/entity/${entityId}`);
  return { hub, phone };
}

function countCommands(hub: FakeHub, type: string): number {
  return hub.commands.filter((command) => command.type === type).length;
}

test('the app bar shows the name without its area', async () => {
  await openEntity(LIGHT);

  expect(await screen.findByRole('heading', { name: 'Ceiling' })).toBeOnTheScreen();
  expect(screen.getByText('Living room')).toBeOnTheScreen();
});

test("the menu opens the entity on the hub's web page", async () => {
  const { hub, phone } = await openEntity(LIGHT);
  const openBrowser = jest.spyOn(phone.platform.device, 'openBrowser');

  await pressControl('More options');
  await pressControl(/^Open on your hub's web page/);

  expect(openBrowser).toHaveBeenCalledWith(`${hub.url}/?more-info-entity-id=light.living_room_ceiling`);
});

test('a drag through 80 values sends few calls, and the last value wins', async () => {
  const { hub } = await openEntity(LIGHT);

  await dragSlider(
    'Brightness',
    Array.from({ length: 80 }, (_, index) => 99 - index),
  );

  await waitUntil(() => expect(hub.getState(LIGHT)?.attributes.brightness).toBe(51));
  expect(hub.serviceCalls.length).toBeLessThanOrEqual(5);
  expect(hub.serviceCalls.at(-1)?.data.brightness_pct).toBe(20);
});

test('a drag on a garage door asks once, at its end', async () => {
  const { hub } = await openEntity('cover.garage_door');
  hub.setState('cover.garage_door', 'closed', { supported_features: 15, current_position: 0 });

  await dragSlider('Position', [10, 30, 50]);
  await screen.findByRole('heading', { name: 'Set Garage door to 50 %?' });

  expect(screen.getAllByRole('button', { name: 'Cancel' })).toHaveLength(1);
  expect(hub.serviceCalls).toEqual([]);
});

test("dragging the dial's thumb to the top sets the middle of the range", async () => {
  const { hub } = await openEntity('climate.living_room');

  await dragControl('Target temperature', [{ translationX: -79, translationY: -30 }]);

  await waitUntil(() => expect(hub.getState('climate.living_room')?.attributes.temperature).toBe(18.5));
});

test('a screen reader raises a slider by one step', async () => {
  const { hub } = await openEntity(LIGHT);
  const slider = await screen.findByRole('slider', { name: 'Brightness', value: { text: '70 %' } });

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  await waitUntil(() => expect(hub.serviceCalls).toMatchObject([{ data: { brightness_pct: 80 } }]));
});

test('a light without brightness has a switch and no slider', async () => {
  await openEntity('light.garden_path');

  expect(await screen.findByRole('switch', { name: 'Power' })).toBeOnTheScreen();
  expect(screen.queryByRole('slider', { name: 'Brightness' })).toBeNull();
});

test('a cover offers only the services that it supports', async () => {
  await openEntity('cover.garage_door');

  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  expect(screen.queryByText(/^Tilt/)).toBeNull();
});

test.each([
  ['vacuum.robot', 'start'],
  ['lawn_mower.garden', 'start_mowing'],
])('Start on %s calls %s', async (entityId, service) => {
  const { hub } = await openEntity(entityId);

  await pressControl('Start');

  await waitUntil(() => expect(hub.serviceCalls).toMatchObject([{ service }]));
});

test("a fan's switch turns its oscillation on", async () => {
  const { hub } = await openEntity('fan.bedroom');

  await pressControl('Oscillate', 'switch');

  await waitUntil(() => expect(hub.getState('fan.bedroom')?.attributes.oscillating).toBe(true));
});

test("a group's members after the first 20 appear with Show more", async () => {
  const { hub } = await openEntity('group.entrance');
  const memberIds = Array.from({ length: 21 }, (_, index) => `lock.door_${index + 1}`);
  hub.setState('group.entrance', 'locked', { entity_id: memberIds });
  await screen.findByText('lock.door_20');

  await pressControl('Show more');

  expect(await screen.findByText('lock.door_21')).toBeOnTheScreen();
});

test('the alarm disarms with the code from the keypad', async () => {
  const { hub } = await openEntity('alarm_control_panel.home');

  await pressControl('Disarm');
  await confirmSheet('Disarm Alarm?', 'Disarm', '1234');

  await waitUntil(() => expect(hub.getState('alarm_control_panel.home')?.state).toBe('disarmed'));
});

test('a wrong code leaves the lock locked and shows the refusal', async () => {
  const { hub } = await openEntity('lock.back_door');

  await pressControl('Unlock');
  await confirmSheet('Unlock Back door?', 'Unlock', '0000');

  expect(await screen.findByText(/^Your hub refused/)).toBeOnTheScreen();
  expect(hub.getState('lock.back_door')?.state).toBe('locked');
});

test('a number outside its range gets a message and is not sent', async () => {
  const { hub } = await openEntity('number.garden_watering_time');

  await submitField('New value', '90', 'Set');

  expect(await screen.findByText('The highest value is 60')).toBeOnTheScreen();
  expect(hub.serviceCalls).toEqual([]);
});

test('a password appears nowhere on the screen', async () => {
  await openEntity('input_text.guest_wifi_password');

  await pressControl('Details');

  await screen.findByText('input_text.guest_wifi_password');
  expect(screen.queryByText(/tulip/)).toBeNull();
  expect(screen.queryByDisplayValue(/tulip/)).toBeNull();
});

test('a member cannot install an update', async () => {
  await openEntity('update.doorbell_firmware', 'member');

  expect(await screen.findByText('Only an administrator of your hub can install updates.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Install update' })).toBeNull();
});

test('offline, the last state stays and the controls are disabled', async () => {
  const { hub } = await openEntity(LIGHT);

  await hub.stop();

  await screen.findByText('Offline – showing last known state');
  expect(screen.getByRole('slider', { name: 'Brightness', value: { text: '70 %' } })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Turn off' })).toBeDisabled();
});

test('an unavailable entity has disabled controls', async () => {
  await openEntity('switch.pond_pump');

  expect(await screen.findByRole('switch', { name: 'Power' })).toBeDisabled();
});

test('a removed entity says so', async () => {
  const { hub } = await openEntity(LIGHT);

  hub.removeEntity(LIGHT);

  expect(await screen.findByText('No longer on your hub')).toBeOnTheScreen();
});

test('an unknown domain shows its state and attributes in words', async () => {
  await openEntity('aquarium.reef_tank');

  await pressControl('Details');

  expect(await screen.findByText('Salinity')).toBeOnTheScreen();
  expect(screen.getAllByText('Feeding time')[0]).toBeOnTheScreen();
});

test('the serverId parameter controls an entity of a server that is not selected', async () => {
  const [firstHub, secondHub] = await Promise.all([startFakeHub(), startFakeHub()]);
  const phone = await startPhone(firstHub);
  const firstServerId = phone.serverId;
  await phone.addServer(secondHub);
  await renderApp(phone, `/entity/${LIGHT}?serverId=${firstServerId}`);
  firstHub.setState(LIGHT, 'off');

  await pressControl('Turn on');

  await waitUntil(() => expect(firstHub.serviceCalls).toMatchObject([{ service: 'turn_on' }]));
  expect(secondHub.serviceCalls).toEqual([]);
});

test('a to-do item moves down from its menu', async () => {
  await openEntity('todo.shopping_list');

  await pressControl('Options for Oat milk');
  await pressControl('Move down');

  await waitUntil(() => expect(screen.getAllByRole('checkbox')[1]).toHaveAccessibleName('Oat milk'));
});

test('a to-do item is deleted after a confirmation', async () => {
  const { hub } = await openEntity('todo.shopping_list');

  await pressControl('Options for Oat milk');
  await pressControl('Delete');
  await confirmSheet('Delete "Oat milk"?', 'Delete');

  await waitUntil(() => expect(hub.getState('todo.shopping_list')?.state).toBe('2'));
});

describe('a camera', () => {
  const PICTURE_LABEL = 'Picture of Doorbell';

  test('loads a new snapshot after 5 s', async () => {
    const { phone } = await openEntity('camera.doorbell');
    const firstSource = (await screen.findByLabelText(PICTURE_LABEL)).props.source;

    phone.platform.scheduler.advance(5_000);

    await waitUntil(() => expect(screen.getByLabelText(PICTURE_LABEL).props.source).not.toEqual(firstSource));
  });

  test('releases the video when another screen covers it', async () => {
    await openEntity('camera.doorbell');
    await pressControl('Watch live');
    await screen.findByTestId('video');

    router.push(`/entity/${LIGHT}`);

    await waitUntil(() => expect(screen.queryByTestId('video', { includeHiddenElements: true })).toBeNull());
    expect(screen.queryByLabelText(PICTURE_LABEL, { includeHiddenElements: true })).toBeNull();
  });

  test('requests a new stream for each playback', async () => {
    const { hub } = await openEntity('camera.doorbell');
    await pressControl('Watch live');
    await screen.findByTestId('video');
    await pressControl('Stop video');

    await pressControl('Watch live');

    await screen.findByTestId('video');
    expect(countCommands(hub, 'camera/stream')).toBe(2);
  });
});
