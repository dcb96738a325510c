import { clearTimeout, setTimeout } from 'node:timers';
import type { WebSocket } from 'ws';
import type { HubUser } from '../auth/users';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import { isJsonObject, parseJson } from '../core/values';
import type { CommandContext } from './command-registry';
import { SocketConnection } from './socket-connection';

const AUTH_TIMEOUT_MS = 10_000;

function authenticateConnection(hub: Hub, connection: SocketConnection, message: unknown): void {
  const rejectConnection = (reason: string): void => {
    connection.send({ type: 'auth_invalid', message: reason });
    connection.close();
  };
  if (
    !isJsonObject(message) ||
    message.type !== 'auth' ||
    typeof message.access_token !== 'string' ||
    'id' in message
  ) {
    return rejectConnection('Auth message incorrectly formatted');
  }
  const token = hub.auth.verifyAccessToken(message.access_token);
  if (!token || hub.faults.isLocalOnlyUserRefused) {
    hub.recordings.failedLoginCount += 1;
    return rejectConnection(token ? 'User cannot authenticate remotely' : 'Invalid access token or password');
  }
  connection.token = token;
  connection.send({ type: 'auth_ok', ha_version: hub.version });
}

function sendError(connection: SocketConnection, id: unknown, error: unknown): void {
  const { code, message } = error instanceof CommandError ? error : { code: 'unknown_error', message: String(error) };
  connection.send({ id, type: 'result', success: false, error: { code, message } });
}

/** A starting hub has only the commands of its core, whose types have no prefix or `auth/`. */
function isCommandLoaded(hub: Hub, type: string): boolean {
  return hub.runState === 'RUNNING' || !type.includes('/') || type.startsWith('auth/');
}

async function runCommand(hub: Hub, connection: SocketConnection, user: HubUser, message: unknown): Promise<void> {
  const { id = 0, type, ...fields } = isJsonObject(message) ? message : {};
  if (typeof id !== 'number' || !Number.isInteger(id) || id <= 0 || typeof type !== 'string') {
    return sendError(connection, id, new CommandError('invalid_format', 'Message incorrectly formatted.'));
  }
  hub.recordings.commands.push({ id, type, ...fields });
  if (id <= connection.lastCommandId) {
    return sendError(connection, id, new CommandError('id_reuse', 'Identifier values have to increase.'));
  }
  connection.lastCommandId = id;
  if (type === 'ping') return connection.send({ id, type: 'pong' });
  const handler = isCommandLoaded(hub, type) ? hub.commands.get(type) : undefined;
  if (!handler) return sendError(connection, id, new CommandError('unknown_command', 'Unknown command.'));

  let isResultSent = false;
  const command: CommandContext = {
    connection,
    user,
    sendResult: (result = null) => {
      if (!isResultSent) connection.send({ id, type: 'result', success: true, result });
      isResultSent = true;
    },
    sendEvent: (event) => connection.send({ id, type: 'event', event }),
    addSubscription: (unsubscribe) => connection.subscriptions.set(id, unsubscribe),
  };
  try {
    command.sendResult(await handler(fields, command));
  } catch (error) {
    sendError(connection, id, error);
  }
}

export function acceptSocket(hub: Hub, socket: WebSocket): void {
  const connection = new SocketConnection(hub, socket);
  const authTimer = setTimeout(() => connection.close(), AUTH_TIMEOUT_MS).unref();
  socket.on('close', () => clearTimeout(authTimer));
  socket.on('message', (frame: Buffer, isBinary) => {
    if (connection.isHalfOpen) return;
    if (isBinary) return connection.routeBinaryFrame(frame);
    const payload = parseJson(frame.toString());
    if (payload === undefined) return connection.close();
    if (!connection.token) {
      clearTimeout(authTimer);
      return authenticateConnection(hub, connection, payload);
    }
    for (const message of [payload].flat()) void runCommand(hub, connection, connection.token.user, message);
  });
  connection.send({ type: 'auth_required', ha_version: hub.version });
}
