import * as z from 'zod/mini';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';

interface ListEntry {
  id: string;
  url_path: string;
  title: string;
  icon?: string;
  require_admin: boolean;
  show_in_sidebar: boolean;
  mode: 'storage';
}

const urlPathFields = { url_path: z.optional(z.nullable(z.string())) };
const createFields = {
  url_path: z.string().check(z.includes('-')),
  title: z.string(),
  icon: z.optional(z.string()),
  require_admin: z._default(z.boolean(), false),
  show_in_sidebar: z._default(z.boolean(), true),
};

/** Adds the Lovelace commands. At first there is only the default dashboard, which has no path and no config. */
export function registerLovelace(hub: Hub): void {
  const entries = new Map<string, ListEntry>();
  const configs = new Map<string | null, unknown>();

  function resolvePath(urlPath: string | null = null): string | null {
    if (urlPath === null || entries.has(urlPath)) return urlPath;
    throw new CommandError('config_not_found', `Unknown config specified: ${urlPath}`);
  }

  hub.commands.add('lovelace/dashboards/list', {}, () => [...entries.values()]);
  hub.commands.addAdminOnly('lovelace/dashboards/create', createFields, (message) => {
    if (entries.has(message.url_path)) throw new CommandError('home_assistant_error', 'The URL is already in use.');
    const entry: ListEntry = { ...message, id: message.url_path.replaceAll('-', '_'), mode: 'storage' };
    entries.set(entry.url_path, entry);
    return entry;
  });
  hub.commands.addAdminOnly('lovelace/dashboards/delete', { dashboard_id: z.string() }, (message) => {
    const entry = [...entries.values()].find(({ id }) => id === message.dashboard_id);
    if (!entry) throw new CommandError('not_found', `Unable to find dashboard_id ${message.dashboard_id}`);
    entries.delete(entry.url_path);
    configs.delete(entry.url_path);
  });

  hub.commands.add('lovelace/config', { ...urlPathFields, force: z.optional(z.boolean()) }, (message) => {
    const config = configs.get(resolvePath(message.url_path));
    if (config === undefined) throw new CommandError('config_not_found', 'No config found.');
    return config;
  });
  const saveFields = { ...urlPathFields, config: z.record(z.string(), z.unknown()) };
  hub.commands.addAdminOnly('lovelace/config/save', saveFields, (message) => {
    configs.set(resolvePath(message.url_path), message.config);
  });
}
