import { sendWebhookRequest, type WebhookRequest } from '../hub/webhook';
import type { ConnectionContext } from './context';
import type { HubAccess, TrustedAddress } from './hub-access';

/** Sends one server's webhook requests. They need no socket and no access token. */
export class WebhookClient {
  constructor(
    private readonly context: ConnectionContext,
    private readonly serverId: string,
    private readonly access: HubAccess,
  ) {}

  /** Sends a request that is safe to repeat, such as a read or a sensor value, with failover between endpoints. */
  async send(request: WebhookRequest): Promise<unknown> {
    const { reply } = await this.sendWithFailover(request);
    return reply;
  }

  /** Sends a request that must not take effect twice, such as an event, to one endpoint that has just answered. */
  async sendOnce(request: WebhookRequest): Promise<unknown> {
    const { address } = await this.sendWithFailover({ type: 'get_config' });
    return this.sendTo(address, request);
  }

  async sendWithFailover(request: WebhookRequest): Promise<{ reply: unknown; address: TrustedAddress }> {
    this.access.assertSignedIn();
    const sendRequest = async (address: TrustedAddress, signal: AbortSignal) => ({
      reply: await this.sendTo(address, { ...request, signal }),
      address,
    });
    return this.access.tryEndpoints(sendRequest, { prefersLastWorking: true });
  }

  async sendTo(address: TrustedAddress, request: WebhookRequest): Promise<unknown> {
    const sendRequest = await this.openSender(address);
    return sendRequest(request);
  }

  /** Reads the credentials first, so that the returned function starts its request without an `await` before it. */
  async openSender(address: TrustedAddress): Promise<(request: WebhookRequest) => Promise<unknown>> {
    const { webhook } = await this.context.credentials.get(this.serverId);
    return async (request) => {
      this.access.assertSignedIn();
      return this.access.runWhileTrusted(
        address,
        (signal) => sendWebhookRequest(this.context.platform, address, webhook, { ...request, signal }),
        request.signal,
      );
    };
  }
}
