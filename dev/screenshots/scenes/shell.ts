import type { Scene } from '../scene';
import { revokeSession } from '../steps';

export const scenes: Scene[] = [
  {
    name: 'shell',
    async run({ page, navigate, capture }) {
      await navigate('/no-such-screen');
      await page.getByText('Nothing here').waitFor();
      await capture('shell-unknown-link');
    },
  },
  {
    name: 'shell-signed-out',
    async run(context) {
      const { page, navigate, capture } = context;
      await revokeSession(context);
      const headings = {
        assist: 'Assist',
        inbox: 'Inbox',
        settings: 'Settings',
        devices: 'Devices',
        favourites: 'Favourites',
        dashboards: 'Dashboards',
      };
      for (const [route, heading] of Object.entries(headings)) {
        await navigate(`/${route}`);
        await page.getByRole('heading', { name: heading }).first().waitFor();
        await capture(`shell-signed-out-${route}`);
      }
    },
  },
];
