import type { Page } from 'playwright-core';
import type { Scene } from '../scene';
import { addSecondServer, pressButton, submitLogin } from '../steps';

function getServerId(page: Page): Promise<string | undefined> {
  return page.evaluate(() => window.preview.runtime.connections.selected.get()?.serverId);
}

export const scenes: Scene[] = [
  {
    name: 'servers-onboarding',
    user: 'nobody',
    async run({ page, capture }) {
      await capture('servers-empty');
      await pressButton(page, 'Add server');
      await page.getByRole('button', { name: /^Home, http/ }).waitFor();
      await capture('servers-discovered');
      await pressButton(page, /^Home, http/);
      await page.getByLabel('Username').waitFor();
      await capture('servers-sign-in');
      await submitLogin(page);
      await page.getByLabel('Device name').waitFor();
      await capture('servers-register-name');
      await pressButton(page, 'Register');
      await page.getByText('Step 2 of 3').waitFor();
      await capture('servers-register-sharing');
      await pressButton(page, 'Continue');
      await page.getByText('Step 3 of 3').waitFor();
      await capture('servers-register-alerts');
    },
  },
  {
    name: 'servers-add-errors',
    user: 'nobody',
    async run({ page, hub, capture }) {
      await page.evaluate(() => window.preview.platform.permissions.deniesPrompts.set(true));
      await pressButton(page, 'Add server');
      await page.getByLabel('Hub address').fill('http://192.168..10:8123');
      await pressButton(page, 'Connect');
      await page.getByText('Local network access is off').waitFor();
      await capture('servers-denied');

      await pressButton(page, 'Back');
      await page.evaluate(() => {
        window.preview.platform.permissions.deniesPrompts.set(false);
        window.preview.platform.discovery.services.length = 0;
      });
      await pressButton(page, 'Add server');
      await page.getByText('Looking for your hub…').waitFor();
      await capture('servers-searching');
      await page.getByLabel('Hub address').fill(hub.url);
      await page.getByText('No hub found').waitFor();
      await capture('servers-nothing-found');
      await pressButton(page, /^Add a header/);
      await page.getByLabel('Header name').fill('X Token');
      await pressButton(page, 'Add');
      await capture('servers-header-sheet');
      await pressButton(page, 'Close');

      await pressButton(page, 'Connect');
      await page.getByLabel('Username').waitFor();
      await hub.stop();
      await submitLogin(page);
      await page.getByText("Couldn't sign in").waitFor();
      await capture('servers-sign-in-failed');
    },
  },
  {
    name: 'servers-settings',
    async run({ page, hub, navigate, capture }) {
      await navigate(`/servers/${await getServerId(page)}`);
      await page.getByLabel('Server name').waitFor();
      await capture('servers-settings');
      await page.getByLabel('External URL').fill('http://home.example.com');
      await pressButton(page, /^Use current Wi-Fi/);
      await pressButton(page, 'Save');
      await capture('servers-settings-invalid');
      hub.faults.deleteRegistrations();
      await capture('servers-registration-deleted', page.getByRole('button', { name: 'Register again' }).last());
      await hub.stop();
      await page.getByText('Offline', { exact: true }).last().waitFor();
      await pressButton(page, 'Delete server');
      await capture('servers-delete-offline');
      await pressButton(page, 'Delete');
      await page.getByText('Left on your hub').waitFor();
      await capture('servers-left-on-hub');
    },
  },
  {
    name: 'servers-list',
    async run(context) {
      const { page, navigate, capture } = context;
      await navigate('/servers/add');
      await page.getByLabel('Hub address').fill('home.example.com');
      await pressButton(page, 'Connect');
      await submitLogin(page);
      await page.getByRole('heading', { name: 'Already added' }).waitFor();
      await capture('servers-duplicate');

      await pressButton(page, 'Back');
      const secondHub = await addSecondServer(context);
      await navigate(`/servers/${await getServerId(page)}`);
      await pressButton(page, 'Sign out');
      await pressButton(page, 'Sign out');
      await capture('servers-signed-out', page.getByRole('button', { name: 'Sign in again' }));
      secondHub.faults.deleteRegistrations();
      await page.reload();
      await pressButton(page, 'Sign in again');
      await page.getByText('Only continue on your home network').waitFor();
      await capture('servers-unverified');
      await navigate('/servers');
      await page.getByRole('heading', { name: 'Servers' }).waitFor();
      await capture('servers-list');
    },
  },
];
