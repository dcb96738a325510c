import * as z from 'zod/mini';
import { CommandError } from '../core/errors';
import type { Context } from '../core/event-bus';
import type { Hub } from '../core/hub';
import { createTimestamp, formatTimestamp } from '../core/values';

export interface Tag {
  id: string;
  name: string;
  description?: string;
  last_scanned?: string;
  device_id?: string;
}

export function registerTags(hub: Hub): void {
  const { tags } = hub;
  const fields = { tag_id: z.string(), name: z.optional(z.string()), description: z.optional(z.string()) };

  const requireTag = (tagId: string): Tag => {
    const tag = tags.get(tagId);
    if (!tag) throw new CommandError('not_found', `Unable to find tag_id ${tagId}`);
    return tag;
  };

  hub.commands.add('tag/list', {}, () => [...tags.values()]);
  hub.commands.addAdminOnly('tag/create', fields, ({ tag_id, name = `Tag ${tag_id}`, description }) => {
    if (tags.has(tag_id)) throw new CommandError('home_assistant_error', `Tag with ID ${tag_id} already exists.`);
    tags.set(tag_id, { id: tag_id, name, description });
    return tags.get(tag_id);
  });
  hub.commands.addAdminOnly('tag/update', fields, ({ tag_id, ...changes }) =>
    Object.assign(requireTag(tag_id), changes),
  );
  hub.commands.addAdminOnly('tag/delete', { tag_id: z.string() }, ({ tag_id }) => {
    tags.delete(requireTag(tag_id).id);
  });
}

/** Fires `tag_scanned`, and creates the tag if it is unknown. */
export function scanTag(hub: Hub, tagId: string, deviceId: string, context: Context): void {
  const tag = hub.tags.get(tagId);
  hub.events.fire('tag_scanned', { tag_id: tagId, name: tag?.name ?? null, device_id: deviceId }, context);
  const lastScanned = formatTimestamp(createTimestamp());
  hub.tags.set(tagId, { id: tagId, name: `Tag ${tagId}`, ...tag, last_scanned: lastScanned, device_id: deviceId });
}
