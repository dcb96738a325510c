import { AppError, toAppError } from '../common/app-error';
import { isObject, parseJson } from '../common/parse';
import { getCustomHeaders, type HubAddress, type HubPlatform } from './http';
import { HubSocket } from './socket';
import { isVersionAtLeast, MIN_HUB_VERSION } from './version';

export function getSocketUrl(address: HubAddress): string {
  return `${address.url.replace(/^http/, 'ws')}/api/websocket`;
}

/** A listener that throws skips the rest of a coalesced frame, so the states are current again only on a new socket. */
function receiveFrame(socket: HubSocket, text: string): void {
  try {
    socket.receiveFrame(text);
  } catch (error) {
    socket.close(toAppError(error));
  }
}

/** Opens and authenticates a socket. `signal` aborts the handshake and has no effect afterwards. */
export function openHubSocket(
  platform: HubPlatform,
  address: HubAddress,
  { accessToken, signal }: { accessToken: string; signal: AbortSignal },
): Promise<HubSocket> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new AppError('cancelled', 'The signal was aborted before the handshake.');
    let socket: HubSocket | null = null;

    const handleAbort = (): void => fail(new AppError('cancelled', 'The signal was aborted during the handshake.'));

    function fail(error: AppError): void {
      signal.removeEventListener('abort', handleAbort);
      rawSocket.close();
      reject(error);
    }

    function receiveHandshakeMessage(message: unknown): void {
      if (!isObject(message)) return;
      const hubVersion = String(message.ha_version);
      if (message.type === 'auth_required') {
        if (isVersionAtLeast(hubVersion, MIN_HUB_VERSION)) {
          rawSocket.send(JSON.stringify({ type: 'auth', access_token: accessToken }));
        } else {
          fail(new AppError('hubTooOld', `ha_version ${hubVersion} is older than ${MIN_HUB_VERSION}.`));
        }
      } else if (message.type === 'auth_invalid') {
        fail(new AppError('tokenRejected', `${address.url} answered auth_invalid.`));
      } else if (message.type === 'auth_ok') {
        signal.removeEventListener('abort', handleAbort);
        socket = new HubSocket(rawSocket, platform.scheduler, hubVersion);
        socket.sendWithoutResult({ type: 'supported_features', features: { coalesce_messages: 1 } });
        resolve(socket);
      }
    }

    const rawSocket = platform.transport.openSocket(getSocketUrl(address), getCustomHeaders(address), {
      onMessage: (text) => (socket ? receiveFrame(socket, text) : receiveHandshakeMessage(parseJson(text))),
      onClose: () => {
        const error = new AppError('unreachable', `The socket to ${address.url} closed.`);
        if (socket) socket.close(error);
        else fail(error);
      },
    });
    signal.addEventListener('abort', handleAbort);
  });
}
