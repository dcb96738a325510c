import { runInThisContext } from 'node:vm';
import NodeWebSocket from 'ws';

import type { MockProcess } from '../mock-process';

/** Node's own fetch. jest-expo replaces the global of the test's context with a stub. */
const nodeFetch: typeof fetch = runInThisContext('fetch');

/** A real socket with the behaviour of React Native's WebSocket on Android. */
function createWebSocketClass(process: MockProcess) {
  return class AndroidWebSocket {
    readonly OPEN = NodeWebSocket.OPEN;
    readyState: number = NodeWebSocket.CONNECTING;
    onopen?: () => void;
    onmessage?: (event: { data: unknown }) => void;
    onerror?: () => void;
    onclose?: () => void;
    private readonly socket: NodeWebSocket;

    constructor(url: string, _protocols: unknown, options?: { headers: Record<string, string> }) {
      const origin = new URL(url).origin.replace(/^ws/, 'http');
      this.socket = new NodeWebSocket(url, { headers: { origin, ...options?.headers } });
      this.socket.onopen = () => this.dispatch(NodeWebSocket.OPEN, () => this.onopen?.());
      this.socket.onmessage = ({ data }) => this.dispatch(this.readyState, () => this.onmessage?.({ data }));
      this.socket.onerror = () => this.dispatch(NodeWebSocket.CLOSED, () => this.onerror?.());
      this.socket.onclose = () => this.dispatch(NodeWebSocket.CLOSED, () => this.onclose?.());
      if (process.isRunning) process.onExit(() => this.socket.terminate());
      else this.socket.terminate();
    }

    send(data: string | Uint8Array): void {
      if (this.readyState === NodeWebSocket.CONNECTING) throw new Error('INVALID_STATE_ERR');
      this.socket.send(data);
    }

    /** As on Android, this does not abort a connection attempt. */
    close(): void {
      if (this.readyState >= NodeWebSocket.CLOSING) return;
      this.readyState = NodeWebSocket.CLOSING;
      if (this.socket.readyState === NodeWebSocket.OPEN) this.socket.close();
    }

    private dispatch(readyState: number, callHandler: () => void): void {
      this.readyState = readyState;
      if (process.isRunning) callHandler();
    }
  };
}

export function installMock(process: MockProcess): void {
  // A process that has exited sends no request and receives no response.
  const fetchWhileRunning: typeof fetch = (input, init) =>
    new Promise((resolve, reject) => {
      if (!process.isRunning) return;
      nodeFetch(input, init).then(
        (response) => process.isRunning && resolve(response),
        (error: unknown) => process.isRunning && reject(error),
      );
    });
  jest.doMock('expo/fetch', () => ({ fetch: fetchWhileRunning }));

  const originalWebSocket = globalThis.WebSocket;
  Object.assign(globalThis, { WebSocket: createWebSocketClass(process) });
  process.onExit(() => Object.assign(globalThis, { WebSocket: originalWebSocket }));
}
