import * as z from 'zod/mini';
import { isObject, parseEach } from '../common/parse';
import { nullableTextSchema } from './schemas';
import type { Command } from './socket';

const itemSchema = z.object({
  uid: z.string(),
  summary: z.catch(z.string(), ''),
  status: z.catch(z.enum(['needs_action', 'completed']), 'needs_action'),
  /** An ISO date, with or without a time. */
  due: nullableTextSchema,
  description: nullableTextSchema,
});

export type TodoItem = z.infer<typeof itemSchema>;

export function createTodoSubscription(entityId: string): Command {
  return { type: 'todo/item/subscribe', entity_id: entityId };
}

/** Each event holds the whole list. */
export function parseTodoEvent(event: unknown): TodoItem[] {
  return parseEach(itemSchema, isObject(event) ? event.items : null);
}

/** Moves the item `uid` behind the item `previousUid`, or to the top without one. */
export function createTodoMoveCommand(entityId: string, uid: string, previousUid?: string): Command {
  return { type: 'todo/item/move', entity_id: entityId, uid, previous_uid: previousUid };
}
