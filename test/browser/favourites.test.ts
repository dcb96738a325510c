import { navigate, signIn } from '../../dev/driver/phone-page';
import { waitUntil } from '../support/wait-until';
import { openApp } from './open-app';

test("a mouse drag reorders favourites without opening the handle's menu", async () => {
  const { page } = await openApp();
  await signIn(page, { username: 'admin', password: 'admin' });
  await page.evaluate(
    (entityIds) => {
      const { connections, favourites } = window.preview.runtime;
      for (const { serverId } of connections.all.get()) for (const id of entityIds) favourites.add(serverId, id);
    },
    ['switch.coffee_maker', 'lock.front_door'],
  );
  await navigate(page, '/favourites');

  await page
    .getByRole('button', { name: 'Move Coffee maker' })
    .dragTo(page.getByRole('button', { name: 'Move Front door' }), { steps: 10 });

  await waitUntil(async () => {
    const labels = await page.evaluate(() => window.preview.runtime.favourites.list.get().map(({ label }) => label));
    expect(labels).toEqual(['Front door', 'Coffee maker']);
  });
  expect(await page.getByText('Move to top').count()).toBe(0);
});
