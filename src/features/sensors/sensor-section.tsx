import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeAgo } from '../../entities';
import type { SensorState } from '../../hub/sensors';
import { useRuntime } from '../../runtime/context';
import { useNowMs, useObservable } from '../../runtime/hooks';
import { Section, SPACING, SwitchRow, useOverlays } from '../../ui';
import { PermissionHint } from '../permissions';
import { PHONE_SENSORS, type PhoneSensor } from './phone-sensors';
import type { SensorSetting } from './sensor-setting';

interface SensorRowProps {
  serverId: string;
  sensor: PhoneSensor;
  setting: SensorSetting | undefined;
  state: SensorState | undefined;
  isSupported: boolean;
  nowMs: number;
}

function describeSensor({ sensor, setting, state, isSupported, nowMs }: SensorRowProps, locale: string): string {
  if (!isSupported) return 'Not available on this device';
  const shownState = state === undefined ? setting?.latest?.state : state;
  const valueText = shownState === undefined || shownState === null ? null : sensor.formatState(shownState, locale);
  if (!setting?.isEnabled) return sensor.permissionText?.request ?? valueText ?? 'Unknown';
  const sentText = setting.sent ? `sent ${formatTimeAgo(nowMs - setting.sent.timeMs)}` : 'not sent yet';
  return `${valueText ?? 'Unknown'} · ${sentText}`;
}

function SensorRow(props: SensorRowProps): ReactNode {
  const { serverId, sensor, setting, isSupported } = props;
  const { sensors, platform } = useRuntime();
  const { runReportingErrors } = useOverlays();
  return (
    <>
      <SwitchRow
        icon={sensor.icon}
        title={sensor.name}
        subtitle={describeSensor(props, platform.device.info.locale)}
        isOn={setting?.isEnabled ?? false}
        isDisabled={!isSupported}
        onChange={(isOn) => void runReportingErrors(() => sensors.setEnabled(serverId, sensor.key, isOn))}
      />
      {setting?.isPermissionDenied && sensor.permissionText && (
        <View style={styles.hint}>
          <PermissionHint message={sensor.permissionText.hint} />
        </View>
      )}
    </>
  );
}

export function SensorSection({ serverId }: { serverId: string }): ReactNode {
  const { sensors, platform } = useRuntime();
  const settings = useObservable(sensors.settings);
  const states = useObservable(sensors.states);
  const nowMs = useNowMs(30_000);
  const [hasStepCounter] = useState(() => platform.sensors.hasStepCounter());
  useEffect(() => sensors.watchStates(), [sensors]);
  return (
    <Section
      title="Sensors"
      footnote="A change is sent at most every 15 minutes, and the battery level whenever it moves by 5 %. A sensor that you switch off shows as unavailable on your hub."
    >
      {PHONE_SENSORS.map((sensor) => (
        <SensorRow
          key={sensor.key}
          serverId={serverId}
          sensor={sensor}
          setting={settings.find((setting) => setting.serverId === serverId && setting.key === sensor.key)}
          state={states[sensor.key]}
          isSupported={sensor.source !== 'stepCounter' || hasStepCounter}
          nowMs={nowMs}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.gap } });
