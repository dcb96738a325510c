import type { Locator, Page } from 'playwright-core';
import type { Card } from '../../../src/features/dashboards/store/records';
import type { Scene } from '../scene';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).first();
}

async function jumpToArea(page: Page, areaName: string): Promise<void> {
  await getButton(page, 'Jump to area').click();
  await page.getByRole('dialog').getByRole('button', { name: areaName }).click();
  await page.getByRole('heading', { name: areaName }).waitFor();
}

async function selectNewDashboard(page: Page, title: string, cards: Pick<Card, 'entityId' | 'kind'>[]): Promise<void> {
  await page.evaluate(
    (draft) => {
      const { dashboards, preferences, connections } = window.preview.runtime;
      const serverId = connections.selected.get()?.serverId ?? '';
      const result = dashboards.create(serverId, draft.title, [{ title: 'Before work', cards: draft.cards }]);
      if (result.type === 'saved') preferences.update({ selectedDashboardId: result.dashboardId });
    },
    { title, cards },
  );
}

export const scenes: Scene[] = [
  {
    name: 'dashboard-main',
    async run({ page, hub, capture }) {
      hub.setState('lock.front_door', 'unlocked');
      await getButton(page, '1 unlocked').waitFor();
      await capture('dashboard');
      await jumpToArea(page, 'Garden');
      await capture('dashboard-garden');
    },
  },
  {
    name: 'dashboard-sheets',
    async run({ page, navigate, capture }) {
      const sheets = [
        { buttonName: '3 lights on', name: 'dashboard-lights-on' },
        { buttonName: 'Jump to area', name: 'dashboard-areas' },
        { buttonName: 'Home, switch dashboard', name: 'dashboard-switcher' },
        { buttonName: 'More options', name: 'dashboard-menu' },
      ];
      for (const { buttonName, name } of sheets) {
        await getButton(page, buttonName).click();
        await capture(name);
        await page.getByRole('button', { name: 'Close', exact: true }).click();
      }
      await navigate('/search');
      await page.getByLabel('Search devices').fill('door');
      await capture('dashboard-search');
    },
  },
  {
    name: 'dashboard-drag',
    async run({ page, capture }) {
      const card = getButton(page, /^Living room Floor lamp/);
      // Waits until the card is stable and takes input.
      await card.hover();
      // One task dispatches the whole drag: on a slow machine, the gap between two mouse commands is a long press.
      await card.evaluate((element) => {
        const { left, top, width } = element.getBoundingClientRect();
        const steps = { pointerdown: [0.1], pointermove: [0.25, 0.5, 0.75], pointerup: [0.75] };
        for (const [type, fractions] of Object.entries(steps)) {
          for (const fraction of fractions) {
            const position = { clientX: left + fraction * width, clientY: top + 50 };
            const mouse = { pointerId: 1, pointerType: 'mouse', buttons: type === 'pointerup' ? 0 : 1 };
            element.dispatchEvent(new PointerEvent(type, { ...position, ...mouse, bubbles: true }));
          }
        }
      });
      await getButton(page, /^Living room Floor lamp, On · [456]\d %/).waitFor();
      await capture('dashboard-dragged');
    },
  },
  {
    name: 'dashboard-two-panes',
    async run({ page, capture }) {
      await page.setViewportSize({ width: 1280, height: 800 });
      await getButton(page, /^Living room Thermostat/).click();
      await page.getByText(/previous 24 hours/).waitFor();
      await capture('dashboard-two-panes');
    },
  },
  {
    name: 'dashboard-stored',
    async run({ page, hub, capture }) {
      await selectNewDashboard(page, 'Guests', []);
      await page.getByText('No cards yet').waitFor();
      await capture('dashboard-no-cards');
      hub.setState('switch.coffee_maker', 'on', { friendly_name: 'The espresso machine beside the kitchen window' });
      hub.setState('light.kitchen_spotlights', 'unavailable');
      const entityIds = ['switch.coffee_maker', 'light.kitchen_spotlights', 'light.old_lamp', 'cover.garage_door'];
      await selectNewDashboard(
        page,
        'Weekday mornings and evenings',
        entityIds.map((entityId) => ({ entityId, kind: 'toggle' })),
      );
      await page.getByText('No longer on your hub').waitFor();
      await capture('dashboard-stored');
      await selectNewDashboard(page, 'Outside', [
        { entityId: 'weather.home', kind: 'weather' },
        { entityId: 'media_player.living_room_speaker', kind: 'media' },
        { entityId: 'camera.doorbell', kind: 'camera' },
      ]);
      await getButton(page, 'Outside, switch dashboard').waitFor();
      await capture('dashboard-wide-cards');
    },
  },
  {
    name: 'dashboard-offline',
    async run({ page, hub, capture }) {
      await page.getByRole('heading', { name: 'Living room' }).waitFor();
      await hub.stop();
      await page.getByText('Offline – showing last known state').waitFor();
      await capture('dashboard-offline');
      await page.evaluate(() => window.preview.runtime.connections.selected.get()?.clearCache());
      await page.getByText('Nothing to show yet').waitFor();
      await capture('dashboard-never-connected');
    },
  },
  {
    name: 'dashboard-signed-out',
    async run({ page, hub, capture }) {
      await page.getByRole('heading', { name: 'Living room' }).waitFor();
      hub.revokeTokens();
      await page.getByText('Your session has ended').waitFor();
      await capture('dashboard-signed-out');
    },
  },
  {
    name: 'dashboard-empty',
    async run({ page, hub, capture }) {
      await page.getByRole('heading', { name: 'Living room' }).waitFor();
      for (const { entityId } of hub.core.states.getAll()) hub.core.states.remove(entityId);
      await page.getByText('No devices yet').waitFor();
      await capture('dashboard-empty');
      await page.evaluate(() => window.preview.runtime.connections.selected.get()?.clearCache());
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
      await capture('dashboard-loading');
    },
  },
];
