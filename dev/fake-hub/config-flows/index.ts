import * as z from 'zod/mini';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import { isJsonObject, parseJson } from '../core/values';
import { createJsonResponse, createTextResponse, type HttpRequest, type HttpResponse } from '../transport/router';
import { FLOW_DEFINITIONS, INITIAL_DISCOVERIES, INTEGRATION_NAMES, PAIRING_FLOW } from './flow-definitions';
import { type ConfigEntry, findSchemaErrors, type Flow, FlowManager, serializeFlow } from './flow-manager';

const FLOW_PATH = '/api/config/config_entries/flow/:flowId';

function listEntries(hub: Hub, manager: FlowManager): ConfigEntry[] {
  const entries = new Map(manager.entries);
  for (const { integration, configEntryId = `${integration}_entry` } of hub.registries.devices.getAll()) {
    if (entries.has(configEntryId)) continue;
    const title = INTEGRATION_NAMES[integration] ?? integration;
    entries.set(configEntryId, {
      entry_id: configEntryId,
      domain: integration,
      title,
      source: 'user',
      state: 'loaded',
    });
  }
  return [...entries.values()];
}

function registerIntegrations(hub: Hub, manager: FlowManager): void {
  hub.commands.add('config_entries/get', { domain: z.optional(z.string()) }, ({ domain }) =>
    listEntries(hub, manager).filter((entry) => domain === undefined || entry.domain === domain),
  );
  hub.commands.add('config/entity_registry/get', { entity_id: z.string() }, ({ entity_id }) => {
    const entry = hub.registries.entities.get(entity_id);
    if (!entry) throw new CommandError('not_found', 'Entity not found');
    return { entity_id, platform: entry.platform, unique_id: entity_id.slice(entity_id.indexOf('.') + 1) };
  });
  hub.commands.add('manifest/list', { integrations: z.optional(z.array(z.string())) }, ({ integrations }) => {
    const domains = new Set(integrations ?? listEntries(hub, manager).map(({ domain }) => domain));
    return [...domains].map((domain) => ({ domain, name: INTEGRATION_NAMES[domain] ?? domain }));
  });
}

function registerFlowCommands(hub: Hub, manager: FlowManager): void {
  hub.commands.addAdminOnly('config_entries/flow/progress', {}, () => [...manager.flows.values()].map(serializeFlow));

  hub.commands.addAdminOnly('config_entries/flow/subscribe', {}, (_, command) => {
    const sendChange = (type: 'added' | 'removed', flow: Flow): void =>
      command.sendEvent([{ type, flow_id: flow.id, flow: type === 'added' ? serializeFlow(flow) : undefined }]);
    manager.changes.on('change', sendChange);
    command.addSubscription(() => manager.changes.off('change', sendChange));
    // The snapshot precedes the result.
    command.sendEvent(
      [...manager.flows.values()].map((flow) => ({ type: null, flow_id: flow.id, flow: serializeFlow(flow) })),
    );
  });

  hub.commands.addAdminOnly('config_entries/ignore_flow', { flow_id: z.string(), title: z.string() }, (message) => {
    const flow = manager.flows.get(message.flow_id);
    if (!flow) throw new CommandError('not_found', 'Config entry not found');
    manager.ignoreFlow(flow, message.title);
  });
}

function registerFlowRoutes(hub: Hub, manager: FlowManager): void {
  function handleStepRequest({ method, params, body }: HttpRequest): HttpResponse {
    const flow = manager.flows.get(params.flowId ?? '');
    if (!flow) return createJsonResponse({ message: 'Invalid flow specified' }, 404);
    if (method === 'GET') return createJsonResponse(manager.configureFlow(flow));
    const json = parseJson(body);
    const input = isJsonObject(json) ? json : {};
    const errors = findSchemaErrors(flow, input);
    if (Object.keys(errors).length > 0) return createJsonResponse({ errors }, 400);
    return createJsonResponse(manager.configureFlow(flow, input));
  }
  hub.router.add('GET', FLOW_PATH, 'admin', handleStepRequest);
  hub.router.add('POST', FLOW_PATH, 'admin', handleStepRequest);

  // Stands in for the website of an external step and for its redirect to the hub.
  hub.router.add('GET', '/auth/external/callback', 'public', ({ url }) => {
    const flow = manager.flows.get(url.searchParams.get('state') ?? '');
    if (!flow) return createTextResponse('Invalid state', 400);
    manager.finishWaiting(flow);
    return createTextResponse('You can return to the app.', 200);
  });
}

/** Adds config entries, integration names and the config flows of discovered devices. */
export function registerConfigFlows(hub: Hub): void {
  const manager = new FlowManager(hub);
  registerIntegrations(hub, manager);
  registerFlowCommands(hub, manager);
  registerFlowRoutes(hub, manager);

  for (const { handler, texts } of FLOW_DEFINITIONS) {
    for (const [key, text] of Object.entries(texts)) hub.translations.set(`component.${handler}.config.${key}`, text);
  }
  for (const { definition, name } of INITIAL_DISCOVERIES) manager.discoverDevice(definition, name, 'zeroconf');

  // The same service as in the real hub's test component, so that one test can make either hub discover a device.
  hub.services.add('companion_test', 'discover_device', ({ data }) =>
    manager.discoverDevice(PAIRING_FLOW, String(data.name), 'integration_discovery'),
  );
}
