import { runInNewContext } from 'node:vm';

import type { SignInViewProps } from '../../src/platform/views';
import { addCleanup } from '../support/cleanup';
import { startAndroidProcess } from './android-process';
import { dateTimePicker, videoPlayer } from './mocks/native-views';

const AUTHORIZE_URL = 'https://hub.example/auth/authorize?state=s';
const REDIRECT_URL = 'https://hub.example/callback?code=c&state=s';
const HEADERS = { 'X-Access-Key': 'secret' };

let library: typeof import('@testing-library/react-native/pure');
let views: typeof import('../../src/android/views').ANDROID_VIEWS;

beforeEach(() => {
  startAndroidProcess();
  library = require('@testing-library/react-native/pure');
  views = require('../../src/android/views').ANDROID_VIEWS;
  addCleanup(library.cleanup);
});

const getProps = (testId: string) => library.screen.getByTestId(testId).props;

describe('SignInView', () => {
  async function renderSignInView(overrides: Partial<SignInViewProps> = {}) {
    const handlers = { onRedirect: jest.fn(), onError: jest.fn() };
    const props = { authorizeUrl: AUTHORIZE_URL, redirectUri: 'https://hub.example/callback', headers: HEADERS };
    await library.render(<views.SignInView {...props} {...handlers} {...overrides} />);
    return handlers;
  }

  /** Returns whether the WebView may continue the navigation. */
  function navigateTo(url: string): Promise<boolean> {
    return library.act(async () => getProps('WebView').onShouldStartLoadWithRequest({ url }));
  }

  /** Runs the injected script in a page of `pageOrigin`, and returns the header that its `fetch(url)` sends. */
  function getFetchHeader(pageOrigin: string, url: string): string | null {
    class PageRequest {
      readonly headers = new Map<string, string>();
      constructor(readonly url: string) {}
    }
    const window = { fetch: (input: string | PageRequest) => input };
    const script = getProps('WebView').injectedJavaScriptBeforeContentLoaded;
    runInNewContext(script, { window, location: { origin: pageOrigin }, URL, Request: PageRequest });
    const request = window.fetch(url);
    return request instanceof PageRequest ? (request.headers.get('X-Access-Key') ?? null) : null;
  }

  test('loads the authorization page incognito with the custom headers', async () => {
    await renderSignInView();

    expect(getProps('WebView')).toMatchObject({ incognito: true, source: { uri: AUTHORIZE_URL, headers: HEADERS } });
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with isTV=%s, a loaded page requests the focus %i times', async (isTv, expectedCount) => {
    jest.spyOn(require('react-native').Platform, 'isTV', 'get').mockReturnValue(isTv);
    await renderSignInView();
    const requestFocus = jest.fn();
    getProps('WebView').ref.current = { requestFocus };

    getProps('WebView').onLoad();

    expect(requestFocus).toHaveBeenCalledTimes(expectedCount);
  });

  test('cancels and reports the redirect', async () => {
    const { onRedirect } = await renderSignInView();

    expect(await navigateTo(REDIRECT_URL)).toBe(false);
    expect(onRedirect.mock.calls).toEqual([[REDIRECT_URL]]);
  });

  test('reports a redirect that Android did not cancel once, and not as an error', async () => {
    const { onRedirect, onError } = await renderSignInView();

    getProps('WebView').onLoadStart({ nativeEvent: { url: REDIRECT_URL } });
    getProps('WebView').onHttpError({ nativeEvent: { url: REDIRECT_URL, statusCode: 404 } });

    expect(onRedirect.mock.calls).toEqual([[REDIRECT_URL]]);
    expect(onError).not.toHaveBeenCalled();
  });

  test.each(['https://hub.example/callback2?code=c', 'https://hub.example.net/callback?code=c'])(
    'does not report %s as the redirect',
    async (url) => {
      const { onRedirect } = await renderSignInView();

      await navigateTo(url);

      expect(onRedirect).not.toHaveBeenCalled();
    },
  );

  test('loads another origin without the custom headers', async () => {
    await renderSignInView();

    expect(await navigateTo('https://login.example/')).toBe(false);
    expect(getProps('WebView').source).toEqual({ uri: 'https://login.example/', headers: {} });
  });

  test('allows another origin when there are no custom headers', async () => {
    await renderSignInView({ headers: {} });

    expect(await navigateTo('https://login.example/')).toBe(true);
  });

  test('refuses a scheme other than http and https', async () => {
    await renderSignInView();

    expect(await navigateTo('intent://scan')).toBe(false);
  });

  test.each([
    ['https://hub.example', 'https://hub.example/auth/providers', 'secret'],
    ['https://hub.example', 'https://login.example/', null],
    ['https://login.example', 'https://login.example/', null],
  ])('a fetch from %s to %s has the header value %s', async (pageOrigin, url, expectedValue) => {
    await renderSignInView();

    expect(getFetchHeader(pageOrigin, url)).toBe(expectedValue);
  });

  test('reports a load error', async () => {
    const { onError } = await renderSignInView();

    getProps('WebView').onError({ nativeEvent: { url: AUTHORIZE_URL, description: 'net::ERR_TIMED_OUT' } });

    expect(onError.mock.calls).toEqual([['net::ERR_TIMED_OUT']]);
  });

  test('reports HTTP 502 but not the HTTP 401 of an access proxy', async () => {
    const { onError } = await renderSignInView();

    for (const statusCode of [401, 502]) {
      getProps('WebView').onHttpError({ nativeEvent: { url: AUTHORIZE_URL, statusCode } });
    }

    expect(onError.mock.calls).toEqual([['HTTP 502']]);
  });
});

