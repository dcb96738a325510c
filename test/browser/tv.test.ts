import type { Page } from 'playwright-core';
import { navigate, signIn } from '../../dev/driver/phone-page';
import { SAMPLE_ALERTS } from '../../dev/panel/sample-alerts';
import { waitUntil } from '../support/wait-until';
import { type BrowserApp, openApp } from './open-app';
import { getButton, listUnreachableControls, moveFocusTo, pressControl, waitForFocus } from './tv-remote';

const LAMP_ID = 'light.living_room_floor_lamp';

/** 1920 x 1080 px. */
function openTvApp(): Promise<BrowserApp> {
  return openApp({ isTv: true, viewport: { width: 960, height: 540 }, deviceScaleFactor: 2 });
}

async function openTvHome(favouriteEntityId: string): Promise<BrowserApp> {
  const app = await openTvApp();
  await signIn(app.page, { username: 'admin', password: 'admin' });
  await app.page.evaluate((entityId) => {
    const { connections, favourites } = window.preview.runtime;
    for (const { serverId } of connections.all.get()) favourites.add(serverId, entityId);
  }, favouriteEntityId);
  await getButton(app.page, 'Edit favourites').waitFor();
  await app.page.reload();
  await getButton(app.page, 'Local').waitFor();
  return app;
}

async function completeOnboarding(page: Page): Promise<void> {
  await pressControl(getButton(page, 'Add server'));
  await pressControl(getButton(page, /^Home, http/), 'ArrowUp');
  await waitForFocus(getButton(page, 'Log in'));
  await moveFocusTo(page.getByLabel('Username'), 'ArrowUp');
  await page.keyboard.type('admin');
  await moveFocusTo(page.getByLabel('Password'), 'ArrowDown');
  await page.keyboard.type('admin');
  await pressControl(getButton(page, 'Log in'), 'ArrowDown');
  await pressControl(getButton(page, 'Register'));
  await waitForFocus(page.getByRole('radio', { name: /^Yes/ }));
  await pressControl(getButton(page, 'Not now'), 'ArrowDown');
}

async function chooseLampAsFavourite(page: Page): Promise<void> {
  await pressControl(getButton(page, 'Choose favourites'));
  await pressControl(getButton(page, 'Add favourite'));
  await waitForFocus(getButton(page, 'Area'));
  await moveFocusTo(page.getByLabel('Search devices'), 'ArrowUp');
  await page.keyboard.type('floor lamp');
  await pressControl(getButton(page, /Floor lamp, Off/i), 'ArrowDown');
  await getButton(page, /^Move /).waitFor();
  await pressControl(getButton(page, 'Back'), 'ArrowUp');
}

test('a remote alone leads from the first start to turning on a favourite light', async () => {
  const { page, hub, pageErrors } = await openTvApp();
  hub.setState(LAMP_ID, 'off');
  await completeOnboarding(page);
  await chooseLampAsFavourite(page);
  await waitForFocus(getButton(page, 'Edit favourites'));

  await pressControl(getButton(page, /Floor lamp, Off/i), 'ArrowLeft');

  await waitUntil(() => expect(hub.getState(LAMP_ID)?.state).toBe('on'));
  expect(hub.registrations.map(({ info }) => info.device_name)).toEqual(['Living room TV']);
  expect(pageErrors).toEqual([]);
});

test('a remote reaches the details of a light, dims it, and returns to the same control', async () => {
  const { page, hub } = await openTvHome('light.living_room_ceiling');
  hub.setState('light.living_room_ceiling', 'on', { brightness: 255 });
  await waitForFocus(getButton(page, /Ceiling, On · 100/i));

  await pressControl(getButton(page, /^Details of/), 'ArrowDown');
  await pressControl(getButton(page, 'Decrease brightness'));
  await waitUntil(() => expect(hub.getState('light.living_room_ceiling')?.attributes.brightness).toBeLessThan(255));
  await page.keyboard.press('Escape');

  await waitForFocus(getButton(page, /^Details of/));
});

test('a confirmation starts on Cancel and confines the focus', async () => {
  const { page, hub } = await openTvHome('lock.front_door');
  hub.setState('lock.front_door', 'locked');

  await pressControl(getButton(page, 'Front door, Locked'));
  await waitForFocus(getButton(page, 'Cancel'));
  await page.keyboard.press('ArrowLeft');
  await waitForFocus(getButton(page, 'Cancel'));
  expect(hub.getState('lock.front_door')?.state).toBe('locked');
  await pressControl(getButton(page, 'Unlock'), 'ArrowRight');

  await waitUntil(() => expect(hub.getState('lock.front_door')?.state).toBe('unlocked'));
});

test('a new alert starts on Dismiss', async () => {
  const { page, hub } = await openTvHome('lock.front_door');
  await navigate(page, '/alerts');
  await pressControl(page.getByRole('switch', { name: /^Alerts/ }));
  await page.getByText('Listening for alerts').waitFor();

  await hub.sendNotification(SAMPLE_ALERTS.Leak);

  await pressControl(getButton(page, 'Dismiss'));
  await waitUntil(async () => expect(await page.getByText('Leak detected').count()).toBe(0));
});

test.each([
  ['/', /^Front door,/],
  ['/settings', /^Home, Local/],
  ['/inbox', 'Set up alerts'],
  ['/entity/climate.living_room', 'Decrease target temperature'],
])('from the first focus of %s, the arrow keys reach every control', async (path, firstControlName) => {
  const { page } = await openTvHome('lock.front_door');
  await navigate(page, path);
  await waitForFocus(getButton(page, firstControlName));

  expect(await listUnreachableControls(page)).toEqual([]);
});
