import WebSocket from 'ws';

export interface HubCommand {
  type: string;
  [field: string]: unknown;
}

interface HubMessage {
  type: string;
  id: number;
  success?: boolean;
  result?: unknown;
  event?: unknown;
  error?: { code: string; message: string };
}

/** The hub answered a command with `success: false`. */
export class HubCommandError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** One authenticated WebSocket. It shares no code with the app, so that a defect there cannot hide itself. */
export class HubSocket {
  private lastId = 0;
  private readonly pendingCommands = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
  private readonly eventListeners = new Map<number, (event: unknown) => void>();

  private constructor(private readonly socket: WebSocket) {
    socket.on('message', (data) => this.handleMessage(JSON.parse(String(data))));
    socket.on('close', () => {
      for (const command of this.pendingCommands.values()) command.reject(new Error('The hub socket closed.'));
      this.pendingCommands.clear();
    });
  }

  static open(hubUrl: string, accessToken: string): Promise<HubSocket> {
    const socket = new WebSocket(`${hubUrl.replace(/^http/, 'ws')}/api/websocket`);
    return new Promise((resolve, reject) => {
      socket.on('error', reject);
      socket.on('close', () => reject(new Error('The hub socket closed during authentication.')));
      socket.on('message', function handleHandshake(data) {
        const message: HubMessage = JSON.parse(String(data));
        if (message.type === 'auth_required') {
          socket.send(JSON.stringify({ type: 'auth', access_token: accessToken }));
        } else if (message.type === 'auth_ok') {
          socket.off('message', handleHandshake);
          resolve(new HubSocket(socket));
        } else {
          reject(new Error(`The hub refused the access token: ${String(data)}`));
        }
      });
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Sends `command`; `id` identifies its subscription when `onEvent` is given. */
  send(command: HubCommand, onEvent?: (event: unknown) => void): { id: number; result: Promise<unknown> } {
    const id = ++this.lastId;
    if (onEvent) this.eventListeners.set(id, onEvent);
    const result = new Promise((resolve, reject) => {
      this.pendingCommands.set(id, { resolve, reject });
      this.socket.send(JSON.stringify({ ...command, id }), (error) => error && reject(error));
    });
    return { id, result };
  }

  sendBinary(frame: Uint8Array): void {
    this.socket.send(frame);
  }

  close(): void {
    this.socket.terminate();
  }

  private handleMessage(message: HubMessage): void {
    if (message.type === 'event') {
      this.eventListeners.get(message.id)?.(message.event);
      return;
    }
    const command = this.pendingCommands.get(message.id);
    this.pendingCommands.delete(message.id);
    if (message.error) command?.reject(new HubCommandError(message.error.code, message.error.message));
    else command?.resolve(message.result);
  }
}
