import { useEffect } from 'react';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';

/** Applies the settings that belong to the Activity's window, which can be recreated while the process lives. */
export function useWindowSettings(): void {
  const { platform, settings, log } = useRuntime();
  const { isAppLockEnabled, isScreenKeptOn } = useObservable(settings.deviceSettings);

  useEffect(() => {
    log.catchErrors('Setting the Recents preview', platform.settings.setRecentsPreviewHidden(isAppLockEnabled));
  }, [platform, log, isAppLockEnabled]);

  useEffect(() => {
    if (!isScreenKeptOn) return;
    log.catchErrors('Keeping the screen on', platform.settings.setKeepScreenOn(true));
    return () => log.catchErrors('Releasing the screen', platform.settings.setKeepScreenOn(false));
  }, [platform, log, isScreenKeptOn]);
}
