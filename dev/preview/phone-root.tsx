import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { AppRoot } from '../../src/app-root';
import { createRuntime } from '../../src/runtime/create-runtime';
import { startFocusSearch } from '../tv-remote/focus-search';
import { createBrowserPlatform } from './browser-platform';
import { keepLayoutOfCoveredScreens } from './covered-screens';
import { FAKE_VIEWS } from './fake-views';
import { createFontScaleSetter } from './font-scale';
import { addServerWithLogin } from './login-flow';
import { HUB_URL_KEY, READY_MESSAGE } from './preview-handle';

/** The counterpart of the production index.ts: the same runtime and UI, on fakes. */
export function createPhoneRoot(): ComponentType {
  const hubUrl = localStorage.getItem(HUB_URL_KEY) ?? process.env.EXPO_PUBLIC_HUB_URL;
  if (!hubUrl) throw new Error(`Neither localStorage["${HUB_URL_KEY}"] nor EXPO_PUBLIC_HUB_URL is set.`);
  const platform = createBrowserPlatform(hubUrl);
  const runtime = createRuntime(platform);
  keepLayoutOfCoveredScreens();
  if (platform.device.info.isTv) startFocusSearch(document);
  // Closing or reloading the page is the preview's way of leaving the app.
  window.addEventListener('pagehide', () => platform.isForeground.set(false));

  window.preview = {
    platform,
    runtime,
    addServer: async (username, password) => void (await addServerWithLogin(runtime, hubUrl, { username, password })),
    navigate: (path) => router.navigate(path),
    setFontScale: createFontScaleSetter(),
  };
  window.parent.postMessage(READY_MESSAGE, window.location.origin);

  const dependencies = { runtime, views: FAKE_VIEWS };
  return function PhoneRoot() {
    return <AppRoot dependencies={dependencies} />;
  };
}
