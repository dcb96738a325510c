import type { Log } from '../common/log';
import type { CorePlatform } from '../platform/core';
import type { Cache } from '../storage/cache';
import type { Collection } from '../storage/collection';
import type { CredentialStore } from './credentials';
import type { Server } from './server';

/** What the connections of all servers share. */
export interface ConnectionContext {
  platform: CorePlatform;
  log: Log;
  cache: Cache;
  serverRecords: Collection<Server>;
  credentials: CredentialStore;
}
