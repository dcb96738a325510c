import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import type { Locator, Page } from 'playwright-core';
import type { ThemePreference } from '../../src/storage/preferences';
import { launchChromium } from '../driver/browser';
import { servePreview } from '../driver/static-server';
import { listSceneFiles, runScene } from './run-scene';
import type { Scene } from './scene';

const USAGE =
  'npm run screenshots -- <outputDirectory> [--only <scene name prefixes>] [--themes light,dark] [--sizes 412,large-font] [--url <running preview>]';
const THEMES: ThemePreference[] = ['light', 'dark', 'highContrast'];
const SIZES = [
  { name: '360', width: 360, height: 740, fontScale: 1 },
  { name: '412', width: 412, height: 915, fontScale: 1 },
  { name: 'tablet', width: 1280, height: 800, fontScale: 1 },
  { name: 'large-font', width: 360, height: 740, fontScale: 2 },
];
const TV_SIZE = { name: 'tv', width: 960, height: 540, fontScale: 1 };
/** Lets lists measure themselves and canvases draw after a change of size or theme. */
const SETTLE_DELAY_MS = 350;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    themes: { type: 'string', default: THEMES.join() },
    sizes: { type: 'string', default: SIZES.map(({ name }) => name).join() },
    url: { type: 'string' },
  },
});

async function saveVariants(page: Page, scene: Scene, filePrefix: string, subject?: Locator): Promise<void> {
  const originalViewport = page.viewportSize();
  const sizes = scene.isTv ? [TV_SIZE] : SIZES.filter(({ name }) => options.sizes.split(',').includes(name));
  for (const { name, width, height, fontScale } of sizes) {
    await page.setViewportSize({ width, height });
    await page.evaluate((value) => window.preview.setFontScale(value), fontScale);
    for (const theme of THEMES.filter((candidate) => options.themes.split(',').includes(candidate))) {
      await page.evaluate((value) => window.preview.runtime.preferences.update({ theme: value }), theme);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await page.screenshot({ path: `${filePrefix}.${theme}.${name}.png` });
    }
  }
  await page.evaluate(() => window.preview.setFontScale(1));
  if (originalViewport) await page.setViewportSize(originalViewport);
}

async function loadScenes(): Promise<Scene[]> {
  const modules: { scenes: Scene[] }[] = await Promise.all(
    listSceneFiles().map((file) => import(pathToFileURL(file).href)),
  );
  const prefixes = options.only.split(',');
  return modules
    .flatMap(({ scenes }) => scenes)
    .filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)));
}

async function captureScreenshots(outputDirectory: string): Promise<void> {
  const scenes = await loadScenes();
  const server = options.url ? { url: options.url, close: () => undefined } : await servePreview();
  const browser = await launchChromium();
  for (const scene of scenes) {
    const onCapture = (page: Page, name: string, subject?: Locator): Promise<void> =>
      saveVariants(page, scene, path.join(outputDirectory, name), subject);
    try {
      await runScene(scene, { browser, previewUrl: server.url, onCapture });
      console.log(`Captured scene ${scene.name}`);
    } catch (error) {
      console.error(`Scene ${scene.name} failed:`, error);
      process.exitCode = 1;
    }
  }
  await browser.close();
  server.close();
}

if (positionals[0]) {
  void captureScreenshots(positionals[0]);
} else {
  console.error(`Usage: ${USAGE}`);
  process.exitCode = 2;
}
