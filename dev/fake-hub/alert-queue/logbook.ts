import { EventEmitter } from 'node:events';
import * as z from 'zod/mini';
import { entityIdSchema } from '../api/states';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import { createTimestamp, getDomain } from '../core/values';
import { describeIssues } from '../transport/command-registry';

/** The recorder stores no data for a larger event. Live streams still deliver it. */
const MAX_STORED_ENTRY_BYTES = 32_768;

const logSchema = z.strictObject({
  name: z.string(),
  message: z.string(),
  entity_id: z.optional(entityIdSchema),
  domain: z.optional(z.string()),
});

type LogbookEntry = z.output<typeof logSchema> & { when: number };

/** The logbook holds the entries of `logbook.log` only, not state changes. */
export function registerLogbook(hub: Hub): void {
  const entries: LogbookEntry[] = [];
  const liveEntries = new EventEmitter<{ entry: [LogbookEntry] }>().setMaxListeners(0);

  hub.services.add('logbook', 'log', ({ data }) => {
    const parsed = logSchema.safeParse(data);
    if (!parsed.success) throw new CommandError('invalid_format', describeIssues(parsed.error));
    const { entity_id: entityId, domain = entityId ? getDomain(entityId) : 'logbook' } = parsed.data;
    const entry = { ...parsed.data, domain, when: createTimestamp() };
    if (Buffer.byteLength(JSON.stringify(entry)) <= MAX_STORED_ENTRY_BYTES) entries.push(entry);
    liveEntries.emit('entry', entry);
  });

  hub.commands.add(
    'logbook/event_stream',
    { start_time: z.string(), entity_ids: z.optional(z.array(z.string())) },
    (message, command) => {
      const start_time = Date.parse(message.start_time) / 1000;
      const end_time = createTimestamp();
      if (Number.isNaN(start_time) || start_time > end_time) {
        throw new CommandError('invalid_start_time', 'Invalid start_time');
      }
      const isIncluded = (entry: LogbookEntry): boolean => message.entity_ids?.includes(entry.entity_id ?? '') ?? true;
      const sendEntry = (entry: LogbookEntry): void => {
        if (isIncluded(entry)) command.sendEvent({ events: [entry] });
      };
      liveEntries.on('entry', sendEntry);
      command.addSubscription(() => liveEntries.off('entry', sendEntry));
      command.sendResult();

      // The backlog is two messages: the committed entries, then those that the recorder had pending.
      const events = entries.filter((entry) => entry.when > start_time && isIncluded(entry));
      command.sendEvent({ events, start_time, end_time, partial: true });
      command.sendEvent({ events: [], start_time: events.at(-1)?.when ?? start_time, end_time });
    },
  );
}
