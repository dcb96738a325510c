import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../runtime/context';
import { useConnection, useConnectionStatus, useObservable } from '../../runtime/hooks';
import { Chip, Notice, Screen, SPACING } from '../../ui';
import { ServerScope } from '../controls';
import { LocationSection } from '../location';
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
        action={{
          label: 'Sign in',
          onPress: () => router.push({ pathname: '/servers/sign-in', params: { serverId } }),
        }}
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

/** Each server has its own settings. Renders nothing when there is only one. */
function ServerChoice(): ReactNode {
  const servers = useObservable(useRuntime().serverRecords);
  const { serverId } = useConnection();
  if (servers.length < 2) return null;
  return (
    <View style={styles.servers}>
      {[...servers]
        .sort((first, second) => first.position - second.position)
        .map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === serverId} onPress={() => router.setParams({ serverId: id })} />
        ))}
    </View>
  );
}

function SensorSettings(): ReactNode {
  const { serverId } = useConnection();
  return (
    <Screen title="Sensors & location">
      <ServerChoice />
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

const styles = StyleSheet.create({ servers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap } });
