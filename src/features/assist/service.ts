import * as z from 'zod/mini';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import { Conversation } from './conversation';

const pipelineChoiceSchema = z.object({ id: z.string(), serverId: z.string(), pipelineId: z.string() });

export interface AssistService {
  /** By server id. Without a record, the hub's preferred pipeline is used. */
  pipelineChoices: Collection<z.infer<typeof pipelineChoiceSchema>>;
  /** Each user of each server has one conversation for the life of the process. */
  getConversation(serverId: string): Conversation;
}

export function createAssistService({ platform, connections, records, cleanups }: Core): AssistService {
  const conversations = new Map<string, Conversation>();

  function getConversation(serverId: string): Conversation {
    const connection = connections.get(serverId);
    const key = `${serverId}/${connection.access.getServer().userId}`;
    const conversation = conversations.get(key) ?? new Conversation(platform, connection);
    conversations.set(key, conversation);
    return conversation;
  }

  // The microphone and the speaker are used only while the app is visible.
  const cancelAll = (): void => conversations.forEach((conversation) => conversation.cancel());
  cleanups.add(
    cancelAll,
    platform.isForeground.subscribe(() => {
      if (!platform.isForeground.get()) cancelAll();
    }),
  );

  return { pipelineChoices: records.openCollection('pipelineChoices', pipelineChoiceSchema), getConversation };
}
