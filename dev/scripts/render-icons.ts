/** Draws the launcher, splash and notification icons and the TV banner into assets/. Run with `npx tsx dev/scripts/render-icons.ts`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

// Coordinates are in the 108 dp canvas of an adaptive icon. A launcher shows at least the central 66 dp circle.
const ADAPTIVE_VIEW_BOX = '0 0 108 108';
const HOUSE_PATH =
  'M50.1 29.6a6 6 0 0 1 7.8 0l17.3 14.8a8 8 0 0 1 2.8 6.1V68a8 8 0 0 1-8 8H38a8 8 0 0 1-8-8V50.5a8 8 0 0 1 2.8-6.1z';
const SWITCH_TRACK_PATH = 'M47 49.5h14a9 9 0 0 1 0 18H47a9 9 0 0 1 0-18z';

/** A house with a switch that is on. The track is transparent, so that one colour suffices. */
function drawMark(houseColor: string, thumbColor: string): string {
  return `<path d="${HOUSE_PATH} ${SWITCH_TRACK_PATH}" fill="${houseColor}" fill-rule="evenodd"/>
    <circle cx="61" cy="58.5" r="6.2" fill="${thumbColor}"/>`;
}

const BACKGROUND = `<linearGradient id="background" x1="0.2" y1="0.1" x2="0.8" y2="0.9">
    <stop stop-color="#0A7CAB"/><stop offset="1" stop-color="#00344C"/>
  </linearGradient>
  <rect width="108" height="108" fill="url(#background)"/>`;
const FOREGROUND = drawMark('#FFFFFF', '#FFCB3D');
const MONOCHROME = drawMark('#FFFFFF', '#FFFFFF');

const BANNER_FONT = readFileSync(require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'), 'base64');
/** A TV launcher shows no label, so the banner includes the app's name. */
const BANNER = `<style>@font-face { font-family: Figtree; src: url(data:font/ttf;base64,${BANNER_FONT}) }</style>
  <g transform="scale(1.78 1)">${BACKGROUND}</g>
  <g transform="translate(-12 1)">${FOREGROUND}</g>
  <g font-family="Figtree" font-size="19" fill="#FFFFFF">
    <text x="76" y="51">Home</text><text x="76" y="71">Companion</text>
  </g>`;

const ICONS = [
  { name: 'icon', sizePx: 1024, viewBox: '18 18 72 72', content: BACKGROUND + FOREGROUND },
  { name: 'icon-background', sizePx: 432, viewBox: ADAPTIVE_VIEW_BOX, content: BACKGROUND },
  { name: 'icon-foreground', sizePx: 432, viewBox: ADAPTIVE_VIEW_BOX, content: FOREGROUND },
  { name: 'icon-monochrome', sizePx: 432, viewBox: ADAPTIVE_VIEW_BOX, content: MONOCHROME },
  { name: 'splash-light', sizePx: 800, viewBox: '9 9 90 90', content: drawMark('#00658F', '#E8A400') },
  { name: 'splash-dark', sizePx: 800, viewBox: '9 9 90 90', content: drawMark('#8CCDFF', '#FFE083') },
  { name: 'notification-icon', sizePx: 96, viewBox: '27 25 54 54', content: MONOCHROME },
  { name: 'tv-banner', sizePx: 640, heightPx: 360, viewBox: '0 0 192 108', content: BANNER },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' });
  try {
    const page = await browser.newPage();
    for (const { name, sizePx, heightPx = sizePx, viewBox, content } of ICONS) {
      await page.setViewportSize({ width: sizePx, height: heightPx });
      await page.setContent(`<body style="margin:0"><svg display="block" viewBox="${viewBox}">${content}</svg>`);
      await page.evaluate('document.fonts.ready');
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
