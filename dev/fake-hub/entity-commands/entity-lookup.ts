import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import type { HubState } from '../core/state-machine';
import { getDomain } from '../core/values';

/** Throws a `CommandError` with `errorCode` unless `entityId` is an entity of `domain`. */
export function requireEntity(hub: Hub, domain: string, entityId: string, errorCode = 'invalid_entity_id'): HubState {
  const entity = hub.states.get(entityId);
  if (!entity || getDomain(entityId) !== domain) throw new CommandError(errorCode, `Entity not found: ${entityId}`);
  return entity;
}
