import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { FakeHub, FakeHubOptions } from '../../../../dev/fake-hub';
import {
  addDashboard,
  createLightIds,
  getCardEntityIds,
  getDashboardTitles,
} from '../../../../test/support/dashboards';
import { renderApp } from '../../../../test/support/render-app';
import { startFakeHub, startPhone, type TestPhone } from '../../../../test/support/test-phone';
import { waitUntil } from '../../../../test/support/wait-until';

const COFFEE_MAKER = 'switch.coffee_maker';
const PUMP = 'switch.pond_pump';

async function openEditor(entityIds: string[], options?: FakeHubOptions): Promise<{ hub: FakeHub; phone: TestPhone }> {
  const hub = await startFakeHub(options);
  const phone = await startPhone(hub);
  await renderApp(phone, `/dashboards/${addDashboard(phone, 'Morning', entityIds).id}`);
  return { hub, phone };
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function selectEntity(name: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Search devices'), name);
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

async function dragHandle(name: string, translationY: number): Promise<void> {
  await screen.findByRole('button', { name: `Move ${name}` });
  fireGestureHandler(getByGestureTestId(`drag-${name}`), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, translationY },
    { state: State.END, translationY },
  ]);
}

test('creates a dashboard from the areas under the trimmed name', async () => {
  const phone = await startPhone(await startFakeHub());
  await renderApp(phone, '/dashboards');

  await pressButton(/^Start from your areas/);
  await fireEvent.changeText(await screen.findByLabelText('Name'), ' Whole home ');
  await pressButton('Create');

  expect(await screen.findByRole('button', { name: 'Dashboard options' })).toBeOnTheScreen();
  expect(getDashboardTitles(phone)).toEqual(['Whole home']);
  expect(getCardEntityIds(phone).flat()).toContain(COFFEE_MAKER);
});

test('adds several cards across searches', async () => {
  const { phone } = await openEditor([]);

  await pressButton('Add cards to Main');
  await selectEntity('Pond pump');
  await selectEntity('Coffee maker');
  await pressButton('Add 2 cards');

  await waitUntil(() => expect(getCardEntityIds(phone)).toEqual([[PUMP, COFFEE_MAKER]]));
});

test('moves a card to a new section without dragging', async () => {
  const { phone } = await openEditor([COFFEE_MAKER, PUMP]);
  await pressButton('Add section');
  await fireEvent.changeText(await screen.findByLabelText('Title (optional)'), 'Garden');
  await pressButton('Add');

  await pressButton('Move Pond pump');
  await pressButton('Move to another section');
  await pressButton('Garden, 0 cards');

  expect(getCardEntityIds(phone)).toEqual([[COFFEE_MAKER], [PUMP]]);
});

test('undoes the removal of a card', async () => {
  const { phone } = await openEditor([COFFEE_MAKER, PUMP]);
  await pressButton(/^Coffee maker, Toggle/);
  await pressButton('Remove card');
  expect(getCardEntityIds(phone)).toEqual([[PUMP]]);

  await pressButton('Undo last change');

  expect(getCardEntityIds(phone)).toEqual([[COFFEE_MAKER, PUMP]]);
});

test('changes the kind of a card', async () => {
  const { phone } = await openEditor([COFFEE_MAKER]);

  await pressButton(/^Coffee maker, Toggle/);
  await userEvent.press(await screen.findByRole('radio', { name: /^Sensor/ }));

  expect(phone.runtime.dashboards.exportRecords().cards).toMatchObject([{ kind: 'sensor' }]);
});

test('selecting the current kind adds nothing to undo', async () => {
  await openEditor([COFFEE_MAKER]);
  await pressButton(/^Coffee maker, Toggle/);

  await userEvent.press(await screen.findByRole('radio', { name: /^Toggle/ }));
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Undo last change' })).toBeDisabled();
});

test('does not call an entity gone while the hub is unreachable', async () => {
  const { hub } = await openEditor(['switch.old_kettle']);

  await hub.stop();

  expect(await screen.findByRole('button', { name: 'Old kettle, No saved state' })).toBeOnTheScreen();
});

test('repoints a card whose entity is gone', async () => {
  const { phone } = await openEditor(['switch.old_kettle']);

  await pressButton('Old kettle, No longer on your hub');
  await pressButton('Change device');
  await fireEvent.changeText(await screen.findByLabelText('Search devices'), 'coffee');
  await pressButton(/^Coffee maker,/);

  await waitUntil(() => expect(getCardEntityIds(phone)).toEqual([[COFFEE_MAKER]]));
});

