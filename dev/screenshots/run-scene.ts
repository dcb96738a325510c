import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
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
  onCapture(page: Page, name: string): Promise<void>;
}

async function runOnHub(scene: Scene, hub: FakeHub, { browser, previewUrl, onCapture }: SceneOptions): Promise<void> {
  const { user = 'admin', isTv } = scene;
  const screen = isTv ? TV_SCREEN : PHONE_SCREEN;
  const page = await openPhonePage(browser, { ...screen, previewUrl, hubUrl: hub.url, isTv, reducedMotion: 'reduce' });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  try {
    if (user !== 'nobody') await signIn(page, { username: user, password: user });
    await scene.run({
      page,
      hub,
      navigate: (target) => navigate(page, target),
      capture: (name) => onCapture(page, name),
    });
  } catch (error) {
    throw pageErrors[0] ?? error;
  } finally {
    await page.context().close();
  }
  if (pageErrors[0]) throw pageErrors[0];
}

/** Runs `scene` on its own fake hub and fake phone. Rejects when the page throws an uncaught error. */
export async function runScene(scene: Scene, options: SceneOptions): Promise<void> {
  const hub = await FakeHub.start();
  try {
    await runOnHub(scene, hub, options);
  } finally {
    await hub.stop();
  }
}
