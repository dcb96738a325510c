import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { PermissionName, Permissions } from '../../platform/core';

/** The permissions of one system prompt. All of them are required. */
interface PermissionPrompt {
  permissions: Permission[];
  minApiLevel?: number;
}

// Android 12 ignores a request for precise location that omits approximate location.
const LOCATION_PROMPT: PermissionPrompt = {
  permissions: ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION'],
};

const PROMPTS: Record<PermissionName, PermissionPrompt[]> = {
  localNetwork: [{ permissions: ['android.permission.ACCESS_LOCAL_NETWORK'], minApiLevel: 37 }],
  location: [LOCATION_PROMPT],
  // Android 11 ignores a request that combines foreground and background location.
  backgroundLocation: [
    LOCATION_PROMPT,
    { permissions: ['android.permission.ACCESS_BACKGROUND_LOCATION'], minApiLevel: 29 },
  ],
  notifications: [{ permissions: ['android.permission.POST_NOTIFICATIONS'], minApiLevel: 33 }],
  activityRecognition: [{ permissions: ['android.permission.ACTIVITY_RECOGNITION'], minApiLevel: 29 }],
  microphone: [{ permissions: ['android.permission.RECORD_AUDIO'] }],
};

function getPrompts(name: PermissionName): PermissionPrompt[] {
  return PROMPTS[name].filter(({ minApiLevel = 0 }) => Number(Platform.Version) >= minApiLevel);
}

async function areAllGranted(permissions: Permission[]): Promise<boolean> {
  const results = await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)));
  return results.every(Boolean);
}

async function requestPermission(name: PermissionName): Promise<boolean> {
  for (const { permissions } of getPrompts(name)) {
    if (await areAllGranted(permissions)) continue;
    const results = await PermissionsAndroid.requestMultiple(permissions);
    if (permissions.some((permission) => results[permission] !== 'granted')) return false;
  }
  return true;
}

export function createPermissions(): Permissions {
  return {
    isGranted: (name) => areAllGranted(getPrompts(name).flatMap((prompt) => prompt.permissions)),
    request: requestPermission,
    openSettings: () => Linking.openSettings(),
  };
}
