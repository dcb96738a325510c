import * as z from 'zod/mini';
import { type Document, openDocument } from './document';
import type { RecordStore } from './record-store';

export const themePreferenceSchema = z.enum(['system', 'light', 'dark', 'highContrast']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

const preferencesSchema = z.object({
  id: z.literal('preferences'),
  theme: themePreferenceSchema,
  selectedServerId: z.nullable(z.string()),
  /** Null selects the dashboard that is generated from the hub's areas. */
  selectedDashboardId: z.nullable(z.string()),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function openPreferences(records: RecordStore): Document<Preferences> {
  return openDocument(records, preferencesSchema, {
    id: 'preferences',
    theme: 'system',
    selectedServerId: null,
    selectedDashboardId: null,
  });
}
