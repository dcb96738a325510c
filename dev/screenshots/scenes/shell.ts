import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'shell',
    async run({ page, navigate, capture }) {
      await capture('shell-tabs');
      await navigate('/no-such-screen');
      await page.getByText('Nothing here').waitFor();
      await capture('shell-unknown-link');
    },
  },
];
