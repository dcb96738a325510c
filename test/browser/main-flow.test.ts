import type { Locator, Page } from 'playwright-core';
import { waitUntil } from '../support/wait-until';
import { openApp } from './open-app';

const LAMP_ID = 'light.living_room_floor_lamp';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function connectDiscoveredHub(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'No hub connected' }).waitFor();
  await getButton(page, 'Add server').click();
  await getButton(page, /^Home, http/).click();
  await page.getByLabel('Username').fill('admin');
  await page.getByLabel('Password').fill('admin');
  await getButton(page, 'Log in').click();
  await page.getByLabel('Device name').fill('Browser phone');
  for (const name of ['Register', 'Continue', 'Not now']) await getButton(page, name).click();
  await getButton(page, 'Local').waitFor();
}

test('a new user connects a hub, turns on a light, and still sees it after an offline restart', async () => {
  const { page, hub, pageErrors } = await openApp();
  hub.setState(LAMP_ID, 'off');

  await connectDiscoveredHub(page);
  expect(hub.registrations.map(({ info }) => info.device_name)).toEqual(['Browser phone']);

  await getButton(page, /Floor lamp, Off/i).click();
  await waitUntil(() => expect(hub.getState(LAMP_ID)?.state).toBe('on'));
  await page.waitForFunction(
    (entityId) => window.preview.runtime.connections.selected.get()?.entities.get(entityId)?.state === 'on',
    LAMP_ID,
  );

  await page.evaluate(() => window.preview.platform.isForeground.set(false));
  await hub.stop();
  await page.reload();
  await page.getByText('Offline – showing last known state').waitFor();
  await getButton(page, /Floor lamp, On/i).waitFor();
  expect(hub.failedLoginCount).toBe(0);
  expect(pageErrors).toEqual([]);
});
