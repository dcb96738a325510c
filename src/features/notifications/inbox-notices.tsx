import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../runtime/context';
import { useConnection } from '../../runtime/hooks';
import { Button, ButtonRow, Notice, SPACING, useOverlays } from '../../ui';
import { ConnectionBanner } from '../controls';
import { type AlertSettings, getQueueState } from './alert-settings';
import { useAlertController, useAlertSettings } from './hooks';
import { InboxCard } from './inbox-card';
import { formatOutage } from './inbox-items';

export function openAlertSettings(serverId: string): void {
  router.push({ pathname: '/alerts', params: { serverId } });
}

function OutageCard({ settings, nowMs }: { settings: AlertSettings; nowMs: number }): ReactNode {
  const { locale } = useRuntime().platform.device.info;
  const controller = useAlertController();
  const { runReportingErrors } = useOverlays();
  const hasQueue = getQueueState(settings) === 'ready';
  const dismiss = (): void => void runReportingErrors(() => controller.updateSettings({ outages: [] }));
  return (
    <InboxCard
      icon="bell-alert-outline"
      tone="transition"
      title="You may have missed alerts"
      message="This device was out of reach, and your hub kept no alerts for it."
      caption={settings.outages.map((outage) => formatOutage(outage, nowMs, locale)).join('\n')}
      removal={{ label: 'Dismiss the report of missed alerts', onPress: dismiss }}
    >
      {!hasQueue && (
        <ButtonRow>
          <Button variant="tonal" label="Keep missed alerts" onPress={() => openAlertSettings(settings.serverId)} />
        </ButtonRow>
      )}
    </InboxCard>
  );
}

/** Explains why alerts of the server in scope do not arrive, or did not. */
export function InboxNotices({ nowMs, isInboxEmpty }: { nowMs: number; isInboxEmpty: boolean }): ReactNode {
  const { serverId } = useConnection();
  const settings = useAlertSettings();
  const queueState = settings?.isEnabled && getQueueState(settings);
  const openSettings = (): void => openAlertSettings(serverId);
  return (
    <View style={{ gap: SPACING.gap }}>
      <ConnectionBanner />
      {!settings?.isEnabled && (!isInboxEmpty || settings?.isPermissionMissing) && (
        <Notice
          kind="warning"
          icon="bell-off-outline"
          title="Alerts are off"
          message={settings?.isPermissionMissing ? "This app isn't allowed to show notifications." : undefined}
          action={{ label: 'Turn on', onPress: openSettings }}
        />
      )}
      {(queueState === 'automationOff' || queueState === 'automationMissing') && (
        <Notice
          kind="warning"
          icon="tray-alert"
          title="Missed alerts aren't being kept"
          action={{ label: 'Fix', onPress: openSettings }}
        />
      )}
      {settings && settings.outages.length > 0 && <OutageCard settings={settings} nowMs={nowMs} />}
    </View>
  );
}
