import type { Page } from 'playwright-core';
import type { SceneContext } from './scene';

/** Presses the last match, because screens further down the stack stay in the page. A string matches a whole label. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function submitLogin(page: Page): Promise<void> {
  await page.getByLabel('Username').fill('admin');
  await page.getByLabel('Password').fill('admin');
  await pressButton(page, 'Log in');
}

export async function waitForSkeleton(page: Page): Promise<void> {
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
}

/** Revokes the app's tokens on the hub, and waits until the app has noticed. */
export async function revokeSession({ page, hub }: SceneContext): Promise<void> {
  hub.revokeTokens();
  await page.waitForFunction(() => window.preview.runtime.serverRecords.get()[0]?.authState === 'authFailed');
}

/** Adds a second hub through the onboarding screens, starting on the Add server screen. */
export async function addSecondServer({ page, startHub }: SceneContext): Promise<SceneContext['hub']> {
  const hub = await startHub();
  hub.core.home.name = "Grandmother's cottage by the lake in Windermere";
  await page.getByLabel('Hub address').fill(hub.url);
  await pressButton(page, 'Connect');
  await submitLogin(page);
  for (const name of ['Register', 'Continue', 'Not now']) await pressButton(page, name);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  return hub;
}
