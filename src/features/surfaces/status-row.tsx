import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { ListRow } from '../../ui';

const POLL_INTERVAL_MS = 3_000;

export interface StatusText {
  title: string;
  subtitle: string;
  isConnected: boolean;
}

interface StatusRowProps {
  surfaceName: 'car' | 'watch';
  icon: string;
  readStatus(): Promise<StatusText>;
}

/** Shows a connection status, and reads it again at intervals while the app is visible. */
export function StatusRow({ surfaceName, icon, readStatus }: StatusRowProps): ReactNode {
  const isForeground = useObservable(useRuntime().platform.isForeground);
  const { data, isError } = useQuery({
    queryKey: ['surfaceStatus', surfaceName],
    queryFn: readStatus,
    refetchInterval: isForeground && POLL_INTERVAL_MS,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  if (isError) return <ListRow icon={icon} tone="transition" title="Status unknown" subtitle="Checking again…" />;
  if (!data) return <ListRow icon={icon} title="Checking…" subtitle={`Looking for your ${surfaceName}`} />;
  return (
    <ListRow icon={icon} tone={data.isConnected ? 'secure' : 'neutral'} title={data.title} subtitle={data.subtitle} />
  );
}

export function NotIncludedRow({ icon, productName }: { icon: string; productName: string }): ReactNode {
  return (
    <ListRow
      icon={icon}
      title="Not in this build"
      subtitle={`This copy of the app was built without ${productName}.`}
    />
  );
}
