import { ENDPOINT_TIMEOUT_MS, type TrustedAddress } from '../connection/hub-access';
import type { ServerConnection } from '../connection/server-connection';
import type { EntityState } from '../entities/entity-state';
import type { ServiceCall } from '../entities/service-call';
import type { TargetSource } from './target-expansion';

export const CALL_TIMEOUT_MS = 10_000;

/** How one action reads from and writes to its hub: through the open socket, else through the webhook. */
export class CallRoute implements TargetSource {
  /** The endpoint that answered this action's last webhook request. */
  private answeredAddress: TrustedAddress | null = null;
  private readonly fetchedStates = new Map<string, EntityState | undefined>();

  constructor(private readonly connection: ServerConnection) {}

  /** Whether `readStates` answers from the store without a request. */
  get hasLiveStates(): boolean {
    return this.connection.session.get()?.progress.get().hasAllStates ?? false;
  }

  async readStates(entityIds: string[]): Promise<EntityState[]> {
    const { entities } = this.connection;
    if (this.hasLiveStates) return entityIds.flatMap((entityId) => entities.getReported(entityId) ?? []);

    const newIds = entityIds.filter((entityId) => !this.fetchedStates.has(entityId));
    if (newIds.length > 0) {
      const { address, missingIds } = await this.connection.fetchStates(newIds);
      this.answeredAddress = address;
      for (const id of newIds)
        this.fetchedStates.set(id, missingIds.includes(id) ? undefined : entities.getReported(id));
    }
    return entityIds.flatMap((entityId) => this.fetchedStates.get(entityId) ?? []);
  }

  /** Only the live registry is certain: a lock may have joined an area since the cache was written. */
  findMembers(targetKey: string, id: string): string[] | null {
    if (!this.connection.session.get()?.progress.get().hasLiveRegistry) return null;
    if (targetKey !== 'area_id' && targetKey !== 'device_id') return null;
    const field = targetKey === 'area_id' ? 'areaId' : 'deviceId';
    const members = [...this.connection.home.get().getEntries()].filter(([, entry]) => entry[field] === id);
    return members.length > 0 ? members.map(([entityId]) => entityId) : null;
  }

  /**
   * Returns the function that sends a call, once. With `needsFreshReply`, or for the webhook, the hub has just
   * answered on that path, so the call does not sit in a dead connection and arrive late.
   */
  async openSender(needsFreshReply: boolean): Promise<(call: ServiceCall) => Promise<unknown>> {
    const socket = this.connection.session.get()?.socket;
    if (socket && !this.answeredAddress) {
      if (needsFreshReply) await socket.ping(ENDPOINT_TIMEOUT_MS);
      return ({ domain, service, target, data }) =>
        socket.sendCommand({ type: 'call_service', domain, service, target, service_data: data }, CALL_TIMEOUT_MS);
    }
    const { webhook } = this.connection;
    const address = this.answeredAddress ?? (await webhook.sendWithFailover({ type: 'get_config' })).address;
    const sendRequest = await webhook.openSender(address);
    return ({ domain, service, target, data }) =>
      sendRequest({
        type: 'call_service',
        // The webhook rejects a `target` key.
        data: { domain, service, service_data: { ...data, ...target } },
        timeoutMs: CALL_TIMEOUT_MS,
      });
  }
}
