import { ActionExecutor } from '../actions/action-executor';
import { type Binding, bindingSchema } from '../actions/binding';
import type { AppError } from '../common/app-error';
import { CleanupStack } from '../common/cleanup-stack';
import { createLog } from '../common/log';
import { createObservableValue } from '../common/observable-value';
import { ConnectionManager } from '../connection/connection-manager';
import type { ConnectionContext } from '../connection/context';
import { CredentialStore } from '../connection/credentials';
import { serverSchema } from '../connection/server';
import type { Observable } from '../platform/core';
import type { Platform } from '../platform/platform';
import { Cache } from '../storage/cache';
import type { Collection } from '../storage/collection';
import type { Document } from '../storage/document';
import { openPreferences, type Preferences } from '../storage/preferences';
import { openRecordStore, type RecordStore } from '../storage/record-store';

/** What every feature's service is built on. */
export interface Core extends ConnectionContext {
  platform: Platform;
  records: RecordStore;
  preferences: Document<Preferences>;
  bindings: Collection<Binding>;
  connections: ConnectionManager;
  actions: ActionExecutor;
  /** The latest failure of the cache. It changes only with the error code, so that the UI reports each kind once. */
  cacheError: Observable<AppError | null>;
  /** Services add their subscriptions and timers here, and `runtime.stop` runs them. */
  cleanups: CleanupStack;
}

export function createCore(platform: Platform): Core {
  const log = createLog(platform.scheduler);
  const cacheError = createObservableValue<AppError | null>(null);
  const cache = new Cache(platform.databases, (error) => {
    if (error.code === cacheError.get()?.code) return;
    log.addError('The cache', error);
    cacheError.set(error);
  });
  const records = openRecordStore(platform.databases);
  const preferences = openPreferences(records);
  const bindings = records.openCollection('bindings', bindingSchema);
  const serverRecords = records.openCollection('servers', serverSchema);
  const context = { platform, log, cache, serverRecords, credentials: new CredentialStore(platform.secureStorage) };

  const connections = new ConnectionManager(context, preferences);
  const actions = new ActionExecutor(platform, connections, log);
  const cleanups = new CleanupStack();
  cleanups.add(() => connections.dispose());
  return { ...context, records, preferences, bindings, connections, actions, cacheError, cleanups };
}
