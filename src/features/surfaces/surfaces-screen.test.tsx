import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';

test('shows the car when it connects', async () => {
  const phone = await startPhone(await startFakeHub());
  await renderApp(phone, '/surfaces');
  await screen.findByText('Not connected');

  phone.platform.car.isConnected.set(true);

  expect(await screen.findByText("Connected. Open this app on your car's screen.")).toBeOnTheScreen();
});

test("the opt-in reveals the watch's sensors, switched off", async () => {
  await renderApp(await startPhone(await startFakeHub()), '/surfaces');

  await userEvent.press(await screen.findByRole('switch', { name: /^Control from the watch/ }));

  expect(await screen.findByRole('switch', { name: /^Heart rate/ })).not.toBeChecked();
});

test('lists a registered TV and no phone', async () => {
  const hub = await startFakeHub();
  await startPhone(hub, 'member', { deviceInfo: { isTv: true, model: 'BRAVIA 8' } });

  await renderApp(await startPhone(hub), '/surfaces');

  expect(await screen.findByText(/^Registered · /)).toHaveTextContent('Registered · BRAVIA 8');
});

test('Retry loads the TVs after a failure', async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  hub.core.commands.remove('config_entries/get');
  await renderApp(phone, '/surfaces');
  await screen.findByText("Couldn't load your TVs");
  hub.core.commands.add('config_entries/get', {}, () => []);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('No TV yet')).toBeOnTheScreen();
});

test('says that the build leaves the watch out', async () => {
  const phone = await startPhone(await startFakeHub());
  phone.platform.watch.isIncluded = false;

  await renderApp(phone, '/surfaces');

  expect(await screen.findByText('This copy of the app was built without Wear OS.')).toBeOnTheScreen();
});