test('ImageView caches in memory only', async () => {
  const source = { uri: 'https://hub.example/image?token=t', headers: HEADERS };

  await library.render(<views.ImageView {...source} contentFit="cover" accessibilityLabel="Porch" style={{}} />);

  expect(getProps('ExpoImage')).toMatchObject({ source, cachePolicy: 'memory', accessibilityLabel: 'Porch' });
});

describe('VideoView', () => {
  const uri = 'https://hub.example/playlist';

  test('plays the HLS stream muted', async () => {
    await library.render(<views.VideoView uri={uri} headers={HEADERS} style={{}} onError={jest.fn()} />);

    expect(videoPlayer).toMatchObject({ source: { uri, headers: HEADERS, contentType: 'hls' }, muted: true });
    expect(videoPlayer.play).toHaveBeenCalledTimes(1);
  });

  test('reports only the error status', async () => {
    const onError = jest.fn();
    await library.render(<views.VideoView uri={uri} style={{}} onError={onError} />);

    for (const status of ['loading', 'error']) videoPlayer.emit('statusChange', { status });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('DateTimeDialog', () => {
  const value = new Date('2027-01-10T08:00:00Z');

  function createDialog(onSelect = jest.fn()) {
    return <views.DateTimeDialog mode="time" value={new Date(value)} onSelect={onSelect} onDismiss={jest.fn()} />;
  }

  test('opens once across renders', async () => {
    await library.render(createDialog());

    await library.screen.rerender(createDialog());

    expect(dateTimePicker.open.mock.calls).toEqual([[expect.objectContaining({ mode: 'time', value })]]);
  });

  test('passes the selection to the latest callback', async () => {
    const onSelect = jest.fn();
    await library.render(createDialog());
    await library.screen.rerender(createDialog(onSelect));

    dateTimePicker.open.mock.calls[0][0].onValueChange({}, value);

    expect(onSelect.mock.calls).toEqual([[value]]);
  });

  test('closes on unmount', async () => {
    await library.render(createDialog());

    await library.screen.unmount();

    expect(dateTimePicker.dismiss.mock.calls).toEqual([['time']]);
  });
});
