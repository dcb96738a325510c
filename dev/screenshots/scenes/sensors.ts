import type { Scene, SceneContext } from '../scene';
import { addSecondServer } from '../steps';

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

      await capture('sensors-list-end', page.getByText(/^A change is sent/));

      await hub.stop();
      await capture('sensors-offline', page.getByText('Your hub is offline'));
    },
  },
  {
    name: 'sensors-denied',
    async run(context) {
      const { page, capture } = context;
      await openSensors(context);
      await page.evaluate(() => window.preview.platform.permissions.deniesPrompts.set(true));
      await page.getByRole('radio', { name: 'Background' }).click();
      await capture('sensors-location-denied', page.getByText('Permission needed'));

      await page.getByRole('switch', { name: /^Steps/ }).click();
      await capture('sensors-steps-denied', page.getByText(/^To share your steps/));
    },
  },
  {
    name: 'sensors-paused',
    async run(context) {
      const { page, hub, capture } = context;
      await openSensors(context);
      await page.evaluate(() => window.preview.platform.location.isSwitchedOn.set(false));
      await page.getByRole('radio', { name: 'Zones only' }).click();
      await capture('sensors-location-switched-off', page.getByText('Location is off on this device'));

      hub.revokeTokens();
      await capture('sensors-signed-out', page.getByText('Sharing is paused'));
    },
  },
  {
    name: 'sensors-servers',
    async run(context) {
      await context.navigate('/servers/add');
      await addSecondServer(context);
      await openSensors(context);
      await context.capture('sensors-several-servers');
    },
  },
];
