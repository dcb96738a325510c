import * as z from 'zod/mini';
import { type Document, openDocument } from '../../storage/document';
import type { RecordStore } from '../../storage/record-store';

const deviceSettingsSchema = z.object({
  id: z.literal('deviceSettings'),
  isAppLockEnabled: z.boolean(),
  /** How long the user can be away from the app and return without a prompt. */
  lockDelayMs: z.number(),
  isScreenKeptOn: z.boolean(),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export function openDeviceSettings(records: RecordStore): Document<DeviceSettings> {
  return openDocument(records, deviceSettingsSchema, {
    id: 'deviceSettings',
    isAppLockEnabled: false,
    lockDelayMs: 0,
    isScreenKeptOn: false,
  });
}
