import * as z from 'zod/mini';
import { AppError } from '../common/app-error';
import { parseEach } from '../common/parse';
import type { CommandSender } from './command-sender';

/** The default dashboard has this path once it is in the hub's list. Until then it has none. */
const DEFAULT_URL_PATH = 'lovelace';

const listEntrySchema = z.object({
  url_path: z.string(),
  title: z.optional(z.string()),
  icon: z.optional(z.nullable(z.string())),
  require_admin: z.optional(z.boolean()),
});

export interface LovelaceDashboard {
  urlPath: string | null;
  title: string;
  /** An `mdi:` name. */
  icon: string | null;
  requiresAdmin: boolean;
}

/** The hub lists and serves `require_admin` dashboards to every user, so they are filtered here. */
export async function fetchLovelaceDashboards(sender: CommandSender, isAdmin: boolean): Promise<LovelaceDashboard[]> {
  const entries = parseEach(listEntrySchema, await sender.sendCommand({ type: 'lovelace/dashboards/list' }));
  const dashboards: LovelaceDashboard[] = entries.map((entry) => ({
    urlPath: entry.url_path,
    title: entry.title?.trim() || entry.url_path,
    icon: entry.icon ?? null,
    requiresAdmin: entry.require_admin ?? false,
  }));
  if (!dashboards.some(({ urlPath }) => urlPath === DEFAULT_URL_PATH)) {
    dashboards.unshift({ urlPath: null, title: 'Overview', icon: null, requiresAdmin: false });
  }
  return dashboards.filter(({ requiresAdmin }) => isAdmin || !requiresAdmin);
}

/** Resolves with arbitrary JSON, or with null when the hub has no saved config for `urlPath`. */
export async function fetchLovelaceConfig(sender: CommandSender, urlPath: string | null): Promise<unknown> {
  try {
    return await sender.sendCommand({ type: 'lovelace/config', url_path: urlPath });
  } catch (error) {
    if (error instanceof AppError && error.hubError?.code === 'config_not_found') return null;
    throw error;
  }
}
