import { EventEmitter } from 'node:events';
import * as z from 'zod/mini';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import { resolveTargets } from '../core/targets';
import { createId, getDomain, type JsonObject } from '../core/values';
import { requireEntity } from './entity-lookup';

interface TodoItem {
  uid: string;
  summary: string;
  status: string;
}

const OPEN_SUMMARIES = ['Oat milk', 'Tomatoes', 'Batteries for the leak sensor'];

/** The number of open items matches the entity's state. */
function createInitialItems(openCount: number): TodoItem[] {
  const openItems = Array.from({ length: openCount }, (_, index) => ({
    uid: createId(),
    summary: OPEN_SUMMARIES[index] ?? `Item ${index + 1}`,
    status: 'needs_action',
  }));
  return [...openItems, { uid: createId(), summary: 'Coffee beans', status: 'completed' }];
}

/** Services name an item by its uid or its summary. */
function findItem(items: TodoItem[], name: unknown): TodoItem {
  const item = items.find(({ uid, summary }) => uid === name || summary === name);
  if (!item) throw new CommandError('service_validation_error', `Unable to find to-do list item: ${String(name)}`);
  return item;
}

const SERVICES: Record<string, (items: TodoItem[], data: JsonObject) => TodoItem[]> = {
  add_item(items, { item }) {
    const summary = String(item ?? '').trim();
    if (summary === '') throw new CommandError('invalid_format', "length of value must be at least 1 @ data['item']");
    return [...items, { uid: createId(), summary, status: 'needs_action' }];
  },
  update_item(items, { item: name, rename, status }) {
    const item = findItem(items, name);
    const updatedItem = { ...item, summary: String(rename ?? item.summary), status: String(status ?? item.status) };
    return items.map((candidate) => (candidate === item ? updatedItem : candidate));
  },
  remove_item(items, data) {
    const removedItems = [data.item].flat().map((name) => findItem(items, name));
    return items.filter((item) => !removedItems.includes(item));
  },
  remove_completed_items: (items) => items.filter(({ status }) => status !== 'completed'),
};

export function registerTodoLists(hub: Hub): void {
  const lists = new Map<string, TodoItem[]>();
  const updates = new EventEmitter().setMaxListeners(0);

  function getItems(entityId: string): TodoItem[] {
    const { state } = requireEntity(hub, 'todo', entityId);
    const items = lists.get(entityId) ?? createInitialItems(Number(state) || 0);
    lists.set(entityId, items);
    return items;
  }

  function setItems(entityId: string, items: TodoItem[]): void {
    lists.set(entityId, items);
    const openCount = items.filter(({ status }) => status === 'needs_action').length;
    hub.states.set(entityId, String(openCount), requireEntity(hub, 'todo', entityId).attributes);
    updates.emit(entityId, { items });
  }

  for (const [service, applyService] of Object.entries(SERVICES)) {
    hub.services.add('todo', service, ({ data }) => {
      const entityIds = resolveTargets(hub, data).filter((entityId) => getDomain(entityId) === 'todo');
      for (const entityId of entityIds) setItems(entityId, applyService(getItems(entityId), data));
    });
  }

  hub.commands.add('todo/item/subscribe', { entity_id: z.string() }, ({ entity_id }, command) => {
    const items = getItems(entity_id);
    updates.on(entity_id, command.sendEvent);
    command.addSubscription(() => updates.off(entity_id, command.sendEvent));
    command.sendResult();
    command.sendEvent({ items });
  });

  const moveFields = { entity_id: z.string(), uid: z.string(), previous_uid: z.optional(z.string()) };
  hub.commands.add('todo/item/move', moveFields, ({ entity_id, uid, previous_uid }) => {
    const item = findItem(getItems(entity_id), uid);
    const items = getItems(entity_id).filter((candidate) => candidate !== item);
    items.splice(previous_uid === undefined ? 0 : items.indexOf(findItem(items, previous_uid)) + 1, 0, item);
    setItems(entity_id, items);
  });
}
