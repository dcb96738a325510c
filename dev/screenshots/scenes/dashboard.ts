import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'dashboard-main',
    async run({ page, capture }) {
      await page.getByRole('heading', { name: 'Living room' }).waitFor();
      await capture('dashboard');
    },
  },
];
