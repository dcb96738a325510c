import { concatBytes } from '@noble/ciphers/utils.js';
import * as z from 'zod/mini';
import { AppError } from '../../common/app-error';
import { parseResponse } from '../../common/parse';
import { runWithTimeout } from '../../common/timeout';
import { getCustomHeaders } from '../../hub/http';
import type { Core } from '../../runtime/core';
import type { Alert } from './alert';
import type { Inbox } from './inbox';
import { parseWebTarget, type WebTarget } from './links';
import { parseOptions } from './payload';

const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 30_000;
const SIGNATURE_LIFETIME_SECONDS = 60;

export type ImageOutcome = 'loaded' | 'tooLarge' | 'failed';

const signedPathSchema = z.object({ path: z.string().check(z.startsWith('/')) });

export function getImageTarget({ serverRecords }: Core, alert: Alert): WebTarget | null {
  const { image } = parseOptions(alert, alert.receivedAtMs);
  const server = serverRecords.getById(alert.serverId);
  return image && server ? parseWebTarget(image, server) : null;
}

/** Requests a signed path from the endpoint of the open socket, which is verified. No access token is sent. */
async function downloadFromHub(
  core: Core,
  serverId: string,
  path: string,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  const connection = core.connections.get(serverId);
  const session = connection.session.get();
  if (!session) throw new AppError('offline', `serverId=${serverId} has no open socket.`);
  const command = { type: 'auth/sign_path', path, expires: SIGNATURE_LIFETIME_SECONDS };
  const signed = parseResponse(signedPathSchema, await session.socket.sendCommand(command), command.type);
  const { address } = session;
  // A redirect would carry the custom headers to another host.
  const options = { headers: getCustomHeaders(address), redirect: 'manual' } as const;
  const download = async (requestSignal: AbortSignal): Promise<Uint8Array | null> =>
    readImage(await core.platform.transport.fetch(address.url + signed.path, { ...options, signal: requestSignal }));
  return connection.access.runWhileTrusted(address, download, signal);
}

/** Returns null as soon as the body exceeds `MAX_IMAGE_BYTES`. */
async function readImage(response: Response): Promise<Uint8Array | null> {
  const reader = response.body?.getReader();
  if (!reader) throw new AppError('invalidResponse', 'The image response has no body.');
  try {
    const contentType = response.headers.get('content-type') ?? '';
    if (!response.ok || !/^(image\/|application\/octet-stream)/i.test(contentType)) {
      throw new AppError('invalidResponse', `The image has status=${response.status}, content-type=${contentType}.`);
    }
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      byteCount += chunk.value.length;
      if (byteCount > MAX_IMAGE_BYTES) return null;
      chunks.push(chunk.value);
    }
    return concatBytes(...chunks);
  } finally {
    await reader.cancel();
  }
}

/** Downloads the alert's image from whichever host it names, and stores its URI with the alert. Never rejects. */
export async function loadAlertImage(core: Core, inbox: Inbox, alert: Alert): Promise<ImageOutcome> {
  const { scheduler, transport, notifications } = core.platform;
  const target = getImageTarget(core, alert);
  if (!target) return 'failed';
  try {
    const bytes = await runWithTimeout({ scheduler, timeoutMs: DOWNLOAD_TIMEOUT_MS }, async (signal) =>
      target.kind === 'hubPath'
        ? downloadFromHub(core, alert.serverId, target.path, signal)
        : readImage(await transport.fetch(target.url, { credentials: 'omit', signal })),
    );
    if (!bytes) return 'tooLarge';
    const imageUri = await notifications.images.save(alert.id, bytes);
    inbox.alerts.update(alert.id, { imageUri });
    inbox.pruneImages(alert.id);
    return 'loaded';
  } catch (error) {
    core.log.addError('Loading the image of an alert', error);
    return 'failed';
  }
}
