import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { FocusGroup, IconButton, ListRow, RowSpinner, Section, SectionTitle, SPACING } from '../../ui';
import { PermissionHint } from '../permissions';
import type { DiscoveredHub } from './discovered-hubs';
import { findServerByUrl } from './sign-in';
import { useDiscovery } from './use-discovery';

const TITLE = 'On your network';

interface DiscoverySectionProps {
  /** The key of the hub that is being checked. */
  busyKey: string | null;
  onSelect(hub: DiscoveredHub): void;
}

export function DiscoverySection({ busyKey, onSelect }: DiscoverySectionProps): ReactNode {
  const { serverRecords } = useRuntime();
  const servers = useObservable(serverRecords);
  const { phase, hubs, restart } = useDiscovery();

  if (phase === 'denied') {
    return (
      <View style={{ gap: SPACING.gap }}>
        <SectionTitle>{TITLE}</SectionTitle>
        <PermissionHint
          icon="lan-disconnect"
          title="Local network access is off"
          message="The app needs it to find and reach a hub at home. A remote address works without it."
        />
      </View>
    );
  }
  return (
    <Section title={TITLE}>
      <FocusGroup priority="preferred">
        {hubs.map((hub) => (
          <ListRow
            key={hub.key}
            icon="home"
            tone="primary"
            title={hub.name}
            subtitle={findServerByUrl(servers, hub.origins) ? `${hub.origins[0]} · Already added` : hub.origins[0]}
            hasChevron={busyKey !== hub.key}
            isDisabled={busyKey !== null}
            trailing={busyKey === hub.key && <RowSpinner label="Connecting" />}
            onPress={() => onSelect(hub)}
          />
        ))}
      </FocusGroup>
      {hubs.length === 0 && phase === 'searching' && (
        <ListRow
          icon="radar"
          title="Looking for your hub…"
          subtitle="This takes a few seconds."
          trailing={<RowSpinner label="Searching" />}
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
