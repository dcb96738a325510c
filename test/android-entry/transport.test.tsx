import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';

import { addCleanup } from '../support/cleanup';
import { waitUntil } from '../support/wait-until';
import { startCorePlatform } from './android-process';

async function startServer() {
  const httpServer = createServer((_request, response) => response.end('pong'));
  const socketServer = new WebSocketServer({ server: httpServer });
  const connections: { socket: WebSocket; request: IncomingMessage; messages: unknown[] }[] = [];
  socketServer.on('connection', (socket, request) => {
    const messages: unknown[] = [];
    socket.on('message', (data: Buffer, isBinary) => messages.push(isBinary ? [...data] : data.toString()));
    socket.send('greeting');
    connections.push({ socket, request, messages });
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => httpServer.close().closeAllConnections());
  return { host: `127.0.0.1:${(httpServer.address() as AddressInfo).port}`, connections, httpServer };
}

function openSocket(host: string, headers: Record<string, string> = {}) {
  const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
  return { ...handlers, socket: startCorePlatform().transport.openSocket(`ws://${host}`, headers, handlers) };
}

test('fetches through expo/fetch', async () => {
  const { host } = await startServer();

  const response = await startCorePlatform().transport.fetch(`http://${host}`);

  expect(await response.text()).toBe('pong');
});

test('sends custom headers with the handshake', async () => {
  const { host, connections } = await startServer();

  openSocket(host, { 'X-Access-Key': 'secret' });

  await waitUntil(() => expect(connections[0]?.request.headers['x-access-key']).toBe('secret'));
});

test('sends text and binary frames', async () => {
  const { host, connections } = await startServer();
  const { socket, onMessage } = openSocket(host);
  await waitUntil(() => expect(onMessage).toHaveBeenCalledWith('greeting'));

  socket.send('text');
  socket.send(Uint8Array.of(1, 2, 3).subarray(1));

  await waitUntil(() => expect(connections[0]?.messages).toEqual(['text', [2, 3]]));
});

test('ignores a binary frame from the server', async () => {
  const { host, connections } = await startServer();
  const { onMessage } = openSocket(host);
  await waitUntil(() => expect(connections).toHaveLength(1));

  connections[0]?.socket.send(Uint8Array.of(1));
  connections[0]?.socket.send('text');

  await waitUntil(() => expect(onMessage.mock.calls).toEqual([['greeting'], ['text']]));
});

test('reports a dropped connection', async () => {
  const { host, connections } = await startServer();
  const { onClose } = openSocket(host);
  await waitUntil(() => expect(connections).toHaveLength(1));

  connections[0]?.socket.terminate();

  await waitUntil(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('reports a failed handshake', async () => {
  const { host, httpServer } = await startServer();
  httpServer.on('connection', (connection) => connection.destroy());

  const { onClose } = openSocket(host);

  await waitUntil(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('closes a socket that opens after close, and calls no handler', async () => {
  const { host, connections } = await startServer();
  const { socket, onMessage, onClose } = openSocket(host);

  socket.close();

  await waitUntil(() => expect(connections[0]?.socket.readyState).toBe(3));
  expect(onMessage).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('fails without connecting when OkHttp would reject a header', async () => {
  const { host, connections } = await startServer();

  const { onClose } = openSocket(host, { 'X-Access-Key': 'schlüssel' });

  await waitUntil(() => expect(onClose).toHaveBeenCalledTimes(1));
  expect(connections).toEqual([]);
});
