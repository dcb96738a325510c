import * as z from 'zod/mini';
import { isObject, parseJson } from '../../common/parse';

/** Must equal `PROTOCOL_VERSION` in Messages.kt. Increase both when a field is removed or changes its meaning. */
export const PROTOCOL_VERSION = 1;

const idSchema = z.string().check(z.minLength(1), z.maxLength(100));
/** `createdAtMs` is on the phone's clock. The watch converts its own time with the `sentAtMs` of the last message. */
const commandFields = { requestId: idSchema, createdAtMs: z.number() };

const surfaceMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['open', 'close', 'refresh']) }),
  z.object({ type: z.literal('run'), ...commandFields, bindingId: idSchema, alwaysConfirms: z.boolean() }),
  z.object({ type: z.literal('confirm'), ...commandFields, confirmationId: idSchema }),
  z.object({ type: z.literal('cancel'), confirmationId: idSchema }),
  z.object({
    type: z.literal('sensors'),
    sensorKeys: z.array(idSchema),
    values: z.record(idSchema, z.number().check(z.gte(0))),
    deniedKeys: z.array(idSchema),
  }),
]);

/** From the car or the watch to the phone. */
export type SurfaceMessage = z.infer<typeof surfaceMessageSchema>;

export interface SurfaceItem {
  id: string;
  label: string;
  stateText: string;
  iconCodePoint: number;
  /** `#RRGGBB`, for a dark screen. */
  fillColor: string;
  contentColor: string;
  isStale: boolean;
  hasAction: boolean;
  /** A tap may ask for confirmation. */
  isSensitive: boolean;
  /** A lock, cover or alarm, which the car shows only after a confirmation. */
  isSecurityDevice: boolean;
}

export interface Snapshot {
  status: 'ready' | 'empty' | 'offline' | 'signedOut' | 'disabled';
  items: SurfaceItem[];
  /** The sensors that the watch is to report. */
  sensorKeys: string[];
}

export type CommandResult =
  | { outcome: 'done' }
  | { outcome: 'failed'; text: string }
  | { outcome: 'needsConfirmation'; text: string; confirmationId: string };

/** From the phone to the car or the watch. */
export type PhoneMessage =
  | ({ type: 'snapshot' } & Snapshot)
  | ({ type: 'result'; requestId: string } & CommandResult)
  | { type: 'unsupportedVersion' };

export function parseSurfaceMessage(json: string): SurfaceMessage | 'malformed' | 'wrongVersion' {
  const value = parseJson(json);
  if (!isObject(value) || typeof value.version !== 'number') return 'malformed';
  if (value.version !== PROTOCOL_VERSION) return 'wrongVersion';
  return surfaceMessageSchema.safeParse(value).data ?? 'malformed';
}

export function encodePhoneMessage(message: PhoneMessage, sentAtMs: number): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, sentAtMs, ...message });
}