test('renders only a screenful of 500 cards', async () => {
  await openEditor(createLightIds(500));

  expect((await screen.findAllByText('No longer on your hub')).length).toBeLessThan(40);
});

test('refuses the 501st card', async () => {
  const { phone } = await openEditor([]);
  const cards = createLightIds(500).map((entityId) => ({ id: entityId, entityId, kind: 'toggle' as const }));
  for (const dashboard of phone.runtime.dashboards.exportRecords().dashboards) {
    phone.runtime.dashboards.saveLayout(dashboard, [
      { id: 'empty', title: 'Empty', cards: [] },
      { id: 'full', title: 'Full', cards },
    ]);
  }

  await pressButton('Add cards to Empty');
  await selectEntity('Pond pump');

  expect(await screen.findByText('A dashboard holds up to 500 cards, and this one would have 501.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 card' })).toBeDisabled();
});

test('shows a failed save and keeps the cards', async () => {
  const { phone } = await openEditor([COFFEE_MAKER, PUMP]);
  await pressButton('Move Pond pump');
  phone.platform.databases.isDiskFull = true;

  await pressButton('Move up');

  expect(await screen.findByText(/^Couldn't save the change/)).toBeOnTheScreen();
  expect(getCardEntityIds(phone)).toEqual([[COFFEE_MAKER, PUMP]]);
});

test('renames a dashboard', async () => {
  const { phone } = await openEditor([COFFEE_MAKER]);
  await pressButton('Dashboard options');
  await pressButton('Rename');

  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Evening');
  await pressButton('Save');

  await waitUntil(() => expect(getDashboardTitles(phone)).toEqual(['Evening']));
});

test('reorders dashboards by a drag', async () => {
  const phone = await startPhone(await startFakeHub());
  for (const title of ['Morning', 'Evening', 'Guests']) addDashboard(phone, title);
  await renderApp(phone, '/dashboards');

  await dragHandle('Morning', 60);

  await waitUntil(() => expect(getDashboardTitles(phone)).toEqual(['Evening', 'Morning', 'Guests']));
});

test('moves a card by a drag', async () => {
  const { phone } = await openEditor([COFFEE_MAKER, PUMP]);

  await dragHandle('Coffee maker', 1_000);

  await waitUntil(() => expect(getCardEntityIds(phone)).toEqual([[PUMP, COFFEE_MAKER]]));
});

test('deletes a dashboard after a confirmation', async () => {
  const { phone } = await openEditor([COFFEE_MAKER]);
  await pressButton('Dashboard options');
  await pressButton('Delete');
  await screen.findByText('Delete Morning?');

  await pressButton('Delete');

  await waitUntil(() => expect(getDashboardTitles(phone)).toEqual([]));
});

test('says that a dashboard shared offline has not been sent', async () => {
  const { hub } = await openEditor([COFFEE_MAKER]);
  await hub.stop();

  await pressButton('Dashboard options');
  await pressButton(/^Share with household/);

  expect(await screen.findByText("Your household doesn't have your changes yet")).toBeOnTheScreen();
});

test('says that a hub without system data cannot share', async () => {
  await openEditor([COFFEE_MAKER], { version: '2025.6.0' });

  await pressButton('Dashboard options');

  expect(await screen.findByRole('button', { name: /Needs Home Assistant 2025.12 or newer/ })).toBeDisabled();
});

test.each(['', '/import', '/:id'])('a member who opens /dashboards%s gets no editor', async (suffix) => {
  const phone = await startPhone(await startFakeHub(), 'member');

  await renderApp(phone, `/dashboards${suffix.replace(':id', addDashboard(phone, 'Morning').id)}`);

  expect(await screen.findByText('For administrators')).toBeOnTheScreen();
});

test('the snackbar restores a removed section with its cards', async () => {
  const { phone } = await openEditor([COFFEE_MAKER, PUMP]);
  await pressButton('Options for Main');
  await pressButton(/^Remove section/);
  expect(getCardEntityIds(phone)).toEqual([]);

  await pressButton('Undo');

  expect(getCardEntityIds(phone)).toEqual([[COFFEE_MAKER, PUMP]]);
});

test('renames a section', async () => {
  await openEditor([COFFEE_MAKER]);

  await pressButton('Options for Main');
  await pressButton('Rename');
  await fireEvent.changeText(await screen.findByLabelText('Title (optional)'), 'Kitchen');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
});
