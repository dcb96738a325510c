import { hasErrorCode } from '../common/app-error';
import { fetchConfig } from '../hub/config';
import { openHubSocket } from '../hub/handshake';
import { probeManifest } from '../hub/manifest';
import type { HubSocket } from '../hub/socket';
import type { TrustedAddress } from './hub-access';
import { Session, type SessionDependencies } from './session';

async function authenticateSocket(
  { context: { platform }, tokens }: SessionDependencies,
  address: TrustedAddress,
  signal: AbortSignal,
): Promise<HubSocket> {
  const openSocket = (accessToken: string): Promise<HubSocket> =>
    openHubSocket(platform, address, { accessToken, signal });
  try {
    return await tokens.runWithToken(address, openSocket, signal);
  } catch (error) {
    tokens.recordRefusal(address.url, error);
    // A refused upgrade hides its status. The probe throws the cause, such as a ban or a proxy's redirect.
    if (hasErrorCode(error, 'unreachable')) await probeManifest(platform, address, signal);
    throw error;
  }
}

/** Connects to one endpoint. The caller starts the session. */
export async function openSession(
  dependencies: SessionDependencies,
  address: TrustedAddress,
  signal: AbortSignal,
): Promise<Session> {
  const socket = await authenticateSocket(dependencies, address, signal);
  const closeSocket = (): void => socket.close();
  if (signal.aborted) closeSocket();
  signal.addEventListener('abort', closeSocket);
  try {
    const { isRunning } = await fetchConfig(socket);
    return new Session(dependencies, socket, address, isRunning);
  } catch (error) {
    closeSocket();
    throw error;
  }
}
