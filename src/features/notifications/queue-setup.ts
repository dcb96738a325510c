import { hex } from '@scure/base';
import { AppError, hasErrorCode, toAppError } from '../../common/app-error';
import { isObject } from '../../common/parse';
import { runWithTimeout } from '../../common/timeout';
import type { ServerConnection } from '../../connection/server-connection';
import { createServiceCall } from '../../entities';
import {
  type AlertQueue,
  createQueueStreamCommand,
  createSaveAutomationRequest,
  createShareQueueCommand,
  DELETE_AUTOMATION_REQUEST,
  fetchServerPort,
  findQueueAutomation,
  parseQueueStreamEvent,
  parseWebhookId,
  READ_AUTOMATION_REQUEST,
} from '../../hub/alert-queue';
import type { HubSocket } from '../../hub/socket';
import type { Core } from '../../runtime/core';
import { notifySelf, runCall } from './notify-self';
import { QUEUE_PROBE_MESSAGE } from './payload';
import { canShareQueue } from './queue-watcher';
import type { ServerDelivery } from './server-delivery';

const DEFAULT_HUB_PORT = 8123;
const PROBE_TIMEOUT_MS = 8_000;
const LOAD_POLL_INTERVAL_MS = 500;
const MAX_LOAD_POLL_COUNT = 20;

/** `automationNotLoaded`: the hub does not include automations.yaml. `probeFailed`: no test alert came through. */
export type QueueSetupResult =
  { outcome: 'ready'; queue: AlertQueue } | { outcome: 'automationNotLoaded' | 'probeFailed' };

/** The hub counts a member's request to these routes as a failed login. */
function requireAdminSocket(connection: ServerConnection): HubSocket {
  if (!connection.access.getServer().userIsAdmin) throw new AppError('adminRequired', 'userIsAdmin is false.');
  const session = connection.session.get();
  if (!session) throw new AppError('offline', `serverId=${connection.serverId} has no open socket.`);
  return session.socket;
}

/** Returns undefined when the hub has no queue automation. */
async function fetchAutomationConfig(connection: ServerConnection): Promise<unknown> {
  try {
    return await connection.sendRest(READ_AUTOMATION_REQUEST);
  } catch (error) {
    if (toAppError(error).hubError?.code === '404') return undefined;
    throw error;
  }
}

/** The hub reloads the automation after it has answered the request that saves it. */
async function waitForAutomation({ platform }: Core, socket: HubSocket): ReturnType<typeof findQueueAutomation> {
  for (let pollCount = 0; pollCount < MAX_LOAD_POLL_COUNT; pollCount++) {
    const automation = await findQueueAutomation(socket);
    if (automation) return automation;
    await new Promise<void>((resolve) => platform.scheduler.schedule(LOAD_POLL_INTERVAL_MS, resolve));
  }
  return undefined;
}

/** The origins at which the hub may reach itself, the most stable first. */
async function getCandidateOrigins(socket: HubSocket, internalUrl: string | null): Promise<string[]> {
  const reportedPort = await fetchServerPort(socket).catch((error: unknown) => {
    if (!hasErrorCode(error, 'commandUnknown')) throw error;
    return undefined;
  });
  const port = reportedPort ?? ((internalUrl && new URL(internalUrl).port) || DEFAULT_HUB_PORT);
  return [...new Set([`http://127.0.0.1:${port}`, ...(internalUrl ? [internalUrl] : [])])];
}

/** Sends an alert while the channel is closed, and resolves with whether it reached the logbook. */
async function probeQueue(core: Core, connection: ServerConnection, pushToken: string): Promise<boolean> {
  const { crypto, scheduler } = core.platform;
  const nonce = crypto.createUuid();
  let handleArrival = (): void => undefined;
  const arrival = new Promise<void>((resolve) => (handleArrival = resolve));
  const stream = requireAdminSocket(connection).subscribe(createQueueStreamCommand(pushToken, 0), (event) => {
    const { entries } = parseQueueStreamEvent(event);
    if (entries.some(({ payload }) => isObject(payload.data) && payload.data.nonce === nonce)) handleArrival();
  });
  try {
    await stream.result;
    await runWithTimeout({ scheduler, timeoutMs: PROBE_TIMEOUT_MS }, () =>
      Promise.all([arrival, notifySelf(core, connection, { message: QUEUE_PROBE_MESSAGE, data: { nonce } })]),
    );
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'timeout', 'callUnconfirmed')) return false;
    throw error;
  } finally {
    stream.unsubscribe();
  }
}

/**
 * Saves the household's automation, finds a `push_url` through which a test alert arrives, and shares it. Call it inside
 * `delivery.runSuspended`. An existing automation keeps its webhook id, so that other phones keep working.
 */
export async function setUpQueue(core: Core, delivery: ServerDelivery, pushToken: string): Promise<QueueSetupResult> {
  const { connection } = delivery;
  const socket = requireAdminSocket(connection);
  const existingConfig = await fetchAutomationConfig(connection);
  const webhookId = parseWebhookId(existingConfig) ?? hex.encode(core.platform.crypto.getRandomBytes(32));
  await connection.sendRest(createSaveAutomationRequest(webhookId));

  const automation = await waitForAutomation(core, socket);
  if (automation) {
    const { entityId, isOn } = automation;
    if (!isOn) await runCall(core, connection.serverId, createServiceCall(entityId, 'turn_on'));
    for (const origin of await getCandidateOrigins(socket, connection.access.getServer().internalUrl)) {
      const queue = { entityId, pushUrl: `${origin}/api/webhook/${webhookId}` };
      await delivery.register({ isEnabled: true, pushUrl: queue.pushUrl });
      if (!(await probeQueue(core, connection, pushToken))) continue;
      if (canShareQueue(socket.hubVersion)) await socket.sendCommand(createShareQueueCommand(queue));
      return { outcome: 'ready', queue };
    }
  }
  if (!existingConfig) await connection.sendRest(DELETE_AUTOMATION_REQUEST);
  return { outcome: automation ? 'probeFailed' : 'automationNotLoaded' };
}

/** Removes the queue for the whole household. */
export async function removeQueue(connection: ServerConnection): Promise<void> {
  const socket = requireAdminSocket(connection);
  if (canShareQueue(socket.hubVersion)) await socket.sendCommand(createShareQueueCommand(null));
  if (await fetchAutomationConfig(connection)) await connection.sendRest(DELETE_AUTOMATION_REQUEST);
}
