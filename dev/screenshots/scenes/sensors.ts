import type { Scene, SceneContext } from '../scene';

async function openSensors({ page, navigate }: SceneContext): Promise<void> {
  await navigate('/sensors');
  await page.getByText('82 %').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'sensors-sharing',
    async run(context) {
      const { page, hub, capture } = context;
      await openSensors(context);
      await capture('sensors-all-off');

      await page.getByRole('radio', { name: 'Zones only' }).click();
      await page.getByRole('switch', { name: /^Battery level/ }).click();
      await page.getByRole('switch', { name: /^Battery state/ }).click();
      await page.getByText('Discharging · sent just now').waitFor();
      await capture('sensors-zones-only');

      await page.getByRole('radio', { name: 'Background' }).click();
      await page.getByText('Home · ±12 m').waitFor();
      await capture('sensors-background');

      await page.getByText(/^A change is sent/).scrollIntoViewIfNeeded();
      await capture('sensors-list-end');

      await hub.stop();
      await page.getByText('Your hub is offline').scrollIntoViewIfNeeded();
      await capture('sensors-offline');
    },
  },
  {
    name: 'sensors-denied',
    async run(context) {
      const { page, capture } = context;
      await openSensors(context);
      await page.evaluate(() => window.preview?.platform.permissions.deniesPrompts.set(true));
      await page.getByRole('radio', { name: 'Background' }).click();
      await page.getByText('Permission needed').waitFor();
      await capture('sensors-location-denied');

      await page.getByRole('switch', { name: /^Steps/ }).click();
      await page.getByText(/^A change is sent/).scrollIntoViewIfNeeded();
      await page.getByText(/^To share your steps/).waitFor();
      await capture('sensors-steps-denied');
    },
  },
  {
    name: 'sensors-paused',
    async run(context) {
      const { page, hub, capture } = context;
      await openSensors(context);
      await page.evaluate(() => window.preview?.platform.location.isSwitchedOn.set(false));
      await page.getByRole('radio', { name: 'Zones only' }).click();
      await page.getByText('Location is off on this phone').waitFor();
      await capture('sensors-location-switched-off');

      hub.revokeTokens();
      await page.getByText('Sharing is paused').waitFor();
      await capture('sensors-signed-out');
    },
  },
];
