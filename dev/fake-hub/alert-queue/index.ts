import { URL } from 'node:url';
import type { Hub } from '../core/hub';
import { registerAutomations } from './automations';
import { registerLogbook } from './logbook';

/** Adds what the app's alert queue is built from: stored automations, the logbook and the hub's own port. */
export function registerAlertQueue(hub: Hub): void {
  registerAutomations(hub);
  registerLogbook(hub);

  hub.commands.addAdminOnly('http/config', {}, () => ({
    stable: { server_host: ['127.0.0.1'], server_port: Number(new URL(hub.url).port) },
    pending: null,
    revert_at: null,
    active_config_type: 'stable',
    default: { server_port: 8123 },
  }));
}
