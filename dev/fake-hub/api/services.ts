import * as z from 'zod/mini';
import { CommandError, UnauthorizedError } from '../core/errors';
import { createContext } from '../core/event-bus';
import type { Hub } from '../core/hub';
import type { RecordedServiceCall } from '../core/recordings';
import type { ServiceCall } from '../core/service-registry';
import { serializeState } from '../core/state-machine';
import { isJsonObject, parseJson } from '../core/values';
import { createJsonResponse, requireToken } from '../transport/router';
import { jsonObjectSchema } from './events';

const idsSchema = z.optional(z.union([z.string(), z.array(z.string())]));
const targetSchema = z.strictObject({
  entity_id: idsSchema,
  device_id: idsSchema,
  area_id: idsSchema,
  floor_id: idsSchema,
  label_id: idsSchema,
});

/** Runs a client's call: records it, and applies `faults.serviceCallMode`. */
export async function callServiceForClient(
  hub: Hub,
  call: ServiceCall,
  transport: RecordedServiceCall['transport'],
): Promise<unknown> {
  const { domain, service, data, context } = call;
  hub.recordings.serviceCalls.push({ domain, service, data, transport });
  if (hub.services.has(domain, service))
    hub.events.fire('call_service', { domain, service, service_data: data }, context);
  switch (hub.faults.serviceCallMode) {
    case 'hang':
      return new Promise(() => {});
    case 'fail':
      throw new CommandError('home_assistant_error', 'The device did not respond');
    case 'ignore':
      return undefined;
    case 'normal':
      return hub.services.call(call);
  }
}

export function registerServices(hub: Hub): void {
  hub.commands.add('get_services', {}, () => hub.services.getDescriptions());

  hub.commands.add(
    'call_service',
    {
      domain: z.string(),
      service: z.string(),
      target: z.optional(targetSchema),
      service_data: z.optional(jsonObjectSchema),
      return_response: z.optional(z.boolean()),
    },
    async ({ domain, service, target, service_data, return_response }, { user }) => {
      const context = createContext(user.id);
      const data = { ...service_data, ...target };
      const response = await callServiceForClient(hub, { domain, service, data, user, context }, 'socket');
      return return_response ? { context, response } : { context };
    },
  );

  hub.router.add('POST', '/api/services/:domain/:service', 'user', async (request) => {
    const { domain = '', service = '' } = request.params;
    const { user } = requireToken(request);
    const data = parseJson(request.body || '{}');
    if (!isJsonObject(data)) return createJsonResponse({ message: 'Data should be valid JSON.' }, 400);
    const context = createContext(user.id);
    try {
      await callServiceForClient(hub, { domain, service, data, user, context }, 'rest');
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      if (error.message === 'Unauthorized') throw new UnauthorizedError();
      return createJsonResponse({ message: error.message }, error.code === 'home_assistant_error' ? 500 : 400);
    }
    const changedStates = hub.states.getAll().filter((state) => state.context === context);
    return createJsonResponse(changedStates.map(serializeState));
  });
}
