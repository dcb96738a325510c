import { createNodeTransport } from '../../dev/fake-platform/node-transport';
import type { RawSocket, SocketHandlers, Transport } from '../../src/platform/core';
import { addCleanup } from './cleanup';

interface LinkedSocket {
  socket: RawSocket;
  handlers: SocketHandlers;
  dropsIncoming: boolean;
  dropsOutgoing: boolean;
}

/** A phone's transport whose socket can fail in either direction, with any hub. It also counts the socket's bytes. */
export class FaultyLink implements Transport {
  private readonly transport = createNodeTransport(globalThis.nodeFetch);
  readonly fetch = this.transport.fetch;
  /** Both directions. */
  byteCount = 0;
  private current: LinkedSocket | undefined;

  openSocket(url: string, headers: Record<string, string>, handlers: SocketHandlers): RawSocket {
    const socket = this.transport.openSocket(url, headers, {
      onMessage: (text) => {
        this.byteCount += Buffer.byteLength(text);
        if (!link.dropsIncoming) handlers.onMessage(text);
      },
      onClose: () => link.dropsIncoming || handlers.onClose(),
    });
    const link: LinkedSocket = { socket, handlers, dropsIncoming: false, dropsOutgoing: false };
    this.current = link;
    addCleanup(() => socket.close());
    return {
      send: (data) => {
        this.byteCount += Buffer.byteLength(data);
        if (!link.dropsOutgoing) socket.send(data);
      },
      // The hub does not learn that the app has given up a silent socket.
      close: () => link.dropsOutgoing || socket.close(),
    };
  }

  /** Closes the socket, and tells both sides. */
  closeSocket(): void {
    this.current?.socket.close();
    this.current?.handlers.onClose();
  }

  /** Drops what the app sends on the open socket, and with `both` also what it receives. Neither side is told. */
  dropPackets(direction: 'outgoing' | 'both'): void {
    if (this.current) Object.assign(this.current, { dropsOutgoing: true, dropsIncoming: direction === 'both' });
  }
}
