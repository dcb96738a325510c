import type { WebhookRequest } from './webhook';

/** Fires `tag_scanned` on the hub, which creates a tag that it does not know. */
export function createTagScanRequest(tagId: string): WebhookRequest {
  return { type: 'scan_tag', data: { tag_id: tagId } };
}
