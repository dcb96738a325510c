import { EventEmitter } from 'node:events';
import type { Hub } from '../core/hub';
import { createId, isJsonObject, type JsonObject } from '../core/values';
import { FINISH_STEP_ID, type FlowDefinition, type StepDefinition } from './flow-definitions';

const PROGRESS_DURATION_MS = 2_000;

export interface Flow {
  id: string;
  definition: FlowDefinition;
  /** The device's name, which is also its unique id. */
  name: string;
  source: string;
  stepId: string;
}

export interface ConfigEntry {
  entry_id: string;
  domain: string;
  title: string;
  source: string;
  state: string;
}

export function serializeFlow({ id, definition, name, source, stepId }: Flow): JsonObject {
  const context = { source, unique_id: name, title_placeholders: { name } };
  return { flow_id: id, handler: definition.handler, step_id: stepId, context };
}

function getStepDefinition({ definition, stepId }: Flow): StepDefinition {
  const stepDefinition = definition.steps[stepId];
  if (!stepDefinition) throw new Error(`handler=${definition.handler} has no stepId=${stepId}`);
  return stepDefinition;
}

/** Returns the hub's messages by field name for the required fields that `input` lacks. */
export function findSchemaErrors(flow: Flow, input: JsonObject): JsonObject {
  const schema = flow.definition.steps[flow.stepId]?.step.data_schema;
  const missingFields = (Array.isArray(schema) ? schema.filter(isJsonObject) : []).filter(
    (field) => field.required && field.default === undefined && !(String(field.name) in input),
  );
  return Object.fromEntries(missingFields.map(({ name }) => [name, 'required key not provided']));
}

export class FlowManager {
  readonly flows = new Map<string, Flow>();
  /** The entries that flows have created. */
  readonly entries = new Map<string, ConfigEntry>();
  readonly changes = new EventEmitter<{ change: ['added' | 'removed', Flow] }>().setMaxListeners(0);
  private readonly hub: Hub;

  constructor(hub: Hub) {
    this.hub = hub;
  }

  discoverDevice(definition: FlowDefinition, name: string, source: string): void {
    const flow = {
      id: createId(),
      definition,
      name,
      source,
      stepId: Object.keys(definition.steps)[0] ?? FINISH_STEP_ID,
    };
    this.flows.set(flow.id, flow);
    this.changes.emit('change', 'added', flow);
  }

  ignoreFlow(flow: Flow, title: string): void {
    // The hub repeats a network discovery when its ignoring is undone.
    this.addEntry(flow, { title, source: 'ignore', state: 'not_loaded' }, () => {
      if (flow.source === 'zeroconf') this.discoverDevice(flow.definition, flow.name, flow.source);
    });
  }

  /** Applies `input` to the current step, and returns the step that the flow is then at. */
  configureFlow(flow: Flow, input?: JsonObject): JsonObject {
    const next = input && flow.stepId !== FINISH_STEP_ID ? getStepDefinition(flow).getNext?.(input) : undefined;
    if (typeof next === 'string') this.enterStep(flow, next);

    const common = {
      flow_id: flow.id,
      handler: flow.definition.handler,
      description_placeholders: { name: flow.name },
    };
    if (flow.stepId === FINISH_STEP_ID) {
      return { ...common, type: 'create_entry', title: flow.name, result: this.createDevice(flow) };
    }
    const { step } = getStepDefinition(flow);
    if (step.type === 'abort') this.removeFlow(flow);
    const url = typeof step.url === 'string' ? this.hub.url + step.url.replace('{flow_id}', flow.id) : undefined;
    return { ...common, ...step, step_id: flow.stepId, url, errors: typeof next === 'object' ? next.errors : null };
  }

  /** Ends a progress or external step, and tells clients to ask for the next one. */
  finishWaiting(flow: Flow): void {
    const next = flow.definition.steps[flow.stepId]?.getNext?.({});
    if (typeof next !== 'string') return;
    this.enterStep(flow, next);
    this.hub.events.fire('data_entry_flow_progressed', {
      handler: flow.definition.handler,
      flow_id: flow.id,
      refresh: true,
    });
  }

  private enterStep(flow: Flow, stepId: string): void {
    flow.stepId = stepId;
    if (flow.definition.steps[stepId]?.step.type !== 'progress') return;
    const timeout = setTimeout(() => this.finishWaiting(flow), PROGRESS_DURATION_MS);
    this.hub.lifecycle.once('stop', () => clearTimeout(timeout));
  }

  private createDevice(flow: Flow): ConfigEntry {
    const { devices } = this.hub.registries;
    const id = createId();
    const entry = this.addEntry(flow, { title: flow.name, source: flow.source, state: 'loaded' }, () =>
      devices.remove(id),
    );
    devices.set({ id, name: flow.name, integration: entry.domain, configEntryId: entry.entry_id });
    return entry;
  }

  private addEntry(flow: Flow, fields: Omit<ConfigEntry, 'entry_id' | 'domain'>, onRemove: () => void): ConfigEntry {
    const entry = { entry_id: createId(), domain: flow.definition.handler, ...fields };
    this.entries.set(entry.entry_id, entry);
    this.hub.configEntryRemovers.set(entry.entry_id, () => {
      this.entries.delete(entry.entry_id);
      onRemove();
    });
    this.removeFlow(flow);
    return entry;
  }

  private removeFlow(flow: Flow): void {
    this.flows.delete(flow.id);
    this.changes.emit('change', 'removed', flow);
  }
}
