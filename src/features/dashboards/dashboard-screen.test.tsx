import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { generateHome } from '../../../dev/fake-hub/home';
import { FAKE_NETWORKS } from '../../../dev/fake-platform/core';
import { addCleanup } from '../../../test/support/cleanup';
import { scrollDashboard, tapCard } from '../../../test/support/dashboard';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone, type TestPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

const CEILING_NAME = 'Living room Ceiling, On · 70 %';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function openHome(role: 'admin' | 'member' = 'admin', path = '/') {
  const hub = await startFakeHub();
  const phone = await startPhone(hub, role);
  const app = await renderApp(phone, path);
  return { hub, phone, app };
}

function createDashboard(phone: TestPhone, title: string, entityIds: string[]): void {
  const cards = entityIds.map((entityId) => ({ entityId, kind: 'toggle' as const }));
  phone.runtime.dashboards.create(phone.serverId, title, [{ title: '', cards }]);
}

function countMountedCards(): number {
  return within(screen.getByTestId('card-list')).getAllByRole('button').length;
}

test("an area's header shows its temperature and humidity", async () => {
  await openHome();

  expect(await screen.findByText('21.4 °C · 46 %')).toBeOnTheScreen();
});

test('the first render shows the cached cards and chips, before the hub receives a request', async () => {
  const { hub, phone, app } = await openHome();
  await findButton(CEILING_NAME);
  phone.closeApp();
  await app.unmount();
  phone.platform.transport.routes.set(hub.url, 'dropped');
  const requestCount = hub.requests.length;
  phone.startProcess({ isForeground: true });
  // Stops the clock, so that a slow render cannot reach the delayed read of the whole cache.
  jest.spyOn(phone.platform.scheduler, 'schedule').mockReturnValue(() => {});
  const readAllStates = jest.spyOn(phone.connection.entities, 'getEntityIds');

  await renderApp(phone);

  expect(screen.getByRole('button', { name: CEILING_NAME })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '3 lights on' })).toBeOnTheScreen();
  expect(hub.requests).toHaveLength(requestCount);
  expect(readAllStates).not.toHaveBeenCalled();
});

test.each([100, 5_000, 40_000])('a home of %i entities mounts 28 cards', async (entityCount) => {
  // Without areas, the rows of each home have the same shape.
  const home = { ...generateHome({ entityCount }), areas: [] };

  await renderApp(await startPhone(await startFakeHub({ home })));

  await waitUntil(() => expect(countMountedCards()).toBe(28));
});

test('scrolling far into a large home recycles the mounted cards', async () => {
  await renderApp(await startPhone(await startFakeHub({ home: generateHome({ entityCount: 5_000 }) })));
  await screen.findByRole('heading', { name: 'Living room' });

  await scrollDashboard(60_000);

  await within(screen.getByTestId('card-list')).findAllByRole('button', { name: /^(?!Living room)/ });
  expect(countMountedCards()).toBeLessThan(60);
});

test('two hubs with equal entity ids are kept apart', async () => {
  const [firstHub, secondHub] = [await startFakeHub(), await startFakeHub()];
  secondHub.setState('light.living_room_ceiling', 'off');
  const phone = await startPhone(firstHub);
  phone.runtime.serverRecords.update(phone.serverId, { name: 'Town house' });
  await phone.addServer(secondHub);
  await renderApp(phone);

  await tapCard(await findButton('Living room Floor lamp, Off'));
  await waitUntil(() => expect(secondHub.getState('light.living_room_floor_lamp')?.state).toBe('on'));
  expect(await findButton('Living room Ceiling, Off')).toBeOnTheScreen();
  await userEvent.press(await findButton('Home, switch dashboard'));
  await userEvent.press(await findButton(/^Town house/));

  expect(await findButton(CEILING_NAME)).toBeOnTheScreen();
  expect(await findButton('Living room Floor lamp, Off')).toBeOnTheScreen();
  expect(firstHub.serviceCalls).toEqual([]);
});

test('the list of a chip follows the hub', async () => {
  const { hub } = await openHome();
  hub.setState('lock.front_door', 'unlocked');
  await userEvent.press(await findButton('1 unlocked'));

  await userEvent.press(await findButton('Lock Front door'));

  expect(await screen.findByText('Everything is locked')).toBeOnTheScreen();
});

