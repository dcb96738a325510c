import { EventEmitter } from 'node:events';
import { UnauthorizedError } from '../../dev/fake-hub/core/errors';
import type { Hub } from '../../dev/fake-hub/core/hub';
import type { HttpResponse } from '../../dev/fake-hub/transport/router';
import { acceptSocket } from '../../dev/fake-hub/transport/socket-protocol';

export interface Request {
  method: string;
  url: URL;
  headers: Record<string, string>;
  body: string;
}

/** The host's end of a socket, with the part of the ws package's API that the fake hub uses. */
export class HostSocket extends EventEmitter {
  readonly OPEN = 1;
  readyState = this.OPEN;

  constructor(
    readonly send: (text: string) => void,
    private readonly sendClose: () => void,
  ) {
    super();
  }

  close(): void {
    if (this.readyState !== this.OPEN) return;
    this.readyState = 3;
    this.sendClose();
    this.emit('close');
  }

  terminate(): void {
    this.close();
  }
}

export interface Host {
  handleRequest(request: Request): Promise<HttpResponse>;
  acceptSocket(socket: HostSocket): void;
}

export function createHubHost(hub: Hub): Host {
  return {
    acceptSocket: (socket) => acceptSocket(hub, socket),
    async handleRequest(request) {
      const token = hub.auth.verifyAccessToken(request.headers.authorization?.replace('Bearer ', '') ?? '');
      try {
        return await hub.router.dispatch({ ...request, token });
      } catch (error) {
        if (!(error instanceof UnauthorizedError)) throw error;
        hub.recordings.failedLoginCount += 1;
        return { status: 401 };
      }
    },
  };
}

/** Has the hub's address on another network. It claims to be a hub, echoes every request and asks sockets for a token. */
export const FOREIGN_HOST: Host = {
  acceptSocket: (socket) => socket.send('{"type":"auth_required","ha_version":"2027.1.0"}'),
  handleRequest: async ({ body }) => ({ status: 200, body: body || '{"name":"Home Assistant"}' }),
};
