import { AppError } from '../common/app-error';
import { isObject, parseJson } from '../common/parse';
import type { WebhookRequest } from './webhook';

// The prefix stops the hub from converting the rendered text to another type.
const PREFIX = 'json:';
// `to_json` fails on other types, so only times, scalars and lists of scalars are read. With `lu` at 0, the state
// never equals a live one, so the next snapshot restores the other attributes.
const STATE_TEMPLATE = `
{%- set item = states[entity_id] -%}
{%- set result = namespace(pairs=[]) -%}
{%- for name, value in (item.attributes.items() if item else []) -%}
  {%- if value is datetime -%}
    {%- set result.pairs = result.pairs + [(name, value.isoformat())] -%}
  {%- elif value is none or value is string or value is number -%}
    {%- set result.pairs = result.pairs + [(name, value)] -%}
  {%- elif value is iterable and value is not mapping and not value | reject('string') | reject('number') | list -%}
    {%- set result.pairs = result.pairs + [(name, value | list)] -%}
  {%- endif -%}
{%- endfor -%}
${PREFIX}{{ (
  {'s': item.state, 'a': dict(result.pairs), 'lc': as_timestamp(item.last_changed), 'lu': 0} if item else none
) | to_json }}`;

/** A webhook request that reads current states, which needs neither a socket nor an access token. */
export function createStateRequest(entityIds: string[]): WebhookRequest {
  const templates = entityIds.map((entityId) => [
    entityId,
    { template: STATE_TEMPLATE, variables: { entity_id: entityId } },
  ]);
  return { type: 'render_template', data: Object.fromEntries(templates) };
}

/** Returns the states in the form of a `subscribe_entities` snapshot, with null for an entity that does not exist. */
export function parseStateReply(reply: unknown): Record<string, unknown> {
  if (!isObject(reply)) throw new AppError('invalidResponse', 'Webhook render_template returned no encrypted reply.');
  return Object.fromEntries(
    Object.entries(reply).map(([entityId, text]) => [
      entityId,
      typeof text === 'string' ? parseJson(text.slice(PREFIX.length)) : undefined,
    ]),
  );
}
