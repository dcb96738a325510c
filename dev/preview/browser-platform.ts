import type { Transport } from '../../src/platform/core';
import { createFakePlatform, type FakePlatform } from '../fake-platform';
import type { TextStore } from '../fake-platform/storage';
import { adaptWebSocket } from '../fake-platform/web-socket';
import { FAKE_EXTERNAL_URL, IS_TV_KEY } from './preview-handle';

/** Each table that the app opens lists the keys. `localStorage` is slow at that, so they are listed once. */
function createLocalStore(): TextStore {
  const keys = new Set(Object.keys(localStorage));
  return {
    get: (key) => localStorage.getItem(key) ?? undefined,
    set(key, value) {
      localStorage.setItem(key, value);
      keys.add(key);
    },
    delete(key) {
      localStorage.removeItem(key);
      keys.delete(key);
    },
    keys: () => keys,
  };
}

/** A browser cannot set the headers of a WebSocket. */
const BROWSER_TRANSPORT: Transport = {
  fetch: (input, options) => fetch(input, options),
  openSocket: (url, _headers, handlers) => adaptWebSocket(new WebSocket(url), handlers),
};

/** A fake phone that keeps its storage across reloads and discovers the hub at `hubUrl`. */
export function createBrowserPlatform(hubUrl: string): FakePlatform {
  const isTv = localStorage.getItem(IS_TV_KEY) === 'true';
  const platform = createFakePlatform({
    transport: BROWSER_TRANSPORT,
    store: createLocalStore(),
    deviceInfo: { locale: navigator.language, isTv, ...(isTv && { name: 'Living room TV', model: 'TV' }) },
  });
  const { hostname, port } = new URL(hubUrl);
  const txt = { location_name: 'Home', uuid: 'preview', version: '2027.1.0', internal_url: hubUrl };
  platform.discovery.services.push({ name: 'Home', addresses: [hostname], port: Number(port), txt });
  platform.transport.routes.set(FAKE_EXTERNAL_URL, { origin: hubUrl });
  return platform;
}
