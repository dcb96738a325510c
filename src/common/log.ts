import type { Observable, Scheduler } from '../platform/core';
import { toAppError } from './app-error';
import { createObservableValue } from './observable-value';

const MAX_ENTRY_COUNT = 500;

export interface LogEntry {
  timeMs: number;
  message: string;
}

export interface Log {
  /** The latest entries of this process, oldest first. */
  entries: Observable<readonly LogEntry[]>;
  add(message: string): void;
  addError(operationName: string, error: unknown): void;
  /** Logs the rejection of a promise that nothing awaits. */
  catchErrors(operationName: string, promise: Promise<unknown>): void;
}

const CREDENTIAL_PATTERNS = [
  /(?<=\/api\/webhook\/)[\w-]+/g,
  /(?<=(?:token|authSig|code)=)[^&\s"']+/g,
  /\beyJ[\w-]+\.[\w-]+\.[\w-]+/g,
  /\b[0-9a-f]{64,}\b/gi,
];

/** Removes credentials that a library or the hub put into an error message. */
function redactCredentials(message: string): string {
  return CREDENTIAL_PATTERNS.reduce((text, pattern) => text.replace(pattern, '[redacted]'), message);
}

export function createLog(scheduler: Scheduler): Log {
  const entries = createObservableValue<readonly LogEntry[]>([]);

  function add(message: string): void {
    const entry = { timeMs: scheduler.getTimeMs(), message: redactCredentials(message) };
    entries.set([...entries.get(), entry].slice(-MAX_ENTRY_COUNT));
  }

  function addError(operationName: string, error: unknown): void {
    const { code, message } = toAppError(error);
    add(`${operationName} failed with ${code}: ${message}`);
  }

  return {
    entries,
    add,
    addError,
    catchErrors: (operationName, promise) => void promise.catch((error: unknown) => addError(operationName, error)),
  };
}
