import WebSocket from 'ws';
import type { Transport } from '../../src/platform/core';
import { adaptWebSocket } from './web-socket';

export function createNodeTransport(fetchResponse: typeof fetch = fetch): Transport {
  return {
    fetch: fetchResponse,
    openSocket: (url, headers, handlers) => adaptWebSocket(new WebSocket(url, { headers }), handlers),
  };
}
