import * as z from 'zod/mini';
import type { PushMessage } from './push-channel';

/** The queue is read again from this long before its last entry, since the recorder can commit out of order. */
const OVERLAP_SECONDS = 5;
/** More than a hub can send within the 10 s after which it queues an unconfirmed message. */
const MAX_CONFIRM_ID_COUNT = 500;

export const receiptsSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  /** The hub times of the queue entries inside the overlap. The greatest is the cursor. */
  entryTimesSeconds: z.array(z.number()),
  confirmIds: z.array(z.string()),
});

/** Which messages one server has delivered. It is stored apart from the inbox, so that a deleted alert stays deleted. */
export type Receipts = z.infer<typeof receiptsSchema>;

export function createReceipts(serverId: string): Receipts {
  return { id: serverId, serverId, entryTimesSeconds: [], confirmIds: [] };
}

function getOverlapStartSeconds(timesSeconds: number[]): number {
  return timesSeconds.reduce((latest, time) => Math.max(latest, time), 0) - OVERLAP_SECONDS;
}

export function getQueueStartSeconds({ entryTimesSeconds }: Receipts): number {
  return Math.max(0, getOverlapStartSeconds(entryTimesSeconds));
}

/** Separates the messages that are new, and returns the receipts that include them. */
export function recordMessages(
  receipts: Receipts,
  messages: PushMessage[],
): { receipts: Receipts; newMessages: PushMessage[] } {
  const entryTimes = new Set(receipts.entryTimesSeconds);
  const confirmIds = new Set(receipts.confirmIds);
  const previousStartSeconds = getQueueStartSeconds(receipts);
  const newMessages: PushMessage[] = [];
  for (const message of messages) {
    const { confirmId, queuedAtSeconds } = message;
    // The hub receives the start time rounded down to a millisecond, and so can return an older entry.
    const isKnownEntry =
      queuedAtSeconds !== null && (entryTimes.has(queuedAtSeconds) || queuedAtSeconds < previousStartSeconds);
    if (!isKnownEntry && !(confirmId && confirmIds.has(confirmId))) newMessages.push(message);
    if (queuedAtSeconds !== null) entryTimes.add(queuedAtSeconds);
    if (confirmId) confirmIds.add(confirmId);
  }
  const startSeconds = getOverlapStartSeconds([...entryTimes]);
  return {
    newMessages,
    receipts: {
      ...receipts,
      entryTimesSeconds: [...entryTimes].filter((time) => time >= startSeconds),
      confirmIds: [...confirmIds].slice(-MAX_CONFIRM_ID_COUNT),
    },
  };
}
