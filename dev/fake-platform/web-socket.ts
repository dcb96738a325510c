import type { RawSocket, SocketHandlers } from '../../src/platform/core';

/** The part of the WebSocket API that the browser and the ws package share. */
interface StandardWebSocket {
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close' | 'error', listener: () => void): void;
  send(data: string | Uint8Array<ArrayBuffer>): void;
  close(): void;
}

export function adaptWebSocket(webSocket: StandardWebSocket, handlers: SocketHandlers): RawSocket {
  let isClosed = false;
  const handleClose = (): void => {
    if (isClosed) return;
    isClosed = true;
    handlers.onClose();
  };
  webSocket.addEventListener('message', ({ data }) => {
    if (!isClosed) handlers.onMessage(String(data));
  });
  webSocket.addEventListener('close', handleClose);
  webSocket.addEventListener('error', handleClose);
  return {
    send: (data) => webSocket.send(typeof data === 'string' ? data : new Uint8Array(data)),
    close: () => {
      isClosed = true;
      webSocket.close();
    },
  };
}
