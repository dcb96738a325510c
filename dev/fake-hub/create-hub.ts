import { registerAlertQueue } from './alert-queue';
import { registerConfig } from './api/config';
import { registerEntityServices } from './api/entity-services';
import { registerEvents } from './api/events';
import { registerFrontend } from './api/frontend';
import { registerPersistentNotifications } from './api/persistent-notifications';
import { registerRegistries } from './api/registries';
import { registerServices } from './api/services';
import { registerStates } from './api/states';
import { registerTags } from './api/tags';
import { registerWebhooks } from './api/webhooks';
import { registerAssist } from './assist';
import { registerAuth } from './auth';
import { registerConfigFlows } from './config-flows';
import { Hub } from './core/hub';
import { registerEntityCommands } from './entity-commands';
import { registerHistory } from './history';
import type { FakeHome } from './home/types';
import { registerLovelace } from './lovelace';
import { registerMobileApp } from './mobile-app';

/** A module can replace a command, route or service of the modules before it. */
const MODULES = [
  registerAuth,
  registerConfig,
  registerEvents,
  registerStates,
  registerServices,
  registerEntityServices,
  registerRegistries,
  registerFrontend,
  registerPersistentNotifications,
  registerTags,
  registerWebhooks,
  registerMobileApp,
  registerAlertQueue,
  registerHistory,
  registerAssist,
  registerConfigFlows,
  registerLovelace,
  registerEntityCommands,
];

export function createHub(home: FakeHome, version: string): Hub {
  const hub = new Hub(home, version);
  for (const registerModule of MODULES) registerModule(hub);
  return hub;
}
