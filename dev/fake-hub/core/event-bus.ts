import { createId, createTimestamp, formatTimestamp, type JsonObject } from './values';

export interface Context {
  id: string;
  parent_id: string | null;
  user_id: string | null;
}

export interface HubEvent {
  event_type: string;
  data: JsonObject;
  origin: 'LOCAL' | 'REMOTE';
  time_fired: string;
  context: Context;
}

export function createContext(userId: string | null = null): Context {
  return { id: createId(13), parent_id: null, user_id: userId };
}

export function createEvent(
  eventType: string,
  data: JsonObject,
  context: Context,
  origin: HubEvent['origin'] = 'LOCAL',
): HubEvent {
  return { event_type: eventType, data, origin, time_fired: formatTimestamp(createTimestamp()), context };
}

/** Carries every event except `state_changed`, which `StateMachine.subscribe` delivers. */
export class EventBus {
  private readonly listeners = new Set<(event: HubEvent) => void>();

  fire(eventType: string, data: JsonObject = {}, context = createContext(), origin?: HubEvent['origin']): void {
    const event = createEvent(eventType, data, context, origin);
    for (const listener of this.listeners) listener(event);
  }

  subscribe(listener: (event: HubEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
