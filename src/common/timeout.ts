import type { Scheduler } from '../platform/core';
import { AppError } from './app-error';

export interface TimeoutOptions {
  scheduler: Scheduler;
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Rejects with `timeout` or `cancelled`, and in both cases aborts the signal that `operation` received. */
export function runWithTimeout<T>(
  { scheduler, timeoutMs, signal }: TimeoutOptions,
  operation: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw new AppError('cancelled', 'The signal was aborted before the operation started.');
    const controller = new AbortController();
    const release = (): void => {
      cancelTimeout();
      signal?.removeEventListener('abort', handleAbort);
    };
    const abort = (error: AppError): void => {
      release();
      reject(error);
      controller.abort();
    };
    const handleAbort = (): void => abort(new AppError('cancelled', 'The signal was aborted.'));
    const cancelTimeout = scheduler.schedule(timeoutMs, () =>
      abort(new AppError('timeout', `No result within timeoutMs=${timeoutMs}.`)),
    );
    signal?.addEventListener('abort', handleAbort);
    operation(controller.signal).finally(release).then(resolve, reject);
  });
}
