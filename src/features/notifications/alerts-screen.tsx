import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useRuntime } from '../../runtime/context';
import { useServer } from '../../runtime/hooks';
import { EmptyState, Screen, Section, SwitchRow, useOverlays } from '../../ui';
import { ConnectionBanner, ServerScope } from '../controls';
import { ServerChips } from '../servers';
import { HealthSection } from './health-section';
import { useAlertController, useAlertSettings, useEnableAlerts } from './hooks';
import { NotificationPermissionHint } from './permission-hint';
import { QueueSection } from './queue-section';

function ServerAlertSettings(): ReactNode {
  const serverName = useServer()?.name;
  const controller = useAlertController();
  const settings = useAlertSettings();
  const enableAlerts = useEnableAlerts();
  const { runReportingErrors } = useOverlays();
  return (
    <>
      <ConnectionBanner />
      <Section>
        <SwitchRow
          icon="bell-ring-outline"
          title="Alerts"
          subtitle={`From ${serverName}, also with the app closed`}
          isOn={settings?.isEnabled ?? false}
          onChange={(isOn) => void runReportingErrors(() => (isOn ? enableAlerts() : controller.disable()))}
        />
      </Section>
      {settings?.isPermissionMissing && <NotificationPermissionHint />}
      {settings?.isEnabled ? (
        <>
          <HealthSection settings={settings} />
          <QueueSection settings={settings} />
          <Section title="Privacy" footnote="Pictures from your own hub always load.">
            <SwitchRow
              icon="image-outline"
              title="Load pictures from other sites"
              subtitle="Those sites can see this device's address"
              isOn={settings.loadsExternalImages}
              onChange={(isOn) =>
                void runReportingErrors(() => controller.updateSettings({ loadsExternalImages: isOn }))
              }
            />
          </Section>
        </>
      ) : (
        <EmptyState
          icon="bell-sleep"
          satelliteIcons={['doorbell', 'smoke-detector', 'garage', 'water-alert']}
          title="Alerts are off"
          message="With alerts on, your hub's automations can reach this device, with no other service in between."
        />
      )}
    </>
  );
}

/** Shows the server of the `serverId` parameter, else the selected one. */
export function AlertsScreen(): ReactNode {
  const { notifications, log } = useRuntime();
  const { serverId } = useLocalSearchParams<{ serverId?: string }>();
  useEffect(() => log.catchErrors('Checking the alert permissions', notifications.checkDevice()), [log, notifications]);
  return (
    <ServerScope serverId={serverId}>
      <Screen title="Alerts">
        <ServerChips />
        <ServerAlertSettings />
      </Screen>
    </ServerScope>
  );
}
