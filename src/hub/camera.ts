import * as z from 'zod/mini';
import { parseResponse } from '../common/parse';
import type { CommandSender } from './command-sender';

/** The hub connects to the camera before it answers. */
const STREAM_TIMEOUT_MS = 30_000;

const capabilitiesSchema = z.object({ frontend_stream_types: z.array(z.string()) });
// A path keeps the stream, and the custom headers that are sent with it, on the hub.
const streamSchema = z.object({ url: z.string().check(z.startsWith('/')) });

/** Returns `hls`, `web_rtc`, both or neither. */
export async function fetchStreamTypes(sender: CommandSender, entityId: string): Promise<string[]> {
  const result = await sender.sendCommand({ type: 'camera/capabilities', entity_id: entityId });
  return parseResponse(capabilitiesSchema, result, 'camera/capabilities').frontend_stream_types;
}

/** Starts an HLS stream and returns its playlist's path. The path expires soon after the last request for it. */
export async function fetchStreamPath(sender: CommandSender, entityId: string): Promise<string> {
  const result = await sender.sendCommand({ type: 'camera/stream', entity_id: entityId }, STREAM_TIMEOUT_MS);
  return parseResponse(streamSchema, result, 'camera/stream').url;
}
