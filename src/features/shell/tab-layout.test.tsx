import { screen, userEvent } from '@testing-library/react-native';
import { enableAlerts, findInTray } from '../../../test/support/alerts';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';

test('a tab opens its screen', async () => {
  await renderApp(await startPhone(await startFakeHub()));

  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a tap in the tray opens its target before the Inbox tab was ever shown', async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  await enableAlerts(phone);
  await renderApp(phone);
  await screen.findByRole('tab', { name: 'Home', selected: true });
  await hub.sendNotification({ message: 'Still on', data: { clickAction: 'entityId:switch.coffee_maker' } });

  await phone.platform.notifications.tray.press(await findInTray(phone, 'Still on'));

  expect(await screen.findByRole('heading', { name: 'Coffee maker' })).toBeOnTheScreen();
});

test('a tap in the tray that starts the UI opens its target', async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  await enableAlerts(phone);
  await hub.sendNotification({ message: 'Still on', data: { clickAction: 'entityId:switch.coffee_maker' } });
  await phone.platform.notifications.tray.press(await findInTray(phone, 'Still on'));

  await renderApp(phone);

  expect(await screen.findByRole('heading', { name: 'Coffee maker' })).toBeOnTheScreen();
});

test('an unknown link offers the way home', async () => {
  await renderApp(await startPhone(await startFakeHub()), '/no-such-screen');

  await userEvent.press(await screen.findByRole('button', { name: 'Go home' }));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
