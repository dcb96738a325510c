import type { IncomingHttpHeaders } from 'node:http';
import type { RefreshToken } from '../auth/auth-store';
import { UnauthorizedError } from '../core/errors';

export interface HttpRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
  /** The values of the pattern's `:name` segments. */
  params: Record<string, string>;
  /** The token behind a valid bearer or signed path. */
  token: RefreshToken | undefined;
}

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';
type Access = 'public' | 'user' | 'admin';
type RouteHandler = (request: HttpRequest) => HttpResponse | Promise<HttpResponse>;

export function createJsonResponse(value: unknown, status = 200): HttpResponse {
  return { status, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(value) };
}

export function createTextResponse(text: string, status: number): HttpResponse {
  return { status, headers: { 'Content-Type': 'text/plain; charset=utf-8' }, body: text };
}

export function requireToken(request: Pick<HttpRequest, 'token'>): RefreshToken {
  if (!request.token) throw new UnauthorizedError();
  return request.token;
}

export class Router {
  private readonly routes: { method: Method; pattern: RegExp; access: Access; handler: RouteHandler }[] = [];

  /** `path` may have `:name` segments. Of two routes that match, the one added later wins. */
  add(method: Method, path: string, access: Access, handler: RouteHandler): void {
    const pattern = new RegExp(`^${path.replaceAll('.', '\\.').replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, access, handler });
  }

  async dispatch(request: Omit<HttpRequest, 'params'>): Promise<HttpResponse> {
    const pathRoutes = this.routes.filter(({ pattern }) => pattern.test(request.url.pathname));
    if (pathRoutes.length === 0) return createTextResponse('404: Not Found', 404);
    const route = pathRoutes.find(({ method }) => method === request.method);
    if (!route) return createTextResponse('405: Method Not Allowed', 405);
    if (route.access !== 'public') requireToken(request);
    if (route.access === 'admin' && !request.token?.user.isAdmin) throw new UnauthorizedError();
    const segments = Object.entries(route.pattern.exec(request.url.pathname)?.groups ?? {});
    const params = Object.fromEntries(segments.map(([name, value]) => [name, decodeURIComponent(value)]));
    return route.handler({ ...request, params });
  }
}
