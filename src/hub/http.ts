import { createFetch } from 'ofetch';
import { AppError } from '../common/app-error';
import { runWithTimeout } from '../common/timeout';
import type { CorePlatform } from '../platform/core';

const DEFAULT_TIMEOUT_MS = 10_000;

export type HubPlatform = Pick<CorePlatform, 'transport' | 'scheduler' | 'crypto'>;

/** One address of a hub. */
export interface HubAddress {
  /** An origin, without a trailing slash. */
  url: string;
  /** Custom headers for an access proxy. */
  headers: Record<string, string>;
}

export interface HttpRequest {
  path: string;
  method?: 'GET' | 'POST' | 'DELETE';
  json?: unknown;
  form?: Record<string, string>;
  accessToken?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  text: string;
}

export function isHttps(url: string): boolean {
  return url.startsWith('https://');
}

/** Custom headers are credentials, and so travel over https only. */
export function getCustomHeaders({ url, headers }: HubAddress): Record<string, string> {
  return isHttps(url) ? headers : {};
}

function encodeBody({ json, form }: HttpRequest): { body?: string; headers: Record<string, string> } {
  if (form) {
    const body = new URLSearchParams(form).toString();
    return { body, headers: { 'Content-Type': 'application/x-www-form-urlencoded' } };
  }
  if (json !== undefined) return { body: JSON.stringify(json), headers: { 'Content-Type': 'application/json' } };
  return { headers: {} };
}

/** Sends one request, without retries or redirects. Resolves for every status except 3xx. */
export function sendHttpRequest(
  platform: HubPlatform,
  address: HubAddress,
  request: HttpRequest,
): Promise<HttpResponse> {
  const { path, method = 'GET', accessToken, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const { body, headers } = encodeBody(request);
  const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;

  return runWithTimeout({ scheduler: platform.scheduler, timeoutMs, signal: request.signal }, async (signal) => {
    const response = await createFetch({ fetch: platform.transport.fetch })
      .raw(address.url + path, {
        method,
        body,
        headers: { ...getCustomHeaders(address), ...headers, ...authorization },
        signal,
        redirect: 'manual',
        retry: false,
        responseType: 'text',
        ignoreResponseError: true,
      })
      .catch((cause: unknown) => {
        throw new AppError('unreachable', `${method} to ${address.url} got no response.`, { cause });
      });
    if (response.status >= 300 && response.status < 400) {
      throw new AppError('redirected', `${address.url} answered with the redirect status ${response.status}.`);
    }
    return { status: response.status, text: response._data ?? '' };
  });
}

/** The error for a status that the caller has no special meaning for. */
export function createStatusError(requestName: string, { status }: HttpResponse): AppError {
  const code = status === 403 ? 'forbidden' : 'unreachable';
  return new AppError(code, `${requestName} returned status ${status}.`);
}
