import WebSocket from 'ws';
import { addCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/wait-until';

type Message = Record<string, unknown>;

/** A socket that records frames as they arrive, for tests of the framing and the handshake. */
export class RawSocket {
  readonly frames: (Message | Message[])[] = [];
  closeCode: number | undefined;
  error: Error | undefined;
  private readonly socket: WebSocket;

  constructor(hubUrl: string) {
    this.socket = new WebSocket(`${hubUrl.replace(/^http/, 'ws')}/api/websocket`);
    this.socket.on('message', (data) => this.frames.push(JSON.parse(String(data))));
    this.socket.on('close', (code) => (this.closeCode = code));
    this.socket.on('error', (error) => (this.error = error));
    addCleanup(() => this.socket.terminate());
  }

  get messages(): Message[] {
    return this.frames.flat();
  }

  send(message: Message | Message[]): void {
    this.socket.send(JSON.stringify(message));
  }

  sendBinary(bytes: number[]): void {
    this.socket.send(Uint8Array.from(bytes));
  }

  /** Resolves with the first message that has all of `fields`. */
  waitForMessage(fields: Message): Promise<Message> {
    return waitUntil(() => {
      const message = this.messages.find((item) => Object.entries(fields).every(([key, value]) => item[key] === value));
      if (!message) throw new Error(`No message has ${JSON.stringify(fields)}: ${JSON.stringify(this.messages)}`);
      return message;
    });
  }
}

export async function openRawSocket(hubUrl: string): Promise<RawSocket> {
  const socket = new RawSocket(hubUrl);
  await socket.waitForMessage({ type: 'auth_required' });
  return socket;
}

export async function openAuthenticatedSocket(hubUrl: string, accessToken: string): Promise<RawSocket> {
  const socket = await openRawSocket(hubUrl);
  socket.send({ type: 'auth', access_token: accessToken });
  await socket.waitForMessage({ type: 'auth_ok' });
  return socket;
}
