import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeAgo } from '../../entities';
import { findActiveZone } from '../../hub/location';
import { useRuntime } from '../../runtime/context';
import { useNowMs, useObservable, useSelector } from '../../runtime/hooks';
import { Icon, Notice, Section, SegmentedControl, Text, useOverlays } from '../../ui';
import { PermissionHint } from '../permissions';
import { getCurrentZones, type LocationMode, type LocationSetting } from './location-setting';

const MODE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'zonesOnly', label: 'Zones only' },
  { value: 'background', label: 'Background' },
] as const;

const MODE_DESCRIPTIONS: Record<LocationMode, string> = {
  off: 'Your hub is not told where you are. The other choices work with the app closed, so they ask you to allow location all the time.',
  zonesOnly: 'Your hub learns when you arrive at or leave a zone. It never gets your coordinates.',
  background:
    'Your hub gets your position when you move more than 100 m, at most every 5 minutes, and when you arrive at or leave a zone.',
};

function describePosition(setting: LocationSetting): { icon: string; label: string } {
  if (setting.presence.zoneIds === null) return { icon: 'map-marker-question-outline', label: 'No position yet' };
  const zone = findActiveZone(getCurrentZones(setting));
  const accuracyText = setting.fix ? ` · ±${Math.ceil(setting.fix.accuracyM)} m` : '';
  return {
    icon: zone ? 'map-marker-check-outline' : 'map-marker-outline',
    label: `${zone?.name ?? 'Away'}${accuracyText}`,
  };
}

function PositionRow({ setting }: { setting: LocationSetting }): ReactNode {
  const nowMs = useNowMs(30_000);
  const { icon, label } = describePosition(setting);
  return (
    <View style={styles.positionRow}>
      <Icon name={icon} size={22} />
      <Text variant="name" style={styles.positionLabel}>
        {label}
      </Text>
      <Text variant="state" isSecondary>
        {setting.sent ? `Sent ${formatTimeAgo(nowMs - setting.sent.timeMs)}` : 'Not sent yet'}
      </Text>
    </View>
  );
}

export function LocationSection({ serverId }: { serverId: string }): ReactNode {
  const { location } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const setting = useSelector(location.settings, (settings) => settings.find(({ id }) => id === serverId));
  const isProviderEnabled = useObservable(location.isProviderEnabled);
  const mode = setting?.mode ?? 'off';

  function changeMode(newMode: LocationMode): void {
    if (newMode !== mode) void runReportingErrors(() => location.setMode(serverId, newMode));
  }

  return (
    <Section isPadded title="Location">
      <SegmentedControl label="Location" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      <Text variant="state" isSecondary style={styles.description}>
        {MODE_DESCRIPTIONS[mode]}
      </Text>
      {setting && mode !== 'off' && <PositionRow setting={setting} />}
      {setting?.isPermissionDenied && <PermissionHint message="Allow precise location all the time to share it." />}
      {mode !== 'off' && !isProviderEnabled && (
        <Notice
          kind="warning"
          icon="map-marker-off-outline"
          title="Location is off on this device"
          message="Switch it on in Quick Settings to keep your hub up to date."
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: 4 },
  positionRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  positionLabel: { flexGrow: 1, flexShrink: 1 },
});
