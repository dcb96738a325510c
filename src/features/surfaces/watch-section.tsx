import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeAgo } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useConnection, useNowMs, useObservable, useServer } from '../../runtime/hooks';
import { Notice, Section, SPACING, SwitchRow, useOverlays } from '../../ui';
import type { SensorSetting } from '../sensors/service';
import { WATCH_SENSORS, type WatchSensor } from '../watch/service';
import { NotIncludedRow, StatusRow } from './status-row';
import { describeWatchStatus } from './watch-status';

function describeSensor(sensor: WatchSensor, setting: SensorSetting | undefined, nowMs: number): string {
  if (!setting?.isEnabled) return sensor.needsWatchPermission ? 'Asks for permission on the watch' : 'Not shared';
  if (!setting.latest) {
    return sensor.needsWatchPermission ? 'Open the watch app to allow it' : 'Open the watch app to start';
  }
  const sentText = setting.sent ? `sent ${formatTimeAgo(nowMs - setting.sent.timeMs)}` : 'not sent yet';
  return `${setting.latest.state} ${sensor.unit} · ${sentText}`;
}

function SensorRow({ sensor }: { sensor: WatchSensor }): ReactNode {
  const { watch } = useRuntime();
  const { serverId } = useConnection();
  const { runReportingErrors } = useOverlays();
  const nowMs = useNowMs(30_000);
  const isDenied = useObservable(watch.settings).deniedSensorKeys.includes(sensor.key);
  const setting = useObservable(watch.sensorSettings).find(
    (candidate) => candidate.serverId === serverId && candidate.key === sensor.key,
  );
  return (
    <>
      <SwitchRow
        icon={sensor.icon}
        title={sensor.label}
        subtitle={describeSensor(sensor, setting, nowMs)}
        isOn={setting?.isEnabled ?? false}
        onChange={(isOn) => void runReportingErrors(() => watch.setSensorEnabled(serverId, sensor.key, isOn))}
      />
      {isDenied && (
        <View style={styles.hint}>
          <Notice
            kind="warning"
            icon="shield-alert-outline"
            title="Permission needed"
            message="Allow it in your watch's settings, under Apps, then switch this on again."
          />
        </View>
      )}
    </>
  );
}

function WatchSensorSection(): ReactNode {
  const server = useServer();
  const footnote =
    server?.authState === 'signedIn'
      ? `Sent to ${server.name} through this phone, about every 15 minutes.`
      : 'Nothing is sent while you are signed out.';
  return (
    <Section title="Watch sensors" footnote={footnote}>
      {WATCH_SENSORS.map((sensor) => (
        <SensorRow key={sensor.key} sensor={sensor} />
      ))}
    </Section>
  );
}

export function WatchSection(): ReactNode {
  const { watch, platform } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const { isEnabled } = useObservable(watch.settings);
  if (!platform.watch.isIncluded) {
    return (
      <Section title="Watch">
        <NotIncludedRow icon="watch" productName="Wear OS" />
      </Section>
    );
  }
  return (
    <>
      <Section title="Watch" footnote="Your sign-in stays on this phone. Alerts reach the watch with this off, too.">
        <StatusRow
          surfaceName="watch"
          icon="watch"
          readStatus={() => platform.watch.readNodes().then(describeWatchStatus)}
        />
        <SwitchRow
          icon="gesture-tap"
          title="Control from the watch"
          subtitle="A nearby watch can see and use your favourites"
          isOn={isEnabled}
          onChange={(isOn) => void runReportingErrors(() => watch.setEnabled(isOn))}
        />
      </Section>
      {isEnabled && <WatchSensorSection />}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.gap, paddingBottom: SPACING.gap } });
