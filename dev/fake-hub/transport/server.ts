import { once } from 'node:events';
import { createServer, STATUS_CODES, type IncomingMessage, type ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import { URL } from 'node:url';
import { WebSocketServer } from 'ws';
import type { RefreshToken } from '../auth/auth-store';
import { UnauthorizedError } from '../core/errors';
import type { Hub } from '../core/hub';
import { waitForLatency } from './latency';
import { createTextResponse, type HttpResponse } from './router';
import { acceptSocket } from './socket-protocol';

const HOST = '127.0.0.1';
const MAX_INCOMING_FRAME_BYTES = 4 * 1024 * 1024;

export interface HubServer {
  port: number;
  close(): Promise<void>;
}

function getRequestUrl(request: IncomingMessage): URL {
  return new URL(`http://${request.headers.host ?? HOST}${request.url}`);
}

function recordRequest(hub: Hub, request: IncomingMessage, body: string): void {
  const { pathname: path, searchParams } = getRequestUrl(request);
  const { method = 'GET', headers } = request;
  hub.recordings.requests.push({ method, path, query: Object.fromEntries(searchParams), headers, body });
}

async function readBody(request: IncomingMessage): Promise<string> {
  let body = '';
  for await (const chunk of request.setEncoding('utf8')) body += chunk;
  return body;
}

/** The response of the access proxy or the IP ban, which precede every route. */
function getRefusal(hub: Hub, request: IncomingMessage): HttpResponse | undefined {
  const { requiredHeader, isIpBanned } = hub.faults;
  if (requiredHeader && request.headers[requiredHeader.name.toLowerCase()] !== requiredHeader.value) {
    return { status: 403, headers: { 'Content-Type': 'text/html' }, body: '<h1>Access denied</h1>' };
  }
  return isIpBanned ? createTextResponse('403: Forbidden', 403) : undefined;
}

function findToken(hub: Hub, request: IncomingMessage, url: URL): RefreshToken | undefined {
  if (hub.faults.isLocalOnlyUserRefused) return undefined;
  const [scheme, accessToken] = request.headers.authorization?.split(' ') ?? [];
  const bearerToken = scheme === 'Bearer' && accessToken ? hub.auth.verifyAccessToken(accessToken) : undefined;
  return bearerToken ?? (request.method === 'GET' ? hub.auth.verifySignedUrl(url) : undefined);
}

async function routeRequest(hub: Hub, request: IncomingMessage, body: string): Promise<HttpResponse> {
  const url = getRequestUrl(request);
  const { method = 'GET', headers } = request;
  try {
    return await hub.router.dispatch({ method, url, headers, body, token: findToken(hub, request, url) });
  } catch (error) {
    if (!(error instanceof UnauthorizedError)) return createTextResponse(`500: ${String(error)}`, 500);
    hub.recordings.failedLoginCount += 1;
    return createTextResponse('401: Unauthorized', 401);
  }
}

async function handleRequest(hub: Hub, request: IncomingMessage, response: ServerResponse): Promise<void> {
  const requestBody = await readBody(request);
  if (hub.faults.isDroppingPackets) return;
  response.setHeader('Access-Control-Allow-Origin', '*');
  if (request.method === 'OPTIONS') {
    response.setHeader('Access-Control-Allow-Methods', 'GET, POST, PUT, DELETE');
    response.setHeader('Access-Control-Allow-Headers', request.headers['access-control-request-headers'] ?? '');
    response.end();
    return;
  }
  recordRequest(hub, request, requestBody);
  const { status, headers, body = '' } = getRefusal(hub, request) ?? (await routeRequest(hub, request, requestBody));
  await waitForLatency(hub);
  if (hub.faults.isDroppingPackets) return;
  const byteCount = Buffer.byteLength(body);
  hub.recordings.sentByteCount += byteCount;
  // Without keep-alive, no client reuses a connection that a restart has closed.
  response.writeHead(status, { ...headers, 'Content-Length': byteCount, Connection: 'close' }).end(body);
}

async function handleUpgrade(
  hub: Hub,
  socketServer: WebSocketServer,
  request: IncomingMessage,
  stream: Duplex,
  head: Buffer,
): Promise<void> {
  if (hub.faults.isDroppingPackets) return;
  recordRequest(hub, request, '');
  await waitForLatency(hub);
  const isSocketPath = getRequestUrl(request).pathname === '/api/websocket';
  const errorStatus = getRefusal(hub, request)?.status ?? (isSocketPath ? undefined : 404);
  if (errorStatus) stream.end(`HTTP/1.1 ${errorStatus} ${STATUS_CODES[errorStatus]}\r\nContent-Length: 0\r\n\r\n`);
  else socketServer.handleUpgrade(request, stream, head, (socket) => acceptSocket(hub, socket));
}

/** Serves `hub` on the loopback interface. Port 0 selects a free port. */
export async function startServer(hub: Hub, port: number): Promise<HubServer> {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_INCOMING_FRAME_BYTES });
  const streams = new Set<Duplex>();
  const server = createServer((request, response) => {
    handleRequest(hub, request, response).catch(() => response.destroy());
  });
  server.on('upgrade', (request, stream, head) => {
    handleUpgrade(hub, socketServer, request, stream, head).catch(() => stream.destroy());
  });
  server.on('connection', (stream) => {
    streams.add(stream);
    stream.on('close', () => streams.delete(stream));
    stream.on('error', () => stream.destroy());
  });
  await once(server.listen(port, HOST), 'listening');

  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error(`Expected a TCP address, got ${address}`);
  hub.url = `http://${HOST}:${address.port}`;
  return {
    port: address.port,
    async close() {
      const closePromise = once(server.close(), 'close');
      hub.faults.closeSockets();
      for (const stream of streams) stream.destroy();
      await closePromise;
    },
  };
}
