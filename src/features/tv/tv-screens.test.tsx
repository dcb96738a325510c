import { fireEvent, screen } from '@testing-library/react-native';
import { enableAlerts, findInTray, LEAK_ALERT } from '../../../test/support/alerts';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

async function startTv() {
  const hub = await startFakeHub();
  const tv = await startPhone(hub, 'admin', { deviceInfo: { isTv: true } });
  return { hub, tv };
}

async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('the first favourite requests the focus', async () => {
  const { tv } = await startTv();
  for (const entityId of ['switch.coffee_maker', 'lock.front_door']) tv.runtime.favourites.add(tv.serverId, entityId);

  await renderApp(tv);

  expect(await screen.findByRole('button', { name: /^Coffee maker,/ })).toHaveProp('hasTVPreferredFocus', true);
  expect(screen.getByRole('button', { name: /^Front door,/ })).toHaveProp('hasTVPreferredFocus', false);
});

test('an area lists its devices as toggles', async () => {
  const { hub, tv } = await startTv();
  hub.setState('switch.coffee_maker', 'off');
  await renderApp(tv);

  await pressButton(/^Kitchen, \d/);
  await pressButton('Coffee maker, Off');

  await waitUntil(() => expect(hub.getState('switch.coffee_maker')?.state).toBe('on'));
});

test("an area's card counts the lights that are on", async () => {
  const { hub, tv } = await startTv();
  await renderApp(tv);

  hub.setState('light.living_room_ceiling', 'on');
  hub.setState('light.living_room_floor_lamp', 'on');

  expect(await screen.findByRole('button', { name: 'Living room, 2 lights on' })).toBeOnTheScreen();
});

test('a camera opens its details', async () => {
  const { tv } = await startTv();
  await renderApp(tv);

  await pressButton(/^Doorbell,/);

  expect(await screen.findByRole('heading', { name: 'Doorbell' })).toBeOnTheScreen();
});

test('offline, a favourite opens its details instead of toggling', async () => {
  const { hub, tv } = await startTv();
  tv.runtime.favourites.add(tv.serverId, 'switch.coffee_maker');
  await renderApp(tv);
  await hub.stop();
  await screen.findByText('Offline – showing last known state');

  await pressButton(/^Coffee maker,/);

  expect(await screen.findByRole('heading', { name: 'Coffee maker' })).toBeOnTheScreen();
});

test("the details of another server's favourite leave the selected server unchanged", async () => {
  const { tv } = await startTv();
  const otherHub = await startFakeHub();
  otherHub.setState('switch.pond_pump', 'off', { friendly_name: 'Pond pump' });
  const homeServerId = tv.serverId;
  const otherServerId = await tv.addServer(otherHub);
  tv.runtime.favourites.add(otherServerId, 'switch.pond_pump');
  tv.runtime.preferences.update({ selectedServerId: homeServerId });
  await renderApp(tv);

  await pressButton('Details of Pond pump');

  await screen.findByRole('heading', { name: 'Pond pump' });
  expect(tv.runtime.connections.selected.get()?.serverId).toBe(homeServerId);
});

