import type { Runtime } from '../../src/runtime/create-runtime';
import type { FakePlatform } from '../fake-platform';

/** A window with this name runs the app alone. */
export const PHONE_WINDOW_NAME = 'phone';
export const READY_MESSAGE = 'previewReady';

/** `localStorage` keys that configure the fake phone. */
export const HUB_URL_KEY = 'preview:hubUrl';
export const IS_TV_KEY = 'preview:isTv';

/** The fake phone routes this URL to the hub, so that it can serve as an external URL. */
export const FAKE_EXTERNAL_URL = 'https://home.example.com';

/** What the app's window offers to the device panel and to browser tests. */
export interface PreviewHandle {
  platform: FakePlatform;
  runtime: Runtime;
  /** Signs in and registers without the onboarding screens. */
  addServer(username: string, password: string): Promise<void>;
  navigate(path: string): void;
  /** Imitates Android's font size setting: 2 is 200 %. */
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
