import * as z from 'zod/mini';
import { CommandError } from '../core/errors';
import { createContext, createEvent, type HubEvent } from '../core/event-bus';
import type { Hub } from '../core/hub';
import { serializeState, type StateChange } from '../core/state-machine';

const ALL_EVENTS = '*';
const MEMBER_EVENT_TYPES = [
  ...['area', 'category', 'device', 'entity', 'floor', 'label'].map((kind) => `${kind}_registry_updated`),
  ...['component_loaded', 'core_config_updated', 'lovelace_updated', 'panels_updated', 'themes_updated'],
  ...['repairs_issue_registry_updated', 'service_registered', 'service_removed', 'shopping_list_updated'],
  'state_changed',
];

export const jsonObjectSchema = z.record(z.string(), z.unknown());

function createStateChangedEvent({ entityId, oldState, newState }: StateChange): HubEvent {
  const data = {
    entity_id: entityId,
    old_state: oldState ? serializeState(oldState) : null,
    new_state: newState ? serializeState(newState) : null,
  };
  return createEvent('state_changed', data, newState?.context ?? createContext());
}

export function registerEvents(hub: Hub): void {
  hub.commands.add('supported_features', { features: z.record(z.string(), z.int()) }, ({ features }, command) => {
    command.connection.canCoalesceMessages = 'coalesce_messages' in features;
  });

  hub.commands.add('subscribe_events', { event_type: z.optional(z.string()) }, (message, command) => {
    const eventType = message.event_type ?? ALL_EVENTS;
    if (!command.user.isAdmin && !MEMBER_EVENT_TYPES.includes(eventType)) {
      throw new CommandError('unauthorized', 'Unauthorized');
    }
    const isSubscribed = (type: string): boolean => eventType === ALL_EVENTS || eventType === type;
    const unsubscribeFromBus = hub.events.subscribe((event) => {
      if (isSubscribed(event.event_type)) command.sendEvent(event);
    });
    const unsubscribeFromStates = hub.states.subscribe((change) => {
      if (isSubscribed('state_changed')) command.sendEvent(createStateChangedEvent(change));
    });
    command.addSubscription(() => {
      unsubscribeFromBus();
      unsubscribeFromStates();
    });
    command.sendResult();
  });

  hub.commands.add('unsubscribe_events', { subscription: z.int() }, ({ subscription }, { connection }) => {
    const unsubscribe = connection.subscriptions.get(subscription);
    if (!unsubscribe) throw new CommandError('not_found', 'Subscription not found.');
    connection.subscriptions.delete(subscription);
    unsubscribe();
  });

  hub.commands.addAdminOnly(
    'fire_event',
    { event_type: z.string(), event_data: z.optional(jsonObjectSchema) },
    (message, { user }) => {
      const context = createContext(user.id);
      hub.events.fire(message.event_type, message.event_data, context);
      return { context };
    },
  );
}
