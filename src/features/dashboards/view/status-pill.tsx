import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ConnectionStatus } from '../../../connection/connection-status';
import type { Tone } from '../../../entities';
import { useConnection, useSelector } from '../../../runtime/hooks';
import { Chip } from '../../../ui';

/** `ConnectionBanner` explains the other states. */
const PILLS: Partial<Record<ConnectionStatus['state'], { label: string; icon: string; tone: Tone }>> = {
  local: { label: 'Local', icon: 'home-circle', tone: 'secure' },
  remote: { label: 'Remote', icon: 'earth', tone: 'cool' },
  cloud: { label: 'Cloud', icon: 'cloud', tone: 'cool' },
  connecting: { label: 'Connecting', icon: 'sync', tone: 'neutral' },
};

/** How the hub is reached. It opens the server's settings. */
export function StatusPill(): ReactNode {
  const { serverId, status } = useConnection();
  const pill = useSelector(status, ({ state }) => PILLS[state]);
  return pill && <Chip {...pill} onPress={() => router.push(`/servers/${serverId}`)} />;
}
