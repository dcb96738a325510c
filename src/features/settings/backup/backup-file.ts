import * as z from 'zod/mini';
import { bindingSchema } from '../../../actions/binding';
import { isObject, parseJson } from '../../../common/parse';
import type { PickedFile } from '../../../platform/settings';
import { themePreferenceSchema } from '../../../storage/preferences';
import { cardSchema, MAX_CARD_COUNT } from '../../dashboards/service';

export const BACKUP_FORMAT = 'home-companion-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 5 * 1024 * 1024;
const TOO_LARGE_MESSAGE = 'This file is larger than 5 MB, which is the limit for a backup.';

const idSchema = z.string().check(z.regex(/^[\w.:-]{1,100}$/));
const entityIdSchema = z.string().check(z.trim(), z.toLowerCase(), z.regex(/^\w+\.\w+$/));

const dashboardSchema = z.object({
  id: idSchema,
  title: z.string().check(z.minLength(1)),
  sections: z.array(
    z.object({
      title: z.string(),
      cards: z.array(z.object({ entityId: entityIdSchema, kind: cardSchema.shape.kind })),
    }),
  ),
});

/** A tag holds its binding's id in lower case. */
const backupBindingSchema = z
  .extend(z.omit(bindingSchema, { serverId: true, position: true }), { id: idSchema, entityId: entityIdSchema })
  .check(
    z.refine(({ kind, id }) => kind !== 'nfcTag' || /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(id), {
      path: ['id'],
    }),
  );

/** The name and the URLs serve only to recognise the hub. Arrays are in display order. */
const serverSchema = z.object({
  id: idSchema,
  name: z.string(),
  urls: z.array(z.string()),
  dashboards: z.array(dashboardSchema),
  bindings: z.array(backupBindingSchema),
});

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  preferences: z.object({
    theme: themePreferenceSchema,
    isScreenKeptOn: z.boolean(),
    selectedDashboardId: z.nullable(z.string()),
  }),
  servers: z.array(serverSchema),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupServer = z.infer<typeof serverSchema>;
export type BackupDashboard = z.infer<typeof dashboardSchema>;
export type BackupBinding = z.infer<typeof backupBindingSchema>;
export type ParsedBackup = { isValid: true; backup: Backup } | { isValid: false; message: string };

function createRefusal(message: string): ParsedBackup {
  return { isValid: false, message };
}

function describeSyntaxError(text: string): string {
  if (text.includes('\0')) return "This file isn't UTF-8 text. Choose the backup as the app exported it.";
  return text.includes(BACKUP_FORMAT)
    ? "This backup is cut off or has a typing error, so it isn't valid JSON."
    : "This isn't a backup from this app. A backup is a .json file.";
}

/** Turns `['servers', 0, 'bindings', 2, 'label']` into `servers 1 › bindings 3 › label`. */
function describePath(path: readonly PropertyKey[]): string {
  const parts = path.map((key) => (typeof key === 'number' ? ` ${key + 1}` : ` › ${String(key)}`));
  return parts.join('').replace(/^ › /, '');
}

function findContentError({ servers }: Backup): string | undefined {
  const dashboards = servers.flatMap((server) => server.dashboards);
  for (const { title, sections } of dashboards) {
    const cardCount = sections.flatMap(({ cards }) => cards).length;
    if (cardCount > MAX_CARD_COUNT) return `“${title}” has ${cardCount} cards. The limit is ${MAX_CARD_COUNT}.`;
  }
  for (const records of [servers, dashboards, servers.flatMap((server) => server.bindings)]) {
    const ids = new Set<string>();
    for (const { id } of records) {
      if (ids.has(id)) return `This backup uses the id “${id}” twice.`;
      ids.add(id);
    }
  }
  return undefined;
}

export function parseBackup(fileText: string): ParsedBackup {
  if (new TextEncoder().encode(fileText).length > MAX_BACKUP_BYTE_COUNT) return createRefusal(TOO_LARGE_MESSAGE);
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return createRefusal('This file is empty.');
  const json = parseJson(text);
  if (json === undefined) return createRefusal(describeSyntaxError(text));
  if (!isObject(json) || json.format !== BACKUP_FORMAT) return createRefusal("This isn't a backup from this app.");
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    return createRefusal('This backup is from a newer version of the app. Update the app first.');
  }
  const { data: backup, error } = backupSchema.safeParse(json);
  if (!backup) {
    return createRefusal(`This backup has a missing or invalid value at ${describePath(error.issues[0]?.path ?? [])}.`);
  }
  const contentError = findContentError(backup);
  return contentError ? createRefusal(contentError) : { isValid: true, backup };
}

export async function readBackup(file: PickedFile): Promise<ParsedBackup> {
  if ((file.byteCount ?? 0) > MAX_BACKUP_BYTE_COUNT) return createRefusal(TOO_LARGE_MESSAGE);
  return file
    .readText()
    .then(parseBackup, () => createRefusal("Couldn't read this file. Download it to this device first."));
}
