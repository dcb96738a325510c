import * as z from 'zod/mini';
import type { Context } from '../core/event-bus';
import type { Hub } from '../core/hub';
import { isSameJson, serializeState, type HubState, type StateChange } from '../core/state-machine';
import { isJsonObject, parseJson, toIdList, type JsonObject } from '../core/values';
import { createJsonResponse } from '../transport/router';

export const entityIdSchema = z.string().check(z.regex(/^[a-z0-9_]+\.[a-z0-9_]+$/));

function compressState({ state, attributes, context, lastChanged, lastUpdated }: HubState): JsonObject {
  return {
    s: state,
    a: attributes,
    c: context.user_id === null ? context.id : context,
    lc: lastChanged,
    lu: lastUpdated === lastChanged ? undefined : lastUpdated,
  };
}

function diffContexts(oldContext: Context, newContext: Context): unknown {
  if (oldContext.user_id !== newContext.user_id) return { user_id: newContext.user_id, id: newContext.id };
  return oldContext.id === newContext.id ? undefined : newContext.id;
}

function diffStates(oldState: HubState, newState: HubState): JsonObject {
  const changedAttributes = Object.entries(newState.attributes).filter(
    ([key, value]) => !isSameJson(oldState.attributes[key], value),
  );
  const removedKeys = Object.keys(oldState.attributes).filter((key) => !(key in newState.attributes));
  const additions = {
    ...(oldState.state === newState.state
      ? { lu: newState.lastUpdated }
      : { s: newState.state, lc: newState.lastChanged }),
    c: diffContexts(oldState.context, newState.context),
    a: changedAttributes.length > 0 ? Object.fromEntries(changedAttributes) : undefined,
  };
  return { '+': additions, '-': removedKeys.length > 0 ? { a: removedKeys } : undefined };
}

function compressChange({ entityId, oldState, newState }: StateChange): JsonObject {
  if (!newState) return { r: [entityId] };
  if (!oldState) return { a: { [entityId]: compressState(newState) } };
  return { c: { [entityId]: diffStates(oldState, newState) } };
}

export function registerStates(hub: Hub): void {
  hub.commands.add('get_states', {}, () => hub.states.getAll().map(serializeState));

  hub.commands.add(
    'subscribe_entities',
    {
      entity_ids: z.optional(z.union([entityIdSchema, z.array(entityIdSchema)])),
      exclude: z.optional(z.object({ domains: z.array(z.string()) })),
    },
    (message, command) => {
      const entityIds = new Set(toIdList(message.entity_ids));
      const isIncluded = ({ entityId }: { entityId: string }): boolean =>
        (entityIds.size === 0 || entityIds.has(entityId)) &&
        !message.exclude?.domains.some((domain) => entityId.startsWith(`${domain}.`));
      command.addSubscription(
        hub.states.subscribe((change) => {
          if (isIncluded(change)) command.sendEvent(compressChange(change));
        }),
      );
      command.sendResult();
      const states = hub.states.getAll().filter(isIncluded);
      command.sendEvent({ a: Object.fromEntries(states.map((state) => [state.entityId, compressState(state)])) });
    },
  );

  const respondWithState = (entityId: string, status = 200) => {
    const state = hub.states.get(entityId);
    return state
      ? createJsonResponse(serializeState(state), status)
      : createJsonResponse({ message: 'Entity not found.' }, 404);
  };

  hub.router.add('GET', '/api/states', 'user', () => createJsonResponse(hub.states.getAll().map(serializeState)));
  hub.router.add('GET', '/api/states/:entityId', 'user', ({ params: { entityId = '' } }) => respondWithState(entityId));

  hub.router.add('POST', '/api/states/:entityId', 'admin', ({ body, params: { entityId = '' } }) => {
    const data = parseJson(body);
    if (!isJsonObject(data) || data.state === undefined) {
      return createJsonResponse({ message: 'No state specified.' }, 400);
    }
    const status = hub.states.get(entityId) ? 200 : 201;
    hub.states.set(entityId, String(data.state), isJsonObject(data.attributes) ? data.attributes : {});
    return respondWithState(entityId, status);
  });

  hub.router.add('DELETE', '/api/states/:entityId', 'admin', ({ params: { entityId = '' } }) => {
    if (!hub.states.get(entityId)) return createJsonResponse({ message: 'Entity not found.' }, 404);
    hub.states.remove(entityId);
    return createJsonResponse({ message: 'Entity removed.' });
  });
}
