import * as z from 'zod/mini';

export const serverSchema = z.object({
  id: z.string(),
  name: z.string(),
  position: z.number(),
  /** Each URL is an origin. Only `internalUrl` may be http. */
  internalUrl: z.nullable(z.string()),
  externalUrl: z.nullable(z.string()),
  cloudUrl: z.nullable(z.string()),
  isCloudEnabled: z.boolean(),
  homeSsids: z.array(z.string()),
  /** The OAuth `client_id`, which a refresh must repeat exactly. */
  clientId: z.string(),
  authState: z.enum(['signedIn', 'signedOut', 'authFailed']),
  userId: z.string(),
  userName: z.string(),
  userIsAdmin: z.boolean(),
  hubVersion: z.string(),
  /** The `device_id` that this phone registers with. */
  deviceId: z.string(),
  deviceName: z.string(),
  /** The id of this phone in the hub's device registry. */
  hassDeviceId: z.nullable(z.string()),
  /** Changes with each registration. Sensors and `app_data` must then be sent again. */
  registrationId: z.string(),
});

/** The saved record of one hub. Its tokens, webhook and custom headers are in `Credentials`. */
export type Server = z.infer<typeof serverSchema>;
