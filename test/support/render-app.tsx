import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { FAKE_VIEWS } from '../../dev/preview/fake-views';
import { AppContext } from '../../src/runtime/context';
import { addCleanup } from './cleanup';
import type { TestPhone } from './test-phone';

configure({ asyncUtilTimeout: 15_000 });

// Routes load at import time, so that cold transforms do not count against a test's timeout.
const routeContext = getMockContext('src/app');
routeContext.keys().forEach((key) => routeContext(key));

/** The same routes without the allow-list for links, so that a test can start on any screen. */
const unfilteredContext = Object.assign((key: string) => routeContext(key), routeContext, {
  keys: () => routeContext.keys().filter((key) => !key.includes('+native-intent')),
});

/** Mounts the app's real routes on `phone` at a route or a `hearth://` link, with real timers. Query it with `screen`. */
export async function renderApp(phone: TestPhone, path = '/') {
  const result = await render(
    <AppContext value={{ runtime: phone.runtime, views: FAKE_VIEWS }}>
      <ExpoRoot context={path.startsWith('/') ? unfilteredContext : routeContext} location={path} />
    </AppContext>,
  );
  // Updates come from a real socket at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  addCleanup(() => result.unmount());
  return result;
}
