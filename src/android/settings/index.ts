import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Share } from 'react-native';

import { CompanionPrivacy } from '../../../modules/companion-privacy';
import type { AuthenticationResult, SettingsPlatform } from '../../platform/settings';
import { pickFile, saveFile, shareFile } from './files';

const KEEP_AWAKE_TAG = 'keepScreenOn';

/** Only the enrolled level yields `unavailable`, which unlocks the app: a failing sensor must not. */
async function authenticate(title: string): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  const { success } = await authenticateAsync({ promptMessage: title, disableDeviceFallback: false });
  return success ? 'success' : 'cancelled';
}

export function createAndroidSettingsPlatform(): SettingsPlatform {
  return {
    authenticate,
    setRecentsPreviewHidden: (isHidden) => CompanionPrivacy.setRecentsPreviewHidden(isHidden),
    setKeepScreenOn: (isOn) => (isOn ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG)),
    pickFile,
    saveFile,
    shareFile,
    shareText: async (message) => void (await Share.share({ message })),
  };
}
