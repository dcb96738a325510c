import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../../dev/driver/browser';
import { FAKE_EXTERNAL_URL } from '../../dev/preview/preview-handle';
import { listSceneFiles, runScene } from '../../dev/screenshots/run-scene';
import type { Scene } from '../../dev/screenshots/scene';
import { addCleanup } from '../support/cleanup';
import { type Control, listControls } from './list-controls';
import { getPreviewUrl } from './open-app';

const MIN_TARGET_DP = 48;
const NARROWEST_PHONE = { width: 360, height: 915 };
/** A request to any other host is recorded, and then fails without leaving the machine. */
const LOOPBACK_ONLY_ARGUMENT = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';

interface Walk {
  controls: (Control & { screen: string })[];
  contactedHosts: Set<string>;
  /** Each hub's address, and the external URL that the fake phone routes to the first hub. */
  hubHosts: Set<string>;
}

const scenes = listSceneFiles().flatMap((file) => jest.requireActual<{ scenes: Scene[] }>(file).scenes);
let browser: Browser;

/** Resolves with the first list of controls that two consecutive frames agree on. */
async function listSettledControls(page: Page, previousControls?: Control[]): Promise<Control[]> {
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  const controls = await listControls(page);
  const isSettled = controls.length > 0 && JSON.stringify(controls) === JSON.stringify(previousControls);
  return isSettled ? controls : listSettledControls(page, controls);
}

async function walkScene(scene: Scene): Promise<Walk> {
  const walk: Walk = { controls: [], contactedHosts: new Set(), hubHosts: new Set([new URL(FAKE_EXTERNAL_URL).host]) };
  await runScene(scene, {
    browser,
    previewUrl: getPreviewUrl(),
    onHubStart: (hub) => walk.hubHosts.add(new URL(hub.url).host),
    onRequest(url) {
      // data: and blob: URLs have no host.
      const { host } = new URL(url);
      if (host && host !== new URL(getPreviewUrl()).host) walk.contactedHosts.add(host);
    },
    async onCapture(page, screen) {
      const viewport = page.viewportSize();
      if (!scene.isTv) await page.setViewportSize(NARROWEST_PHONE);
      for (const control of await listSettledControls(page)) walk.controls.push({ screen, ...control });
      if (viewport) await page.setViewportSize(viewport);
    },
  });
  return walk;
}

beforeAll(async () => {
  browser = await launchChromium([LOOPBACK_ONLY_ARGUMENT]);
});
afterAll(() => browser.close());

test('the walk detects unlabelled and small controls, and skips hidden ones', async () => {
  const page = await browser.newPage();
  addCleanup(() => page.close());
  await page.setContent(`
    <div role="switch" aria-label="Alerts" style="width: 52px; height: 32px"></div>
    <div tabindex="0" style="width: 48px; height: 48px">\u{F0156}</div>
    <div aria-hidden="true"><button>Behind a sheet</button></div>
    <button hidden>On another tab</button>`);

  expect(await listControls(page)).toEqual([
    { role: 'switch', label: 'Alerts', width: 52, height: 32 },
    { role: 'div', label: '', width: 48, height: 48 },
  ]);
});

describe.each(scenes)('scene $name', (scene) => {
  let walk: Walk;
  beforeAll(async () => {
    walk = await walkScene(scene);
  });

  test('gives every control a label', () => {
    expect(walk.controls.filter(({ label }) => label === '')).toEqual([]);
  });

  test('gives every control a target of at least 48 x 48 dp', () => {
    expect(walk.controls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_DP)).toEqual([]);
  });

  test('contacts no host but its hub', () => {
    expect(walk.contactedHosts.size).toBeGreaterThan(0);
    expect([...walk.contactedHosts].filter((host) => !walk.hubHosts.has(host))).toEqual([]);
  });
});
