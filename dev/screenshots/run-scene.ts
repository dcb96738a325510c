import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Locator, Page } from 'playwright-core';
import { navigate, openPhonePage, signIn } from '../driver/phone-page';
import { FakeHub } from '../fake-hub';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const PHONE_SCREEN = { viewport: { width: 412, height: 915 }, deviceScaleFactor: 1.5 };
const TV_SCREEN = { viewport: { width: 960, height: 540 }, deviceScaleFactor: 2 };

export function listSceneFiles(): string[] {
  return readdirSync(SCENE_DIRECTORY).map((fileName) => path.join(SCENE_DIRECTORY, fileName));
}

export interface SceneOptions {
  browser: Browser;
  previewUrl: string;
  onCapture(page: Page, name: string, subject?: Locator): Promise<void>;
  /** Receives the URL of each request and socket, of the page and of the app's transport. It can repeat. */
  onRequest?(url: string): void;
  onHubStart?(hub: FakeHub): void;
}

async function runInPage(scene: Scene, startHub: () => Promise<FakeHub>, options: SceneOptions): Promise<void> {
  const { browser, previewUrl, onCapture, onRequest } = options;
  const { user = 'admin', isTv } = scene;
  const hub = await startHub();
  const page = await openPhonePage(browser, {
    ...(isTv ? TV_SCREEN : PHONE_SCREEN),
    previewUrl,
    hubUrl: hub.url,
    isTv,
    reducedMotion: 'reduce',
    onRequest,
  });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  // The transport also records requests that never reach the browser, such as those made without a network.
  async function reportTransportRecords(): Promise<void> {
    const urls = await page.evaluate(() => window.preview.platform.transport.records.map(({ url }) => url));
    for (const url of urls) onRequest?.(url);
  }

  async function capture(name: string, subject?: Locator): Promise<void> {
    await subject?.waitFor();
    await onCapture(page, name, subject);
    await reportTransportRecords();
  }

  try {
    if (user !== 'nobody') await signIn(page, { username: user, password: user });
    await scene.run({ page, hub, startHub, capture, navigate: (target) => navigate(page, target) });
    await reportTransportRecords();
  } catch (error) {
    throw pageErrors[0] ?? error;
  } finally {
    await page.context().close();
  }
  if (pageErrors[0]) throw pageErrors[0];
}

/** Runs `scene` on its own fake hubs and fake phone. Rejects when the page throws an uncaught error. */
export async function runScene(scene: Scene, options: SceneOptions): Promise<void> {
  const hubs: FakeHub[] = [];
  async function startHub(): Promise<FakeHub> {
    const hub = await FakeHub.start();
    hubs.push(hub);
    options.onHubStart?.(hub);
    return hub;
  }
  try {
    await runInPage(scene, startHub, options);
  } finally {
    await Promise.all(hubs.map((hub) => hub.stop()));
  }
}
