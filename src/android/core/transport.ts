import { fetch as expoFetch } from 'expo/fetch';

import type { RawSocket, SocketHandlers, Transport } from '../../platform/core';

type ReactNativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

// OkHttp throws for any other character, on a native thread where the exception terminates the app.
const HEADER_NAME_PATTERN = /^[\x21-\x7e]+$/;
const HEADER_VALUE_PATTERN = /^[\t\x20-\x7e]*$/;

function areHeadersValid(headers: Record<string, string>): boolean {
  return Object.entries(headers).every(
    ([name, value]) => HEADER_NAME_PATTERN.test(name) && HEADER_VALUE_PATTERN.test(value),
  );
}

function createFailedSocket(handlers: SocketHandlers): RawSocket {
  let isClosed = false;
  queueMicrotask(() => {
    if (!isClosed) handlers.onClose();
  });
  return {
    send: () => undefined,
    close() {
      isClosed = true;
    },
  };
}

/** React Native adds an `Origin` header with the origin of `url`, which the hub accepts. */
function openSocket(url: string, headers: Record<string, string>, handlers: SocketHandlers): RawSocket {
  if (!areHeadersValid(headers)) return createFailedSocket(handlers);

  // The DOM type of the constructor lacks React Native's third parameter.
  const socket = new (WebSocket as ReactNativeWebSocket)(url, undefined, { headers });
  let isClosed = false;

  // The native close() has no effect on a connecting socket, which can therefore open after it was abandoned.
  socket.onopen = () => {
    if (isClosed) socket.close();
  };
  socket.onmessage = ({ data }) => {
    if (!isClosed && typeof data === 'string') handlers.onMessage(data);
  };
  // A failure also dispatches `close`, so `error` needs no handler.
  socket.onclose = () => {
    if (isClosed) return;
    isClosed = true;
    handlers.onClose();
  };

  return {
    send(data) {
      // Hermes has no SharedArrayBuffer, so every Uint8Array is backed by an ArrayBuffer.
      if (socket.readyState === socket.OPEN) socket.send(data as string | Uint8Array<ArrayBuffer>);
    },
    close() {
      isClosed = true;
      socket.close();
    },
  };
}

export function createTransport(): Transport {
  // expo/fetch honours `redirect` and uses no JavaScript timer. It declares its own Request and Response types.
  return { fetch: expoFetch as typeof fetch, openSocket };
}
