import * as z from 'zod/mini';
import { jsonObjectSchema } from '../api/events';
import { CommandError } from '../core/errors';
import { createContext } from '../core/event-bus';
import { createEntityId } from '../core/entity-id';
import type { Hub } from '../core/hub';
import { createTimestamp, formatTimestamp, parseJson, type JsonObject } from '../core/values';
import { createJsonResponse } from '../transport/router';
import { compileTemplate } from './template';

const stepsSchema = z.union([jsonObjectSchema, z.array(jsonObjectSchema)]);
const configSchema = z.looseObject({
  alias: z.optional(z.string()),
  mode: z.optional(z.enum(['single', 'restart', 'queued', 'parallel'])),
  max: z.optional(z.int()),
  triggers: stepsSchema,
  actions: stepsSchema,
});
const serviceActionSchema = z.looseObject({
  action: z.string(),
  data: z.optional(jsonObjectSchema),
  target: z.optional(jsonObjectSchema),
});

type Action = (variables: JsonObject) => Promise<unknown>;

interface Automation {
  entityId: string;
  config: JsonObject;
  webhookIds: string[];
}

function compileAction(hub: Hub, step: JsonObject): Action {
  const { data: action } = serviceActionSchema.safeParse(step);
  if (!action)
    throw new CommandError('invalid_format', `The fake hub runs only service calls: ${JSON.stringify(step)}`);
  const [domain = '', service = ''] = action.action.split('.');
  const fields = Object.entries({ ...action.data, ...action.target }).map(([name, value]) => ({
    name,
    render: typeof value === 'string' ? compileTemplate(value) : () => value,
  }));
  return (variables) => {
    const data = Object.fromEntries(fields.map(({ name, render }) => [name, render(variables)]));
    return hub.services.call({ domain, service, data, user: undefined, context: createContext() });
  };
}

async function runAutomation(hub: Hub, entityId: string, actions: Action[], variables: JsonObject): Promise<void> {
  const entity = hub.states.get(entityId);
  if (entity?.state !== 'on') return;
  hub.states.set(entityId, 'on', { ...entity.attributes, last_triggered: formatTimestamp(createTimestamp()) });
  for (const action of actions) await action(variables);
}

function findEntityId(hub: Hub, id: string): string | undefined {
  return hub.states.getAll('automation').find((state) => state.attributes.id === id)?.entityId;
}

/** Only webhook triggers run, and conditions are not evaluated. Throws a `CommandError` before any change. */
function loadAutomation(hub: Hub, id: string, body: unknown, previous: Automation | undefined): Automation {
  const { data: config } = configSchema.safeParse(body);
  if (!config) throw new CommandError('invalid_format', 'triggers and actions are required');
  const webhookIds = [config.triggers]
    .flat()
    .filter((trigger) => (trigger.trigger ?? trigger.platform) === 'webhook')
    .map((trigger) => String(trigger.webhook_id));
  const actions = webhookIds.length > 0 ? [config.actions].flat().map((step) => compileAction(hub, step)) : [];

  const name = config.alias ?? `automation ${id}`;
  const entityId = findEntityId(hub, id) ?? createEntityId(hub, 'automation', name);
  const entity = hub.states.get(entityId);
  hub.registries.entities.set({ ...hub.registries.entities.get(entityId), id: entityId, platform: 'automation' });
  hub.states.set(entityId, entity?.state ?? 'on', {
    id,
    last_triggered: entity?.attributes.last_triggered ?? null,
    mode: config.mode ?? 'single',
    current: 0,
    max: config.max,
    friendly_name: name,
  });

  for (const webhookId of previous?.webhookIds ?? []) hub.webhooks.delete(webhookId);
  for (const webhookId of webhookIds) {
    hub.webhooks.set(webhookId, async (request) => {
      await runAutomation(hub, entityId, actions, { trigger: { json: parseJson(request.body) } });
      return { status: 200 };
    });
  }
  return { entityId, config: { id, ...config }, webhookIds };
}

export function registerAutomations(hub: Hub): void {
  const path = '/api/config/automation/config/:id';
  const automations = new Map<string, Automation>();

  hub.router.add('GET', path, 'admin', ({ params: { id = '' } }) => {
    const automation = automations.get(id);
    return automation
      ? createJsonResponse(automation.config)
      : createJsonResponse({ message: 'Resource not found' }, 404);
  });

  hub.router.add('POST', path, 'admin', ({ body, params: { id = '' } }) => {
    try {
      automations.set(id, loadAutomation(hub, id, parseJson(body), automations.get(id)));
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      return createJsonResponse({ message: `Message malformed: ${error.message}` }, 400);
    }
    return createJsonResponse({ result: 'ok' });
  });

  hub.router.add('DELETE', path, 'admin', ({ params: { id = '' } }) => {
    const automation = automations.get(id);
    if (!automation) return createJsonResponse({ message: 'Resource not found' }, 400);
    automations.delete(id);
    for (const webhookId of automation.webhookIds) hub.webhooks.delete(webhookId);
    hub.states.remove(automation.entityId);
    hub.registries.entities.remove(automation.entityId);
    return createJsonResponse({ result: 'ok' });
  });

  hub.commands.addAdminOnly('automation/config', { entity_id: z.string() }, ({ entity_id }) => {
    const entity = hub.states.get(entity_id);
    if (!entity) throw new CommandError('not_found', 'Entity not found');
    const { id, friendly_name: alias, mode } = entity.attributes;
    // The home's own automations have a state and no steps.
    return { config: automations.get(String(id))?.config ?? { id, alias, mode, triggers: [], actions: [] } };
  });
}
