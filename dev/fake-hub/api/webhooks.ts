import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';

export function registerWebhooks(hub: Hub): void {
  // An unknown id and a failed handler get the same empty response, so that ids cannot be guessed.
  hub.router.add('POST', '/api/webhook/:webhookId', 'public', async (request) => {
    try {
      return (await hub.webhooks.get(request.params.webhookId ?? '')?.(request)) ?? { status: 200 };
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      return { status: 200 };
    }
  });
}
