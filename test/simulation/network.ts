import type { FakeScheduler } from '../../dev/fake-platform/scheduler';
import type { RawSocket, SocketHandlers, Transport } from '../../src/platform/core';
import { FOREIGN_HOST, type Host, HostSocket, type Request } from './hosts';
import type { Random } from './random';

export const INTERNAL_URL = 'http://192.168.1.10:8123';
export const EXTERNAL_URL = 'https://home.example.com';
/** In one direction. */
export const MAX_LATENCY_MS = 400;
/** After this long without a pong, the hub closes a socket. */
const HUB_HEARTBEAT_MS = 55_000;
const TOKEN_PATTERN = /access_token|refresh_token=|^token=|Bearer /;

/** What the internal address leads to. */
export type InternalRoute = 'hub' | 'foreignHost' | 'nothing';

interface Link {
  /** A half-open link drops every message, and neither end is told. */
  isHalfOpen: boolean;
  hostSocket: HostSocket | null;
}

/**
 * An in-memory network with random latency. A request finds its host on arrival, so one that is under way during a
 * network change reaches the new network, as it does when an HTTP client retries a failed connection.
 */
export class Network implements Transport {
  maxLatencyMs = 5;
  isHubUp = true;
  /** While true, requests and responses are lost. */
  isLosingPackets = false;
  /** Replaces the random latency of an HTTP response. */
  getResponseDelayMs: (request: Request) => number | undefined = () => undefined;
  /** How long a frame to the phone occupies its socket. */
  getTransferTimeMs: (frame: string) => number = () => 0;
  /** The path of each request or socket that carried a token over http to a host that had passed no challenge. */
  readonly unverifiedTokenPaths: string[] = [];
  private internalRoute: InternalRoute = 'hub';
  private isInternalHostVerified = true;
  private readonly links = new Set<Link>();

  constructor(
    private readonly scheduler: FakeScheduler,
    private readonly random: Random,
    private readonly hubHost: Host,
  ) {}

  changeRoute(internalRoute: InternalRoute): void {
    this.internalRoute = internalRoute;
    this.voidVerification();
    this.makeSocketsHalfOpen();
  }

  voidVerification(): void {
    this.isInternalHostVerified = false;
  }

  makeSocketsHalfOpen(): void {
    for (const link of this.links) this.makeHalfOpen(link);
  }

  readonly fetch: typeof fetch = (input, { method = 'GET', headers, body = '', signal } = {}) =>
    new Promise((resolve, reject) => {
      const url = new URL(String(input));
      const request = { method, url, headers: Object.fromEntries(new Headers(headers)), body: String(body) };
      signal?.addEventListener('abort', () => reject(new TypeError(`The request to ${url} was aborted.`)));

      this.scheduler.schedule(this.getLatencyMs(), async () => {
        const host = this.findHost(url);
        if (signal?.aborted || host === 'dropped') return;
        if (host === 'refused') return reject(new TypeError(`The connection to ${url} was refused.`));
        if (this.isUnverified(url)) this.recordToken(url, `${request.body} ${request.headers.authorization}`);
        const isChallenge = url.origin === INTERNAL_URL && request.body.includes('"render_template"');
        if (isChallenge && host === this.hubHost) this.isInternalHostVerified = true;

        const { status, body: responseBody } = await host.handleRequest(request);
        this.scheduler.schedule(this.getResponseDelayMs(request) ?? this.getLatencyMs(), () => {
          if (!this.isLosingPackets) resolve(new Response(responseBody, { status }));
        });
      });
    });

  openSocket(socketUrl: string, _headers: Record<string, string>, handlers: SocketHandlers): RawSocket {
    const url = new URL(socketUrl.replace(/^ws/, 'http'));
    const link: Link = { isHalfOpen: false, hostSocket: null };
    const sendToHost = this.createChannel(link);
    const sendToPhone = this.createChannel(link);
    let isClosed = false;
    // A socket stays with the host that accepted it.
    let isHostUnverified = false;

    const sendClose = (): void =>
      sendToPhone(() => {
        this.links.delete(link);
        if (!isClosed) handlers.onClose();
      });
    const sendText = (text: string): void =>
      sendToPhone(() => isClosed || handlers.onMessage(text), this.getTransferTimeMs(text));

    sendToHost(() => {
      const host = this.findHost(url);
      if (isClosed || host === 'dropped') return;
      if (host === 'refused') return sendClose();
      isHostUnverified = this.isUnverified(url);
      link.hostSocket = new HostSocket(sendText, sendClose);
      this.links.add(link);
      host.acceptSocket(link.hostSocket);
    });
    return {
      send: (data) =>
        sendToHost(() => {
          if (isHostUnverified) this.recordToken(url, String(data));
          const { hostSocket } = link;
          if (hostSocket?.readyState === hostSocket?.OPEN) hostSocket?.emit('message', data, false);
        }),
      close: () => {
        isClosed = true;
        sendToHost(() => link.hostSocket?.close());
      },
    };
  }

  private getLatencyMs(): number {
    return this.random.getInteger(1, this.maxLatencyMs);
  }

  private findHost({ origin }: URL): Host | 'refused' | 'dropped' {
    if (origin !== INTERNAL_URL && origin !== EXTERNAL_URL) throw new Error(`The app contacted origin=${origin}.`);
    const route = origin === INTERNAL_URL ? this.internalRoute : 'hub';
    if (this.isLosingPackets || route === 'nothing') return 'dropped';
    if (route === 'foreignHost') return FOREIGN_HOST;
    return this.isHubUp ? this.hubHost : 'refused';
  }

  private isUnverified({ origin }: URL): boolean {
    return origin === INTERNAL_URL && !this.isInternalHostVerified;
  }

  private recordToken({ pathname }: URL, payload: string): void {
    if (TOKEN_PATTERN.test(payload)) this.unverifiedTokenPaths.push(pathname);
  }

  /** One direction of a socket. It delivers in order. */
  private createChannel(link: Link): (deliver: () => void, transferTimeMs?: number) => void {
    let lastArrivalMs = 0;
    return (deliver, transferTimeMs = 0) => {
      const nowMs = this.scheduler.getTimeMs();
      lastArrivalMs = Math.max(lastArrivalMs, nowMs + this.getLatencyMs()) + transferTimeMs;
      this.scheduler.schedule(lastArrivalMs - nowMs, () => {
        if (this.isLosingPackets) this.makeHalfOpen(link);
        if (!link.isHalfOpen) deliver();
      });
    };
  }

  private makeHalfOpen(link: Link): void {
    if (link.isHalfOpen) return;
    link.isHalfOpen = true;
    this.links.delete(link);
    this.scheduler.schedule(HUB_HEARTBEAT_MS, () => link.hostSocket?.close());
  }
}
