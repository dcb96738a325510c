import * as z from 'zod/mini';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import { watchUserChanges } from '../servers/service';
import { Conversation } from './conversation';

const pipelineChoiceSchema = z.object({ id: z.string(), serverId: z.string(), pipelineId: z.string() });

export interface AssistService {
  /** By server id. Without a record, the hub's preferred pipeline is used. */
  pipelineChoices: Collection<z.infer<typeof pipelineChoiceSchema>>;
  /** One for each server, in memory only. It is cleared when another user signs in. */
  getConversation(serverId: string): Conversation;
}

export function createAssistService(core: Core): AssistService {
  const { platform, connections, records, cleanups } = core;
  const conversations = new Map<string, Conversation>();

  function getConversation(serverId: string): Conversation {
    const conversation = conversations.get(serverId) ?? new Conversation(platform, connections.get(serverId));
    conversations.set(serverId, conversation);
    return conversation;
  }

  function removeConversation(serverId: string): void {
    conversations.get(serverId)?.clear();
    conversations.delete(serverId);
  }

  cleanups.add(
    connections.onConnection((connection) => () => removeConversation(connection.serverId)),
    watchUserChanges(core, (serverId) => conversations.get(serverId)?.clear()),
    // The microphone and the speaker are used only while the app is visible.
    platform.isForeground.subscribe(() => {
      if (!platform.isForeground.get()) conversations.forEach((conversation) => conversation.cancel());
    }),
  );

  return { pipelineChoices: records.openCollection('pipelineChoices', pipelineChoiceSchema), getConversation };
}
