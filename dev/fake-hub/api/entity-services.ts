import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import type { ServiceCall } from '../core/service-registry';
import { resolveTargets, TARGET_KEYS } from '../core/targets';
import { getDomain, toIdList } from '../core/values';
import { applyService, SERVICE_DESCRIPTIONS } from '../home';

const GENERIC_SERVICES = ['turn_on', 'turn_off', 'toggle'];
const ADMIN_DOMAINS = ['update'];
const GROUP_STATES = [
  { active: 'on', inactive: 'off' },
  { active: 'unlocked', inactive: 'locked' },
  { active: 'open', inactive: 'closed' },
];

function getMemberIds(hub: Hub, entityId: string): string[] {
  return resolveTargets(hub, { entity_id: toIdList(hub.states.get(entityId)?.attributes.entity_id) });
}

/** Applies `service` of the entity's own domain, and skips an entity whose domain lacks it. */
function applyToEntity(hub: Hub, entityId: string, service: string, call: ServiceCall): void {
  const domain = getDomain(entityId);
  const entity = hub.states.get(entityId);
  if (!entity || !hub.services.has(domain, service)) return;
  const fields = Object.fromEntries(Object.entries(call.data).filter(([key]) => !TARGET_KEYS.includes(key)));
  const result = applyService(entity, service, fields);
  if ('error' in result) throw new CommandError(result.error.code, result.error.message);
  hub.states.set(entityId, result.state, result.attributes, call.context);

  // A scene turns its members on. A group of lights, covers or locks forwards the call.
  const memberService =
    domain === 'scene' ? 'turn_on' : service === 'toggle' ? getToggleService(result.state) : service;
  const memberCall = domain === 'scene' ? { ...call, data: {} } : call;
  for (const memberId of getMemberIds(hub, entityId)) applyToEntity(hub, memberId, memberService, memberCall);
}

/** The service that brings a member into the state that toggling gave its group. */
function getToggleService(groupState: string): string {
  return groupState === 'on' || groupState === 'off' ? `turn_${groupState}` : 'toggle';
}

function callEntityService(hub: Hub, call: ServiceCall): void {
  if (!TARGET_KEYS.some((key) => key in call.data)) {
    throw new CommandError('invalid_format', `must contain at least one of ${TARGET_KEYS.join(', ')}.`);
  }
  if (ADMIN_DOMAINS.includes(call.domain) && call.user?.isAdmin === false) {
    throw new CommandError('home_assistant_error', 'Unauthorized');
  }
  for (const entityId of resolveTargets(hub, call.data)) {
    if (getDomain(entityId) === call.domain) applyToEntity(hub, entityId, call.service, call);
  }
}

/** A group is in its active state while any of its members is. */
function updateGroups(hub: Hub, groupIds: string[], changedEntityId: string): void {
  for (const groupId of groupIds) {
    const group = hub.states.get(groupId);
    const states = GROUP_STATES.find(({ active, inactive }) => group?.state === active || group?.state === inactive);
    if (!group || !states) continue;
    const memberIds = toIdList(group.attributes.entity_id);
    if (!memberIds.includes(changedEntityId)) continue;
    const isAnyMemberActive = memberIds.some((memberId) => hub.states.get(memberId)?.state === states.active);
    hub.states.set(groupId, isAnyMemberActive ? states.active : states.inactive, group.attributes);
  }
}

export function registerEntityServices(hub: Hub): void {
  for (const [domain, services] of Object.entries(SERVICE_DESCRIPTIONS)) {
    for (const [service, description] of Object.entries(services)) {
      hub.services.add(domain, service, (call) => callEntityService(hub, call), description);
    }
  }

  for (const service of GENERIC_SERVICES) {
    hub.services.add('homeassistant', service, (call) => {
      for (const entityId of resolveTargets(hub, call.data)) {
        if (getDomain(entityId) !== 'group') applyToEntity(hub, entityId, service, call);
      }
    });
  }

  for (const { entityId } of hub.states.getAll('script')) {
    hub.services.add('script', entityId.slice('script.'.length), (call) =>
      applyToEntity(hub, entityId, 'turn_on', { ...call, data: { variables: call.data } }),
    );
  }

  const groupIds = hub.home.entities
    .filter(({ entityId, attributes }) => getDomain(entityId) !== 'scene' && 'entity_id' in attributes)
    .map(({ entityId }) => entityId);
  hub.states.subscribe(({ entityId }) => updateGroups(hub, groupIds, entityId));
}
