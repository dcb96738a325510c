import { AppError } from '../../common/app-error';
import { isObject } from '../../common/parse';
import type { ServerConnection } from '../../connection/server-connection';
import type { ServiceCall } from '../../entities';
import type { Core } from '../../runtime/core';

/** The name of this phone's notify service, without its domain. */
async function fetchNotifyService(connection: ServerConnection): Promise<string> {
  const name = `mobile_app_${connection.access.getServer().deviceName}`;
  if (/^[\w '()-]+$/.test(name)) return (name.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('_');
  // The hub transliterates other characters by tables of its own.
  const data = { slug: { template: '{{ name | slugify }}', variables: { name } } };
  const reply = await connection.webhook.send({ type: 'render_template', data });
  if (isObject(reply) && typeof reply.slug === 'string') return reply.slug;
  throw new AppError('invalidResponse', 'render_template returned no slug for the device name.');
}

/** Rejects with the cause when the call fails. */
export async function runCall({ actions }: Core, serverId: string, call: ServiceCall): Promise<void> {
  const result = await actions.executeAction({ serverId, source: 'app', call });
  if (result.status === 'failed') throw result.error;
}

/** Has the hub send `payload` to this phone, the way an automation does. */
export async function notifySelf(
  core: Core,
  connection: ServerConnection,
  payload: ServiceCall['data'],
): Promise<void> {
  const service = await fetchNotifyService(connection);
  await runCall(core, connection.serverId, { domain: 'notify', service, target: {}, data: payload });
}
