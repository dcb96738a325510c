import type { CorePlatform } from '../../platform/core';
import { createCryptoProvider } from './crypto';
import { createDatabaseProvider } from './databases';
import { createDevice } from './device';
import { createDiscovery } from './discovery';
import { observeForeground } from './foreground';
import { observeNetwork } from './network';
import { createPermissions } from './permissions';
import { createScheduler } from './scheduler';
import { createSecureStorage } from './secure-storage';
import { createTransport } from './transport';

/** Call once per process: the adapters keep their native listeners until the process ends. */
export function createAndroidCorePlatform(): CorePlatform {
  const isForeground = observeForeground();
  // Created before the scheduler, so that the network state is renewed before a timer's callback runs.
  const network = observeNetwork(isForeground);
  return {
    scheduler: createScheduler(),
    transport: createTransport(),
    network,
    isForeground,
    databases: createDatabaseProvider(),
    secureStorage: createSecureStorage(),
    crypto: createCryptoProvider(),
    permissions: createPermissions(),
    device: createDevice(),
    discovery: createDiscovery(),
  };
}
