import { type ReactNode, useSyncExternalStore } from 'react';
import type { NfcState } from '../../platform/nfc';
import { useRuntime } from '../../runtime/context';
import { Notice } from '../../ui';
import { describeWriteFailure } from './write-tag';

/** Reads the state again when the user returns from the system's settings. */
export function useNfcState(): NfcState {
  const { isForeground, nfc } = useRuntime().platform;
  return useSyncExternalStore(isForeground.subscribe, () => nfc.getState());
}

/** Explains why tags do not work on this phone. Renders nothing when they do. */
export function NfcNotice(): ReactNode {
  const { nfc } = useRuntime().platform;
  const state = useNfcState();
  const openSettings = (): void => nfc.openSettings();
  if (state === 'on') return null;
  if (state === 'missing')
    return <Notice kind="warning" icon="nfc-variant-off" {...describeWriteFailure({ status: 'nfcMissing' })} />;
  if (state === 'off') {
    const action = { label: 'Turn on', onPress: openSettings };
    return (
      <Notice kind="warning" icon="nfc-variant-off" {...describeWriteFailure({ status: 'nfcOff' })} action={action} />
    );
  }
  return (
    <Notice
      kind="warning"
      icon="nfc-variant-off"
      title="Tags are blocked"
      message="Android is set to ignore this app's tags."
      action={{ label: 'Allow', onPress: openSettings }}
    />
  );
}
