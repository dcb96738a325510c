import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';

test('an entity row omits the area of its device', async () => {
  await renderApp(await startPhone(await startFakeHub()), '/devices');

  await userEvent.press(await screen.findByRole('button', { name: /^Kitchen Leak sensor/ }));

  expect(await screen.findByRole('button', { name: 'Kitchen Leak, Dry' })).toBeOnTheScreen();
});
