import { SAMPLE_ALERTS } from '../../panel/sample-alerts';
import type { Scene, SceneContext } from '../scene';
import { pressButton, submitLogin } from '../steps';

async function openInboxWithAlertsOn({ page, navigate }: SceneContext): Promise<void> {
  await navigate('/alerts');
  await page.getByRole('switch', { name: /^Alerts/ }).click();
  await page.getByText('Listening for alerts').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Inbox' }).click();
}

export const scenes: Scene[] = [
  {
    name: 'notifications-inbox',
    async run(context) {
      const { page, hub, capture } = context;
      await page.getByRole('tab', { name: 'Inbox' }).click();
      await page.getByText('No notifications').waitFor();
      await capture('notifications-inbox-empty');

      await openInboxWithAlertsOn(context);
      for (const name of ['Doorbell', 'Laundry', 'Garage', 'Leak'] as const)
        await hub.sendNotification(SAMPLE_ALERTS[name]);
      await page.getByText('Leak detected').waitFor();
      await capture('notifications-inbox');

      await page.getByRole('button', { name: 'Snooze' }).click();
      await page.getByText('“Snooze” sent').waitFor();
      await page.getByRole('button', { name: 'Delete Leak detected' }).click();
      await page.getByText('Notification deleted').waitFor();
      await capture('notifications-inbox-deleted');

      await hub.stop();
      await page.getByRole('button', { name: 'Retry' }).last().waitFor();
      await page.getByRole('button', { name: 'Close garage' }).click();
      await page.getByText(/is waiting for your hub/).waitFor();
      await capture('notifications-inbox-offline');

      await page.evaluate(() => window.preview.platform.scheduler.advance(40 * 60_000));
      await page.getByText("“Close garage” wasn't sent").waitFor();
      await hub.restart();
      await page.getByText('You may have missed alerts').waitFor({ timeout: 70_000 });
      await capture('notifications-inbox-outage');
    },
  },
  {
    name: 'notifications-long-content',
    async run(context) {
      const { page, hub, capture } = context;
      await openInboxWithAlertsOn(context);
      await hub.sendNotification(SAMPLE_ALERTS['Unsupported command']);
      await hub.sendNotification({
        title: 'The dehumidifier in the basement utility room has a full water tank',
        message: 'It stopped at 68% humidity. Empty the tank so that it can carry on with the laundry programme.',
        data: {
          image: 'https://pictures.example.com/tank.jpg',
          actions: [{ action: 'LATER', title: 'Remind me again when somebody comes home this evening' }],
        },
      });
      await page.evaluate(() =>
        window.preview.runtime.connections.selected.get()?.sendCommand({
          type: 'call_service',
          domain: 'persistent_notification',
          service: 'create',
          service_data: { title: 'New devices found', message: 'See [what was discovered](/config/integrations).' },
        }),
      );
      await page.getByText('New devices found').waitFor();
      await capture('notifications-inbox-long-content');
    },
  },
  {
    name: 'notifications-step',
    user: 'nobody',
    async run({ page, capture }) {
      await pressButton(page, 'Add server');
      await pressButton(page, /^Home, http/);
      await submitLogin(page);
      for (const name of ['Register', 'Continue']) await pressButton(page, name);
      await page.getByRole('radio', { name: /^Yes/ }).waitFor();
      await capture('notifications-step');

      await page.evaluate(() => window.preview.platform.permissions.deniesPrompts.set(true));
      await page.getByRole('radio', { name: /^Yes/ }).click();
      await pressButton(page, 'Turn on alerts');
      await capture('notifications-step-denied', page.getByText("Notifications aren't allowed"));
    },
  },
  {
    name: 'notifications-settings',
    async run(context) {
      const { page, hub, navigate, capture } = context;
      await page.evaluate(() => window.preview.platform.permissions.deniesPrompts.set(true));
      await navigate('/alerts');
      await page.getByRole('switch', { name: /^Alerts/ }).click();
      await page.getByText("Notifications aren't allowed").waitFor();
      await capture('notifications-settings-denied');

      await page.evaluate(() => window.preview.platform.permissions.setGranted('notifications', true));
      await page.getByRole('switch', { name: /^Alerts/ }).click();
      await page.getByText('Listening for alerts').waitFor();
      await capture('notifications-settings-battery', page.getByText('Battery use'));

      await page.evaluate(() => window.preview.platform.permissions.deniesPrompts.set(false));
      await page.getByRole('button', { name: 'Allow' }).click();
      await page.getByRole('switch', { name: /^Keep alerts/ }).click();
      await page.getByText('Keep alerts while this device is offline?').waitFor();
      await capture('notifications-settings-question');

      await page.getByRole('button', { name: 'Keep alerts' }).click();
      await page.getByText('Remove the automation').waitFor();
      await page.getByRole('button', { name: 'Send a test alert' }).click();
      await page.getByText('The test alert arrived').waitFor();
      await capture('notifications-settings-healthy');

      hub.setState('automation.home_companion_alert_queue', 'off');
      await capture('notifications-settings-automation-off', page.getByText('The automation is turned off'));

      hub.revokeTokens();
      await capture('notifications-settings-signed-out', page.getByText('Your session has ended').last());
    },
  },
];
