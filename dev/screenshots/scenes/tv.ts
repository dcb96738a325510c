import type { Page } from 'playwright-core';
import { SAMPLE_ALERTS } from '../../panel/sample-alerts';
import type { Scene } from '../scene';
import { revokeSession, waitForSkeleton } from '../steps';

const ENTITY_IDS = ['light.living_room_ceiling', 'lock.front_door', 'switch.coffee_maker', 'cover.garage_door'];

function waitForAreas(page: Page): Promise<void> {
  return page.getByRole('heading', { name: 'Areas' }).waitFor();
}

/** Waits until the page is on Home, and reloads it so that the first favourite takes the focus. */
async function addFavourites(page: Page): Promise<void> {
  await waitForAreas(page);
  await page.evaluate((entityIds) => {
    const { connections, favourites } = window.preview.runtime;
    for (const { serverId } of connections.all.get()) for (const id of entityIds) favourites.add(serverId, id);
  }, ENTITY_IDS);
  await page.reload();
  await waitForAreas(page);
}

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).press('Enter');
}

function clearCache(page: Page): Promise<void> {
  return page.evaluate(() => window.preview.runtime.connections.selected.get()?.clearCache());
}

export const scenes: Scene[] = [
  {
    name: 'tv-home',
    isTv: true,
    async run({ page, hub, capture }) {
      await waitForAreas(page);
      await capture('tv-home-no-favourites');
      await addFavourites(page);
      await capture('tv-home');

      for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown']) await page.keyboard.press(key);
      await capture('tv-home-cameras');
      await pressButton(page, /^Living room, \d/);
      await page.getByRole('heading', { name: 'Living room' }).waitFor();
      await capture('tv-home-area');
      await pressButton(page, 'Details of Ceiling');
      await page.getByRole('button', { name: 'Increase brightness' }).waitFor();
      await capture('tv-home-detail');

      await pressButton(page, 'Back');
      await page.getByRole('heading', { name: 'Living room' }).waitFor();
      await pressButton(page, 'Back');
      await hub.stop();
      await page.getByText('Offline – showing last known state').scrollIntoViewIfNeeded();
      await capture('tv-home-offline');
    },
  },
  {
    name: 'tv-loading',
    isTv: true,
    async run({ page, hub, capture }) {
      await addFavourites(page);
      hub.core.commands.suspend('subscribe_entities');
      await page.evaluate(() => window.preview.platform.isForeground.set(false));
      await page.waitForFunction(() => window.preview.runtime.connections.selected.get()?.session.get() === null);
      await clearCache(page);
      await page.evaluate(() => window.preview.platform.isForeground.set(true));
      await waitForSkeleton(page);
      await capture('tv-loading');
    },
  },
  {
    name: 'tv-empty',
    isTv: true,
    async run({ page, hub, navigate, capture }) {
      await waitForAreas(page);
      for (const { entityId } of hub.core.states.getAll()) hub.removeEntity(entityId);
      await capture('tv-empty-no-devices', page.getByText('No devices yet'));
      await navigate('/area?sectionId=area/attic');
      await capture('tv-empty-area', page.getByText('Nothing in this area'));

      await pressButton(page, 'Go back');
      await hub.stop();
      await page.getByText('Offline – showing last known state').waitFor();
      await clearCache(page);
      await capture('tv-empty-never-connected', page.getByText('Nothing to show yet'));
    },
  },
  {
    name: 'tv-signed-out',
    isTv: true,
    async run(context) {
      await addFavourites(context.page);
      await revokeSession(context);
      await context.capture('tv-signed-out', context.page.getByText('Your session has ended'));
    },
  },
  {
    name: 'tv-dialogs',
    isTv: true,
    async run({ page, hub, navigate, capture }) {
      await navigate('/entity/alarm_control_panel.home');
      await pressButton(page, 'Disarm');
      await page.getByText('Enter the code').waitFor();
      await capture('tv-dialogs-keypad');
      await pressButton(page, 'Cancel');

      await navigate('/alerts');
      await page.getByRole('switch', { name: /^Alerts/ }).press('Enter');
      await page.getByText('Listening for alerts').waitFor();
      await hub.sendNotification(SAMPLE_ALERTS.Leak);
      await page.getByText('Leak detected').waitFor();
      await capture('tv-dialogs-alert');
      await pressButton(page, 'Dismiss');

      await navigate('/entity/camera.doorbell');
      await page.getByRole('button', { name: 'Watch live' }).waitFor();
      await capture('tv-dialogs-camera');
      await pressButton(page, 'Add to favourites');
      await page.getByRole('button', { name: 'View' }).focus();
      await capture('tv-dialogs-snackbar');
    },
  },
  {
    name: 'tv-onboarding',
    isTv: true,
    user: 'nobody',
    async run({ page, capture }) {
      await capture('tv-onboarding-1-start');
      await pressButton(page, 'Add server');
      await page.getByRole('button', { name: /^Home, http/ }).waitFor();
      await capture('tv-onboarding-2-server');
      await pressButton(page, /^Home, http/);
      await page.getByLabel('Username').fill('admin');
      await page.getByLabel('Password').fill('admin');
      await capture('tv-onboarding-3-sign-in');
      await pressButton(page, 'Log in');
      await page.getByLabel('Device name').waitFor();
      await capture('tv-onboarding-4-name');
      await pressButton(page, 'Register');
      await page.getByRole('button', { name: 'Not now' }).waitFor();
      await capture('tv-onboarding-5-alerts');
    },
  },
  {
    name: 'tv-tabs',
    isTv: true,
    async run({ page, navigate, capture }) {
      for (const name of ['Automations', 'Assist', 'Inbox', 'Settings']) {
        await page.getByRole('tab', { name }).press('Enter');
        await page.getByRole('heading', { name, exact: true }).waitFor();
        await capture(`tv-tabs-${name.toLowerCase()}`);
      }
      await navigate('/favourites');
      await page.getByText('No favourites').waitFor();
      await capture('tv-tabs-favourites');
      await pressButton(page, 'Add favourite');
      await page.getByLabel('Search devices').fill('light');
      await capture('tv-tabs-picker');
    },
  },
];
