import * as z from 'zod/mini';
import { AppError } from '../common/app-error';
import { isObject, parseEach, parseJson, parseResponse } from '../common/parse';
import type { CommandSender } from './command-sender';
import { fetchConfigEntries } from './devices';
import type { RestRequest } from './rest';
import { optionalTextSchema } from './schemas';

/** A step can wait for a device to answer. */
const STEP_TIMEOUT_MS = 120_000;
const CONFIG_ENTRIES_PATH = '/api/config/config_entries';

/** The hub counts a member's REST request here as a failed login, so only an admin's connection may be passed. */
export interface AdminClient extends CommandSender {
  sendRest(request: RestRequest): Promise<unknown>;
}

const valuesSchema = z.catch(z.record(z.string(), z.unknown()), {});

const flowSchema = z.object({
  flow_id: z.string(),
  handler: z.string(),
  context: z.object({ source: z.string(), unique_id: optionalTextSchema, title_placeholders: valuesSchema }),
});

/** A config flow that the hub started by itself: for a discovered device, or to renew a sign-in. */
export type PendingFlow = z.infer<typeof flowSchema>;

const stepSchema = z.object({
  /** `form`, `menu`, `progress`, `external`, `create_entry`, `abort`, or a type that a newer hub added. */
  type: z.string(),
  handler: z.string(),
  step_id: optionalTextSchema,
  description_placeholders: valuesSchema,
  data_schema: z.catch(z.array(z.unknown()), []),
  errors: valuesSchema,
  menu_options: z.catch(z.union([z.array(z.string()), z.record(z.string(), z.string())]), []),
  progress_action: optionalTextSchema,
  url: optionalTextSchema,
  reason: optionalTextSchema,
  /** The integration that holds the text of `reason`, when it is not `handler`. */
  translation_domain: optionalTextSchema,
  title: optionalTextSchema,
});

export type FlowStep = z.infer<typeof stepSchema>;

export type StepResult =
  | { status: 'step'; step: FlowStep }
  /** The input did not match the step's schema. `errors` holds the hub's English messages by field name. */
  | { status: 'invalidInput'; errors: Record<string, unknown> }
  /** The flow was completed elsewhere, or the hub has restarted. */
  | { status: 'gone' };

export async function fetchPendingFlows(client: CommandSender): Promise<PendingFlow[]> {
  return parseEach(flowSchema, await client.sendCommand({ type: 'config_entries/flow/progress' }));
}

function interpretRefusal(error: unknown): StepResult {
  const hubError = error instanceof AppError ? error.hubError : undefined;
  if (hubError?.code === '404') return { status: 'gone' };
  const body = hubError?.code === '400' ? parseJson(hubError.message) : undefined;
  if (isObject(body) && isObject(body.errors)) return { status: 'invalidInput', errors: body.errors };
  throw error;
}

/** Submits `input` and returns the next step, or without `input` returns the current one. */
export async function requestStep(client: AdminClient, flowId: string, input?: object): Promise<StepResult> {
  const path = `${CONFIG_ENTRIES_PATH}/flow/${encodeURIComponent(flowId)}`;
  try {
    const body = await client.sendRest({
      path,
      method: input ? 'POST' : 'GET',
      json: input,
      timeoutMs: STEP_TIMEOUT_MS,
    });
    const step = parseResponse(stepSchema, body, 'a config flow step');
    // These two only say that the flow can move on, which the next request makes it do.
    const isTransition = step.type === 'progress_done' || step.type === 'external_done';
    return isTransition ? await requestStep(client, flowId) : { status: 'step', step };
  } catch (error) {
    return interpretRefusal(error);
  }
}

/** Returns the id of the config entry that records the decision. Deleting that entry undoes it. */
export async function ignoreFlow(client: AdminClient, flow: PendingFlow, title: string): Promise<string | undefined> {
  const previousIds = new Set((await fetchConfigEntries(client, flow.handler)).map((entry) => entry.entry_id));
  await client.sendCommand({ type: 'config_entries/ignore_flow', flow_id: flow.flow_id, title });
  const entries = await fetchConfigEntries(client, flow.handler);
  return entries.find((entry) => entry.source === 'ignore' && !previousIds.has(entry.entry_id))?.entry_id;
}

export async function deleteConfigEntry(client: AdminClient, entryId: string): Promise<void> {
  await client.sendRest({ method: 'DELETE', path: `${CONFIG_ENTRIES_PATH}/entry/${encodeURIComponent(entryId)}` });
}
