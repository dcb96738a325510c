import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Sends a request and returns the parsed JSON response, or `undefined` for an empty one. Rejects on a status of 400
 * or above. It uses node:http because the global `fetch` is a stub in `*.test.tsx`.
 */
export function requestJson<Result>(
  url: string,
  options: { method?: string; body?: object; accessToken?: string } = {},
): Promise<Result> {
  const { body, accessToken, method = body ? 'POST' : 'GET' } = options;
  const isForm = body instanceof URLSearchParams;
  const headers = {
    'Content-Type': isForm ? 'application/x-www-form-urlencoded' : 'application/json',
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  return new Promise((resolve, reject) => {
    // Without an agent, no pooled socket outlives a hub restart.
    request(url, { method, headers, agent: false }, (response) => {
      text(response)
        .then((content) => {
          const status = response.statusCode ?? 0;
          if (status >= 400) throw new Error(`${method} ${url} returned status ${status}: ${content}`);
          return content === '' ? undefined : JSON.parse(content);
        })
        .then(resolve, reject);
    })
      .on('error', reject)
      .end(isForm ? body.toString() : JSON.stringify(body));
  });
}
