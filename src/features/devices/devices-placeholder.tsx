import type { ReactNode } from 'react';
import { getErrorMessage } from '../../common/error-messages';
import { useCanControl } from '../../runtime/hooks';
import { EmptyState, Skeleton } from '../../ui';
import type { DevicesResult } from './use-devices';

/** Stands in for devices that have not loaded: offline, failed or loading. */
export function DevicesPlaceholder({ error, reload }: Omit<DevicesResult, 'devices'>): ReactNode {
  if (!useCanControl()) {
    const message = 'Your devices appear once the app is connected to your hub.';
    return <EmptyState icon="cloud-off-outline" size={160} title="Not connected" message={message} />;
  }
  if (!error) return <Skeleton rowCount={6} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      size={160}
      title="Couldn't load your devices"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: reload }}
    />
  );
}
