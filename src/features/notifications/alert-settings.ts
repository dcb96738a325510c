import { hex } from '@scure/base';
import * as z from 'zod/mini';
import type { Server } from '../../connection/server';
import { alertQueueSchema } from '../../hub/alert-queue';
import type { PushRegistration } from '../../hub/push';
import type { Core } from '../../runtime/core';

const outageSchema = z.object({ startMs: z.number(), endMs: z.number() });
export type Outage = z.infer<typeof outageSchema>;

export const alertSettingsSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  /** The hub user whose alerts the inbox holds. */
  userId: z.string(),
  isEnabled: z.boolean(),
  /** Whether alerts are off because the notification permission was denied or revoked. */
  isPermissionMissing: z.boolean(),
  loadsExternalImages: z.boolean(),
  /** The answer to "Keep alerts while this device is offline?", or null before one is given. */
  keepsAlerts: z.nullable(z.boolean()),
  /** The entity id under which the hub's logbook holds this phone's missed alerts. */
  pushToken: z.string(),
  queue: z.nullable(alertQueueSchema),
  automationState: z.enum(['on', 'off', 'missing']),
  /** What the hub has accepted as `app_data`. A null `pushRegistration` is unknown. */
  registrationId: z.nullable(z.string()),
  pushRegistration: z.nullable(z.object({ isEnabled: z.boolean(), pushUrl: z.nullable(z.string()) })),
  /** When the channel was last known to be open. Kept only without a queue. */
  lastReachableMs: z.nullable(z.number()),
  /** The latest periods in which alerts were lost, newest first. */
  outages: z.array(outageSchema),
});

/** One record per server, with the server's id. It exists from the first change of a setting. */
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export function createPushToken({ platform }: Core): string {
  return `companion.${hex.encode(platform.crypto.getRandomBytes(16))}`;
}

export function createAlertSettings(core: Core, { id, userId }: Server): AlertSettings {
  return {
    id,
    serverId: id,
    userId,
    isEnabled: false,
    isPermissionMissing: false,
    loadsExternalImages: false,
    keepsAlerts: null,
    pushToken: createPushToken(core),
    queue: null,
    automationState: 'missing',
    registrationId: null,
    pushRegistration: null,
    lastReachableMs: null,
    outages: [],
  };
}

export type QueueState = 'declined' | 'notSetUp' | 'automationOff' | 'automationMissing' | 'ready';

export function getQueueState({ keepsAlerts, queue, automationState }: AlertSettings): QueueState {
  if (!keepsAlerts) return 'declined';
  if (!queue) return 'notSetUp';
  return ({ on: 'ready', off: 'automationOff', missing: 'automationMissing' } as const)[automationState];
}

export function getExpectedRegistration(settings: AlertSettings): PushRegistration {
  const { isEnabled, queue } = settings;
  return { isEnabled, pushUrl: isEnabled && queue && getQueueState(settings) === 'ready' ? queue.pushUrl : null };
}

/** Returns null when it is unknown. A new registration has an empty `app_data`. */
export function getHubRegistration(settings: AlertSettings, server: Server): PushRegistration | null {
  const isCurrent = settings.registrationId === server.registrationId;
  return isCurrent ? settings.pushRegistration : { isEnabled: false, pushUrl: null };
}

export function isRegistrationCurrent(settings: AlertSettings, server: Server): boolean {
  const expected = getExpectedRegistration(settings);
  const actual = getHubRegistration(settings, server);
  return actual?.isEnabled === expected.isEnabled && actual.pushUrl === expected.pushUrl;
}
