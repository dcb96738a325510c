import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'automations',
    async run({ page, hub, navigate, capture }) {
      const friendly_name = 'Turn the heating down when everyone has left and a window has been open for ten minutes';
      hub.setState('automation.heating', 'on', { id: 'heating', friendly_name });
      await navigate('/automations');
      await page.getByText('Lock up at night').waitFor();
      await capture('automations-list');
      await page.getByRole('radio', { name: 'Scenes' }).click();
      await capture('automations-scenes');
      await page.getByLabel('Search by name').fill('sauna');
      await capture('automations-no-results');
      await page.getByRole('button', { name: 'Show all' }).click();

      for (const { entityId } of hub.core.states.getAll('script')) hub.removeEntity(entityId);
      await page.getByRole('radio', { name: 'Scripts' }).click();
      await page.getByText('No scripts').waitFor();
      await capture('automations-empty');

      await page.getByRole('radio', { name: 'Automations' }).click();
      await hub.stop();
      await page
        .getByText(/^Offline/)
        .last()
        .waitFor();
      await capture('automations-offline');
    },
  },
  {
    name: 'automations-member',
    user: 'member',
    async run({ page, hub, navigate, capture }) {
      await navigate('/automations');
      await page.getByText('Lock up at night').waitFor();
      await capture('automations-member');
      hub.revokeTokens();
      await page.getByText('Your session has ended').last().waitFor();
      await capture('automations-signed-out');
    },
  },
];
