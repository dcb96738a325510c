import { AppError, toAppError } from '../common/app-error';
import { Emitter } from '../common/emitter';
import type { Log } from '../common/log';
import type { ConnectionManager } from '../connection/connection-manager';
import { canControl } from '../connection/connection-status';
import type { ServerConnection } from '../connection/server-connection';
import {
  describeServiceCall,
  type EntityState,
  getDefaultAction,
  getRequiredCodeFormat,
  getTargetEntityIds,
  type ServiceCall,
} from '../entities';
import type { CorePlatform } from '../platform/core';
import {
  type ActionRequest,
  type ActionResult,
  type ActionSource,
  type Confirmation,
  hasOwnScreen,
  isInApp,
} from './action';
import { CallRoute } from './call-route';
import { isSensitiveEntity, requiresConfirmation } from './confirmation-policy';
import { showPredictions, toCallError, waitForConfirmation } from './send-call';
import { expandTarget } from './target-expansion';

export const MAX_COMMAND_AGE_MS = 10_000;
const OWN_SCREEN_CONFIRMATION_MS = 30_000;
/** Leaves time to unlock the phone and to type a code. */
const PHONE_CONFIRMATION_MS = 120_000;

interface PreparedCall {
  connection: ServerConnection;
  route: CallRoute;
  call: ServiceCall;
  targets: EntityState[];
  createdAtMs: number;
  /** Whether the hub must have just answered on the path that the call takes. */
  needsFreshReply: boolean;
}

/** The one path from any `ActionSource` to a service call. A call is never queued and never retried. */
export class ActionExecutor {
  /** Emits the outcome of `confirmAction`, so that the surface that asked for a confirmation can show it. */
  readonly onConfirmedResult = new Emitter<{ confirmation: Confirmation; result: ActionResult }>();
  private readonly confirmations = new Map<string, Confirmation>();

  constructor(
    private readonly platform: CorePlatform,
    private readonly connections: ConnectionManager,
    private readonly log: Log,
  ) {}

  /** Never rejects. */
  async executeAction(request: ActionRequest): Promise<ActionResult> {
    const { source, createdAtMs = this.platform.scheduler.getTimeMs() } = request;
    try {
      this.assertNotExpired(createdAtMs);
      const connection = this.getConnection(request.serverId, source);
      const route = new CallRoute(connection);
      const call = 'call' in request ? request.call : await readDefaultAction(route, request.entityId);
      const targets = await readAvailableTargets(route, call);
      const expandedTarget = await expandTarget(call, route);

      const needsCode = targets.some((target) => getRequiredCodeFormat(target, call) !== null);
      const getEntity = (entityId: string): EntityState | undefined => connection.entities.getReported(entityId);
      if (request.alwaysConfirms || needsCode || requiresConfirmation(call, source, expandedTarget, getEntity)) {
        return { status: 'needsConfirmation', confirmation: this.createConfirmation(request, call, targets) };
      }
      const isSensitive = !expandedTarget.isComplete || expandedTarget.entityIds.some(isSensitiveEntity);
      // In the background, the socket's last pong can be 6 minutes old.
      const needsFreshReply = isSensitive || !this.platform.isForeground.get();
      await this.sendCall({ connection, route, call, targets, createdAtMs, needsFreshReply });
      return { status: 'done', call };
    } catch (error) {
      return this.createFailure(source, error);
    }
  }

  /** Sends the call of a confirmation. `code` is sent to the hub and never stored. Never rejects. */
  async confirmAction(
    confirmationId: string,
    { source, code, createdAtMs }: { source: ActionSource; code?: string; createdAtMs?: number },
  ): Promise<ActionResult> {
    const confirmation = this.getConfirmation(confirmationId);
    if (confirmation?.source !== source) {
      const message = `confirmationId is unknown, used or expired for source=${source}.`;
      return this.createFailure(source, new AppError('confirmationExpired', message));
    }
    this.confirmations.delete(confirmationId);
    const result = await this.sendConfirmedCall(confirmation, code, createdAtMs ?? this.platform.scheduler.getTimeMs());
    this.onConfirmedResult.emit({ confirmation, result });
    return result;
  }

  /** Returns undefined once the confirmation is used, cancelled or expired. */
  getConfirmation(confirmationId: string): Confirmation | undefined {
    this.removeExpiredConfirmations();
    return this.confirmations.get(confirmationId);
  }

  cancelConfirmation(confirmationId: string): void {
    this.confirmations.delete(confirmationId);
  }