describe('without states', () => {
  /** The hub accepts the socket, and never sends its states. */
  async function openLoadingTv(): Promise<void> {
    const { hub, tv } = await startTv();
    tv.runtime.favourites.add(tv.serverId, 'switch.coffee_maker');
    hub.core.commands.suspend('subscribe_entities');
    tv.platform.isForeground.set(false);
    await tv.waitForStatus({ state: 'idle' });
    tv.connection.clearCache();
    tv.platform.isForeground.set(true);
    await renderApp(tv);
  }

  async function openTvWithoutDevices(role: 'admin' | 'member'): Promise<void> {
    const hub = await startFakeHub();
    for (const { entityId } of hub.core.states.getAll()) hub.removeEntity(entityId);
    await renderApp(await startPhone(hub, role, { deviceInfo: { isTv: true } }));
  }

  test('the areas are a skeleton while the hub is loading', async () => {
    await openLoadingTv();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a favourite is not reported as missing while the hub is loading', async () => {
    await openLoadingTv();

    expect(await screen.findByRole('button', { name: 'Coffee maker, No saved state' })).toBeOnTheScreen();
  });

  test('a favourite that the hub has removed is reported as missing', async () => {
    const { hub, tv } = await startTv();
    tv.runtime.favourites.add(tv.serverId, 'switch.coffee_maker');
    await renderApp(tv);

    hub.removeEntity('switch.coffee_maker');

    expect(await screen.findByRole('button', { name: 'Coffee maker, Not on your hub' })).toBeOnTheScreen();
  });

  test('a hub without devices leads an administrator to their set-up', async () => {
    await openTvWithoutDevices('admin');

    await pressButton('Set up a device');

    expect(await screen.findByRole('heading', { name: 'Devices' })).toBeOnTheScreen();
  });

  test('a hub without devices offers a member no set-up', async () => {
    await openTvWithoutDevices('member');

    await screen.findByText('No devices yet');

    expect(screen.queryByRole('button', { name: 'Set up a device' })).toBeNull();
  });

  test('a hub that was never reached offers the server settings', async () => {
    const { hub, tv } = await startTv();
    await hub.stop();
    await tv.waitForStatus({ state: 'offline' });
    tv.connection.clearCache();

    await renderApp(tv);

    expect(await screen.findByRole('button', { name: 'Check server settings' })).toBeOnTheScreen();
  });
});

test('an unknown area has an empty state', async () => {
  const { tv } = await startTv();

  await renderApp(tv, '/area?sectionId=area/attic');

  expect(await screen.findByText('Nothing in this area')).toBeOnTheScreen();
});

describe('alerts', () => {
  async function openTvWithAlerts() {
    const { hub, tv } = await startTv();
    await enableAlerts(tv);
    await renderApp(tv);
    await screen.findByRole('heading', { name: 'Areas' });
    return { hub, tv };
  }

  test('a new alert opens with the focus on Dismiss', async () => {
    const { hub } = await openTvWithAlerts();

    await hub.sendNotification(LEAK_ALERT);

    expect(await screen.findByText('Leak detected')).toBeOnTheScreen();
    await waitUntil(() =>
      expect(screen.getByRole('button', { name: 'Dismiss' })).toHaveProp('hasTVPreferredFocus', true),
    );
  });

  test('the dialog has no delete button, which would look like a second close button', async () => {
    const { hub } = await openTvWithAlerts();

    await hub.sendNotification(LEAK_ALERT);

    await screen.findByText('Leak detected');
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test("an alert's action reaches the hub", async () => {
    const { hub } = await openTvWithAlerts();
    await hub.sendNotification(LEAK_ALERT);

    await pressButton('Close valve');

    await screen.findByText('“Close valve” sent');
    const events = hub.events.filter((event) => event.event_type === 'mobile_app_notification_action');
    expect(events.map(({ data }) => data.action)).toEqual(['CLOSE_VALVE']);
  });

  test('dismissing the newest alert shows the one before it', async () => {
    const { hub, tv } = await openTvWithAlerts();
    await hub.sendNotification(LEAK_ALERT);
    await findInTray(tv, LEAK_ALERT.message);
    await hub.sendNotification({ message: 'Someone is at the door.' });

    await pressButton('Next alert');

    expect(await screen.findByText('Leak detected')).toBeOnTheScreen();
  });

  test('an alert that the hub clears closes', async () => {
    const { hub } = await openTvWithAlerts();
    await hub.sendNotification(LEAK_ALERT);
    await screen.findByText('Leak detected');

    await hub.sendNotification({ message: 'clear_notification', data: { tag: 'leak' } });

    await waitUntil(() => expect(screen.queryByText('New alert')).toBeNull());
  });

  test('an alert of low importance appears without a dialog', async () => {
    const { hub } = await openTvWithAlerts();

    await hub.sendNotification({ title: 'Laundry', message: 'Done', data: { channel: 'Chores', importance: 'low' } });

    expect(await screen.findByText('Laundry: Done')).toBeOnTheScreen();
    expect(screen.queryByText('New alert')).toBeNull();
  });
});
