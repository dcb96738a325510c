import type { NetworkState, Observable, RawSocket, SocketHandlers, Transport } from '../../src/platform/core';

export interface TransportRecord {
  kind: 'http' | 'socket';
  /** The URL that the app asked for. */
  url: string;
  headers: Record<string, string>;
  /** The request body, or every text frame that the app sent. */
  payloads: string[];
}

/** Where an origin leads: to another origin, to a host that refuses connections, or to one that never answers. */
export type Route = { origin: string } | 'refused' | 'dropped';

/** Passes traffic on to a real transport, records it, and lets a test decide where each origin leads. */
export class FakeTransport implements Transport {
  readonly records: TransportRecord[] = [];
  /** By origin, such as `https://home.example.com`. An origin without a route is contacted as it is. */
  readonly routes = new Map<string, Route>();

  constructor(
    private readonly transport: Transport,
    private readonly network: Observable<NetworkState>,
  ) {}

  readonly fetch: typeof fetch = (input, options = {}) => {
    const url = String(input);
    const headers = Object.fromEntries(new Headers(options.headers));
    this.records.push({ kind: 'http', url, headers, payloads: typeof options.body === 'string' ? [options.body] : [] });
    const target = this.resolveUrl(url);
    if (target === 'refused') return Promise.reject(new TypeError(`The connection to ${url} was refused.`));
    if (target !== 'dropped') return this.transport.fetch(target.url, { ...options, headers });
    return new Promise((_resolve, reject) =>
      options.signal?.addEventListener('abort', () => reject(new TypeError(`The request to ${url} was aborted.`))),
    );
  };

  openSocket(url: string, headers: Record<string, string>, handlers: SocketHandlers): RawSocket {
    const record: TransportRecord = { kind: 'socket', url, headers, payloads: [] };
    this.records.push(record);
    const target = this.resolveUrl(url.replace(/^ws/, 'http'));
    if (typeof target === 'string') return createUnopenedSocket(target, handlers);

    const socket = this.transport.openSocket(target.url.replace(/^http/, 'ws'), headers, handlers);
    return {
      send: (data) => {
        if (typeof data === 'string') record.payloads.push(data);
        socket.send(data);
      },
      close: () => socket.close(),
    };
  }

  private resolveUrl(url: string): { url: string } | 'refused' | 'dropped' {
    if (this.network.get().type === 'none') return 'refused';
    const { origin, pathname, search } = new URL(url);
    const route = this.routes.get(origin) ?? { origin };
    return typeof route === 'string' ? route : { url: route.origin + pathname + search };
  }
}

function createUnopenedSocket(route: 'refused' | 'dropped', handlers: SocketHandlers): RawSocket {
  let isClosed = false;
  if (route === 'refused') void Promise.resolve().then(() => isClosed || handlers.onClose());
  return {
    send: () => undefined,
    close: () => {
      isClosed = true;
    },
  };
}
