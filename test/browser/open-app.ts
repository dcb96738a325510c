import type { Page } from 'playwright-core';
import { launchChromium } from '../../dev/driver/browser';
import { openPhonePage, type PhonePageOptions } from '../../dev/driver/phone-page';
import { FakeHub } from '../../dev/fake-hub';
import { addCleanup } from '../support/cleanup';

export interface BrowserApp {
  page: Page;
  hub: FakeHub;
  /** The uncaught errors of the page. */
  pageErrors: Error[];
}

export function getPreviewUrl(): string {
  const previewUrl = process.env.PREVIEW_URL;
  if (!previewUrl) throw new Error('PREVIEW_URL is not set. Run this test with `npm run test:browser`.');
  return previewUrl;
}

/** Opens a freshly installed app in Chromium, beside a fake hub that it can discover. Both stop after the test. */
export async function openApp(options: Partial<PhonePageOptions> = {}): Promise<BrowserApp> {
  const hub = await FakeHub.start();
  addCleanup(() => hub.stop());
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  const page = await openPhonePage(browser, { previewUrl: getPreviewUrl(), hubUrl: hub.url, ...options });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  return { page, hub, pageErrors };
}
