import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone, type TestPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

async function openFavourites(entityIds: string[], path = '/favourites'): Promise<TestPhone> {
  const phone = await startPhone(await startFakeHub(), 'member');
  for (const entityId of entityIds) phone.runtime.favourites.add(phone.serverId, entityId);
  await renderApp(phone, path);
  return phone;
}

function getLabels(phone: TestPhone): string[] {
  return phone.runtime.favourites.list.get().map(({ label }) => label);
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function enterLabel(label: string): Promise<void> {
  await pressButton(/^Coffee maker,/);
  await pressButton('Rename');
  await fireEvent.changeText(await screen.findByLabelText('Label'), label);
  await pressButton('Save');
}

test('adds a favourite with the picker', async () => {
  const phone = await openFavourites([]);

  await pressButton('Add favourite');
  await fireEvent.changeText(await screen.findByLabelText('Search devices'), 'coffee');
  await pressButton(/^Coffee maker,/);

  await waitUntil(() => expect(getLabels(phone)).toEqual(['Coffee maker']));
});

test('adds a favourite with the star of the detail screen', async () => {
  const phone = await openFavourites([], '/entity/switch.coffee_maker');

  await pressButton('Add to favourites');

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  expect(getLabels(phone)).toEqual(['Coffee maker']);
});

test('reorders favourites without dragging', async () => {
  const phone = await openFavourites(['switch.coffee_maker', 'lock.front_door']);

  await pressButton('Move Front door');
  await pressButton('Move up');

  expect(getLabels(phone)).toEqual(['Front door', 'Coffee maker']);
});

test('renames a favourite', async () => {
  const phone = await openFavourites(['switch.coffee_maker']);

  await enterLabel(' Espresso ');

  await waitUntil(() => expect(getLabels(phone)).toEqual(['Espresso']));
});

test('refuses a label of 31 characters', async () => {
  await openFavourites(['switch.coffee_maker']);

  await enterLabel('a'.repeat(31));

  expect(await screen.findByText('Use at most 30 characters.')).toBeOnTheScreen();
});

test('undo puts a removed favourite back at its position', async () => {
  const phone = await openFavourites(['switch.coffee_maker', 'lock.front_door']);
  await pressButton(/^Coffee maker,/);
  await pressButton('Remove');
  expect(getLabels(phone)).toEqual(['Front door']);

  await pressButton('Undo');

  expect(getLabels(phone)).toEqual(['Coffee maker', 'Front door']);
});

test('shows the live state and name of a server that is not selected', async () => {
  const cabinHub = await startFakeHub();
  const phone = await startPhone(cabinHub);
  const cabinId = phone.serverId;
  phone.runtime.favourites.add(cabinId, 'switch.coffee_maker');
  phone.runtime.serverRecords.update(cabinId, { name: 'Cabin' });
  phone.runtime.preferences.update({ selectedServerId: await phone.addServer(await startFakeHub()) });
  await renderApp(phone, '/favourites');

  cabinHub.setState('switch.coffee_maker', 'unavailable');

  expect(await screen.findByText('Unavailable · Kitchen · Cabin')).toBeOnTheScreen();
});
