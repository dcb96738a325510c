import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
// Must precede gesture handler, whose native module it mocks.
import { renderApp } from '../../../../test/support/render-app';
import { State } from 'react-native-gesture-handler';
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { tapCard } from '../../../../test/support/dashboard';
import { startFakeHub, startPhone } from '../../../../test/support/test-phone';
import { waitUntil } from '../../../../test/support/wait-until';
import { getDomain } from '../../../entities';
import * as textModule from '../../../ui/text';
import { type CardKind, getDefaultCardKind } from '../service';

const CARD_WIDTH = 200;
const CEILING_ID = 'light.living_room_ceiling';
const LAMP_ID = 'light.living_room_floor_lamp';

afterEach(() => jest.restoreAllMocks());

/** Opens a stored dashboard that has only the cards of `entityIds`. */
async function openCards(entityIds: string[], { role, kind }: { role?: 'member'; kind?: CardKind } = {}) {
  const hub = await startFakeHub();
  const phone = await startPhone(hub, role);
  const cards = entityIds.map((entityId) => ({
    entityId,
    kind: kind ?? getDefaultCardKind({ domain: getDomain(entityId) }),
  }));
  const result = phone.runtime.dashboards.create(phone.serverId, 'Cards', [{ title: 'Living room', cards }]);
  if (result.type === 'saved') phone.runtime.preferences.update({ selectedDashboardId: result.dashboardId });
  await renderApp(phone);
  return { hub, phone };
}

const findCard = (name: string | RegExp) => screen.findByRole('button', { name });

async function dragCard(entityId: string, name: string, translations: number[]): Promise<void> {
  await fireEvent(await findCard(name), 'layout', { nativeEvent: { layout: { width: CARD_WIDTH } } });
  fireGestureHandler(getByGestureTestId(`level-${entityId}`), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    ...translations.map((translationX) => ({ translationX })),
    { state: State.END, translationX: translations.at(-1) },
  ]);
}

test('a card shows its short name, state and last-changed time', async () => {
  await openCards([CEILING_ID]);

  const card = within(await findCard('Living room Ceiling, On · 70 %'));

  expect(card.getByText('Ceiling')).toBeOnTheScreen();
  expect(card.getByText('On · 70 %')).toBeOnTheScreen();
  expect(card.getByText('5 min')).toBeOnTheScreen();
});

test('the last-changed time advances every minute', async () => {
  const { phone } = await openCards([CEILING_ID]);
  await screen.findByText('5 min');

  phone.platform.scheduler.advance(60_000);

  expect(await screen.findByText('6 min')).toBeOnTheScreen();
});

test('a tap that the hub does not confirm within 10 s is reverted', async () => {
  const { hub, phone } = await openCards([LAMP_ID]);
  hub.faults.serviceCallMode = 'hang';
  await tapCard(await findCard('Living room Floor lamp, Off'));
  await findCard('Living room Floor lamp, On');
  await waitUntil(() => expect(hub.commands.map(({ type }) => type)).toContain('call_service'));

  phone.platform.scheduler.advance(10_000);

  expect(await screen.findByText("Couldn't reach device")).toBeOnTheScreen();
  expect(await findCard('Living room Floor lamp, Off')).toBeOnTheScreen();
});

test('a lock unlocks only after a confirmation', async () => {
  const { hub } = await openCards(['lock.front_door']);

  await tapCard(await findCard('Front door, Locked'));
  await screen.findByRole('heading', { name: 'Unlock Front door?' });
  expect(hub.serviceCalls).toEqual([]);
  await userEvent.press(screen.getByRole('button', { name: /^(Unlock|Confirm)/ }));

  expect(await findCard('Front door, Unlocked')).toBeOnTheScreen();
});

test('a drag of 40 steps sends two calls, and the last level wins', async () => {
  const { hub } = await openCards([CEILING_ID]);
  const translations = Array.from({ length: 40 }, (_, index) => -2 * (index + 1));

  await dragCard(CEILING_ID, 'Living room Ceiling, On · 70 %', translations);

  await waitUntil(() => expect(hub.serviceCalls.map(({ data }) => data.brightness_pct)).toEqual([69, 30]));
  expect(await findCard('Living room Ceiling, On · 30 %')).toBeOnTheScreen();
});

