import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useObservable } from '../../src/runtime/hooks';
import { Chip, DARK_PALETTE } from '../../src/ui';
import { FAKE_WATCH, type FakeWatchPlatform } from '../fake-platform/watch';
import { PanelGroup, type PanelProps } from './panel-controls';
import { SurfaceButton, SurfaceMessage, useSurfaceSession } from './surface-preview';

const SENSOR_VALUES = { watch_battery_level: 64, watch_steps: 5230, watch_heart_rate: 68 };

const STATUS_TEXTS = {
  ready: 'Favourites',
  empty: 'No favourites yet. Choose some in the app on your phone.',
  offline: 'Your hub is offline.',
  signedOut: 'Sign in to your hub on your phone.',
  disabled: 'On your phone, switch on the watch in Settings, under Car, watch & TV.',
};

function WatchScreen({ watch }: { watch: FakeWatchPlatform }): ReactNode {
  const snapshot = useObservable(watch.snapshot);
  const { overlay, runItem } = useSurfaceSession(watch);
  if (!snapshot) return <SurfaceMessage text="Asking your phone…" />;
  if (overlay) return overlay;
  return (
    <>
      <SurfaceMessage text={STATUS_TEXTS[snapshot.status]} />
      {snapshot.items.map((item) => (
        <SurfaceButton
          key={item.id}
          item={item}
          style={styles.row}
          onPress={item.hasAction && snapshot.status === 'ready' ? () => runItem(item) : undefined}
        />
      ))}
    </>
  );
}

export function WatchPanel({ platform: { watch } }: PanelProps): ReactNode {
  const [isAppOpen, setIsAppOpen] = useState(false);
  const isNearby = useObservable(watch.nodes)?.some((node) => node.isNearby) ?? false;
  return (
    <PanelGroup title="Watch" footnote="Drawn from the watch's messages.">
      <Chip label="Open the watch app" isSelected={isAppOpen} onPress={() => setIsAppOpen(!isAppOpen)} />
      <Chip
        label="Nearby"
        isSelected={isNearby}
        onPress={() => watch.nodes.set([{ ...FAKE_WATCH, isNearby: !isNearby }])}
      />
      <Chip label="Report sensors" onPress={() => watch.reportSensors(SENSOR_VALUES)} />
      <Chip label="Deny heart rate" onPress={() => watch.reportSensors({}, ['watch_heart_rate'])} />
      {isAppOpen && (
        <ScrollView
          role="region"
          aria-label="Watch screen"
          style={styles.screen}
          contentContainerStyle={styles.content}
        >
          {isNearby ? (
            <WatchScreen watch={watch} />
          ) : (
            <SurfaceMessage text="Can't reach your phone. Keep it nearby, with Bluetooth on." />
          )}
        </ScrollView>
      )}
    </PanelGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 0, width: 228, height: 228, borderRadius: 114, backgroundColor: DARK_PALETTE.page },
  content: { flexGrow: 1, paddingHorizontal: 18, paddingVertical: 22, gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 56, paddingHorizontal: 14, borderRadius: 28 },
});
