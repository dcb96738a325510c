import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { HUB_URL_KEY, IS_TV_KEY, PHONE_WINDOW_NAME } from '../preview/preview-handle';

/** A development server bundles the app at the first request. */
const LOAD_TIMEOUT_MS = 120_000;

export interface PhonePageOptions extends BrowserContextOptions {
  previewUrl: string;
  hubUrl: string;
  isTv?: boolean;
  /** Receives the URL of each request and socket of the page, from its first load on. */
  onRequest?(url: string): void;
}

/** Opens the app alone, freshly installed, in a browser context of its own. */
export async function openPhonePage(
  browser: Browser,
  { previewUrl, hubUrl, isTv = false, onRequest, ...contextOptions }: PhonePageOptions,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 412, height: 915 },
    locale: 'en-GB',
    ...contextOptions,
  });
  const storage = { [HUB_URL_KEY]: hubUrl, [IS_TV_KEY]: String(isTv) };
  await context.addInitScript(
    `window.name = '${PHONE_WINDOW_NAME}'; Object.assign(localStorage, ${JSON.stringify(storage)});`,
  );
  const page = await context.newPage();
  page.on('request', (request) => onRequest?.(request.url()));
  page.on('websocket', (socket) => onRequest?.(socket.url()));
  const pageError = new Promise<Error>((resolve) => page.once('pageerror', resolve));
  await page.goto(previewUrl, { timeout: LOAD_TIMEOUT_MS });
  const error = await Promise.race([
    pageError,
    page.getByRole('heading').first().waitFor({ timeout: LOAD_TIMEOUT_MS }),
  ]);
  if (error) throw error;
  return page;
}

/** Signs in without the onboarding screens, and waits until the hub's states and registries have arrived. */
export async function signIn(
  page: Page,
  { username, password }: { username: string; password: string },
): Promise<void> {
  await page.evaluate((login) => window.preview.addServer(login.username, login.password), { username, password });
  await page.waitForFunction(
    () => window.preview.runtime.connections.selected.get()?.session.get()?.progress.get().hasLiveRegistry,
  );
  await navigate(page, '/');
}

export async function navigate(page: Page, path: string): Promise<void> {
  await page.evaluate((target) => window.preview.navigate(target), path);
}
