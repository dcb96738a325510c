/**
 * Returns a WebView script that adds `headers` to the page's `fetch` requests to `origin`, because Android sends a
 * WebView's headers with the document request only. On a page of another origin it returns before using `headers`.
 */
export function createHeaderScript(origin: string, headers: Record<string, string>): string {
  return `(function () {
    if (location.origin !== ${JSON.stringify(origin)}) return;
    var headers = ${JSON.stringify(headers)};
    var originalFetch = window.fetch;
    window.fetch = function (input, options) {
      var request = new Request(input, options);
      if (new URL(request.url).origin !== location.origin) return originalFetch(request);
      Object.keys(headers).forEach(function (name) { request.headers.set(name, headers[name]); });
      return originalFetch(request, { mode: 'same-origin' });
    };
  })();
  true;`;
}
