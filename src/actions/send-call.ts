import { AppError, hasErrorCode } from '../common/app-error';
import { CleanupStack } from '../common/cleanup-stack';
import { Timer } from '../common/timer';
import type { EntityStore } from '../connection/entity-store';
import { type EntityState, predictState, type ServiceCall } from '../entities';
import type { Scheduler, Unsubscribe } from '../platform/core';
import { CALL_TIMEOUT_MS } from './call-route';

/** Shows the expected effect of `call` on `targets` for at most 10 s. Returns the function that reverts it sooner. */
export function showPredictions(
  entities: EntityStore,
  scheduler: Scheduler,
  call: ServiceCall,
  targets: EntityState[],
): Unsubscribe {
  const predictions = new CleanupStack();
  for (const target of targets) {
    const prediction = predictState(target, call);
    if (!prediction) continue;
    const timer = new Timer(scheduler);
    predictions.add(entities.showPrediction(target.entityId, prediction), timer.cancel);
    timer.start(CALL_TIMEOUT_MS, predictions.run);
  }
  return predictions.run;
}

function hasChanged(entities: EntityStore, before: EntityState, getValue: (entity: EntityState) => unknown): boolean {
  const after = entities.getReported(before.entityId);
  return after !== undefined && after.state !== 'unavailable' && getValue(after) !== getValue(before);
}

/**
 * Resolves when the hub confirms a call. The hub sends the result only when the service has finished, which for an
 * automation, an update or a slow device is later than the timeout; their changed state then confirms the call.
 */
export async function waitForConfirmation(
  entities: EntityStore,
  targets: EntityState[],
  result: Promise<unknown>,
): Promise<void> {
  const subscriptions = new CleanupStack();
  const trigger = new Promise<void>((resolve) => {
    for (const target of targets.filter(({ domain }) => domain === 'automation')) {
      const resolveIfTriggered = (): void => {
        if (hasChanged(entities, target, ({ attributes }) => attributes.last_triggered)) resolve();
      };
      subscriptions.add(entities.subscribe(target.entityId, resolveIfTriggered));
    }
  });
  try {
    await Promise.race([result, trigger]);
  } catch (error) {
    const hasStarted = targets.some((target) =>
      hasChanged(entities, target, ({ state, attributes }) => `${state} ${String(attributes.in_progress)}`),
    );
    if (!hasErrorCode(error, 'timeout') || !hasStarted) throw error;
  } finally {
    subscriptions.run();
  }
}

/** Prepares the failure of a call on `targets` for users. */
export function toCallError(error: unknown, targets: EntityState[]): unknown {
  // A call that got no answer may or may not have run. Users see the same message for each such cause.
  if (hasErrorCode(error, 'timeout', 'unreachable', 'cancelled')) {
    return new AppError('callUnconfirmed', 'The hub did not confirm call_service.', { cause: error });
  }
  if (!(error instanceof AppError) || !error.hubError) return error;
  const findName = (word: string): string => targets.find(({ entityId }) => entityId === word)?.friendlyName ?? word;
  const hubError = { ...error.hubError, message: error.hubError.message.replace(/\w+\.\w+/g, findName) };
  return new AppError(error.code, error.message, { cause: error, hubError });
}
