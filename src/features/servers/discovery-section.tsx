import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { IconButton, ListRow, Notice, Section, SectionTitle, SPACING } from '../../ui';
import type { DiscoveredHub } from './discovered-hubs';
import { findServerByUrl } from './sign-in';
import { useDiscovery } from './use-discovery';

const TITLE = 'On your network';

interface DiscoverySectionProps {
  /** The key of the hub that is being checked. */
  busyKey: string | null;
  onSelect(hub: DiscoveredHub): void;
}

function Spinner({ label }: { label: string }): ReactNode {
  return <ActivityIndicator size={20} aria-label={label} style={{ padding: 14 }} />;
}

export function DiscoverySection({ busyKey, onSelect }: DiscoverySectionProps): ReactNode {
  const { platform, serverRecords } = useRuntime();
  const servers = useObservable(serverRecords);
  const { phase, hubs, restart } = useDiscovery();

  if (phase === 'denied') {
    return (
      <View style={{ gap: SPACING.gap }}>
        <SectionTitle>{TITLE}</SectionTitle>
        <Notice
          kind="warning"
          icon="lan-disconnect"
          title="Local network access is off"
          message="The app needs it to find and reach a hub at home. A remote address works without it."
          action={{ label: 'Open settings', onPress: () => void platform.permissions.openSettings() }}
        />
      </View>
    );
  }
  return (
    <Section title={TITLE}>
      {hubs.map((hub) => (
        <ListRow
          key={hub.key}
          icon="home"
          tone="primary"
          title={hub.name}
          subtitle={findServerByUrl(servers, hub.origins) ? `${hub.origins[0]} · Already added` : hub.origins[0]}
          hasChevron={busyKey !== hub.key}
          isDisabled={busyKey !== null}
          trailing={busyKey === hub.key && <Spinner label="Connecting" />}
          onPress={() => onSelect(hub)}
        />
      ))}
      {hubs.length === 0 && phase === 'searching' && (
        <ListRow
          icon="radar"
          title="Looking for your hub…"
          subtitle="This takes a few seconds."
          trailing={<Spinner label="Searching" />}
        />
      )}
      {hubs.length === 0 && phase !== 'searching' && (
        <ListRow
          icon="home-search-outline"
          title={phase === 'failed' ? "Couldn't search this network" : 'No hub found'}
          subtitle="Join the same Wi-Fi as your hub, or enter its address below."
          trailing={<IconButton icon="refresh" label="Search again" onPress={restart} />}
        />
      )}
    </Section>
  );
}
