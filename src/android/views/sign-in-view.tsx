import { useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { SignInViewProps } from '../../platform/views';
import { createHeaderScript } from './header-script';

/** The library opens a URL outside this list in another app. `shouldStartLoad` decides instead. */
const ALL_ORIGINS = ['*'];

/** Returns undefined for a malformed URL and for any scheme but http and https. */
function parseHttpUrl(url: string): URL | undefined {
  try {
    return /^https?:/i.test(url) ? new URL(url) : undefined;
  } catch {
    return undefined;
  }
}

function isSameDocument(first: URL | undefined, second: URL): boolean {
  return first?.origin === second.origin && first.pathname === second.pathname;
}

export function SignInView({ authorizeUrl, redirectUri, headers, onRedirect, onError }: SignInViewProps): ReactElement {
  const [navigation, setNavigation] = useState({ authorizeUrl, url: authorizeUrl });
  const webViewRef = useRef<WebView<object>>(null);
  const reportedUrl = useRef<string>(undefined);

  const sourceUrl = navigation.authorizeUrl === authorizeUrl ? navigation.url : authorizeUrl;
  const sourceOrigin = new URL(sourceUrl).origin;
  const hubOrigin = new URL(authorizeUrl).origin;
  const hasHeaders = Object.keys(headers).length > 0;

  /** Returns whether `url` is the redirect. Several WebView events can carry it, and it is reported once. */
  function interceptRedirect(url: string): boolean {
    if (!isSameDocument(parseHttpUrl(url), new URL(redirectUri))) return false;
    if (reportedUrl.current !== url) {
      reportedUrl.current = url;
      onRedirect(url);
    }
    return true;
  }

  function shouldStartLoad({ url }: { url: string }): boolean {
    const origin = parseHttpUrl(url)?.origin;
    if (origin === undefined || interceptRedirect(url)) return false;
    if (!hasHeaders || origin === sourceOrigin) return true;
    // A WebView can repeat the headers of its source on a redirect, so another origin is loaded as a new source.
    setNavigation({ authorizeUrl, url });
    return false;
  }

  function reportError(url: string, description: string): void {
    if (!interceptRedirect(url)) onError(description);
  }

  return (
    <WebView
      ref={webViewRef}
      incognito
      source={{ uri: sourceUrl, headers: sourceOrigin === hubOrigin ? headers : {} }}
      injectedJavaScriptBeforeContentLoaded={hasHeaders ? createHeaderScript(hubOrigin, headers) : undefined}
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // Android continues a navigation when shouldStartLoad has not answered within 250 ms.
      onLoadStart={({ nativeEvent }) => interceptRedirect(nativeEvent.url)}
      // Without a touchscreen, a focused WebView moves between the page's fields with the D-pad.
      onLoad={() => Platform.isTV && webViewRef.current?.requestFocus()}
      onError={({ nativeEvent }) => reportError(nativeEvent.url, nativeEvent.description)}
      onHttpError={({ nativeEvent: { url, statusCode } }) => {
        // An access proxy can serve its own sign-in form with status 401 or 403.
        if (statusCode !== 401 && statusCode !== 403) reportError(url, `HTTP ${statusCode}`);
      }}
      onRenderProcessGone={() => onError('The WebView render process exited.')}
    />
  );
}
