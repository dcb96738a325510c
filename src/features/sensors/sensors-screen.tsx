import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useConnection, useConnectionStatus } from '../../runtime/hooks';
import { Notice, Screen } from '../../ui';
import { ServerScope, openSignIn } from '../controls';
import { LocationSection } from '../location';
import { ServerChips } from '../servers';
import { SensorSection } from './sensor-section';

function SharingNotice(): ReactNode {
  const { serverId } = useConnection();
  const { state } = useConnectionStatus();
  if (state === 'signedOut' || state === 'authFailed') {
    return (
      <Notice
        kind="warning"
        icon="account-lock-outline"
        title="Sharing is paused"
        message="Nothing is sent while you are signed out."
        action={{ label: 'Sign in', onPress: () => openSignIn(serverId) }}
      />
    );
  }
  if (state === 'offline') {
    return (
      <Notice
        kind="warning"
        icon="cloud-off-outline"
        title="Your hub is offline"
        message="The newest values are kept and sent when it is back."
      />
    );
  }
  return <Notice icon="shield-lock-outline" title="What you share goes to your hub and nowhere else." />;
}

function SensorSettings(): ReactNode {
  const { serverId } = useConnection();
  return (
    <Screen title="Sensors & location">
      <ServerChips />
      <SharingNotice />
      <LocationSection serverId={serverId} />
      <SensorSection serverId={serverId} />
    </Screen>
  );
}

/** Shows the server of the `serverId` parameter, else the selected one. */
export function SensorsScreen(): ReactNode {
  const { serverId } = useLocalSearchParams<{ serverId?: string }>();
  return (
    <ServerScope serverId={serverId}>
      <SensorSettings />
    </ServerScope>
  );
}
