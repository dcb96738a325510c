import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../common/error-messages';
import { isOnline } from '../../connection/connection-status';
import { useRuntime } from '../../runtime/context';
import { useConnection, useConnectionStatus, useObservable, useServer } from '../../runtime/hooks';
import { type Action, Button, ButtonListRow, Notice, Section, useOverlays } from '../../ui';
import { type AlertSettings, getQueueState, isRegistrationCurrent } from './alert-settings';
import { useAlertController } from './hooks';

interface HealthCheck {
  title: string;
  subtitle: string;
  state: 'healthy' | 'waiting' | 'failing';
  fix?: Action;
}

const CHECK_STYLES = {
  healthy: { icon: 'check', tone: 'secure' },
  waiting: { icon: 'timer-sand', tone: 'neutral' },
  failing: { icon: 'alert-outline', tone: 'transition' },
} as const;

function useChannelCheck(settings: AlertSettings): HealthCheck {
  const connection = useConnection();
  const connectionStatus = useConnectionStatus();
  const channelStatus = useObservable(useAlertController().status);
  const server = useServer();
  const title = 'Connection to your hub';
  if (channelStatus.state === 'failed') {
    const fix = { label: 'Retry', onPress: () => connection.reconnect() };
    return { title, subtitle: getErrorMessage(channelStatus.error), state: 'failing', fix };
  }
  if (channelStatus.state === 'open' && server && isRegistrationCurrent(settings, server)) {
    return { title, subtitle: 'Listening for alerts', state: 'healthy' };
  }
  // The connection banner above offers the way on.
  const isConnecting = connectionStatus.state === 'connecting' || isOnline(connectionStatus);
  return isConnecting
    ? { title, subtitle: 'Connecting…', state: 'waiting' }
    : { title, subtitle: 'Not connected', state: 'failing' };
}

function useDeviceChecks(): HealthCheck[] {
  const { notifications, platform } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const isServiceRunning = useObservable(platform.notifications.pushService.isRunning);
  const isSignedIn = useServer()?.authState === 'signedIn';
  const health = useObservable(notifications.deviceHealth);
  if (!health) return [];

  /** A check fails when it has a `problem`, and `fix` is its remedy. */
  function createCheck(title: string, healthyText: string, problem: string | false, fix: Action): HealthCheck {
    if (!problem) return { title, subtitle: healthyText, state: 'healthy' };
    const reportingFix = { label: fix.label, onPress: () => void runReportingErrors(fix.onPress) };
    return { title, subtitle: problem, state: 'failing', fix: reportingFix };
  }

  const blockedNames = health.blockedChannelNames.join(', ');
  const batteryCheck = createCheck(
    'Battery use',
    'Unrestricted, so alerts arrive while the device sleeps',
    !health.isBatteryExempt && 'Optimised, so Android delays alerts while the device sleeps',
    { label: 'Allow', onPress: () => notifications.requestBatteryExemption() },
  );
  const serviceCheck = createCheck(
    'Background service',
    'Running, also after the device restarts',
    !isServiceRunning && 'Stopped, so alerts arrive only while the app is open',
    { label: 'Start', onPress: () => notifications.checkDevice() },
  );
  return [
    createCheck('Notifications', 'Allowed', blockedNames && `Blocked in the system settings: ${blockedNames}`, {
      label: 'Open',
      onPress: () => platform.permissions.openSettings(),
    }),
    ...(platform.device.info.isTv ? [] : [batteryCheck]),
    ...(isSignedIn ? [serviceCheck] : []),
  ];
}

function TestAlertButton({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const controller = useAlertController();
  const [result, setResult] = useState<'sending' | 'arrived' | { failure: string } | null>(null);

  function sendTestAlert(): void {
    setResult('sending');
    controller.sendTestAlert().then(
      () => setResult('arrived'),
      (error: unknown) => setResult({ failure: getErrorMessage(error) }),
    );
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="bell-ring-outline"
        label="Send a test alert"
        isDisabled={isDisabled}
        isBusy={result === 'sending'}
        onPress={sendTestAlert}
      />
      {result === 'arrived' && !isDisabled && (
        <Notice kind="success" icon="check-circle-outline" title="The test alert arrived" />
      )}
      {result && typeof result === 'object' && (
        <Notice
          kind="error"
          icon="alert-circle-outline"
          title="The test alert didn't arrive"
          message={result.failure}
        />
      )}
    </>
  );
}

/** Shows each condition of delivery with its fix, and tests the whole path. */
export function HealthSection({ settings }: { settings: AlertSettings }): ReactNode {
  const channelCheck = useChannelCheck(settings);
  const checks = [channelCheck, ...useDeviceChecks()];
  const isQueueBroken = ['automationOff', 'automationMissing'].includes(getQueueState(settings));
  const isFailing = isQueueBroken || checks.some(({ state }) => state === 'failing');
  const summary = channelCheck.state === 'waiting' ? 'Checking delivery' : 'Delivery is healthy';
  return (
    <>
      <Section title={isFailing ? 'Delivery needs attention' : summary}>
        {checks.map(({ title, subtitle, state, fix }) => (
          <ButtonListRow key={title} title={title} subtitle={subtitle} {...CHECK_STYLES[state]} button={fix} />
        ))}
      </Section>
      <TestAlertButton isDisabled={channelCheck.state !== 'healthy'} />
    </>
  );
}