test('the press that ends a drag does not toggle the light', async () => {
  const { phone } = await openCards([CEILING_ID]);
  await dragCard(CEILING_ID, 'Living room Ceiling, On · 70 %', [20]);
  jest.spyOn(phone.platform.scheduler, 'getTimeMs').mockReturnValue(phone.platform.scheduler.getTimeMs());

  await tapCard(await findCard('Living room Ceiling, On · 80 %'));

  expect(screen.getByRole('button', { name: 'Living room Ceiling, On · 80 %' })).toBeOnTheScreen();
});

test('a finger that moves after a long press changes no level', async () => {
  const { hub, phone } = await openCards([CEILING_ID]);
  const card = await findCard('Living room Ceiling, On · 70 %');
  const touch = createGestureController(`level-${CEILING_ID}`);
  touch.begin();
  await fireEvent(card, 'longPress');

  touch.activate();
  touch.update({ translationX: -40 });
  touch.end();

  await screen.findByRole('heading', { name: /Ceiling/ });
  await phone.connection.sendCommand({ type: 'ping' });
  expect(hub.serviceCalls).toEqual([]);
});

test('a drag on a cover sends only the final position', async () => {
  const { hub } = await openCards(['cover.living_room_blinds']);

  await dragCard('cover.living_room_blinds', 'Living room Blinds, Open · 40 %', [20, 40, 60]);

  await waitUntil(() => expect(hub.serviceCalls.map(({ data }) => data.position)).toEqual([70]));
});

test.each([
  ['increment', 'On · 80 %'],
  ['decrement', 'On · 60 %'],
])('the accessibility action %s changes the level to %s', async (actionName, expected) => {
  await openCards([CEILING_ID]);

  await fireEvent(await findCard(/^Living room Ceiling/), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await findCard(`Living room Ceiling, ${expected}`)).toBeOnTheScreen();
});

test('the pause button of a media card pauses the player', async () => {
  const { hub } = await openCards(['media_player.living_room_speaker']);

  await userEvent.press(await screen.findByRole('button', { name: 'Pause Living room Speaker' }));

  await waitUntil(() => expect(hub.getState('media_player.living_room_speaker')?.state).toBe('paused'));
});

test('a tap on a sensor card opens the details and calls no service', async () => {
  const { hub } = await openCards([LAMP_ID], { kind: 'sensor' });

  await tapCard(await findCard('Living room Floor lamp, Off'));

  expect(await screen.findByRole('heading', { name: /Floor lamp/ })).toBeOnTheScreen();
  expect(hub.serviceCalls).toEqual([]);
});

test('a long press opens the details', async () => {
  await openCards([LAMP_ID]);

  await userEvent.longPress(await findCard('Living room Floor lamp, Off'));

  expect(await screen.findByRole('heading', { name: /Floor lamp/ })).toBeOnTheScreen();
});

test('attributes of the wrong type give a derived name and no level', async () => {
  const { hub } = await openCards([CEILING_ID]);

  hub.setState(CEILING_ID, 'on', { icon: 5, brightness: null, friendly_name: undefined });

  expect(await findCard('Living room ceiling, On')).toBeOnTheScreen();
});

test('one state change renders the text of one card and no other', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  const { hub, phone } = await openCards([CEILING_ID, LAMP_ID, 'switch.coffee_maker', 'lock.front_door']);
  await findCard('3 lights on');
  await findCard('Front door, Locked');
  phone.platform.scheduler.advance(100);
  renderText.mockClear();

  hub.setState('switch.coffee_maker', 'on');
  await findCard('Coffee maker, On');

  const age = expect.objectContaining({ props: { timeMs: expect.any(Number) } });
  expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual([age, 'Coffee maker', 'On']);
});

test('an admin can point the card of a removed entity at another', async () => {
  const { hub } = await openCards([LAMP_ID]);
  hub.removeEntity(LAMP_ID);

  await userEvent.press(await findCard('Living room floor lamp, No longer on your hub'));
  await userEvent.type(await screen.findByLabelText('Search devices'), 'spotlights');
  await userEvent.press(await findCard(/^Kitchen Spotlights/));

  expect(await findCard('Kitchen Spotlights, On · 100 %')).toBeOnTheScreen();
});

test('a member cannot repoint the card of a removed entity', async () => {
  const { hub } = await openCards([LAMP_ID], { role: 'member' });

  hub.removeEntity(LAMP_ID);

  expect(await findCard('Living room floor lamp, No longer on your hub')).toBeDisabled();
});
