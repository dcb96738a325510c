import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { ListRow, SwitchRow, useOverlays } from '../../ui';

const DELAY_OPTIONS = [
  { delayMs: 0, label: 'As soon as you leave the app' },
  { delayMs: 60_000, label: 'After 1 minute away' },
  { delayMs: 300_000, label: 'After 5 minutes away' },
];

export function AppLockRows(): ReactNode {
  const { appLock, deviceSettings } = useRuntime().settings;
  const { runReportingErrors, showSnackbar, showMenu } = useOverlays();
  const { isAppLockEnabled, lockDelayMs } = useObservable(deviceSettings);

  async function setEnabled(isEnabled: boolean): Promise<void> {
    const result = await appLock.setEnabled(isEnabled);
    if (isEnabled && result === 'unavailable')
      showSnackbar("Set a PIN, pattern or password in Android's settings first.");
  }

  function showDelayMenu(): void {
    const items = DELAY_OPTIONS.map(({ delayMs, label }) => ({
      title: label,
      isSelected: delayMs === lockDelayMs,
      onPress: () => void runReportingErrors(() => deviceSettings.update({ lockDelayMs: delayMs })),
    }));
    showMenu('Lock again', items);
  }

  return (
    <>
      <SwitchRow
        icon="fingerprint"
        title="App lock"
        subtitle="Fingerprint, face or PIN. Widgets and tiles keep working."
        isOn={isAppLockEnabled}
        onChange={(isOn) => void runReportingErrors(() => setEnabled(isOn))}
      />
      {isAppLockEnabled && (
        <ListRow
          icon="timer-lock-outline"
          title="Lock again"
          subtitle={DELAY_OPTIONS.find(({ delayMs }) => delayMs === lockDelayMs)?.label}
          hasChevron
          onPress={showDelayMenu}
        />
      )}
    </>
  );
}
