export interface RawResponse {
  status: number;
  text: string;
  /** The parsed body, or an empty object when it is not JSON. */
  json: Record<string, unknown>;
}

interface RequestOptions {
  method?: string;
  json?: unknown;
  form?: Record<string, string>;
  accessToken?: string;
  headers?: Record<string, string>;
}

/** Resolves for every status, so that a test can assert on a refusal. */
export async function sendRawRequest(url: string, options: RequestOptions = {}): Promise<RawResponse> {
  const body = options.form ? new URLSearchParams(options.form) : JSON.stringify(options.json);
  const response = await fetch(url, {
    method: options.method ?? (body === undefined ? 'GET' : 'POST'),
    body,
    headers: {
      Connection: 'close',
      ...(options.json !== undefined && { 'Content-Type': 'application/json' }),
      ...(options.accessToken && { Authorization: `Bearer ${options.accessToken}` }),
      ...options.headers,
    },
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, text, json: isJson ? JSON.parse(text) : {} };
}
