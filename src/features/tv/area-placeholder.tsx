import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isOnline } from '../../connection/connection-status';
import { useCanControl, useConnection, useConnectionStatus, useServer } from '../../runtime/hooks';
import { ButtonListRow, Section, Skeleton } from '../../ui';

const AREA_CARD_HEIGHT = 124;

/** Replaces the row of areas while it loads, or when there are none. `isEmpty` is false until the areas are known. */
export function AreaPlaceholder({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const { serverId } = useConnection();
  const isAdmin = useServer()?.userIsAdmin;
  const isLive = isOnline(useConnectionStatus());
  if (!useCanControl()) {
    return (
      <Section>
        <ButtonListRow
          icon="home-search-outline"
          title="Nothing to show yet"
          subtitle="Your areas and cameras appear once this TV has reached your hub."
          button={{ label: 'Check server settings', onPress: () => router.push(`/servers/${serverId}`) }}
        />
      </Section>
    );
  }
  if (!isEmpty || !isLive) return <Skeleton rowCount={1} columnCount={4} rowHeight={AREA_CARD_HEIGHT} />;
  return (
    <Section>
      <ButtonListRow
        icon="home-outline"
        tone="primary"
        title="No devices yet"
        subtitle="Devices that are set up on your hub appear here, by area."
        button={
          isAdmin ? { label: 'Set up a device', icon: 'plus', onPress: () => router.push('/devices') } : undefined
        }
      />
    </Section>
  );
}
