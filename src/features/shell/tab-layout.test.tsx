import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';

test('a tab opens its screen', async () => {
  await renderApp(await startPhone(await startFakeHub()));

  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('an unknown link offers the way home', async () => {
  await renderApp(await startPhone(await startFakeHub()), '/no-such-screen');

  await userEvent.press(await screen.findByRole('button', { name: 'Go home' }));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
