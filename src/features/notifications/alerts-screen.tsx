import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/context';
import { useConnection, useObservable } from '../../runtime/hooks';
import { ButtonRow, Chip, EmptyState, Screen, Section, SwitchRow, useOverlays } from '../../ui';
import { ConnectionBanner, ServerScope } from '../controls';
import { HealthSection } from './health-section';
import { useAlertController, useAlertSettings } from './hooks';
import { NotificationPermissionHint } from './permission-hint';
import { QueueSection } from './queue-section';

function ServerAlertSettings(): ReactNode {
  const { notifications, serverRecords } = useRuntime();
  const serverName = serverRecords.getById(useConnection().serverId)?.name;
  const controller = useAlertController();
  const settings = useAlertSettings();
  const { runReportingErrors } = useOverlays();

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (!isEnabled) controller.disable();
    else if (await controller.enable()) await notifications.requestBatteryExemption();
  }

  return (
    <>
      <ConnectionBanner />
      <Section>
        <SwitchRow
          icon="bell-ring-outline"
          title="Alerts"
          subtitle={`From ${serverName}, also with the app closed`}
          isOn={settings?.isEnabled ?? false}
          onChange={(isOn) => void runReportingErrors(() => setEnabled(isOn))}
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
              subtitle="Those sites can see this phone's address"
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
          message="With alerts on, your hub's automations can reach this phone, with no other service in between."
        />
      )}
    </>
  );
}

/** The `serverId` parameter chooses which server's settings show first. */
export function AlertsScreen(): ReactNode {
  const { connections, serverRecords, notifications, log } = useRuntime();
  const { serverId: requestedId } = useLocalSearchParams<{ serverId?: string }>();
  const [chosenId, setChosenId] = useState(requestedId);
  const allConnections = useObservable(connections.all);
  const selectedConnection = useObservable(connections.selected);
  const serverId = (allConnections.find((item) => item.serverId === chosenId) ?? selectedConnection)?.serverId;
  const options = allConnections.map((item) => ({
    value: item.serverId,
    label: serverRecords.getById(item.serverId)?.name ?? '',
  }));
  useEffect(() => log.catchErrors('Checking the alert permissions', notifications.checkDevice()), [log, notifications]);

  return (
    <Screen title="Alerts">
      {options.length > 1 && (
        <ButtonRow>
          {options.map(({ value, label }) => (
            <Chip key={value} label={label} isSelected={value === serverId} onPress={() => setChosenId(value)} />
          ))}
        </ButtonRow>
      )}
      <ServerScope serverId={serverId}>
        <ServerAlertSettings />
      </ServerScope>
    </Screen>
  );
}
