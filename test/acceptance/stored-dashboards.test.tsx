import { screen, userEvent } from '@testing-library/react-native';
import { addDashboard, getCardEntityIds, getDashboardTitles } from '../support/dashboards';
import { saveLovelaceDashboard } from '../support/lovelace';
import { renderApp } from '../support/render-app';
import { startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a member sees the dashboard that an admin shared', async () => {
  const hub = await startTestHub();
  const admin = await startPhone(hub, 'admin');
  const member = await startPhone(hub, 'member');
  const lightName = admin.connection.entities.get(hub.entityIds.light)?.friendlyName;
  addDashboard(admin, 'Evening', [hub.entityIds.light]);
  const adminApp = await renderApp(admin, '/dashboards');

  await pressButton('Options for Evening');
  await pressButton(/^Share with household/);
  await waitUntil(() => expect(getDashboardTitles(member)).toEqual(['Evening']));
  await adminApp.unmount();
  await renderApp(member);
  await pressButton(/switch dashboard$/);
  await userEvent.press(await screen.findByRole('radio', { name: /^Evening/ }));

  expect(await screen.findByRole('heading', { name: 'Main' })).toBeOnTheScreen();
  expect(screen.getByLabelText(`${lightName}, Off`)).toBeOnTheScreen();
});

test('a Lovelace dashboard saved on the hub is imported', async () => {
  const hub = await startTestHub();
  const { light, lock, temperature } = hub.entityIds;
  const cards = [
    { type: 'entities', title: 'Hall', entities: [light, { entity: lock }] },
    { type: 'horizontal-stack', cards: [{ type: 'gauge', entity: temperature }, { type: 'markdown' }] },
  ];
  await saveLovelaceDashboard(hub, { url_path: 'my-house', title: 'My house' }, { views: [{ title: 'Rest', cards }] });
  const phone = await startPhone(hub);
  await renderApp(phone, '/dashboards');

  await pressButton(/^Import from your hub/);
  await pressButton('My house');
  expect(await screen.findByText('No equivalent for 1 card')).toBeOnTheScreen();
  expect(screen.getByText('Markdown')).toBeOnTheScreen();
  await pressButton('Import 3 cards');

  expect(await screen.findByRole('heading', { name: 'Hall' })).toBeOnTheScreen();
  expect(getCardEntityIds(phone)).toEqual([[light, lock], [temperature]]);
});

test('a hub dashboard without a saved config offers the generated layout', async () => {
  await renderApp(await startPhone(await startTestHub()), '/dashboards/import');

  await pressButton('Overview');

  expect(await screen.findByRole('button', { name: 'Start from your areas' })).toBeOnTheScreen();
});
