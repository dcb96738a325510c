import { registerRootComponent } from 'expo';
import { FONTS } from '../src/ui/tokens';
import { prepareCharts } from './preview/canvas-kit';
import { PHONE_WINDOW_NAME } from './preview/preview-handle';

async function loadFont(family: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url(/${family}.ttf)`).load());
}

/** The top page holds the device panel and a frame. The frame loads this same bundle and runs the app. */
async function startPreview(): Promise<void> {
  const fonts = Promise.all(Object.values(FONTS).map(loadFont));
  if (window.name === PHONE_WINDOW_NAME) {
    const { createPhoneRoot } = await import('./preview/phone-root');
    const PhoneRoot = createPhoneRoot();
    await Promise.all([fonts, prepareCharts(window.preview.runtime)]);
    registerRootComponent(PhoneRoot);
  } else {
    await fonts;
    const { HostPage } = await import('./preview/host-page');
    registerRootComponent(HostPage);
  }
}

void startPreview();
