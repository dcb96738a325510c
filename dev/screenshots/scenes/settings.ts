import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings-pages',
    async run({ page, navigate, capture }) {
      await navigate('/settings');
      await page.getByRole('heading', { name: 'Settings' }).waitFor();
      await capture('settings');
      await capture('settings-theme', page.getByRole('radiogroup', { name: 'Theme' }));
      await page.getByRole('switch', { name: /^App lock/ }).click();
      await capture('settings-end', page.getByText('not the official'));
      await navigate('/privacy');
      await page.getByText('The app collects nothing').waitFor();
      await capture('settings-privacy');
      await capture('settings-privacy-end', page.getByRole('button', { name: 'Review app permissions' }));
      await navigate('/connection-log');
      await page.getByText('Since the app started').waitFor();
      await capture('settings-connection-log');
      await navigate('/settings');
      await page
        .getByRole('button', { name: /^Lock again/ })
        .last()
        .click();
      await capture('settings-lock-delay');
      await page.evaluate(() => {
        window.preview.platform.settings.authenticationResult.set('cancelled');
        window.preview.platform.isForeground.set(false);
      });
      await page.getByText('Home Companion is locked').waitFor();
      await capture('settings-locked');
    },
  },
  {
    name: 'settings-backup',
    async run({ page, navigate, capture }) {
      await navigate('/backup');
      const importButton = page.getByRole('button', { name: /^Import a backup/ });
      await importButton.waitFor();
      await capture('settings-backup');
      await page.evaluate(() => window.preview.platform.settings.pickedText.set('{"format": "home-companion-backup",'));
      await importButton.click();
      await capture('settings-backup-refused', page.getByText('Nothing was imported'));
      await page.evaluate(() => {
        const { runtime, platform } = window.preview;
        const serverId = runtime.connections.selected.get()?.serverId ?? '';
        runtime.favourites.add(serverId, 'light.living_room_floor_lamp');
        runtime.dashboards.create(serverId, 'Evening', []);
        platform.settings.pickedText.set(runtime.settings.exportBackup().text);
      });
      await importButton.click();
      await page.getByText('Will be imported').waitFor();
      await capture('settings-import-preview');
    },
  },
  {
    name: 'settings-tv',
    isTv: true,
    async run({ page, navigate, capture }) {
      await navigate('/settings');
      await capture('settings-tv', page.getByText('This device'));
      await navigate('/alerts');
      await page.getByRole('switch', { name: /^Alerts/ }).click();
      await capture('settings-tv-alerts', page.getByText('Listening for alerts'));
    },
  },
];
