import type { AppStateStatus } from 'react-native';

import type { MockProcess } from '../mock-process';

function createSystemState() {
  return {
    apiLevel: 37,
    /** Full names, such as `android.permission.RECORD_AUDIO`. */
    grantedPermissions: new Set<string>(),
    /** The permissions that the user refuses in a prompt. The user grants every other one. */
    refusedPermissions: new Set<string>(),
    /** The permissions of each prompt shown. */
    prompts: [] as string[][],
    settingsOpenCount: 0,
  };
}

export const androidSystem = createSystemState();

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let appState: AppStateStatus;

beforeEach(() => {
  Object.assign(androidSystem, createSystemState());
  appState = 'background';
});

/** A process starts in the background, without an Activity, unless the test first sets `active`. */
export function setAppState(state: 'active' | 'background'): void {
  appState = state;
  for (const listener of [...appStateListeners]) listener(state);
}

function showPrompt(permissions: string[]): Record<string, string> {
  const { prompts, grantedPermissions, refusedPermissions } = androidSystem;
  prompts.push(permissions);
  for (const permission of permissions) if (!refusedPermissions.has(permission)) grantedPermissions.add(permission);
  return Object.fromEntries(permissions.map((name) => [name, grantedPermissions.has(name) ? 'granted' : 'denied']));
}

export function installMock(process: MockProcess): void {
  const { AppState, Linking, PermissionsAndroid, Platform } = require('react-native');
  process.onExit(() => appStateListeners.clear());

  Object.defineProperty(Platform, 'Version', { configurable: true, get: () => androidSystem.apiLevel });
  Object.defineProperty(AppState, 'currentState', { configurable: true, get: () => appState });
  AppState.addEventListener = (eventName: string, listener: (state: AppStateStatus) => void) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  PermissionsAndroid.check = async (permission: string) => androidSystem.grantedPermissions.has(permission);
  PermissionsAndroid.request = async (permission: string) => showPrompt([permission])[permission];
  PermissionsAndroid.requestMultiple = async (permissions: string[]) => showPrompt(permissions);
  Linking.openSettings = async () => {
    androidSystem.settingsOpenCount += 1;
  };
}