test('a jump mounts the chosen area', async () => {
  await openHome();

  await userEvent.press(await findButton('Jump to area'));
  await userEvent.press(await findButton(/^Garden, \d+ devices/));

  expect(await screen.findByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
});

test('on a wide screen, the details open beside the dashboard', async () => {
  const phoneWindow = Dimensions.get('window');
  Dimensions.set({ window: { ...phoneWindow, width: 1280 } });
  addCleanup(() => Dimensions.set({ window: phoneWindow }));
  await openHome();

  await userEvent.longPress(await findButton('Living room Floor lamp, Off'));

  expect(await screen.findByRole('heading', { name: 'Floor lamp' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: CEILING_NAME })).toBeOnTheScreen();
});

test('the title menu switches to a stored dashboard', async () => {
  const { phone } = await openHome();
  createDashboard(phone, 'Morning', ['switch.coffee_maker']);

  await userEvent.press(await findButton('Home, switch dashboard'));
  await userEvent.press(await screen.findByRole('radio', { name: 'Morning' }));

  expect(await findButton('Coffee maker, Off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: CEILING_NAME })).toBeNull();
});

test('a dashboard whose sections have no titles offers no jump', async () => {
  const { phone } = await openHome();
  const section = { title: '', cards: [{ entityId: 'switch.coffee_maker', kind: 'toggle' as const }] };
  phone.runtime.dashboards.create(phone.serverId, 'Morning', [section, section]);

  await userEvent.press(await findButton('Home, switch dashboard'));
  await userEvent.press(await screen.findByRole('radio', { name: 'Morning' }));

  await findButton('Morning, switch dashboard');
  expect(screen.queryByRole('button', { name: 'Jump to section' })).toBeNull();
});

test('the title menu leads an admin to the list of dashboards', async () => {
  await openHome();

  await userEvent.press(await findButton('Home, switch dashboard'));
  await userEvent.press(await findButton('Manage dashboards'));

  expect(await screen.findByText('No dashboards yet')).toBeOnTheScreen();
});

test.each([
  ['admin', 2],
  ['member', 0],
] as const)('the overflow menu of the %s has %i editing items', async (role, expectedCount) => {
  await openHome(role);

  await userEvent.press(await findButton('More options'));
  await findButton('Refresh');

  expect(screen.queryAllByRole('button', { name: /^(Edit|Manage) dashboard/ })).toHaveLength(expectedCount);
});

test('pull to refresh takes a new snapshot past a half-open socket', async () => {
  const { hub } = await openHome();
  await findButton(CEILING_NAME);
  hub.faults.makeSocketsHalfOpen();
  hub.setState('light.living_room_ceiling', 'off');

  await fireEvent(screen.getByTestId('card-list'), 'refresh');

  expect(screen.getByRole('button', { name: /^(Connecting|Living room Ceiling, Off)$/ })).toBeOnTheScreen();
  expect(await findButton('Living room Ceiling, Off')).toBeOnTheScreen();
});

test('pull to refresh ends without a network', async () => {
  const { phone } = await openHome();
  await findButton(CEILING_NAME);
  phone.platform.network.set(FAKE_NETWORKS.none);
  await screen.findByText('Offline – showing last known state');

  await act(() => screen.getByTestId('card-list').props.refreshControl.props.onRefresh());

  await waitUntil(() => expect(screen.getByTestId('card-list').props.refreshControl.props.refreshing).toBe(false));
});

test('a hub without devices has an empty state', async () => {
  await renderApp(await startPhone(await startFakeHub({ home: generateHome({ entityCount: 0 }) })));

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});

test('an unreachable hub without a cache has an empty state', async () => {
  const { hub, phone } = await openHome();
  await hub.stop();

  phone.connection.clearCache();

  expect(await screen.findByText('Nothing to show yet')).toBeOnTheScreen();
});

test('the offline banner promises no last known state without a cache', async () => {
  const { hub, phone } = await openHome();
  await hub.stop();
  await screen.findByText('Offline – showing last known state');

  phone.connection.clearCache();
  await act(() => phone.platform.scheduler.advance(1_000));

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('search receives the sensors that it does not list yet', async () => {
  const { phone } = await openHome('admin', '/search');

  await screen.findByLabelText('Search devices');

  expect(phone.connection.entities.isObserved('sensor.added_later')).toBe(true);
});

test('search finds a configuration entity and switches it', async () => {
  const { hub } = await openHome('admin', '/search');

  await userEvent.type(await screen.findByLabelText('Search devices'), 'child lock');
  await userEvent.press(await screen.findByRole('switch', { name: 'Coffee maker Child lock' }));

  await waitUntil(() => expect(hub.getState('switch.coffee_maker_child_lock')?.state).toBe('on'));
});
