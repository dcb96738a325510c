import { createContext } from '../core/event-bus';
import type { Hub } from '../core/hub';
import { getDomain } from '../core/values';

const EXPOSED_DOMAINS = ['light', 'switch', 'fan'];

export interface AgentReply {
  speech: string;
  responseType: 'action_done' | 'query_answer' | 'error';
  /** The service that waits for the user to name a device. */
  pendingService?: string;
}

async function switchDevice(hub: Hub, service: string, name: string): Promise<AgentReply> {
  const entity = EXPOSED_DOMAINS.flatMap((domain) => hub.states.getAll(domain)).find(({ attributes }) =>
    String(attributes.friendly_name).toLowerCase().includes(name),
  );
  if (!entity) return { speech: `I don't know a device called ${name}`, responseType: 'error' };
  const data = { entity_id: entity.entityId };
  await hub.services.call({
    domain: getDomain(entity.entityId),
    service,
    data,
    user: undefined,
    context: createContext(),
  });
  return {
    speech: `Turned ${service.slice('turn_'.length)} ${String(entity.attributes.friendly_name)}`,
    responseType: 'action_done',
  };
}

/** Understands "turn on <name>" and "turn off <name>". Without a name it asks for one, and the next sentence gives it. */
export async function answerSentence(hub: Hub, sentence: string, pendingService?: string): Promise<AgentReply> {
  const text = sentence
    .toLowerCase()
    .replace(/[.!?]|\bthe /g, '')
    .trim();
  if (pendingService) return switchDevice(hub, pendingService, text);
  const [, direction, name] = /^turn (on|off) ?(.*)$/.exec(text) ?? [];
  if (!direction) return { speech: "Sorry, I couldn't understand that", responseType: 'error' };
  if (!name) return { speech: 'Which device?', responseType: 'query_answer', pendingService: `turn_${direction}` };
  return switchDevice(hub, `turn_${direction}`, name);
}
