import type { Locator, Page } from 'playwright-core';
import { signIn } from '../../dev/driver/phone-page';
import { waitUntil } from '../support/wait-until';
import { openApp } from './open-app';

async function openTablet(): Promise<Page> {
  const { page } = await openApp({ viewport: { width: 1280, height: 800 } });
  await signIn(page, { username: 'admin', password: 'admin' });
  return page;
}

async function getBounds(locator: Locator) {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} is not visible.`);
  return bounds;
}

test('the tabs form a rail along the left edge', async () => {
  const page = await openTablet();

  expect(await getBounds(page.getByRole('tablist'))).toEqual({ x: 0, y: 0, width: 96, height: 800 });
});

test('the four cards of a short row start on the edges of the six columns', async () => {
  const page = await openTablet();
  const getLeftEdge = async (name: RegExp) => (await getBounds(page.getByRole('button', { name }).first())).x;

  await waitUntil(async () => {
    const edges = await Promise.all(
      [/^Living room Ceiling,/, /^Living room Floor lamp,/, /^Living room Thermostat,/, /^Living room Blinds,/].map(
        getLeftEdge,
      ),
    );
    // Six columns of 185.33 dp with gaps of 8 dp, after the rail and the margin.
    expect(edges.map(Math.round)).toEqual([112, 499, 885, 1079]);
  });
});

test("a card's details open to the right of the dashboard", async () => {
  const page = await openTablet();
  const card = page.getByRole('button', { name: /^Living room Thermostat,/ });

  await card.click();

  const detailBounds = await getBounds(page.getByRole('button', { name: 'Back', exact: true }));
  await waitUntil(async () => {
    const cardBounds = await getBounds(card);
    expect(cardBounds.x + cardBounds.width).toBeLessThan(detailBounds.x);
  });
});
