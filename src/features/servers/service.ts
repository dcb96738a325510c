import { createObservableValue, type ObservableValue } from '../../common/observable-value';
import type { Server } from '../../connection/server';
import type { Observable } from '../../platform/core';
import type { Core } from '../../runtime/core';
import { addServer } from './add-server';
import type { HubTarget } from './find-hub';
import { monitorRegistrations } from './registration-monitor';
import { renewRegistration } from './registration';
import { deleteServer, type DeletionResult, signOut, type SignOutResult } from './remove-server';
import type { ServerSettings } from './server-form';
import type { SignIn } from './sign-in';

export { watchUserChanges } from './watch-user-changes';

export interface ServerService {
  /** The hub that is being added. It is not a route parameter, so that a link cannot choose where the user signs in. */
  pendingTarget: ObservableValue<HubTarget | null>;
  pendingSignIn: ObservableValue<SignIn | null>;
  /** The `registrationId` of each registration that was deleted on its hub. */
  deletedRegistrationIds: Observable<ReadonlySet<string>>;
  /** A retry that repeats `deviceId` replaces the registration of the failed attempt. */
  addServer(signIn: SignIn, deviceName: string, deviceId?: string): Promise<Server>;
  selectServer(serverId: string): void;
  saveSettings(serverId: string, settings: Omit<ServerSettings, 'deviceName'>): Promise<void>;
  renewRegistration(serverId: string): Promise<void>;
  signOut(serverId: string): Promise<SignOutResult>;
  deleteServer(serverId: string): Promise<DeletionResult>;
}

async function saveSettings(
  { credentials, serverRecords, connections }: Core,
  serverId: string,
  { headers, ...fields }: Omit<ServerSettings, 'deviceName'>,
): Promise<void> {
  const savedHeaders = (await credentials.get(serverId).catch(() => null))?.headers ?? {};
  const hasNewHeaders = JSON.stringify(headers) !== JSON.stringify(savedHeaders);
  if (hasNewHeaders) await credentials.update(serverId, () => ({ headers }));
  serverRecords.update(serverId, fields);
  if (hasNewHeaders) connections.get(serverId).reconnect();
}

export function createServerService(core: Core): ServerService {
  return {
    pendingTarget: createObservableValue<HubTarget | null>(null),
    pendingSignIn: createObservableValue<SignIn | null>(null),
    deletedRegistrationIds: monitorRegistrations(core),
    addServer: (signIn, deviceName, deviceId) => addServer(core, signIn, deviceName, deviceId),
    selectServer: (serverId) => {
      if (core.connections.selected.get()?.serverId === serverId) return;
      core.preferences.update({ selectedServerId: serverId, selectedDashboardId: null });
    },
    saveSettings: (serverId, settings) => saveSettings(core, serverId, settings),
    renewRegistration: (serverId) => renewRegistration(core, serverId),
    signOut: (serverId) => signOut(core, serverId),
    deleteServer: (serverId) => deleteServer(core, serverId),
  };
}
