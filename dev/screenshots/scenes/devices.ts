import type { Scene, SceneContext } from '../scene';
import { waitForSkeleton } from '../steps';

async function openBridgeMenu({ page, navigate }: SceneContext): Promise<void> {
  await navigate('/devices');
  await page.getByLabel('Actions for Hue Bridge').getByRole('button', { name: 'Set up' }).click();
  await page.getByText('Connect Hue Bridge').waitFor();
}

function createStepScene(name: string, option: string, expectedText: RegExp): Scene {
  return {
    name,
    async run(context) {
      await openBridgeMenu(context);
      await context.page.getByRole('button', { name: option }).click();
      await context.page.getByText(expectedText).waitFor();
      await context.capture(name);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'devices-list',
    async run({ page, hub, navigate, capture }) {
      await navigate('/devices');
      await page.getByText('Discovered').waitFor();
      await capture('devices-list');
      await page.getByRole('radio', { name: 'By integration' }).click();
      await page.getByLabel('Search devices').fill('kitchen');
      await page.getByText('Discovered').waitFor({ state: 'hidden' });
      await capture('devices-search');
      await page.getByRole('button', { name: /Battery 9 %/ }).click();
      await page.getByText('Diagnostics').waitFor();
      await capture('devices-device');
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByRole('button', { name: 'Clear search' }).click();
      await hub.stop();
      await page
        .getByText(/^Offline/)
        .last()
        .waitFor();
      await capture('devices-offline');
    },
  },
  {
    name: 'devices-loading',
    async run({ page, hub, navigate, capture }) {
      hub.core.commands.suspend('config_entries/get');
      await navigate('/devices');
      await waitForSkeleton(page);
      await capture('devices-loading');
    },
  },
  {
    name: 'devices-states',
    user: 'member',
    async run({ page, hub, navigate, capture }) {
      hub.core.commands.remove('config_entries/get');
      await navigate('/devices');
      await page.getByText("Couldn't load your devices").waitFor();
      await capture('devices-error');

      hub.core.commands.add('config_entries/get', {}, () => []);
      for (const { id } of hub.core.registries.devices.getAll()) hub.core.registries.devices.remove(id);
      await page.getByText('No devices').waitFor();
      await capture('devices-empty');

      await navigate('/devices/removed');
      await capture('devices-missing', page.getByText('Device not found'));

      await navigate('/devices/setup/any');
      await page.getByText('For administrators').waitFor();
      await capture('devices-setup-member');
    },
  },
  {
    name: 'devices-setup-form',
    async run(context) {
      const { page, capture } = context;
      await openBridgeMenu(context);
      await capture('devices-setup-menu');
      await page.getByRole('button', { name: 'Enter its address' }).click();
      await page.getByLabel('Host').fill('192.168.1.4');
      await page.getByRole('button', { name: 'Submit' }).click();
      await capture('devices-setup-form', page.getByText(/did not answer/));
      await page.getByLabel('Host').fill('192.168.1.40');
      await page.getByRole('button', { name: 'Submit' }).click();
      await page.getByText('Hue Bridge is set up').waitFor();
      await capture('devices-setup-done');
    },
  },
  {
    name: 'devices-setup-progress',
    async run(context) {
      const { page, hub, capture } = context;
      // Without the hub's progress event, the step stays on the screen.
      hub.core.commands.suspend('subscribe_events');
      await openBridgeMenu(context);
      await page.getByRole('button', { name: 'Press the link button' }).click();
      await capture('devices-setup-progress', page.getByText(/round button/));
    },
  },
  createStepScene('devices-setup-external', 'Sign in to an account', /Continue on a website/),
  createStepScene('devices-setup-unsupported', 'Find it on a map', /app can't show/),
  createStepScene('devices-setup-abort', 'Use a round bridge', /too old/),
];
