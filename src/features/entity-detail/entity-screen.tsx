import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack } from '../../ui';
import { ServerScope } from '../controls';
import { EntityDetail } from './entity-detail';

export function EntityScreen(): ReactNode {
  const { entityId, serverId } = useLocalSearchParams<{ entityId: string; serverId?: string }>();
  return (
    <ServerScope serverId={serverId}>
      <EntityDetail entityId={entityId} onClose={navigateBack} />
    </ServerScope>
  );
}
