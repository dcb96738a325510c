import type { Page } from 'playwright-core';
import type { Scene } from '../scene';
import { pressButton, revokeSession, waitForSkeleton } from '../steps';

const LOVELACE_CONFIG = {
  views: [
    {
      title: 'Downstairs',
      cards: [
        { type: 'entities', title: 'Lights', entities: ['light.living_room_ceiling', 'light.kitchen_spotlights'] },
        { type: 'thermostat', entity: 'climate.living_room' },
        { type: 'conditional', card: { type: 'media-control', entity: 'media_player.living_room_speaker' } },
        { type: 'tile', entity: 'switch.old_fountain' },
        { type: 'markdown', content: 'Welcome' },
      ],
    },
    {
      title: 'Garden',
      cards: [{ type: 'glance', entities: ['light.garden_path', 'switch.pond_pump'] }, { type: 'map' }],
    },
  ],
};

/** Leaves the mouse button down. A capture resizes the page and so moves the drop index: make it the last step. */
async function dragCard(page: Page, name: string, targetY: number): Promise<void> {
  await page.getByRole('button', { name: `Move ${name}` }).hover();
  await page.mouse.down();
  await page.mouse.move(370, targetY, { steps: 12 });
}

async function enterName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Create');
}

async function setDiskFull(page: Page, isDiskFull: boolean): Promise<void> {
  await page.evaluate((value) => {
    window.preview.platform.databases.isDiskFull = value;
  }, isDiskFull);
}

export const scenes: Scene[] = [
  {
    name: 'editor-create',
    async run({ page, hub, navigate, capture }) {
      await navigate('/dashboards');
      await page.getByText('No dashboards yet').waitFor();
      await capture('editor-list-empty');
      await pressButton(page, /^Start empty/);
      await pressButton(page, 'Create');
      await capture('editor-name-error', page.getByText('Enter a name.'));
      await enterName(page, 'Everything for the weekend guests in the annexe');
      await page.getByText('No cards yet').last().waitFor();
      await capture('editor-empty');
      await pressButton(page, 'Add cards');
      await page.getByRole('checkbox', { name: 'Alarm', exact: true }).click();
      await page.getByRole('checkbox', { name: 'Back door' }).click();
      await capture('editor-picker');
      await pressButton(page, 'Add 2 cards');
      await pressButton(page, 'Dashboard options');
      await capture('editor-menu');
      await hub.stop();
      await pressButton(page, /^Share with household/);
      await pressButton(page, 'Back');
      await pressButton(page, /^Start from your areas/);
      await enterName(page, 'Whole home');
      await page.getByRole('button', { name: 'Undo last change' }).waitFor();
      await capture('editor-long');
      await pressButton(page, 'Back');
      await page.getByText('Your dashboards').waitFor();
      await capture('editor-list-offline');
      await pressButton(page, /^Import from your hub/);
      await page.getByText('Your hub is needed').waitFor();
      await capture('editor-import-offline');
    },
  },
  {
    name: 'editor-import',
    async run({ page, navigate, capture }) {
      await page.evaluate(async (config) => {
        const connection = window.preview.runtime.connections.selected.get();
        const entry = { url_path: 'my-house', title: 'House', icon: 'mdi:home', require_admin: true };
        await connection?.sendCommand({ type: 'lovelace/dashboards/create', ...entry });
        await connection?.sendCommand({ type: 'lovelace/config/save', url_path: entry.url_path, config });
      }, LOVELACE_CONFIG);
      await navigate('/dashboards/import');
      await pressButton(page, /^Overview/);
      await page.getByText('builds this dashboard automatically').waitFor();
      await capture('editor-import-generated');
      await pressButton(page, 'Close');
      await pressButton(page, 'House, Administrators only');
      await page.getByText('No equivalent').waitFor();
      await capture('editor-import-preview');
      await pressButton(page, 'Import 7 cards');

      await page.getByRole('button', { name: 'Move Living room Ceiling' }).waitFor();
      await capture('editor-cards');
      await pressButton(page, /^Living room Ceiling, Toggle/);
      await capture('editor-card');
      await pressButton(page, 'Close');
      await pressButton(page, /^Old fountain, No longer/);
      await capture('editor-card-missing');
      await pressButton(page, 'Close');
      await dragCard(page, 'Living room Ceiling', 410);
      await capture('editor-drag');
    },
  },
  {
    name: 'editor-edits',
    async run({ page, navigate, capture }) {
      await navigate('/dashboards');
      await pressButton(page, /^Start from your areas/);
      await enterName(page, 'Whole home');
      await pressButton(page, 'Options for Living room');
      await capture('editor-section-menu', page.getByRole('button', { name: /^Remove section/ }));
      await pressButton(page, 'Close');
      await pressButton(page, 'Move Living room Ceiling');
      await capture('editor-move-menu', page.getByRole('button', { name: 'Move to another section' }));
      await pressButton(page, 'Close');

      await pressButton(page, /^Living room Ceiling, Toggle/);
      await setDiskFull(page, true);
      await page.getByRole('radio', { name: /^Sensor/ }).click();
      await page
        .getByRole('dialog')
        .getByText(/^Couldn't save the change/)
        .waitFor();
      // A capture stores the theme.
      await setDiskFull(page, false);
      await capture('editor-save-failed');
    },
  },
  {
    name: 'editor-full',
    async run({ page, hub, navigate, capture }) {
      const entityIds = Array.from({ length: 500 }, (_, index) => `light.lamp_${index + 1}`);
      for (const entityId of entityIds) hub.setState(entityId, 'off');
      const dashboardId = await page.evaluate((ids) => {
        const { connections, dashboards } = window.preview.runtime;
        const cards = ids.map((entityId) => ({ entityId, kind: 'toggle' as const }));
        const result = dashboards.create(connections.selected.get()?.serverId ?? '', 'Lamps', [
          { title: 'All', cards },
        ]);
        return result.type === 'saved' ? result.dashboardId : '';
      }, entityIds);
      await navigate(`/dashboards/${dashboardId}`);
      await page.getByRole('button', { name: 'Lamp 1, Toggle' }).hover();
      await page.mouse.wheel(0, 15_000);
      await dragCard(page, 'Lamp 255', 500);
      await page.mouse.up();
      await page.getByRole('button', { name: 'Undo last change', disabled: false }).waitFor();
      await capture('editor-full');
    },
  },
  {
    name: 'editor-member',
    user: 'member',
    async run({ page, navigate, capture }) {
      await navigate('/dashboards');
      await page.getByText('For administrators').waitFor();
      await capture('editor-member');
    },
  },
  {
    name: 'editor-import-loading',
    async run({ page, hub, navigate, capture }) {
      hub.core.commands.suspend('lovelace/dashboards/list');
      await navigate('/dashboards/import');
      await waitForSkeleton(page);
      await capture('editor-import-loading');
    },
  },
  {
    name: 'editor-import-states',
    async run(context) {
      const { page, hub, navigate, capture } = context;
      await navigate('/dashboards/import');
      await page.getByText('Dashboards on your hub').waitFor();
      await capture('editor-import-sources');
      hub.core.commands.remove('lovelace/config');
      await pressButton(page, /^Overview/);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await capture('editor-import-error');
      await pressButton(page, 'Close');
      await revokeSession(context);
      await capture('editor-import-signed-out');
    },
  },
];