  private async sendConfirmedCall(
    { serverId, source, call, codeFormat }: Confirmation,
    code: string | undefined,
    createdAtMs: number,
  ): Promise<ActionResult> {
    try {
      if (codeFormat && !code) throw new AppError('codeRequired', `${call.domain}.${call.service} needs a code.`);
      if (!hasOwnScreen(source) && this.platform.device.isLocked()) {
        throw new AppError('phoneLocked', `A confirmation from source=${source} needs the keyguard dismissed.`);
      }
      const connection = this.getConnection(serverId, source);
      const route = new CallRoute(connection);
      const targets = await readAvailableTargets(route, call);
      const callWithCode = code ? { ...call, data: { ...call.data, code } } : call;
      await this.sendCall({ connection, route, call: callWithCode, targets, createdAtMs, needsFreshReply: true });
      return { status: 'done', call };
    } catch (error) {
      return this.createFailure(source, error);
    }
  }

  private getConnection(serverId: string, source: ActionSource): ServerConnection {
    const connection = this.connections.get(serverId);
    connection.access.assertSignedIn();
    // Other sources try the webhook: in the background, the status can be a minute old.
    if (isInApp(source) && !canControl(connection.status.get())) {
      throw new AppError('offline', `serverId=${serverId} is offline.`);
    }
    return connection;
  }

  private async sendCall(preparedCall: PreparedCall): Promise<void> {
    const { connection, route, call, targets, createdAtMs, needsFreshReply } = preparedCall;
    const revertPredictions = showPredictions(connection.entities, this.platform.scheduler, call, targets);
    try {
      const send = await route.openSender(needsFreshReply);
      this.assertNotExpired(createdAtMs);
      await waitForConfirmation(connection.entities, targets, send(call));
    } catch (error) {
      revertPredictions();
      throw toCallError(error, targets);
    }
  }

  private assertNotExpired(createdAtMs: number): void {
    const ageMs = this.platform.scheduler.getTimeMs() - createdAtMs;
    if (ageMs > MAX_COMMAND_AGE_MS)
      throw new AppError('commandExpired', `ageMs=${ageMs} exceeds ${MAX_COMMAND_AGE_MS}.`);
  }

  private createConfirmation(
    { serverId, source }: ActionRequest,
    call: ServiceCall,
    targets: EntityState[],
  ): Confirmation {
    const { crypto, scheduler } = this.platform;
    const names = targets.map(({ friendlyName }) => friendlyName).join(', ');
    const confirmation = {
      confirmationId: crypto.createUuid(),
      serverId,
      source,
      call,
      description: describeServiceCall(call, names || 'several devices'),
      codeFormat: targets.map((target) => getRequiredCodeFormat(target, call)).find(Boolean) ?? null,
      expiresAtMs: scheduler.getTimeMs() + (hasOwnScreen(source) ? OWN_SCREEN_CONFIRMATION_MS : PHONE_CONFIRMATION_MS),
    };
    this.removeExpiredConfirmations();
    this.confirmations.set(confirmation.confirmationId, confirmation);
    return confirmation;
  }

  private removeExpiredConfirmations(): void {
    const nowMs = this.platform.scheduler.getTimeMs();
    for (const [id, { expiresAtMs }] of this.confirmations) if (nowMs > expiresAtMs) this.confirmations.delete(id);
  }

  private createFailure(source: ActionSource, error: unknown): ActionResult {
    this.log.addError(`An action from source=${source}`, error);
    return { status: 'failed', error: toAppError(error) };
  }
}

async function readDefaultAction(route: CallRoute, entityId: string): Promise<ServiceCall> {
  const [entity] = await route.readStates([entityId]);
  if (!entity) throw new AppError('entityMissing', `entityId=${entityId} does not exist.`);
  if (entity.state === 'unavailable') throw new AppError('entityUnavailable', `entityId=${entityId} is unavailable.`);
  const call = getDefaultAction(entity);
  if (!call) throw new AppError('noAction', `entityId=${entityId} has no default action in state=${entity.state}.`);
  return call;
}

/** The hub reports success for a missing or unavailable target, so this is checked before the call. */
async function readAvailableTargets(route: CallRoute, call: ServiceCall): Promise<EntityState[]> {
  const entityIds = getTargetEntityIds(call).filter((entityId) => entityId !== 'all');
  const targets = await route.readStates(entityIds);
  if (targets.length < entityIds.length) throw new AppError('entityMissing', `Not all of ${entityIds.join()} exist.`);
  const unavailableTarget = targets.find(({ state }) => state === 'unavailable');
  if (unavailableTarget)
    throw new AppError('entityUnavailable', `entityId=${unavailableTarget.entityId} is unavailable.`);
  return targets;
}
